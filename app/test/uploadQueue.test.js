import { setTimeout as realPause } from 'node:timers/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { v4 as uuid } from 'uuid';
import { fileStore } from '../src/platform/files';
import { pickFiles } from '../src/platform/pickers';
import { seal } from '../src/platform/sealing';
import { storage } from '../src/platform/storage';
import { connection } from '../src/services/network/connection';
import { signIn } from '../src/services/session/session';
import { startSending } from '../src/services/uploads/sender';
import { openUploadQueue } from '../src/services/uploads/uploadQueue';
import { purgeTemporaryFiles, writeTemporaryFile } from './support/device/disk';
import { link } from './support/device/network';
import { person } from './support/device/pickers';
import { contentsOf, storedIn, textFile } from './support/uploading';

const KB = 1024;
let owner;
let caseRecord;
let queue;
let stopSending;

const uploads = () => queue.uploads.get();
const puts = () => link.requests.filter(({ method }) => method === 'PUT');

async function restart() {
  stopSending?.();
  queue = openUploadQueue(owner.id);
  await queue.load();
  stopSending = startSending(queue, { onSent() {}, onWithdrawn() {} });
}

async function add(...files) {
  person.files = files;
  return queue.add((await pickFiles()).files, caseRecord);
}

async function setReachable(reachable) {
  await (reachable ? backend.restore() : backend.cut());
  while ((await connection.check()) !== reachable);
}

/** Pauses between tries pass quickly. The clock stands still during a try, so that a busy machine is never taken for a stall. */
async function until(isDone) {
  while (!isDone()) {
    await realPause(2);
    if (Object.keys(queue.progress.get()).length === 0) await jest.advanceTimersByTimeAsync(500);
  }
}

const settled = () => until(() => queue.all.get().every(({ failure }) => failure));

function breakLink() {
  throw new Error('The network connection was lost.');
}

/** The bytes reach the server, and the signal is lost before it can say so. */
async function arriveUnheard(file) {
  link.onReply = () => {
    backend.cut();
    breakLink();
  };
  await add(file);
  await until(() => !connection.isOnline() && Object.keys(queue.progress.get()).length === 0);
  link.onReply = null;
  return uploads()[0];
}

const captions = async () => (await owner.get(`/cases/${caseRecord.id}/media`)).map(({ caption }) => caption);

async function reconnect() {
  await restart();
  await setReachable(true);
  await settled();
}

async function expectStoredOnce(files) {
  const { items, mediaAdded } = await storedIn(caseRecord, owner);
  expect(contentsOf(items)).toEqual(contentsOf(files));
  expect(mediaAdded).toBe(files.length);
  expect(uploads()).toEqual([]);
}

beforeAll(async () => {
  ({ owner } = await backend.createTeam());
  await signIn({ email: owner.email, code: (await backend.requestCode(owner.email)).code });
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
});

beforeEach(async () => {
  caseRecord = await owner.post('/cases', { title: 'Pump room leak' });
  await restart();
});

afterEach(async () => {
  stopSending();
  await Promise.all(queue.all.get().map(({ id }) => queue.remove(id)));
  await setReachable(true);
});

test('a file whose reply was lost is stored once, with one activity entry', async () => {
  const file = textFile('readings.txt');
  await arriveUnheard(file);
  expect(uploads()).toHaveLength(1);
  await reconnect();
  await expectStoredOnce([file]);
  expect(puts()).toHaveLength(1);
});

test('an upload that takes minutes over a slow link completes in one go', async () => {
  const file = textFile('survey.txt', 800 * KB);
  let elapsed = 0;
  link.beforePiece = () => {
    jest.advanceTimersByTime(14_000);
    elapsed += 14_000;
  };
  await add(file);
  await settled();
  await expectStoredOnce([file]);
  expect(elapsed).toBeGreaterThan(5 * 60_000);
  expect(puts()).toHaveLength(1);
});

test('an upload that stalls for 15 seconds is dropped, and resumes from what the server kept', async () => {
  const file = textFile('survey.txt', 5000 * KB);
  link.beforePiece = async ({ sent }) => {
    if (puts().length !== 2 || sent === 0) return;
    await jest.advanceTimersByTimeAsync(15_000);
    await new Promise(() => {});
  };
  await add(file);
  await settled();
  await expectStoredOnce([file]);
  const starts = puts().map(({ headers }) => Number(/\d+/.exec(headers['Content-Range'])));
  expect(starts).toEqual([0, 4096 * KB, expect.any(Number)]);
  expect(starts[2]).toBeGreaterThanOrEqual(4096 * KB);
});

test('after three failed attempts a file waits for Retry', async () => {
  const file = textFile('readings.txt');
  link.beforePiece = breakLink;
  await add(file);
  await settled();
  await restart();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(puts()).toHaveLength(3);
  expect(uploads()).toMatchObject([{ attempts: 3, failure: { cause: 'attempts' } }]);

  link.beforePiece = null;
  await queue.retry(uploads()[0].id);
  await settled();
  await expectStoredOnce([file]);
});

