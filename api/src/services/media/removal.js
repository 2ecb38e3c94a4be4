import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { authorise } from '@teamcase/domain/permissions';
import dayjs from 'dayjs';
import { isBackupRunning } from '../../db/backupLock.js';
import { enqueue } from '../../db/jobQueue.js';
import { asSystem, inOrganisation } from '../../db/scope.js';
import { chooseCover, MediaItem, uploadsIdleSince } from '../../models/mediaItem.js';
import { recordActivity } from '../cases/activity.js';
import { placeOfPhoto, recountItemPhotos } from '../checklists/answers.js';
import { requireUnsignedPhoto } from '../checklists/signatureLocks.js';
import { lockCaseOf } from '../cases/caseAccess.js';
import { stayingInternal } from '../handover/internalMarks.js';
import { moveToTrash } from '../trash/moveToTrash.js';
import { fileStore } from './files.js';
import { aboutItem, announceMedia, isReady, presentMedia, unlessDeleted, visibleTo } from './items.js';
import { requestPreviews } from './previews.js';

export const REMOVE_FILES_JOB = 'remove-files';
const ITEMS_PER_JOB = 50;
const BACKUP_WAIT_SECONDS = 60;

/** Removes stored bytes once the present transaction has committed, however long the file store takes to allow it. */
export async function discardFiles(storageKeys) {
  for (let at = 0; at < storageKeys.length; at += ITEMS_PER_JOB)
    await enqueue(REMOVE_FILES_JOB, { storageKeys: storageKeys.slice(at, at + ITEMS_PER_JOB) });
}

export async function removeFiles({ storageKeys }) {
  if (await asSystem(isBackupRunning)) return asSystem(() => enqueue(REMOVE_FILES_JOB, { storageKeys }, { startAfter: BACKUP_WAIT_SECONDS }));
  for (const key of storageKeys) await fileStore().remove(key);
}

function removeItem(item) {
  MediaItem.remove(item.id);
  return discardFiles([item.storageKey]);
}

async function logRemoval(member, item, type) {
  chooseCover(item.caseId);
  recordActivity(member, item.caseId, type, aboutItem(item));
  announceMedia(item);
  await recountItemPhotos(item);
}

/** Cancelling one's own unfinished upload always works, and leaves no trace. */
export async function deleteMedia(member, mediaId) {
  const [caseRecord, item] = await lockCaseOf(MediaItem, mediaId);
  if (isReady(visibleTo(member, item))) {
    authorise(member, 'editMedia', caseRecord, item);
    await requireUnsignedPhoto(item);
    moveToTrash(member, 'media', [{ record: item, name: item.fileName }]);
    await logRemoval(member, item, 'media_deleted');
  } else {
    await removeItem(item);
  }
  return presentMedia(item);
}

/** If its folder has gone, the database has already left it to the case. */
export async function reviveMedia(member, caseRecord, found) {
  const item = MediaItem.update(found, await stayingInternal(found, await placeOfPhoto(found)));
  await logRemoval(member, item, 'media_restored');
  await requestPreviews(item);
}

export async function purgeAbandonedUploads() {
  const cutOff = dayjs().subtract(MEDIA_LIMITS.abandonedAfterDays, 'day').toDate();
  for (const { id, orgId } of await asSystem(() => uploadsIdleSince(cutOff))) {
    await inOrganisation(orgId, async () => {
      const [, item] = await lockCaseOf(MediaItem, id);
      // It may have been resumed since it was listed.
      if (item.uploadedAt < cutOff) await removeItem(item);
    }).catch(unlessDeleted);
  }
}
