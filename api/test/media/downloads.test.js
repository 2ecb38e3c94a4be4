import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import contentDisposition from 'content-disposition';
import fc from 'fast-check';
import sharp from 'sharp';
import { inOrganisation } from '../../src/db/scope.js';
import { OverLimit } from '../../src/gateways/renderer/limits.js';
import { MediaItem } from '../../src/models/mediaItem.js';
import { openVariantForClients } from '../../src/services/media/downloads.js';
import { fileStore, keyOfPart, renderers } from '../../src/services/media/files.js';
import { makePreviews, resumePreparing } from '../../src/services/media/previews.js';
import { send } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';
import { download, prepared, upload, withThumbnail } from '../support/uploads.js';
import { drawing, heic, pdf, photo, quarters, turnedPhoto, twoPagePdf, video } from './samples.js';
import { setUp } from './setUp.js';

const server = await startTestServer();
const { owner, ben, caseId } = await setUp(server, { timeZone: 'Pacific/Auckland' });
const add = (fileName, bytes, fields) => upload(ben, caseId, fileName, bytes, fields);
const addPicture = async (...file) => withThumbnail(owner, await add(...file));
const open = (url, headers) => send(server, 'GET', url, undefined, headers);
const stored = ({ id, orgId }) => inOrganisation(orgId, () => MediaItem.get(id));

test('organisations take turns at the renderer', async (t) => {
  const other = await setUp(server);
  const { run } = renderers.quick;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const runs = t.mock.method(renderers.quick, 'run', (...work) => held.then(() => run(...work)));
  const [png, jpeg] = [
    await sharp(await photo())
      .png()
      .toBuffer(),
    await photo(),
  ];
  const items = [];
  for (let count = 0; count < 4; count++) items.push([owner, await add('many.png', png)]);
  for (let count = 0; count < 2; count++) items.push([other.owner, await upload(other.owner, other.caseId, 'few.jpg', jpeg)]);
  release();
  for (const each of items) await withThumbnail(...each);
  assert.equal(runs.mock.calls.map((call) => call.arguments[1].mimeType.slice(6)).join(), 'png,jpeg,png,jpeg,png,png');
});

test('a photo that outgrows the quick renderer gets its picture from the slow one', async (t) => {
  t.mock.method(renderers.quick, 'run', () => Promise.reject(new OverLimit()));
  assert.equal((await addPicture('large.jpg', await photo())).width, 120);
});

test('all eight orientations are upright in the thumbnail and the preview', async () => {
  for (let orientation = 1; orientation <= 8; orientation++) {
    const item = await addPicture(`${orientation}.jpg`, await turnedPhoto(orientation));
    assert.deepEqual([item.width, item.height], [120, 80]);
    for (const url of [item.thumbnailUrl, item.previewUrl])
      assert.equal(await quarters((await open(url)).body), 'rbbb', `orientation ${orientation}`);
  }
});

test('an iPhone photo is shown as JPEG, and its original is kept', async () => {
  const bytes = await heic();
  const item = await addPicture('IMG_1.jpg', bytes, { mimeType: 'image/jpg' });
  const { headers, body } = await open(item.previewUrl);
  assert.deepEqual([item.mimeType, headers.get('Content-Type'), await quarters(body)], ['image/heic', 'image/jpeg', 'rbbb']);
  assert.deepEqual((await download(owner, item)).body, bytes);
  assert.equal(item.capturedAt, '2026-07-19T21:30:00.000Z');
});

