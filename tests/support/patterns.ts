import { randomUUID } from 'node:crypto';
import { addCompany, jakarta, ok, type Person, type TestCompany } from './company';
import { startServer, type TestServer } from './server';

type Shift = { start?: string; end?: string };

/** A week from Monday, with this shift wherever `on` has an x. */
export const week = (shift: Shift, on = 'xxxxx--') => [...on].map((day) => (day === 'x' ? shift : null));

export const NIGHTS = week({ start: '22:00', end: '06:00' });
export const EVENINGS = week({ start: '14:00', end: '22:00' });

/** The cycle starts on Monday 2027-01-04 unless `more` says otherwise. */
export const addPattern = ({ admin }: TestCompany, days: (Shift | null)[], more: object = {}) =>
  ok(admin.api.post('/admin/patterns', { name: `Pattern ${randomUUID()}`, days, firstDate: '2027-01-04', ...more }));

export const assign = (
  { admin }: TestCompany,
  people: { id: string }[],
  pattern: { id: string } | null,
  more: object = {},
) =>
  ok(
    admin.api.post('/admin/pattern-assignments', {
      employeeIds: people.map(({ id }) => id),
      patternId: pattern?.id ?? null,
      from: '2027-01-04',
      ...more,
    }),
  );

/** The person's rows of the timesheet, by date. */
export async function timesheetDays({ admin }: Pick<TestCompany, 'admin'>, person: { id: string }, month = '2027-01') {
  const { items } = await ok(admin.api.get('/admin/timesheet', { params: { month, employeeId: person.id } }));
  return Object.fromEntries((items[0]?.days ?? []).map((day: any) => [day.date, day])) as Record<string, any>;
}

/** One server for a test file, and for each test a fresh company with a team, early on Monday 2027-01-04. */
export function scheduledCompany() {
  const at = {
    ...({} as { server: TestServer; company: TestCompany; admin: Person; manager: Person; employee: Person }),
    /** Sets the clock to a time in Jakarta in 2027, such as `01-11 09:00`. */
    time: (when: string) => at.server.setTime(jakarta(`2027-${when}`)),
    /** Clocks in and out in turn. */
    async work(person: Person, times: string[], more?: object) {
      for (const [index, when] of times.entries()) {
        await at.time(when);
        await ok(person.clock(index % 2 ? 'out' : 'in', more));
      }
    },
    /** Puts the employee on a new pattern. */
    async follow(days: (Shift | null)[], more?: object) {
      const pattern = await addPattern(at.company, days, more);
      await assign(at.company, [at.employee], pattern);
      return pattern;
    },
    async missingDates(month?: string) {
      const days = Object.values(await timesheetDays(at.company, at.employee, month));
      return days.filter(({ status }) => status === 'missing').map(({ date }) => date.slice(5));
    },
  };
  beforeAll(async () => {
    at.server = await startServer();
  });
  beforeEach(async () => {
    await at.time('01-04 05:00');
    at.company = await addCompany(at.server);
    Object.assign(at, { admin: at.company.admin }, await at.company.addTeam());
  });
  return at;
}
