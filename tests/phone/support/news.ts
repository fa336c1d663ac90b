import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import type { Person } from '../../support/company';
import type { TestServer } from '../../support/server';
import { openApp } from './app';
import { network, type Fate } from './hardware/network';

export const expectBadge = (count: number) =>
  screen.findByRole('tab', { name: count ? `Announcements, ${count} unread` : 'Announcements' });

/** Opens the app, and waits until it knows where the feed ends. */
export async function openListening(server: TestServer, person: Person, path = '/') {
  await openApp(server, person, { path });
  await waitFor(async () => expect(await AsyncStorage.getItem(`feed-cursor:${person.id}`)).not.toBeNull());
}

/** Lists the calls about announcements that the app makes from now on, with `:id` for an id. */
export function watchCalls(fateOf: (call: string) => Fate | Promise<Fate> = () => 'delivered') {
  const calls: string[] = [];
  network.fate = ({ url = '' }) => {
    if (!url.startsWith('/announcements')) return 'delivered';
    calls.push(url.replace(/[\da-f-]{36}/, ':id'));
    return fateOf(calls.at(-1)!);
  };
  return calls;
}
