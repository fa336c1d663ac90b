import { useState, type ReactElement } from 'react';
import { OfflineNotice } from '@/components/requests/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconRow } from '@/components/ui/IconRow';
import { TextField } from '@/components/ui/TextField';
import { useMe } from '@/contexts/MeContext';
import { MAX_LENGTH } from '@/domain/common/limits';
import { useOnline } from '@/hooks/useOnline';
import { useSavePhone } from '@/hooks/useProfile';
import { describeFailure } from '@/services/api';

function PhoneDialog({ current, onClose }: { current: string; onClose(): void }): ReactElement {
  const [phone, setPhone] = useState(current);
  const { mutate, isPending, error } = useSavePhone(onClose);
  const failure = error && describeFailure(error);
  const online = useOnline();
  const save = (): void => mutate(phone);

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
        error={failure?.fields.phone ?? failure?.message}
      />
      <OfflineNotice />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" compact onPress={onClose} />
        <Button label="Save" compact busy={isPending} disabled={!online} onPress={save} />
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
