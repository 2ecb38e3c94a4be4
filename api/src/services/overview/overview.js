import { wallClock } from '@teamcase/domain/dates';
import { now } from '../../db/scope.js';
import { Organisation } from '../../models/organisation.js';
import { countClosedCases, countDoneTasks, countOpenedCases, doneTasks } from '../../models/overview.js';
import { countPendingTasks } from '../../models/task.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { resolveAssignee, withTheirCases } from '../tasks/taskLists.js';
import { spanOf } from './span.js';

const CURSOR = cursorOf(cursorParts.time, cursorParts.id);

const NO_WORK = { opened: 0, closed: 0, medianDaysToClose: null, done: 0, doneWithDueDate: 0, doneOnTime: 0, overdue: 0 };

const ofOpened = ({ count }) => ({ opened: count });
const ofClosed = ({ count, medianDays }) => ({ closed: count, medianDaysToClose: medianDays });

/** Cases count for their owner and tasks for their assignee, archived ones included. */
export async function describeOverview(member, range) {
  const { timeZone } = await Organisation.get(member.orgId);
  const span = spanOf(timeZone, range);
  const today = wallClock(timeZone, now()).date;
  const [opened, closed, done, pending] = await Promise.all([
    countOpenedCases(span),
    countClosedCases(span),
    countDoneTasks(span),
    countPendingTasks(today),
  ]);

  const total = { ...NO_WORK };
  const days = span.dates.map((date) => ({ date, opened: 0, closed: 0 }));
  const people = new Map();
  const person = (memberId) => people.get(memberId) ?? people.set(memberId, { memberId, ...NO_WORK }).get(memberId);

  for (const [name, rows, figuresOf] of [
    ['opened', opened, ofOpened],
    ['closed', closed, ofClosed],
  ]) {
    for (const row of rows) {
      if (row.day !== null) days[row.day][name] = row.count;
      else Object.assign(row.memberId ? person(row.memberId) : total, figuresOf(row));
    }
  }
  function add(memberId, counts) {
    for (const figures of [total, person(memberId)]) for (const [name, count] of Object.entries(counts)) figures[name] += count;
  }
  for (const row of done) add(row.memberId, { done: row.done, doneWithDueDate: row.dated, doneOnTime: row.onTime });
  for (const { assigneeMemberId, overdue } of pending) if (overdue > 0) add(assigneeMemberId, { overdue });

  return { ...range, today, total, days, people: [...people.values()].sort((a, b) => String(a.memberId).localeCompare(b.memberId)) };
}

export async function listDoneTasks(member, { assignee, from, to, onTime, cursor, limit }) {
  const { timeZone } = await Organisation.get(member.orgId);
  const tasks = await doneTasks({
    assigneeMemberId: await resolveAssignee(member, assignee),
    span: spanOf(timeZone, { from, to }),
    onTime,
    after: readCursor(cursor, CURSOR),
    limit: limit + 1,
  });
  return withTheirCases(toPage(tasks, limit, (task) => [task.completedAt, task.id]));
}
