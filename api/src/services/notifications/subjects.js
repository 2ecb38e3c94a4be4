// A notification is stored as ids. Its words are put together from the records as they stand, so nothing that was deleted can show.
import { formatRefCode } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import { SCHEDULE_ACTOR } from '@teamcase/domain/activity';
import { noteText } from '@teamcase/domain/mentions';
import { describeNotification, reminderKey } from '@teamcase/domain/notifications';
import { currentScope, now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { ChecklistItem } from '../../models/checklist.js';
import { Member } from '../../models/member.js';
import { Note } from '../../models/note.js';
import { Organisation } from '../../models/organisation.js';
import { Task } from '../../models/task.js';

const QUOTE_LENGTH = 160;

const idsIn = (records, field) => records.flatMap((record) => record[field] ?? []);

export const nameCase = ({ refNumber, title }) => `${formatRefCode(refNumber)} ${title}`;

function quoteOf(note, nameOf) {
  const characters = [...noteText(note, nameOf).replace(/\s+/g, ' ')];
  return characters.slice(0, QUOTE_LENGTH).join('') + (characters.length > QUOTE_LENGTH ? '…' : '');
}

/** Each row with the records that it is about. The row policy has already left out those whose record is in the trash. */
export async function withSubjects(rows) {
  if (rows.length === 0) return [];
  const notes = await Note.findEach(idsIn(rows, 'noteId'));
  const mentionedIds = [...notes.values()].flatMap(({ mentionedAs }) => Object.keys(mentionedAs));
  const [{ timeZone }, cases, tasks, items, members] = await Promise.all([
    Organisation.get(currentScope().orgId),
    Case.findEach(idsIn(rows, 'caseId')),
    Task.findEach(idsIn([...rows, ...notes.values()], 'taskId')),
    ChecklistItem.findEach(idsIn(rows, 'checklistItemId')),
    Member.findEach([...idsIn(rows, 'actorMemberId'), ...mentionedIds]),
  ]);
  const today = wallClock(timeZone, now()).date;
  const nameOf = (memberId) => members.get(memberId)?.displayName;

  return rows.map((row) => {
    const note = notes.get(row.noteId);
    return {
      ...row,
      today,
      actor: nameOf(row.actorMemberId) ?? SCHEDULE_ACTOR,
      caseRecord: cases.get(row.caseId),
      // A note passes to its case when its task is deleted.
      task: tasks.get((note ?? row).taskId),
      item: items.get(row.checklistItemId),
      quote: note ? quoteOf(note, nameOf) : null,
    };
  });
}

/** False once the task that it asks for is done, is someone else's, or has another date. */
function isStillNews({ type, memberId, dueDate, task, today }) {
  if (!task || !['task_assigned', 'task_due'].includes(type)) return true;
  return task.pending && task.assigneeMemberId === memberId && (!dueDate || (task.dueDate === dueDate && dueDate >= today));
}

/** Those of `rows` that are still worth an alert or a mail, with their subjects. A row for several tasks counts those left to do. */
export async function stillNews(rows) {
  const isFolded = ({ type, taskIds }) => type === 'task_assigned' && taskIds;
  const tasks = await Task.findEach(idsIn(rows.filter(isFolded), 'taskIds'));
  const recounted = rows.map((row) => (isFolded(row) ? { ...row, count: row.taskIds.filter((id) => tasks.get(id)?.pending).length } : row));
  return (await withSubjects(recounted.filter(({ count }) => count > 0))).filter(isStillNews);
}

export function presentNotification(row) {
  const { id, type, actorMemberId, caseId, noteId, checklistItemId, count, quote, createdAt, readAt, caseRecord, task } = row;
  return {
    id,
    key: type === 'task_due' ? reminderKey(row) : id,
    type,
    actorMemberId,
    caseId,
    taskId: task?.id ?? null,
    noteId,
    checklistItemId,
    count,
    quote,
    createdAt,
    readAt,
    ...describeNotification(type, { ...row, caseName: caseRecord && nameCase(caseRecord), urgent: caseRecord?.urgent }),
  };
}
