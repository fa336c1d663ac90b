import type { Home } from '@/domain/contract/clock';
import { api } from './api';

/** The announcements' state is not worth a call of its own: fetching their changes tells it too. */
type Parts = Omit<Home, 'announcementState'> & { announcementState: string | null };

const ALONE: { [Part in keyof Parts]: () => Promise<Parts[Part]> } = {
  me: () => api.profile.get(),
  today: () => api.clock.today(),
  counts: () => api.requests.counts(),
  announcementState: async () => null,
};

let gathering: { parts: Set<keyof Parts>; together: Promise<Parts | null> } | null = null;

/** One part of Home. Those that are wanted at the same moment, as at a start or a return to the app, share a call. */
export async function fetchHomePart<Part extends keyof Parts>(part: Part): Promise<Parts[Part]> {
  if (!gathering) {
    const parts = new Set<keyof Parts>();
    const together = new Promise((gathered) => setTimeout(gathered)).then(() => {
      gathering = null;
      return parts.size > 1 ? api.clock.home() : null;
    });
    gathering = { parts, together };
  }
  gathering.parts.add(part);
  const home = await gathering.together;
  return home ? home[part] : ALONE[part]();
}
