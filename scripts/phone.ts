// Serves the app to a phone on this computer's network through Expo's dev server, against the running backend.
// Arguments go to `expo start`: `npm run phone -- --dev-client`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

const BACKEND_PORT = Number(process.env.PORT ?? 3000);

function networkAddress(): string {
  const candidates = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Wi-Fi is most often on 192.168, while Docker and VPNs take the other private ranges.
  const address = process.env.PHONE_HOST ?? candidates.find((each) => each.startsWith('192.168.')) ?? candidates[0];
  if (!address) throw new Error('This computer is on no network. Join the Wi-Fi that your phone is on.');
  return address;
}

/** The backend listens on loopback, which a phone can't reach, so its connections are passed on from the network. */
async function shareBackend(address: string): Promise<string> {
  const local = `http://127.0.0.1:${BACKEND_PORT}`;
  const health = await fetch(`${local}/api/health`, { signal: AbortSignal.timeout(5000) }).catch(() => null);
  if (!health?.ok) {
    throw new Error(`No backend answers at ${local}. Run "npm start" in another terminal first, or set SERVER_URL.`);
  }
  const relay = createServer((phone) => pipeline(phone, connect(BACKEND_PORT, '127.0.0.1'), phone, () => undefined));
  await once(relay.listen(0, address).unref(), 'listening');
  const url = `http://${address}:${(relay.address() as AddressInfo).port}`;
  console.log(`Until you stop this command, anyone on your network can reach the backend, unencrypted, at ${url}`);
  return url;
}

async function servePhone(): Promise<void> {
  const address = networkAddress();
  const serverUrl = process.env.SERVER_URL ?? (await shareBackend(address));
  console.log(
    `Put your phone on the same network as ${address} (PHONE_HOST picks another), and scan the code below.\n`,
  );
  const extra = process.argv.slice(2);
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    ...(extra.includes('--dev-client') ? [] : ['--go']),
    ...extra,
  ];
  const settings = {
    SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    EXPO_NO_TELEMETRY: '1',
  };
  const expo = spawn(process.execPath, args, { stdio: 'inherit', env: { ...process.env, ...settings } });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (code) => process.exit(code ?? 0));
}

servePhone().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
