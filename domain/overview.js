import * as z from 'zod';
import { caseFilterSchema } from './cases.js';
import { oneOf, pageFields, plainDate, queryFlag } from './fields.js';
import { daysBetween, mondayOf, shiftDate } from './recurrence.js';
import { taskFilterSchema } from './tasks.js';

export const MOST_DAYS_IN_RANGE = 1100;

const MS_A_DAY = 86_400_000;

const days = {
  from: plainDate('From').describe("The first day, in the organisation's time zone."),
  to: plainDate('To').describe('The last day.'),
};

function checkRange({ from, to }, context) {
  const refuse = (message) => context.addIssue({ code: 'custom', path: ['to'], message });
  if (!from !== !to) refuse('A range needs its first and its last day.');
  else if (from > to) refuse('The last day cannot be before the first.');
  else if (from && daysBetween(from, to) >= MOST_DAYS_IN_RANGE) refuse('A range can be at most three years long.');
}

const onTime = queryFlag('On time').optional().describe('Only tasks that were done by the end of their due date.');

export const rangeSchema = z.object(days).superRefine(checkRange);

export const doneTasksQuerySchema = z.object({ assignee: taskFilterSchema.shape.assignee, ...days, onTime, ...pageFields }).superRefine(checkRange);

export const caseExportSchema = caseFilterSchema.omit({ sort: true });

export const taskExportSchema = taskFilterSchema
  .extend({
    finished: queryFlag('Finished').optional().describe('Includes tasks that are done or cancelled, and those of archived cases.'),
    dated: oneOf('Dated', ['created', 'completed']).optional().describe('Which date `from` and `to` apply to: `created`, unless given.'),
    from: days.from.optional(),
    to: days.to.optional(),
    onTime,
  })
  .superRefine(checkRange)
  .refine((query) => !query.onTime || (query.dated === 'completed' && query.from), {
    path: ['onTime'],
    message: 'On time needs a range of completion dates.',
  });

/** In days of 24 hours, or null for a case that is not closed, or is dated after its closing, as an imported one without a creation date is. */
export const daysToClose = ({ createdAt, closedAt }) =>
  closedAt && closedAt >= createdAt ? (new Date(closedAt) - new Date(createdAt)) / MS_A_DAY : null;

export const daysOf = ({ from, to }) => Array.from({ length: daysBetween(from, to) + 1 }, (_, at) => shiftDate(from, at));

const FIRST_DAY_OF = { day: (date) => date, week: mondayOf, month: (date) => `${date.slice(0, 7)}-01` };

/** The week or month that holds `date`, or the one `steps` later. */
export function periodAround(unit, date, steps = 0) {
  const from = shiftDate(FIRST_DAY_OF[unit](date), steps, unit);
  return { from, to: shiftDate(shiftDate(from, 1, unit), -1) };
}

/** Sums `{ date, opened, closed }` by day, week or month, so that a chart has at most about 36 `bars`. */
export function chartOf(dailyCounts) {
  const unit = dailyCounts.length <= 35 ? 'day' : dailyCounts.length <= 190 ? 'week' : 'month';
  const bars = [];
  for (const { date, opened, closed } of dailyCounts) {
    if (bars.length === 0 || FIRST_DAY_OF[unit](date) === date) bars.push({ date, opened: 0, closed: 0 });
    bars.at(-1).opened += opened;
    bars.at(-1).closed += closed;
  }
  return { unit, bars };
}
