import { act } from '@testing-library/react-native';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/services/api';

const mockRadio = { connected: true, listeners: new Set<(state: object) => void>() };
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockRadio.connected }),
  addNetworkStateListener(listener: (state: object) => void) {
    mockRadio.listeners.add(listener);
    return { remove: () => mockRadio.listeners.delete(listener) };
  },
}));

/** What something between the phone and the server, such as a proxy, answers in the server's place. */
interface StrangeReply {
  status: number;
  headers?: Record<string, string>;
  data?: unknown;
}
export type Fate = 'delivered' | 'request lost' | 'reply lost' | StrangeReply;

export const network = {
  /** Decides what becomes of each call that the app makes. It may hold one back by answering late. */
  fate: (_call: InternalAxiosRequestConfig): Fate | Promise<Fate> => 'delivered',
  /** Airplane mode, off or on. */
  async setConnected(connected: boolean) {
    mockRadio.connected = connected;
    await act(async () => mockRadio.listeners.forEach((listener) => listener({ isConnected: connected })));
  },
};

/** A reply to an app that an earlier test has closed must not reach the next one's storage. */
let testsEnded = 0;
afterEach(() => void testsEnded++);

const overTheWire = axios.getAdapter('http');
http.defaults.proxy = false;
http.defaults.adapter = async (call) => {
  const sentIn = testsEnded;
  const lost = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, call);
  const fate = mockRadio.connected ? await network.fate(call) : 'request lost';
  if (fate === 'request lost') throw lost();
  if (typeof fate === 'object') {
    const response = { statusText: '', headers: {}, data: '', config: call, ...fate };
    if (call.validateStatus?.(fate.status) ?? true) return response;
    throw new AxiosError(`Request failed with status code ${fate.status}`, undefined, call, null, response);
  }
  const reply = overTheWire(call);
  await reply.catch(() => undefined);
  if (fate === 'reply lost' || !mockRadio.connected || sentIn !== testsEnded) throw lost();
  return reply;
};

beforeEach(() => {
  mockRadio.connected = true;
  network.fate = () => 'delivered';
});
