import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { OWN_CALL } from './lag';
import type { TestServer } from './server';

export const PASSWORD = 'sample password';
export const SITE = { name: 'Head office', lat: -6.2, lng: 106.8, radiusM: 100 };

/** A position this many metres north of the sample site. */
export const metresAway = (metres: number) => ({ lat: SITE.lat + metres / 111_194.93, lng: SITE.lng });

/** An instant from Jakarta's clock, such as `jakarta('2027-01-11 09:00')`. */
export const jakarta = (dateAndTime: string) => new Date(`${dateAndTime.replace(' ', 'T')}+07:00`).toISOString();

/** An API client that returns refusals as responses, for the test to look at. */
export function client(server: Pick<TestServer, 'url'>, token?: string): AxiosInstance {
  return axios.create({
    baseURL: `${server.url}/api`,
    adapter: 'http',
    proxy: false,
    headers: { ...OWN_CALL, ...(token && { Authorization: `Bearer ${token}` }) },
    validateStatus: () => true,
  });
}

/** The body of a call that has to succeed. */
export async function ok(call: Promise<AxiosResponse>) {
  const { status, data, config } = await call;
  if (status >= 300) throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

export async function signIn(server: TestServer, email: string, password = PASSWORD) {
  const { token } = await ok(client(server).post('/auth/login', { email, password }));
  const api = client(server, token);
  const { employee } = await ok(api.get('/me'));
  /** A tap 30 m from the sample site, made and sent at the server's present time. */
  const tap = (kind: 'in' | 'out', more: object = {}) => {
    const now = new Date(server.now()).toISOString();
    return { clientId: randomUUID(), kind, deviceTime: now, sentAt: now, ...metresAway(30), accuracyM: 10, ...more };
  };
  return {
    id: employee.id as string,
    fullName: employee.fullName as string,
    email,
    token: token as string,
    api,
    tap,
    clock: (kind: 'in' | 'out', more?: object) => api.post('/attendance-events', tap(kind, more)),
    day: async (date: string) =>
      (await ok(api.get(`/attendance?month=${date.slice(0, 7)}`))).days.find((day: any) => day.date === date),
  };
}

export type Person = Awaited<ReturnType<typeof signIn>>;

const sampleEmail = () => `${randomUUID().slice(0, 8)}@sample.example`;

/** A company in Jakarta that works Monday to Friday from 09:00 with 10 minutes' grace, at one site. */
export async function addCompany(server: TestServer, settings: object = {}) {
  const adminEmail = sampleEmail();
  await server.ask({
    company: {
      name: 'Sample Company',
      timezone: 'Asia/Jakarta',
      currency: 'USD',
      adminName: 'Sample Administrator',
      adminEmail,
      password: PASSWORD,
      location: SITE,
    },
  });
  const admin = await signIn(server, adminEmail);
  const company = await ok(admin.api.patch('/admin/company', { flagBrowser: false, ...settings }));
  const [site] = (await ok(admin.api.get('/admin/locations'))).items;

  /** A signed-in employee assigned to the site. `fields` are those of `POST /admin/employees`. */
  async function addPerson(fields: object = {}) {
    const employee = await ok(
      admin.api.post('/admin/employees', {
        employeeNo: randomUUID().slice(0, 8),
        fullName: 'Sample Employee',
        email: sampleEmail(),
        department: 'Operations',
        position: 'Associate',
        joinDate: '2026-01-05',
        locationIds: [site.id],
        ...fields,
      }),
    );
    const { code } = await ok(admin.api.post(`/admin/employees/${employee.id}/reset-code`));
    await ok(client(server).post('/auth/reset', { email: employee.email, code, password: PASSWORD }));
    return signIn(server, employee.email);
  }

  /** A manager and one direct report. */
  async function addTeam() {
    const manager = await addPerson({ fullName: 'Sample Manager', isApprover: true });
    return { manager, employee: await addPerson({ managerId: manager.id }) };
  }

  return { id: company.id as string, admin, site, addPerson, addTeam };
}

export type TestCompany = Awaited<ReturnType<typeof addCompany>>;
