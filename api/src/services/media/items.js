import { diff } from '@teamcase/domain/activity';
import { errors } from '@teamcase/domain/errors';
import { canMoveMedia, checkMarkup } from '@teamcase/domain/media';
import { authorise } from '@teamcase/domain/permissions';
import { Case } from '../../models/case.js';
import { Folder, foldersOfCase } from '../../models/folder.js';
import { MediaItem, readyMedia, readyMediaAmong } from '../../models/mediaItem.js';
import { Task } from '../../models/task.js';
import { recordActivity } from '../cases/activity.js';
import { lockCase, lockCaseOf } from '../cases/caseAccess.js';
import { requireUnsignedPhoto, settleChecklist } from '../checklists/signatureLocks.js';
import { announce } from '../common/changes.js';
import { requireInCase } from '../common/lookUps.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { authoriseMark, recordMark, stayingInternal } from '../handover/internalMarks.js';
import { clientsCanDownload, signVariant } from './downloads.js';
import { keyOfPart } from './files.js';

const CURSOR = cursorOf(cursorParts.time, cursorParts.id);

export const isReady = (item) => item.state === 'ready';
export const aboutItem = (item) => ({ mediaId: item.id, subject: item.fileName });
export const announceMedia = ({ id, caseId }) => announce({ type: 'media', id, caseId });

export function presentMedia(item) {
  const { parts, captureTimeKnown, ...fields } = item;
  const thumbnail = parts.thumbnail && signVariant(item, 'thumbnail');
  fields.thumbnailKey = thumbnail ? keyOfPart(item, parts.thumbnail[0]) : null;
  fields.thumbnailUrl = thumbnail?.url ?? null;
  fields.previewUrl = parts.preview ? signVariant(item, 'preview').url : null;
  fields.urlsExpireAt = thumbnail?.expiresAt ?? null;
  fields.clientsCanDownload = clientsCanDownload(item);
  return fields;
}

/** An unfinished upload exists only for its uploader. */
export function visibleTo(member, item) {
  if (!isReady(item) && item.uploadedBy !== member.id) throw errors.notFound();
  return item;
}

/** For a job's `catch`: an item that was deleted meanwhile leaves nothing to do. */
export function unlessDeleted(error) {
  if (error.code !== 'not_found') throw error;
}

export const getMedia = async (member, mediaId) => presentMedia(visibleTo(member, await MediaItem.get(mediaId)));

export async function listMedia(caseId, { cursor, limit, ...filter }) {
  const after = readCursor(cursor, CURSOR);
  const [, items] = await Promise.all([Case.get(caseId), readyMedia(caseId, { ...filter, after, limit: limit + 1 })]);
  const { data, nextCursor } = toPage(items, limit, (item) => [item.capturedAt, item.id]);
  return { data: data.map(presentMedia), nextCursor };
}

const recordMove = (member, caseId, folder, count) => recordActivity(member, caseId, 'media_moved', { subject: folder?.name, count });

export async function updateMedia(member, mediaId, { previous = {}, ...values }) {
  const [caseRecord, before] = await lockCaseOf(MediaItem, mediaId);
  authorise(member, 'editMedia', caseRecord, visibleTo(member, before));
  authoriseMark(member, caseRecord, before, values);
  // Agreeing with what is stored is no conflict, whether a colleague got there first or an earlier reply was lost.
  const changes = diff(before, values);
  checkMarkup(before, changes.markup?.to);
  const altersEvidence = changes.caption || changes.markup;
  if (altersEvidence) await requireUnsignedPhoto(before);
  if (Object.keys(diff(before, previous)).some((name) => changes[name])) throw errors.versionConflict({ current: presentMedia(before) });
  const { caseId } = before;
  const [folder] = await Promise.all([
    requireInCase(Folder, 'folderId', values.folderId, caseId),
    requireInCase(Task, 'taskId', values.taskId, caseId),
  ]);

  const after = MediaItem.update(before, await stayingInternal(before, values));
  if (isReady(after)) {
    const { caption, folderId, taskId } = changes;
    if (caption || taskId) recordActivity(member, caseId, 'media_updated', { ...aboutItem(after), changes: caption && { caption } });
    if (changes.markup) recordActivity(member, caseId, 'media_marked', { ...aboutItem(after), cleared: !after.markup });
    if (altersEvidence && after.checklistItemId) await settleChecklist(caseId);
    if (folderId) recordMove(member, caseId, folder, 1);
    if (changes.internal) recordMark(member, caseId, after.internal, aboutItem(after));
    announceMedia(after);
  }
  return presentMedia(after);
}

/** All of the items are changed or none. One that has been deleted meanwhile is passed over. */
async function lockChosen(member, caseId, mediaIds) {
  const [caseRecord, items] = await Promise.all([lockCase(caseId), readyMediaAmong(caseId, mediaIds)]);
  if (items.length === 0) throw errors.notFound();
  if (!items.every((item) => canMoveMedia(member, caseRecord, item))) authorise(member, 'editCase', caseRecord);
  return [caseRecord, items];
}

export async function markMedia(member, caseId, { mediaIds, internal }) {
  const [caseRecord, items] = await lockChosen(member, caseId, mediaIds);
  const changed = items.filter((item) => item.internal !== internal);
  const markedIds = changed.map(({ id }) => id);
  if (changed.length > 0) {
    authoriseMark(member, caseRecord, changed[0], { internal });
    await MediaItem.updateWhere({ internal }, { where: { id: markedIds } });
    recordMark(member, caseId, internal, changed.length === 1 ? aboutItem(changed[0]) : { count: changed.length });
    announceMedia({ id: caseId, caseId });
  }
  return { markedIds };
}

export async function moveMedia(member, caseId, { mediaIds, folderId }) {
  const [, items] = await lockChosen(member, caseId, mediaIds);
  const folder = await requireInCase(Folder, 'folderId', folderId, caseId);

  const movedIds = items.filter((item) => item.folderId !== folderId).map((item) => item.id);
  if (movedIds.length > 0) {
    const internalIds = (await foldersOfCase(caseId)).filter(({ internal }) => internal).map(({ id }) => id);
    if (internalIds.length > 0) await MediaItem.updateWhere({ internal: true }, { where: { id: movedIds, folderId: internalIds } });
    await MediaItem.updateWhere({ folderId }, { where: { id: movedIds } });
    recordMove(member, caseId, folder, movedIds.length);
    announceMedia({ id: caseId, caseId });
  }
  return { movedIds };
}
