import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { mediaErrors } from '@teamcase/domain/media';
import { fileStore } from '../../src/services/media/files.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';
import { download, startUpload, upload } from '../support/uploads.js';
import { photo, program, video } from './samples.js';
import { setUp } from './setUp.js';

const server = await startTestServer();
const MB = 1024 * 1024;
const DAY = 24 * 3600_000;

const sendPart = (person, { id }, bytes, start, end = bytes.length) =>
  person.put(`/media/${id}/content`, bytes.subarray(start, end), { 'Content-Range': `bytes ${start}-${end - 1}/${bytes.length}` });

/** A PUT whose body the test writes bit by bit. */
function openPut(person, { id }, headers) {
  const request = http.request(`${server.url}/media/${id}/content`, { method: 'PUT', headers: { ...person.headers(), ...headers } });
  const reply = once(request, 'response')
    .then(([response]) => json(response))
    .catch(() => 'cut off');
  return { request, reply, write: (bytes) => new Promise((resolve) => request.write(bytes, resolve)) };
}

const received = (person, { id }, count) => eventually(async () => (await person.get(`/media/${id}`)).receivedBytes >= count);
const comesBack = async (person, item, bytes) => assert.ok((await download(person, item)).body.equals(bytes));

test('a file sent in parts shows to others only once it is whole', async () => {
  const { owner, ben, caseId, list } = await setUp(server);
  const bytes = video(3 * MB);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  const partial = await sendPart(ben, item, bytes, 0, 1_500_001);
  assert.deepEqual([item.state, partial.state, partial.receivedBytes], ['queued', 'uploading', 1_500_001]);
  assert.deepEqual(await list(), []);
  await assert.rejects(owner.get(`/media/${item.id}`), { status: 404 });
  await assert.rejects(sendPart(owner, item, bytes, 1_500_001), { status: 404 });
  await assert.rejects(download(ben, item), { status: 404 });
  await assert.rejects(sendPart(ben, item, bytes, 2 * MB), { code: 'upload_gap', message: /has 1500001 bytes/ });

  assert.equal((await sendPart(ben, item, bytes, 1_000_000)).state, 'ready');
  const [{ kind, mimeType, sizeBytes, uploadedBy }] = await list();
  assert.deepEqual([kind, mimeType, sizeBytes, uploadedBy], ['video', 'video/mp4', 3 * MB, ben.id]);
  await comesBack(owner, item, bytes);
});

test('a retry after a lost reply leaves one item and one activity entry', async () => {
  const { ben, cleo, caseId, list, activity, archive } = await setUp(server);
  const [id, bytes] = [randomUUID(), await photo()];
  await upload(ben, caseId, 'valve.jpg', bytes, { id });
  assert.equal((await upload(ben, caseId, 'valve.jpg', bytes, { id })).state, 'ready');
  assert.equal((await list()).length, 1);
  assert.deepEqual(await activity(), ['case_created', 'media_added']);
  await assert.rejects(upload(cleo, caseId, 'valve.jpg', bytes, { id }), { code: 'id_in_use' });
  await archive();
  assert.equal((await upload(ben, caseId, 'valve.jpg', bytes, { id })).state, 'ready');
});

test('several requests that send one file at once store it once', async () => {
  const { ben, caseId, activity, storedObjects } = await setUp(server);
  const bytes = video(5 * MB);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  const replies = await Promise.all([bytes.length, 3_000_003, bytes.length, 70_007, bytes.length].map((end) => sendPart(ben, item, bytes, 0, end)));
  assert.deepEqual([replies[0].state, replies[2].state, replies[4].state], ['ready', 'ready', 'ready']);
  await comesBack(ben, item, bytes);
  assert.deepEqual(await activity(), ['case_created', 'media_added']);
  const stored = (await storedObjects()).reduce((sum, object) => sum + Number(object.split(' ')[1]), 0);
  assert.ok(stored < bytes.length * 1.001);
});

test('a broken connection keeps the bytes that arrived', async () => {
  const { ben, caseId } = await setUp(server);
  const bytes = video(3 * MB);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  const put = openPut(ben, item, { 'Content-Length': bytes.length });
  await put.write(bytes.subarray(0, 1.5 * MB));
  await received(ben, item, MB);
  put.request.socket.end();
  await received(ben, item, 1.5 * MB);
  await sendPart(ben, item, bytes, 1.5 * MB);
  await comesBack(ben, item, bytes);
});

test('a slow upload is stored as it trickles in, and outlives its access token', async () => {
  const { ben, caseId } = await setUp(server);
  const bytes = video(200_000);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  const put = openPut(ben, item, { 'Content-Length': bytes.length });
  await put.write(bytes.subarray(0, 100_000));
  await received(ben, item, 100_000);
  server.moveClock(40 * 60_000);
  put.request.end(bytes.subarray(100_000));
  assert.equal((await put.reply).data.state, 'ready');
  await comesBack(ben, item, bytes);
});

test('a retry overtakes a request that has gone silent', async () => {
  const { ben, caseId, activity } = await setUp(server);
  const bytes = video(2 * MB);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  const silent = openPut(ben, item, { 'Content-Length': bytes.length });
  await silent.write(bytes.subarray(0, 1.5 * MB));
  await received(ben, item, MB);
  assert.equal((await sendPart(ben, item, bytes, MB)).state, 'ready');
  silent.request.end(bytes.subarray(1.5 * MB));
  assert.equal((await silent.reply).data.state, 'ready');
  await comesBack(ben, item, bytes);
  assert.deepEqual(await activity(), ['case_created', 'media_added']);
});

