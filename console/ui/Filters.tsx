import type { ReactElement } from 'react';
import { formatMonth } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import { shiftMonth, type IsoMonth } from '@/domain/common/time';
import type { FieldBinding } from '../hooks/useForm';
import { Button } from './Button';
import { Options, type Option } from './Fields';
import { Icon } from './Icon';

export function SearchBox({ label, value, onChange }: FieldBinding<string> & { label: string }): ReactElement {
  return (
    <div className="search">
      <Icon name="search-outline" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_LENGTH.search}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}

type FilterSelectProps = FieldBinding<string> & {
  label: string;
  /** The label of the first choice, whose value is ''. */
  all: string;
  options: Option<string>[];
};

export function FilterSelect({ label, all, options, value, onChange }: FilterSelectProps): ReactElement {
  return (
    <select className="filter" aria-label={label} value={value} onChange={(event) => onChange(event.target.value)}>
      <Options options={[{ value: '', label: all }, ...options]} />
    </select>
  );
}

type SegmentedProps<Value> = FieldBinding<Value> & { label: string; options: Option<Value>[] };

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <div className="segmented" role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}

export function MonthSwitch({ value, onChange, max }: FieldBinding<IsoMonth> & { max?: IsoMonth }): ReactElement {
  return (
    <div className="row month-switch">
      <Button icon="chevron-back" aria-label="Previous month" onClick={() => onChange(shiftMonth(value, -1))} />
      <strong aria-live="polite">{formatMonth(value)}</strong>
      <Button
        icon="chevron-forward"
        aria-label="Next month"
        disabled={max !== undefined && value >= max}
        onClick={() => onChange(shiftMonth(value, 1))}
      />
    </div>
  );
}
