import { MESSAGES, type FieldErrors } from '@/domain/contract/api';

/** A request that is turned down for a reason the caller can act on. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export class TooOften extends Refusal {
  constructor(
    message: string,
    readonly retryAfterMs: number,
  ) {
    super(429, message);
  }
}

export const notAllowed = (): Refusal => new Refusal(403, MESSAGES.notAllowed);

/** Also the answer for another company's record. */
export const notFound = (what: string): Refusal => new Refusal(404, `${what} not found.`);

export const conflict = (message: string): Refusal => new Refusal(409, message);

export const invalid = (fields: FieldErrors): Refusal => new Refusal(422, Object.values(fields).join(' '), fields);

export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}
