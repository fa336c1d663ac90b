import type { ErrorCode } from './errors';

/** A field's name and what is wrong with it. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  /** Stable, for programs to compare. */
  code: ErrorCode;
  /** For people to read. Its words may change. */
  message: string;
  fields?: FieldErrors;
}

export interface Page<Item> {
  items: Item[];
  /** Pass as `cursor` for the next page; null on the last. */
  nextCursor: string | null;
}

export interface CountedPage<Item> extends Page<Item> {
  total: number;
}

/** Every answer of the API carries this header, which no proxy's or Wi-Fi network's own page does. */
export const API_HEADER = 'x-attendance-api';

export const MESSAGES = {
  wrongCredentials: 'Email or password incorrect',
  inactive: 'Account inactive, contact HR',
  notAllowed: 'Not allowed',
} as const;
