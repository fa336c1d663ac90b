import * as fields from '@/domain/contract/fields';
import { employeeFields } from '@/domain/contract/people';
import { NUMBER_COLUMNS, type FileColumn } from '@/domain/import/employeeFile';
import { quoted } from './problems';

const FORM_RULES = employeeFields(fields).shape;

const YES = /^(yes|y|true|1|x|ya|ja|oui|s[ií]|sim|wahr|vrai|verdadero|waar|✓)$/i;
const NO = /^(no|n|false|0|tidak|nein|non|n[aã]o|nee|falsch|faux|falso|onwaar)$/i;
const ACTIVE =
  /^(a[ck]ti[vf][eoa]?|ativ[oa]|actief|employed|current|(on )?leave|(full|part).?time|permanent|temporary|contract(or)?|probation(ary)?|intern|tetap|kontrak)$/i;
const INACTIVE =
  /^((in|non.?|not |tidak )a[ck]?tie?[vf][eoa]?|terminated|resign(ed)?|retired|dismissed|deceased|separated|left|leaver|former|deactivated|disabled|keluar|berhenti|pensiun|ausgetreten|baja)$/i;
const NOTHING = /^([-–—]|n\/a|none|null|0000-00-00|9999-12-31)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|##+)$/;
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;

/** What people, and other systems, put in an optional cell to say that it is empty. */
export const meansNothing = (text: string): boolean => text === '' || NOTHING.test(text);

export const withoutLeadingZeros = (text: string): string => text.replace(/^\+?0*/, '');

/** The signs of a value that was lost before the file got here. */
function damageTo(text: string, column: FileColumn): string | undefined {
  if (SPREADSHEET_ERROR.test(text)) return `The cell holds the spreadsheet error ${text}.`;
  if (text.includes('\uFFFD')) return `${quoted(text)} has an unreadable letter. Retype it, or save as CSV UTF-8.`;
  if (SCIENTIFIC.test(text) && NUMBER_COLUMNS.includes(column)) {
    return `The spreadsheet has shortened this number to ${text}. Format the column as text and type it again.`;
  }
  return undefined;
}

/** Checks a cell on its own, by the employee form's rules, and spells it as the export would. */
export function spellCell(text: string, column: FileColumn): { text: string; problem?: string } {
  const problem = damageTo(text, column);
  if (problem || column === 'manager' || column === 'locations' || column === 'workPattern') return { text, problem };
  if (column === 'approver') {
    if (YES.test(text)) return { text: 'Yes' };
    return NO.test(text) || meansNothing(text)
      ? { text: 'No' }
      : { text, problem: `Write Yes or No in place of ${quoted(text)}.` };
  }
  if (['email', 'phone', 'status', 'leavingDate'].includes(column) && meansNothing(text)) return { text: '' };
  if (column === 'status') {
    if (ACTIVE.test(text) || YES.test(text)) return { text: 'Active' };
    if (INACTIVE.test(text) || NO.test(text)) return { text: 'Inactive' };
    return { text: '', problem: `Write Active or Inactive in place of ${quoted(text)}, or leave this column out.` };
  }
  const { data, error } = FORM_RULES[column].safeParse(text);
  if (!error) return { text: data ?? '' };
  return { text, problem: `${text && `${quoted(text)} does not fit. `}${error.issues[0]?.message}` };
}
