// A case and the step of its schedule's `nextDate` commit together, which is what makes each occurrence exactly once.
import { wallClock } from '@teamcase/domain/dates';
import { Refusal } from '@teamcase/domain/errors';
import { countBefore, firstDateFrom, nthDate, shiftDate } from '@teamcase/domain/recurrence';
import { SCHEDULE_LIMITS } from '@teamcase/domain/schedules';
import { inOrganisation } from '../../db/scope.js';
import { timeZonesInUse } from '../../models/notification.js';
import { hasOccurrence, locateDueSchedules, Schedule } from '../../models/schedule.js';
import { logFault } from '../../support/log.js';
import { notifyOfStuckSchedule } from '../notifications/occasions.js';
import { isActiveMember, lockTeam } from '../team/members.js';
import { buildCase, organisationDay } from './copies.js';
import { announceSchedule } from './schedules.js';

const SERVER_FAULT = 'The server failed to create it. Whoever runs the server can find the cause in its log.';

const dateAfter = (schedule, date) => firstDateFrom(schedule, shiftDate(date, 1));
const isDue = ({ state, nextDate, leadDays }, today) => state === 'active' && shiftDate(nextDate, -leadDays) <= today;

/** Passes over all but the latest of the dates that were missed. */
function skipSurplus(schedule, today) {
  const end = schedule.untilDate && schedule.untilDate < today ? shiftDate(schedule.untilDate, 1) : today;
  const firstKept = countBefore(schedule, end) - SCHEDULE_LIMITS.missed;
  if (firstKept <= countBefore(schedule, schedule.nextDate)) return null;
  // A schedule that stays stuck skips one date after another.
  const goesOn = schedule.skippedTo && dateAfter(schedule, schedule.skippedTo) === schedule.nextDate;
  const skippedFrom = goesOn ? schedule.skippedFrom : schedule.nextDate;
  return { skippedFrom, skippedTo: nthDate(schedule, firstKept - 1), nextDate: nthDate(schedule, firstKept) };
}

/** Dates that were skipped and are still to come were not missed: the clock had run ahead. */
function takeSkipBack(schedule, today) {
  const { state, lastDate, skippedFrom } = schedule;
  const forgotten = { skippedFrom: null, skippedTo: null };
  const ranOut = state === 'ended' && lastDate && !dateAfter(schedule, lastDate);
  // What a person ended stays so, and still names the dates that have passed without a case.
  if (state === 'ended' && !ranOut) return skippedFrom <= today ? { skippedTo: today } : forgotten;
  const nextDate = firstDateFrom(schedule, skippedFrom);
  return nextDate ? { ...forgotten, nextDate, lastDate: shiftDate(skippedFrom, -1), state: ranOut ? 'active' : state } : forgotten;
}

async function makeOccurrence(schedule) {
  const { id, orgId, title, ownerMemberId, createdBy, blueprint, nextDate: date } = schedule;
  if (!(await hasOccurrence(id, date))) {
    const actor = { id: (await isActiveMember(createdBy)) ? createdBy : ownerMemberId, orgId, via: 'schedule' };
    await buildCase(actor, blueprint, date, { title, ownerMemberId, scheduleId: id, occurrenceDate: date });
  }
  const nextDate = dateAfter(schedule, date);
  return { lastDate: date, nextDate, state: nextDate ? 'active' : 'ended', obstacle: null };
}

async function nextStep(schedule, today) {
  if (schedule.skippedTo > today) return takeSkipBack(schedule, today);
  if (!isDue(schedule, today)) return null;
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

/** It is tried again at each run, so it catches up by itself once the cause is gone. */
async function markStuck(id, error) {
  lockTeam();
  const schedule = await Schedule.get(id);
  const obstacle = error instanceof Refusal ? error.message : SERVER_FAULT;
  if (obstacle === schedule.obstacle || !isDue(schedule, await organisationDay(schedule.orgId))) return;
  announceSchedule(Schedule.update(schedule, { obstacle }));
  await notifyOfStuckSchedule(schedule);
}

const logUnlessRefused = (error) => error instanceof Refusal || logFault('schedule', error);

/** Makes every case whose day has come, each in a transaction of its own, and one for each schedule in turn. */
export async function makeDueOccurrences({ signal } = {}) {
  const zones = (await timeZonesInUse()).map(({ timeZone }) => ({ timeZone, today: wallClock(timeZone).date }));
  const waiting = await locateDueSchedules(zones);
  while (waiting.length > 0 && !signal?.aborted) {
    const due = waiting.shift();
    try {
      if (await inOrganisation(due.orgId, () => advance(due.id))) waiting.push(due);
    } catch (error) {
      logUnlessRefused(error);
      // That is refused in turn if the organisation has just been deleted.
      await inOrganisation(due.orgId, () => markStuck(due.id, error)).catch(logUnlessRefused);
    }
  }
}
