import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AskForCode, EnterCode } from '@/components/auth/ResetSteps';
import type { Delivery } from '@/hooks/usePasswordReset';

/** From an email to a code to a new password, which then signs the person in. It also sets a first password. */
export default function ResetPasswordScreen(): ReactElement {
  const [email, setEmail] = useState(useLocalSearchParams<{ email?: string }>().email ?? '');
  const [delivery, setDelivery] = useState<Delivery | null>(null);
  if (!delivery) return <AskForCode email={email} onChangeEmail={setEmail} onKnown={setDelivery} />;
  return <EnterCode signInName={email.trim()} delivery={delivery} onStartOver={() => setDelivery(null)} />;
}
