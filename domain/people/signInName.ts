import { plainLine } from './rules';

/** Only an email has an `@`, so a name can never take the place of one. */
export const isEmailKey = (key: string): boolean => key.includes('@');

/** The sign-in name that an employee number gives, before any suffix. */
export const nameStem = (employeeNo: string): string => plainLine(employeeNo).replace(/@/g, '-');

/** A stored key as it is shown: in the case of the number that it was made from. */
export function signInNameOf({ signInKey, employeeNo }: { signInKey: string; employeeNo: string }): string {
  const stem = nameStem(employeeNo);
  return isEmailKey(signInKey) ? signInKey : stem + signInKey.slice(stem.toLowerCase().length);
}
