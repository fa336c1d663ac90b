import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { SelectField } from '@/components/fields/SelectField';
import { flagOptions } from '@/domain/team/flaggedList';
import type { FlagFilter, FlaggedPage } from '@/domain/team/team';

interface Props {
  filter: FlagFilter;
  byFlag: FlaggedPage['byFlag'];
  onChange(filter: FlagFilter): void;
}

export function FlagFilters({ filter, byFlag, onChange }: Props): ReactElement {
  const dateField = (label: string, name: 'from' | 'to'): ReactElement => (
    <DateTimeField
      mode="date"
      label={label}
      value={filter[name] ?? ''}
      onChange={(date) => onChange({ ...filter, [name]: date })}
    />
  );
  return (
    <>
      <SelectField
        label="Flag"
        options={flagOptions(byFlag, filter.flag)}
        value={filter.flag ?? 'any'}
        onChange={(flag) => onChange({ ...filter, flag: flag === 'any' ? undefined : flag })}
      />
      <FieldPair>
        {dateField('From', 'from')}
        {dateField('To', 'to')}
      </FieldPair>
    </>
  );
}
