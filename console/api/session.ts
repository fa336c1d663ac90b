import { useSyncExternalStore } from 'react';

const TOKEN_KEY = 'console.token';
const ACCOUNT_KEY = 'console.account';
const DEVICE_KEY = 'console.device';
const listeners = new Set<() => void>();
const announce = (): void => listeners.forEach((listener) => listener());

// Signing in or out in one tab does so in the others.
window.addEventListener('storage', ({ key }) => (key === TOKEN_KEY || key === ACCOUNT_KEY) && announce());

export const getToken = (): string | null => localStorage.getItem(TOKEN_KEY);

/** The email of the person whose pages are open. It outlasts a session that the server has ended. */
export const getAccount = (): string | null => localStorage.getItem(ACCOUNT_KEY);

/** This browser's secret for signing in, by which others' wrong guesses do not lock it out. */
export function deviceKey(): string {
  const key = localStorage.getItem(DEVICE_KEY) ?? crypto.getRandomValues(new Uint32Array(6)).join('-');
  localStorage.setItem(DEVICE_KEY, key);
  return key;
}

export function keepSession(token: string, email: string): void {
  localStorage.setItem(ACCOUNT_KEY, email.toLowerCase());
  localStorage.setItem(TOKEN_KEY, token);
  announce();
}

export function forgetToken(): void {
  localStorage.removeItem(TOKEN_KEY);
  announce();
}

export function forgetAccount(): void {
  localStorage.removeItem(ACCOUNT_KEY);
  forgetToken();
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSession(): { signedIn: boolean; account: string | null } {
  return {
    signedIn: useSyncExternalStore(onSessionChange, getToken) !== null,
    account: useSyncExternalStore(onSessionChange, getAccount),
  };
}
