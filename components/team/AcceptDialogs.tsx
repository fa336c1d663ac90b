import { useState, type ReactElement } from 'react';
import { CheckField } from '@/components/fields/CheckField';
import { ChipRow } from '@/components/history/chips';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/common/format';
import { flagMark } from '@/domain/history/dayMarks';
import { acceptanceWarning, bulkAcceptance, describeAccepted } from '@/domain/team/accepting';
import { excusesToGive, type Excuse } from '@/domain/team/excuses';
import { asSeen, type FlaggedDay } from '@/domain/team/team';
import { useAcceptDay, useAcceptDays, useExcuse } from '@/hooks/useTeam';
import { ReviewDialog } from './ReviewDialog';

export interface DayDialogProps {
  day: FlaggedDay;
  onClose(): void;
}

export function AcceptDialog({ day: opened, onClose }: DayDialogProps): ReactElement {
  const { day, mutation } = useAcceptDay(opened);
  const [excused, setExcused] = useState({ excuseLate: false, excuseEarly: false });
  const warning = acceptanceWarning(day);
  return (
    <ReviewDialog
      title={`Accept ${formatDate(day.date, 'long')}`}
      verb="Accept"
      text="Note"
      mutation={mutation}
      input={(note) => ({ ...asSeen(day), ...excused, note, reviewKeys: day.reviewKeys })}
      done="Day accepted"
      onClose={onClose}
    >
      <ChipRow chips={day.awaitingReview.map(flagMark)} />
      {warning ? <Banner tone="warning" message={warning} /> : null}
      {excusesToGive(day).map(({ field, label }) => (
        <CheckField
          key={field}
          label={label}
          value={excused[field]}
          onChange={(value) => setExcused({ ...excused, [field]: value })}
        />
      ))}
    </ReviewDialog>
  );
}

export function ExcuseDialog({ day: opened, excuse, onClose }: DayDialogProps & { excuse: Excuse }): ReactElement {
  const { day, mutation } = useExcuse(opened);
  const { title, verb, done, flag, withdraw } = excuse;
  return (
    <ReviewDialog
      {...{ title, verb, done, mutation, onClose }}
      text="Note"
      input={(note) => ({ ...asSeen(day), flag, withdraw, note })}
    >
      <Text>{excuse.effect}</Text>
    </ReviewDialog>
  );
}

export function AcceptDaysDialog({ days, onClose }: { days: FlaggedDay[]; onClose(): void }): ReactElement {
  const [excuseLate, setExcuseLate] = useState(false);
  const { title, marks, excuse, leftOut, days: routine } = bulkAcceptance(days);
  return (
    <ReviewDialog
      title={title}
      verb="Accept all"
      text="Note"
      mutation={useAcceptDays()}
      input={(note) => ({ days: routine, excuseLate, note })}
      done={describeAccepted}
      onClose={onClose}
    >
      <ChipRow chips={marks} />
      {excuse ? <CheckField label={excuse} value={excuseLate} onChange={setExcuseLate} /> : null}
      {leftOut && <Banner {...leftOut} />}
    </ReviewDialog>
  );
}
