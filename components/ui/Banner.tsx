import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '@/constants/theme';
import { Icon, TONE_ICONS, type IconName, type ToneName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

export function Banner({ message, title, tone = 'info', icon = TONE_ICONS[tone], actions = [] }: Props): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={18} color={text} />
      <View style={styles.body}>
        {title ? (
          <Text size="secondary" weight="bold" color={text}>
            {title}
          </Text>
        ) : null}
        <Text size="secondary" color={text}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text size="secondary" weight="bold" color={text} style={styles.link}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, padding: 10, borderRadius: radii.input },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, marginTop: -4, marginBottom: -10 },
  action: { minHeight: spacing.target, minWidth: spacing.target, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
