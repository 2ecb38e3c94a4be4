import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeApi, OPENAPI_FILE } from '../../scripts/describeApi.js';
import { loadFolder } from '../src/support/loadFolder.js';
import { createTeam } from './support/people.js';
import { examplesIn, pathOf } from './support/routeExamples.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('docs/openapi.json is current', async () => {
  const isCurrent = JSON.stringify(JSON.parse(readFileSync(OPENAPI_FILE))) === JSON.stringify(await describeApi());
  assert.ok(isCurrent, 'The routes have changed. Run `npm run openapi`.');
});

test('replies hold exactly the fields that their routes declare', async () => {
  const team = await createTeam(server, { colleague: 'user' });
  const examples = await examplesIn(server, team);
  const routes = (await loadFolder('controllers')).filter(({ reply }) => reply);
  const turn = ({ method, signature }) => ['GET', 'PUT', 'POST', 'PATCH', 'DELETE'].indexOf(method) + (signature === 'DELETE /cases/:id');
  const refused = [];
  for (const route of routes.toSorted((a, b) => turn(a) - turn(b))) {
    const example = examples[route.signature];
    const { body } = await team.owner.request(route.method, pathOf(route, example), example.body);
    // Parsing drops the fields that a schema does not name.
    if (body.ok) assert.deepEqual((route.paged ? route.reply.array() : route.reply).parse(body.data), body.data, route.signature);
    else refused.push(route.signature);
  }
  // These need a secret or a state that the examples lack.
  assert.deepEqual(refused, [
    'POST /auth/verify',
    'POST /auth/refresh',
    'POST /cases/:id/restore',
    'POST /cases/:id/checklist',
    'POST /invites/:id/accept',
  ]);
});
