import { plainLine } from '../people/rules';

/** Numbers are written in many ways, so this only keeps out what cannot be dialled. Empty removes the number. */
export function phoneProblem(phone: string): string | null {
  const typed = plainLine(phone);
  return !typed || /^\+?\d{3,20}$/.test(typed.replace(/[\s()./\u2010-\u2015\u2212-]/g, ''))
    ? null
    : 'Enter a number in digits, with a leading + if needed.';
}
