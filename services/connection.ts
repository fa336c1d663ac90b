import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { http } from './api';

/** Feeds the phone's network and foreground state to TanStack Query's managers, which the whole app listens to. */
export function watchConnection(): () => void {
  // A company's server may be on a network with no internet, so only having no network at all counts as offline.
  const report = (state: NetworkState): void => onlineManager.setOnline(state.isConnected !== false);
  const check = (): void => void getNetworkStateAsync().then(report, () => undefined);
  check();
  const network = addNetworkStateListener(report);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') check();
  });
  // The phone's word is only a hint, and a reply proves it wrong.
  const replies = http.interceptors.response.use((response) => {
    if (!onlineManager.isOnline()) onlineManager.setOnline(true);
    return response;
  });
  return () => {
    network.remove();
    appState.remove();
    http.interceptors.response.eject(replies);
  };
}

export function onForeground(listener: () => void): () => void {
  return focusManager.subscribe((focused) => focused && listener());
}

export function onReconnect(listener: () => void): () => void {
  return onlineManager.subscribe((online) => online && listener());
}
