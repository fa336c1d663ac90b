import type { ReactElement } from 'react';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { FieldBinding } from '../../hooks/useForm';
import { SelectField, TextField } from '../../ui';
import { ZoneField } from './ZoneField';

type Props = Record<'name' | 'timezone' | 'currency', FieldBinding<string>>;

const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency' });

/** Browsers differ in the currencies that they list, so the present one is always added. */
const currencies = (present: string): string[] => [...new Set([...Intl.supportedValuesOf('currency'), present])].sort();

export function CompanyFields({ name, timezone, currency }: Props): ReactElement {
  return (
    <>
      <TextField label="Company name" required maxLength={MAX_LENGTH.name} {...name} />
      <div className="columns">
        <ZoneField hint="Days, lateness and timesheets follow this clock." {...timezone} />
        <SelectField
          label="Currency"
          hint="For reimbursements."
          options={currencies(currency.value).map((value) => ({
            value,
            label: `${value} · ${CURRENCY_NAMES.of(value)}`,
          }))}
          {...currency}
        />
      </div>
    </>
  );
}
