import { MAX_LENGTH } from '../common/limits';
import {
  COLUMN_LABELS,
  columnLabels,
  DATE_ORDERS,
  ENCODINGS,
  FILE_COLUMNS,
  MAX_IMPORT_MB,
  MAX_NAME_PARTS,
  SHARED_COLUMNS,
  type Encoding,
  type FileColumn,
  type FileLayout,
  type ImportResult,
} from '../import/employeeFile';
import type { z as zod } from './fields';
import { file, json, route, type Fields } from './route';

export const importErrors = {
  /** HR has to say which heading is which. */
  unmatched_columns: 422,
  /** A row under a number in use looks like someone else. */
  unconfirmed_people: 422,
} as const;

const upload = { field: 'file', maxMegabytes: MAX_IMPORT_MB };

const fileQuery = ({ z, fileFormat }: Fields) => z.object({ format: fileFormat.default('csv') });

const encoding = ({ z }: Fields) => z.enum(Object.keys(ENCODINGS) as Encoding[]).optional();

/** A form's fields are text. */
const jsonText = ({ z }: Fields) =>
  z.string().transform((text, check): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      check.addIssue('This must be JSON.');
      return z.NEVER;
    }
  });

/** JSON that is keyed by our headings, read as keyed by column. */
function byColumn<Value>(fields: Fields, columns: FileColumn[], value: zod.ZodType<Value>) {
  const columnOf = new Map<string, FileColumn>(columns.map((column) => [COLUMN_LABELS[column], column]));
  const record = fields.z
    .record(fields.z.string(), value)
    .refine((given) => Object.keys(given).every((key) => columnOf.has(key)), `Use the keys ${columnLabels(columns)}.`);
  return jsonText(fields)
    .pipe(record)
    .transform((given): Partial<Record<FileColumn, Value>> => {
      return Object.fromEntries(Object.entries(given).map(([heading, each]) => [columnOf.get(heading), each]));
    })
    .optional();
}

function importOptions(fields: Fields) {
  const { z } = fields;
  const headings = z
    .union([z.string().nullable(), z.array(z.string()).max(MAX_NAME_PARTS)], 'Give a heading, a list of them, or null.')
    .transform((given) => [given].flat().flatMap((heading) => heading || []));
  // Strict, since a misspelt `preview` would otherwise store the file.
  return z.strictObject({
    preview: z.preprocess((value: boolean) => String(value), z.stringbool()).optional(),
    dateOrder: z.enum(DATE_ORDERS).optional(),
    encoding: encoding(fields),
    columns: byColumn(fields, FILE_COLUMNS, headings),
    values: byColumn(fields, SHARED_COLUMNS, z.string().max(MAX_LENGTH.note)),
    samePeople: jsonText(fields).pipe(z.array(z.string())).optional(),
  });
}

export const staffFile = {
  import: route({
    summary: 'Add and update employees from a CSV or XLSX file',
    method: 'POST',
    path: '/admin/employees/import',
    access: 'admin',
    upload,
    input: importOptions,
    output: json<ImportResult>(),
  }),
  layout: route({
    summary: 'A staff file’s headings and sample values, with suggested matches',
    method: 'POST',
    path: '/admin/employees/import/columns',
    access: 'admin',
    upload,
    input: (fields) => fields.z.object({ encoding: encoding(fields) }),
    output: json<FileLayout>(),
  }),
  export: route({
    summary: 'All employees, as a file that can be imported again',
    method: 'GET',
    path: '/admin/employees/export',
    access: 'admin',
    input: fileQuery,
    output: file,
  }),
  template: route({
    summary: 'An empty file with the import’s headings',
    method: 'GET',
    path: '/admin/employees/template',
    access: 'admin',
    input: fileQuery,
    output: file,
  }),
};
