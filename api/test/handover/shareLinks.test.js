import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import sharp from 'sharp';
import { asSystem, query } from '../../src/db/scope.js';
import { sql } from '../../src/db/sql.js';
import { FRAME, heic, locatedVideo, photo, PLACE, quarters, turnedPhoto, video, VIDEO_ENDINGS } from '../media/samples.js';
import { setUp } from '../media/setUp.js';
import { readAll, send } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';
import { unzip } from '../support/unzip.js';
import { download, prepared, startUpload, upload, withThumbnail } from '../support/uploads.js';
import { bytesAt, fetchSigned, linksIn, picturesIn, visit } from './pages.js';

const server = await startTestServer();
const HOUR = 3600_000;

const share = (person, caseId, values) => person.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia: true, ...values });
const addPhoto = async (person, caseId, fileName, bytes, fields) => withThumbnail(person, await upload(person, caseId, fileName, bytes, fields));

test('a link has 32 random bytes that are given once and never stored', async () => {
  const { owner, caseId, activity } = await setUp(server);
  const { url, ...link } = await share(owner, caseId);
  const token = url.split('/').at(-1);
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.deepEqual(await owner.get(`/cases/${caseId}/share-links`), [link]);
  assert.equal(link.tokenHash, undefined);
  assert.ok(!JSON.stringify(await asSystem(() => query(sql`SELECT * FROM share_links`))).includes(token));
  assert.deepEqual(await activity(), ['case_created', 'link_created']);
});

test('repeating a request with its retry key gives the same link, and stores neither key nor token', async () => {
  const { owner, caseId, activity } = await setUp(server);
  const retryKey = randomUUID();
  const [link, again] = await Promise.all([share(owner, caseId, { retryKey }), share(owner, caseId, { retryKey })]);
  assert.deepEqual([again.id, again.url], [link.id, link.url]);
  assert.equal((await send(server, 'GET', link.url)).status, 200);
  assert.deepEqual(await activity(), ['case_created', 'link_created']);

  const token = link.url.split('/').at(-1);
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.doesNotMatch(JSON.stringify(await asSystem(() => query(sql`SELECT * FROM share_links`))), new RegExp(`${token}|${retryKey}`));
  const other = await owner.post('/cases', { title: 'Boiler service' });
  assert.notEqual((await share(owner, other.id, { retryKey })).url, link.url);
});

test('there are four lifetimes, and the list pages newest first', async () => {
  const { owner, caseId } = await setUp(server);
  for (const lifetime of ['1h', '24h', '7d', '30d']) await share(owner, caseId, { lifetime });
  const links = await readAll(owner, `/cases/${caseId}/share-links?limit=3`);
  const hours = links.map(({ createdAt, expiresAt }) => (Date.parse(expiresAt) - Date.parse(createdAt)) / HOUR);
  assert.deepEqual(hours, [720, 168, 24, 1]);
  await assert.rejects(share(owner, caseId, { lifetime: '1y' }), { status: 400, fields: { lifetime: 'Lifetime must be one of: 1h, 24h, 7d, 30d.' } });
});

test("only the case's owner and admins share; an archived case can revoke but not share", async () => {
  const { owner, ben, caseId, archive } = await setUp(server);
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Dry the floor', assigneeMemberId: ben.id });
  const link = await share(owner, caseId);
  await assert.rejects(share(ben, caseId), { status: 403 });
  await assert.rejects(ben.delete(`/share-links/${link.id}`), { status: 403 });
  await share(ben, (await ben.post('/cases', { title: 'His own' })).id);

  await archive();
  await assert.rejects(share(owner, caseId), { code: 'case_archived' });
  assert.equal((await visit(link.url)).status, 200);
  assert.ok((await owner.delete(`/share-links/${link.id}`)).revokedAt);
});

test('the page shows fields and tasks as text, and nothing internal', async () => {
  const { owner, ben, caseId } = await setUp(server, { timeZone: 'Pacific/Auckland' });
  const hostile = '<script>alert(1)</script><img src="picture:x"> {{title}}';
  await owner.patch(`/cases/${caseId}`, { version: 1, description: hostile, locationText: 'Basement', externalRef: 'WO-77' });
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Dry the floor', notes: 'Door code 4711', assigneeMemberId: ben.id, dueDate: '2031-07-20' });
  await addPhoto(owner, caseId, 'valve.jpg', await photo(), { caption: hostile, capturedAt: '2026-07-20T13:30:00Z' });
  const { status, headers, text } = await visit((await share(owner, caseId)).url);

  assert.equal(status, 200);
  const shown = ['C-0001', 'Pump room leak', 'Basement', 'WO-77', 'Olivia', 'Dry the floor', 'Ben', '20 Jul 2031', '21 Jul 2026, 01:30', '{{title}}'];
  for (const words of shown) assert.ok(text.includes(words), words);
  assert.doesNotMatch(text, /<script|onclick|<form|@example\.com|Door code/);
  assert.equal(picturesIn(text).length, 1);
  assert.match(headers.get('Content-Security-Policy'), /^default-src 'none'(?!.*script-src)/);
  assert.match(headers.get('X-Robots-Tag'), /noindex/);
  assert.deepEqual([headers.get('Cache-Control'), headers.get('Referrer-Policy')], ['no-store', 'no-referrer']);
});

