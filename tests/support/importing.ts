import { randomUUID } from 'node:crypto';
import { addCompany, ok } from './company';
import { startServer, type TestServer } from './server';
import { csvOf, csvRows, fetchFile, importFile } from './spreadsheets';

/** A new company, with what a test needs to import files into it and to see what they did. */
export async function importingCompany(server: TestServer) {
  const company = await addCompany(server);
  const { admin } = company;
  const domain = `${randomUUID().slice(0, 8)}.sample.example`;
  const emailOf = (name: string) => `${name.toLowerCase()}@${domain}`;
  const exported = (format = 'csv') => fetchFile(admin, '/admin/employees/export', { format });
  const send = (file: string | Buffer | object[], params?: object) =>
    importFile(admin, Array.isArray(file) ? csvOf(file) : file, params);
  return {
    ...company,
    emailOf,
    exported,
    send,
    row: (number: string, more: object = {}): Record<string, any> => ({
      'Employee No': number,
      'Full Name': `Sample Employee ${number}`,
      Email: emailOf(number),
      Department: 'Operations',
      Position: 'Associate',
      'Join Date': '2026-01-05',
      ...more,
    }),
    /** The people that a file would add or change, as it would leave them. */
    read: async (file: string | Buffer | object[], params: object = {}) =>
      (await ok(send(file, { preview: true, ...params }))).changes.map((change: any) => change.after),
    layout: (file: string | Buffer) => ok(importFile(admin, file, {}, '/admin/employees/import/columns')),
    /** The export's rows by employee number. */
    stored: async () => Object.fromEntries(csvRows(await exported()).map((row) => [row['Employee No'], row])),
    addSite: (name: string) => ok(admin.api.post('/admin/locations', { name, lat: 0, lng: 0, radiusM: 100 })),
    /** The answer to a file that has to be refused and leave the staff as it was. */
    async refusal(file: string | Buffer | object[], status = 422, params?: object) {
      const before = await exported();
      const response = await send(file, params);
      expect([response.status, await exported()]).toEqual([status, before]);
      return response.data;
    },
  };
}

export type ImportingCompany = Awaited<ReturnType<typeof importingCompany>>;

/** One server for a test file, and a fresh company for each test. */
export function beforeEachImport(take: (made: { server: TestServer; hr: ImportingCompany }) => unknown) {
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer({ time: '2027-01-11T02:00Z' });
  });
  beforeEach(async () => take({ server, hr: await importingCompany(server) }));
}
