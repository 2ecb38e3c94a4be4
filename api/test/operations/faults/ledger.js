// Does mixed work against a server that may fail at any moment, remembers what was acknowledged, and checks it afterwards.
import assert from 'node:assert/strict';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { photo, video } from '../../media/samples.js';
import { eventually } from '../../support/eventually.js';
import { readAll, signIn } from '../../support/people.js';
import { download, startUpload } from '../../support/uploads.js';
import { sha256 } from '../support.js';

const WORKERS = 6;
// On a PostgreSQL server, a job that was cut short runs again only once its two minutes are up.
const JOB_RETRY_MS = 300_000;
const smallPhoto = await photo();

// Anything may follow a JPEG's end, which makes each photo different.
const newFile = () =>
  randomInt(3) === 0 ? ['photo.jpg', Buffer.concat([smallPhoto, randomBytes(100)])] : ['clip.mp4', video(randomInt(1000, 1_500_000))];

async function checkReferences(person) {
  const references = (await readAll(person, '/cases?sort=created&limit=200')).map(({ refNumber }) => refNumber);
  assert.deepEqual(
    references,
    references.map((_, index) => references.length - index)
  );
}

export function createLedger(person) {
  const entries = [];
  const totals = { writes: 0, files: 0, resumed: 0 };
  let checked = 0;

  async function acknowledged(request) {
    const result = await request;
    totals.writes += 1;
    return result;
  }

  const sendPart = ({ id, bytes }, start, end) =>
    person.put(`/media/${id}/content`, bytes.subarray(start, end), { 'Content-Range': `bytes ${start}-${end - 1}/${bytes.length}` });

  async function uploadInTwoParts(entry) {
    const [name, bytes] = newFile();
    const file = (entry.file = { id: randomUUID(), name, bytes, sha256: sha256(bytes), received: 0 });
    await acknowledged(startUpload(person, entry.id, name, bytes, { id: file.id }));
    for (const end of [bytes.length >> 1, bytes.length]) file.received = (await acknowledged(sendPart(file, file.received, end))).receivedBytes;
    totals.files += 1;
  }

  async function workOneCase() {
    const entry = { id: randomUUID(), tasks: [], notes: [] };
    const path = `/cases/${entry.id}`;
    entries.push(entry);
    entry.record = await acknowledged(person.post('/cases', { id: entry.id, title: 'Version 1' }));
    for (const title of ['Inspect', 'Repair']) entry.tasks.push(await acknowledged(person.post(`${path}/tasks`, { title })));
    entry.tasks[0] = await acknowledged(person.patch(`/tasks/${entry.tasks[0].id}`, { version: 1, status: 'done' }));
    entry.notes.push(await acknowledged(person.post(`${path}/notes`, { body: randomUUID() })));
    await uploadInTwoParts(entry);
    entry.record = await acknowledged(person.patch(path, { version: 1, title: 'Version 2' }));
  }

  /** What was acknowledged is there, and an upload that was cut short can be finished. */
  async function checkFile({ id, file }) {
    if (file.bytes) {
      const { receivedBytes, state } = await startUpload(person, id, file.name, file.bytes, { id: file.id });
      assert(receivedBytes >= file.received, 'Acknowledged bytes were lost.');
      if (state !== 'ready') {
        await sendPart(file, receivedBytes, file.bytes.length);
        totals.resumed += 1;
      }
      delete file.bytes;
    }
    assert.equal(sha256((await download(person, file)).body), file.sha256);
  }

  /** What was acknowledged is there, and what was not is either wholly there or wholly absent. */
  async function checkCase(entry, reader = person) {
    const path = `/cases/${entry.id}`;
    if (!entry.record && (await reader.request('GET', path)).status === 404) return;
    if (entry.file) await checkFile(entry);

    const record = await reader.get(path);
    assert(record.version >= (entry.record?.version ?? 1), 'An acknowledged edit was lost.');
    assert.equal(record.title, `Version ${record.version}`);

    const [tasks, notes, media, activity] = await Promise.all(['tasks', 'notes', 'media', 'activity'].map((part) => reader.get(`${path}/${part}`)));
    for (const { id, version } of entry.tasks) assert(tasks.find((task) => task.id === id)?.version >= version, 'An acknowledged task was lost.');
    for (const { id, body } of entry.notes) assert.equal(notes.find((note) => note.id === id)?.body, body);

    const logged = (type) => activity.filter((each) => each.type === type).length;
    assert.deepEqual(
      [logged('case_created'), logged('task_created'), logged('note_added'), logged('media_added'), record.taskCount, record.openTaskCount],
      [1, tasks.length, notes.length, media.length, tasks.length, tasks.filter(({ status }) => status === 'todo').length]
    );
  }

  return {
    totals,

    /** Works until each worker has failed, has finished `cases` cases, or finds `signal` aborted. Resolves the failures. */
    async work(cases = 200, signal) {
      const worker = async () => {
        for (let done = 0; done < cases && !signal?.aborted; done += 1) await workOneCase();
      };
      return (await Promise.allSettled(Array.from({ length: WORKERS }, worker))).flatMap(({ reason }) => reason ?? []);
    },

    /** Works without a failure for as long as `backUp()` takes. Resolves its result, with a `check(server)` for a restore of that backup. */
    async workDuring(backUp) {
      const earlier = [...entries];
      const finished = new AbortController();
      const [failures, result] = await Promise.all([this.work(Infinity, finished.signal), backUp().finally(() => finished.abort())]);
      assert.deepEqual(failures, []);
      const meanwhile = entries.slice(earlier.length).map(({ id, file }) => ({ id, file, tasks: [], notes: [] }));

      // What was acknowledged before it began is there, and what was done meanwhile is either wholly there or wholly absent.
      async function check(server) {
        const reader = await signIn(server, person.email);
        for (const { file, ...entry } of [...earlier, ...meanwhile]) {
          await checkCase(entry, reader);
          if (!file) continue;
          const isReady = (await reader.request('GET', `/media/${file.id}`)).body.data?.state === 'ready';
          assert(isReady || !entry.record, 'An acknowledged file is not in the backup.');
          if (isReady) assert.equal(sha256((await download(reader, file)).body), file.sha256);
        }
        await checkReferences(reader);
      }
      return { ...result, check };
    },

    async checkRecent() {
      for (; checked < entries.length; checked += 1) await checkCase(entries[checked]);
    },

    /** Checks every case again, that no reference was skipped, and that no thumbnail's job was lost. */
    async checkAll() {
      for (const entry of entries) await checkCase(entry);
      await checkReferences(person);
      for (const { file } of entries.filter((entry) => entry.file?.name === 'photo.jpg')) {
        await eventually(async () => (await person.get(`/media/${file.id}`)).thumbnailUrl, 'a thumbnail', JOB_RETRY_MS);
      }
    },
  };
}
