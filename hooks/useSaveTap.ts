import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useClockQueue } from '@/contexts/ClockQueueContext';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import type { ClientPlatform, ClockKind } from '@/domain/clock/attendance';
import { tapIdFrom } from '@/domain/clock/tapId';
import { toInstant } from '@/domain/common/time';
import { describeOutcome } from '@/domain/history/tapWording';
import type { Reading } from '@/services/gps.types';

const NO_FIX = { lat: null, lng: null, accuracyM: null };

interface Submitted {
  deviceTime: number;
  tappedAt: number;
  reading: Reading | null;
  note: string;
}

/** Saves a screen's one tap, however often it is called. The toast waits a moment for the server's answer. */
export function useSaveTap(kind: ClockKind, onSaved: () => void): (submitted: Submitted) => Promise<void> {
  const me = useMe();
  const toast = useToast();
  const { queue, deliver } = useClockQueue();
  const [clientId] = useState(() => tapIdFrom(randomUUID(), Date.now()));

  return async ({ deviceTime, tappedAt, reading, note }) => {
    const { fix = NO_FIX, mocked = false } = reading ?? {};
    const platform = Platform.OS as ClientPlatform;
    await queue.add({
      tap: { clientId, kind, deviceTime: toInstant(deviceTime), ...fix, note: note || null, mocked, platform },
      tappedAt: toInstant(tappedAt),
    });
    onSaved();
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    void deliver(clientId, (entry) => {
      const { message, tone } = describeOutcome(entry, me);
      toast(message, { tone });
    });
  };
}
