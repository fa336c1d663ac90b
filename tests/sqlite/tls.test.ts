import { renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { selfSigned } from '../support/certificate';
import { client } from '../support/company';
import { scratchDir, startServer, until } from '../support/server';

test('the server speaks HTTPS, and takes up a renewed certificate once its key is there too', async () => {
  const [dir, first, renewed] = [scratchDir(), selfSigned('first'), selfSigned('renewed')];
  const env = { TLS_CERT: join(dir, 'cert.pem'), TLS_KEY: join(dir, 'key.pem') };
  writeFileSync(env.TLS_CERT, first.cert);
  writeFileSync(env.TLS_KEY, first.key);
  const server = await startServer({ env });
  const presents = ({ cert }: { cert: string }) =>
    client(server)
      .get('/health', { httpsAgent: new Agent({ ca: cert }) })
      .then(
        ({ status }) => status === 200,
        () => false,
      );
  expect(server.setupUrl).toMatch(/^https:/);
  expect([await presents(first), await presents(renewed)]).toEqual([true, false]);

  writeFileSync(env.TLS_CERT, renewed.cert);
  await until(() => server.output.includes('not a usable pair'));
  expect(await presents(first)).toBe(true);

  writeFileSync(join(dir, 'key2.pem'), renewed.key);
  symlinkSync(join(dir, 'key2.pem'), join(dir, 'link'));
  renameSync(join(dir, 'link'), env.TLS_KEY);
  await until(() => presents(renewed));
  expect(await presents(first)).toBe(false);
});
