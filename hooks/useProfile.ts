import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useToast } from '@/contexts/FeedbackContext';
import { ME_QUERY_KEY } from '@/contexts/MeContext';
import type { Me } from '@/domain/people/people';
import { api } from '@/services/api';
import { pickImage, type ImageSource } from '@/services/files/pick';
import { upload } from '@/services/files/upload';
import { useSingleMutation } from './useSingleMutation';

type ProfileEdit<Input> = UseMutationResult<Me | null, Error, Input>;

/** `save` gives null when the person backed out. */
function useProfileEdit<Input>(
  save: (input: Input) => Promise<Me | null>,
  done: string,
  onSaved: () => void,
): ProfileEdit<Input> {
  const client = useQueryClient();
  const toast = useToast();
  return useSingleMutation({
    mutationFn: save,
    meta: { refreshes: [ME_QUERY_KEY] },
    onSuccess(me) {
      if (!me) return;
      client.setQueryData(ME_QUERY_KEY, me);
      toast(done);
      onSaved();
    },
  });
}

export function useSavePhone(onSaved: () => void): ProfileEdit<string> {
  return useProfileEdit((phone) => api.profile.update({ phone }), 'Phone number saved', onSaved);
}

async function changePhoto(source: ImageSource): Promise<Me | null> {
  const photo = await pickImage(source, 'photo');
  return photo && upload(api.profile.update, {}, photo);
}

export const useChangePhoto = (onSaved: () => void): ProfileEdit<ImageSource> =>
  useProfileEdit(changePhoto, 'Photo saved', onSaved);

export function useRefreshProfile(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: ME_QUERY_KEY });
}
