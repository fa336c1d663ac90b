import type { ReactElement } from 'react';
import type { Mark } from '@/domain/history/dayMarks';
import { Chip } from '../../ui';

export function Marks({ marks }: { marks: Mark[] }): ReactElement | null {
  if (marks.length === 0) return null;
  return (
    <div className="chips">
      {marks.map(({ label, tone }, index) => (
        <Chip key={index} tone={tone}>
          {label}
        </Chip>
      ))}
    </div>
  );
}