test('a request that outlives its cancelled upload adds nothing to a new file with the same id', async () => {
  const { ben, caseId } = await setUp(server);
  const [old, bytes] = [video(2 * MB), video(2 * MB)];
  const item = await startUpload(ben, caseId, 'old.mp4', old);
  const stale = openPut(ben, item, { 'Content-Length': old.length });
  await stale.write(old.subarray(0, 1.5 * MB));
  await received(ben, item, MB);
  await ben.delete(`/media/${item.id}`);
  await sendPart(ben, await startUpload(ben, caseId, 'new.mp4', bytes, { id: item.id }), bytes, 0, 1.5 * MB);
  stale.request.end(old.subarray(1.5 * MB));
  assert.equal((await stale.reply).error.code, 'not_found');
  await sendPart(ben, item, bytes, 1.5 * MB);
  await comesBack(ben, item, bytes);
});

test('bytes that do not fit the announcement never complete a file', async () => {
  const { ben, caseId, list } = await setUp(server);
  const bytes = video(1000);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  const put = (body, headers) => ben.put(`/media/${item.id}/content`, body, headers);
  for (const size of [999, 1001]) {
    await assert.rejects(put(video(size)), { status: 400, code: 'upload_size_mismatch' });
    const unannounced = openPut(ben, item, { 'Transfer-Encoding': 'chunked' });
    unannounced.request.end(Buffer.concat([bytes, bytes], size));
    assert.equal((await unannounced.reply).error.code, 'upload_size_mismatch');
  }
  for (const range of ['bytes 0-999/2000', 'bytes 0-1000/1000', 'bytes 5-1/1000', 'bytes */1000', 'bytes 0-9/1000', 'nonsense']) {
    await assert.rejects(put(bytes, { 'Content-Range': range }), { status: 400 }, range);
  }
  await assert.rejects(put(video(1000)), { status: 422, code: 'upload_changed' });
  assert.deepEqual(await list(), []);
});

test('a file that is too large, empty or of another type is refused, by its name or by its content', async () => {
  const { ben, caseId, list, storedObjects } = await setUp(server);
  await assert.rejects(startUpload(ben, caseId, 'long.mp4', { length: 50 * MB + 1 }), { status: 413 });
  await assert.rejects(startUpload(ben, caseId, 'empty.txt', ''), { status: 400, message: /empty/ });
  await assert.rejects(startUpload(ben, caseId, 'all.zip', 'PK'), { status: 415 });
  const id = randomUUID();
  await assert.rejects(upload(ben, caseId, 'photo.jpg', Buffer.concat([program()], 2 * MB), { id }), {
    status: 415,
    code: 'file_content_not_allowed',
  });
  assert.equal((await ben.get(`/media/${id}`)).state, 'failed');
  assert.deepEqual(await list(), []);
  await eventually(async () => (await storedObjects()).length === 0);
});

test('a failing file store gives a 503 that reaches the sender, and the retry completes', async (t) => {
  const { ben, caseId } = await setUp(server);
  const bytes = video(8 * MB);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  t.mock.method(console, 'error', () => {});
  t.mock.method(fileStore(), 'put').mock.mockImplementationOnce(() => Promise.reject(mediaErrors.storageUnavailable()), 1);
  await assert.rejects(sendPart(ben, item, bytes, 0), { status: 503, code: 'storage_unavailable' });
  await sendPart(ben, item, bytes, (await ben.get(`/media/${item.id}`)).receivedBytes);
  await comesBack(ben, item, bytes);
});

test('a file still arrives when its folder and task were deleted while it waited', async () => {
  const { owner, ben, caseId } = await setUp(server);
  const folder = await owner.post(`/cases/${caseId}/folders`, { name: 'Before' });
  const item = await startUpload(ben, caseId, 'a.txt', 'a', { folderId: folder.id, taskId: randomUUID() });
  await owner.delete(`/folders/${folder.id}`);
  const { state, folderId, taskId } = await sendPart(ben, item, Buffer.from('a'), 0);
  assert.deepEqual([state, folderId, taskId], ['ready', null, null]);
});

test('an archived case takes no more bytes, and the upload can still be cancelled', async () => {
  const { ben, caseId, archive, storedObjects } = await setUp(server);
  const bytes = video(1000);
  const item = await startUpload(ben, caseId, 'leak.mp4', bytes);
  await sendPart(ben, item, bytes, 0, 500);
  await archive();
  await assert.rejects(sendPart(ben, item, bytes, 500), { code: 'case_archived' });
  await assert.rejects(startUpload(ben, caseId, 'more.mp4', bytes), { code: 'case_archived' });
  await ben.delete(`/media/${item.id}`);
  await eventually(async () => (await storedObjects()).length === 0);
});

test('an upload is purged seven days after its last byte, and finished files stay', async () => {
  const { ben, caseId, storedObjects } = await setUp(server);
  const bytes = video(1000);
  const finished = await upload(ben, caseId, 'finished.mp4', bytes);
  const [abandoned, resumed] = [await startUpload(ben, caseId, 'abandoned.mp4', bytes), await startUpload(ben, caseId, 'resumed.mp4', bytes)];
  await sendPart(ben, abandoned, bytes, 0, 500);
  server.moveClock(6 * DAY);
  await sendPart(ben, resumed, bytes, 0, 500);
  server.moveClock(2 * DAY);
  await eventually(async () => (await storedObjects()).length === 2);
  await assert.rejects(ben.get(`/media/${abandoned.id}`), { status: 404 });
  await sendPart(ben, resumed, bytes, 500);
  for (const item of [finished, resumed]) await comesBack(ben, item, bytes);
});
