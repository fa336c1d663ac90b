import { useState, type ReactElement } from 'react';
import { DayView } from '@/components/history/DayView';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { AttendanceEvent } from '@/domain/clock/attendance';
import type { FlaggedDay } from '@/domain/team/team';
import { remedyFor } from '@/domain/team/review';
import { AcceptDialog } from './AcceptDialogs';
import { AddEventDialog, RemedyDialog } from './CorrectionDialogs';

/** A report's day with all that a manager can do to it, as rows for a `ScreenScroll`. */
export function DayReview({ day }: { day: FlaggedDay }): ReactElement {
  // A dialog keeps the day as it stood when it opened, so that no flag is accepted unseen.
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const shared = { day, onClose: () => setDialog(null) };
  const waiting = day.awaitingReview.length > 0;

  function remedyButton(event: AttendanceEvent): ReactElement | null {
    const remedy = remedyFor(event, day);
    if (!remedy) return null;
    return (
      <Button
        label={remedy.verb}
        aria-label={remedy.title}
        variant={remedy.verb === 'Void' ? 'dangerTint' : 'secondary'}
        compact
        onPress={() => setDialog(<RemedyDialog {...shared} remedy={remedy} />)}
      />
    );
  }

  return (
    <>
      <SectionTitle>{day.employee.fullName}</SectionTitle>
      <ButtonRow>
        <Button
          label="Add In or Out"
          variant="secondary"
          compact
          onPress={() => setDialog(<AddEventDialog {...shared} />)}
        />
        {(waiting || day.lateness === 'late') && (
          <Button
            label={waiting ? 'Accept day' : 'Excuse lateness'}
            compact
            onPress={() => setDialog(<AcceptDialog {...shared} />)}
          />
        )}
      </ButtonRow>
      <DayView day={day} actionsFor={remedyButton} />
      {dialog}
    </>
  );
}
