import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { colors, radii } from '@/constants/theme';
import type { Attachment } from '@/domain/requests/requests';
import { formatFileSize } from '@/domain/requests/requestText';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { describeFailure } from '@/services/api';
import { deviceFiles } from '@/services/files/deviceFiles';
import { PrivateImage } from './PrivateImage';

interface Props {
  attachment: Pick<Attachment, 'name' | 'mime' | 'sizeBytes'>;
  /** Where the file is, below `/api`. */
  path: string;
}

export function AttachmentCard({ attachment, path }: Props): ReactElement {
  const { name, mime, sizeBytes } = attachment;
  const {
    mutate: open,
    isPending,
    error,
  } = useSingleMutation({ mutationFn: () => deviceFiles.open(path, attachment) });
  const isImage = mime.startsWith('image/');
  return (
    <Card>
      <IconRow
        icon={isImage ? 'image-outline' : 'document-text-outline'}
        label={formatFileSize(sizeBytes)}
        value={name}
        trailing={isPending && <ActivityIndicator aria-label="Opening" color={colors.brand} />}
        onPress={() => open()}
      />
      {isImage && <PrivateImage path={path} accessibilityLabel={name} contentFit="contain" style={styles.preview} />}
      {error && <Banner tone="bad" message={describeFailure(error).message} />}
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { height: 280, borderRadius: radii.chip, backgroundColor: colors.page } });
