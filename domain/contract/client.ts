import { AxiosError, isAxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { API_HEADER } from './api';
import { contract, type Contract } from './index';
import { hasBody, type InputOf, type OutputOf, type Route } from './route';

/** One route as a function. */
export interface Call<Input, Output> {
  (input: Input, options?: CallOptions): Promise<Output>;
  route: Route;
}

export type Client = {
  [Feature in keyof Contract]: {
    [Name in keyof Contract[Feature]]: Call<InputOf<Contract[Feature][Name]>, OutputOf<Contract[Feature][Name]>>;
  };
};

export interface CallOptions extends AxiosRequestConfig {
  /** A multipart form to send as the body. The input then goes in the query. */
  data?: unknown;
  /** Unused. With it, a call can be a `mutationFn`, which TanStack hands its own context. */
  meta?: unknown;
}

function requestFor(route: Route, input: object | undefined, form: unknown): AxiosRequestConfig {
  const rest = new Map<string, unknown>(Object.entries(input ?? {}));
  const url = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(rest.get(name)));
    rest.delete(name);
    return value;
  });
  return { method: route.method, url, [hasBody(route) && !form ? 'data' : 'params']: Object.fromEntries(rest) };
}

function mapValues<From, To>(record: Record<string, From>, change: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));
}

/** A proxy's or Wi-Fi network's page, whatever its status, counts as no reply. So does JSON that was cut off. */
function requireOwnReply(response: AxiosResponse<unknown>): AxiosResponse {
  const { headers, data, config } = response;
  const isJson = String(headers['content-type']).startsWith('application/json');
  if (headers[API_HEADER] && (!isJson || (typeof data === 'object' && data !== null))) return response;
  throw new AxiosError('The reply did not come from the attendance server.', AxiosError.ERR_NETWORK, config);
}

/** The API as functions, such as `api.team.day({ employeeId, date })`. */
export function createClient(http: AxiosInstance): Client {
  // The first interceptor, so that no other ever sees a reply that is not ours.
  http.interceptors.response.use(requireOwnReply, (error: unknown) => {
    if (isAxiosError(error) && error.response) requireOwnReply(error.response);
    throw error;
  });
  const callOf = (route: Route): Call<object, unknown> =>
    Object.assign(
      async (input: object, options?: CallOptions) =>
        (await http.request<unknown>({ ...options, ...requestFor(route, input, options?.data) })).data,
      { route },
    );
  return mapValues<Record<string, Route>, object>(contract, (routes) => mapValues(routes, callOf)) as Client;
}
