// A dossier is a case as one audience may see it. The shared page, the reports and the ZIP are all made from it. `seenByClient` chooses
// a client's records, and this file names each field that it passes on: one that is added to a record later stays inside.
import { setTimeout as sleep } from 'node:timers/promises';
import { CASE_FIELDS, formatRefCode } from '@teamcase/domain/cases';
import { seenByClient } from '@teamcase/domain/clientView';
import { sealedNames } from '@teamcase/domain/recordFields';
import { isValid } from '@teamcase/domain/signatures';
import { TASK_FIELDS } from '@teamcase/domain/tasks';
import { noteText } from '@teamcase/domain/mentions';
import { currentScope, now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { foldersOfCase } from '../../models/folder.js';
import { readyMedia, stillPreparing } from '../../models/mediaItem.js';
import { Organisation } from '../../models/organisation.js';
import { tasksOfCase } from '../../models/task.js';
import { getChecklist } from '../checklists/checklists.js';
import { listSignatures } from '../checklists/signatures.js';
import { clientsCanDownload, openVariant, openVariantForClients } from '../media/downloads.js';
import { listMembers } from '../team/members.js';
import { allNotes } from '../cases/notes.js';
import { readLogo } from './logo.js';

const FORMAT_VERSION = 1;
// Longer than a renderer may spend on one file.
const PATIENCE_MS = 50_000;
const LOOK_EVERY_MS = 200;

const pick = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/** `{ organisation, nameOf }`, where `nameOf` turns a member's id into their name, and none into null. */
export async function readTeam() {
  const [organisation, members] = await Promise.all([Organisation.get(currentScope().orgId), listMembers()]);
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  return { organisation: pick(organisation, ['name', 'timeZone']), nameOf: (memberId) => names.get(memberId) ?? null };
}

/** Some people give their e-mail address as their name. */
const withoutAddress = (name) => name && name.replace(/@\S+\.\S+/g, '');

const describeCase = (record, { nameOf, internal }) => ({
  refCode: formatRefCode(record.refNumber),
  ...pick(record, ['title', 'description', 'locationText', 'externalRef', 'status', 'urgent', 'createdAt', 'updatedAt']),
  owner: nameOf(record.ownerMemberId),
  ...(internal && pick(record, sealedNames(CASE_FIELDS))),
});

const describeTask = (task, { nameOf, internal }) => ({
  ...pick(task, ['id', 'title', 'status', 'dueDate', 'checklistItemId']),
  assignee: nameOf(task.assigneeMemberId),
  ...(internal && pick(task, [...sealedNames(TASK_FIELDS), 'urgent', 'internal', 'completedAt'])),
});

const describeItem = (item, { nameOf }) => ({
  ...pick(item, ['id', 'label', 'type', 'required', 'unit', 'min', 'max', 'value', 'remark', 'photoCount', 'onFile', 'answeredAt', 'writtenAt']),
  answeredBy: nameOf(item.answeredBy),
});

const describeChecklist = ({ name, sections }, reader) => ({
  name,
  sections: sections.map(({ title, items }) => ({ title, items: items.map((item) => describeItem(item, reader)) })),
});

const describeNote = (note, { nameOf }) => ({
  ...pick(note, ['id', 'taskId', 'createdAt', 'writtenAt', 'editedAt']),
  body: noteText(note, nameOf),
  author: nameOf(note.createdBy),
  editor: note.editedBy === note.createdBy ? null : nameOf(note.editedBy),
});

function describeSignature(signature, { nameOf, internal }, shownTaskIds) {
  const { checklist, tasks } = signature.statement;
  return {
    ...pick(signature, ['id', 'name', 'role', 'state', 'signedAt', 'voidedAt']),
    collectedBy: nameOf(signature.collectedBy),
    drawing: isValid(signature) ? signature.drawing : null,
    covers: checklist ? 'checklist' : 'tasks',
    taskIds: tasks.map(({ id }) => id).filter((id) => shownTaskIds.has(id)),
    ...(internal && pick(signature, ['voidReason', 'statement'])),
  };
}

function openStored(item, { internal }) {
  const open = internal ? openVariant : openVariantForClients;
  return {
    thumbnail: item.parts.thumbnail && open(item, 'thumbnail'),
    preview: item.parts.preview && open(item, 'preview'),
    download: (internal || clientsCanDownload(item)) && open(item, 'original'),
  };
}

const describeFile = (item, { nameOf, internal }, { download }) => ({
  ...pick(item, ['id', 'kind', 'fileName', 'mimeType', 'sizeBytes', 'width', 'height', 'caption', 'markup', 'capturedAt']),
  ...pick(item, ['folderId', 'taskId', 'checklistItemId']),
  // What a client gets may be a copy.
  ...(download && { fileName: download.fileName, mimeType: download.mimeType, sizeBytes: download.size }),
  ...(internal && { uploadedBy: nameOf(item.uploadedBy), ...pick(item, ['uploadedAt', 'internal']) }),
});

async function readParts(caseId, { audience, includeMedia = true }) {
  const [tasks, checklist, notes, signatures, folders] = await Promise.all([
    tasksOfCase(caseId),
    getChecklist(caseId),
    allNotes(caseId),
    listSignatures(caseId),
    foldersOfCase(caseId),
  ]);
  // A link without media still counts a checklist's photos.
  const media = includeMedia || checklist?.shared ? await readyMedia(caseId) : [];
  const parts = { tasks, checklist, notes, signatures, folders, media };
  return { ...(audience === 'team' ? parts : seenByClient(parts)), ...(!includeMedia && { folders: [], media: [] }) };
}

/**
 * `contents` is plain data. `stored` maps each file's id to its `{ thumbnail?, preview?, download? }`, as `openVariant` gives them, to be
 * read once the scope has ended. `preparing` counts the files whose pictures or copies are still being made.
 */
export async function readDossier(caseId, options) {
  const [caseRecord, { organisation, nameOf }, { tasks, checklist, notes, signatures, folders, media }] = await Promise.all([
    Case.get(caseId),
    readTeam(),
    readParts(caseId, options),
  ]);
  const { audience } = options;
  const internal = audience === 'team';
  const reader = { nameOf: internal ? nameOf : (memberId) => withoutAddress(nameOf(memberId)), internal };
  const usedFolderIds = new Set(media.map((item) => item.folderId));
  const taskIds = new Set(tasks.map(({ id }) => id));
  const stored = new Map(media.map((item) => [item.id, openStored(item, reader)]));
  const contents = {
    formatVersion: FORMAT_VERSION,
    audience,
    madeAt: now(),
    organisation,
    case: describeCase(caseRecord, reader),
    tasks: tasks.map((task) => describeTask(task, reader)),
    checklist: checklist && describeChecklist(checklist, reader),
    signatures: signatures.map((signature) => describeSignature(signature, reader, taskIds)),
    notes: notes.sort((a, b) => a.createdAt - b.createdAt).map((note) => describeNote(note, reader)),
    folders: folders.filter(({ id }) => usedFolderIds.has(id)).map((folder) => pick(folder, ['id', 'name'])),
    files: media.toReversed().map((item) => describeFile(item, reader, stored.get(item.id))),
  };
  return { contents, stored, logo: await readLogo(), preparing: media.filter((item) => item.preparing).length };
}

/** For what cannot be reloaded. It waits for the files that are being prepared, as long as that goes forward. Call it outside any scope. */
export async function readFinishedDossier(asMember, caseId, options) {
  const read = () => asMember(() => readDossier(caseId, options));
  const dossier = await read();
  if (dossier.preparing === 0) return dossier;
  let waiting = [...dossier.stored.keys()];
  for (let giveUpAt = performance.now() + PATIENCE_MS; waiting.length > 0 && performance.now() < giveUpAt; await sleep(LOOK_EVERY_MS)) {
    const left = await asMember(() => stillPreparing(waiting));
    if (left.length < waiting.length) giveUpAt = performance.now() + PATIENCE_MS;
    waiting = left;
  }
  return read();
}
