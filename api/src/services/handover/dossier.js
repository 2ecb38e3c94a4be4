// A dossier is a case as one audience may see it. The shared page, the report and the ZIP are all made from it, so this file alone
// decides what leaves the team. It names each field that it passes to a client: one that is added to a record later stays inside.
import { CASE_FIELDS, formatRefCode } from '@teamcase/domain/cases';
import { sealedNames } from '@teamcase/domain/recordFields';
import { TASK_FIELDS } from '@teamcase/domain/tasks';
import { currentScope, now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { foldersOfCase } from '../../models/folder.js';
import { readyMedia } from '../../models/mediaItem.js';
import { Organisation } from '../../models/organisation.js';
import { tasksOfCase } from '../../models/task.js';
import { getChecklist } from '../checklists/checklists.js';
import { openVariant, openVariantForOutsiders } from '../media/downloads.js';
import { listMembers } from '../team/members.js';
import { allNotes } from '../cases/notes.js';

const FORMAT_VERSION = 1;

const pick = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/** `{ organisation, nameOf }`, where `nameOf` turns a member's id into their name, and none into null. */
export async function readTeam() {
  const [organisation, members] = await Promise.all([Organisation.get(currentScope().orgId), listMembers()]);
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  return { organisation: pick(organisation, ['name', 'timeZone']), nameOf: (memberId) => names.get(memberId) ?? null };
}

const describeCase = (record, { nameOf, internal }) => ({
  refCode: formatRefCode(record.refNumber),
  ...pick(record, ['title', 'description', 'locationText', 'externalRef', 'status', 'urgent', 'createdAt', 'updatedAt']),
  owner: nameOf(record.ownerMemberId),
  ...(internal && pick(record, sealedNames(CASE_FIELDS))),
});

const describeTask = (task, { nameOf, internal }) => ({
  ...pick(task, ['id', 'title', 'status', 'dueDate', 'checklistItemId']),
  assignee: nameOf(task.assigneeMemberId),
  ...(internal && pick(task, [...sealedNames(TASK_FIELDS), 'urgent', 'completedAt'])),
});

const describeItem = (item, { nameOf }) => ({
  ...pick(item, ['id', 'label', 'type', 'required', 'unit', 'min', 'max', 'value', 'photoCount', 'answeredAt', 'writtenAt']),
  answeredBy: nameOf(item.answeredBy),
});

const describeChecklist = ({ name, sections }, reader) => ({
  name,
  sections: sections.map(({ title, items }) => ({ title, items: items.map((item) => describeItem(item, reader)) })),
});

const describeNote = (note, { nameOf }) => ({
  ...pick(note, ['id', 'body', 'taskId', 'createdAt', 'writtenAt', 'editedAt']),
  author: nameOf(note.createdBy),
});

// An image that has no preview cannot be given without its metadata, so an outsider cannot download it.
function openStored(item, { internal }) {
  const open = internal ? openVariant : openVariantForOutsiders;
  const downloadable = internal || item.kind !== 'image' || item.parts.preview;
  return { thumbnail: item.parts.thumbnail && open(item, 'thumbnail'), download: downloadable && open(item, 'original') };
}

const describeFile = (item, { nameOf, internal }) => ({
  ...pick(item, ['id', 'kind', 'fileName', 'mimeType', 'sizeBytes', 'caption', 'capturedAt', 'folderId', 'taskId', 'checklistItemId']),
  ...(internal && { uploadedBy: nameOf(item.uploadedBy), uploadedAt: item.uploadedAt }),
});

/**
 * `contents` is plain data. `stored` maps each file's id to its `{ thumbnail?, download? }`, as `openVariant` gives them, to be read
 * once the scope has ended.
 */
export async function readDossier(caseId, { audience, includeMedia = true }) {
  const [caseRecord, { organisation, nameOf }, tasks, checklist, notes, folders, media] = await Promise.all([
    Case.get(caseId),
    readTeam(),
    tasksOfCase(caseId),
    getChecklist(caseId),
    allNotes(caseId),
    includeMedia ? foldersOfCase(caseId) : [],
    includeMedia ? readyMedia(caseId) : [],
  ]);
  const reader = { nameOf, internal: audience === 'team' };
  const isShown = (record) => reader.internal || record.shared;
  const usedFolderIds = new Set(media.map((item) => item.folderId));
  const contents = {
    formatVersion: FORMAT_VERSION,
    audience,
    madeAt: now(),
    organisation,
    case: describeCase(caseRecord, reader),
    tasks: tasks.map((task) => describeTask(task, reader)),
    checklist: checklist && isShown(checklist) ? describeChecklist(checklist, reader) : null,
    notes: notes
      .filter(isShown)
      .sort((a, b) => a.createdAt - b.createdAt)
      .map((note) => describeNote(note, reader)),
    folders: folders.filter(({ id }) => usedFolderIds.has(id)).map((folder) => pick(folder, ['id', 'name'])),
    files: media.toReversed().map((item) => describeFile(item, reader)),
  };
  return { contents, stored: new Map(media.map((item) => [item.id, openStored(item, reader)])) };
}
