import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { IconButton, type IconAction } from './IconButton';
import { Text } from './Text';

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  back?: boolean;
  action?: IconAction;
  /** A `ScreenScroll`, a `QueryList`, or anything else that fills the screen. */
  children: ReactNode;
}

/** The teal header over a page that stays clear of the keyboard. */
export function Screen({ title, back, action, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top + 6 }]}>
        <View style={styles.side}>
          {back && <IconButton icon="chevron-back" label="Back" color={colors.onBrand} onPress={goBack} />}
        </View>
        <Text
          role="heading"
          size="header"
          weight="bold"
          color={colors.onBrand}
          centered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{action && <IconButton {...action} color={colors.onBrand} />}</View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScrollProps {
  children: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling column with the page's gutter and gap. */
export function ScreenScroll({ children, onRefresh, contentStyle }: ScrollProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.gutter + bottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 6,
    backgroundColor: colors.brand,
  },
  side: { width: spacing.target, height: spacing.target },
  title: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, gap: spacing.gap },
});
