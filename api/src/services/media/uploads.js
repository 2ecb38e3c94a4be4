import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { errors } from '@teamcase/domain/errors';
import { kindOf } from '@teamcase/domain/fileTypes';
import { checkFile, checkMarkup, MEDIA_LIMITS, mediaErrors } from '@teamcase/domain/media';
import { authorise } from '@teamcase/domain/permissions';
import { currentScope, now } from '../../db/scope.js';
import { Folder } from '../../models/folder.js';
import { MediaItem } from '../../models/mediaItem.js';
import { Task } from '../../models/task.js';
import { recordActivity } from '../cases/activity.js';
import { linkableItemId, placeOfPhoto, recountItemPhotos } from '../checklists/answers.js';
import { findRepeat, lockCase, lockCaseOf } from '../cases/caseAccess.js';
import { allowFile } from '../common/allowances.js';
import { findInCase } from '../common/lookUps.js';
import { hasLostPlace, stayingInternal } from '../handover/internalMarks.js';
import { typeOfContent } from './contentType.js';
import { newStorageKey, readVariant, recordParts, storePart } from './files.js';
import { inParts } from './inParts.js';
import { aboutItem, announceMedia, isReady, presentMedia, visibleTo } from './items.js';
import { expectPreviews, needsPreparing, requestPreviews } from './previews.js';
import { discardFiles } from './removal.js';

const withoutContent = () => ({ receivedBytes: 0, storageKey: newStorageKey(currentScope().orgId), parts: { original: [] } });

/** Announces a file. Repeating the call tells a client how many bytes have arrived. */
export async function startUpload(member, caseId, { id = randomUUID(), capturedAt, folderId, taskId, checklistItemId, ...fields }) {
  const [caseRecord, earlier, folder, task] = await Promise.all([
    lockCase(caseId),
    findRepeat(MediaItem, id, caseId),
    // Either may have been deleted while the file waited on a phone, and the file must still arrive.
    findInCase(Folder, folderId, caseId),
    findInCase(Task, taskId, caseId),
  ]);
  if (earlier && earlier.uploadedBy !== member.id) throw errors.idInUse();
  if (!earlier || !isReady(earlier)) authorise(member, 'addToCase', caseRecord);
  if (earlier) return presentMedia(earlier);
  const checked = checkFile(fields);
  checkMarkup(checked, fields.markup);
  await allowFile(fields.sizeBytes);

  const place = {
    id,
    caseId,
    folderId: folder?.id ?? null,
    taskId: task?.id ?? null,
    checklistItemId: await linkableItemId(member, caseRecord, checklistItemId),
  };
  const origin = {
    uploadedBy: member.id,
    uploadedAt: now(),
    capturedAt: capturedAt ? new Date(capturedAt) : now(),
    captureTimeKnown: Boolean(capturedAt),
  };
  const internal = fields.internal || hasLostPlace({ folderId, taskId, checklistItemId }, place);
  return presentMedia(MediaItem.insert({ ...fields, ...checked, ...place, internal, ...origin, ...withoutContent() }));
}

/**
 * Stores a request's body as all of a file, or as its `range` (`{ start, length, total }`). Bytes that the server has already are
 * passed over, so any request may be repeated, also while an earlier one is still running in another process.
 */
export async function receiveContent(asMember, mediaId, { body, contentLength, range }) {
  let [item, keyring] = await asMember(async (member) => [await lockUpload(member, mediaId), currentScope().keyring]);
  const { start = 0, length = item.sizeBytes, total = item.sizeBytes } = range ?? {};
  if (contentLength > MEDIA_LIMITS.fileBytes || total > MEDIA_LIMITS.fileBytes) throw mediaErrors.fileTooLarge();
  if (total !== item.sizeBytes) throw mediaErrors.uploadSizeMismatch({ expected: item.sizeBytes });
  if ((contentLength ?? length) !== length) throw mediaErrors.uploadSizeMismatch({ expected: length });
  if (start > item.receivedBytes) throw mediaErrors.uploadGap(item);

  if (!isReady(item)) {
    expectPreviews(item);
    let position = start;
    for await (const bytes of inParts(body, length)) {
      item = await storeBytes(asMember, keyring, item, position, bytes).catch((error) => explainFailure(asMember, item, error));
      position += bytes.length;
    }
    if (position < start + length) throw mediaErrors.uploadSizeMismatch({ expected: length });
  }
  return asMember(() => presentMedia(item));
}

