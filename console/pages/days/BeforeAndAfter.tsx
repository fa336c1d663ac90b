import type { ReactElement } from 'react';
import type { IsoDate } from '@/domain/common/time';
import { flagMark } from '@/domain/history/dayMarks';
import { describeOutcome, previewWarning } from '@/domain/team/review';
import type { DayPreview } from '@/domain/team/team';
import { Notice } from '../../ui';
import { Marks } from './Marks';
import './days.css';

export function BeforeAndAfter({ date, ...preview }: DayPreview & { date?: IsoDate }): ReactElement {
  const warning = previewWarning(preview, date);
  return (
    <>
      <dl className="before-after" aria-live="polite">
        <dt>Before</dt>
        <dd className="muted">{describeOutcome(preview.before)}</dd>
        <dt>After</dt>
        <dd>
          <strong>{describeOutcome(preview.after)}</strong>
          <Marks marks={preview.after.flags.map(flagMark)} />
        </dd>
      </dl>
      {warning && <Notice tone="warning">{warning}</Notice>}
    </>
  );
}
