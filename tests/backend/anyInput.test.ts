import fc from 'fast-check';
import { contract } from '@/domain/contract';
import { ERROR_STATUS } from '@/domain/contract/errors';
import * as fields from '@/domain/contract/fields';
import { hasBody, type Route } from '@/domain/contract/route';
import { anyInput } from '../support/anyInput';
import { attendance } from '../support/commands';
import { jakarta } from '../support/company';
import { companyWithRecords } from '../support/records';
import { formWith, PDF, PNG } from '../support/requests';
import { startServer, type TestServer } from '../support/server';

/** Far above any honest answer, so that only a stall passes it. */
const STALL_MS = 60_000;
const routes = Object.entries(contract)
  .flatMap(([feature, ofFeature]) => Object.values<Route>(ofFeature).map((route) => ({ ...route, feature })))
  .filter((route) => route.input);
const anyFile = fc.oneof(
  fc.constantFrom(PDF, PNG, Buffer.from('PK\x03\x04'), Buffer.from('Employee No,Full Name\n"7')),
  fc.uint8Array().map(Buffer.from),
);
const anyFieldNames = fc.subarray(['a[4294967294]', 'a[x]', 'a[]', '__proto__[x]', `a${'[b]'.repeat(20)}`], {
  maxLength: 2,
});

let server: TestServer;
let world: Awaited<ReturnType<typeof companyWithRecords>> & { feature: string };

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-11 09:00') });
});

describe('whatever is sent', () => {
  afterAll(async () =>
    expect(await attendance(server.env, 'check')).toMatchObject({ stdout: 'Every day agrees with its facts.\n' }),
  );

  test.each(routes)('$method $path answers with no 5xx and no stall', async (route) => {
    if (world?.feature !== route.feature) world = { ...(await companyWithRecords(server)), feature: route.feature };
    const { company, owner, manager, records } = world;
    await server.setTime(jakarta('2027-01-13 09:00'));
    const caller = route.access !== 'employee' ? company.admin : route.path.endsWith('/decide') ? manager : owner;
    const anyId = (name: string) => {
      const about = (name === 'id' ? route.path : name).toLowerCase().replace(/-/g, '');
      const fitting = Object.entries(records).filter(([kind]) =>
        about.includes(kind.toLowerCase().replace(/^(draft|pending|approved)/, '')),
      );
      return fitting.length > 0 ? fc.constantFrom(...fitting.map(([, id]) => id)) : fc.uuid();
    };
    const schema = fields.z.toJSONSchema(route.input!(fields), { io: 'input', unrepresentable: 'any' });

    await fc.assert(
      fc.asyncProperty(
        anyInput(schema, '', anyId),
        anyFile,
        fc.option(anyFieldNames, { freq: 2 }),
        async ({ wait, ...input }, file, odd) => {
          const url = route.path.replace(
            /:(\w+)/g,
            (_, name) =>
              encodeURIComponent(Buffer.from(JSON.stringify(input[name]).replace(/^"|"$|\./g, '')).toString()) || '-',
          );
          const texts = [...Object.entries(input), ...(odd ?? []).map((name) => [name, '1'])].map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]);
          const sent = route.upload ? formWith(route.upload.field, file, 'sample', Object.fromEntries(texts)) : input;
          const request = hasBody(route) ? { url, data: sent } : { url: `${url}?${new URLSearchParams(texts)}` };
          const { status, data } = await caller.api.request({ method: route.method, timeout: STALL_MS, ...request });
          expect(status).toBeLessThan(500);
          if (status >= 400) expect(ERROR_STATUS[data.code as keyof typeof ERROR_STATUS]).toBe(status);
        },
      ),
      { seed: Number(process.env.FUZZ_SEED ?? 20270111), numRuns: route.upload ? 8 : 30, endOnFailure: true },
    );
  });
});
