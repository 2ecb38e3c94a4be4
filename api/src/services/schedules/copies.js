// A blueprint is what a fresh copy of a case starts with: `{ fields, folders, tasks, checklist }`. Duplicate and schedules share it.
import { CASE_FIELDS, formatRefCode } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import { daysBetween, shiftDate } from '@teamcase/domain/recurrence';
import { SCHEDULE_LIMITS, scheduleErrors } from '@teamcase/domain/schedules';
import { TASK_FIELDS } from '@teamcase/domain/tasks';
import { now } from '../../db/scope.js';
import { Case, rereadCase } from '../../models/case.js';
import { checklistOfCase, itemsOfCase } from '../../models/checklist.js';
import { foldersOfCase } from '../../models/folder.js';
import { Organisation } from '../../models/organisation.js';
import { tasksOfCase } from '../../models/task.js';
import { recordActivity } from '../cases/activity.js';
import { lockCase, presentCase } from '../cases/caseAccess.js';
import { createCase, standInOwner } from '../cases/cases.js';
import { copyChecklist } from '../checklists/checklists.js';
import { allowRows } from '../common/allowances.js';
import { addFolders } from '../media/folders.js';
import { addTasks } from '../tasks/tasks.js';
import { isActiveMember } from '../team/members.js';

const allBut = (fields, ...names) => Object.keys(fields).filter((name) => !names.includes(name));
const COPIED_OF_CASE = allBut(CASE_FIELDS, 'status', 'ownerMemberId');
const COPIED_OF_TASK = allBut(TASK_FIELDS, 'status', 'dueDate', 'assigneeMemberId');
const COPIED_OF_FOLDER = ['name', 'internal'];
const COPIED_OF_ITEM = ['type', 'required', 'label', 'unit', 'min', 'max', 'options'];

const pick = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/** The calendar day of an organisation, now or at some `moment`. */
export const organisationDay = async (orgId, moment = now()) => wallClock((await Organisation.get(orgId)).timeZone, moment).date;

async function blankChecklist(caseId) {
  const [checklist, items] = await Promise.all([checklistOfCase(caseId), itemsOfCase(caseId)]);
  if (!checklist) return null;
  const itemsIn = (index) => items.filter(({ section }) => section === index).map((item) => pick(item, COPIED_OF_ITEM));
  return { name: checklist.name, sections: checklist.sectionTitles.map((title, index) => ({ title, items: itemsIn(index) })) };
}

/**
 * Resolves to `{ blueprint, ownerMemberId, startDate }` for a locked case. Its tasks count their days from `startDate`, the earliest of
 * their dates. A task that was raised from a finding belongs to that answer, and is left out with it.
 */
export async function takeBlueprint(member, caseRecord) {
  const [allTasks, folders, checklist] = await Promise.all([tasksOfCase(caseRecord.id), foldersOfCase(caseRecord.id), blankChecklist(caseRecord.id)]);
  const kept = allTasks.filter(({ checklistItemId }) => !checklistItemId);
  if (kept.length > SCHEDULE_LIMITS.tasks) throw scheduleErrors.tooManyTasksToCopy();

  const present = new Set();
  for (const id of new Set(kept.flatMap((task) => task.assigneeMemberId ?? []))) if (await isActiveMember(id)) present.add(id);
  const [startDate] = kept.flatMap((task) => task.dueDate ?? []).sort();
  const tasks = kept.map((task) => ({
    ...pick(task, COPIED_OF_TASK),
    assigneeMemberId: present.has(task.assigneeMemberId) ? task.assigneeMemberId : null,
    dueInDays: task.dueDate && daysBetween(startDate, task.dueDate),
  }));
  return {
    blueprint: { fields: pick(caseRecord, COPIED_OF_CASE), folders: folders.map((folder) => pick(folder, COPIED_OF_FOLDER)), tasks, checklist },
    ownerMemberId: (await standInOwner(member, { ...caseRecord, status: 'open' })) ?? caseRecord.ownerMemberId,
    startDate,
  };
}

/** Makes an open case whose first dated task is due on `date`. `fields` add to the blueprint's or replace them. */
export async function buildCase(member, blueprint, date, fields) {
  await allowRows(blueprint);
  const caseRecord = await createCase(member, { ...blueprint.fields, ...fields });
  const tasks = blueprint.tasks.map(({ dueInDays, ...task }) => ({ ...task, dueDate: dueInDays === null ? null : shiftDate(date, dueInDays) }));
  await addFolders(caseRecord.id, blueprint.folders);
  await addTasks(member, caseRecord, tasks);
  if (blueprint.checklist) copyChecklist(member, caseRecord.id, blueprint.checklist);
  return caseRecord;
}

/** The copy's work is due as long after today as the original's was after its creation, and never in the past. */
export async function duplicateCase(member, caseId, { id }) {
  const original = await lockCase(caseId);
  const earlier = id && (await Case.find(id));
  if (earlier) return presentCase(earlier);

  const { blueprint, ownerMemberId, startDate } = await takeBlueprint(member, original);
  const notice = startDate ? Math.max(0, daysBetween(await organisationDay(member.orgId, original.createdAt), startDate)) : 0;
  const copy = await buildCase(member, blueprint, shiftDate(await organisationDay(member.orgId), notice), { id, ownerMemberId });
  recordActivity(member, copy.id, 'case_duplicated', { subject: formatRefCode(original.refNumber) });
  return presentCase(await rereadCase(copy.id));
}
