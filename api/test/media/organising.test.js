import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { describeActivity } from '@teamcase/domain/activity';
import { inOrganisation } from '../../src/db/scope.js';
import { addFolders } from '../../src/services/media/folders.js';
import { eventually } from '../support/eventually.js';
import { readAll, send } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';
import { download, startUpload, upload, withThumbnail } from '../support/uploads.js';
import { pdf, photo, video } from './samples.js';
import { fileNames, setUp } from './setUp.js';

const server = await startTestServer();
const TEXT = Buffer.from('Pressure: 3.5 bar');

test('the list pages by capture time, and filters by kind, folder and task', async () => {
  const { owner, caseId, list } = await setUp(server);
  const { id: folderId } = await owner.post(`/cases/${caseId}/folders`, { name: 'Before' });
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Close the valve' });
  const on = (day) => ({ capturedAt: `2026-07-0${day}T10:00:00Z` });
  await upload(owner, caseId, 'b.mp4', video(100), { ...on(2), folderId });
  await upload(owner, caseId, 'c.txt', TEXT, { ...on(3), taskId: task.id });
  await upload(owner, caseId, 'a.txt', TEXT, on(1));
  assert.deepEqual(fileNames(await list()), ['c.txt', 'b.mp4', 'a.txt']);
  const filters = { 'kind=video': 'b.mp4', [`folderId=${folderId}`]: 'b.mp4', 'folderId=none': 'c.txt,a.txt', [`taskId=${task.id}`]: 'c.txt' };
  for (const [filter, names] of Object.entries(filters)) assert.equal(fileNames(await list(filter)).join(), names);

  for (const name of ['d.txt', 'e.txt']) await upload(owner, caseId, name, TEXT, on(2));
  await owner.delete(`/tasks/${task.id}`);
  assert.deepEqual(fileNames(await readAll(owner, `/cases/${caseId}/media?limit=2`)), fileNames(await list()));
  assert.deepEqual(
    (await list()).map((item) => item.taskId),
    Array(5).fill(null)
  );
});

test('only the uploader and admins edit or delete an item, and nobody does in an archived case', async () => {
  const { owner, ben, cleo, caseId, archive } = await setUp(server);
  const { id } = await upload(ben, caseId, 'a.txt', TEXT);
  await assert.rejects(cleo.patch(`/media/${id}`, { caption: 'Mine' }), { status: 403 });
  await assert.rejects(cleo.delete(`/media/${id}`), { status: 403 });
  await assert.rejects(cleo.put(`/media/${id}/content`, TEXT), { status: 403 });
  assert.equal((await ben.patch(`/media/${id}`, { caption: ' At noon ' })).caption, 'At noon');
  assert.equal((await owner.patch(`/media/${id}`, { caption: '' })).caption, null);
  await archive();
  await assert.rejects(owner.patch(`/media/${id}`, { caption: 'Late' }), { code: 'case_archived' });
  await assert.rejects(owner.delete(`/media/${id}`), { code: 'case_archived' });
  assert.deepEqual((await download(cleo, { id })).body, TEXT);
});

test("a caption that names the one it replaces does not overwrite a colleague's", async () => {
  const { owner, ben, caseId } = await setUp(server);
  const { id } = await upload(ben, caseId, 'a.txt', TEXT);
  const caption = (person, text, previous) => person.request('PATCH', `/media/${id}`, { caption: text, previous: { caption: previous } });
  assert.equal((await caption(owner, 'Valve', null)).status, 200);
  assert.equal((await caption(owner, 'Valve', null)).status, 200);
  const { status, body } = await caption(ben, 'Pipe', '');
  assert.deepEqual([status, body.current.caption], [409, 'Valve']);
  assert.equal((await caption(ben, 'Pipe', 'Valve')).body.data.caption, 'Pipe');
});

test('a case is found by file names and captions for as long as they stand, and the log tells each step', async () => {
  const { owner, caseId } = await setUp(server);
  const found = async (q) => (await owner.get(`/cases?q=${q}`)).flatMap(({ matchedIn }) => matchedIn);
  const { id } = await upload(owner, caseId, 'Válvula_north.txt', TEXT, { caption: 'Corroded' });
  assert.deepEqual([await found('valvula'), await found('corro')], [['media'], ['media']]);
  await owner.patch(`/media/${id}`, { caption: 'Replaced' });
  assert.deepEqual([await found('corro'), await found('replaced')], [[], ['media']]);
  await owner.delete(`/media/${id}`);
  assert.deepEqual(await found('valvula'), []);

  const [deleted, edited] = (await owner.get(`/cases/${caseId}/activity`)).map((entry) => describeActivity(entry, () => 'Olivia'));
  assert.equal(deleted.phrase, 'deleted “Válvula_north.txt”');
  assert.deepEqual(edited.changes, [{ label: 'Caption', from: 'Corroded', to: 'Replaced' }]);
  assert.equal((await owner.get(`/cases/${caseId}`)).version, 1);
});

