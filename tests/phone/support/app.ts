import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { saveServerUrl } from '@/services/serverAddress';
import { saveMe } from '@/services/session';
import { tokenStore } from '@/services/tokenStore';
import { ok, type Person } from '../../support/company';
import { PATIENCE_MS } from '../../support/eventually';
import type { TestServer } from '../../support/server';
import { setPhoneTime } from './hardware/clock';

configure({ asyncUtilTimeout: PATIENCE_MS });

// Compiling every screen with an empty cache is slow, and here it counts against no test's time limit.
const routes = getMockContext('./app');
routes.keys().forEach((route: string) => routes(route));

/** Starts the app on whatever the phone has stored. */
export async function launch(path = '/') {
  focusManager.setFocused(true);
  const app = renderRouter('./app', { initialUrl: path });
  // The router's helper turns on fake timers, under which no reply from a real server would arrive.
  jest.useRealTimers();
  await act(async () => undefined);
  // Replies and timers update the app whenever they come, as on a phone, so React is not to warn of each one.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return app;
}

/** Starts the real app against the server, signed in as the person if there is one, with its clock at the server's. */
export async function openApp(server: TestServer, person: Person | null, { path = '/', clockErrorMs = 0 } = {}) {
  setPhoneTime(server.now() + clockErrorMs);
  await saveServerUrl(server.url);
  if (person) {
    await tokenStore.write(person.token);
    await saveMe(await ok(person.api.get('/me')));
  }
  return launch(path);
}

/** Closes the app and starts it again. */
export async function restartApp(path = '/') {
  screen.unmount();
  focusManager.setFocused(false);
  return launch(path);
}

/** Lists are written to the phone a moment after they change. This waits until the text is in that copy. */
export const savedInCache = (person: Person, text: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem(`cache:${person.id}`)).toContain(text));

/** Moves the server's and the phone's clocks together. */
export async function moveClocks(server: TestServer, time: string) {
  await server.setTime(time);
  setPhoneTime(time);
}

/** Waits for an enabled control, and presses it. */
export async function press(name: string | RegExp, role: 'button' | 'tab' = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control!));
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the text is on the screen. */
export const see = (text: string | RegExp) => screen.findAllByText(text);

/** Waits until the text is not on the screen. */
export const gone = (text: string | RegExp) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
