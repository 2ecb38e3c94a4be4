import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mediaErrors } from '@teamcase/domain/media';
import sharp from 'sharp';
import { inOrganisation } from '../../src/db/scope.js';
import { MediaItem } from '../../src/models/mediaItem.js';
import { openList } from '../../src/services/exports/lists.js';
import { EXPORT_PAGE } from '../../src/services/handover/pagesOf.js';
import { fileStore, keyOfPart } from '../../src/services/media/files.js';
import { enterAsMember, readAccessToken } from '../../src/services/accounts/sessions.js';
import { heic, locatedVideo, photo, quarters, video } from '../media/samples.js';
import { setUp } from '../media/setUp.js';
import { startTestServer } from '../support/testServer.js';
import { unzip } from '../support/unzip.js';
import { upload, withThumbnail } from '../support/uploads.js';
import { bytesAt, fetchSigned, linksIn, picturesIn, visit } from './pages.js';

const server = await startTestServer();

const linesOf = ({ text }) => text.split('\r\n').slice(0, -1);

test('the ZIP holds the report, the originals in their folders, and the data', async () => {
  const { owner, ben, caseId } = await setUp(server);
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Dry the floor', notes: 'Door code 4711', assigneeMemberId: ben.id });
  const folder = await owner.post(`/cases/${caseId}/folders`, { name: '../Before #1' });
  const [original, clip] = [await photo(), await locatedVideo('mp4', { frameBytes: 2_500_000, filmedAt: 0 })];
  await withThumbnail(owner, await upload(owner, caseId, 'Valve 100%.jpg', original, { folderId: folder.id, taskId: task.id }));
  await upload(owner, caseId, 'clip.mp4', clip);
  for (const name of ['../../Notes.txt', 'Read.txt', 'READ.TXT']) await upload(owner, caseId, name, Buffer.from(name));

  const { body, headers } = await fetchSigned(ben, `/cases/${caseId}/zip-url`);
  assert.equal(headers.get('Content-Disposition'), 'attachment; filename="C-0001-internal.zip"');
  const zip = unzip(body);
  const paths = ['files/_Before #1/Valve 100%.jpg', 'files/clip.mp4', 'files/_.._Notes.txt', 'files/Read.txt', 'files/READ (2).TXT'];
  assert.deepEqual([...zip.keys()], [...paths, 'report.pdf', 'report.html', 'case.json', 'activity.json']);
  assert.deepEqual([zip.get(paths[0]), zip.get(paths[1]), zip.get(paths[4]).toString()], [original, clip, 'READ.TXT']);

  const data = JSON.parse(zip.get('case.json'));
  assert.deepEqual([data.formatVersion, data.case.refCode, data.tasks[0].assignee, data.tasks[0].notes], [1, 'C-0001', 'Ben', 'Door code 4711']);
  assert.deepEqual([data.files[2].fileName, data.files[2].path], ['../../Notes.txt', paths[2]]);
  const log = JSON.parse(zip.get('activity.json'));
  assert.equal(log.at(-1).type, 'case_created');
  const { text, changes } = log.find(({ type }) => type === 'task_assigned');
  assert.deepEqual([text, changes], ['Olivia assigned “Dry the floor” to Ben', [{ label: 'Assignee', from: 'Nobody', to: 'Ben' }]]);

  const report = zip.get('report.html').toString();
  assert.deepEqual(linksIn(report).map(decodeURIComponent), paths);
  assert.equal(await quarters(await bytesAt(picturesIn(report)[0])), 'rbbb');

  const forClient = unzip((await fetchSigned(ben, `/cases/${caseId}/zip-url?audience=client`)).body);
  assert.deepEqual([...forClient.keys()], [...paths, 'report.pdf', 'report.html', 'case.json']);
  assert.equal((await sharp(forClient.get(paths[0])).metadata()).exif, undefined);
  for (const name of ['report.html', 'case.json']) assert.doesNotMatch(forClient.get(name).toString(), /Door code|@example\.com/);
});

