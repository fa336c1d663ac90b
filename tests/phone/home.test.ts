import { waitFor } from '@testing-library/react-native';
import { jakarta } from '../support/company';
import { moveClocks, openApp, press, restartApp, savedInCache, see } from './support/app';
import { network } from './support/hardware/network';
import { clock, MONDAY, nothingPending, recorded, sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();

function watchCalls() {
  const calls: string[] = [];
  network.fate = ({ url }) => {
    if (!/^\/(notifications|devices)/.test(url!)) calls.push(url!);
    return 'delivered';
  };
  return calls;
}

test('a first start gets the profile, today and the request counts in one call', async () => {
  const calls = watchCalls();
  await openApp(at.server, at.person);
  await see('Not clocked in');
  await see('Pending (0)');
  await see('No announcements yet');
  expect(calls.filter((url) => !url.startsWith('/announcements'))).toEqual(['/home']);
});

test('a later start needs that call alone, and a tap fetches today again only once the copy has aged', async () => {
  await openApp(at.server, at.person);
  await see('Not clocked in');
  await savedInCache(at.person, 'latestPosition');
  await at.person.clock('in');
  const calls = watchCalls();
  await restartApp();
  await clock('Clock Out');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
  await nothingPending();
  await press('Clock In');
  await waitFor(() => expect(calls).toHaveLength(4));
  await moveClocks(at.server, jakarta(`${MONDAY} 08:56`));
  await press('Submit');
  await savedInCache(at.person, '"kind":"out"');
  const tap = ['/me', '/attendance-events'];
  expect(calls).toEqual(['/home', ...tap, ...tap, '/attendance/today']);
});
