import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Validator } from '@seriousme/openapi-schema-validator';

import { runCli } from '../../cli/test/support/runCli.js';
import { bodyOf } from './support/sales.js';
import { startTestServer } from './support/servers.js';

const server = await startTestServer();
after(() => server.stop());
const document = await bodyOf(server.visitor.get('/openapi.json'));

const jsonIn = ({ content }) => content['application/json'].schema;

test('the document is valid OpenAPI 3.1, and all its references lead somewhere', async () => {
  const validator = new Validator();
  assert.deepEqual(await validator.validate(structuredClone(document)), { valid: true });
  assert.equal(validator.version, '3.1');
  const { paths } = validator.resolveRefs();
  assert.equal(jsonIn(paths['/tickets'].get.responses[200]).items.properties.id.type, 'string');
});

test("it lists every route but the demo's, each under its own name", () => {
  const operations = Object.entries(document.paths).flatMap(([address, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({
      call: `${method.toUpperCase()} ${address.replace(/{(\w+)}/g, ':$1')}`,
      operationId,
    })),
  );
  const served = server.routes.map(({ call }) => call).filter((call) => !call.includes('/demo/'));
  assert.deepEqual(operations.map(({ call }) => call).sort(), served.sort());
  assert.equal(new Set(operations.map(({ operationId }) => operationId)).size, served.length);
});

test('it gives the parameters, bodies, replies and access of the routes', () => {
  const { paths } = document;
  const summaryOf = ({ parameters }) => parameters.map((p) => [p.in, p.name, p.required].join());
  assert.deepEqual(summaryOf(paths['/route'].get), [
    'query,from,true',
    'query,to,true',
    'query,stepFree,false',
  ]);
  assert.deepEqual(summaryOf(paths['/orders/{id}'].get), ['path,id,true']);

  const order = paths['/orders'].post;
  assert.deepEqual(summaryOf(order), ['header,idempotency-key,false']);
  assert.deepEqual(jsonIn(order.requestBody).required, ['visitDate', 'lines']);
  assert.deepEqual(jsonIn(order.responses[201]), { $ref: '#/components/schemas/Order' });
  assert.deepEqual(order.security, [{ guest: [] }]);

  const upload = paths['/operator/media'].post;
  const form = upload.requestBody.content['multipart/form-data'].schema;
  assert.deepEqual(form.required, ['userId', 'placeId', 'capturedAt', 'file']);
  assert.deepEqual(upload.security, [{ operator: ['camera'] }]);
});

test('the command prints the same document, with no settings or database', async () => {
  const { code, out, err } = await runCli(['openapi'], { env: {} });
  assert.equal(code, 0, err);
  assert.deepEqual(JSON.parse(out), document);
});