test("a client's ZIP waits for pictures that are still being made, and describes the copies that it holds", async () => {
  const { owner, caseId } = await setUp(server);
  for (const number of [1, 2, 3, 4]) await upload(owner, caseId, `IMG_${number}.heic`, await heic());
  const zip = unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url?audience=client`)).body);
  assert.deepEqual(
    JSON.parse(zip.get('case.json'))
      .files.map(({ fileName, mimeType, sizeBytes }) => [fileName, mimeType, sizeBytes])
      .sort(),
    [1, 2, 3, 4].map((number) => [`IMG_${number}.jpg`, 'image/jpeg', zip.get(`files/IMG_${number}.jpg`).length])
  );
});

test('a file from before 1970, as a camera with a reset clock makes, goes into the ZIP', async () => {
  const { owner, caseId } = await setUp(server);
  await upload(owner, caseId, 'old.txt', Buffer.from('old'), { capturedAt: '1970-01-01T00:00:00+01:00' });
  assert.equal(
    unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url`)).body)
      .get('files/old.txt')
      .toString(),
    'old'
  );
});

test('a ZIP goes on without files that the store has lost or damaged, and lists them', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { owner, caseId } = await setUp(server);
  const stored = ({ id }) => inOrganisation(owner.member.orgId, () => MediaItem.get(id));
  const large = video(9_000_000);
  const lost = await stored(await withThumbnail(owner, await upload(owner, caseId, 'lost.jpg', await photo())));
  const damaged = await stored(await upload(owner, caseId, 'damaged.mp4', large));
  await upload(owner, caseId, 'whole.mp4', large);
  await fileStore().remove(lost.storageKey);
  await fileStore().put(keyOfPart(damaged, damaged.parts.original.at(-1)), Buffer.from('rot'));

  const zip = unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url`)).body);
  assert.deepEqual([...zip.keys()], ['files/whole.mp4', 'report.pdf', 'report.html', 'case.json', 'activity.json', 'MISSING FILES.txt']);
  assert(zip.get('files/whole.mp4').equals(large));
  assert.deepEqual(String(zip.get('MISSING FILES.txt')).split('\r\n').slice(2, -1), ['files/lost.jpg', 'files/damaged.mp4']);
  assert.deepEqual(linksIn(String(zip.get('report.html'))), ['files/whole.mp4']);
});

test('a download that fails half-way ends in an error', async (t) => {
  const faults = t.mock.method(console, 'error', () => {});
  const { owner, caseId } = await setUp(server);
  for (const name of ['first.mp4', 'second.mp4']) await upload(owner, caseId, name, video(100_000));
  t.mock.method(fileStore(), 'get').mock.mockImplementationOnce(() => Promise.reject(mediaErrors.storageUnavailable()), 1);

  const { url } = await owner.get(`/cases/${caseId}/zip-url`);
  await assert.rejects(visit(url));
  assert.match(faults.mock.calls[0].arguments[0], /^Fault during GET \/cases\/:id\/zip/);
});

test('the case list as CSV follows the filters, and what was typed stays text', async () => {
  const { owner, ben } = await setUp(server, { timeZone: 'Asia/Kolkata' });
  const description = 'Line one\nsaid "two", then; three';
  const { createdAt } = await ben.post('/cases', { title: '=1+1', description, locationText: '@Válvula', externalRef: '-5', status: 'on_hold' });
  await ben.post('/cases', { title: "L'été & 100% + more" });

  const reply = await fetchSigned(owner, '/cases/csv-url?status=on_hold');
  assert.equal(reply.headers.get('Content-Type'), 'text/csv; charset=utf-8');
  const time = new Date(Date.parse(createdAt) + 5.5 * 3600_000).toISOString().slice(0, 16).replace('T', ' ');
  assert.deepEqual(linesOf(reply), [
    '\ufeffReference,Title,Status,Urgent,Owner,Location,Customer or site reference,Open tasks,Next due date,Created (Asia/Kolkata),Updated (Asia/Kolkata),Description,Closed (Asia/Kolkata),Days to close,Findings',
    `C-0002,'=1+1,On hold,No,Ben,'@Válvula,'-5,0,,${time},${time},"Line one\nsaid ""two"", then; three",,,0`,
  ]);

  const references = async (filter) => linesOf(await fetchSigned(owner, `/cases/csv-url?${filter}`)).map((line) => line.slice(0, 6));
  assert.deepEqual((await references('')).slice(1), ['C-0003', 'C-0002', 'C-0001']);
  assert.deepEqual((await references('mine=true')).slice(1), ['C-0001']);
  assert.deepEqual((await references(`q=${encodeURIComponent("l'été & 100%")}`)).slice(1), ['C-0003']);
  assert.equal((await references('q=nothing')).length, 1);
});

