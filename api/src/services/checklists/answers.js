import { formatAnswer, readAnswer } from '@teamcase/domain/checklists';
import { errors, invalidField, Refusal } from '@teamcase/domain/errors';
import { authorise, can } from '@teamcase/domain/permissions';
import { now } from '../../db/scope.js';
import { ChecklistItem, itemsAmong, photosOfItem, recountUnanswered } from '../../models/checklist.js';
import { recordActivity } from '../cases/activity.js';
import { lockCase, lockCaseOf, requireVersion } from '../cases/caseAccess.js';
import { announceChecklist, presentItem } from './checklists.js';
import { findInCase } from '../common/lookUps.js';
import { timeWritten } from '../common/timeWritten.js';

function changeItem(item, values) {
  announceChecklist(item.caseId);
  return ChecklistItem.update(item, values);
}

/** Any refusal comes before the first write. */
function storeAnswer(member, before, { version, value: typed, writtenAt }) {
  const { value, error } = readAnswer(before, typed);
  if (error) throw invalidField('value', error);
  // Agreeing with what is stored is no conflict, whether a colleague got there first or an earlier reply was lost.
  if (value === before.value) return before;
  requireVersion(before, version, presentItem);

  const author =
    value === null
      ? { answeredBy: null, answeredAt: null, writtenAt: null }
      : { answeredBy: member.id, answeredAt: now(), writtenAt: timeWritten(writtenAt) };
  const after = changeItem(before, { ...author, value, version: version + 1 });
  const changes = { answer: { from: formatAnswer(before), to: formatAnswer(after) } };
  recordActivity(member, after.caseId, 'checklist_answered', { checklistItemId: after.id, subject: after.label, changes });
  return after;
}

export async function answerItem(member, itemId, answer) {
  const [caseRecord, item] = await lockCaseOf(ChecklistItem, itemId);
  authorise(member, 'editCase', caseRecord);
  const answered = storeAnswer(member, item, answer);
  if (item.required) recountUnanswered(item.caseId);
  return presentItem(answered);
}

/** Each answer is saved or refused by itself, so one conflict does not hold back a day's work. */
export async function answerItems(member, caseId, { answers }) {
  const ids = answers.map(({ id }) => id);
  const [caseRecord, found] = await Promise.all([lockCase(caseId), itemsAmong(caseId, ids)]);
  authorise(member, 'editCase', caseRecord);
  const items = new Map(found.map((item) => [item.id, item]));
  const result = { saved: [], refused: [] };
  for (const { id, ...answer } of answers) {
    try {
      if (!items.has(id)) throw errors.notFound();
      items.set(id, storeAnswer(member, items.get(id), answer));
      result.saved.push(presentItem(items.get(id)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.refused.push({ id, code: error.code, message: error.message, current: error.details.current });
    }
  }
  if (found.some((item) => item.required)) recountUnanswered(caseId);
  return result;
}

/** The id, if this member may link a photo or a task to that item of the case; otherwise null. */
export async function linkableItemId(member, caseRecord, itemId) {
  const item = can(member, 'editCase', caseRecord) && (await findInCase(ChecklistItem, itemId, caseRecord.id));
  return item ? itemId : null;
}

/** Call it on a locked case when an upload has become ready or was deleted. A photo item is answered by whoever added its latest photo. */
export async function recountItemPhotos({ checklistItemId, caseId }) {
  const [item] = checklistItemId ? await itemsAmong(caseId, [checklistItemId]) : [];
  if (!item) return;
  const photos = await photosOfItem(item);
  const author = item.type === 'photo' && { answeredBy: photos[0]?.uploadedBy ?? null, answeredAt: photos[0]?.uploadedAt ?? null };
  changeItem(item, { ...author, photoCount: photos.length });
  if (item.required) recountUnanswered(caseId);
}
