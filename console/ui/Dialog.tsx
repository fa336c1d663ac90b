import { useId, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useSession } from '../api/session';
import { useForm } from '../hooks/useForm';
import { Button } from './Button';
import { Form, type FormProps } from './Form';

interface DialogProps {
  title: string;
  wide?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered, but never over the sign-in page. */
export function Dialog({ title, wide, onClose, children }: DialogProps): ReactElement {
  const element = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const { signedIn } = useSession();
  useLayoutEffect(() => {
    if (!signedIn) return;
    const dialog = element.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('input, textarea, select')?.focus();
    return () => dialog?.close();
  }, [signedIn]);

  return createPortal(
    <dialog
      ref={element}
      className={wide ? 'wide' : undefined}
      aria-labelledby={titleId}
      // Left to the browser, a second Escape closes the dialog whatever its owner decides.
      onKeyDown={(event) => {
        if (event.key !== 'Escape') return;
        event.preventDefault();
        event.stopPropagation();
        onClose();
      }}
      onCancel={(event) => {
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onClose();
      }}
    >
      <div className="dialog-title">
        <h2 id={titleId}>{title}</h2>
        <Button variant="plain" icon="close" aria-label="Close" onClick={onClose} />
      </div>
      <div className="dialog-body stack">{children}</div>
    </dialog>,
    document.body,
  );
}

const UNSAVED = {
  title: 'Discard your changes?',
  text: 'What you typed has not been saved.',
  keepLabel: 'Keep editing',
};

export interface DiscardProps {
  wording?: typeof UNSAVED;
  onDiscard(): void;
  onKeep(): void;
}

export function DiscardDialog({ wording = UNSAVED, onDiscard, onKeep }: DiscardProps): ReactElement {
  return (
    <Dialog title={wording.title} onClose={onKeep}>
      <p>{wording.text}</p>
      <div className="row end">
        <Button onClick={onKeep}>{wording.keepLabel}</Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </div>
    </Dialog>
  );
}

/** Asks before it drops what was typed. Close it from the form's `onDone`. */
export function FormDialog({ title, wide, onClose, actions, ...formProps }: DialogProps & FormProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => (formProps.form.dirty ? setAsking(true) : onClose());
  const buttons = (
    <>
      {actions}
      <Button onClick={close}>Cancel</Button>
    </>
  );
  return (
    <Dialog title={title} wide={wide} onClose={close}>
      <Form {...formProps} actions={buttons} />
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Dialog>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  danger?: boolean;
  /** The toast afterwards. */
  success?: string;
  onConfirm(): Promise<unknown>;
}

/** Closes once `onConfirm` has succeeded, and shows its error otherwise. */
export function ConfirmDialog({ confirmLabel, success, onConfirm, ...dialog }: ConfirmDialogProps): ReactElement {
  const form = useForm({ initial: {}, submit: onConfirm, success, onDone: dialog.onClose });
  return <FormDialog form={form} submitLabel={confirmLabel} {...dialog} />;
}