test('the task list as CSV holds the open tasks that the filter names', async () => {
  const { owner, ben, caseId } = await setUp(server);
  const add = (fields) => owner.post(`/cases/${caseId}/tasks`, { assigneeMemberId: ben.id, ...fields });
  await add({ title: 'Undated' });
  await add({ title: '+49 30 1234', dueDate: '2031-07-20', urgent: true });
  await add({ title: 'Finished', status: 'done' });
  await add({ title: "Nobody's", assigneeMemberId: null });
  const [, ...rows] = linesOf(await fetchSigned(ben, '/tasks/csv-url?assignee=me'));
  assert.deepEqual(
    rows.map((row) => row.split(',').slice(0, 7).join()),
    ["C-0001,Pump room leak,'+49 30 1234,To do,Yes,Ben,2031-07-20", 'C-0001,Pump room leak,Undated,To do,No,Ben,']
  );
});

test('a record that is edited between two pages is exported exactly once', async () => {
  const { owner, caseId } = await setUp(server);
  const many = (create) => Promise.all(Array.from({ length: EXPORT_PAGE + 5 }, (_, index) => create({ title: `Number ${index}.` })));
  const cases = await many((fields) => owner.post('/cases', fields));
  const tasks = await many((fields) => owner.post(`/cases/${caseId}/tasks`, fields));

  for (const [records, path, change] of [
    [cases, 'cases', { urgent: true }],
    [tasks, 'tasks', { dueDate: '2020-01-01' }],
  ]) {
    const { chunks } = await openList((work) => enterAsMember(readAccessToken(owner.accessToken), work, { readOnly: true }), path, 'csv', {});
    let text = (await chunks.next()).value + (await chunks.next()).value;
    const waiting = records.find(({ title }) => !text.includes(title));
    await owner.patch(`/${path}/${waiting.id}`, { version: 1, ...change });
    for await (const chunk of chunks) text += chunk;
    assert.deepEqual(text.match(/Number \d+\./g).sort(), records.map(({ title }) => title).sort());
  }
});

test('a report needs nothing from the server once it is open, and its address is for one audience and five minutes', async () => {
  const { owner, caseId } = await setUp(server);
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Dry the floor', notes: 'Door code 4711 <img src="picture:x">' });
  await withThumbnail(owner, await upload(owner, caseId, 'valve.jpg', await photo(), { caption: 'The valve' }));
  assert.match((await fetchSigned(owner, `/cases/${caseId}/report-url`)).text, /Internal report[^]*Door code 4711 &lt;img[^]*The valve/);

  const { url } = await owner.get(`/cases/${caseId}/report-url?audience=client`);
  const { text } = await visit(url);
  assert.doesNotMatch(text, /Door code|Internal|signature=|http:/);
  assert.match(picturesIn(text).join(), /^data:image\/jpeg;base64,[\w+/=]+$/);
  assert.equal((await visit(url.replace('audience=client', 'audience=team'))).status, 403);

  server.moveClock(5 * 60_000);
  const reloaded = await visit(url, 'GET', { Accept: 'text/html' });
  assert.equal(reloaded.status, 403);
  assert.match(reloaded.text, /<h1>This address has expired/);
});
