import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrivateImage } from '@/components/requests/PrivateImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { PhotoDialog } from './PhotoDialog';

const PHOTO_SIZE = 80;

export function ProfileHeader(): ReactElement {
  const { employee, company } = useMe();
  const [changing, setChanging] = useState(false);
  return (
    <LinearGradient colors={[colors.brand, colors.brandLight]} style={styles.header}>
      <Touchable aria-label="Change photo" onPress={() => setChanging(true)}>
        <View style={styles.photo}>
          <Icon name="person" size={36} color={colors.onBrandMuted} />
          {employee.photoUrl && (
            <PrivateImage
              path={employee.photoUrl.replace(/^\/api/, '')}
              accessibilityLabel="Your photo"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.badge}>
          <Icon name="camera" size={14} color={colors.brand} />
        </View>
      </Touchable>
      <View style={styles.words}>
        <Text size="header" weight="bold" color={colors.onBrand}>
          {employee.fullName}
        </Text>
        <Text size="secondary" color={colors.onBrand}>
          {company.name}
        </Text>
      </View>
      {changing && <PhotoDialog onClose={() => setChanging(false)} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // It reaches past the page's gutter, and the first card overlaps its foot.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    margin: -spacing.gutter,
    marginBottom: -32,
    paddingHorizontal: spacing.gutter,
    paddingTop: 8,
    paddingBottom: 40,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: PHOTO_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  badge: { position: 'absolute', right: 0, bottom: 0, padding: 6, borderRadius: 14, backgroundColor: colors.card },
  words: { flex: 1, gap: 2 },
});