test("a photo is dated by the app, else by its camera in the organisation's zone, else by its upload", async () => {
  const capturedAt = async (exif, fields) => (await addPicture('a.jpg', await photo(exif), fields)).capturedAt;
  const monday = { DateTimeOriginal: '2025:07:21 09:30:00' };
  assert.equal(await capturedAt(monday, { capturedAt: '2025-07-21T08:00:00+02:00' }), '2025-07-21T06:00:00.000Z');
  assert.equal(await capturedAt({ ...monday, OffsetTimeOriginal: '-07:00' }), '2025-07-21T16:30:00.000Z');
  assert.equal(await capturedAt(monday), '2025-07-20T21:30:00.000Z');
  for (const DateTimeOriginal of ['0000:00:00 00:00:00', '2025:02:30 09:30:00', '2999:01:01 00:00:00', 'unknown']) {
    const before = new Date().toISOString();
    const time = await capturedAt({ DateTimeOriginal });
    assert.ok(before <= time && time <= new Date().toISOString(), DateTimeOriginal);
  }
});

test('pictures carry no metadata, and an outsider gets one in place of an original image', async () => {
  const item = await addPicture('site.jpeg', await photo());
  const record = await stored(item);
  const shared = await inOrganisation(item.orgId, () => openVariantForClients(record, 'original'));
  assert.ok((await sharp((await download(owner, item)).body).metadata()).exif);
  for (const bytes of [(await open(item.thumbnailUrl)).body, (await open(item.previewUrl)).body, await buffer(shared.read())]) {
    const { exif, xmp, iptc } = await sharp(bytes).metadata();
    assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
  }
});

test('a damaged photo is kept without a picture, and making pictures twice changes nothing', async () => {
  const damaged = (await photo()).subarray(0, -100);
  const [broken, whole] = [await add('damaged.jpg', damaged), await addPicture('whole.jpg', await photo())];
  for (const { id, orgId } of [broken, whole]) await makePreviews('quick', { orgId, mediaId: id });
  assert.equal((await owner.get(`/media/${broken.id}`)).thumbnailKey, null);
  assert.equal((await owner.get(`/media/${whole.id}`)).thumbnailKey, whole.thumbnailKey);
  await assert.rejects(download(owner, broken, 'thumbnail'), { status: 404, code: 'variant_missing' });
  assert.deepEqual((await download(owner, broken)).body, damaged);
});

test('a PDF is read page by page', async () => {
  const item = await addPicture('permit.pdf', twoPagePdf());
  const pageOf = async (page) => (await open((await owner.get(`/media/${item.id}/page-url?page=${page}`)).url)).body;
  assert.deepEqual([item.pageCount, await quarters(await pageOf(1)), await quarters(await pageOf(2))], [2, 'rbbb', 'bbbr']);
  await assert.rejects(pageOf(3), { status: 404, code: 'page_missing' });
});

test('a video takes its thumbnail from the first frame that a device sends, and keeps its date', async () => {
  const item = await add('leak.mp4', video(2000));
  const sendFrame = async (bytes, { id } = item) => owner.put(`/media/${id}/frame`, { jpeg: bytes.toString('base64') });
  await assert.rejects(sendFrame(Buffer.from('no picture')), { status: 400 });
  await assert.rejects(sendFrame(await photo(), await add('notes.txt', Buffer.from('text'))), { status: 400 });
  const framed = await sendFrame(await photo({ DateTimeOriginal: '2020:01:01 10:00:00' }));
  assert.deepEqual([await quarters((await open(framed.thumbnailUrl)).body), framed.capturedAt], ['rbbb', item.capturedAt]);
  assert.equal((await sendFrame(await turnedPhoto(3))).thumbnailKey, framed.thumbnailKey);
});

test('files that an upgrade leaves to prepare get their turn', async () => {
  const before = await addPicture('old.pdf', twoPagePdf());
  await inOrganisation(before.orgId, () => MediaItem.updateWhere({ preparing: true, pageCount: null }, { where: { id: before.id } }));
  await resumePreparing();
  const after = await prepared(owner, before);
  assert.deepEqual([after.pageCount, await quarters((await open(after.previewUrl)).body)], [2, 'rbbb']);
});

