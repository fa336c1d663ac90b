import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, type tones } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export type ToneName = keyof typeof tones;

export const TONE_ICONS: Record<ToneName, IconName> = {
  good: 'checkmark-circle',
  warning: 'warning-outline',
  bad: 'alert-circle',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the words beside it, or its button's label, say what it means. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.brandLight }: Props): ReactElement {
  // The library's own component looks for its font at every mount, and leaves a failure to load it uncaught.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
