import { openApp, see } from './support/app';
import { network } from './support/hardware/network';
import { sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();

test('Home gets the profile, today and the request counts in one call', async () => {
  const calls: string[] = [];
  network.fate = ({ url }) => {
    calls.push(url!);
    return 'delivered';
  };
  await openApp(at.server, at.person);
  await see('Not clocked in');
  await see('Pending (0)');
  await see('No announcements yet');
  expect(calls.filter((url) => !/^\/(announcements|notifications|devices)/.test(url))).toEqual(['/home']);
});
