import { useState } from 'react';
import { refOf, type FlaggedDay } from '@/domain/team/team';
import { api, problemOf } from '../../api/client';

export interface DayDialogProps {
  day: FlaggedDay;
  onClose(): void;
}

/**
 * The day as it was when a dialog opened, so that nothing is decided unseen. Pass a failed save to `catchUp`: the
 * dialog follows the day once the server has told the reviewer that it changed.
 */
export function useSeenDay(opened: FlaggedDay): { day: FlaggedDay; catchUp(error: unknown): Promise<never> } {
  const [day, setDay] = useState(opened);
  return {
    day,
    async catchUp(error) {
      if (problemOf(error).code === 'day_changed') setDay(await api.team.day(refOf(day)));
      throw error;
    },
  };
}
