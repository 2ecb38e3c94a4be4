import { Refusal } from '@teamcase/domain/errors';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { discard, fileStore } from '../../platform/files';
import { askBeforeClosing } from '../../platform/tabWork';
import { createStore } from '../common/createStore';
import { thumbnailsOf } from '../media/thumbnails';
import { describeFile } from './describeFile';
import { openUploadRows } from './uploadRows';

const FRESH_START = { attempts: 0, failure: null };
const ARRIVED = { arrived: true, untried: false, needsShrinking: false };
const NO_LINKS = { folderId: null, taskId: null, checklistItemId: null };
// Long enough for another tab to finish adding the file.
const STRAY_AFTER_MS = 3600_000;
const BATCH_FULL = `At most ${MEDIA_LIMITS.batch} files can be added at once. Add this one next.`;
const UNREADABLE = 'This file could not be read. If it is stored online, download it first.';
const NO_ROOM = 'There is not enough free space on this device to keep this file until it is sent.';

const destinationOf = ({ id, refCode, title }) => ({ caseId: id, caseLabel: `${refCode} · ${title}` });
const copyNameOf = ({ id, copyName = id }) => copyName;

/**
 * A membership's unsent files. Each is a copy of the bytes, and a row with the file's details, where it goes, and:
 * - `mediaId`, by which the server knows it. It changes when the file goes to another case.
 * - `needsShrinking`, while a photo is stored as it was picked.
 * - `untried`, until the server may have heard of it.
 * - `arrived`, once only its edits are left to send.
 * - `edits`, the MediaItem's fields that were set on this device, such as its caption.
 * - `failure`, null or `{ cause: 'attempts' | 'refused' | 'case' | 'conflict', message }`.
 * - `cancelled`, while the server has yet to be told so.
 */
