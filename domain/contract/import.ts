import { DATE_ORDERS, ENCODINGS, MAX_IMPORT_MB, type Encoding, type ImportResult } from '../import/employeeFile';
import { file, json, route, type Fields } from './route';

export const importErrors = {} as const;

const fileQuery = ({ z, fileFormat }: Fields) => z.object({ format: fileFormat.default('csv') });

export const staffFile = {
  import: route({
    summary: 'Add and update employees from a CSV or XLSX file',
    method: 'POST',
    path: '/admin/employees/import',
    access: 'admin',
    upload: { field: 'file', maxMegabytes: MAX_IMPORT_MB },
    // Strict, since a misspelt `preview` would otherwise store the file.
    input: ({ z }) =>
      z.strictObject({
        preview: z.preprocess((value: boolean) => String(value), z.stringbool()).optional(),
        dateOrder: z.enum(DATE_ORDERS).optional(),
        encoding: z.enum(Object.keys(ENCODINGS) as Encoding[]).optional(),
      }),
    output: json<ImportResult>(),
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
