import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.circle}>
        <Icon name={icon} size={28} />
      </View>
      <Text weight="semibold" centered>
        {title}
      </Text>
      {message ? (
        <Text size="secondary" muted centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 4, paddingVertical: 28, paddingHorizontal: spacing.gutter },
  circle: {
    width: 60,
    height: 60,
    borderRadius: 30,
    marginBottom: 8,
    backgroundColor: colors.selected,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: spacing.gap, paddingHorizontal: spacing.gutter },
});