export function openUploadQueue(memberId) {
  const rows = openUploadRows(memberId);
  const folder = `uploads/${memberId}`;
  const copies = { keep: (name, source) => fileStore.keep(folder, name, source), remove: (name) => fileStore.remove(folder, name) };
  const [uploads, cancelled, refused] = [createStore([]), createStore([]), createStore([])];
  const storing = createStore(0);
  // A browser holds a file in memory while it stores it.
  const inStoringTurn = pLimit(3);
  let lastAddedAt = 0;

  rows.all.subscribe((all) => {
    cancelled.set(all.filter((row) => row.cancelled));
    uploads.set(all.filter((row) => !row.cancelled));
  });

  const amend = (id, changes) => rows.write(id, (row) => row && { ...row, ...changes });

  /** Removes a row and its bytes, unless `isStillNeeded(row)`. */
  async function remove(id, isStillNeeded = () => false) {
    let removed = null;
    await rows.write(id, (row) => {
      if (row && isStillNeeded(row)) return row;
      removed = row;
      return null;
    });
    if (removed) await copies.remove(copyNameOf(removed));
  }

  /** Resolves why the file was not queued, or null when it was. */
  async function addOne(picked, destination) {
    const [id, mediaId] = [uuid(), uuid()];
    // Files are listed in the order in which they were picked, whichever is stored first.
    const addedAt = (lastAddedAt = Math.max(Date.now(), lastAddedAt + 1));
    let details;
    try {
      details = await describeFile(picked);
      // iOS loads an image file only when its name has an ending.
      const copyName = details.kind === 'image' ? `${id}.jpg` : id;
      await copies.keep(copyName, picked.source);
      await rows.write(id, () => ({ id, mediaId, copyName, ...destination, ...details, addedAt, untried: true, storedBytes: 0, ...FRESH_START }));
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      return details && error.name !== 'NotFoundError' && error.name !== 'NotReadableError' ? NO_ROOM : UNREADABLE;
    } finally {
      storing.set(storing.get() - 1);
    }
  }

  return {
    memberId,
    all: rows.all,
    uploads,
    cancelled,
    /** By id, the fraction sent of each file that is on its way, or 'stalled'. */
    progress: rows.progress,
    /** How many picked files are not yet safe in the queue. */
    storing,
    /** `{ fileName, message, refCode }` of each picked file that was not taken, until the person has seen it. */
    refused,
    copies,
    amend,
    remove,
    load: rows.load,
    read: rows.read,
    setProgress: rows.setProgress,
    sourceOf: (upload) => fileStore.find(folder, copyNameOf(upload)),

    /** Stores what a picker gave, as it is. `links` may name a `folderId`, `taskId` or `checklistItemId`, and hold `edits`. */
    async add(files, caseRecord, links) {
      const destination = { ...destinationOf(caseRecord), ...NO_LINKS, ...links };
      storing.set(storing.get() + Math.min(files.length, MEDIA_LIMITS.batch));
      fileStore.askToPersist();
      const messages = await askBeforeClosing(() =>
        Promise.all(files.map((picked, index) => (index < MEDIA_LIMITS.batch ? inStoringTurn(() => addOne(picked, destination)) : BATCH_FULL)))
      );
      await Promise.all(files.map(({ source }) => discard(source)));
      const { refCode } = caseRecord;
      const notTaken = messages.flatMap((message, at) => (message ? { fileName: files[at].fileName ?? 'Unnamed file', message, refCode } : []));
      if (notTaken.length > 0) refused.set([...refused.get(), ...notTaken]);
      return notTaken.length < files.length;
    },

    retry: (id) => amend(id, FRESH_START),

    /** Sets fields that travel with the file. If it has left the queue meanwhile, they follow by themselves. */
    edit: (upload, edits) =>
      rows.write(upload.id, (stored) => {
        const row = stored ?? { ...upload, ...ARRIVED, replaceable: [upload.edits ?? {}], ...FRESH_START };
        return { ...row, edits: { ...row.edits, ...edits } };
      }),

    /** After a conflict: my edits of the fields in `keptNames` replace the colleague's, and my others are dropped. */
    settle: (id, keptNames) =>
      rows.write(id, (row) => {
        if (!row?.failure?.newer) return row;
        const { newer } = row.failure;
        const edits = Object.fromEntries(Object.entries(row.edits).filter(([name]) => !(name in newer) || keptNames.includes(name)));
        return { ...row, edits, replaceable: [...row.replaceable, newer], ...FRESH_START };
      }),

    /** Its bytes may have arrived with the reply lost, or a moment ago. So its row stays, hidden, until the server has removed it. */
    async cancel(upload) {
      let row;
      await rows.write(upload.id, (stored) => {
        row = stored ?? { ...upload, untried: false };
        return row.untried || row.arrived ? null : { ...row, cancelled: true, ...FRESH_START };
      });
      await Promise.all([copies.remove(copyNameOf(row)), thumbnailsOf(memberId).remove(row.mediaId)]);
    },

    async redirect({ id, mediaId: oldMediaId }, caseRecord) {
      const mediaId = uuid();
      await thumbnailsOf(memberId).copy(oldMediaId, mediaId);
      await amend(id, { mediaId, ...destinationOf(caseRecord), ...NO_LINKS, untried: true, storedBytes: 0, ...FRESH_START });
    },

    /** Frees copies that lost their row, or never got one, because the app was closed in between. Call it after `load`. */
    async removeStrays() {
      const needed = new Set(uploads.get().map(copyNameOf));
      // A row that cannot be read just now may be readable later.
      const unread = (await rows.ids()).filter((id) => !rows.all.get().some((row) => row.id === id));
      const isNeeded = (name) => needed.has(name) || unread.some((id) => name.startsWith(id));
      const strays = (await fileStore.list(folder)).filter(({ name, savedAt }) => !isNeeded(name) && Date.now() - savedAt > STRAY_AFTER_MS);
      await Promise.all(strays.map(({ name }) => copies.remove(name)));
    },
  };
}
