import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parseSlipLink } from '@/domain/people/slipLink';
import { useAuthForm } from '@/hooks/useAuthForm';
import { connectToServer } from '@/services/serverAddress';

export function ServerForm({ initial, onConnected }: { initial: string; onConnected(): void }): ReactElement {
  const [address, setAddress] = useState(initial);
  const { send, busy, message } = useAuthForm([], () => connectToServer(address).then(onConnected));
  const connect = (): void =>
    parseSlipLink(address) ? router.push({ pathname: '/welcome', params: { link: address.trim() } }) : send();
  return (
    <>
      <TextField
        label="Server address"
        hint="Or paste the link from your invitation."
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
