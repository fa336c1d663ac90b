import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { Workbook, type Worksheet } from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { ok, type Person } from './company';

type Rows = Record<string, any>[];

/** A CSV file whose headings are the keys of the first row. */
export const csvOf = (rows: Rows, options: object = {}) => stringify(rows, { header: true, ...options });

export const csvRows = (bytes: Buffer): Rows => parse(bytes, { bom: true, columns: true });

export async function xlsxOf(fill: (sheet: Worksheet, workbook: Workbook) => unknown) {
  const workbook = new Workbook();
  fill(workbook.addWorksheet('Staff'), workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** A workbook's parts as text, by their names. */
export const partsOf = (bytes: Buffer) =>
  Object.fromEntries(Object.entries(unzipSync(new Uint8Array(bytes))).map(([name, part]) => [name, strFromU8(part)]));

export const zipOf = (parts: Record<string, string>) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, new Uint8Array(strToU8(text))]))),
  );

export const openXlsx = (bytes: Buffer) => new Workbook().xlsx.load(bytes as any);

/** A sheet's rows by their headings, without the empty cells. */
export async function xlsxRows(bytes: Buffer, sheet: string): Promise<Rows> {
  const [, headings, ...rows] = (await openXlsx(bytes)).getWorksheet(sheet)!.getSheetValues() as any[][];
  return rows.map((row) => Object.fromEntries(row.flatMap((value, index) => [[headings![index], value]])));
}

export function importFile(
  admin: Person,
  file: string | Buffer,
  params: object = {},
  path = '/admin/employees/import',
) {
  const form = new FormData();
  form.append('file', new Blob([file as any]), 'employees');
  return admin.api.post(path, form, { params });
}

export const fetchFile = (admin: Person, path: string, params: object): Promise<Buffer> =>
  ok(admin.api.get(path, { params, responseType: 'arraybuffer' }));
