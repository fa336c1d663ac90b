import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { webApp } from '@/services/webApp';

/** Stands in for the whole app on a page that came over plain HTTP. */
export function HttpsGate({ children }: { children: ReactNode }): ReactNode {
  if (!webApp?.needsHttps) return children;
  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="lock-closed-outline"
        title="This app needs HTTPS"
        message="Browsers give a position, and work offline, only at an address that starts with https://. Ask HR for the secure address."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
