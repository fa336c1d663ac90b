import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = colors.brand,
  ...rest
}: IconAction & { color?: string }): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: spacing.target, height: spacing.target, alignItems: 'center', justifyContent: 'center' },
});
