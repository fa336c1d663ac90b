import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useShownFeedback } from '@/contexts/FeedbackContext';
import { Icon, TONE_ICONS } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;

/** Draws the message given to `useToast`. Unless it can be tapped, it lets touches through to the header beneath. */
export function ToastHost(): ReactElement | null {
  const { toast, hideToast } = useShownFeedback();
  const { top } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(0));
  const hide = useEffectEvent(hideToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    drop.setValue(-80);
    const slide = Animated.timing(drop, { toValue: 0, duration: 200, useNativeDriver: Platform.OS !== 'web' });
    slide.start();
    const timer = setTimeout(() => hide(), toast.tone === 'good' ? SHOWN_MS : 2 * SHOWN_MS);
    return () => {
      slide.stop();
      clearTimeout(timer);
    };
  }, [toast, drop]);

  if (!toast) return null;
  const { message, tone, onPress } = toast;
  const content = (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tones[tone].text} />
      <Text weight="semibold" style={styles.message}>
        {message}
      </Text>
    </View>
  );
  const open = (): void => {
    hideToast();
    onPress?.();
  };
  return (
    <Animated.View
      role="alert"
      style={[
        styles.place,
        { top: top + 8, transform: [{ translateY: drop }], pointerEvents: onPress ? 'auto' : 'none' },
      ]}
    >
      {onPress ? <Touchable onPress={open}>{content}</Touchable> : content}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: spacing.gap, right: spacing.gap },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  message: { flex: 1 },
});
