/** A field's name and what is wrong with it. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  message: string;
  fields?: FieldErrors;
}

export interface Page<Item> {
  items: Item[];
  /** Pass as `cursor` for the next page; null on the last. */
  nextCursor: string | null;
}

export const MESSAGES = {
  wrongCredentials: 'Email or password incorrect',
  inactive: 'Account inactive, contact HR',
  notAllowed: 'Not allowed',
} as const;
