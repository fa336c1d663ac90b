import type { ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The white page of the screens before sign-in. */
export function AuthPage({ title, lead, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScreenScroll contentStyle={styles.content}>
        <View style={styles.badge}>
          <Image aria-hidden source={require('@/assets/mark.png')} style={styles.mark} />
        </View>
        <View style={styles.heading}>
          <Text role="heading" size="clock" weight="bold">
            {title}
          </Text>
          <Text muted>{lead}</Text>
        </View>
        {children}
      </ScreenScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  content: { justifyContent: 'center', paddingHorizontal: 32, gap: 16 },
  badge: {
    width: 76,
    height: 76,
    borderRadius: radii.sheet,
    backgroundColor: colors.brand,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { width: 96, height: 96 },
  heading: { gap: 6, marginVertical: 8 },
});
