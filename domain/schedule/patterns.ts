import type { PatternVersion } from './periods';
import type { Shift } from './schedule';

/** Null is a day off. */
export type PatternDay = Shift | null;

export type Cycle = Pick<PatternVersion, 'days' | 'firstDate'>;

export interface PatternFields extends Omit<PatternVersion, 'from'> {
  name: string;
}

/** A pattern as it stands now. */
export interface WorkPattern extends PatternFields {
  id: string;
  archived: boolean;
  /** Active people who are on it, or are going to be. */
  peopleCount: number;
}
