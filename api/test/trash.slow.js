import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { asSystem, inOrganisation, query } from '../src/db/scope.js';
import { raw, sql } from '../src/db/sql.js';
import { Case } from '../src/models/case.js';
import { enterAsMember, readAccessToken } from '../src/services/accounts/sessions.js';
import { trashCases } from '../src/services/cases/caseRemoval.js';
import { signAddress } from '../src/services/common/signedAddresses.js';
import { loadFolder } from '../src/support/loadFolder.js';
import { photo as photoBytes } from './media/samples.js';
import { setUp } from './media/setUp.js';
import { eventually } from './support/eventually.js';
import { createTeam, readAll, send } from './support/people.js';
import { examplesIn, pathOf } from './support/routeExamples.js';
import { startTestServer } from './support/testServer.js';
import { download, upload, withThumbnail } from './support/uploads.js';

const server = await startTestServer();
const routes = await loadFolder('controllers');

const DAY_MS = 24 * 3600_000;
const BYTES = Buffer.from('Pressure: 3.5 bar');

const entryOf = async (person, { id }) => (await person.get(`/trash?recordId=${id}`))[0];
const restore = async (person, record) => person.post(`/trash/${(await entryOf(person, record)).id}/restore`);
const ids = (records) => records.map(({ id }) => id);

/** Tables whose rows depend on a case, however indirectly. */
const tablesOfCases = await asSystem(() =>
  query(sql`
    WITH RECURSIVE dependent (oid) AS (
      SELECT 'cases'::regclass::oid UNION SELECT conrelid FROM pg_constraint JOIN dependent ON confrelid = dependent.oid AND confdeltype = 'c')
    SELECT oid::regclass::text AS name, EXISTS (SELECT FROM pg_policy WHERE polrelid = dependent.oid AND polname = 'outside_trash') AS hides
    FROM dependent`)
);

test('every table that depends on a case hides its trash', () => {
  const exposed = tablesOfCases.filter(({ hides }) => !hides);
  assert.deepEqual(exposed, [], "Their migrations must call belong_to_case('name').");
});

describe('every route, with records in the trash', () => {
  const visibleIds = ({ member }) =>
    inOrganisation(member.orgId, async () => {
      const rows = await Promise.all(tablesOfCases.map(({ name }) => query(sql`SELECT to_jsonb(t) ->> 'id' AS id FROM ${raw(name)} t`)));
      return ids(rows.flat()).filter(Boolean);
    });

  // These name deleted records in order to say that they are gone.
  const MAY_NAME_THEM = /^(GET \/trash|POST \/cases\/missing|POST \/tasks\/bulk|GET .*\/activity|GET \/cases\/:id\/zip|\w+ \/sync.*)$/;

  async function walk(deletions) {
    const team = await createTeam(server, { colleague: 'user' });
    const examples = await examplesIn(server, team);
    const before = await visibleIds(team.owner);
    for (const signature of deletions) await team.owner.delete(signature.split(' ')[1].replace(':id', examples[signature].params.id));
    const remaining = await visibleIds(team.owner);
    const hidden = before.filter((id) => !remaining.includes(id));
    for (const signature of deletions) assert.ok(hidden.includes(examples[signature].params.id), signature);

    for (const route of routes) {
      const example = examples[route.signature];
      const mentions = (value) => hidden.filter((id) => JSON.stringify(value ?? null).includes(id));
      if (route.method !== 'GET' && mentions([example.params, example.body]).length === 0) continue;

      for (const person of [team.owner, team.colleague]) {
        let path = pathOf(route, example);
        if (route.access === 'signed') path = (await enterAsMember(readAccessToken(person.accessToken), () => signAddress(path))).url;
        const { status, body } = await person.request(route.method, path, example.body, example.headers);
        if (mentions(example.params).length > 0) assert.equal(status, 404, route.signature);
        assert.ok(status < 500, route.signature);
        if (!MAY_NAME_THEM.test(route.signature)) assert.deepEqual(mentions(Buffer.isBuffer(body) ? String(body) : body), [], route.signature);
      }
    }
    assert.deepEqual(
      (await visibleIds(team.owner)).filter((id) => hidden.includes(id)),
      []
    );
  }

  test('a case and all that it holds', () => walk(['DELETE /cases/:id']));
  test('a task, a file and a note', () => walk(['DELETE /tasks/:id', 'DELETE /media/:id', 'DELETE /notes/:id']));
});

