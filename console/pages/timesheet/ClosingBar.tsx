import { useState, type ReactElement } from 'react';
import { formatDate, formatDateTime } from '@/domain/common/format';
import type { Closing } from '@/domain/timesheet/closings';
import type { DateRange } from '@/domain/timesheet/timesheet';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Dialog, Table, type Column } from '../../ui';
import { CloseDialog, ReopenDialog } from './ClosingDialogs';

const MAX_SHOWN = 500;

function describeClosing({ action, through }: Closing): string {
  if (!through) return 'Reopened every day';
  return `${action === 'close' ? 'Closed through' : 'Reopened the days after'} ${formatDate(through, 'full')}`;
}

function RecordDialog({ record, onClose }: { record: Closing[]; onClose(): void }): ReactElement {
  const { timezone } = useMe().company;
  const columns: Column<Closing>[] = [
    { header: 'What', cell: (closing) => <strong>{describeClosing(closing)}</strong> },
    { header: 'Who', cell: ({ author }) => author.fullName },
    { header: 'When', cell: ({ createdAt }) => <span className="nowrap">{formatDateTime(createdAt, timezone)}</span> },
    { header: 'Why', cell: ({ reason }) => <span className="prose">{reason}</span> },
  ];
  return (
    <Dialog title="Closings and reopenings" wide onClose={onClose}>
      <Table label="Closings" columns={columns} rows={record} rowKey={({ id }) => id} />
    </Dialog>
  );
}

/** What is closed, and the way to close or reopen the period on screen. */
export function ClosingBar({ range }: { range: DateRange }): ReactElement | null {
  const { data } = useResource(api.timesheet.closings, { limit: MAX_SHOWN });
  const [dialog, setDialog] = useState<'close' | 'reopen' | 'record' | null>(null);
  if (!data) return null;
  const { closedThrough, items } = data;
  const props = { range, closedThrough, onClose: () => setDialog(null) };
  return (
    <div className="row">
      {items.length > 0 && (
        <Button variant="plain" icon="time-outline" onClick={() => setDialog('record')}>
          {closedThrough ? `Closed through ${formatDate(closedThrough, 'full')}` : 'No day is closed'}
        </Button>
      )}
      {range.from <= (closedThrough ?? '') && (
        <Button icon="lock-open-outline" onClick={() => setDialog('reopen')}>
          Reopen
        </Button>
      )}
      {range.to > (closedThrough ?? '') && (
        <Button icon="lock-closed-outline" onClick={() => setDialog('close')}>
          Close period
        </Button>
      )}
      {dialog === 'close' && <CloseDialog {...props} />}
      {dialog === 'reopen' && <ReopenDialog {...props} />}
      {dialog === 'record' && <RecordDialog record={items} onClose={props.onClose} />}
    </div>
  );
}
