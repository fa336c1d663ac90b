import { startServer } from '../support/server';

const FINGERPRINT = Array(32).fill('AB').join(':');

test('the server tells Android and iOS which app may open a slip’s link', async () => {
  const env = { APP_ID: 'example.sample', APPLE_TEAM_ID: 'SAMPLE1234', ANDROID_CERT_SHA256: FINGERPRINT };
  const { url } = await startServer({ env });
  const read = async (name: string) => (await fetch(`${url}/.well-known/${name}`)).json();
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'example.sample', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect(await read('apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: ['SAMPLE1234.example.sample'], components: [{ '/': '/welcome' }] }] },
  });
});
