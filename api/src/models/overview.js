// Work within a span of the organisation's days: `{ from, dayStarts, since, until }`. The days come as the moments at which they start,
// so that the database needs to know no time zone.
import { CASE_STATUSES } from '@teamcase/domain/cases';
import { query, queryColumn } from '../db/scope.js';
import { all, join, ownRows, raw, sql } from '../db/sql.js';
import { Task, taskConditions } from './task.js';

const within = (column, { since, until }) => sql`${raw(column)} >= ${since} AND ${raw(column)} < ${until}`;

/** Counted from 0. */
const dayOf = (column, { dayStarts }) => sql`(width_bucket(${raw(column)}, ${dayStarts}::timestamptz[]) - 1)`;

const doneWithin = (span) => sql`status = 'done' AND ${within('"completedAt"', span)}`;

const isOnTime = (span) => sql`"dueDate" >= ${span.from}::date + ${dayOf('"completedAt"', span)}`;

const casesWithin = (column, span) => sql`
  (SELECT "ownerMemberId" AS "memberId", ${dayOf(column, span)} AS day, date_part('epoch', "closedAt" - "createdAt") / 86400 AS days
   FROM cases WHERE ${ownRows()} AND status = ANY(${CASE_STATUSES}) AND ${within(column, span)}) c`;

/** `[{ memberId, day, count }]`: a row for each owner, one for each day, and one with neither for the whole. */
export const countOpenedCases = (span) =>
  query(sql`SELECT "memberId", day, count(*)::int FROM ${casesWithin('"createdAt"', span)} GROUP BY GROUPING SETS ("memberId", day, ())`);

/** The same, each with the `medianDays` of those that have `daysToClose`. */
export const countClosedCases = (span) =>
  query(sql`
    SELECT "memberId", day, count(*)::int, percentile_cont(0.5) WITHIN GROUP (ORDER BY days) FILTER (WHERE days >= 0) AS "medianDays"
    FROM ${casesWithin('"closedAt"', span)} GROUP BY GROUPING SETS ("memberId", day, ())`);

/** `[{ memberId, done, dated, onTime }]` by assignee, where `dated` counts those that had a due date. */
export const countDoneTasks = (span) =>
  query(sql`
    SELECT "assigneeMemberId" AS "memberId", count(*)::int AS done, count("dueDate")::int AS dated,
           count(*) FILTER (WHERE ${isOnTime(span)})::int AS "onTime"
    FROM tasks WHERE ${ownRows()} AND ${doneWithin(span)} GROUP BY 1`);

/** The last done first. `after` is `[completedAt, id]`. */
export function doneTasks({ span, onTime, after, limit, ...filter }) {
  const wanted = all(...taskConditions(filter), doneWithin(span), onTime && isOnTime(span), after && sql`("completedAt", id) < (${join(after)})`);
  return Task.where(sql`${wanted} ORDER BY "completedAt" DESC, id DESC LIMIT ${limit}`);
}

/** The ids of the tasks for an export, the soonest due first. */
export function taskIdsToExport({ finished, dated, span, onTime, ...filter }) {
  const byCompletion = dated === 'completed';
  const wanted = all(
    ownRows(),
    !finished && !byCompletion && sql`pending`,
    ...taskConditions(filter),
    byCompletion && (span ? doneWithin(span) : sql`status = 'done'`),
    !byCompletion && span && within('"createdAt"', span),
    onTime && isOnTime(span)
  );
  return queryColumn(sql`SELECT id FROM tasks WHERE ${wanted} ORDER BY "dueOrder", "createdAt", id`);
}
