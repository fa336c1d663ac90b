// Describes the API from its contract: the inputs from their schemas, and the outputs from their TypeScript types.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSchema, programFromConfig } from 'typescript-json-schema';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiSchemaObject,
} from 'zod-openapi';
import { contract } from '@/domain/contract';
import * as fields from '@/domain/contract/fields';
import { hasBody, type Route } from '@/domain/contract/route';
import { version } from '../package.json';

const { z } = fields;
type Schemas = Record<string, { properties?: Schemas }>;

const ACCESS = {
  anyone: 'Needs no session.',
  employee: 'For anyone who is signed in.',
  reviewer: 'For approvers and HR administrators.',
  admin: 'For HR administrators.',
};

function answerSchemas(): Schemas {
  const program = programFromConfig('backend/tsconfig.json', ['domain/contract/answers.ts']);
  const schema = generateSchema(program, 'Answers', { required: true, ignoreErrors: true, ref: false });
  return schema?.properties as Schemas;
}

function requestOf(route: Route): Pick<ZodOpenApiOperationObject, 'requestParams' | 'requestBody'> {
  const input = route.input?.(fields);
  if (!(input instanceof z.ZodObject))
    return input ? { requestBody: { content: { 'application/json': { schema: input } } } } : {};
  const part = (inPath: boolean): fields.z.ZodObject =>
    z.object(
      Object.fromEntries(
        Object.entries(input.shape).filter(([name]) => route.path.split('/').includes(`:${name}`) === inPath),
      ),
    );
  const [path, rest, { upload }] = [part(true), part(false), route];
  if (!hasBody(route)) return { requestParams: { path, query: rest } };
  const form = upload && rest.extend({ [upload.field]: upload.optional ? z.file().optional() : z.file() });
  const content = {
    ...((!upload || upload.optional) && { 'application/json': { schema: rest } }),
    ...(form && { 'multipart/form-data': { schema: form } }),
  };
  return { requestParams: { path }, requestBody: { content } };
}

function operationOf(route: Route, answer: object | undefined): ZodOpenApiOperationObject {
  const { type, status } = route.output;
  const content = { json: { 'application/json': { schema: answer } }, file: { '*/*': {} }, none: undefined }[type];
  const error = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };
  return {
    summary: route.summary,
    description: ACCESS[route.access],
    security: route.access === 'anyone' ? [] : [{ session: [] }],
    ...requestOf(route),
    responses: { [status]: { description: 'Done', content }, default: { description: 'Refused', content: error } },
  };
}

const answers = answerSchemas();
const paths: ZodOpenApiPathsObject = {};
for (const [feature, routes] of Object.entries(contract)) {
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    const answer = answers.routes?.properties?.[feature]?.properties?.[name];
    const operation = { operationId: `${feature}.${name}`, tags: [feature], ...operationOf(route, answer) };
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation };
  }
}
const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Employee attendance', version },
  servers: [{ url: '/api' }],
  components: {
    schemas: { Error: answers.error as ZodOpenApiSchemaObject },
    securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
  },
  paths,
});
const [outDir = '.'] = process.argv.slice(2);
mkdirSync(outDir, { recursive: true });
writeFileSync(join(outDir, 'openapi.json'), JSON.stringify(document));
