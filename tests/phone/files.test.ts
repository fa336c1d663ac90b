import { screen, waitFor } from '@testing-library/react-native';
import { PDF, PNG, requestsOf } from '../support/requests';
import { openApp, press, restartApp, see, type } from './support/app';
import { files } from './support/hardware/files';
import { pickers, pickOption } from './support/hardware/pickers';
import { sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();
const PHOTO = Buffer.from('....ftypheic');
const OVER_THE_LIMIT = Buffer.alloc(10 * 1024 * 1024 + 1);

async function fillClaim() {
  await openApp(at.server, at.person, { path: '/requests/new?kind=reimbursement' });
  await pickOption('Category', 'meals');
  await type('Amount', '12');
  await type('Description', 'Lunch');
}

async function pick(source: string, file: typeof pickers.next, shown: string) {
  pickers.next = file;
  await press(source);
  await see(shown);
}

async function expectSubmitted(attachments: object[]) {
  await press('Submit');
  await waitFor(async () => expect(await requestsOf(at.person)).toMatchObject([{ status: 'pending', attachments }]));
}

test('pictures are made small, get names that tell them apart, and keep their transparency', async () => {
  await fillClaim();
  await pick('Camera', { name: 'shot.jpg', bytes: PHOTO }, 'receipt.jpg');
  await pick('Camera', { name: 'shot.jpg', bytes: PHOTO, width: 3000, height: 4000 }, 'receipt 2.jpg');
  await pick('Library', { name: 'IMG_0042.HEIC', bytes: PHOTO, width: 800, height: 600 }, 'IMG_0042.jpg');
  await pick('Library', { name: 'e-ticket.png', bytes: PNG, width: 1, height: 1 }, 'e-ticket.png');
  expect(pickers.resized).toEqual([{ width: 2400 }, { height: 2400 }]);
  await expectSubmitted([
    ...['receipt.jpg', 'receipt 2.jpg', 'IMG_0042.jpg'].map((name) => ({ name, mime: 'image/jpeg' })),
    { name: 'e-ticket.png', mime: 'image/png' },
  ]);
});

test('a document’s name arrives as it was typed', async () => {
  const names = ['Café & bar [2] 100%.pdf', '領収書 1月.pdf', 'a%20b.pdf'];
  await fillClaim();
  for (const name of names) await pick('Documents', { name, bytes: PDF }, name);
  await expectSubmitted(names.map((name) => ({ name })));
});

test('a file that cannot be used says why, and backing out of a picker adds nothing', async () => {
  await fillClaim();
  await pick('Library', { name: 'cut.jpg', bytes: Buffer.alloc(0) }, 'This picture could not be read. Choose another.');
  await pick('Documents', { name: 'scan.pdf', bytes: OVER_THE_LIMIT }, 'scan.pdf is larger than 10 MB.');
  pickers.next = null;
  await press('Camera');
  await waitFor(() => expect(screen.queryByText(/larger than/)).toBeNull());
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  // As a PNG it would pass the limit, and as a JPEG it fits.
  await pick('Library', { name: 'scan.png', bytes: OVER_THE_LIMIT.subarray(5) }, 'scan.jpg');
});

test.each([
  ['Taxi [copy] ^ 50% #2.pdf', 'Taxi (copy) _ 50% #2.pdf'],
  [`Taxi ${'領'.repeat(90)}.pdf`, `${'領'.repeat(59)}.pdf`],
])('an attachment opens in the share sheet whatever its name, and only the last is kept: %#', async (name, shown) => {
  await fillClaim();
  await pick('Documents', { name, bytes: PDF }, name);
  await expectSubmitted([{ name }]);
  files.clear();
  await restartApp(`/requests/${(await requestsOf(at.person))[0].id}`);
  for (const times of [1, 2]) {
    await press(/Taxi /);
    await waitFor(() => expect(pickers.sharedNames).toEqual(Array(times).fill(shown)));
  }
  expect([...files.values()]).toEqual([PDF]);
});
