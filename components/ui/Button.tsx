import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: colors.brand, ink: colors.onBrand },
  good: { ground: tones.good.text, ink: colors.onBrand },
  danger: { ground: tones.bad.text, ink: colors.onBrand },
  secondary: { ground: colors.selected, ink: colors.brand },
  dangerTint: { ground: tones.bad.tint, ink: tones.bad.text },
  plain: { ground: undefined, ink: colors.brand },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 points high in place of 54. */
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, { backgroundColor: ground }, style]}
      {...rest}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.brand, colors.brandLight]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text
        size={compact ? 'body' : 'section'}
        weight={compact ? 'semibold' : 'bold'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: spacing.control,
    paddingHorizontal: spacing.card,
    paddingVertical: 8,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  compact: { minHeight: spacing.target, borderRadius: radii.input },
  label: { flexShrink: 1 },
});
