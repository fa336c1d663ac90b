/** What a spreadsheet would run as a formula. Apostrophes before it count, so that guarding can always be undone. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string => (text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text);
