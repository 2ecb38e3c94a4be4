// Every write to a schedule takes the team's turn first, as a removal does. So they happen one at a time in all processes, and a schedule
// never names someone who has left.
import { randomUUID } from 'node:crypto';
import { diff } from '@teamcase/domain/activity';
import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { invalidField } from '@teamcase/domain/errors';
import { authorise } from '@teamcase/domain/permissions';
import { datesOf, describeRhythm, firstDateFrom, laterDate, shiftDate } from '@teamcase/domain/recurrence';
import { SCHEDULE_LIMITS, scheduleErrors } from '@teamcase/domain/schedules';
import { now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { casesOfSchedule, Schedule, schedulesInOrder } from '../../models/schedule.js';
import { recordActivity } from '../cases/activity.js';
import { lockCase, presentCase, requireVersion } from '../cases/caseAccess.js';
import { allowRows } from '../common/allowances.js';
import { announce } from '../common/changes.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { lockTeamAs, requireActiveMember } from '../team/members.js';
import { organisationDay, takeBlueprint } from './copies.js';

const CURSOR = cursorOf(cursorParts.date, cursorParts.count, cursorParts.id);
const RUNNING = { state: ['active', 'paused'] };

export const announceSchedule = ({ id }) => announce({ type: 'schedule', id });

function presentSchedule({ blueprint: { fields, tasks, checklist }, ...schedule }) {
  const nextDates = schedule.state === 'active' ? datesOf(schedule, { from: schedule.nextDate, most: SCHEDULE_LIMITS.nextDates }) : [];
  return {
    ...schedule,
    nextDate: nextDates[0] ?? null,
    nextDates,
    obstacle: schedule.obstacle ?? null,
    locationText: fields.locationText,
    tasks: tasks.map(({ title, assigneeMemberId, dueInDays }) => ({ title, assigneeMemberId, dueInDays })),
    checklistName: checklist?.name ?? null,
  };
}

export const getSchedule = async (id) => presentSchedule(await Schedule.get(id));

export async function listSchedules({ cursor, limit }) {
  const schedules = await schedulesInOrder({ after: readCursor(cursor, CURSOR), limit: limit + 1 });
  const page = toPage(schedules, limit, ({ state, nextDate, id }) => [state === 'active' ? nextDate : NO_DUE_DATE, Number(state === 'ended'), id]);
  return { ...page, data: page.data.map(presentSchedule) };
}

export async function listScheduleCases(id) {
  const [, cases] = await Promise.all([Schedule.get(id), casesOfSchedule(id, SCHEDULE_LIMITS.cases)]);
  return cases.map(presentCase);
}

/** A new or changed rhythm starts today at the earliest, and after the last date that has its case. */
async function requireNextDate(schedule) {
  const today = await organisationDay(schedule.orgId);
  const nextDate = firstDateFrom(schedule, schedule.lastDate ? laterDate(today, shiftDate(schedule.lastDate, 1)) : today);
  if (!nextDate) throw invalidField('untilDate', 'No date is left before the last date. Choose a later one.');
  return nextDate;
}

function withTasksMoved(blueprint, fromId, toId = fromId) {
  return { ...blueprint, tasks: blueprint.tasks.map((task) => (task.assigneeMemberId === fromId ? { ...task, assigneeMemberId: toId } : task)) };
}

export async function createSchedule(caller, { id = randomUUID(), caseId, ...values }) {
  const member = await lockTeamAs(caller);
  const earlier = await Schedule.find(id);
  if (earlier) return presentSchedule(earlier);
  const source = await lockCase(caseId);
  authorise(member, 'repeatCase', source);
  await requireActiveMember('ownerMemberId', values.ownerMemberId);
  if ((await Schedule.count({ where: RUNNING })) >= SCHEDULE_LIMITS.perOrganisation) throw scheduleErrors.tooManySchedules();

  const { blueprint, ownerMemberId } = await takeBlueprint(member, source);
  await allowRows(blueprint);
  const nextDate = await requireNextDate({ ...values, orgId: member.orgId });
  const schedule = Schedule.insert({
    title: source.title,
    ownerMemberId,
    ...values,
    id,
    blueprint: withTasksMoved(blueprint, ownerMemberId, values.ownerMemberId),
    nextDate,
    createdBy: member.id,
    createdAt: now(),
  });
  // An occurrence stays in the series that made it.
  if (!source.occurrenceDate) Case.update(source, { scheduleId: id });
  recordActivity(member, caseId, 'case_repeated', { subject: describeRhythm(schedule).toLowerCase() });
  announceSchedule(schedule);
  return presentSchedule(schedule);
}

async function nextDateAfter(changes, schedule) {
  if (schedule.state === 'ended') return null;
  const resumed = changes.state?.to === 'active';
  return resumed || ['every', 'unit', 'firstDate', 'untilDate'].some((name) => changes[name]) ? requireNextDate(schedule) : schedule.nextDate;
}

/** With a `caseId`, the coming cases are copies of that one. Those that were made stay as they are. */
export async function updateSchedule(caller, id, { version, caseId, ...values }) {
  const member = await lockTeamAs(caller);
  const before = await Schedule.get(id);
  authorise(member, 'editSchedule', before);
  requireVersion(before, version, presentSchedule);
  if (before.state === 'ended') throw scheduleErrors.scheduleEnded();
  await requireActiveMember('ownerMemberId', values.ownerMemberId);
  const source = caseId && (await lockCase(caseId));
  if (source) authorise(member, 'repeatCase', source);

  const taken = source ? await takeBlueprint(member, source) : before;
  const blueprint = withTasksMoved(taken.blueprint, before.ownerMemberId, values.ownerMemberId);
  const nextDate = await nextDateAfter(diff(before, values), { ...before, ...values });
  const after = Schedule.update(before, { ...values, blueprint, nextDate, obstacle: null, version: before.version + 1 });
  announceSchedule(after);
  return presentSchedule(after);
}

/** Gives a leaver's schedules, and their tasks in anyone's schedule, to their successor. The caller has locked the team. */
export async function handOverSchedules(leaverId, receiverId) {
  const successorOf = (memberId) => (memberId === leaverId ? receiverId : memberId);
  for (const before of await Schedule.findAll({ where: RUNNING })) {
    const { ownerMemberId, blueprint, version } = before;
    if (ownerMemberId !== leaverId && !blueprint.tasks.some((task) => task.assigneeMemberId === leaverId)) continue;
    const handedOver = { ownerMemberId: successorOf(ownerMemberId), blueprint: withTasksMoved(blueprint, leaverId, receiverId) };
    // If it is still stuck, the next run finds the obstacle anew and tells the new owner.
    announceSchedule(Schedule.update(before, { ...handedOver, obstacle: null, version: version + 1 }));
  }
}
