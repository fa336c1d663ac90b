import type { ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import { shiftDate, type IsoDate } from '@/domain/common/time';
import type { FieldErrors } from '@/domain/contract/api';
import { firstOpenDate } from '@/domain/timesheet/closings';
import type { DateRange } from '@/domain/timesheet/timesheet';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { FormDialog, Loaded, TextArea, TextField } from '../../ui';
import { isSettled, StillOpen } from './StillOpen';

interface ClosingDialogProps {
  /** The period on screen. */
  range: DateRange;
  closedThrough: IsoDate | null;
  onClose(): void;
}

export function CloseDialog({ range, closedThrough, onClose }: ClosingDialogProps): ReactElement {
  const yesterday = shiftDate(useToday(), -1);
  function problemWith(date: IsoDate): string | undefined {
    if (date > yesterday) return 'Choose a date before today.';
    return date < firstOpenDate(closedThrough) ? 'Choose a date that is still open.' : undefined;
  }
  const form = useForm({
    initial: { through: range.to < yesterday ? range.to : yesterday },
    validate: ({ through }): Partial<FieldErrors> => ({
      through:
        problemWith(through) ?? (preview.isPending ? 'Wait to see what is still open, then try again.' : undefined),
    }),
    // Copying a large company's timesheet can outlast the usual wait.
    submit: ({ through }) => api.timesheet.close({ through, expected: closedThrough }, { timeout: 0 }),
    success: 'Period closed',
    onDone: onClose,
  });
  const { through } = form.values;
  const preview = useResource(api.timesheet.previewClosing, { through }, { enabled: !problemWith(through), gcTime: 0 });
  const submitLabel = preview.data && isSettled(preview.data) ? 'Close period' : 'Close anyway';
  return (
    <FormDialog title="Close a pay period" wide form={form} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        label="Close through"
        type="date"
        required
        hint="The whole company’s timesheet up to this date then never changes, and nobody can correct or review those days."
        {...form.field('through')}
      />
      {!problemWith(through) && (
        <Loaded query={preview}>{(found) => <StillOpen preview={found} range={range} />}</Loaded>
      )}
    </FormDialog>
  );
}

export function ReopenDialog({ range, closedThrough, onClose }: ClosingDialogProps): ReactElement {
  const form = useForm({
    initial: { from: range.from, reason: '' },
    validate: ({ from }) => ({ from: from > (closedThrough ?? '') ? 'This date is open already.' : undefined }),
    submit: ({ from, reason }) =>
      api.timesheet.close({ through: shiftDate(from, -1), reason, expected: closedThrough }, { timeout: 0 }),
    success: 'Period reopened',
    onDone: onClose,
  });
  return (
    <FormDialog title="Reopen a pay period" form={form} submitLabel="Reopen" onClose={onClose}>
      <p>
        {closedThrough && `Pay is closed through ${formatDate(closedThrough, 'full')}. `}
        Reopened days take in the taps and edits made since, so their hours may differ from what you exported.
      </p>
      <TextField label="Reopen from" type="date" required {...form.field('from')} />
      <TextArea label="Reason" required maxLength={MAX_LENGTH.note} {...form.field('reason')} />
    </FormDialog>
  );
}
