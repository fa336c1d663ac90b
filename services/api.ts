import axios from 'axios';
import type { ErrorBody, FieldErrors } from '@/domain/contract/api';

const TIMEOUT_MS = 15_000;

/** The one client for the backend. The session sets its address and token. */
export const api = axios.create({ timeout: TIMEOUT_MS });

export const bearer = (token: string): string => `Bearer ${token}`;

export function setServerUrl(url: string): void {
  api.defaults.baseURL = `${url}/api`;
}

export function setToken(token: string | null): void {
  if (token) api.defaults.headers.common.Authorization = bearer(token);
  else delete api.defaults.headers.common.Authorization;
}

export interface Failure {
  /** A sentence to show. */
  message: string;
  fields: FieldErrors;
  /** No reply came. */
  offline: boolean;
  status: number | null;
}

export function describeFailure(error: unknown): Failure {
  const failure = { fields: {}, offline: false, status: null };
  if (!axios.isAxiosError<Partial<ErrorBody> | null>(error)) {
    return { ...failure, message: error instanceof Error ? error.message : 'Something went wrong. Try again.' };
  }
  if (!error.response) {
    return { ...failure, offline: true, message: 'The server can’t be reached. Check your connection and try again.' };
  }
  const { status, data } = error.response;
  const message = data?.message ?? `The server answered with error ${status}. Try again in a moment.`;
  return { ...failure, status, message, fields: data?.fields ?? {} };
}
