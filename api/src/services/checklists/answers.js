import { diff } from '@teamcase/domain/activity';
import { formatAnswer, readAnswer } from '@teamcase/domain/checklists';
import { errors, invalidField, Refusal } from '@teamcase/domain/errors';
import { authorise, can } from '@teamcase/domain/permissions';
import { isValid, signatureErrors } from '@teamcase/domain/signatures';
import { now } from '../../db/scope.js';
import { ChecklistItem, itemsAmong, photosOfItem, recountUnanswered } from '../../models/checklist.js';
import { recordActivity } from '../cases/activity.js';
import { lockCase, lockCaseOf, requireVersion } from '../cases/caseAccess.js';
import { announceChecklist, presentItem } from './checklists.js';
import { findInCase } from '../common/lookUps.js';
import { timeWritten } from '../common/timeWritten.js';
import { notifyOfAnswer } from '../notifications/occasions.js';
import { checklistSignatures, isChecklistSigned, settleChecklist, settleSignatures } from './signatureLocks.js';

function changeItem(item, values) {
  announceChecklist(item.caseId);
  return ChecklistItem.update(item, values);
}

function authorOf(member, value, writtenAt) {
  if (value === null) return { answeredBy: null, answeredAt: null, writtenAt: null };
  return { answeredBy: member.id, answeredAt: now(), writtenAt: timeWritten(writtenAt) };
}

/** Any refusal comes before the first write. */
function storeAnswer(member, caseRecord, before, signatures, { version, value: typed, remark, writtenAt }) {
  const { value, error } = typed === undefined ? before : readAnswer(before, typed);
  if (error) throw invalidField('value', error);
  const changes = diff(before, { value, remark });
  // Agreeing with what is stored is no conflict, whether a colleague got there first or an earlier reply was lost.
  if (!changes.value && !changes.remark) return before;
  if (signatures.some(isValid)) throw signatureErrors.signedOff();
  requireVersion(before, version, presentItem);

  const after = changeItem(before, { ...(changes.value && authorOf(member, value, writtenAt)), value, remark, version: version + 1 });
  const log = (type, changed) => recordActivity(member, after.caseId, type, { checklistItemId: after.id, subject: after.label, changes: changed });
  if (changes.value) log('checklist_answered', { answer: { from: formatAnswer(before), to: formatAnswer(after) } });
  if (changes.remark) log('checklist_remarked', { remark: changes.remark });
  notifyOfAnswer(member, caseRecord, after, before);
  return after;
}

export async function answerItem(member, itemId, answer) {
  const [caseRecord, item] = await lockCaseOf(ChecklistItem, itemId);
  authorise(member, 'editCase', caseRecord);
  const signatures = await checklistSignatures(item.caseId);
  const answered = storeAnswer(member, caseRecord, item, signatures, answer);
  if (item.required) recountUnanswered(item.caseId);
  await settleSignatures(signatures);
  return presentItem(answered);
}

/** Each answer is saved or refused by itself, so one conflict does not hold back a day's work. */
export async function answerItems(member, caseId, { answers }) {
  const ids = answers.map(({ id }) => id);
  const [caseRecord, found, signatures] = await Promise.all([lockCase(caseId), itemsAmong(caseId, ids), checklistSignatures(caseId)]);
  authorise(member, 'editCase', caseRecord);
  const items = new Map(found.map((item) => [item.id, item]));
  const result = { saved: [], refused: [] };
  for (const { id, ...answer } of answers) {
    try {
      if (!items.has(id)) throw errors.notFound();
      items.set(id, storeAnswer(member, caseRecord, items.get(id), signatures, answer));
      result.saved.push(presentItem(items.get(id)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.refused.push({ id, code: error.code, message: error.message, current: error.details.current });
    }
  }
  if (found.some((item) => item.required)) recountUnanswered(caseId);
  await settleSignatures(signatures);
  return result;
}

/** The id, if this member may link a photo or a task to that item of the case; otherwise null. */
export async function linkableItemId(member, caseRecord, itemId) {
  const item = can(member, 'editCase', caseRecord) && (await findInCase(ChecklistItem, itemId, caseRecord.id));
  return item ? itemId : null;
}

/** Where a file goes that has arrived or is back from the trash. If its item has gone or was signed without it, it stays with the case. */
export async function placeOfPhoto({ checklistItemId, caseId }) {
  if (!checklistItemId) return {};
  const [item, isSigned] = await Promise.all([findInCase(ChecklistItem, checklistItemId, caseId), isChecklistSigned(caseId)]);
  return item && !isSigned ? {} : { checklistItemId: null };
}

/** Call it on a locked case when an upload has become ready or was deleted. A photo item is answered by whoever added its latest photo. */
export async function recountItemPhotos({ checklistItemId, caseId }) {
  const [item] = checklistItemId ? await itemsAmong(caseId, [checklistItemId]) : [];
  if (!item) return;
  const photos = await photosOfItem(item);
  const author = item.type === 'photo' && { answeredBy: photos[0]?.uploadedBy ?? null, answeredAt: photos[0]?.uploadedAt ?? null };
  changeItem(item, { ...author, photoCount: photos.length });
  if (item.required) recountUnanswered(caseId);
  await settleChecklist(caseId);
}
