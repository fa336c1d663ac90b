import type { ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import type { Employment } from '@/domain/timesheet/employment';
import type { FieldBinding } from '../../hooks/useForm';
import { CheckboxGroup } from '../../ui';

type Gaps = Employment['gaps'];

const nameOf = ({ from, to }: Gaps[number]): string => `${formatDate(from, 'full')} to ${formatDate(to, 'full')}`;

/** The times between leaving and returning, of which a mistaken one can be taken back. */
export function GapsField({
  recorded,
  value,
  onChange,
  error,
}: FieldBinding<Gaps> & { recorded: Gaps }): ReactElement | null {
  if (recorded.length === 0) return null;
  return (
    <CheckboxGroup
      label="Not employed"
      hint="Untick a time in which they were employed after all."
      options={recorded.map((gap) => ({ value: nameOf(gap), label: nameOf(gap) }))}
      value={value.map(nameOf)}
      onChange={(names) => onChange(recorded.filter((gap) => names.includes(nameOf(gap))))}
      error={error}
    />
  );
}
