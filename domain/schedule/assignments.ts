import type { IsoDate } from '../common/time';
import type { Assignment } from './periods';

export interface AssignmentRecord extends Assignment {
  state: 'past' | 'current' | 'planned';
}

/**
 * A person's assignments with one more. It takes the place of those that began between its date and today, and leaves
 * what is planned for later. One that changes nothing is dropped, which is how a plan is called off.
 */
export function withAssignment(assignments: Assignment[], added: Assignment, today: IsoDate): Assignment[] {
  return [
    ...assignments.filter(({ from }) => from < added.from),
    added,
    ...assignments.filter(({ from }) => from > added.from && from > today),
  ].filter(({ patternId }, index, all) => patternId !== (all[index - 1]?.patternId ?? null));
}
