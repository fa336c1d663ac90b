import { addCompany, jakarta, type Person, type TestCompany } from './company';
import { startServer, type TestServer } from './server';

export let server: TestServer;
export let company: TestCompany;
export let employee: Person;

/** A server for the file, and for each test a new company with one employee, at this time in Jakarta. */
export function withNewCompany(time: string) {
  beforeAll(async () => {
    server = await startServer();
  });
  beforeEach(async () => {
    await server.setTime(jakarta(time));
    company = await addCompany(server);
    employee = await company.addPerson();
  });
}
