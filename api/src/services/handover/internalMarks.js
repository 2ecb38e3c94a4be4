// Nothing reaches a client as a side effect: only those who may share a case take a mark off, and whatever leaves an internal folder,
// task or checklist gets a mark of its own.
import { internalReasons } from '@teamcase/domain/clientView';
import { authorise } from '@teamcase/domain/permissions';
import { Folder } from '../../models/folder.js';
import { Task } from '../../models/task.js';
import { recordActivity } from '../cases/activity.js';
import { getChecklist } from '../checklists/checklists.js';

const PLACES = ['folderId', 'taskId', 'checklistItemId'];

/** The places that one record is in, as `seenByClient` and `internalReasons` take them. */
export async function placesOf({ caseId, folderId, taskId, checklistItemId }) {
  const [folder, task] = await Promise.all([folderId && Folder.find(folderId), taskId && Task.find(taskId)]);
  const checklist = checklistItemId || task?.checklistItemId ? await getChecklist(caseId) : null;
  return { checklist, folders: folder ? [folder] : [], tasks: task ? [task] : [] };
}

export const isInternal = async (record) => Boolean(internalReasons(await placesOf(record))(record));

export function authoriseMark(member, caseRecord, before, { internal }) {
  if (before.internal && internal === false) authorise(member, 'shareCase', caseRecord);
}

/** `payload` names the one thing by `subject`, or has a `count`. */
export const recordMark = (member, caseId, internal, payload) =>
  recordActivity(member, caseId, internal ? 'marked_internal' : 'unmarked_internal', payload);

/** `values` for a file, with a mark if they take it out of an internal place. */
export async function stayingInternal(item, values) {
  const left = PLACES.filter((place) => item[place] && values[place] !== undefined && values[place] !== item[place]);
  const behind = { caseId: item.caseId, ...Object.fromEntries(left.map((place) => [place, item[place]])) };
  return left.length > 0 && values.internal === undefined && (await isInternal(behind)) ? { ...values, internal: true } : values;
}

/** Whether a new file has lost a place that it was meant for. Nothing tells any more if that was internal, so it counts as such. */
export const hasLostPlace = (asked, found) => PLACES.some((place) => asked[place] && !found[place]);
