import { MAX_PLANNED_TASKS } from '@teamcase/domain/planner';
import { datesOf, laterDate, shiftDate } from '@teamcase/domain/recurrence';
import { cachedCases } from '../../models/case.js';
import { activeSchedulesDueBy } from '../../models/schedule.js';
import { pendingTasks } from '../../models/task.js';
import { caseOfTask } from './taskLists.js';

/** The open tasks of the seven days from `from`, with no more than a card shows and a move needs. */
export async function listPlannedTasks({ from }) {
  const tasks = await pendingTasks({ dueAfter: shiftDate(from, -1), dueBefore: shiftDate(from, 7), limit: MAX_PLANNED_TASKS });
  const cases = await cachedCases([...new Set(tasks.map(({ caseId }) => caseId))]);
  const summaries = new Map(cases.map((caseRecord) => [caseRecord.id, caseOfTask(caseRecord)]));
  return tasks.map(({ id, caseId, title, assigneeMemberId, dueDate, status, urgent, createdBy, version }) => {
    return { id, caseId, title, assigneeMemberId, dueDate, status, urgent, createdBy, version, case: summaries.get(caseId) };
  });
}

/** Who will have work, and how many days after an occurrence's date. Without dated tasks, that is its owner on the date itself. */
function visitsOf({ ownerMemberId, blueprint }) {
  const dated = blueprint.tasks.filter(({ dueInDays }) => dueInDays !== null);
  if (dated.length === 0) return [{ assigneeMemberId: ownerMemberId, dueInDays: 0 }];
  return [...new Map(dated.map((task) => [`${task.assigneeMemberId} ${task.dueInDays}`, task])).values()];
}

/** The work of those days whose cases are not made yet: one entry for each schedule, person and day. */
export async function listComingWork({ from }) {
  const to = shiftDate(from, 6);
  const coming = new Map();
  for (const schedule of await activeSchedulesDueBy(to)) {
    const { id: scheduleId, title, nextDate } = schedule;
    for (const { assigneeMemberId, dueInDays } of visitsOf(schedule)) {
      for (const date of datesOf(schedule, { from: laterDate(nextDate, shiftDate(from, -dueInDays)), to: shiftDate(to, -dueInDays) })) {
        const dueDate = shiftDate(date, dueInDays);
        const id = `${scheduleId} ${dueDate} ${assigneeMemberId}`;
        coming.set(id, { id, scheduleId, title, assigneeMemberId, dueDate });
      }
    }
    if (coming.size >= MAX_PLANNED_TASKS) break;
  }
  return [...coming.values()];
}
