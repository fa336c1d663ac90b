import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  error?: string;
}

export function CheckField({ label, value, onChange, error }: Props): ReactElement {
  return (
    <Field label={label} hideLabel error={error}>
      <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: spacing.target, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
