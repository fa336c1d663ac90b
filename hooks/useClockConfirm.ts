import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { ME_QUERY_KEY, useMe } from '@/contexts/MeContext';
import type { ClockKind } from '@/domain/clock/attendance';
import { checkLocation, type LocationCheck } from '@/domain/clock/geo';
import { noteFor, noteRequirement } from '@/domain/clock/judging';
import { placeTap, type Placement } from '@/domain/clock/order';
import { tapDaysAt } from '@/domain/clock/queuedTaps';
import { describeCheck } from '@/domain/history/tapWording';
import { blocksClocking } from '@/services/position';
import { serverNow } from '@/services/serverClock';
import { isStandIn } from '@/services/storedMe';
import { useTodayAttendance } from './useAttendance';
import { useDiscardGuard } from './useDiscardGuard';
import { useMinute } from './useNow';
import { usePosition, type Position } from './usePosition';
import { useSaveTap } from './useSaveTap';
import { useSingleMutation } from './useSingleMutation';

/** `idle` is also a Submit that the person cut short, by leaving or by withdrawing permission. */
type Outcome = 'idle' | 'saved' | 'noteMissing' | 'verdictChanged';

export interface ClockConfirm {
  kind: ClockKind;
  minute: number;
  position: Position;
  check: LocationCheck;
  /** False while the phone has no copy of the person's sites. The server then judges alone. */
  sitesKnown: boolean;
  placement: Placement;
  note: string;
  setNote(note: string): void;
  /** Why a note is required, or null. */
  noteReason: string | null;
  /** How the last Submit stands. */
  status: Outcome | 'saving' | 'saveFailed';
  canSubmit: boolean;
  submit(): void;
}

/** The clock action: read the position, judge it, save the tap on the phone, leave, and only then send. */
export function useClockConfirm(kind: ClockKind, leave: () => void): ClockConfirm {
  const me = useMe();
  const minute = useMinute();
  const position = usePosition(me.locations);
  const { days, known } = useTodayAttendance();
  const [typed, setNote] = useState<string | null>(null);
  const markSaved = useDiscardGuard(Boolean(typed?.trim()));
  const saveTap = useSaveTap(kind, () => {
    markSaved();
    leave();
  });

  // HR may have moved or reassigned a site since the app was opened.
  const client = useQueryClient();
  useEffect(() => void client.invalidateQueries({ queryKey: ME_QUERY_KEY }), [client]);

  const sitesKnown = !isStandIn(me);
  const placeAt = (at: number): Placement => placeTap(kind, at, tapDaysAt(at, days, me));
  const noteWith = (judged: LocationCheck): string => typed ?? noteFor(judged) ?? '';
  const noteReasonFor = (judged: LocationCheck, placed: Placement): string | null =>
    sitesKnown ? noteRequirement(judged, placed) : null;
  const check = useMemo(
    () => checkLocation(position.reading?.fix ?? null, me.locations),
    [position.reading, me.locations],
  );

  const { mutate, data, isPending, isError } = useSingleMutation({
    async mutationFn(shown: LocationCheck): Promise<Outcome> {
      const [deviceTime, tappedAt] = [Date.now(), serverNow()];
      const current = await position.current();
      if (!current) return 'idle';
      const judged = checkLocation(current.reading?.fix ?? null, me.locations);
      const note = noteWith(judged).trim();
      if (describeCheck(judged).label !== describeCheck(shown).label) return 'verdictChanged';
      if (!note && noteReasonFor(judged, placeAt(tappedAt))) return 'noteMissing';
      await saveTap({ deviceTime, tappedAt, reading: current.reading, note });
      return 'saved';
    },
  });

  const placement = placeAt(serverNow());
  const canSubmit = position.searchSeconds === null && !blocksClocking(position.access);
  return {
    kind,
    minute,
    position,
    check,
    sitesKnown,
    // With no copy of today, the phone cannot tell whose turn it is.
    placement: known ? placement : { ...placement, refusal: null },
    note: noteWith(check),
    setNote,
    noteReason: canSubmit ? noteReasonFor(check, placement) : null,
    status: isPending ? 'saving' : isError ? 'saveFailed' : (data ?? 'idle'),
    canSubmit,
    submit: () => void (canSubmit && data !== 'saved' && mutate(check)),
  };
}
