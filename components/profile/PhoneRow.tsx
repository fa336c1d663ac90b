import { useState, type ReactElement } from 'react';
import { OfflineNotice } from '@/components/requests/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconRow } from '@/components/ui/IconRow';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { MAX_LENGTH } from '@/domain/common/limits';
import { phoneProblem } from '@/domain/profile/phoneNumber';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { useSubmit } from '@/hooks/useSubmit';

function PhoneDialog({ current, onClose }: { current: string; onClose(): void }): ReactElement {
  const [phone, setPhone] = useState(current);
  const { savePhone } = useProfile();
  const { busy, fields, message, submit } = useSubmit();
  const online = useOnline();
  const toast = useToast();

  const save = (): Promise<void> =>
    submit({ phone: phoneProblem(phone) }, async () => {
      await savePhone(phone);
      toast('Phone number saved');
      onClose();
    });

  return (
    <Dialog title="Your phone number" onClose={onClose}>
      <TextField
        label="Phone number"
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_LENGTH.phone}
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={save}
        error={fields.phone ?? message}
      />
      <OfflineNotice />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" compact onPress={onClose} />
        <Button label="Save" compact busy={busy} disabled={!online} onPress={save} />
      </ButtonRow>
    </Dialog>
  );
}

export function PhoneRow(): ReactElement {
  const { phone } = useMe().employee;
  const [editing, setEditing] = useState(false);
  const edit = <IconButton icon="create-outline" label="Edit phone number" onPress={() => setEditing(true)} />;
  return (
    <>
      <IconRow icon="call-outline" label="Phone" value={phone ?? 'Not given'} trailing={edit} />
      {editing && <PhoneDialog current={phone ?? ''} onClose={() => setEditing(false)} />}
    </>
  );
}