test('notes and the checklist reach a client only once they are marked for shared pages', async () => {
  const { owner, caseId } = await setUp(server);
  const template = await owner.post('/templates', STARTER_TEMPLATES.inspection);
  const { sections } = await owner.post(`/cases/${caseId}/checklist`, { templateId: template.id });
  const temperature = sections[2].items[2];
  await owner.patch(`/checklist-items/${temperature.id}`, { version: temperature.version, value: '31,5' });
  await addPhoto(owner, caseId, 'gauge.jpg', await photo(), { checklistItemId: temperature.id });
  const note = await owner.post(`/cases/${caseId}/notes`, { body: 'The seal drips' });
  await owner.post(`/cases/${caseId}/notes`, { body: 'Slow to pay' });
  const [withMedia, without] = [await share(owner, caseId), await share(owner, caseId, { includeMedia: false })];

  const found = (text) => ['Indoor temperature', 'The seal drips', 'Slow to pay'].filter((words) => text.includes(words));
  async function assertClientsSee(expected) {
    const zip = unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url?audience=client`)).body);
    const pages = [await visit(withMedia.url), await fetchSigned(owner, `/cases/${caseId}/report-url?audience=client`)];
    for (const text of [...pages.map((page) => page.text), ...['case.json', 'report.html'].map((name) => zip.get(name).toString())]) {
      assert.deepEqual(found(text), expected);
    }
  }
  await assertClientsSee([]);
  const internal = (await fetchSigned(owner, `/cases/${caseId}/report-url`)).text;
  assert.match(internal, /1 of 12 answered · 1 finding[^]*Allowed: 16 to 28 °C[^]*31\.5 °C.*Out of range[^]*The seal drips[^]*Slow to pay/);

  await owner.patch(`/notes/${note.id}`, { version: note.version, shared: true });
  await assertClientsSee(['The seal drips']);
  await owner.patch(`/cases/${caseId}/checklist`, { shared: true });
  await assertClientsSee(['Indoor temperature', 'The seal drips']);
  assert.deepEqual(picturesIn((await visit(without.url)).text), []);
});

test("a removed member's links end with their membership", async () => {
  const { owner, ben } = await setUp(server);
  const { id } = await ben.post('/cases', { title: 'His own' });
  const [his, hers] = [await share(ben, id), await share(owner, id)];
  await owner.delete(`/members/${ben.id}`);
  assert.deepEqual([(await visit(his.url)).status, (await visit(hers.url)).status], [404, 200]);
});

test('only page loads count as views', async () => {
  const { owner, caseId } = await setUp(server);
  await addPhoto(owner, caseId, 'valve.jpg', await photo());
  const { url } = await share(owner, caseId);
  const [{ text }] = await Promise.all([visit(url), visit(url), visit(url), visit(url, 'HEAD')]);
  await bytesAt(picturesIn(text)[0], url);
  assert.equal((await owner.get(`/cases/${caseId}/share-links`))[0].viewCount, 3);
});

test('a link opens only the finished files of its own case, and none without media', async () => {
  const { owner, caseId } = await setUp(server);
  const bytes = Buffer.from('<h1>Pressure</h1>');
  const own = await upload(owner, caseId, 'pressure.html', bytes);
  const unfinished = await startUpload(owner, caseId, 'later.txt', bytes);
  const other = await upload(owner, (await owner.post('/cases', { title: 'Another' })).id, 'other.txt', bytes);
  const [withMedia, without] = [await share(owner, caseId), await share(owner, caseId, { includeMedia: undefined })];
  const fetchFile = (link, item) => visit(`${link.url}/files/${item.id}/original`);

  const { body, headers } = await fetchFile(withMedia, own);
  assert.deepEqual([body, headers.get('Content-Disposition')], [bytes, 'attachment; filename="pressure.html"']);
  for (const reply of [await fetchFile(withMedia, other), await fetchFile(withMedia, unfinished), await fetchFile(without, own)]) {
    assert.equal(reply.status, 404);
  }
  assert.doesNotMatch((await visit(withMedia.url)).text, /later\.txt|other\.txt/);
  assert.doesNotMatch((await visit(without.url)).text, /pressure\.html/);
});

test('a geotagged photo from a shared page holds no coordinates', async () => {
  const { owner, caseId } = await setUp(server);
  const geotagged = await photo();
  assert.ok((await sharp(geotagged).metadata()).exif);
  const items = [await addPhoto(owner, caseId, 'valve.jpg', geotagged), await addPhoto(owner, caseId, 'IMG_1.heic', await heic())];
  const { url } = await share(owner, caseId);
  const { text } = await visit(url);
  const addresses = [...picturesIn(text), ...linksIn(text), ...items.map(({ id }) => `${url}/files/${id}/original`)];
  assert.equal(addresses.length, 6);
  for (const address of addresses) {
    const { format, exif, xmp, iptc } = await sharp(await bytesAt(address, url)).metadata();
    assert.deepEqual([format, exif, xmp, iptc], ['jpeg', undefined, undefined, undefined]);
  }

  // Without a preview there is no copy free of metadata, so it is listed and cannot be fetched.
  const damaged = await upload(owner, caseId, 'damaged.jpg', geotagged.subarray(0, 400));
  assert.equal((await visit(`${url}/files/${damaged.id}/original`)).status, 404);
  assert.match((await visit(url)).text, /<strong dir="auto">damaged\.jpg/);
});

test('a video leaves the team as picture and sound only, whole or in ranges, and is dated by itself', async () => {
  const { owner, caseId } = await setUp(server);
  const { url } = await share(owner, caseId);
  for (const ending of VIDEO_ENDINGS) {
    const original = await locatedVideo(ending, { frameBytes: 1_500_000 });
    const item = await prepared(owner, await upload(owner, caseId, `leak.${ending}`, original, { capturedAt: '2026-07-20T09:30:00Z' }));
    assert.deepEqual([item.capturedAt, original.includes(PLACE)], ['2022-06-24T17:38:33.000Z', true]);
    const address = `${url}/files/${item.id}/original`;
    const copy = await bytesAt(address);
    assert.deepEqual([copy.includes(FRAME), copy.includes(PLACE)], [true, false], ending);
    assert.ok((await send(null, 'GET', address, undefined, { Range: 'bytes=1000000-' })).body.equals(copy.subarray(1_000_000)));
    assert.ok(
      unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url?audience=client`)).body)
        .get(`files/leak.${ending}`)
        .equals(copy)
    );
    assert.ok((await download(owner, item)).body.equals(original));
  }

  const unknown = await prepared(owner, await upload(owner, caseId, 'dashcam.mp4', video(5000)));
  assert.deepEqual([unknown.clientsCanDownload, (await visit(`${url}/files/${unknown.id}/original`)).status], [false, 404]);
  assert.match((await visit(url)).text, /<strong dir="auto">dashcam\.mp4/);
  const zip = unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url?audience=client`)).body);
  assert.match(String(zip.get('MISSING FILES.txt')), /no copy[^]*dashcam\.mp4/);
});

test('photos of every orientation are upright in the report and on the shared page', async () => {
  const { owner, caseId } = await setUp(server);
  await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(async (turn) => addPhoto(owner, caseId, `${turn}.jpg`, await turnedPhoto(turn))));
  const { url } = await share(owner, caseId);
  const [page, report] = [await visit(url), await fetchSigned(owner, `/cases/${caseId}/report-url`)];
  const addresses = [...picturesIn(page.text), ...linksIn(page.text), ...picturesIn(report.text)];
  assert.equal(addresses.length, 24);
  for (const address of addresses) {
    const bytes = await bytesAt(address, url);
    assert.deepEqual([await quarters(bytes), (await sharp(bytes).metadata()).width], ['rbbb', 120]);
  }
});

test('revoked, expired, deleted and unknown links give one message, for their files too', async () => {
  const { owner, caseId, activity } = await setUp(server);
  const file = await upload(owner, caseId, 'pressure.txt', Buffer.from('3.5 bar'));
  const doomed = await owner.post('/cases', { title: 'To be deleted' });
  const [expired, revoked] = [await share(owner, caseId), await share(owner, caseId, { lifetime: '7d' })];
  const deleted = await share(owner, doomed.id, { lifetime: '7d' });

  const { revokedAt } = await owner.delete(`/share-links/${revoked.id}`);
  assert.equal((await owner.delete(`/share-links/${revoked.id}`)).revokedAt, revokedAt);
  assert.equal((await activity()).filter((type) => type === 'link_revoked').length, 1);
  await owner.delete(`/cases/${doomed.id}`);
  server.moveClock(HOUR - 60_000);
  assert.equal((await visit(expired.url)).status, 200);
  server.moveClock(60_000);

  const unknown = await visit(`${server.url}/shared/unknown`);
  assert.match(unknown.text, /This link is no longer available/);
  for (const address of [expired, revoked, deleted].flatMap(({ url }) => [url, `${url}/files/${file.id}/original`])) {
    const { status, text } = await visit(address);
    assert.deepEqual([status, text], [404, unknown.text]);
  }
});
