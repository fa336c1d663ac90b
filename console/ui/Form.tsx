import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { FormControl } from '../hooks/useForm';
import { Button } from './Button';
import { Notice } from './Feedback';

export interface FormProps {
  form: FormControl;
  submitLabel: string;
  danger?: boolean;
  /** Buttons beside the one that submits. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Form({ form, submitLabel, danger, actions, children }: FormProps): ReactElement {
  const element = useRef<HTMLFormElement>(null);
  useEffect(() => {
    if (form.problem) element.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }, [form.problem]);

  return (
    <form
      ref={element}
      className="stack"
      noValidate
      onKeyDown={(event) => {
        if (event.key === 'Enter' && event.repeat && !(event.target instanceof HTMLTextAreaElement))
          event.preventDefault();
      }}
      onSubmit={(event) => {
        event.preventDefault();
        // React passes a dialog's events on to the form that opened it.
        event.stopPropagation();
        form.submit(event.currentTarget);
      }}
    >
      {children}
      {form.summary.length > 0 && <Notice tone="bad">{form.summary.join(' ')}</Notice>}
      <div className="row end form-actions">
        {actions}
        <Button type="submit" variant={danger ? 'danger' : 'primary'} busy={form.busy}>
          {submitLabel}
        </Button>
      </div>
    </form>
  );
}
