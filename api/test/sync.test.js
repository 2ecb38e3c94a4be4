import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { joinLists } from '@teamcase/domain/sync';
import { leaveOutHeld } from '../src/services/sync/pieces.js';
import { photo } from './media/samples.js';
import { eventually } from './support/eventually.js';
import { connect } from './support/liveSocket.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';
import { upload, withThumbnail } from './support/uploads.js';

const server = await startTestServer();
const { owner, ben } = await createTeam(server, { ben: 'user' });

const sync = (person, ...reads) => person.post('/sync', { reads });
const tagsOf = ({ pieces }) => pieces.map(([tag]) => tag).join('');
const opened = (value) => joinLists(value, ([, records]) => records);

test('a read gives what its route gives, and then only what differs', async () => {
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  for (const title of ['Close the valve', 'Dry the floor', 'Tell the tenant']) await owner.post(`/cases/${id}/tasks`, { title });
  const read = { route: '/cases/:id/tasks', id };
  const [first] = await sync(ben, read);
  const tasks = await ben.get(`/cases/${id}/tasks`);
  assert.deepEqual(opened(first.value), tasks);
  assert.deepEqual(await sync(ben, { ...read, held: tagsOf(first.value) }), [{ value: { pieces: [0, 1, 2] }, revision: first.revision }]);

  const ticked = await owner.patch(`/tasks/${tasks[2].id}`, { status: 'done', version: 1 });
  await owner.delete(`/tasks/${tasks[0].id}`);
  const [{ value, revision }] = await sync(ben, { ...read, held: tagsOf(first.value) });
  assert.deepEqual([value.pieces[0], value.pieces[1][1], value.pieces.length], [1, [ticked], 2]);
  assert.notEqual(revision, first.revision);
});

test('a read can repeat the id before it, and one without an id never does', async () => {
  const [roof, cellar] = await Promise.all(['Roof', 'Cellar'].map((title) => owner.post('/cases', { title })));
  const read = (id) => ({ route: '/cases/:id', id });
  assert.deepEqual(
    await sync(ben, ...[roof.id, 'same', 'same', cellar.id, 'same'].map(read)),
    await sync(ben, ...[roof.id, roof.id, roof.id, cellar.id, cellar.id].map(read))
  );
  assert.deepEqual(
    (await sync(ben, ...['same', roof.id, undefined, 'same'].map(read))).map(({ error }) => error?.code),
    ['invalid_input', undefined, 'invalid_input', 'invalid_input']
  );
});

test('one change in a long list costs one short piece, and a reply that is full leaves the rest for the next', () => {
  const records = Array.from({ length: 2000 }, (_, at) => ({
    id: `${randomUUID().slice(0, -4)}${((at * 40_503) % 65_536).toString(16).padStart(4, '0')}`,
  }));
  const held = tagsOf(leaveOutHeld(records, '', { characters: Infinity }));
  const { pieces } = leaveOutHeld(records.toSpliced(700, 1), held, { characters: Infinity });
  assert.deepEqual(
    pieces.filter(Array.isArray).map(([, rows]) => rows.length <= 64),
    [true]
  );
  const cutShort = leaveOutHeld(records, '', { characters: 1 }).pieces;
  assert.ok(cutShort[0] && cutShort.slice(1).every((piece) => piece === null));
});

test("each read is refused by itself, and none reaches another organisation, a person's own routes or a file", async () => {
  const { id } = await (await createTeam(server)).owner.post('/cases', { title: 'Theirs' });
  const answers = await sync(
    ben,
    { route: '/cases/:id' },
    ...['/cases/:id', '/cases/:id/notes', '/me', '/files/:id/:variant', '/sync'].map((route) => ({ route, id })),
    { route: '/cases', query: { sort: 'sideways' } },
    { route: '/cases/for-offline', query: { also: id } }
  );
  assert.deepEqual(
    answers.map(({ error, value, revision }) => revision ?? error?.code ?? value),
    ['invalid_input', ...Array(5).fill('not_found'), 'invalid_input', []]
  );
});

