import { useState, type ReactElement } from 'react';
import { CheckField } from '@/components/fields/CheckField';
import { ChipRow } from '@/components/history/chips';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { FlaggedDay } from '@/domain/team/team';
import { formatDate, plural } from '@/domain/common/format';
import { acceptanceWarning, awaitingMarks, type PersonDays } from '@/domain/team/review';
import { useReviewActions } from '@/hooks/useTeam';
import { ReviewDialog } from './ReviewDialog';

function FlagsToAccept({ days }: { days: FlaggedDay[] }): ReactElement {
  const warning = acceptanceWarning(days);
  return (
    <>
      <ChipRow chips={awaitingMarks(days)} />
      {warning ? <Banner tone="warning" message={warning} /> : null}
    </>
  );
}

/** With no flag to accept, it only excuses lateness. */
export function AcceptDialog({ day, onClose }: { day: FlaggedDay; onClose(): void }): ReactElement {
  const { accept } = useReviewActions();
  const excuseOnly = day.reviewKeys.length === 0;
  const [excuseLate, setExcuseLate] = useState(excuseOnly);
  const verb = excuseOnly ? 'Excuse' : 'Accept';
  const save = (note: string): Promise<string> =>
    accept(day, { note, excuseLate }).then(() => (excuseOnly ? 'Lateness excused' : 'Day accepted'));
  return (
    <ReviewDialog
      title={`${verb} ${formatDate(day.date, 'long')}`}
      verb={verb}
      text="Note"
      save={save}
      onClose={onClose}
    >
      <FlagsToAccept days={[day]} />
      {day.lateness === 'late' && !excuseOnly && (
        <CheckField label="Excuse lateness" value={excuseLate} onChange={setExcuseLate} />
      )}
    </ReviewDialog>
  );
}

export function AcceptAllDialog({ group, onClose }: { group: PersonDays; onClose(): void }): ReactElement {
  const { acceptAll } = useReviewActions();
  const { employee, days } = group;
  const save = async (note: string): Promise<string> => `${plural(await acceptAll(group, note), 'day')} accepted`;
  return (
    <ReviewDialog
      title={`Accept ${plural(days.length, 'day')} of ${employee.fullName}`}
      verb="Accept all"
      text="Note"
      save={save}
      onClose={onClose}
    >
      <FlagsToAccept days={days} />
      {days.some((day) => day.lateness === 'late') && (
        <Text size="secondary" muted>
          Late days stay late. Excuse them one by one.
        </Text>
      )}
    </ReviewDialog>
  );
}