test('a case leaves lists, counts, search, exports and its links, and comes back as it was, without the links', async () => {
  const { owner, ben, caseId } = await setUp(server);
  const at = `/cases/${caseId}`;
  const template = await owner.post('/templates', STARTER_TEMPLATES.inspection);
  await owner.post(`${at}/checklist`, { templateId: template.id });
  await owner.post(`${at}/tasks`, { title: 'Close the valve', assigneeMemberId: ben.id, dueDate: '2031-07-20' });
  await owner.post(`${at}/notes`, { body: 'Gasket is worn' });
  const binned = await owner.delete(`/notes/${(await owner.post(`${at}/notes`, { body: 'Wrong case' })).id}`);
  const photo = await withThumbnail(owner, await upload(owner, caseId, 'valve.jpg', await photoBytes()));
  const link = await owner.post(`${at}/share-links`, { lifetime: '24h', includeMedia: true });

  const csv = async (list) => String((await send(null, 'GET', (await ben.get(`/${list}/csv-url`)).url)).body).split('\r\n').length - 2;
  const seen = async () => [
    ...(
      await Promise.all(
        ['/cases', '/cases?q=gasket', '/cases?q=C-0001', '/cases?mine=true', '/tasks', '/notifications/upcoming'].map((path) => ben.get(path))
      )
    ).map(({ length }) => length),
    (await ben.get('/cases/counts')).counts.open,
    (await ben.get('/tasks/workload?today=2027-01-06')).length,
    await csv('cases'),
    await csv('tasks'),
  ];
  const contents = () => Promise.all(['tasks', 'notes', 'checklist', 'folders'].map((part) => ben.get(`${at}/${part}`)));
  const before = await contents();
  assert.deepEqual(await seen(), Array(10).fill(1));

  await owner.delete(at);
  assert.deepEqual(await seen(), Array(10).fill(0));
  assert.equal((await send(null, 'GET', photo.thumbnailUrl)).status, 404);
  const [entry, ...others] = await owner.get('/trash');
  assert.deepEqual([entry.type, entry.recordId, entry.name, entry.deletedBy, others], ['case', caseId, 'Pump room leak', owner.id, []]);
  assert.equal((await owner.post('/cases', { title: 'Next', status: 'closed' })).refCode, 'C-0002');
  await owner.delete(`/cases/${(await owner.get('/cases'))[0].id}`);
  await assert.rejects(owner.post('/cases', { id: caseId, title: 'A late retry' }), { code: 'id_in_use' });

  const twice = await Promise.all([1, 2].map(() => owner.request('POST', `/trash/${entry.id}/restore`)));
  assert.deepEqual(twice.map(({ status }) => status).sort(), [200, 404]);
  assert.deepEqual(await seen(), Array(10).fill(1));
  assert.deepEqual(await contents(), before);
  assert.equal((await download(ben, photo, 'thumbnail')).status, 200);
  assert.match(String((await send(null, 'GET', link.url)).body), /no longer available/);
  assert.equal((await entryOf(owner, binned)).name, 'Wrong case');
  assert.deepEqual(
    (await ben.get(`${at}/activity?limit=2`)).map(({ type }) => type),
    ['case_restored', 'case_deleted']
  );
});

test('a task comes back in its place, with its notes and files', async () => {
  const { owner, caseId } = await setUp(server);
  const add = (part, body) => owner.post(`/cases/${caseId}/${part}`, body);
  const [first, task] = [await add('tasks', { title: 'First' }), await add('tasks', { title: 'Replace the impeller' })];
  const note = await add('notes', { body: 'Ordered', taskId: task.id });
  const file = await upload(owner, caseId, 'order.txt', BYTES, { taskId: task.id });
  await owner.delete(`/media/${file.id}`);
  await owner.delete(`/tasks/${task.id}`);
  assert.equal((await restore(owner, file)).name, 'order.txt');
  assert.deepEqual([(await owner.get(`/media/${file.id}`)).taskId, await owner.get('/cases?q=impeller')], [null, []]);
  const later = await add('tasks', { title: 'Later' });

  await restore(owner, task);
  const tasks = await owner.get(`/cases/${caseId}/tasks`);
  assert.deepEqual(ids(tasks), ids([first, task, later]));
  assert.equal(new Set(tasks.map(({ position }) => position)).size, 3);
  assert.deepEqual(ids(await owner.get(`/cases/${caseId}/notes?taskId=${task.id}`)), [note.id]);
  assert.equal((await owner.get(`/media/${file.id}`)).taskId, task.id);
  assert.equal((await owner.get('/cases?q=impeller'))[0].openTaskCount, 3);
  assert.equal((await owner.get('/tasks')).length, 3);
});

test('a photo comes back as cover and answer though its folder has gone, and a note without displacing another', async () => {
  const { owner, caseId } = await setUp(server);
  const at = `/cases/${caseId}`;
  const sections = [{ title: 'Site', items: [{ label: 'Nameplate', type: 'photo', required: true }] }];
  const checklist = await owner.post(`${at}/checklist`, { templateId: (await owner.post('/templates', { name: 'Visit', sections })).id });
  const folder = await owner.post(`${at}/folders`, { name: 'Before' });
  const fields = { folderId: folder.id, checklistItemId: checklist.sections[0].items[0].id, caption: 'Corroded' };
  const photo = await withThumbnail(owner, await upload(owner, caseId, 'plate.jpg', await photoBytes(), fields));
  const summary = async () => {
    const { coverMediaId, unansweredRequiredCount } = await owner.get(at);
    return [coverMediaId, unansweredRequiredCount, (await owner.get('/cases?q=corroded')).length];
  };
  await owner.delete(`/media/${photo.id}`);
  await owner.delete(`/folders/${folder.id}`);
  assert.deepEqual(await summary(), [null, 1, 0]);
  await restore(owner, photo);
  assert.deepEqual(await summary(), [photo.id, 0, 1]);
  assert.deepEqual(ids(await owner.get(`${at}/media?folderId=none`)), [photo.id]);

  const pinned = async (body) => owner.patch(`/notes/${(await owner.post(`${at}/notes`, { body })).id}`, { version: 1, pinned: true });
  const old = await owner.delete(`/notes/${(await pinned('Old code')).id}`);
  const [plain, current] = [await owner.post(`${at}/notes`, { body: 'Plain' }), await pinned('New code')];
  await restore(owner, old);
  assert.deepEqual(ids(await readAll(owner, `${at}/notes?limit=1`)), ids([current, plain, old]));
});

