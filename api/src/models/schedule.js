import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { SCHEDULE_FIELDS } from '@teamcase/domain/schedules';
import { DataTypes } from 'sequelize';
import { asSystem, query, seeingTrash } from '../db/scope.js';
import { all, join, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { Case } from './case.js';

const { DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export const Schedule = defineTable('schedules', {
  fields: SCHEDULE_FIELDS,
  columns: {
    ownerMemberId: UUID,
    every: INTEGER,
    unit: TEXT,
    firstDate: DATEONLY,
    untilDate: DATEONLY,
    leadDays: INTEGER,
    state: TEXT,
    nextDate: DATEONLY,
    lastDate: DATEONLY,
    skippedFrom: DATEONLY,
    skippedTo: DATEONLY,
    createdBy: UUID,
    createdAt: DATE,
    version: INTEGER,
  },
  sealed: ['blueprint', 'obstacle'],
  defaults: { version: 1 },
});

const ORDER = sql`CASE WHEN state = 'active' THEN "nextDate" ELSE ${NO_DUE_DATE}::date END, state = 'ended', id`;

/** Active ones by their next date, then the paused, then the ended. `after` is `[date, hasEnded, id]`. */
export const schedulesInOrder = ({ after, limit }) =>
  Schedule.cachedWhere(sql`${all(after && sql`(${ORDER}) > (${join(after)})`)} ORDER BY ${ORDER} LIMIT ${limit}`);

export const activeSchedulesDueBy = (date) => Schedule.cachedWhere(sql`state = 'active' AND "nextDate" <= ${date} ORDER BY id`);

/** Latest first, and last the case that the schedule was made from. */
export const casesOfSchedule = (scheduleId, limit) =>
  Case.cachedWhere(sql`"scheduleId" = ${scheduleId} ORDER BY "occurrenceDate" DESC NULLS LAST, id LIMIT ${limit}`);

/** Also if its case is in the trash. */
export const hasOccurrence = async (scheduleId, date) =>
  (await seeingTrash(() => query(sql`SELECT FROM cases WHERE ${ownRows()} AND "scheduleId" = ${scheduleId} AND "occurrenceDate" = ${date}`))).length >
  0;

/** `{ id, orgId }` of the schedules that have a case to make, or that skipped dates which are still to come. `zones` are `{ timeZone, today }`. */
export const locateDueSchedules = (zones) =>
  asSystem(() =>
    query(sql`
      SELECT s.id, s."orgId"
      FROM unnest(${zones.map(({ timeZone }) => timeZone)}::text[], ${zones.map(({ today }) => today)}::date[]) AS zone (name, today)
      JOIN schedules s ON (s.state = 'active' AND s."makeOn" <= zone.today) OR s."skippedTo" > zone.today
      JOIN organisations o ON o.id = s."orgId" AND o."timeZone" = zone.name
      ORDER BY s."nextDate", s."createdAt"`)
  );
