import type { z } from 'zod';
import type { FieldErrors } from '@/domain/contract/api';
import { Refusal } from '../errors';

/** The input as the schema reads it, or a 422 that names each faulty field. */
export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    fields[path.filter((step) => typeof step === 'string').join('.') || 'body'] ??= message;
  }
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  throw new Refusal('invalid', summary.join(' '), fields);
}
