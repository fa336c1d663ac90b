import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/requests/OfflineNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useOnline } from '@/hooks/useOnline';
import { useChangePhoto } from '@/hooks/useProfile';
import { describeFailure } from '@/services/api';

export function PhotoDialog({ onClose }: { onClose(): void }): ReactElement {
  const { mutate: change, isPending, error } = useChangePhoto(onClose);
  const disabled = !useOnline() || isPending;
  return (
    <Dialog title="Change photo" onClose={onClose}>
      <OfflineNotice />
      {isPending && <Banner icon="cloud-upload-outline" message="Saving your photo…" />}
      {error && <Banner tone="bad" message={describeFailure(error).message} />}
      <Button
        label="Take a photo"
        icon="camera-outline"
        variant="secondary"
        disabled={disabled}
        onPress={() => change('camera')}
      />
      <Button
        label="Choose from library"
        icon="images-outline"
        variant="secondary"
        disabled={disabled}
        onPress={() => change('library')}
      />
      <Button label="Cancel" variant="plain" compact onPress={onClose} />
    </Dialog>
  );
}
