import type { ReactElement } from 'react';
import { IconRow } from '@/components/ui/IconRow';
import type { AttendanceDay, DayFix } from '@/domain/clock/attendance';
import { describeChange, describeDecision } from '@/domain/team/fixes';

/** What was asked for and why, and how it was decided, as rows for a card. */
export function FixSummary({ fix, day }: { fix: DayFix; day: AttendanceDay }): ReactElement {
  const decision = describeDecision(fix, day);
  return (
    <>
      <IconRow icon="create-outline" value={describeChange(fix, day).join('\n')} />
      <IconRow icon="chatbubble-outline" value={fix.reason} />
      {decision ? (
        <IconRow
          icon="person-outline"
          label={fix.decisionNote ? decision : undefined}
          value={fix.decisionNote ?? decision}
        />
      ) : null}
    </>
  );
}