test('a file comes back with its name and its bytes', async () => {
  for (const name of ['Протокол "B2".pdf', 'Válvula; 100%.pdf', '報告 🔧.pdf']) {
    const item = await add(name, pdf());
    const { headers, body } = await download(owner, item);
    assert.deepEqual([item.fileName, contentDisposition.parse(headers.get('Content-Disposition')).parameters.filename, body], [name, name, pdf()]);
  }
  const { headers } = await download(owner, await add('../a\r\nSet-Cookie: \ud800.pdf', pdf()));
  assert.equal(contentDisposition.parse(headers.get('Content-Disposition')).parameters.filename, '.._a__Set-Cookie: \ufffd.pdf');
});

test('an upload is never shown inline, so it cannot run script here', async () => {
  const script = '<script>alert(1)</script>';
  for (const item of [await add('plan.svg', drawing(script)), await add('page.html', Buffer.from(script))]) {
    const { headers } = await download(owner, item);
    assert.match(headers.get('Content-Disposition'), /^attachment/);
    assert.match(headers.get('Content-Security-Policy'), /default-src 'none'/);
    assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  }
});

test('any byte range is served as asked', async () => {
  const bytes = video(2_500_000);
  const { url } = await owner.get(`/media/${(await add('leak.mp4', bytes)).id}/download-url`);
  const last = bytes.length - 1;
  const position = fc.oneof(fc.nat(last), fc.constantFrom(0, 65_535, 65_536, last));
  const ranges = fc.oneof(
    fc.tuple(position, fc.nat(1_500_000)).map(([start, more]) => [`${start}-${start + more}`, start, Math.min(start + more, last)]),
    position.map((start) => [`${start}-`, start, last]),
    position.map((start) => [`-${bytes.length - start}`, start, last])
  );
  const property = fc.asyncProperty(ranges, async ([range, start, end]) => {
    const { status, headers, body } = await open(url, { Range: `bytes=${range}` });
    assert.deepEqual([status, headers.get('Content-Range')], [206, `bytes ${start}-${end}/${bytes.length}`]);
    assert.ok(body.equals(bytes.subarray(start, end + 1)));
  });
  await fc.assert(property, { seed: 20_260_720, numRuns: 40 });

  const outside = await open(url, { Range: `bytes=${bytes.length}-` });
  assert.deepEqual([outside.status, outside.headers.get('Content-Range')], [416, `bytes */${bytes.length}`]);
  for (const Range of ['nonsense', 'bytes=0-1,500-600', 'lines=0-1', 'bytes=-9999999'])
    assert.ok((await open(url, { Range })).body.equals(bytes), Range);
  assert.equal((await send(server, 'HEAD', url)).headers.get('Content-Length'), String(bytes.length));
});

test('a stored file is sealed, and one that was tampered with is never served as if whole', async (t) => {
  const faults = t.mock.method(console, 'error', () => {});
  const item = await add('log.txt', Buffer.from('Pressure is falling. '.repeat(120_000)));
  const record = await stored(item);
  const [first, second] = record.parts.original.map((part) => keyOfPart(record, part));
  assert.ok(!(await fileStore().get(first)).includes('Pressure'));

  await fileStore().put(second, await fileStore().get(first));
  await assert.rejects(download(owner, item), /terminated/);
  await fileStore().remove(first);
  const { status, body } = await download(owner, item);
  assert.deepEqual([status, body.error.code, faults.mock.callCount()], [500, 'file_damaged', 2]);
});

test('a signed address opens one variant of one item, for five minutes, while the session lasts', async () => {
  const [item, other] = [await addPicture('a.jpg', await photo()), await addPicture('b.jpg', await photo())];
  for (const url of [item.thumbnailUrl.replace(item.id, other.id), item.thumbnailUrl.replace('thumbnail', 'original')]) {
    assert.equal((await open(url)).status, 403);
  }
  const { url: ofBen } = await ben.get(`/media/${item.id}/download-url`);
  await ben.post('/auth/sign-out');
  assert.equal((await open(ofBen)).status, 401);
  server.moveClock(4 * 60_000);
  assert.equal((await open(item.thumbnailUrl)).status, 200);
  server.moveClock(60_000);
  assert.equal((await open(item.thumbnailUrl)).status, 403);
});
