import { useQueryClient } from '@tanstack/react-query';
import { ME_QUERY_KEY } from '@/contexts/MeContext';
import type { Me } from '@/domain/people/people';
import { api } from '@/services/api';
import type { LocalFile } from '@/services/files/types';
import { upload } from '@/services/files/upload';

interface Profile {
  refresh(): Promise<void>;
  savePhone(phone: string): Promise<void>;
  savePhoto(file: LocalFile): Promise<void>;
}

export function useProfile(): Profile {
  const client = useQueryClient();
  async function show(me: Me): Promise<void> {
    // A reading that began before the save would put the old value back.
    await client.cancelQueries({ queryKey: ME_QUERY_KEY });
    client.setQueryData(ME_QUERY_KEY, me);
  }
  return {
    refresh: () => client.invalidateQueries({ queryKey: ME_QUERY_KEY }),
    savePhone: async (phone) => show(await api.profile.update({ phone })),
    savePhoto: async (file) => show(await upload(api.profile.update, {}, file)),
  };
}
