import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useHideToast, useShownFeedback, type Toast } from '@/contexts/FeedbackContext';
import { Icon, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
/** A third would reach Home's clock button. The rest wait their turn. */
const SHOWN_AT_ONCE = 2;
/** Clear of a header's buttons, also when large text makes its title two lines. */
const BELOW_HEADER = 70;

/** Unless it can be tapped, it lets touches through to what is beneath. */
function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { key, message, tone, onPress } = toast;
  const hideToast = useHideToast();
  const [drop] = useState(() => new Animated.Value(-spacing.gap));
  const expire = useEffectEvent(() => hideToast(key));
  const brief = tone === 'good';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const slide = Animated.timing(drop, { toValue: 0, duration: 200, useNativeDriver: Platform.OS !== 'web' });
    slide.start();
    const timer = setTimeout(() => expire(), brief ? SHOWN_MS : 2 * SHOWN_MS);
    return () => {
      slide.stop();
      clearTimeout(timer);
    };
  }, [toast, brief, drop]);

  const open = (): void => {
    hideToast(key);
    onPress?.();
  };
  const Frame = onPress ? Touchable : View;
  return (
    <Animated.View role="alert" style={[styles.toast, { transform: [{ translateY: drop }] }]}>
      <Frame onPress={onPress && open} style={[styles.content, !onPress && styles.inert]}>
        <Icon name={TONE_ICONS[tone]} size={22} color={tones[tone].text} />
        <Text weight="semibold" numberOfLines={onPress && 2} style={styles.message}>
          {message}
        </Text>
      </Frame>
      {!brief && (
        <IconButton icon="close" label="Dismiss message" color={colors.secondaryText} onPress={() => hideToast(key)} />
      )}
    </Animated.View>
  );
}

/** Draws the messages given to `useToast`. */
export function ToastHost(): ReactElement {
  const { toasts } = useShownFeedback();
  return (
    <View style={[styles.place, { top: useSafeAreaInsets().top + BELOW_HEADER }]}>
      {toasts.slice(0, SHOWN_AT_ONCE).map((toast) => (
        <ToastCard key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: spacing.gap, right: spacing.gap, gap: 8, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px -4px ${colors.scrim}`,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1 },
});
