import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  figures: { label: string; value: string; icon?: IconName }[];
  onBrand?: boolean;
}

/** Labelled values side by side, with a hairline between them. */
export function Figures({ figures, onBrand }: Props): ReactElement {
  const [ink, muted, line] = onBrand
    ? [colors.onBrand, colors.onBrandMuted, colors.glassBorder]
    : [colors.text, colors.secondaryText, colors.hairline];
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, icon }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[styles.figure, index > 0 && { borderLeftWidth: 1, borderColor: line }]}
        >
          <View style={styles.label}>
            {icon && <Icon name={icon} size={13} color={muted} />}
            <Text size="smallest" color={muted} centered maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
          <Text size={onBrand ? 'header' : 'section'} weight="bold" color={ink} centered maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, gap: 2 },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 4 },
});
