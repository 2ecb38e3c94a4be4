import { DataTypes } from 'sequelize';
import { asSystem, now, query, write } from '../db/scope.js';
import { currentOrg, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { DATE, DATEONLY, TEXT, UUID } = DataTypes;

export const Notification = defineTable('notifications', {
  columns: { memberId: UUID, type: TEXT, actorMemberId: UUID, caseId: UUID, taskId: UUID, dueDate: DATEONLY, status: TEXT, createdAt: DATE },
});

const wants = (memberId, pref) => sql`NOT EXISTS (SELECT FROM muted_notifications WHERE "memberId" = ${memberId} AND pref = ${pref})`;
const hasDevice = (memberId) => sql`EXISTS (SELECT FROM device_tokens WHERE "memberId" = ${memberId})`;

/** Does not wait, and stores nothing if the member has switched `pref` off or has left. */
export const insertNotification = (memberId, pref, { type, actorMemberId, caseId, taskId, status }) =>
  write(sql`
    INSERT INTO notifications (id, "orgId", "memberId", type, "actorMemberId", "caseId", "taskId", status, "createdAt", "awaitsPush")
    SELECT gen_random_uuid(), m."orgId", m.id, ${type}, ${actorMemberId}, ${caseId}, ${taskId}, ${status}, ${now()}, ${hasDevice(sql`m.id`)}
    FROM members m WHERE m.${ownRows()} AND m.id = ${memberId} AND m.active AND ${wants(sql`m.id`, pref)}`);

/** Newest first. */
export const notificationsSince = (memberId, since, limit) =>
  Notification.where(sql`"memberId" = ${memberId} AND "createdAt" >= ${since} ORDER BY "createdAt" DESC, id LIMIT ${limit}`);

const ASSIGNEE = sql`t."assigneeMemberId"`;

const unremindedTasks = (orgId, dueDate) => sql`
  FROM tasks t
  WHERE t."orgId" = ${orgId} AND t.pending AND t."dueOrder" = ${dueDate} AND ${ASSIGNEE} IS NOT NULL AND ${wants(ASSIGNEE, 'dueTomorrow')}
    AND NOT EXISTS (
      SELECT FROM notifications n WHERE n.type = 'task_due' AND n."taskId" = t.id AND n."memberId" = ${ASSIGNEE} AND n."dueDate" = t."dueDate")`;

/**
 * `{ orgId, dueDate }` of the organisations that owe reminders, given `{ timeZone, dueDate }` for each zone to look at. The LIMIT keeps
 * it to one look-up by index for each organisation, so that tasks with other dates cost nothing.
 */
export const locateOwedReminders = (zones) =>
  asSystem(() =>
    query(sql`
      SELECT o.id AS "orgId", zone."dueDate"
      FROM unnest(${zones.map(({ timeZone }) => timeZone)}::text[], ${zones.map(({ dueDate }) => dueDate)}::date[]) AS zone (name, "dueDate")
      JOIN organisations o ON o."timeZone" = zone.name
      CROSS JOIN LATERAL (SELECT ${unremindedTasks(sql`o.id`, sql`zone."dueDate"`)} LIMIT 1) AS owed`)
  );

/** Resolves to the `{ memberId }` of each reminder that this call added. */
export const insertReminders = (dueDate) =>
  query(sql`
    INSERT INTO notifications (id, "orgId", "memberId", type, "caseId", "taskId", "dueDate", "createdAt", "awaitsPush")
    SELECT gen_random_uuid(), t."orgId", ${ASSIGNEE}, 'task_due', t."caseId", t.id, t."dueDate", ${now()}, ${hasDevice(ASSIGNEE)}
    ${unremindedTasks(currentOrg(), dueDate)}
    ORDER BY t."createdAt", t.id ON CONFLICT DO NOTHING RETURNING "memberId"`);

export const locateUnpushed = () => asSystem(() => query(sql`SELECT DISTINCT "orgId" FROM notifications WHERE "awaitsPush"`));

/** Takes the notifications that wait for a push. No other process gets the same ones. */
export const claimUnpushed = () => query(sql`UPDATE notifications SET "awaitsPush" = false WHERE ${ownRows()} AND "awaitsPush" RETURNING "memberId"`);

/** A reminder stays while its task is open, so that a clock that ran ahead and was put right does not bring it again. */
export const deleteNotificationsOlderThan = (milliseconds) =>
  asSystem(() =>
    write(sql`
      DELETE FROM notifications n WHERE n."createdAt" < ${new Date(now() - milliseconds)}
        AND NOT EXISTS (SELECT FROM tasks t WHERE t.id = n."taskId" AND t."orgId" = n."orgId" AND t.pending AND t."dueDate" = n."dueDate")`)
  );

export const timeZonesInUse = () => asSystem(() => query(sql`SELECT DISTINCT "timeZone" FROM organisations`));