const PARTS = [{ route: '/cases/:id/tasks' }, { route: '/cases/:id/notes', rows: 1000 }];

async function copy(person, body) {
  const reply = await person.request('POST', '/sync/cases', { reads: PARTS, ...body });
  return { headers: reply.headers, lines: String(reply.body).trimEnd().split('\n').map(JSON.parse) };
}

async function caseWithNotes(count) {
  const { id } = await owner.post('/cases', { title: 'Long job' });
  await Promise.all(Array.from({ length: count }, () => owner.post(`/cases/${id}/notes`, { body: 'Válvula\n水泵'.repeat(500) })));
  return id;
}

test('a stream gives each case what its reads would, in short compressed lines, up to the characters asked for', async () => {
  const ids = await Promise.all([6, 6, 6].map(caseWithNotes));
  const { headers, lines } = await copy(ben, { ids });
  assert.ok(headers.get('Content-Encoding'));
  const [a, b, c] = await Promise.all(ids.map(async (id) => ({ id, answers: await sync(ben, ...PARTS.map((read) => ({ ...read, id }))) })));
  assert.deepEqual(lines, [[a, b], [c]]);
  assert.deepEqual((await copy(ben, { ids, characters: 1 })).lines, [[a]]);
});

test("a stream gives nothing of another organisation's case, and ends with the whole parts of a case that is too large", async () => {
  const theirs = await (await createTeam(server)).owner.post('/cases', { title: 'Theirs' });
  const { lines } = await copy(ben, { ids: [theirs.id, await caseWithNotes(100), await caseWithNotes(1)] });
  assert.deepEqual(
    lines.flat().map(({ answers }) => answers.map(({ error, value }) => error?.code ?? value)),
    [['not_found', 'not_found'], [[]]]
  );
  await assert.rejects(ben.post('/sync/cases', { ids: [theirs.id], reads: [{ route: '/cases' }] }), /must begin with/);
});

test('reads are compressed, but never a reply that holds a token or a signed address', async () => {
  const { id } = await owner.post('/cases', { title: 'Roof', description: 'Leaks. '.repeat(500) });
  const encodingOf = async (...request) => (await owner.request(...request)).headers.get('Content-Encoding');
  assert.ok(await encodingOf('GET', `/cases/${id}`));

  const item = await withThumbnail(owner, await upload(owner, id, 'roof.jpg', await photo()));
  const reads = ['/cases/:id', '/cases/:id/media'].map((route) => ({ route, id }));
  assert.ok(await encodingOf('POST', '/sync', { reads }));
  assert.doesNotMatch(JSON.stringify(await sync(owner, ...reads)), /signature/);
  assert.doesNotMatch(JSON.stringify(await copy(owner, { ids: [id], reads })), /signature/);
  assert.equal(await encodingOf('GET', `/cases/${id}`), null);
  assert.equal(await encodingOf('POST', '/media/download-urls', { ids: Array(20).fill(item.id), variant: 'thumbnail' }), null);
  assert.equal(await encodingOf('POST', `/cases/${id}/share-links`, { lifetime: '1h', includeMedia: true }), null);
});

test('a socket that asks for them gets the cases in which something changed, with their revisions', async () => {
  const device = await connect(server, JSON.stringify({ accessToken: ben.accessToken, withCases: true }));
  const { id } = await owner.post('/cases', { title: 'Boiler service', ownerMemberId: ben.id });
  await owner.post(`/cases/${id}/notes`, { body: 'The key is at reception' });
  const lastAbout = (type) => device.messages.findLast(({ changes }) => changes?.some((change) => change.type === type && change.caseId === id));
  await eventually(() => lastAbout('note'));
  assert.deepEqual(lastAbout('note').cases, await ben.get('/cases/for-offline'));
  assert.deepEqual(lastAbout('note').counts, (await ben.get('/cases/counts')).counts);

  await owner.delete(`/cases/${id}`);
  await eventually(() => lastAbout('case').cases.length === 0);
});
