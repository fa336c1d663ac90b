import type { FileColumn } from '@/domain/import/employeeFile';

/** Controls, soft hyphens and direction marks, which come along when text is pasted. Joiners are part of some scripts. */
const INVISIBLE = /(?![\s\u200C\u200D])[\p{Cc}\p{Cf}]|\uFEFF/gu;

/** A cell as it is compared and stored. */
export function tidy(text: string, column?: FileColumn): string {
  const visible = text.normalize('NFC').replace(INVISIBLE, '').trim();
  return (column === 'locations' ? visible.replace(/[\r\n]+/g, ';') : visible).replace(/\s+/g, ' ');
}
