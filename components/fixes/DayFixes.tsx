import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import type { AttendanceDay, DayFix } from '@/domain/clock/attendance';
import { isClosed } from '@/domain/company/company';
import { FIX_STATUSES, openFix, shownFixes } from '@/domain/team/fixes';
import { closedNote } from '@/domain/team/review';
import { useCancelFix } from '@/hooks/useFixes';
import { useToday } from '@/hooks/useNow';
import { describeFailure } from '@/services/api';
import { FixSheet } from './FixSheet';
import { FixSummary } from './FixSummary';

function CancelButton({ fix }: { fix: DayFix }): ReactElement {
  const [confirm, toast, cancel] = [useConfirm(), useToast(), useCancelFix()];
  async function ask(): Promise<void> {
    const question = { title: 'Cancel this fix?', message: 'The day stays as it is. You can ask again.' };
    if (!(await confirm({ ...question, confirmLabel: 'Yes, cancel', cancelLabel: 'Keep it', destructive: true })))
      return;
    cancel.mutate(
      { id: fix.id },
      {
        onSuccess: () => toast('Fix cancelled'),
        onError: (error) => toast(describeFailure(error).message, { tone: 'bad' }),
      },
    );
  }
  return <Button label="Cancel fix" variant="dangerTint" compact busy={cancel.isPending} onPress={ask} />;
}

/** The fixes of a day of one's own and the way to ask for one, as rows for a `ScreenScroll`. `?fix=1` opens the sheet. */
export function DayFixes({ day }: { day: AttendanceDay }): ReactElement {
  const [{ company }, today] = [useMe(), useToday()];
  const closed = company.closedThrough && isClosed(day.date, company) && closedNote(company.closedThrough);
  const canAsk = !closed && !openFix(day) && day.date <= today;
  const { fix: fromHome } = useLocalSearchParams<{ fix?: string }>();
  const [asking, setAsking] = useState(canAsk && fromHome !== undefined);
  return (
    <>
      {canAsk && (
        <Button
          label="Ask for a fix"
          icon="create-outline"
          variant="secondary"
          compact
          onPress={() => setAsking(true)}
        />
      )}
      {closed ? (
        <Text size="secondary" muted>
          {closed}
        </Text>
      ) : null}
      {shownFixes(day).map((fix) => (
        <Card key={fix.id}>
          <Chip {...FIX_STATUSES[fix.status]} />
          <FixSummary fix={fix} day={day} />
          {fix.status === 'pending' && <CancelButton fix={fix} />}
        </Card>
      ))}
      {asking && <FixSheet day={day} onClose={() => setAsking(false)} />}
    </>
  );
}
