import { useSyncExternalStore } from 'react';

const TOKEN_KEY = 'console.token';
const listeners = new Set<() => void>();
const announce = (): void => listeners.forEach((listener) => listener());

// Signing in or out in one tab does so in the others.
window.addEventListener('storage', ({ key }) => key === TOKEN_KEY && announce());

export const getToken = (): string | null => localStorage.getItem(TOKEN_KEY);

export function setToken(token: string | null): void {
  if (token) localStorage.setItem(TOKEN_KEY, token);
  else localStorage.removeItem(TOKEN_KEY);
  announce();
}

export function onTokenChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useToken(): string | null {
  return useSyncExternalStore(onTokenChange, getToken);
}