test('losing the connection is no attempt, however often it happens', async () => {
  const file = textFile('readings.txt');
  link.beforePiece = () => {
    backend.cut();
    breakLink();
  };
  await add(file);
  for (let outage = 1; outage <= 4; outage += 1) {
    await until(() => puts().length === outage && !connection.isOnline() && !(uploads()[0].id in queue.progress.get()));
    expect(uploads()).toMatchObject([{ attempts: 0, failure: null }]);
    if (outage === 4) link.beforePiece = null;
    await setReachable(true);
  }
  await settled();
  await expectStoredOnce([file]);
});

test('a token that expires between two parts is renewed, and is no attempt', async () => {
  const file = textFile('survey.txt', 4200 * KB);
  const statuses = [];
  const attempts = [];
  queue.uploads.subscribe((list) => attempts.push(list[0]?.attempts ?? 0));
  link.onReply = ({ status }) => statuses.push(status) === 1 && backend.moveClock(16 * 60_000);
  await add(file);
  await settled();
  await expectStoredOnce([file]);
  expect(statuses).toEqual([200, 401, 200]);
  expect(Math.max(...attempts)).toBe(0);
});

test('content that the server refuses fails at once, with its message', async () => {
  await add({ name: 'invoice.pdf', bytes: Buffer.concat([Buffer.from('\x7fELF\x02\x01\x01', 'latin1'), Buffer.alloc(200)]) });
  await settled();
  expect(puts()).toHaveLength(1);
  expect(uploads()).toMatchObject([{ failure: { cause: 'refused', message: expect.stringContaining('not of an allowed type') } }]);
});

test('files that cannot be uploaded are named with their reason, and the rest are queued', async () => {
  await setReachable(false);
  const unfit = [
    { name: 'setup.exe', bytes: Buffer.from('MZ') },
    { name: 'empty.txt', bytes: Buffer.alloc(0) },
    { name: 'film.mp4', bytes: Buffer.alloc(52_428_801) },
    { name: 'in the cloud.pdf' },
  ];
  await add(...unfit, ...Array.from({ length: 17 }, (_, index) => textFile(`${index}.txt`)));
  expect(queue.refused.get()).toMatchObject([
    { fileName: 'setup.exe', message: expect.stringContaining('not allowed') },
    { fileName: 'empty.txt', message: 'This file is empty.' },
    { fileName: 'film.mp4', message: expect.stringContaining('50 MB') },
    { fileName: 'in the cloud.pdf', message: expect.stringContaining('could not be read') },
    { fileName: '16.txt', message: expect.stringContaining('At most 20 files') },
  ]);
  expect(uploads()).toHaveLength(16);
});

test('a photo with damaged camera data is queued with the time at which it was added', async () => {
  await setReachable(false);
  const pointsNowhere = Buffer.from('\xff\xd8\xff\xe1\0\x10Exif\0\0MM\0*\xff\xff\xff\xff', 'latin1');
  await add({ name: 'damaged.jpg', bytes: pointsNowhere });
  expect(Date.now() - Date.parse(uploads()[0].capturedAt)).toBeLessThan(60_000);
});

test('cancelling stops a file on its way, and leaves nothing of it', async () => {
  link.beforePiece = ({ sent }) => sent > 0 && new Promise(() => {});
  await add(textFile('survey.txt', 200 * KB));
  const [upload] = uploads();
  await until(() => queue.progress.get()[upload.id] > 0);
  await queue.cancel(upload);
  await settled();
  expect((await owner.request('GET', `/media/${upload.mediaId}`)).status).toBe(404);
  await expectStoredOnce([]);
  expect(await fileStore.list(`uploads/${owner.id}`)).toEqual([]);
});

test('an upload that is cancelled offline after its bytes arrived is removed on reconnection', async () => {
  await queue.cancel(await arriveUnheard(textFile('wrong.txt')));
  expect(uploads()).toEqual([]);
  expect(await captions()).toHaveLength(1);
  await reconnect();
  expect(await captions()).toEqual([]);
});

test('a file that a colleague deleted before its reply was heard does not come back', async () => {
  await owner.delete(`/media/${(await arriveUnheard(textFile('wrong.txt'))).mediaId}`);
  await reconnect();
  expect(uploads()).toMatchObject([{ failure: { message: expect.stringContaining('someone has deleted it') } }]);
  expect(await captions()).toEqual([]);
});

test('a cancelled upload that can no longer be removed says so', async () => {
  await queue.cancel(await arriveUnheard(textFile('wrong.txt')));
  await owner.patch(`/cases/${caseRecord.id}`, { status: 'archived', version: caseRecord.version });
  await reconnect();
  expect(uploads()).toMatchObject([{ failure: { message: expect.stringContaining('stays in the case') } }]);
});

