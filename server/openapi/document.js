import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { importFolder } from '../lib/importFolder.js';
import { ROOT } from '../lib/paths.js';
import { refusal, REPLIES } from './replies.js';

const PATH_PARAMETER = /:(\w+)/g;

const DESCRIPTION = [
  'Dates are YYYY-MM-DD and times HH:mm, both in park time. Amounts are in minor units.',
  "Later releases may add fields to a reply. Another guest's record is a 404.",
].join(' ');

const SECURITY_SCHEMES = {
  guest: { type: 'http', scheme: 'bearer', description: 'The token from signing in.' },
  operator: {
    type: 'http',
    scheme: 'bearer',
    description: "An operator key of the listed scope. The server's OPERATOR_KEY has every scope.",
  },
};

/** Drops what zod spells out and a reader takes for granted. */
function trim({ jsonSchema }) {
  if (jsonSchema.format?.startsWith('date')) delete jsonSchema.pattern;
  for (const bound of ['minimum', 'maximum']) {
    if (Math.abs(jsonSchema[bound]) === Number.MAX_SAFE_INTEGER) delete jsonSchema[bound];
  }
}

/** Returns `convert(zodSchema)`, which gathers the named records that it meets in `schemas`. */
const converterInto = (schemas) => (schema) => {
  // Inside a wrapper, a named record becomes a reference even when it is the whole reply.
  const wrapped = z.toJSONSchema(z.object({ schema }), { io: 'input', override: trim });
  const text = JSON.stringify(wrapped).replaceAll('"#/$defs/', '"#/components/schemas/');
  const { properties, $defs } = JSON.parse(text);
  Object.assign(schemas, $defs);
  return properties.schema;
};

function parametersIn(place, { properties = {}, required = [] }) {
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function parametersOf({ call, query, headers }, convert) {
  const names = [...call.matchAll(PATH_PARAMETER)].map(([, name]) => [name, z.string()]);
  const places = { path: z.object(Object.fromEntries(names)), query, header: headers };
  return Object.entries(places).flatMap(([place, schema]) =>
    schema ? parametersIn(place, convert(schema)) : [],
  );
}

const json = (schema) => ({ 'application/json': { schema } });

function requestBodyOf({ body, upload }, convert) {
  if (!upload) return body && { required: true, content: json(convert(body)) };
  const { properties, required = [] } = convert(body ?? z.object({}));
  const file = { type: 'string', format: 'binary', description: `Up to ${upload.maxBytes} bytes` };
  const schema = {
    type: 'object',
    properties: { ...properties, [upload.field]: file },
    required: [...required, upload.field],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successOf({ call, status = 200 }, convert) {
  const reply = REPLIES[call] ?? z.unknown();
  if (reply.length === 0) return { 204: { description: 'Done' } };
  const content = Array.isArray(reply)
    ? Object.fromEntries(reply.map((type) => [type, {}]))
    : json(convert(reply));
  return { [status]: { description: 'Success', content } };
}

function securityOf({ access }) {
  if (access === 'public') return [];
  return access === 'guest' ? [{ guest: [] }] : access.map((scope) => ({ operator: [scope] }));
}

/** `GET /orders/:id` becomes `getOrdersById`. */
const operationIdOf = ({ call }) =>
  call
    .replace(/^\w+/, (method) => method.toLowerCase())
    .replaceAll(':', 'by-')
    .replace(/\W+(\w)/g, (_, letter) => letter.toUpperCase());

const operationOf = (route, convert) => ({
  operationId: operationIdOf(route),
  summary: route.summary,
  tags: [Array.isArray(route.access) ? 'operator' : route.access],
  security: securityOf(route),
  parameters: parametersOf(route, convert),
  requestBody: requestBodyOf(route, convert),
  responses: { ...successOf(route, convert), default: { $ref: '#/components/responses/Error' } },
});

/** The OpenAPI 3.1 document for the production API. It needs no database, settings or park. */
export async function openApiDocument() {
  const schemas = {};
  const convert = converterInto(schemas);
  const paths = {};
  for (const route of await importFolder(import.meta.resolve('../routes/'))) {
    const [method, address] = route.call.replace(PATH_PARAMETER, '{$1}').split(' ');
    paths[address] = { ...paths[address], [method.toLowerCase()]: operationOf(route, convert) };
  }
  const failure = { description: 'A refusal or a failure', content: json(convert(refusal)) };
  const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
  return {
    openapi: '3.1.0',
    info: { title: 'Theme Park Guide', version, description: DESCRIPTION },
    servers: [{ url: '/api' }],
    paths,
    components: { schemas, responses: { Error: failure }, securitySchemes: SECURITY_SCHEMES },
  };
}
