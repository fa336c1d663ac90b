import type { FieldProps } from '@/components/ui/Field';

/** An empty `value` means that nothing is chosen yet. */
export interface ChoiceProps<Value extends string = string> extends FieldProps {
  value: Value | '';
  onChange(value: Value): void;
}

export interface DateTimeFieldProps extends ChoiceProps {
  /** `date` holds `YYYY-MM-DD` and `time` holds `HH:mm`, whatever the phone's time zone. */
  mode: 'date' | 'time';
  /** Where the picker opens while nothing is chosen. */
  startAt?: string;
}