test('restored work does not wait on someone who has left', async () => {
  const { owner, ben, caseId } = await setUp(server);
  const theirs = await ben.post('/cases', { title: 'Roof' });
  const assign = (id, status) => owner.post(`/cases/${id}/tasks`, { title: 'Look', assigneeMemberId: ben.id, status });
  const [alone, open, done] = [await assign(caseId), await assign(theirs.id), await assign(theirs.id, 'done')];
  await owner.delete(`/tasks/${alone.id}`);
  await owner.delete(`/cases/${theirs.id}`);
  await owner.delete(`/members/${ben.id}`);
  await restore(owner, alone);
  await restore(owner, theirs);

  assert.deepEqual(ids(await owner.get('/tasks?assignee=none')).sort(), ids([alone, open]).sort());
  assert.equal((await owner.get(`/tasks/${done.id}`)).assigneeMemberId, ben.id);
  const { ownerMemberId, openAssigneeMemberIds } = await owner.get(`/cases/${theirs.id}`);
  assert.deepEqual([ownerMemberId, openAssigneeMemberIds], [owner.id, []]);
});

test('users see and restore only what they deleted, and only admins delete for good', async () => {
  const { owner, ben, cleo, caseId, archive } = await setUp(server);
  const deletedBy = async (person) =>
    entryOf(person, await person.delete(`/notes/${(await ben.post(`/cases/${caseId}/notes`, { body: 'Hello' })).id}`));
  const [own, other] = [await deletedBy(ben), await deletedBy(owner)];
  assert.deepEqual([ids(await ben.get('/trash')), await cleo.get('/trash')], [[own.id], []]);
  assert.deepEqual(ids(await readAll(owner, '/trash?limit=1')), ids([other, own]));
  await assert.rejects(ben.post(`/trash/${other.id}/restore`), { status: 403 });
  await assert.rejects(ben.delete(`/trash/${own.id}`), { status: 403 });
  await assert.rejects(ben.delete('/trash'), { status: 403 });
  await ben.post(`/trash/${own.id}/restore`);

  await archive();
  await assert.rejects(owner.post(`/trash/${other.id}/restore`), { code: 'case_archived' });
  await restore(owner, await owner.delete(`/cases/${caseId}`));
  assert.equal((await owner.get('/cases/counts')).counts.archived, 1);
});

test('many cases go in one step, and emptying keeps what was deleted later', async () => {
  const { owner, caseId } = await setUp(server);
  const many = await Promise.all(Array.from({ length: 105 }, (_, index) => owner.post('/cases', { title: `Imported ${index}` })));
  await enterAsMember(readAccessToken(owner.accessToken), async (member) => trashCases(member, [...(await Case.findEach(ids(many))).values()]));
  assert.deepEqual([ids(await owner.get('/cases')), (await owner.get('/cases/counts')).counts.open], [[caseId], 1]);
  const [{ deletedAt }] = await owner.get('/trash');
  await owner.delete(`/cases/${caseId}`);
  assert.deepEqual(await owner.delete(`/trash?until=${deletedAt}`), { count: 105 });
  assert.equal((await owner.get('/trash')).length, 1);
});

test('rows and bytes go when an admin says so, and otherwise after 30 days', async () => {
  const { owner, caseId, storedObjects } = await setUp(server);
  const [first, second] = [await upload(owner, caseId, 'a.txt', BYTES), await upload(owner, caseId, 'b.txt', BYTES)];
  await upload(owner, caseId, 'c.txt', BYTES);
  const objectsReach = (count) => eventually(async () => (await storedObjects()).length === count, `${count} stored objects`);
  for (const { id } of [first, second]) await owner.delete(`/media/${id}`);
  await owner.delete(`/trash/${(await entryOf(owner, first)).id}`);
  await objectsReach(2);

  server.moveClock(20 * DAY_MS);
  await owner.delete(`/cases/${caseId}`);
  server.moveClock(11 * DAY_MS);
  await objectsReach(1);
  assert.equal((await owner.get('/trash')).length, 1);
  server.moveClock(20 * DAY_MS);
  await objectsReach(0);
  for (const { name } of tablesOfCases) {
    assert.deepEqual(await asSystem(() => query(sql`SELECT FROM ${raw(name)} WHERE "orgId" = ${owner.member.orgId}`)), [], name);
  }
});
