import type { Home } from '@/domain/contract/clock';
import { api } from './api';

const ALONE: { [Part in keyof Home]: () => Promise<Home[Part]> } = {
  me: () => api.profile.get(),
  today: () => api.clock.today(),
  counts: () => api.requests.counts(),
  // No copy is in this state, so the changes are fetched straight away.
  announcementState: async () => 'unknown',
};

let gathering: { parts: Set<keyof Home>; together: Promise<Home | null> } | null = null;

/** One part of Home. Those that are wanted at the same moment, as at a start or a return to the app, share a call. */
export async function fetchHomePart<Part extends keyof Home>(part: Part): Promise<Home[Part]> {
  if (!gathering) {
    const parts = new Set<keyof Home>();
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
