// For a longer search: FUZZ_RUNS=2000 FUZZ_SEED=2 node --test api/test/badRequests.slow.js
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadFolder } from '../src/support/loadFolder.js';
import { enterAsMember, readAccessToken } from '../src/services/accounts/sessions.js';
import { signAddress } from '../src/services/common/signedAddresses.js';
import { createTeam, send } from './support/people.js';
import { examplesIn, pathOf } from './support/routeExamples.js';
import { spoilersOf } from './support/spoiledRequests.js';
import { startTestServer } from './support/testServer.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const server = await startTestServer();
const routes = await loadFolder('controllers');

async function newWorld() {
  const team = await createTeam(server, { colleague: 'user' });
  const examples = await examplesIn(server, team);
  const ids = new Set(JSON.stringify(examples).match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g));
  return { owner: team.owner, examples, ids: [team.owner.id, ...ids] };
}

async function attempt(route, owner, request) {
  let address = pathOf(route, request);
  if (route.access === 'signed') address = (await enterAsMember(readAccessToken(owner.accessToken), () => signAddress(address))).url;
  const headers = { ...owner.headers(), ...(route.body && { 'Content-Type': 'application/json' }), ...request.headers };
  return send(server, route.method, address, request.body, headers);
}

function assertClearAnswer(route, { status, body }, sent) {
  assert.ok(status < 500, `${status} for ${sent}`);
  const isNoticeToVisitor = route.produces && status === 404 && Buffer.isBuffer(body) && body.includes('no longer available');
  if (status < 400 || isNoticeToVisitor) return;
  assert.equal(body.ok, false, `no envelope for ${sent}`);
  assert.match(`${body.error.code}: ${body.error.message}`, /^[a-z_]+: \S/, sent);
}

let world;
for (const [index, route] of routes.entries()) {
  test(`${route.signature} answers bad requests clearly`, async () => {
    const { owner, examples, ids } = (world ??= await newWorld());
    const example = examples[route.signature];
    const property = fc.asyncProperty(spoilersOf(route, example, ids), async (spoil) => {
      const spoiled = spoil();
      const reply = await attempt(route, owner, { ...example, ...spoiled });
      // A spoiled request can still be valid, and may then have deleted what other examples need.
      if (route.method !== 'GET' && reply.status < 300) world = undefined;
      // With a stale version, every later request would stop at the conflict.
      if (example.body?.version !== undefined) example.body.version = (reply.body.current ?? reply.body.data)?.version ?? example.body.version;
      assertClearAnswer(route, reply, JSON.stringify(spoiled).slice(0, 600));
    });
    await fc.assert(property, { seed: SEED * 1000 + index, numRuns: RUNS, endOnFailure: true });
  });
}
