import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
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

export function Text({
  size = 'body',
  weight = 'regular',
  color,
  muted,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const look = {
    fontFamily: fonts[weight],
    fontSize: fontSizes[size],
    lineHeight: Math.round(fontSizes[size] * 1.35),
    color: color ?? (muted ? colors.secondaryText : colors.text),
    textAlign: centered ? ('center' as const) : undefined,
  };
  return <NativeText maxFontSizeMultiplier={2} style={[look, style]} {...rest} />;
}
