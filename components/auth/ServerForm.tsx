import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { connectToServer } from '@/services/serverAddress';

export function ServerForm({ initial, onConnected }: { initial: string; onConnected(): void }): ReactElement {
  const [address, setAddress] = useState(initial);
  const { busy, message, submit } = useSubmit();
  const connect = (): Promise<void> => submit({}, () => connectToServer(address).then(onConnected));
  return (
    <>
      <TextField
        label="Server address"
        icon="server-outline"
        placeholder="attendance.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={address}
        onChangeText={setAddress}
        error={message}
        onSubmitEditing={connect}
      />
      <Button label="Continue" busy={busy} onPress={connect} />
    </>
  );
}
