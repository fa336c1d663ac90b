import { ok, type Person } from './company';
import { scheduledCompany } from './patterns';
import { csvRows, fetchFile } from './spreadsheets';

export const JANUARY = { month: '2027-01' };

/** A `scheduledCompany`, with the calls that HR makes around a pay period. */
export function payrollCompany() {
  const at = scheduledCompany();
  const sheet = (params: object = JANUARY) => ok(at.admin.api.get('/admin/timesheet', { params }));
  const file = (format: string, params: object = JANUARY) =>
    fetchFile(at.admin, '/admin/timesheet', { ...params, format });
  return Object.assign(at, {
    sheet,
    file,
    csv: async (params?: object) => csvRows(await file('csv', params)),
    /** The employee's item of the timesheet. */
    own: async (params: object = JANUARY) => (await sheet({ ...params, employeeId: at.employee.id })).items[0],
    edit: ({ id }: { id: string }, changes: object) => ok(at.admin.api.patch(`/admin/employees/${id}`, changes)),
    close: (through: string | null, more: object = {}) => at.admin.api.post('/admin/closings', { through, ...more }),
    addLeaveType: () =>
      ok(at.admin.api.post('/admin/leave-types', { name: 'Study leave', annualDays: 40, requiresAttachment: false })),
    ask: (person: Person, request: object) =>
      person.api.post('/requests', { reason: 'Sample reason', submit: true, ...request }),
    approve: ({ id }: { id: string }) => at.manager.api.post(`/requests/${id}/decide`, { decision: 'approved' }),
  });
}
