import type { ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import { flagMark } from '@/domain/history/dayMarks';
import { acceptanceWarning, bulkAcceptance, describeAccepted } from '@/domain/team/accepting';
import { excusesToGive, type Excuse } from '@/domain/team/excuses';
import { asSeen, type FlaggedDay } from '@/domain/team/team';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { Checkbox, FormDialog, Notice, toast } from '../../ui';
import { Marks } from './Marks';
import { ReviewText } from './ReviewText';
import { useSeenDay, type DayDialogProps } from './useSeenDay';

export function AcceptDialog({ day: opened, onClose }: DayDialogProps): ReactElement {
  const { day, catchUp } = useSeenDay(opened);
  const form = useForm({
    initial: { note: '', excuseLate: false, excuseEarly: false },
    submit: (values) => api.team.accept({ ...asSeen(day), ...values, reviewKeys: day.reviewKeys }).catch(catchUp),
    success: 'Day accepted',
    onDone: onClose,
  });
  const warning = acceptanceWarning(day);
  return (
    <FormDialog title={`Accept ${formatDate(day.date, 'long')}`} form={form} submitLabel="Accept" onClose={onClose}>
      <Marks marks={day.awaitingReview.map(flagMark)} />
      {warning && <Notice tone="warning">{warning}</Notice>}
      <ReviewText label="Note" {...form.field('note')} />
      {excusesToGive(day).map(({ field, label }) => (
        <Checkbox key={field} label={label} {...form.field(field)} />
      ))}
    </FormDialog>
  );
}

export function ExcuseDialog({ day: opened, excuse, onClose }: DayDialogProps & { excuse: Excuse }): ReactElement {
  const { day, catchUp } = useSeenDay(opened);
  const { flag, withdraw } = excuse;
  const form = useForm({
    initial: { note: '' },
    submit: ({ note }) => api.team.excuse({ ...asSeen(day), flag, withdraw, note }).catch(catchUp),
    success: excuse.done,
    onDone: onClose,
  });
  return (
    <FormDialog title={excuse.title} form={form} submitLabel={excuse.verb} onClose={onClose}>
      <p>{excuse.effect}</p>
      <ReviewText label="Note" {...form.field('note')} />
    </FormDialog>
  );
}

export function AcceptDaysDialog({ days, onClose }: { days: FlaggedDay[]; onClose(): void }): ReactElement {
  const { title, marks, excuse, leftOut, days: routine } = bulkAcceptance(days);
  const form = useForm({
    initial: { note: '', excuseLate: false },
    submit: (values) => api.team.acceptDays({ days: routine, ...values }),
    onDone(result) {
      toast(describeAccepted(result));
      onClose();
    },
  });
  return (
    <FormDialog title={title} form={form} submitLabel="Accept all" onClose={onClose}>
      <Marks marks={marks} />
      {leftOut && (
        <Notice>
          <strong>{leftOut.title}</strong>
          <p className="prose">{leftOut.message}</p>
        </Notice>
      )}
      <ReviewText label="Note" {...form.field('note')} />
      {excuse && <Checkbox label={excuse} {...form.field('excuseLate')} />}
    </FormDialog>
  );
}
