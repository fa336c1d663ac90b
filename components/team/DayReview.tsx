import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FixSummary } from '@/components/fixes/FixSummary';
import { DayView } from '@/components/history/DayView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/MeContext';
import { excuseButtons } from '@/domain/team/accepting';
import { FIX_STATUSES, shownFixes } from '@/domain/team/fixes';
import { closedNote, describeExpected, remedyFor } from '@/domain/team/review';
import type { FlaggedDay } from '@/domain/team/team';
import { dayZoneNote } from '@/domain/team/zone';
import { useToday } from '@/hooks/useNow';
import { useNextFlagged } from '@/hooks/useTeam';
import { AcceptDialog, ExcuseDialog } from './AcceptDialogs';
import { AddEventDialog, RemedyDialog } from './CorrectionDialogs';
import { EventActions } from './EventActions';
import { FixDecision } from './FixDecision';

/** A report's day with all that a manager can do to it, as rows for a `ScreenScroll`. */
export function DayReview({ day }: { day: FlaggedDay }): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const [next, zone] = [useNextFlagged(day), dayZoneNote(day, useMe(), useToday())];
  const shared = { day, onClose: () => setDialog(null) };
  const button = (label: string, opens: ReactElement, variant: 'primary' | 'secondary' = 'secondary'): ReactElement => (
    <Button key={label} label={label} variant={variant} compact onPress={() => setDialog(opens)} />
  );

  return (
    <>
      <SectionTitle>{day.employee.fullName}</SectionTitle>
      <Text size="secondary" muted>
        {[describeExpected(day), zone].filter(Boolean).join(' · ')}
      </Text>
      {day.closedThrough ? <Banner icon="lock-closed-outline" message={closedNote(day.closedThrough)} /> : null}
      {shownFixes(day).map((fix) => (
        <Card key={fix.id}>
          <Chip {...FIX_STATUSES[fix.status]} />
          {fix.status === 'pending' ? (
            <FixDecision day={day} setDialog={setDialog} />
          ) : (
            <FixSummary fix={fix} day={day} />
          )}
        </Card>
      ))}
      <ButtonRow>
        {!day.closedThrough && button('Add In or Out', <AddEventDialog {...shared} />)}
        {day.canAccept && button('Accept day', <AcceptDialog {...shared} />, 'primary')}
        {excuseButtons(day).map((excuse) => button(excuse.label, <ExcuseDialog {...shared} excuse={excuse} />))}
        {next && (
          <Button
            label="Next flagged day"
            variant={day.awaitingReview.length > 0 ? 'plain' : 'primary'}
            compact
            onPress={() => router.replace(`/team/${next.employeeId}/${next.date}`)}
          />
        )}
      </ButtonRow>
      <DayView
        day={day}
        actionsFor={(event) => (
          <EventActions
            event={event}
            remedy={remedyFor(event, day)}
            onRemedy={(remedy) => setDialog(<RemedyDialog {...shared} remedy={remedy} />)}
          />
        )}
      />
      {dialog}
    </>
  );
}
