import { act } from '@testing-library/react-native';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { api } from '@/services/api';

const mockRadio = { connected: true, listeners: new Set<(state: object) => void>() };
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockRadio.connected }),
  addNetworkStateListener(listener: (state: object) => void) {
    mockRadio.listeners.add(listener);
    return { remove: () => mockRadio.listeners.delete(listener) };
  },
}));

export type Fate = 'delivered' | 'request lost' | 'reply lost';

export const network = {
  /** Decides what becomes of each call that the app makes. It may hold one back by answering late. */
  fate: (_call: InternalAxiosRequestConfig): Fate | Promise<Fate> => 'delivered',
  /** Airplane mode, off or on. */
  async setConnected(connected: boolean) {
    mockRadio.connected = connected;
    await act(async () => mockRadio.listeners.forEach((listener) => listener({ isConnected: connected })));
  },
};

const http = axios.getAdapter('http');
api.defaults.proxy = false;
api.defaults.adapter = async (call) => {
  const lost = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, call);
  const fate = mockRadio.connected ? await network.fate(call) : 'request lost';
  if (fate === 'request lost') throw lost();
  const reply = http(call);
  await reply.catch(() => undefined);
  if (fate === 'reply lost' || !mockRadio.connected) throw lost();
  return reply;
};

beforeEach(() => {
  mockRadio.connected = true;
  network.fate = () => 'delivered';
});
