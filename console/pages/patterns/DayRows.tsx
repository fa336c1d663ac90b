import { useId, type ReactElement } from 'react';
import { formatDuration } from '@/domain/common/format';
import { endsNextDay, shiftMinutes } from '@/domain/schedule/patternRules';
import { Button } from '../../ui';
import type { DayDraft } from './draft';

interface Props {
  /** One for each day of the cycle. */
  labels: string[];
  /** Each day's error, if it has one. */
  errors: (string | undefined)[];
  value: DayDraft[];
  onChange(days: DayDraft[]): void;
}

export function DayRows({ labels, errors, value: days, onChange }: Props): ReactElement {
  function change(index: number, changes: Partial<DayDraft>): void {
    onChange(days.map((day, other) => (other === index ? { ...day, ...changes } : day)));
  }

  /** A day that never had times takes those of the workday before it. */
  function turn(index: number, day: DayDraft): void {
    const { start, end } =
      day.works || day.start || day.end ? day : (days.slice(0, index).findLast(({ works }) => works) ?? day);
    change(index, { works: !day.works, start, end });
  }

  return (
    <>
      <p className="remark day-hint">
        Either time may be left empty. An end at or before the start is on the next day.
      </p>
      {days.slice(0, labels.length).map((day, index) => (
        <DayRow
          key={index}
          label={labels[index] ?? ''}
          day={day}
          error={errors[index]}
          onTurn={() => turn(index, day)}
          onChange={(changes) => change(index, changes)}
          onCopy={() => onChange(days.map(({ works }) => ({ ...day, works })))}
        />
      ))}
    </>
  );
}

interface RowProps {
  label: string;
  day: DayDraft;
  error: string | undefined;
  onTurn(): void;
  onChange(changes: Partial<DayDraft>): void;
  onCopy(): void;
}

function noteOn(day: DayDraft): string {
  const minutes = shiftMinutes(day);
  if (minutes === null) return day.start ? 'No fixed end' : 'Never late';
  return `${formatDuration(minutes)}${endsNextDay(day) ? ' overnight' : ''}`;
}

function DayRow({ label, day, error, onTurn, onChange, onCopy }: RowProps): ReactElement {
  const id = useId();
  const time = (edge: 'start' | 'end'): ReactElement => (
    <input
      type="time"
      name="days"
      aria-label={`${label} ${edge}`}
      aria-invalid={edge === 'start' && Boolean(error)}
      aria-describedby={id}
      value={day[edge]}
      onChange={(event) => onChange({ [edge]: event.target.value })}
    />
  );
  return (
    <div className="day-row">
      <label>
        <input type="checkbox" role="switch" checked={day.works} onChange={onTurn} />
        {label}
      </label>
      {day.works ? (
        <>
          <div className="day-times">
            {time('start')}
            <span aria-hidden>–</span>
            {time('end')}
          </div>
          <small>{noteOn(day)}</small>
          <Button variant="plain" aria-label={`Copy to all from ${label}`} onClick={onCopy}>
            Copy to all
          </Button>
        </>
      ) : (
        <span className="muted">Day off</span>
      )}
      <div id={id} className="remark error">
        {error}
      </div>
    </div>
  );
}
