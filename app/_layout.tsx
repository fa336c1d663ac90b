import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HttpsGate } from '@/components/install/HttpsGate';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { EmptyState } from '@/components/ui/EmptyState';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';
import { FeedbackProvider } from '@/contexts/FeedbackContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { watchConnection } from '@/services/connection';
import { createQueryClient } from '@/services/queryCache';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const fontsReady = useAppFonts();
  useEffect(() => watchConnection(), []);
  // For the forms before sign-in. Each signed-in person has a client of their own.
  const [client] = useState(createQueryClient);
  return (
    <View style={styles.ground}>
      <View style={styles.app}>
        <HttpsGate>
          <QueryClientProvider client={client}>
            <FeedbackProvider>
              <SessionProvider>
                <SessionGate fontsReady={fontsReady} />
              </SessionProvider>
              <ToastHost />
              <ConfirmHost />
            </FeedbackProvider>
          </QueryClientProvider>
        </HttpsGate>
      </View>
    </View>
  );
}

function SessionGate({ fontsReady }: { fontsReady: boolean }): ReactElement | null {
  const { state, restore } = useSession();
  const ready = state.status !== 'starting' && fontsReady;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (state.status === 'unreadable') return <Trouble message="Your saved sign-in could not be read." retry={restore} />;
  const signedIn = state.status === 'signedIn';
  return (
    <>
      <StatusBar style={signedIn ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
    </>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useAppFonts();
  useEffect(() => SplashScreen.hide(), []);
  return <Trouble message="This screen could not be shown. Your clock events are safe." retry={retry} />;
}

function Trouble({ message, retry }: { message: string; retry(): Promise<void> }): ReactElement {
  return (
    <View style={styles.trouble}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={message}
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.selected },
  app: { flex: 1, width: '100%', maxWidth: 560, backgroundColor: colors.brand },
  trouble: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
