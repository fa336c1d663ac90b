import type { FileColumn } from '@/domain/import/employeeFile';
import { writable } from '../spreadsheets/text';

/** Soft hyphens and direction marks, which come along when text is pasted. Joiners are part of some scripts. */
const INVISIBLE = /(?![\u200C\u200D])\p{Cf}/gu;

/** A cell as it is compared and stored. */
export function tidy(text: string, column?: FileColumn): string {
  const visible = writable(text).replace(INVISIBLE, '').normalize('NFC').trim();
  return (column === 'locations' ? visible.replace(/[\r\n]+/g, ';') : visible).replace(/\s+/g, ' ');
}
