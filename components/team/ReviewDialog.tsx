import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import { MAX_LENGTH } from '@/domain/common/limits';
import { describeFailure } from '@/services/api';

interface Props {
  title: string;
  verb: string;
  /** A correction needs a reason; an acceptance may have a note. */
  text: 'Reason' | 'Note';
  /** Keeps the button disabled while another field is empty. */
  incomplete?: boolean;
  /** Resolves to the toast. */
  save(text: string): Promise<string>;
  onClose(): void;
  children?: ReactNode;
}

export function ReviewDialog({ title, verb, text: label, incomplete, save, onClose, children }: Props): ReactElement {
  const toast = useToast();
  const client = useQueryClient();
  const mutationKey = ['team', title];
  const {
    mutate,
    isPending: busy,
    error,
  } = useMutation({
    mutationKey,
    mutationFn: (text: string) => save(text),
    onSuccess(done) {
      toast(done);
      onClose();
    },
  });
  const message = error && describeFailure(error).message;
  const [text, setText] = useState('');
  const [leaving, setLeaving] = useState(false);
  const required = label === 'Reason';
  const close = (): void => (text.trim() ? setLeaving(true) : onClose());
  const send = (): void => {
    if (!client.isMutating({ mutationKey })) mutate(text);
  };

  return (
    <Dialog title={title} onClose={close}>
      {children}
      <TextField
        label={label}
        required={required}
        hint="The employee sees it, with your name."
        multiline
        maxLength={MAX_LENGTH.note}
        value={text}
        onChangeText={setText}
      />
      {message ? <Banner tone="bad" message={message} /> : null}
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
          <Button label="Cancel" variant="secondary" compact onPress={close} />
          <Button label={verb} compact busy={busy} disabled={incomplete || (required && !text.trim())} onPress={send} />
        </ButtonRow>
      )}
    </Dialog>
  );
}
