import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes } from '@/constants/theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fonts;
  color?: string;
  /** In the secondary text colour. */
  muted?: boolean;
  centered?: boolean;
}

const looks = new Map<string, TextStyle>();

/** A style that is made once costs far less to draw than one made in each render. */
function lookOf(fontSize: number, fontFamily: string, color: string): TextStyle {
  const key = `${fontSize} ${fontFamily} ${color}`;
  let look = looks.get(key);
  if (!look) {
    ({ look } = StyleSheet.create({ look: { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.35), color } }));
    looks.set(key, look);
  }
  return look;
}

export const Text = memo(function Text({
  size = 'body',
  weight = 'regular',
  color,
  muted,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const look = lookOf(fontSizes[size], fonts[weight], color ?? (muted ? colors.secondaryText : colors.text));
  // Headings grow less than body text, as the systems' own do, so that their words stay whole.
  const maxScale = fontSizes[size] >= fontSizes.header ? 1.7 : 2;
  return <NativeText maxFontSizeMultiplier={maxScale} style={[look, centered && styles.centered, style]} {...rest} />;
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
