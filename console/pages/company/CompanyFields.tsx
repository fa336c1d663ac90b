import type { ReactElement } from 'react';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { FieldBinding } from '../../hooks/useForm';
import { SelectField, TextField } from '../../ui';

type Props = Record<'name' | 'timezone' | 'currency', FieldBinding<string>>;

const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency' });

/** Browsers differ in the zones and currencies that they list, so the present one is always added. */
const choices = (kind: 'timeZone' | 'currency', ...more: string[]): string[] =>
  [...new Set([...Intl.supportedValuesOf(kind), ...more])].sort();

export function CompanyFields({ name, timezone, currency }: Props): ReactElement {
  return (
    <>
      <TextField label="Company name" required maxLength={MAX_LENGTH.name} {...name} />
      <div className="columns">
        <SelectField
          label="Time zone"
          hint="Days, lateness and timesheets follow this clock."
          options={choices('timeZone', 'UTC', timezone.value).map((value) => ({
            value,
            label: value.replaceAll('_', ' '),
          }))}
          {...timezone}
        />
        <SelectField
          label="Currency"
          hint="For reimbursements."
          options={choices('currency', currency.value).map((value) => ({
            value,
            label: `${value} · ${CURRENCY_NAMES.of(value)}`,
          }))}
          {...currency}
        />
      </div>
    </>
  );
}
