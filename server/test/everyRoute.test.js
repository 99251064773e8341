import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { newKeySchema } from '../../core/schemas/operator.js';
import { refusal, REPLIES } from '../openapi/replies.js';
import { callerAt } from './support/client.js';
import { bodyOf, callerWithScope } from './support/sales.js';
import { startTestServer } from './support/servers.js';
import { OWNER, PUBLIC, SCOPES, SIGNED_IN } from './support/walk/access.js';
import { inWalkOrder, REQUESTS, send } from './support/walk/requests.js';
import { buildWorld, holdingsOf, secretsOf } from './support/walk/world.js';

const server = await startTestServer();
after(() => server.stop());
const world = await buildWorld(server);
const secrets = secretsOf(world);

const keys = { admin: server.operator };
for (const scope of newKeySchema.shape.scope.options) {
  keys[scope] = await callerWithScope(server, scope);
}
const callers = {
  stranger: server.visitor,
  'another guest': await server.newGuest(),
  owner: world.owner,
  ...keys,
};

const served = server.routes.map(({ call }) => call);
const isDemo = (call) => call.includes(' /demo/');

/** The status that refuses a caller, or `allowed`. With `theirOwn`, they act on their own account. */
function expected(call, who) {
  if (PUBLIC.includes(call)) return 'allowed';
  if (SIGNED_IN.includes(call) || OWNER.includes(call)) {
    if (who === 'another guest') return OWNER.includes(call) ? 404 : 'theirOwn';
    return who === 'owner' ? 'allowed' : 401;
  }
  if (!keys[who]) return 401;
  return who === 'admin' || SCOPES[who].includes(call) ? 'allowed' : 403;
}

function assertAsDocumented(call, reply) {
  const { status = 200 } = server.routes.find((route) => route.call === call);
  const documented = REPLIES[call];
  assert.equal(reply.status, documented.length === 0 ? 204 : status);
  // The demo park never runs short of tickets.
  if (call !== 'GET /availability') assert.notDeepEqual(reply.body, [], 'nothing to check');
  // Parsing drops any field that the schema lacks, so this also finds those.
  if (!Array.isArray(documented)) assert.deepEqual(reply.body, documented.parse(reply.body));
  else if (documented.length > 0) assert.ok(documented.includes(reply.type), reply.type);
}

function assertTellsNothing(reply, who) {
  const told = secrets.filter((secret) => reply.text?.includes(secret));
  assert.deepEqual(told, [], `${who} learns of the owner's records`);
}

async function tryOutsiders(call, request) {
  const holdings = () => (call.startsWith('GET ') ? null : holdingsOf(callers.owner));
  const before = await holdings();
  for (const [who, caller] of Object.entries(callers)) {
    const verdict = expected(call, who);
    if (verdict === 'allowed') continue;
    const reply = await send(caller, call, request);
    const what = `${who} got ${reply.status} ${reply.text}`;
    if (verdict === 'theirOwn') assert.ok(reply.ok || reply.status === 409, what);
    else assert.equal(reply.status, verdict, what);
    if (!reply.ok) refusal.parse(reply.body);
    assertTellsNothing(reply, who);
  }
  assert.deepEqual(await holdings(), before, 'an outsider changed something');
}

async function signBackIn(who, { email, password }) {
  const { token } = await bodyOf(server.visitor.post('/auth/login', { email, password }));
  callers[who] = callerAt(server.url, token);
}

test('every route has an expected access, and no entry is left over', () => {
  const listed = new Set([...PUBLIC, ...SIGNED_IN, ...OWNER, ...Object.values(SCOPES).flat()]);
  assert.deepEqual([...listed].sort(), served.toSorted());
  assert.deepEqual(Object.keys(SCOPES).sort(), Object.keys(keys).sort());
});

test('every production route has a documented reply, and no entry is left over', () => {
  assert.deepEqual(Object.keys(REPLIES).sort(), served.filter((call) => !isDemo(call)).sort());
});

for (const call of inWalkOrder(served)) {
  test(`${call} serves those who may, as documented, and nobody else`, async () => {
    const prepare = () => REQUESTS[call]?.(world) ?? {};
    if (!PUBLIC.includes(call)) await tryOutsiders(call, await prepare());

    for (const [who, caller] of Object.entries(callers)) {
      if (expected(call, who) !== 'allowed') continue;
      const reply = await send(caller, call, await prepare());
      assert.ok(reply.ok, `${who} got ${reply.status} ${reply.text}`);
      if (PUBLIC.includes(call)) assertTellsNothing(reply, who);
      if (!isDemo(call)) assertAsDocumented(call, reply);
    }

    if (call === 'POST /auth/logout') {
      await signBackIn('owner', world.owner);
      await signBackIn('another guest', callers['another guest']);
    }
  });
}
