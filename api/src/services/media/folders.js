import { randomUUID } from 'node:crypto';
import { diff } from '@teamcase/domain/activity';
import { isSameFolderName, MEDIA_LIMITS, mediaErrors } from '@teamcase/domain/media';
import { authorise } from '@teamcase/domain/permissions';
import { now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { countByFolder, Folder, foldersOfCase } from '../../models/folder.js';
import { markContents } from '../../models/internalMarks.js';
import { recordActivity } from '../cases/activity.js';
import { findRepeat, lockCase, lockCaseOf } from '../cases/caseAccess.js';
import { announce } from '../common/changes.js';
import { authoriseMark, recordMark } from '../handover/internalMarks.js';

const announceFolder = ({ id, caseId }) => announce({ type: 'folder', id, caseId });
const hasName = (folders, name) => folders.some((folder) => isSameFolderName(folder.name, name));
const withCount = (folder, counts) => ({ ...folder, itemCount: counts.get(folder.id) ?? 0 });
const presentFolder = async (folder) => withCount(folder, await countByFolder(folder.caseId));

function requireFreeName(folders, name) {
  if (hasName(folders, name)) throw mediaErrors.folderNameTaken({ fields: { name: mediaErrors.folderNameTaken().message } });
}

function appendFolder(caseId, folders, { id = randomUUID(), name, internal }) {
  if (folders.length >= MEDIA_LIMITS.foldersPerCase) throw mediaErrors.tooManyFolders();
  const folder = Folder.insert({ id, caseId, name, internal, position: (folders.at(-1)?.position ?? 0) + 1, createdAt: now() });
  announceFolder(folder);
  return folder;
}

export async function listFolders(caseId) {
  const [, folders, counts] = await Promise.all([Case.get(caseId), foldersOfCase(caseId), countByFolder(caseId)]);
  return folders.map((folder) => withCount(folder, counts));
}

/** Gives a locked case those of these folders that it lacks, each `{ name, internal? }`. The caller has checked permission. */
export async function addFolders(caseId, wanted) {
  const folders = await foldersOfCase(caseId);
  for (const folder of wanted) if (!hasName(folders, folder.name)) folders.push(appendFolder(caseId, folders, folder));
  return folders;
}

export async function createFolder(member, caseId, fields) {
  const [caseRecord, earlier, folders] = await Promise.all([lockCase(caseId), findRepeat(Folder, fields.id, caseId), foldersOfCase(caseId)]);
  if (earlier) return presentFolder(earlier);
  authorise(member, 'editCase', caseRecord);
  requireFreeName(folders, fields.name);
  const folder = appendFolder(caseId, folders, fields);
  recordActivity(member, caseId, 'folder_created', { subject: folder.name });
  return { ...folder, itemCount: 0 };
}

export async function updateFolder(member, folderId, values) {
  const [caseRecord, before] = await lockCaseOf(Folder, folderId);
  authorise(member, 'editCase', caseRecord);
  authoriseMark(member, caseRecord, before, values);
  const { name, internal } = diff(before, values);
  if (name)
    requireFreeName(
      (await foldersOfCase(before.caseId)).filter(({ id }) => id !== folderId),
      name.to
    );
  const after = Folder.update(before, values);
  if (name) recordActivity(member, after.caseId, 'folder_renamed', { subject: after.name, changes: { name } });
  if (internal) recordMark(member, after.caseId, after.internal, { subject: after.name });
  if (name || internal) announceFolder(after);
  return presentFolder(after);
}

/** What was in the folder stays in the case. */
export async function deleteFolder(member, folderId) {
  const [caseRecord, folder] = await lockCaseOf(Folder, folderId);
  authorise(member, 'editCase', caseRecord);
  if (folder.internal) markContents(folder.caseId, 'folderId', [folderId]);
  Folder.remove(folderId);
  recordActivity(member, folder.caseId, 'folder_deleted', { subject: folder.name });
  announceFolder(folder);
  announce({ type: 'media', id: folder.caseId, caseId: folder.caseId });
  return { ...folder, itemCount: 0 };
}