// Earlier parts also go missing when the upload is cancelled while a request is still running, and that is no fault.
async function explainFailure(asMember, item, error) {
  if (error.code !== 'file_damaged') throw error;
  throw await asMember(async () => {
    if ((await MediaItem.find(item.id))?.storageKey === item.storageKey) return error;
    await discardFiles([item.storageKey]);
    return errors.notFound();
  });
}

async function lockUpload(member, mediaId) {
  const [caseRecord, item] = await lockCaseOf(MediaItem, mediaId);
  if (visibleTo(member, item).uploadedBy !== member.id) throw errors.forbidden({ who: 'its uploader' });
  if (!isReady(item)) authorise(member, 'addToCase', caseRecord);
  return item;
}

async function storeBytes(asMember, keyring, item, position, bytes) {
  if (position > item.receivedBytes) throw mediaErrors.uploadGap(item);
  const known = bytes.subarray(0, item.receivedBytes - position);
  // Otherwise a file that changed between two tries would be stored as a mixture of both.
  if (known.length > 0 && !known.equals(await readOriginal(keyring, item, position, known.length))) throw mediaErrors.uploadChanged();
  if (known.length === bytes.length) return item;
  if (item.parts.original.length >= MEDIA_LIMITS.parts) throw mediaErrors.tooManyParts();

  const part = await storePart(keyring, item, 'original', bytes.subarray(known.length));
  const grown = { ...item, receivedBytes: item.receivedBytes + part.size, parts: { original: [...item.parts.original, part] } };
  const isWhole = grown.receivedBytes === item.sizeBytes;
  const mimeType = isWhole && (await typeOfContent(item, (length) => readOriginal(keyring, grown, 0, length)));

  let overtaken;
  const current = await recordParts(item, [part], () =>
    asMember(async (member) => {
      const stored = await lockUpload(member, item.id);
      overtaken = stored.storageKey !== item.storageKey || stored.receivedBytes !== item.receivedBytes;
      if (overtaken) return stored;
      const next = { state: 'uploading', receivedBytes: grown.receivedBytes, parts: grown.parts, uploadedAt: now() };
      if (!isWhole) return MediaItem.update(stored, next);
      return mimeType ? publish(member, stored, { ...next, mimeType }) : reject(stored);
    })
  );
  // A new key means that the content was refused, or that the item was deleted and its id used again.
  if (current.storageKey !== item.storageKey) throw current.state === 'failed' ? mediaErrors.fileContentNotAllowed() : errors.notFound();
  return overtaken ? storeBytes(asMember, keyring, current, position, bytes) : current;
}

const readOriginal = (keyring, item, start, length) =>
  buffer(readVariant(keyring, item, 'original', { start, end: Math.min(start + length, item.sizeBytes) - 1 }));

async function publish(member, stored, whole) {
  const place = await stayingInternal(stored, await placeOfPhoto(stored));
  const item = MediaItem.update(stored, {
    ...whole,
    ...place,
    state: 'ready',
    kind: kindOf(whole.mimeType),
    preparing: needsPreparing(whole.mimeType),
  });
  recordActivity(member, item.caseId, 'media_added', aboutItem(item));
  announceMedia(item);
  await recountItemPhotos(item);
  await requestPreviews(item);
  return item;
}

async function reject(stored) {
  await discardFiles([stored.storageKey]);
  return MediaItem.update(stored, { ...withoutContent(), state: 'failed', uploadedAt: now() });
}
