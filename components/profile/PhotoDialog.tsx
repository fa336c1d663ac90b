import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/requests/OfflineNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useToast } from '@/contexts/FeedbackContext';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { useSubmit } from '@/hooks/useSubmit';
import { pickImage, type ImageSource } from '@/services/files/pick';

export function PhotoDialog({ onClose }: { onClose(): void }): ReactElement {
  const { savePhoto } = useProfile();
  const { busy, message, submit } = useSubmit();
  const disabled = !useOnline() || busy;
  const toast = useToast();

  const change = (source: ImageSource): Promise<void> =>
    submit({}, async () => {
      const photo = await pickImage(source, 'photo');
      if (!photo) return;
      await savePhoto(photo);
      toast('Photo saved');
      onClose();
    });

  return (
    <Dialog title="Change photo" onClose={onClose}>
      <OfflineNotice />
      {busy && <Banner icon="cloud-upload-outline" message="Saving your photo…" />}
      {message && <Banner tone="bad" message={message} />}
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
