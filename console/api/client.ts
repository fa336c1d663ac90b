import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ErrorBody } from '@/domain/contract/api';
import { createClient } from '@/domain/contract/client';
import { forgetToken, getToken } from './session';

const http = axios.create({ baseURL: '/api', timeout: 60_000 });

export const api = createClient(http);

export const asSession = (token: string): AxiosRequestConfig => ({ headers: { Authorization: `Bearer ${token}` } });

http.interceptors.request.use((request) => {
  const token = getToken();
  if (token) request.headers.Authorization ??= `Bearer ${token}`;
  return request;
});

http.interceptors.response.use(undefined, async (error: unknown) => {
  if (isAxiosError(error) && error.response) {
    const { response, config } = error;
    // A late answer to an earlier session must not end the present one.
    if (response.status === 401 && config?.headers.Authorization === `Bearer ${getToken()}`) forgetToken();
    if (response.data instanceof Blob && response.data.type.includes('json')) {
      response.data = JSON.parse(await response.data.text());
    }
  }
  throw error;
});

export const endedSession = (error: unknown): boolean =>
  isAxiosError(error) && error.status === 401 && Boolean(error.config?.headers.Authorization);

/** What to tell the user about a failure. Only the server's own have a `code`. */
export type Problem = Pick<ErrorBody, 'message'> & Partial<ErrorBody>;

export function problemOf(error: unknown): Problem {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return { message: (error as Error).message };
  if (!error.response) return { message: 'The server could not be reached. Check your connection and try again.' };
  const { data, status } = error.response;
  return { message: `The server answered with error ${status}. Try again.`, ...data };
}
