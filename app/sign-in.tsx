import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { AuthPage } from '@/components/auth/AuthPage';
import { ServerForm } from '@/components/auth/ServerForm';
import { SignInForm } from '@/components/auth/SignInForm';
import { InstallNotice } from '@/components/install/InstallNotice';
import { IconRow } from '@/components/ui/IconRow';
import { ASKS_FOR_SERVER, serverUrl } from '@/services/serverAddress';

export default function SignInScreen(): ReactElement {
  const url = useSyncExternalStore(serverUrl.subscribe, serverUrl.get);
  const [changing, setChanging] = useState(false);
  if (url === null || changing) {
    return (
      <AuthPage title="Attendance" lead="Enter the address of your company’s server. HR can tell you what it is.">
        <ServerForm initial={url ?? ''} onConnected={() => setChanging(false)} />
      </AuthPage>
    );
  }
  return (
    <AuthPage title="Attendance" lead="Sign in with your company account.">
      <InstallNotice />
      <SignInForm />
      {ASKS_FOR_SERVER && (
        <IconRow icon="server-outline" label="Change server" value={url} onPress={() => setChanging(true)} />
      )}
    </AuthPage>
  );
}
