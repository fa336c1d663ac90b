import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?: () => void;
  'aria-label'?: string;
  /** A tinted strip along the bottom. */
  footer?: ReactNode;
  /** Styles the padded content, which is a column with a gap. */
  contentStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, footer, contentStyle, style, ...rest }: Props): ReactElement {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, style]} {...rest}>
      <View style={[styles.content, contentStyle]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: `0 2px 6px -2px ${colors.shadow}`,
    overflow: 'hidden',
  },
  content: { padding: spacing.card, gap: 8 },
  footer: { backgroundColor: colors.page, paddingHorizontal: spacing.card, paddingVertical: 8 },
});
