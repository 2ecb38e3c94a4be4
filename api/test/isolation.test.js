import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { asSystem, inAccounts, inOrganisation, query } from '../src/db/scope.js';
import { raw, sql } from '../src/db/sql.js';
import { loadFolder } from '../src/support/loadFolder.js';
import { createTeam, send } from './support/people.js';
import { examplesIn, pathOf } from './support/routeExamples.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const routes = await loadFolder('controllers');
const ours = await createTeam(server, { colleague: 'user' });
const theirs = await createTeam(server, { colleague: 'user' }, { name: 'South Crew' });

await examplesIn(server, ours);
const examples = await examplesIn(server, theirs);

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const tables = await asSystem(() =>
  query(sql`SELECT table_name AS name FROM information_schema.columns WHERE table_schema = current_schema() AND column_name = 'orgId'`)
);
const theirIds = new Set();
for (const { name } of tables) {
  const rows = await inOrganisation(theirs.owner.member.orgId, () => query(sql`SELECT to_jsonb(t) ->> 'id' AS id FROM ${raw(name)} t`));
  for (const { id } of rows) theirIds.add(id);
}

test('every route has an example', () => {
  assert.deepEqual(Object.keys(examples).sort(), routes.map(({ signature }) => signature).sort());
});

for (const route of routes.filter(({ access, signature }) => access !== 'public' && examples[signature])) {
  const example = examples[route.signature];
  const path = pathOf(route, example);

  test(`${route.signature} needs its credentials`, async () => {
    const { status } = await send(server, route.method, path, example.body);
    assert.equal(status, route.access === 'signed' ? 403 : 401);
  });

  if (route.access === 'signed') continue;

  if (example.params) {
    test(`${route.signature} answers another organisation's id exactly as an unknown one`, async () => {
      const foreign = await ours.owner.request(route.method, path, example.body, example.headers);
      const unknown = await ours.owner.request(route.method, path.replace(UUID, randomUUID()), example.body, example.headers);
      assert.equal(foreign.status, 404);
      assert.deepEqual(foreign.body, unknown.body);
    });
  } else if (route.method === 'GET') {
    test(`${route.signature} shows nothing of another organisation`, async () => {
      const { status, body } = await ours.owner.request('GET', path);
      assert.equal(status, 200);
      assert.deepEqual(
        JSON.stringify(body)
          .match(UUID)
          ?.filter((id) => theirIds.has(id)) ?? [],
        []
      );
    });
  }
}

test("another person's membership cannot be named", async () => {
  const { status, body } = await ours.owner.request('GET', '/cases', undefined, { 'X-Member-Id': theirs.owner.id });
  assert.deepEqual([status, body.error.code], [403, 'membership_ended']);
});

test('a query without a filter sees only its own organisation, and none outside one', async () => {
  const { orgId } = ours.owner.member;
  for (const { name } of tables) {
    const everything = sql`SELECT DISTINCT "orgId" FROM ${raw(name)}`;
    const own = (await asSystem(() => query(everything))).filter((row) => row.orgId === orgId);
    assert.deepEqual(await inOrganisation(orgId, () => query(everything)), own, name);
    assert.deepEqual(await inAccounts(() => query(everything)), [], name);
  }
  assert.equal((await asSystem(() => query(sql`SELECT DISTINCT "orgId" FROM cases`))).length, 2);
  assert.deepEqual(await inOrganisation(orgId, () => query(sql`SELECT id FROM users`)), []);
});

test('a row cannot be written into another organisation', async () => {
  const moving = inOrganisation(ours.owner.member.orgId, () => query(sql`UPDATE invites SET "orgId" = ${theirs.owner.member.orgId}`));
  await assert.rejects(moving, /row-level security/);
});
