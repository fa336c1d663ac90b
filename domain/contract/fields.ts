// What routes build their input from. Only the server loads this file, so zod stays out of the app and the console.
import { z } from 'zod';
import { MAX_LENGTH, MAX_PASSWORD_BYTES, MAX_RADIUS_M, MIN_PASSWORD_LENGTH, MIN_RADIUS_M } from '../common/limits';
import { isIsoDate, isTimeOfDay } from '../common/time';
import { isZoneName } from '../common/zones';
import { isEmail, plainLine } from '../people/rules';
import { phoneProblem } from '../profile/phoneNumber';

export { z };

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === '') return 'This is required.';
    if (issue.code === 'invalid_type') return `This must be ${TYPE_NAMES[issue.expected] ?? issue.expected}.`;
    if (issue.code === 'invalid_value') return `This must be one of: ${issue.values.join(', ')}.`;
    if (issue.code !== 'too_big' && issue.code !== 'too_small') return undefined;
    const bound = issue.code === 'too_big' ? `at most ${issue.maximum}` : `at least ${issue.minimum}`;
    if (issue.origin === 'string') return `Use ${bound} characters.`;
    return issue.origin === 'array' ? `Choose ${bound}.` : `This must be ${bound}.`;
  },
});

/** Trimmed text that may not be empty. */
export const text = (maxLength: number): z.ZodString => z.string().trim().min(1).max(maxLength);

/** Trimmed text; empty becomes null. */
export const textOrNull = (maxLength: number): z.ZodType<string | null, string | null> =>
  z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform((value) => value || null);

/** Text of one line that may not be empty. */
export const line = (maxLength: number): z.ZodString => z.string().overwrite(plainLine).min(1).max(maxLength);

export const name = line(MAX_LENGTH.name);
export const note = textOrNull(MAX_LENGTH.note).optional();
export const search = z.string().trim().max(MAX_LENGTH.search).optional();
export const id = z.guid('This must be a UUID.').toLowerCase();
/** An id in a path. One that is no UUID names nothing, so it gets 404 and not 422. */
export const ref = z.string();
export const byId = z.object({ id: ref });
/** What a change to a record that is archived, never deleted, takes beside its own fields. */
export const archivable = { id: ref, archived: z.boolean().optional() };

/** A boolean in a query. */
export const trueOrFalse = z
  .preprocess((value: boolean) => String(value), z.enum(['true', 'false']))
  .transform((value) => value === 'true');

export const fileFormat = z.enum(['csv', 'xlsx']);

/** An email or sign-in name as it is looked up. Lower case can be longer, so the length is checked last. */
export const emailKey = z.string().overwrite(plainLine).toLowerCase().min(1).max(MAX_LENGTH.email);
export const email = emailKey.refine(isEmail, 'Enter an email like name@example.com.');

/** Empty becomes null, and anything else has to pass `rule`. */
const blankOr = (rule: z.ZodType<string, string>): z.ZodType<string | null, string | null> =>
  z
    .string()
    .nullable()
    .transform((value) => plainLine(value ?? '') || null)
    .pipe(rule.nullable());

export const emailOrNull = blankOr(email);
export const phone = blankOr(
  z
    .string()
    .max(MAX_LENGTH.phone)
    .superRefine((value, context) => {
      const problem = phoneProblem(value);
      if (problem) context.addIssue(problem);
    }),
);

/** A secret that a client makes up once and sends when signing in, so that others' wrong guesses do not stop it. */
export const deviceKey = z.string().min(16).max(100).optional();

export const password = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .refine(
    (value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES,
    `This is too long. Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents, emoji or other alphabets.`,
  );

/** Years that keep four digits when a day or a month is added. */
const isSaneYear = (value: string): boolean => value >= '1900' && value < '9000';

export const date = z.string().refine((value) => isIsoDate(value) && isSaneYear(value), 'Enter a date as YYYY-MM-DD.');
export const month = z
  .string()
  .refine((value) => /^\d{4}-(0[1-9]|1[0-2])$/.test(value) && isSaneYear(value), 'Enter a month as YYYY-MM.');
export const timeOfDay = z.string().refine(isTimeOfDay, 'Enter a time as HH:mm.');

/** Any ISO 8601 instant with an offset, given back in UTC. */
export const instant = z.iso
  .datetime({ offset: true, error: (issue) => (issue.input ? 'Enter an ISO 8601 time with an offset.' : undefined) })
  .transform((value) => (value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString()));

export const lat = z.number().min(-90).max(90);
export const lng = z.number().min(-180).max(180);

export const location = z.object({ name, lat, lng, radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M) });

export const timezone = text(MAX_LENGTH.name).refine(isZoneName, 'Enter a time zone like Asia/Jakarta.');
export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code like USD.');

export const newCompany = z.object({ name, timezone, currency, adminName: name, adminEmail: email, password });

/** The query of a list whose cursor counts rows. */
export const paging = z.object({
  cursor: z.coerce.number<string>().int().min(0).default(0),
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
});
