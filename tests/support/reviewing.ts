import { jakarta, metresAway, ok, type Person } from './company';
import { scheduledCompany } from './patterns';

export const AWAY = { ...metresAway(500), note: 'At a customer' };

/** An instant in Jakarta in 2027, such as `01-11 09:00`. */
export const on = (when: string) => jakarta(`2027-${when}`);
export const event = (kind: string, when: string) => ({ kind, at: on(when) });

/** A fresh team for each test, with the calls by which its employee's days are reviewed. Dates are like `01-11`. */
export function reviewedTeam() {
  const at = scheduledCompany();
  const path = (date: string) => `/team/${at.employee.id}/days/2027-${date}`;
  const post =
    (action: string, defaults = {}) =>
    (date: string, input: object = {}, by: Person = at.manager) =>
      by.api.post(`${path(date)}/${action}`, { ...defaults, ...input });
  return Object.assign(at, {
    day: (date: string, by: Person = at.manager) => ok(by.api.get(path(date))),
    accept: post('accept'),
    excuse: post('excuse'),
    correct: post('corrections', { reason: 'Agreed' }),
    preview: post('corrections/preview'),
    flagged: (params: object = {}, by: Person = at.manager) => ok(by.api.get('/team/flags', { params })),
    askFix: (date: string, input: object) =>
      at.employee.api.post(`/attendance/2027-${date}/fixes`, { reason: 'I forgot', ...input }),
    decide: (fix: { id: string }, input: object = {}, by: Person = at.manager) =>
      by.api.post(`/fixes/${fix.id}/decide`, { decision: 'approved', ...input }),
    close: (date: string) => ok(at.admin.api.post('/admin/closings', { through: `2027-${date}` })),
    async tap(when: string, kind: 'in' | 'out', more?: object, person: Person = at.employee) {
      await at.time(when);
      return (await person.clock(kind, more)).data;
    },
  });
}

export const refusalOf = async (call: Promise<{ status: number; data: any }>) => {
  const { status, data } = await call;
  return { status, ...data };
};