test('picked photos are safe before any is compressed, and are compressed after a restart', async () => {
  stopSending();
  const bytes = await sharp({ create: { width: 3000, height: 60, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const names = Array.from({ length: 12 }, (_, index) => `${index}.jpg`);
  await add(...names.map((name) => ({ name, bytes })));
  expect(uploads()).toMatchObject(names.map((fileName) => ({ fileName, sizeBytes: bytes.length })));

  purgeTemporaryFiles();
  await reconnect();
  const { items } = await storedIn(caseRecord, owner);
  expect(await Promise.all(items.map(async (item) => (await sharp(item.bytes).metadata()).width))).toEqual(Array(12).fill(2560));
  expect(await fileStore.list(`uploads/${owner.id}`)).toEqual([]);
});

test('a caption sends itself, whether it was typed before, during or just after the upload', async () => {
  await setReachable(false);
  await add(textFile('before.txt'));
  await queue.edit(uploads()[0], { caption: 'Before' });
  await reconnect();

  link.beforePiece = () => queue.edit(uploads()[0], { caption: 'During' });
  await add(textFile('during.txt'));
  await settled();
  link.beforePiece = null;

  await add(textFile('after.txt'));
  const [upload] = uploads();
  await settled();
  await queue.edit(upload, { caption: 'After' });
  await settled();
  expect((await captions()).sort()).toEqual(['After', 'Before', 'During']);
  expect(uploads()).toEqual([]);
});

test.each([
  [['caption'], 'Mine'],
  [[], 'Theirs'],
])("a queued caption never replaces a colleague's unasked: keeping %j leaves %s", async (keptNames, caption) => {
  const upload = await arriveUnheard(textFile('valve.txt'));
  await queue.edit(upload, { caption: 'Mine' });
  await owner.patch(`/media/${upload.mediaId}`, { caption: 'Theirs' });
  await reconnect();
  expect(uploads()).toMatchObject([{ failure: { cause: 'conflict', newer: { caption: 'Theirs' } } }]);
  expect(await captions()).toEqual(['Theirs']);

  await queue.settle(upload.id, keptNames);
  await settled();
  expect([await captions(), uploads()]).toEqual([[caption], []]);
});

test('a link that falls silent stops showing a percentage within seconds', async () => {
  link.beforePiece = ({ sent }) => sent > 0 && new Promise(() => {});
  await add(textFile('survey.txt', 200 * KB));
  const [{ id }] = uploads();
  await until(() => queue.progress.get()[id] > 0);
  await jest.advanceTimersByTimeAsync(5000);
  expect(queue.progress.get()[id]).toBe('stalled');
});

test('a file that release 1.0.0 queued is sent whole', async () => {
  const file = textFile('readings.txt');
  const [id, mediaId] = [uuid(), uuid()];
  const place = { caseId: caseRecord.id, caseLabel: 'C-0001 · Pump room leak', folderId: null, taskId: null, checklistItemId: null };
  const details = { fileName: file.name, mimeType: 'text/plain', kind: 'document', sizeBytes: 100, capturedAt: '2026-12-01T09:00:00.000Z' };
  const value = { id, mediaId, ...place, ...details, addedAt: 1, storedBytes: 0, attempts: 1, failure: null };
  const key = `member/${owner.id}/uploads/${id}`;
  await storage.setItem(key, await seal(key, JSON.stringify({ format: 1, value })));
  await fileStore.keep(`uploads/${owner.id}`, id, writeTemporaryFile(file.name, file.bytes));

  await reconnect();
  await expectStoredOnce([file]);
  expect(await owner.get(`/media/${mediaId}`)).toMatchObject({ capturedAt: details.capturedAt });
});

test("an archived case's file waits, and can go to another case", async () => {
  const file = textFile('readings.txt');
  await owner.patch(`/cases/${caseRecord.id}`, { status: 'archived', version: caseRecord.version });
  await add(file);
  await settled();
  expect(uploads()).toMatchObject([{ failure: { cause: 'case', message: expect.stringContaining('archived') } }]);

  caseRecord = await owner.post('/cases', { title: 'Follow-up' });
  await queue.redirect(uploads()[0], caseRecord);
  await settled();
  await expectStoredOnce([file]);
});

test('whatever goes wrong on the way, every file arrives once and whole', async () => {
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 1, max: 200 * KB }) },
    { weight: 5, arbitrary: fc.constantFrom('offline', 'online', 'restart', 'purge', 'wait') }
  );
  const faults = fc.array(fc.constantFrom('none', 'none', 'breaks', 'loses reply'), { maxLength: 12 });
  const events = {
    offline: () => setReachable(false),
    online: () => setReachable(true),
    restart,
    purge: purgeTemporaryFiles,
    wait: () => realPause(30),
  };

  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), faults, async (steps, plannedFaults) => {
    caseRecord = await owner.post('/cases', { title: 'Poor signal' });
    const [files, planned] = [[], [...plannedFaults]];
    link.beforePiece = () => planned[0] !== 'loses reply' && planned.shift() === 'breaks' && breakLink();
    link.onReply = () => planned[0] === 'loses reply' && planned.shift() && breakLink();

    for (const next of steps) {
      if (events[next]) await events[next]();
      else await add(files[files.push(textFile(`${files.length}.txt`, next)) - 1]);
    }
    await setReachable(true);
    while (uploads().length > 0) {
      await settled();
      await Promise.all(uploads().map(({ id }) => queue.retry(id)));
    }
    await expectStoredOnce(files);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 15, endOnFailure: true });
});
