import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import { MAX_LENGTH } from '@/domain/common/limits';
import { SEEN_BY_EMPLOYEE } from '@/domain/team/review';
import { describeFailure } from '@/services/api';

interface Props<Input, Result> {
  title: string;
  verb: string;
  /** A correction needs a reason; an acceptance may have a note. */
  text: 'Reason' | 'Note';
  hint?: string;
  /** Keeps the button disabled while another field is empty or wrong. */
  incomplete?: boolean;
  /** Another field has been filled in. */
  touched?: boolean;
  mutation: UseMutationResult<Result, Error, Input>;
  input(text: string): NoInfer<Input>;
  /** The toast. */
  done: string | ((result: Result) => string);
  /** Rises from the bottom, for a longer form. */
  sheet?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** A change to a day, saved with a reason or a note. What was typed outlives a refusal. */
export function ReviewDialog<Input, Result>(props: Props<Input, Result>): ReactElement {
  const { title, verb, hint = SEEN_BY_EMPLOYEE, mutation, done, sheet, onClose } = props;
  const toast = useToast();
  const [text, setText] = useState('');
  const [leaving, setLeaving] = useState(false);
  const required = props.text === 'Reason';
  const close = (): void => (text.trim() || props.touched ? setLeaving(true) : onClose());
  const send = (): void =>
    mutation.mutate(props.input(text), {
      onSuccess(result) {
        toast(typeof done === 'string' ? done : done(result));
        onClose();
      },
    });

  const fields = (
    <>
      {props.children}
      <TextField
        label={props.text}
        required={required}
        hint={hint}
        multiline
        maxLength={MAX_LENGTH.note}
        value={text}
        onChangeText={setText}
      />
    </>
  );
  const actions = (
    <>
      {mutation.error && <Banner tone="bad" message={describeFailure(mutation.error).message} />}
      {/* The question is asked in place, since iOS shows no second dialog beside this one. */}
      {leaving ? (
        <Banner
          tone="warning"
          message="Discard what you entered?"
          actions={[
            { label: 'Keep editing', onPress: () => setLeaving(false) },
            { label: 'Discard', onPress: onClose },
          ]}
        />
      ) : (
        <ButtonRow>
          {!sheet && <Button label="Cancel" variant="secondary" compact onPress={close} />}
          <Button
            label={verb}
            compact
            busy={mutation.isPending}
            disabled={props.incomplete || (required && !text.trim())}
            onPress={send}
          />
        </ButtonRow>
      )}
    </>
  );
  return sheet ? (
    <Sheet title={title} onClose={close} footer={actions}>
      {fields}
    </Sheet>
  ) : (
    <Dialog title={title} onClose={close}>
      {fields}
      {actions}
    </Dialog>
  );
}