test("the case's card shows its first photo, or else a document", async () => {
  const { owner, caseId } = await setUp(server);
  const add = async (...file) => withThumbnail(owner, await upload(owner, caseId, ...file));
  const cover = async () => (await owner.get('/cases'))[0].cover;
  const items = [await add('permit.pdf', pdf()), await add('first.jpg', await photo()), await add('second.jpg', await photo())];
  for (const item of [items[1], items[2], items[0]]) {
    const { mediaId, thumbnailUrl } = await cover();
    assert.deepEqual([mediaId, (await send(server, 'GET', thumbnailUrl)).status], [item.id, 200]);
    await owner.delete(`/media/${item.id}`);
  }
  assert.equal(await cover(), null);
});

test("deleting an item or its case for good removes the stored bytes, and no one else's", async () => {
  const { owner, caseId, storedObjects } = await setUp(server);
  const otherCase = await owner.post('/cases', { title: 'Roof' });
  const kept = await upload(owner, otherCase.id, 'kept.txt', TEXT);
  const keptObjects = await storedObjects();
  const picture = await withThumbnail(owner, await upload(owner, caseId, 'a.jpg', await photo()));
  await owner.delete(`/media/${picture.id}`);
  await owner.delete('/trash');
  const again = await upload(owner, caseId, 'same-id.txt', TEXT, { id: picture.id });
  await eventually(async () => (await storedObjects()).length === 2);
  assert.deepEqual((await download(owner, again)).body, TEXT);

  const unfinished = await startUpload(owner, caseId, 'half.txt', TEXT);
  await owner.put(`/media/${unfinished.id}/content`, TEXT.subarray(0, 5), { 'Content-Range': `bytes 0-4/${TEXT.length}` });
  await upload(owner, caseId, 'still-rendering.pdf', pdf());
  await owner.delete(`/cases/${caseId}`);
  await owner.delete('/trash');
  // A preview that was still being drawn is stored for a moment after the rest has gone.
  await eventually(async () => isDeepStrictEqual(await storedObjects(), keptObjects));
  assert.deepEqual((await download(owner, kept)).body, TEXT);
});

test('case editors manage folders, whose names differ by more than letter case', async () => {
  const { owner, ben, caseId, activity } = await setUp(server);
  const path = `/cases/${caseId}/folders`;
  const id = randomUUID();
  await assert.rejects(ben.post(path, { name: 'Before' }), { status: 403 });
  assert.deepEqual(await owner.post(path, { id, name: 'before' }), await owner.post(path, { id, name: 'before' }));
  await assert.rejects(owner.post(path, { name: ' BEFORE ' }), { status: 422, code: 'folder_name_taken' });
  await assert.rejects(ben.patch(`/folders/${id}`, { name: 'Mine' }), { status: 403 });
  await assert.rejects(ben.delete(`/folders/${id}`), { status: 403 });
  await owner.patch(`/folders/${id}`, { name: 'Before' });

  const addByName = (names) =>
    inOrganisation(owner.member.orgId, () =>
      addFolders(
        caseId,
        names.map((name) => ({ name }))
      )
    );
  await addByName(['Permits', 'before', 'After', 'after']);
  assert.deepEqual(
    (await ben.get(path)).map(({ name }) => name),
    ['Before', 'Permits', 'After']
  );
  await assert.rejects(owner.patch(`/folders/${id}`, { name: 'after' }), { code: 'folder_name_taken' });
  await assert.rejects(addByName(Array.from({ length: 98 }, (_, number) => `Unit ${number}`)), { code: 'too_many_folders' });
  assert.deepEqual(await activity(), ['case_created', 'folder_created', 'folder_renamed']);
});

test('items move together or not at all, only within their case, and outlast their folder', async () => {
  const { owner, ben, cleo, caseId, list, activity } = await setUp(server);
  const otherCase = await owner.post('/cases', { title: 'Roof' });
  const elsewhere = await owner.post(`/cases/${otherCase.id}/folders`, { name: 'Before' });
  const folder = await owner.post(`/cases/${caseId}/folders`, { name: 'Before' });
  const [ofBen, ofCleo] = [await upload(ben, caseId, 'ben.txt', TEXT), await upload(cleo, caseId, 'cleo.txt', TEXT)];
  const stranger = await upload(ben, otherCase.id, 'other.txt', TEXT);
  const move = (person, items, folderId) => person.post(`/cases/${caseId}/media/move`, { mediaIds: items.map(({ id }) => id), folderId });

  await assert.rejects(move(ben, [ofBen, ofCleo], folder.id), { status: 403 });
  await assert.rejects(move(ben, [ofBen], elsewhere.id), { status: 400 });
  await assert.rejects(ben.patch(`/media/${ofBen.id}`, { folderId: elsewhere.id }), { status: 400 });
  await assert.rejects(ben.patch(`/media/${ofBen.id}`, { taskId: randomUUID() }), { status: 400 });
  assert.deepEqual(await move(ben, [ofBen], folder.id), { movedIds: [ofBen.id] });
  assert.deepEqual(await move(owner, [ofBen, ofCleo, stranger], folder.id), { movedIds: [ofCleo.id] });
  assert.equal((await ben.get(`/cases/${caseId}/folders`))[0].itemCount, 2);

  await owner.delete(`/folders/${folder.id}`);
  assert.equal((await list('folderId=none')).length, 2);
  assert.deepEqual((await activity()).slice(-3), ['media_moved', 'media_moved', 'folder_deleted']);
});
