import { generateKeyPairSync } from 'node:crypto';
import { renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { md, pki } from 'node-forge';
import { client } from '../support/company';
import { scratchDir, startServer, until } from '../support/server';

function selfSigned(name: string) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs1', format: 'pem' });
  const privateKey = pki.privateKeyFromPem(String(key));
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject([{ name: 'commonName', value: name }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, md.sha256.create());
  return { key: String(key), cert: pki.certificateToPem(certificate) };
}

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
