import { addCompany, jakarta, metresAway, ok, type Person, type TestCompany } from '../support/company';
import { startServer, type TestServer } from '../support/server';
import { csvRows, fetchFile, xlsxRows } from '../support/spreadsheets';

let server: TestServer;
let company: TestCompany;
let manager: Person;
let worker: Person;

const JANUARY = { month: '2027-01' };

async function clock(person: Person, kind: 'in' | 'out', when: string, more?: object) {
  await server.setTime(jakarta(`2027-01-${when}`));
  return ok(person.clock(kind, more));
}

async function work(person: Person, day: string, from: string, to: string, more?: object) {
  await clock(person, 'in', `${day} ${from}`, more);
  await clock(person, 'out', `${day} ${to}`);
}

async function approve(request: object) {
  const { id } = await ok(worker.api.post('/requests', { reason: 'Sample reason', submit: true, ...request }));
  await ok(manager.api.post(`/requests/${id}/decide`, { decision: 'approved' }));
}

const page = (params: object = {}) =>
  ok(company.admin.api.get('/admin/timesheet', { params: { ...JANUARY, ...params } }));
const file = (format: string) => fetchFile(company.admin, '/admin/timesheet', { ...JANUARY, format });

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-01 08:00') });
  company = await addCompany(server);
  manager = await company.addPerson({ fullName: 'Sample Manager', isApprover: true });
  worker = await company.addPerson({ employeeNo: '007', fullName: '=Sample Worker', managerId: manager.id });
  const review = (day: string, action: string, body: object) =>
    ok(manager.api.post(`/team/${worker.id}/days/2027-01-${day}/${action}`, body));
  await ok(company.admin.api.post('/admin/holidays', { date: '2027-01-01', name: 'New Year' }));
  const leaveType = await ok(
    company.admin.api.post('/admin/leave-types', { name: 'Study leave', annualDays: 5, requiresAttachment: false }),
  );
  await approve({
    kind: 'leave',
    leaveTypeId: leaveType.id,
    startDate: '2027-01-13',
    endDate: '2027-01-14',
    endHalf: true,
  });
  await approve({ kind: 'permission', date: '2027-01-04', fromTime: '12:00', toTime: '13:30' });

  await work(worker, '04', '09:00', '12:00');
  await work(worker, '04', '13:30', '17:20');
  await work(worker, '05', '09:30', '17:20', { ...metresAway(2000), note: '=HYPERLINK("x"), at a client' });
  await work(worker, '06', '09:30', '17:20');
  await review('06', 'accept', { excuseLate: true, note: 'Train strike' });
  await clock(worker, 'in', '07 09:00');
  await clock(worker, 'in', '08 09:00');
  await clock(worker, 'in', '09 22:00');
  await review('08', 'corrections', { kind: 'out', at: jakarta('2027-01-08 16:50'), reason: 'Forgot to clock out' });
  await clock(worker, 'out', '10 06:00', { note: 'Stock-taking' });
  await work(worker, '12', '09:00', '12:00');
  await clock(worker, 'in', '12 13:00');
  await clock(worker, 'in', '15 08:55');
});

/** 410 + 470 + 470 + 470 + 480 + 180. The days' rounded hours would add up to 41.32. */
const TOTAL = { minutes: 2480, hours: 41.33 };

