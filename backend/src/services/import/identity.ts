// Whether a row is about the person whom its number names. A wrong yes hands one person another's account.
import { foldedWords } from '@/domain/common/search';
import { numberKey } from '@/domain/people/rules';
import { mapInTurns } from '../common/turns';
import type { Step } from './plan';
import { badFile, Problems, quoted } from './problems';
import { withoutLeadingZeros } from './spelling';
import type { Person, Staff } from './staff';
import type { TableRow } from './table';

/** Their numbers still fit in one field of a form. */
const MAX_DOUBTS = 1000;

export const LOST_ZEROS = 'The number has lost its leading zeros: format the column as text.';

/** The same for "Given Family" and "FAMILY, Given". */
export const nameKey = (name: string): string => foldedWords(name).sort().join(' ');

export const describePerson = ({ fullName, employeeNo }: Person): string =>
  `${fullName}, employee number ${quoted(employeeNo)}`;

/** Gives what is wrong with each row's number, beside the stored numbers and those of the rows above. */
export async function numberChecker(known: Map<string, Person>): Promise<(row: TableRow) => string | undefined> {
  const [byKey, byDigits] = [new Map<string, Person>(), new Map<string, Person>()];
  await mapInTurns(known, ([number, person]) => {
    byKey.set(numberKey(number), person);
    byDigits.set(withoutLeadingZeros(number), person);
  });
  const rowOf = new Map<string, number>();
  return ({ row, cells: { employeeNo: number, fullName = '' } }) => {
    if (!number) return undefined;
    const key = known.get(number)?.id ?? numberKey(number);
    const earlier = rowOf.get(key);
    if (earlier) return `${quoted(number)} is also in row ${earlier}. List each employee once.`;
    rowOf.set(key, row);
    if (known.has(number)) return undefined;
    const [alike, padded] = [byKey.get(key), byDigits.get(number)];
    if (alike) return `This number belongs to ${describePerson(alike)}. Spell it that way, or use another.`;
    if (!padded || nameKey(padded.fullName) !== nameKey(fullName)) return undefined;
    return `This looks like ${describePerson(padded)}. ${LOST_ZEROS}`;
  };
}

/** One name only adds to the other. */
function extendsName(a: string, b: string): boolean {
  const [shorter = [], longer = []] = [a, b].map(foldedWords).sort((x, y) => x.length - y.length);
  return shorter.every((word) => longer.includes(word));
}

/**
 * People change one of name, email and join date. A row is in doubt when it changes two, or when it replaces the name
 * or the email and the other of them is not there to vouch for it.
 */
export async function doubtfulSteps(steps: Step[], stored: Staff, columns: string[]): Promise<Step[]> {
  const emails = new Set(await mapInTurns(stored.people.values(), ({ email }) => email));
  const isDoubtful = ({ before, after }: Step): boolean => {
    if (!before) return false;
    const renamed = before.fullName !== after.fullName && nameKey(before.fullName) !== nameKey(after.fullName);
    const readdressed = !!after.email && !emails.has(after.email);
    const keepsEmail = columns.includes('email') && !!after.email && after.email === before.email;
    if (renamed && !keepsEmail && !extendsName(before.fullName, after.fullName)) return true;
    if (readdressed && before.email && !columns.includes('fullName')) return true;
    return [renamed, readdressed, before.joinDate !== after.joinDate].filter(Boolean).length > 1;
  };
  const doubts = (await mapInTurns(steps, (step) => (isDoubtful(step) ? step : []))).flat();
  if (doubts.length <= MAX_DOUBTS) return doubts;
  const advice = 'Check that the numbers are beside the right names, or import fewer rows at a time.';
  throw badFile(`${doubts.length} rows look like someone other than the person who has that number. ${advice}`);
}

export function requireConfirmed(doubts: Step[], samePeople: string[]): void {
  const problems = new Problems();
  for (const { row, before } of doubts) {
    if (!before || samePeople.includes(before.employeeNo)) continue;
    const advice = 'Give a new hire a number of their own, or confirm in samePeople that it is the same person.';
    problems.add(row, 'employeeNo', `This row looks like someone other than ${describePerson(before)}. ${advice}`);
  }
  problems.refuseIfAny('unconfirmed_people');
}
