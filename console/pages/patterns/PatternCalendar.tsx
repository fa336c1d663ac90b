import { useState, type ReactElement } from 'react';
import { formatDate, formatDuration, plural } from '@/domain/common/format';
import { datesFromTo, mondayOf, shiftDate, type IsoDate } from '@/domain/common/time';
import { holidayOn } from '@/domain/schedule/holidays';
import { shiftMinutes } from '@/domain/schedule/patternRules';
import type { Cycle, PatternDay } from '@/domain/schedule/patterns';
import { describeShift } from '@/domain/schedule/patternWording';
import { shiftOn } from '@/domain/schedule/schedule';
import { useMe, useToday } from '../../hooks/useMe';
import { Button, Card } from '../../ui';

const WEEKS = [0, 1, 2, 3];

function inBrief(day: PatternDay): string {
  if (!day) return 'Off';
  return day.start && day.end ? `${day.start}\n${day.end}` : describeShift(day);
}

/** Weekly figures, which for a rotation are its average. */
function describeLoad({ days }: Cycle): string {
  const lengths = days.filter(Boolean).map(shiftMinutes);
  const weeks = days.length / 7;
  const workdays = plural(Math.round((lengths.length / weeks) * 10) / 10, 'workday');
  const minutes = lengths.reduce<number>((sum, length) => sum + (length ?? NaN), 0);
  const hours = minutes ? ` and ${formatDuration(Math.round(minutes / weeks))}` : '';
  return `${workdays}${hours} a week${weeks === 1 ? '' : ', on average'}.`;
}

export function PatternCalendar({ cycle, patternId }: { cycle: Cycle; patternId: string }): ReactElement {
  const [me, today] = [useMe(), useToday()];
  const [monday, setMonday] = useState(mondayOf(today));
  const weekOf = (week: number): IsoDate[] => datesFromTo(shiftDate(monday, week * 7), shiftDate(monday, week * 7 + 6));

  function cell(date: IsoDate): ReactElement {
    const holiday = holidayOn(me.holidays, date, patternId);
    const day = holiday ? null : shiftOn(cycle, date);
    const namesMonth = date === monday || date.endsWith('-01');
    return (
      <td key={date} className={day ? 'works' : undefined} aria-current={date === today ? 'date' : undefined}>
        <strong>{namesMonth ? formatDate(date, 'day') : Number(date.slice(8))}</strong>
        {holiday ? 'Holiday' : inBrief(day)}
      </td>
    );
  }

  const paging = (
    <>
      <Button icon="chevron-back" aria-label="Earlier weeks" onClick={() => setMonday(shiftDate(monday, -28))} />
      <Button icon="chevron-forward" aria-label="Later weeks" onClick={() => setMonday(shiftDate(monday, 28))} />
    </>
  );
  return (
    <Card title="Four weeks" icon="calendar-outline" actions={paging}>
      <table className="pattern-calendar" aria-label="Calendar">
        <thead>
          <tr>
            {weekOf(0).map((date) => (
              <th key={date} scope="col">
                {formatDate(date, 'weekday')}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {WEEKS.map((week) => (
            <tr key={week}>{weekOf(week).map(cell)}</tr>
          ))}
        </tbody>
      </table>
      <p className="muted">{describeLoad(cycle)}</p>
    </Card>
  );
}
