import type { ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import { weekdayOf } from '@/domain/common/time';
import type { DayTally } from '@/domain/today/today';

/** From the foot of a bar upwards. */
const SERIES = [
  { name: 'onTime', label: 'On time' },
  { name: 'late', label: 'Late' },
  { name: 'leave', label: 'On leave' },
] as const;

const totalOf = ({ onTime, late, leave }: DayTally): number => onTime + late + leave;

function describe(day: DayTally): string {
  const figures = SERIES.map(({ name, label }) => `${day[name]} ${label.toLowerCase()}`);
  return `${formatDate(day.date, 'short')}: ${figures.join(', ')}`;
}

export function TrendLegend(): ReactElement[] {
  return SERIES.map(({ name, label }) => (
    <small key={name} className="trend-key">
      <i className={`trend-${name}`} />
      {label}
    </small>
  ));
}

export function TrendChart({ days }: { days: DayTally[] }): ReactElement {
  const most = Math.max(...days.map(totalOf));
  if (most === 0) return <p className="muted">The chart fills as people clock in.</p>;
  return (
    <div className="trend">
      <div className="trend-scale" aria-hidden>
        <span>{most}</span>
        <span>0</span>
      </div>
      {days.map((day) => (
        <div key={day.date} className="trend-day" role="img" aria-label={describe(day)} title={describe(day)}>
          {SERIES.map(({ name }) => (
            <i key={name} className={`trend-${name}`} style={{ height: `${(day[name] / most) * 100}%` }} />
          ))}
          {weekdayOf(day.date) === 1 && <span>{formatDate(day.date, 'day')}</span>}
        </div>
      ))}
    </div>
  );
}
