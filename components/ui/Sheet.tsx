import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called for the cross, Android's back button and the Escape key. */
  onClose(): void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer: ReactNode;
}

/** A form that rises from the bottom of the dimmed screen, shown for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + spacing.gutter }]}>
        <View style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" size="header" weight="bold" color={colors.brand} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          <View style={[styles.body, styles.footer, { paddingBottom: spacing.gap + bottom }]}>{footer}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    paddingLeft: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap, gap: spacing.gap },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
});
