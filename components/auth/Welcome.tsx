import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/contexts/SessionContext';
import type { SlipLink } from '@/domain/people/slipLink';
import { useSetPassword } from '@/hooks/usePasswordReset';
import { ASKS_FOR_SERVER } from '@/services/serverAddress';
import { AuthPage } from './AuthPage';
import { NewPasswordField } from './fields';

const DEAD_SLIP =
  'This link has been used or has run out. If you have chosen a password, enter it here to sign in. Otherwise ask HR for a new slip.';

function ToSignIn(): ReactElement {
  return <Button label="Go to sign-in" variant="plain" compact onPress={() => router.dismissTo('/sign-in')} />;
}

export function SlipForm({ slip }: { slip: SlipLink }): ReactElement {
  const [password, setPassword] = useState('');
  const { send, busy, fields, message } = useSetPassword(slip, password);
  const problem = fields.code ? DEAD_SLIP : message;
  return (
    <AuthPage title="Welcome" lead="Choose a password, and you are ready to clock in.">
      {problem ? <Banner tone="bad" message={problem} /> : null}
      {ASKS_FOR_SERVER && <IconRow icon="server-outline" label="Your company’s server" value={slip.origin} />}
      {/* As a field, it lets a password manager save the name with the password. */}
      <TextField
        label="Your sign-in name"
        icon="person-outline"
        autoComplete="username"
        readOnly
        value={slip.signInName}
      />
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        error={fields.password}
        onSubmitEditing={() => send()}
      />
      <Button label="Set password and sign in" busy={busy} onPress={() => send()} />
      <ToSignIn />
    </AuthPage>
  );
}

export function SomeoneElsesSlip({ slip, signedInAs }: { slip: SlipLink; signedInAs: string }): ReactElement {
  const { signOut } = useSession();
  return (
    <AuthPage
      title="Another account"
      lead={`This link is for ${slip.signInName}, and ${signedInAs} is signed in here.`}
    >
      <Banner
        message={`Clock events that ${signedInAs} has not sent yet wait on this phone until they sign in here again.`}
      />
      <Button label="Sign out and continue" onPress={() => void signOut()} />
      <Button label="Stay signed in" variant="secondary" onPress={() => router.dismissTo('/')} />
    </AuthPage>
  );
}

export function BrokenLink(): ReactElement {
  return (
    <AuthPage
      title="This link is incomplete"
      lead="Scan your slip again, or enter its code under “Forgot password, or new here?”."
    >
      <ToSignIn />
    </AuthPage>
  );
}
