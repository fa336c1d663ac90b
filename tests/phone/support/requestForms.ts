import { addCompany, jakarta, type Person, type TestCompany } from '../../support/company';
import { startServer, type TestServer } from '../../support/server';
import { openApp, press, see, type } from './app';
import { network, type Fate } from './hardware/network';
import { pickDateTime, pickers } from './hardware/pickers';

export const HEIC = { name: 'IMG_0001.heic', bytes: Buffer.from('....ftypheic') };

/** One server for a test file, and for each test a fresh company and employee on Wednesday 6 January. */
export function requestWorkplace() {
  const at = {
    ...({} as { server: TestServer; company: TestCompany; employee: Person }),
    open: (path: string) => openApp(at.server, at.employee, { path }),
    openForm: (kind: string) => at.open(`/requests/new?kind=${kind}`),
    async fillPermission() {
      await at.openForm('permission');
      await pickDateTime('From');
      await pickDateTime('To', '11:30');
      await type('Reason', 'Dentist');
    },
  };
  beforeAll(async () => {
    at.server = await startServer({ time: jakarta('2027-01-06 10:00') });
  });
  beforeEach(async () => {
    at.company = await addCompany(at.server);
    at.employee = await at.company.addPerson();
  });
  return at;
}

/** This befalls the first call, other than a reading, to each of these paths. */
export function failOnce(fate: Fate, ...paths: RegExp[]) {
  const left = new Set(paths);
  network.fate = ({ method, url }) =>
    method !== 'get' && [...left].some((path) => path.test(url!) && left.delete(path)) ? fate : 'delivered';
}

export async function addFile(source: string, file: { name: string; bytes: Buffer }, shownAs = file.name) {
  pickers.next = file;
  await press(source);
  await see(shownAs);
}
