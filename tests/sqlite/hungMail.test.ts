import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { COMMAND } from '../support/bundleDir';
import { addCompany, client, ok } from '../support/company';
import { mailbox } from '../support/mailbox';
import { startServer } from '../support/server';

const mail = mailbox();

test('a mail server that hangs does not hold the process after SIGTERM, and the mail goes out later', async () => {
  const server = await startServer({ env: mail.env() });
  const { admin } = await addCompany(server);
  await server.stop();
  const hung = createServer({ allowHalfOpen: true }, (socket) => socket.on('error', () => {}).write('220 sample\r\n'));
  await once(hung.listen(0, '127.0.0.1'), 'listening');
  // With an hour's patience, only letting go of the connection ends the process within the test.
  const SMTP_URL = `smtp://127.0.0.1:${(hung.address() as AddressInfo).port}?socketTimeout=3600000`;

  // The command itself, since the tests' own server ends by force.
  const command = spawn(process.execPath, [COMMAND, 'serve'], {
    env: { ...process.env, ...server.env, SMTP_URL, PORT: new URL(server.url).port },
  });
  try {
    await once(command.stdout, 'data');
    const [[socket]] = await Promise.all([
      once(hung, 'connection'),
      ok(client(server).post('/auth/reset-code', { email: admin.email })),
    ]);
    await once(socket, 'data');
    command.kill('SIGTERM');
    expect(await once(command, 'exit')).toEqual([0, null]);
    socket.destroy();
  } finally {
    command.kill('SIGKILL');
    hung.close();
  }
  await server.start();
  expect((await mail.next()).to).toBe(admin.email);
});
