// A case and the step of its schedule's `nextDate` commit together, which is what makes each occurrence exactly once.
import { wallClock } from '@teamcase/domain/dates';
import { Refusal } from '@teamcase/domain/errors';
import { countBefore, firstDateFrom, nthDate, shiftDate } from '@teamcase/domain/recurrence';
import { SCHEDULE_LIMITS } from '@teamcase/domain/schedules';
import { inOrganisation } from '../../db/scope.js';
import { timeZonesInUse } from '../../models/notification.js';
import { hasOccurrence, locateDueSchedules, Schedule } from '../../models/schedule.js';
import { logFault } from '../../support/log.js';
import { isActiveMember, lockTeam } from '../team/members.js';
import { buildCase, organisationDay } from './copies.js';
import { announceSchedule } from './schedules.js';

/** Passes over all but the latest of the dates that were missed. */
function skipSurplus(schedule, today) {
  const end = schedule.untilDate && schedule.untilDate < today ? shiftDate(schedule.untilDate, 1) : today;
  const firstKept = countBefore(schedule, end) - SCHEDULE_LIMITS.missed;
  if (firstKept <= countBefore(schedule, schedule.nextDate)) return null;
  return { skippedFrom: schedule.nextDate, skippedTo: nthDate(schedule, firstKept - 1), nextDate: nthDate(schedule, firstKept) };
}

/** Dates that were skipped and are still to come were not missed: the clock had run ahead. */
function takeSkipBack(schedule) {
  const forgotten = { skippedFrom: null, skippedTo: null };
  const nextDate = schedule.state !== 'ended' && firstDateFrom(schedule, schedule.skippedFrom);
  return nextDate ? { ...forgotten, nextDate, lastDate: shiftDate(schedule.skippedFrom, -1) } : forgotten;
}

async function makeOccurrence(schedule) {
  const { id, orgId, title, ownerMemberId, createdBy, blueprint, nextDate: date } = schedule;
  if (!(await hasOccurrence(id, date))) {
    const actor = { id: (await isActiveMember(createdBy)) ? createdBy : ownerMemberId, orgId, via: 'schedule' };
    await buildCase(actor, blueprint, date, { title, ownerMemberId, scheduleId: id, occurrenceDate: date });
  }
  const nextDate = firstDateFrom(schedule, shiftDate(date, 1));
  return { lastDate: date, nextDate, state: nextDate ? 'active' : 'ended' };
}

async function nextStep(schedule, today) {
  if (schedule.skippedTo > today) return takeSkipBack(schedule);
  if (schedule.state !== 'active' || shiftDate(schedule.nextDate, -schedule.leadDays) > today) return null;
  return skipSurplus(schedule, today) ?? makeOccurrence(schedule);
}

/** Resolves to whether there was a step to take. */
async function advance(id) {
  lockTeam();
  const schedule = await Schedule.get(id);
  const changes = await nextStep(schedule, await organisationDay(schedule.orgId));
  if (changes) announceSchedule(Schedule.update(schedule, changes));
  return !!changes;
}

/** Makes every case whose day has come, each in a transaction of its own, and one for each schedule in turn. */
export async function makeDueOccurrences({ signal } = {}) {
  const zones = (await timeZonesInUse()).map(({ timeZone }) => ({ timeZone, today: wallClock(timeZone).date }));
  const waiting = await locateDueSchedules(zones);
  while (waiting.length > 0 && !signal?.aborted) {
    const due = waiting.shift();
    try {
      if (await inOrganisation(due.orgId, () => advance(due.id))) waiting.push(due);
    } catch (error) {
      // An organisation that is full catches up once it has room, and one that was just deleted needs nothing.
      if (!(error instanceof Refusal)) logFault('schedule', error);
    }
  }
}
