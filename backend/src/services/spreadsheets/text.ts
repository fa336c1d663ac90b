/** XML can hold none of these, and a NUL ends a CSV file for many programs. Tabs and line breaks stay. */
const UNWRITABLE = /(?!\s)[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu;
const NOT_PLAIN_ASCII = /[^ -~]/;

/** Text that both file formats can hold. */
export const writable = (text: string): string =>
  NOT_PLAIN_ASCII.test(text) ? text.replace(UNWRITABLE, '').replace(/[\v\f]/g, ' ') : text;
