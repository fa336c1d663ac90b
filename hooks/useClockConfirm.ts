import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useClockQueue } from '@/contexts/ClockQueueContext';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import type { ClientPlatform, ClockKind } from '@/domain/clock/attendance';
import { noteRequirement } from '@/domain/clock/judging';
import { placeTap, type Placement } from '@/domain/clock/order';
import { checkLocation, type LocationCheck } from '@/domain/clock/geo';
import { tapDaysAt } from '@/domain/clock/queuedTaps';
import { localTime, toInstant } from '@/domain/common/time';
import { blocksClocking } from '@/services/position';
import { serverNow } from '@/services/serverClock';
import { useTodayAttendance } from './useAttendance';
import { useDiscardGuard } from './useDiscardGuard';
import { useMinute } from './useNow';
import { usePosition, type Position } from './usePosition';

const NO_FIX = { lat: null, lng: null, accuracyM: null };

export interface ClockConfirm {
  kind: ClockKind;
  minute: number;
  position: Position;
  check: LocationCheck;
  placement: Placement;
  note: string;
  setNote(note: string): void;
  /** Why a note is required, or null. */
  noteReason: string | null;
  /** `noteMissing` and `saveFailed` are how the last Submit ended. */
  status: 'idle' | 'saving' | 'noteMissing' | 'saveFailed';
  canSubmit: boolean;
  submit(): Promise<void>;
}

/** The clock action: read the position, judge it, save the tap on the phone, leave, and only then send. */
export function useClockConfirm(kind: ClockKind, leave: () => void): ClockConfirm {
  const me = useMe();
  const toast = useToast();
  const minute = useMinute();
  const position = usePosition();
  const { days } = useTodayAttendance();
  const { queue, send } = useClockQueue();
  const [clientId] = useState(randomUUID);
  const [note, setNote] = useState('');
  const [status, setStatus] = useState<ClockConfirm['status']>('idle');
  const submitting = useRef(false);
  const markSaved = useDiscardGuard(note.trim() !== '');

  const placeAt = (at: number): Placement => placeTap(kind, at, tapDaysAt(at, days, me));
  const placement = placeAt(serverNow());
  const check = useMemo(() => checkLocation(position.reading?.fix ?? null, me.locations), [position.reading, me]);
  const canSubmit = position.searchSeconds === null && !blocksClocking(position.access);

  async function save(): Promise<ClockConfirm['status'] | 'saved'> {
    const [deviceTime, tappedAt] = [toInstant(Date.now()), serverNow()];
    const current = await position.current();
    if (!current) return 'idle';
    const { fix = null, mocked = false } = current.reading ?? {};
    if (!note.trim() && noteRequirement(checkLocation(fix, me.locations), placeAt(tappedAt))) return 'noteMissing';
    const platform = Platform.OS as ClientPlatform;
    const tap = { clientId, kind, deviceTime, ...(fix ?? NO_FIX), note: note.trim() || null, mocked, platform };
    await queue.add({ tap, tappedAt: toInstant(tappedAt) });
    markSaved();
    leave();
    toast(`Clocked ${kind} at ${localTime(tappedAt, me.company.timezone)}`);
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    send();
    return 'saved';
  }

  async function submit(): Promise<void> {
    if (submitting.current || !canSubmit) return;
    submitting.current = true;
    setStatus('saving');
    const outcome = await save().catch(() => 'saveFailed' as const);
    if (outcome === 'saved') return;
    submitting.current = false;
    setStatus(outcome);
  }

  const noteReason = canSubmit ? noteRequirement(check, placement) : null;
  return { kind, minute, position, check, placement, note, setNote, noteReason, status, canSubmit, submit };
}
