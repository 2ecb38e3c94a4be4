import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { describeActivity } from '@teamcase/domain/activity';
import { inOrganisation, query } from '../src/db/scope.js';
import { sql } from '../src/db/sql.js';
import { createTeam, readAll } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

test('a new case is C-0001, open, and owned by its creator', async () => {
  const { ben } = await createTeam(server, { ben: 'user' });
  const created = await ben.post('/cases', { title: '  Pump room leak ', locationText: ' ' });
  const { refCode, title, status, ownerMemberId, locationText, description, version, openTaskCount } = created;
  assert.deepEqual(
    { refCode, title, status, ownerMemberId, locationText, description, version, openTaskCount },
    {
      refCode: 'C-0001',
      title: 'Pump room leak',
      status: 'open',
      ownerMemberId: ben.id,
      locationText: null,
      description: '',
      version: 1,
      openTaskCount: 0,
    }
  );
  assert.deepEqual(await ben.get(`/cases/${created.id}`), created);
});

test('50 concurrent creates get 50 consecutive references, with no gap for a refused one', async () => {
  const { owner } = await createTeam(server);
  const replies = await times(60, (index) => owner.request('POST', '/cases', { title: 'Job', ownerMemberId: index % 6 ? owner.id : randomUUID() }));
  const numbers = replies.filter(({ status }) => status === 201).map(({ body }) => body.data.refNumber);
  assert.deepEqual(
    numbers.sort((a, b) => a - b),
    Array.from({ length: 50 }, (_, index) => index + 1)
  );
});

test('a reference is never reused, and grows past C-9999', async () => {
  const { owner } = await createTeam(server);
  await owner.delete(`/cases/${(await owner.post('/cases', { title: 'First' })).id}`);
  assert.equal((await owner.post('/cases', { title: 'Second' })).refCode, 'C-0002');
  await inOrganisation(owner.member.orgId, () => query(sql`UPDATE case_tallies SET "lastRefNumber" = 9999`));
  assert.equal((await owner.post('/cases', { title: 'Later' })).refCode, 'C-10000');
});

test('repeating a create returns the first result, and the id is free in another organisation', async () => {
  const [{ owner }, other] = [await createTeam(server), await createTeam(server)];
  const id = randomUUID();
  const replies = await times(3, () => owner.post('/cases', { id, title: 'Once' }));
  assert.deepEqual(replies.slice(1), [replies[0], replies[0]]);
  assert.equal((await owner.get(`/cases/${id}/activity`)).length, 1);
  assert.equal((await other.owner.post('/cases', { id: id.toUpperCase(), title: 'Theirs' })).title, 'Theirs');
  assert.equal((await owner.get(`/cases/${id}`)).title, 'Once');
});

test('of 20 concurrent edits with one version, exactly one wins, and the rest are shown it', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Contested' });
  const replies = await times(20, (index) => owner.request('PATCH', `/cases/${id}`, { version: 1, title: `Edit ${index}` }));
  const [winner, ...losers] = replies.sort((a, b) => a.status - b.status);
  assert.equal(winner.status, 200);
  for (const { status, body } of losers) assert.deepEqual([status, body.error.code, body.current], [409, 'version_conflict', winner.body.data]);
});

test('an archived case is read-only, even for the owner, until it is restored to the status it had', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Roof', status: 'on_hold' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Patch it' });
  await owner.patch(`/cases/${id}`, { version: 1, status: 'archived' });

  const archived = { status: 422, code: 'case_archived' };
  await assert.rejects(owner.patch(`/cases/${id}`, { version: 2, title: 'New' }), archived);
  await assert.rejects(owner.post(`/cases/${id}/tasks`, { title: 'More' }), archived);
  await assert.rejects(owner.patch(`/tasks/${task.id}`, { version: 1, status: 'done' }), archived);
  await assert.rejects(owner.delete(`/tasks/${task.id}`), archived);
  assert.deepEqual(await owner.get('/cases'), []);
  assert.equal((await owner.get('/cases?status=archived')).length, 1);

  assert.equal((await owner.post(`/cases/${id}/restore`)).status, 'on_hold');
  assert.deepEqual((await owner.get('/cases/counts')).counts, { open: 0, in_progress: 0, on_hold: 1, closed: 0, archived: 0 });
  await assert.rejects(owner.post(`/cases/${id}/restore`), { status: 422 });
});

test("a user who reopens a leaver's case does not become its owner", async () => {
  const { owner, ben, cleo } = await createTeam(server, { ben: 'user', cleo: 'user' });
  const { id } = await ben.post('/cases', { title: 'Finished', status: 'closed' });
  await ben.post(`/cases/${id}/tasks`, { title: 'Done', assigneeMemberId: cleo.id, status: 'done' });
  await owner.delete(`/members/${ben.id}`);
  assert.equal((await cleo.patch(`/cases/${id}`, { version: 1, status: 'open' })).ownerMemberId, owner.id);
});

test('deleting a case takes its tasks and its counts with it', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Mistake' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Part of it' });
  await owner.delete(`/cases/${id}`);
  await assert.rejects(owner.get(`/tasks/${task.id}`), { status: 404 });
  assert.equal((await owner.get('/cases/counts')).counts.open, 0);
});

