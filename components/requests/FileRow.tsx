import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import { formatFileSize } from '@/domain/requests/requestText';
import type { FormFile } from '@/services/saveRequest';
import { PrivateImage } from './PrivateImage';

function Preview({ file }: { file: FormFile }): ReactElement {
  if (!file.mime.startsWith('image/')) return <Icon name="document-text-outline" size={24} />;
  const image = { accessibilityLabel: `Preview of ${file.name}`, style: StyleSheet.absoluteFill };
  return 'uri' in file ? (
    <Picture source={{ uri: file.uri }} {...image} />
  ) : (
    <PrivateImage path={`/attachments/${file.id}`} {...image} />
  );
}

/** A file in a form. */
export function FileRow({
  file,
  disabled,
  onRemove,
}: {
  file: FormFile;
  disabled: boolean;
  onRemove(): void;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.preview}>
        <Preview file={file} />
      </View>
      <View style={styles.words}>
        <Text numberOfLines={2}>{file.name}</Text>
        <Text size="smallest" muted>
          {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
      <IconButton icon="close" label={`Remove ${file.name}`} disabled={disabled} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  preview: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  words: { flex: 1 },
});
