import axios from 'axios';
import type { ErrorBody, FieldErrors } from '@/domain/contract/api';
import { createClient } from '@/domain/contract/client';
import type { ErrorCode } from '@/domain/contract/errors';

const TIMEOUT_MS = 15_000;

/** The one connection to the backend. The session sets its address and token. */
export const http = axios.create({ timeout: TIMEOUT_MS });

export const api = createClient(http);

export const UNREADABLE_REPLY = 'The server’s answer could not be read. Try again in a moment.';

export const bearer = (token: string): string => `Bearer ${token}`;

export function setServerUrl(url: string): void {
  http.defaults.baseURL = `${url}/api`;
}

export function setToken(token: string | null): void {
  if (token) http.defaults.headers.common.Authorization = bearer(token);
  else delete http.defaults.headers.common.Authorization;
}

export interface Failure {
  /** A sentence to show. */
  message: string;
  fields: FieldErrors;
  /** No reply came. */
  offline: boolean;
  status: number | null;
  code: ErrorCode | null;
}

export function describeFailure(error: unknown): Failure {
  const failure = { fields: {}, offline: false, status: null, code: null };
  if (!axios.isAxiosError<Partial<ErrorBody> | null>(error)) {
    return { ...failure, message: error instanceof Error ? error.message : 'Something went wrong. Try again.' };
  }
  if (!error.response) {
    return { ...failure, offline: true, message: 'The server can’t be reached. Check your connection and try again.' };
  }
  const { status, data } = error.response;
  if (typeof data?.message !== 'string') {
    return { ...failure, status, message: `The server answered with error ${status}. Try again in a moment.` };
  }
  return { ...failure, status, code: data.code ?? null, message: data.message, fields: data.fields ?? {} };
}
