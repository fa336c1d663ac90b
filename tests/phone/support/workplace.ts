import { waitFor } from '@testing-library/react-native';
import { addCompany, jakarta, type Person, type TestCompany } from '../../support/company';
import { startServer, type TestServer } from '../../support/server';
import { press } from './app';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

/** One server and company for a test file, and for each test a fresh employee at 08:54 on Monday. */
export function sampleWorkplace() {
  const at = {} as { server: TestServer; company: TestCompany; person: Person };
  beforeAll(async () => {
    at.server = await startServer({ time: jakarta(`${MONDAY} 08:54`) });
    at.company = await addCompany(at.server);
  });
  beforeEach(async () => {
    await at.server.setTime(jakarta(`${MONDAY} 08:54`));
    at.person = await at.company.addPerson();
  });
  return at;
}

export async function clock(button: 'Clock In' | 'Clock Out') {
  await press(button);
  await press('Submit');
}

/** Waits until the server's events for the day match. */
export const recorded = (person: Person, events: object[], date = MONDAY) =>
  waitFor(async () => expect((await person.day(date))?.events).toMatchObject(events));
