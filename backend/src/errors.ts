import { MESSAGES, type ErrorBody, type FieldErrors } from '@/domain/contract/api';
import { ERROR_STATUS, type ErrorCode } from '@/domain/contract/errors';

/** A request that is turned down for a reason the caller can act on. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export class TooOften extends Refusal {
  constructor(
    message: string,
    readonly retryAfterMs: number,
  ) {
    super('too_often', message);
  }
}

export const notAllowed = (): Refusal => new Refusal('not_allowed', MESSAGES.notAllowed);

/** Also the answer for another company's record. */
export const notFound = (what: string): Refusal => new Refusal('not_found', `${what} not found.`);

export const conflict = (message: string): Refusal => new Refusal('conflict', message);

export const invalid = (fields: FieldErrors): Refusal =>
  new Refusal('invalid', Object.values(fields).join(' '), fields);

export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}
