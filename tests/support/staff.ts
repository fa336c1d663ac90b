import { randomUUID } from 'node:crypto';
import { ok, type Person } from './company';

type Someone = { id: string };

/** What an HR administrator does to the staff. */
export function hrDesk({ api }: Pick<Person, 'api'>) {
  const add = (fields: object = {}) =>
    api.post('/admin/employees', {
      ...{ employeeNo: `S-${randomUUID().slice(0, 8)}`, fullName: 'Sample Newcomer' },
      ...{ department: 'Sales', position: 'Associate', joinDate: '2026-01-05' },
      ...fields,
    });
  return {
    add,
    /** Someone with no password and, unless `fields` say otherwise, no email and no site. */
    hire: (fields?: object) => ok(add(fields)),
    change: ({ id }: Someone, fields: object) => api.patch(`/admin/employees/${id}`, fields),
    record: ({ id }: Someone) => ok(api.get(`/admin/employees/${id}`)),
    slip: ({ id }: Someone) => ok(api.post(`/admin/employees/${id}/reset-code`)),
    names: async (params: object): Promise<string[]> =>
      (await ok(api.get('/admin/employees', { params }))).items.map(({ fullName }: any) => fullName),
  };
}

export type HrDesk = ReturnType<typeof hrDesk>;
