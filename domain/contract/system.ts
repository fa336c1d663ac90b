import { json, route } from './route';

export const system = {
  health: route({
    summary: 'Whether the server can use its storage',
    method: 'GET',
    path: '/health',
    access: 'anyone',
    output: json<{ status: 'ok' }>(),
  }),
  openApi: route({
    summary: 'This API, described as OpenAPI',
    method: 'GET',
    path: '/openapi.json',
    access: 'anyone',
    output: json<object>(),
  }),
};
