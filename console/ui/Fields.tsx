import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import type { FieldBinding } from '../hooks/useForm';

export interface Labelled {
  label: string;
  hint?: ReactNode;
  error?: string;
  required?: boolean;
}

interface ControlProps {
  id: string;
  required?: boolean;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

type Native<Tag extends 'input' | 'textarea' | 'select'> = Omit<ComponentProps<Tag>, 'value' | 'onChange'>;

function Remark({ id, hint, error }: Pick<Labelled, 'hint' | 'error'> & { id: string }): ReactElement {
  return (
    <div id={id} className={error ? 'remark error' : 'remark'}>
      {error ?? hint}
    </div>
  );
}

/** A label above any control, with its hint or error below. */
export function Field({
  label,
  hint,
  error,
  required,
  children,
}: Labelled & { children(control: ControlProps): ReactNode }): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id} className={required ? 'required' : undefined}>
        {label}
      </label>
      {children({ id, required, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-remark` })}
      <Remark id={`${id}-remark`} hint={hint} error={error} />
    </div>
  );
}

export function TextField(props: Labelled & FieldBinding<string> & Native<'input'>): ReactElement {
  const { label, hint, error, onChange, ...input } = props;
  return (
    <Field {...props}>
      {(control) => <input {...input} {...control} onChange={(event) => onChange(event.target.value)} />}
    </Field>
  );
}

export function TextArea(props: Labelled & FieldBinding<string> & Native<'textarea'>): ReactElement {
  const { label, hint, error, onChange, ...input } = props;
  return (
    <Field {...props}>
      {(control) => <textarea rows={3} {...input} {...control} onChange={(event) => onChange(event.target.value)} />}
    </Field>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export function Options({ options }: { options: Option<string>[] }): ReactNode {
  return options.map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function SelectField<Value extends string>(
  props: Labelled & FieldBinding<Value> & { options: Option<Value>[] },
): ReactElement {
  const { name, value, onChange, options } = props;
  return (
    <Field {...props}>
      {(control) => (
        <select {...control} name={name} value={value} onChange={(event) => onChange(event.target.value as Value)}>
          <Options options={options} />
        </select>
      )}
    </Field>
  );
}

export function Checkbox({
  label,
  hint,
  error,
  name,
  value,
  onChange,
}: Labelled & FieldBinding<boolean>): ReactElement {
  const id = useId();
  return (
    <div className="checkbox">
      <label>
        <input
          type="checkbox"
          name={name}
          checked={value}
          aria-invalid={Boolean(error)}
          aria-describedby={id}
          onChange={(event) => onChange(event.target.checked)}
        />
        {label}
      </label>
      <Remark id={id} hint={hint} error={error} />
    </div>
  );
}

export function CheckboxGroup<Value extends string | number>(
  props: Labelled & FieldBinding<Value[]> & { options: Option<Value>[] },
): ReactElement {
  const { label, hint, error, value: chosen, onChange, options } = props;
  const id = useId();
  return (
    <fieldset className="field" aria-describedby={id}>
      <legend>{label}</legend>
      <div className="choices">
        {options.map((option) => (
          <Checkbox
            key={option.value}
            label={option.label}
            value={chosen.includes(option.value)}
            onChange={(on) =>
              onChange(on ? [...chosen, option.value] : chosen.filter((other) => other !== option.value))
            }
          />
        ))}
      </div>
      <Remark id={id} hint={hint} error={error} />
    </fieldset>
  );
}