test('the CSV has a row for each day, and says so where hours are unknown', async () => {
  const days = csvRows(await file('csv')).filter((row) => row['Employee No'] === '007' && row.Date !== 'Total');
  expect(days.map((row) => [row.Date.slice(8), row.Status, row.In, row.Out, row.Hours, row.Lateness])).toEqual([
    ['04', 'Worked', '09:00', '17:20', '6.83', ''],
    ['05', 'Worked', '09:30', '17:20', '7.83', 'Late'],
    ['06', 'Worked', '09:30', '17:20', '7.83', 'Excused'],
    ['07', 'Incomplete', '09:00', '', 'Incomplete', ''],
    ['08', 'Worked', '09:00', '16:50', '7.83', ''],
    ['09', 'Worked', '22:00', '06:00 (next day)', '8', ''],
    ['11', 'No record', '', '', '', ''],
    ['12', 'Incomplete', '09:00', '', '3', ''],
    ['13', 'On leave', '', '', '', ''],
    ['14', 'No record', '', '', '', ''],
    ['15', 'Still clocked in', '08:55', '', 'Still clocked in', ''],
  ]);
  expect(Object.fromEntries(days.map((row) => [row.Date.slice(8), row]))).toMatchObject({
    '04': { Absences: 'Permission 12:00 – 13:30', 'All Times': 'In 09:00; Out 12:00; In 13:30; Out 17:20' },
    '05': { Flags: 'Late; Outside radius', 'Awaiting Review': 'Outside radius', 'Hours Awaiting Review': '7.83' },
    '06': { Flags: '', Reviews: 'Lateness excused by Sample Manager: Train strike' },
    '07': { Flags: 'Missing clock-out', Minutes: '' },
    '08': { Corrections: 'Out 16:50 added by Sample Manager: Forgot to clock out', 'Awaiting Review': '' },
    '09': { Workday: 'No', Flags: 'Overnight', Notes: 'Out 06:00 (next day): Stock-taking' },
    '13': { Absences: 'Study leave' },
    '14': { Absences: 'Study leave, half day' },
  });
});

test('totals come from minutes, and summing a column counts nothing twice', async () => {
  const rows = csvRows(await file('csv'));
  expect(rows.find((row) => row['Employee No'] === '007' && row.Date === 'Total')).toMatchObject({
    Status: 'Incomplete',
    'Total Hours': String(TOTAL.hours),
    'Total Hours Awaiting Review': '18.83',
    'Days Present': '8',
    'Days Incomplete': '2',
    'Days Without Record': '2',
    'Days Late': '1',
    'Leave Days': '1.5',
    'Permission Hours': '1.5',
  });
  const sum = (column: string) => rows.reduce((total, row) => total + Number(row[column]), 0);
  expect([sum('Minutes'), sum('Total Minutes')]).toEqual([TOTAL.minutes, TOTAL.minutes]);
});

test('the workbook holds the same days with real dates and numbers, and the totals on a sheet of their own', async () => {
  const bytes = await file('xlsx');
  const days = await xlsxRows(bytes, 'Days');
  const csvDays = csvRows(await file('csv')).filter((row) => row.Date !== 'Total');
  expect(days.map((row) => [row['Employee No'], row.Date, row.Status, row.Minutes ?? 0])).toEqual(
    csvDays.map((row) => [row['Employee No'], new Date(row.Date), row.Status, Number(row.Minutes)]),
  );
  expect(await xlsxRows(bytes, 'Totals')).toContainEqual(
    expect.objectContaining({ 'Employee No': '007', 'Total Hours': TOTAL.hours, 'Total Minutes': TOTAL.minutes }),
  );
});

test('a name or note that begins with = stays text in both files', async () => {
  const Notes = 'In 09:30: =HYPERLINK("x"), at a client';
  const csv = csvRows(await file('csv'));
  expect(csv).toContainEqual(expect.objectContaining({ 'Full Name': "'=Sample Worker", Notes }));
  expect(csv.flatMap(Object.values).filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  const workbook = await xlsxRows(await file('xlsx'), 'Days');
  expect(workbook).toContainEqual(expect.objectContaining({ 'Full Name': '=Sample Worker', Notes }));
});

test('the screen’s list is paged by person, can be searched, and holds no other company', async () => {
  const other = await addCompany(server);
  expect((await page({ employeeId: other.admin.id })).items).toEqual([]);
  const first = await page({ limit: 2 });
  const second = await page({ limit: 2, cursor: first.nextCursor });
  const names = [...first.items, ...second.items].map((item) => item.employee.fullName);
  expect(names).toEqual(['=Sample Worker', 'Sample Administrator', 'Sample Manager']);
  expect(second).toMatchObject({ nextCursor: null, total: 3, daysAwaitingReview: 4 });
  expect((await page({ search: 'WORKER' })).items).toMatchObject([{ totals: { workedMinutes: TOTAL.minutes } }]);
});

test('a month that is no month is refused', async () => {
  const { status, data } = await company.admin.api.get('/admin/timesheet?month=2027-13&format=csv');
  expect([status, data.fields]).toEqual([422, { month: 'Enter a month as YYYY-MM.' }]);
});
