import { Refusal } from '@teamcase/domain/errors';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { discard, fileStore } from '../../platform/files';
import { askBeforeClosing, inTurnWithTabs, openTabChannel } from '../../platform/tabWork';
import { ignore } from '../../utils/ignore';
import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';
import { http } from '../network/http';
import { thumbnailsOf } from '../media/thumbnails';
import { prepareFile } from './prepareFile';

const FRESH_START = { attempts: 0, failure: null };
const NO_LINKS = { folderId: null, taskId: null, checklistItemId: null };
// Long enough for another tab to finish adding the file.
const STRAY_AFTER_MS = 3600_000;
const BATCH_FULL = `At most ${MEDIA_LIMITS.batch} files can be added at once. Add this one next.`;
const UNREADABLE = 'This file could not be read. If it is stored online, download it first.';
const NO_ROOM = 'There is not enough free space on this device to keep this file until it is sent.';

const destinationOf = ({ id, refCode, title }) => ({ caseId: id, caseLabel: `${refCode} · ${title}` });

/**
 * A membership's unsent files. Each is a row and a copy of the bytes, both under its `id`. The server knows it by its `mediaId`,
 * which changes when it goes to another case. `failure` is null, or `{ cause: 'attempts' | 'refused' | 'case', message }`.
 */
export function openUploadQueue(memberId) {
  const rows = deviceStore(memberId, 'uploads');
  const folder = `uploads/${memberId}`;
  const lockName = `teamcase.uploads.${memberId}`;
  const uploads = createStore([]);
  const progress = createStore({});
  const preparing = createStore(0);
  const inOrder = pLimit(1);
  // One at a time, since a decoded photo takes tens of megabytes.
  const inPreparingTurn = pLimit(1);

  const show = (list) => uploads.set([...list].sort((a, b) => a.addedAt - b.addedAt));
  const showRow = (id, row) => show([...uploads.get().filter((upload) => upload.id !== id), ...(row ? [row] : [])]);
  const load = () => inOrder(async () => show((await rows.entries()).map(([, row]) => row)));

  function showProgress(id, fraction) {
    const { [id]: _previous, ...others } = progress.get();
    progress.set(fraction === null ? others : { ...others, [id]: fraction });
  }

  const tabs = openTabChannel(lockName, ({ id, fraction }) =>
    fraction === undefined ? inOrder(async () => showRow(id, await rows.get(id))) : showProgress(id, fraction)
  );

  /** Replaces a row by `change(row)`, or removes it when that is null. It reads the stored row, which another tab may have changed. */
  const write = (id, change) =>
    inOrder(async () => {
      const row = await inTurnWithTabs(lockName, async () => {
        const next = change(await rows.get(id));
        await (next ? rows.set(id, next) : rows.remove(id));
        return next;
      });
      showRow(id, row);
      tabs.tell({ id });
    });

  const amend = (id, changes) => write(id, (row) => row && { ...row, ...changes });

  async function remove(id) {
    await write(id, () => null);
    showProgress(id, null);
    await fileStore.remove(folder, id);
  }

  /** Resolves why the file was not queued, or null when it was. */
  async function addOne(picked, destination) {
    let prepared;
    try {
      prepared = await prepareFile(picked);
      const [id, mediaId] = [uuid(), uuid()];
      await fileStore.keep(folder, id, prepared.source);
      if (prepared.thumbnail) await thumbnailsOf(memberId).keep(mediaId, prepared.thumbnail);
      await write(id, () => ({ id, mediaId, ...destination, ...prepared.details, addedAt: Date.now(), storedBytes: 0, ...FRESH_START }));
      await Promise.all([discard(picked.source), discard(prepared.source)]);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      return prepared && error.name !== 'NotFoundError' && error.name !== 'NotReadableError' ? NO_ROOM : UNREADABLE;
    } finally {
      preparing.set(preparing.get() - 1);
    }
  }

  return {
    memberId,
    uploads,
    /** The fraction sent, by id, of each file that is on its way. */
    progress,
    /** How many chosen files are not yet safe in the queue. */
    preparing,
    load,
    amend,
    remove,
    read: (id) => rows.get(id),
    sourceOf: (id) => fileStore.find(folder, id),

    setProgress(id, fraction) {
      showProgress(id, fraction);
      tabs.tell({ id, fraction });
    },

    /** Queues what a picker gave. Resolves `[{ fileName, message }]` for the files that were not taken. */
    async add(files, caseRecord, links) {
      const destination = { ...destinationOf(caseRecord), ...NO_LINKS, ...links };
      preparing.set(preparing.get() + Math.min(files.length, MEDIA_LIMITS.batch));
      fileStore.askToPersist();
      const messages = await askBeforeClosing(() =>
        Promise.all(files.map((picked, index) => (index < MEDIA_LIMITS.batch ? inPreparingTurn(() => addOne(picked, destination)) : BATCH_FULL)))
      );
      return messages.flatMap((message, index) => (message ? [{ fileName: files[index].fileName ?? 'Unnamed file', message }] : []));
    },

    retry: (id) => amend(id, FRESH_START),

    async cancel({ id, mediaId }) {
      await remove(id);
      await thumbnailsOf(memberId).remove(mediaId);
      // If this does not get through, the server purges the unfinished upload by itself.
      http.delete(`/media/${mediaId}`, undefined, { memberId }).catch(ignore);
    },

    async redirect({ id, mediaId: oldMediaId }, caseRecord) {
      const mediaId = uuid();
      await thumbnailsOf(memberId).copy(oldMediaId, mediaId);
      await amend(id, { mediaId, ...destinationOf(caseRecord), ...NO_LINKS, storedBytes: 0, ...FRESH_START });
    },

    /** Frees copies that lost their row, or never got one, because the app was closed in between. */
    async removeStrays() {
      const files = await fileStore.list(folder);
      const ids = new Set(await rows.keys());
      const strays = files.filter(({ name, savedAt }) => !ids.has(name) && Date.now() - savedAt > STRAY_AFTER_MS);
      await Promise.all(strays.map(({ name }) => fileStore.remove(folder, name)));
    },
  };
}
