import { DataTypes } from 'sequelize';
import { asSystem, currentScope, now, query, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { DATE, DATEONLY, TEXT, UUID } = DataTypes;

export const Notification = defineTable('notifications', {
  columns: { memberId: UUID, type: TEXT, actorMemberId: UUID, caseId: UUID, taskId: UUID, dueDate: DATEONLY, status: TEXT, createdAt: DATE },
});

const wants = (memberId, pref) => `NOT EXISTS (SELECT FROM muted_notifications WHERE "memberId" = ${memberId} AND pref = ${pref})`;
const hasDevice = (memberId) => `EXISTS (SELECT FROM device_tokens WHERE "memberId" = ${memberId})`;

const INSERT = `
  INSERT INTO notifications (id, "orgId", "memberId", type, "actorMemberId", "caseId", "taskId", status, "createdAt", "awaitsPush")
  SELECT gen_random_uuid(), $1, m.id, $4, $5, $6, $7, $8, $9, ${hasDevice('m.id')}
  FROM members m WHERE m."orgId" = $1 AND m.id = $2 AND m.active AND ${wants('m.id', '$3')}`;

/** Does not wait, and stores nothing if the member has switched `pref` off or has left. */
export const insertNotification = (memberId, pref, { type, actorMemberId, caseId, taskId, status }) =>
  write(INSERT, [currentScope().orgId, memberId, pref, type, actorMemberId, caseId, taskId, status, now()]);

const unremindedTasks = (orgId, dueDate) => `
  FROM tasks t
  WHERE t."orgId" = ${orgId} AND t.pending AND t."dueOrder" = ${dueDate} AND t."assigneeMemberId" IS NOT NULL
    AND ${wants('t."assigneeMemberId"', `'dueTomorrow'`)}
    AND NOT EXISTS (
      SELECT FROM notifications n WHERE n.type = 'task_due' AND n."taskId" = t.id AND n."memberId" = t."assigneeMemberId" AND n."dueDate" = t."dueDate")`;

// The LIMIT keeps this one look-up by index for each organisation, so that tasks with other dates cost nothing.
const OWED = `
  SELECT o.id AS "orgId", zone."dueDate"
  FROM unnest($1::text[], $2::date[]) AS zone (name, "dueDate")
  JOIN organisations o ON o."timeZone" = zone.name
  CROSS JOIN LATERAL (SELECT ${unremindedTasks('o.id', 'zone."dueDate"')} LIMIT 1) AS owed`;

/** `{ orgId, dueDate }` of the organisations that owe reminders, given `{ timeZone, dueDate }` for each zone to look at. */
export const locateOwedReminders = (zones) =>
  asSystem(() => query(OWED, [zones.map(({ timeZone }) => timeZone), zones.map(({ dueDate }) => dueDate)]));

const INSERT_REMINDERS = `
  INSERT INTO notifications (id, "orgId", "memberId", type, "caseId", "taskId", "dueDate", "createdAt", "awaitsPush")
  SELECT gen_random_uuid(), $1, t."assigneeMemberId", 'task_due', t."caseId", t.id, t."dueDate", $3, ${hasDevice('t."assigneeMemberId"')}
  ${unremindedTasks('$1', '$2')}
  ORDER BY t."createdAt", t.id ON CONFLICT DO NOTHING RETURNING "memberId"`;

/** Resolves to the `{ memberId }` of each reminder that this call added. */
export const insertReminders = (dueDate) => query(INSERT_REMINDERS, [currentScope().orgId, dueDate, now()]);

export const locateUnpushed = () => asSystem(() => query('SELECT DISTINCT "orgId" FROM notifications WHERE "awaitsPush"'));

/** Takes the notifications that wait for a push. No other process gets the same ones. */
export const claimUnpushed = () =>
  query('UPDATE notifications SET "awaitsPush" = false WHERE "orgId" = $1 AND "awaitsPush" RETURNING "memberId"', [currentScope().orgId]);

// A reminder stays while its task is open, so that a clock that ran ahead and was put right does not bring it again.
const DELETE_OLD = `
  DELETE FROM notifications n WHERE n."createdAt" < $1
    AND NOT EXISTS (SELECT FROM tasks t WHERE t.id = n."taskId" AND t."orgId" = n."orgId" AND t.pending AND t."dueDate" = n."dueDate")`;

export const deleteNotificationsOlderThan = (milliseconds) => asSystem(() => write(DELETE_OLD, [new Date(now() - milliseconds)]));

export const timeZonesInUse = () => asSystem(() => query('SELECT DISTINCT "timeZone" FROM organisations'));