test('the activity log reads as sentences with old and new values, newest first', async () => {
  const { owner, ben } = await createTeam(server, { ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Leak' });
  await owner.patch(`/cases/${id}`, { version: 1, title: 'Pump leak', urgent: false, status: 'in_progress', ownerMemberId: ben.id });
  const nameOf = (memberId) => (memberId === ben.id ? 'Ben' : 'Olivia');
  const lines = (await readAll(owner, `/cases/${id}/activity?limit=3`))
    .map((entry) => describeActivity(entry, nameOf))
    .map(({ actor, phrase, changes }) => [`${actor} ${phrase}`, ...changes.map(({ label, from, to }) => `${label}: ${from} > ${to}`)]);
  assert.deepEqual(lines, [
    ['Olivia changed the status', 'Status: Open > In progress'],
    ['Olivia handed the case to Ben', 'Owner: Olivia > Ben'],
    ['Olivia edited the case', 'Title: Leak > Pump leak'],
    ['Olivia created the case'],
  ]);
});

test('bad input is refused with its cause, and changes nothing', async () => {
  const [{ owner }, other] = [await createTeam(server), await createTeam(server)];
  const before = await owner.post('/cases', { title: 'Untouched' });
  const tasks = `/cases/${before.id}/tasks`;
  const json = { 'Content-Type': 'application/json' };
  const attempts = [
    [400, /Title is required/, 'POST', '/cases', { title: '   ' }],
    [400, /Title is required/, 'POST', '/cases', { title: '\u200b \u200b' }],
    [400, /Title is required/, 'POST', '/cases'],
    [400, /at most 120 characters/, 'POST', '/cases', { title: 'x'.repeat(121) }],
    [400, /at most 5,000 characters/, 'PATCH', `/cases/${before.id}`, { version: 1, description: 'x'.repeat(5001) }],
    [400, /Version is required/, 'PATCH', `/cases/${before.id}`, { title: 'No version' }],
    [400, /NUL/, 'POST', '/cases', { title: 'a\0b' }],
    [400, /not a valid JSON/, 'POST', '/cases', '{"title":', json],
    [400, /Content-Type/, 'POST', '/cases', 'title=Form'],
    [400, /real date/, 'POST', tasks, { title: 'Task', dueDate: '2027-02-30' }],
    [400, /in your team/, 'POST', tasks, { title: 'Task', assigneeMemberId: other.owner.id }],
    [400, /not a valid id/, 'GET', '/cases/42'],
    [400, /invalid escape/, 'GET', '/cases/%E0'],
    [400, /Cursor/, 'GET', '/cases?cursor=nonsense'],
    [400, /Cursor/, 'GET', `/cases?cursor=${Buffer.from(`["2027-01-01T00:00:00.${'1'.repeat(250)}Z",1]`).toString('base64url')}`],
    [400, /not a valid id/, 'GET', '/cases/42', undefined, { Accept: 'text/html, */*; q=.2' }],
    [400, /Changes must be/, 'POST', '/tasks/bulk', { tasks: [{ id: before.id, version: 1 }] }],
    [400, /Limit/, 'GET', '/cases?limit=201'],
    [400, /At most 1000 cases/, 'POST', '/cases/missing', { ids: Array(1001).fill(before.id) }],
    [413, /100 kB/, 'POST', '/cases', { title: 'Big', description: 'x'.repeat(200_000) }],
  ];
  for (const [status, message, ...request] of attempts) {
    const reply = await owner.request(...request);
    assert.equal(reply.status, status, String(message));
    assert.match(reply.body.error.message, message);
  }
  assert.deepEqual(await owner.get('/cases'), [before]);
  assert.equal((await owner.post('/cases', { title: '🔧'.repeat(120) })).title.length, 240);
});

test("deleted, unknown and other organisations' cases are all missing, and archived ones are not", async () => {
  const [{ owner, ben }, strangers] = await Promise.all([createTeam(server, { ben: 'user' }), createTeam(server)]);
  const [open, archived, deleted] = await times(3, () => owner.post('/cases', { title: 'Ours' }));
  const foreign = await strangers.owner.post('/cases', { title: 'Theirs' });
  await owner.patch(`/cases/${archived.id}`, { version: 1, status: 'archived' });
  await owner.delete(`/cases/${deleted.id}`);
  const gone = [deleted.id, foreign.id, randomUUID()];
  assert.deepEqual(await ben.post('/cases/missing', { ids: [open.id, ...gone, archived.id] }), { ids: gone });
  assert.deepEqual(await ben.post('/cases/missing', { ids: [] }), { ids: [] });
});

test('a client that offers an upgrade to HTTP/2 is answered in HTTP/1.1', async () => {
  const { owner } = await createTeam(server);
  const headers = { ...owner.headers(), 'Content-Type': 'application/json', Connection: 'Upgrade, HTTP2-Settings', Upgrade: 'h2c' };
  const [reply] = await once(http.request(`${server.url}/cases`, { method: 'POST', headers }).end('{"title":"From Java"}'), 'response');
  assert.equal((await readJson(reply)).data.title, 'From Java');
});
