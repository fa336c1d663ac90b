import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called for Android's back button and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** A card over the dimmed screen, shown for as long as it is rendered. It may hold a short form. */
export function Dialog({ title, onClose, children }: Props): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={styles.card}>
            <Text role="heading" size="header" weight="bold" color={colors.onBrand} style={styles.title}>
              {title}
            </Text>
            <View style={styles.body}>{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 60,
  },
  card: { width: '100%', maxWidth: 400, borderRadius: radii.sheet, backgroundColor: colors.card, overflow: 'hidden' },
  title: { backgroundColor: colors.brand, paddingHorizontal: spacing.gutter, paddingVertical: 16 },
  body: { padding: spacing.gutter, gap: spacing.gap },
});
