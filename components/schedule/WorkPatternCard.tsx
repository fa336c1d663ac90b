import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMe } from '@/contexts/MeContext';
import { formatDate } from '@/domain/common/format';
import { datesFromTo, latestOf, shiftDate, type IsoDate } from '@/domain/common/time';
import { describeCycle, describeRuns } from '@/domain/schedule/patternWording';
import { periodOn, shiftOn, type Period } from '@/domain/schedule/schedule';
import { zoneNote } from '@/domain/team/zone';
import { useToday } from '@/hooks/useNow';

/** How far ahead a rotation is told. */
const daysAhead = ({ days }: Period): number => Math.max(14, days.length);

/** The person's own days and times, now and to come. Nothing for someone who keeps the company's hours. */
export function WorkPatternCard(): ReactElement | null {
  const [me, today] = [useMe(), useToday()];
  const periods = me.periods.slice(me.periods.indexOf(periodOn(me, today)));
  if (!periods.some(({ pattern }) => pattern)) return null;
  return (
    <>
      <SectionTitle>Work pattern</SectionTitle>
      {periods.map((period, index) => (
        <PeriodCard key={period.from} period={period} today={today} until={periods[index + 1]?.from} />
      ))}
    </>
  );
}

/** "Day 3" tells nobody when to come, so a rotation is told by its next dates. */
function linesOf(period: Period, from: IsoDate, until: IsoDate | undefined): ReturnType<typeof describeRuns> {
  if (period.days.length === 7) return describeCycle(period);
  const ahead = datesFromTo(from, shiftDate(from, daysAhead(period) - 1));
  const dates = ahead.filter((date) => !until || date < until);
  return describeRuns(
    dates.map((date) => shiftOn(period, date)),
    (index) => formatDate(shiftDate(from, index), 'short'),
  );
}

function PeriodCard({ period, today, until }: { period: Period; today: IsoDate; until?: IsoDate }): ReactElement {
  const { from, pattern, days, timezone, daysVary } = period;
  const notes = [
    from > today ? `From ${formatDate(from, 'short')}` : 'Now',
    days.length !== 7 && `Next ${daysAhead(period)} days`,
    zoneNote(timezone, useMe().company.timezone),
    daysVary && 'Days vary',
  ];
  return (
    <Card>
      <IconRow
        icon="repeat-outline"
        label={notes.filter(Boolean).join(' · ')}
        value={pattern?.name ?? 'The company’s hours'}
      />
      {linesOf(period, latestOf(from, today), until).map((line) => (
        <IconRow key={line.days} icon="time-outline" label={line.days} value={line.hours} />
      ))}
    </Card>
  );
}
