import type { ReactElement } from 'react';
import { formatZone, plural } from '@/domain/common/format';
import type { WorkPattern } from '@/domain/schedule/patterns';
import { describeCycle } from '@/domain/schedule/patternWording';

/** A pattern in a few lines. */
export function CycleLines({ pattern }: { pattern: WorkPattern }): ReactElement {
  const { days, timezone, graceMinutes, daysVary } = pattern;
  const notes = [
    days.length !== 7 && `Repeats every ${plural(days.length, 'day')}`,
    timezone && `${formatZone(timezone)} time`,
    graceMinutes !== null && `${plural(graceMinutes, 'minute')} of grace`,
    daysVary && 'Days vary',
  ];
  return (
    <>
      {describeCycle(pattern).map((line) => (
        <div key={line.days}>{`${line.days}: ${line.hours}`}</div>
      ))}
      <small>{notes.filter(Boolean).join(' · ')}</small>
    </>
  );
}
