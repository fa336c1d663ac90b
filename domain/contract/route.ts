import type * as fields from './fields';

export type Fields = typeof fields;
type Schema = fields.z.ZodType;

/** Who may call a route. A reviewer is an approver or an HR administrator; services decide over whose records. */
export type Access = 'anyone' | 'employee' | 'reviewer' | 'admin';

export interface Output<Body> {
  type: 'json' | 'file' | 'none';
  status: 200 | 201 | 204;
  /** Never set. It carries the type of the answer. */
  body?: Body;
}

export const json = <Body>(): Output<Body> => ({ type: 'json', status: 200 });
export const created = <Body>(): Output<Body> => ({ type: 'json', status: 201 });
export const file: Output<unknown> = { type: 'file', status: 200 };
export const nothing: Output<void> = { type: 'none', status: 204 };

/** The one file that a route takes in a multipart form. */
export interface UploadRule {
  field: string;
  maxMegabytes: number;
  optional?: true;
}

export interface Route<Input extends Schema = Schema, Body = unknown> {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. A `:name` is filled from the input's field of that name. */
  path: string;
  access: Access;
  /** On a busy server it goes ahead of all other calls. */
  urgent?: true;
  /** The path's fields, and the query's or the body's. Only the server calls this. */
  input?: (fields: Fields) => Input;
  upload?: UploadRule;
  output: Output<Body>;
}

export function route<Input extends Schema = fields.z.ZodVoid, Body = unknown>(
  declared: Route<Input, Body>,
): Route<Input, Body> {
  return declared;
}

type SchemaOf<R> = R extends Route<infer Input> ? Input : never;

/** What a client sends. */
export type InputOf<R> = fields.z.input<SchemaOf<R>>;
/** What a handler gets, checked and with its defaults. */
export type ParsedOf<R> = fields.z.output<SchemaOf<R>>;
export type OutputOf<R> = R extends Route<Schema, infer Body> ? Body : never;

export const hasBody = ({ method }: Route): boolean => method !== 'GET' && method !== 'DELETE';
