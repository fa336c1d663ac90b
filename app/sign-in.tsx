import type { ReactElement } from 'react';
import { AuthPage } from '@/components/auth/AuthPage';
import { SignInForm } from '@/components/auth/SignInForm';

export default function SignInScreen(): ReactElement {
  return (
    <AuthPage title="Attendance" lead="Sign in with your company account.">
      <SignInForm />
    </AuthPage>
  );
}
