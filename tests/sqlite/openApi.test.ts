import { contract } from '@/domain/contract';
import { addCompany, client, ok } from '../support/company';
import { startServer } from '../support/server';

test('the OpenAPI document has every route, with what it takes and what it really gives', async () => {
  const server = await startServer();
  const { openapi, paths } = await ok(client(server).get('/openapi.json'));
  const described = Object.values<object>(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  const declared = Object.entries(contract).flatMap(([feature, routes]) =>
    Object.keys(routes).map((name) => `${feature}.${name}`),
  );
  expect([openapi, described.sort()]).toEqual(['3.1.0', declared.sort()]);

  const { requestBody, responses } = paths['/attendance-events'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'clientId',
    'kind',
    'deviceTime',
    'lat',
    'lng',
    'accuracyM',
  ]);
  const event = await ok((await addCompany(server)).admin.clock('in'));
  expect(responses[201].content['application/json'].schema.required).toEqual(Object.keys(event).sort());
});
