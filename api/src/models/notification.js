import { DataTypes } from 'sequelize';
import { asSystem, now, query, seeingTrash, write } from '../db/scope.js';
import { all, currentOrg, empty, join, ofCase, ownRows, raw, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { ARRAY, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export const Notification = defineTable('notifications', {
  columns: {
    memberId: UUID,
    type: TEXT,
    actorMemberId: UUID,
    caseId: UUID,
    taskId: UUID,
    taskIds: ARRAY(UUID),
    noteId: UUID,
    checklistItemId: UUID,
    dueDate: DATEONLY,
    status: TEXT,
    count: INTEGER,
    createdAt: DATE,
    readAt: DATE,
  },
});

const wants = (memberId, pref) => sql`NOT EXISTS (SELECT FROM muted_notifications WHERE "memberId" = ${memberId} AND pref = ${pref})`;
const hasDevice = (memberId) => sql`EXISTS (SELECT FROM device_tokens WHERE "memberId" = ${memberId})`;

/** Adds assigned tasks to the row in which the same person has just given their case. Once that is read or mailed, they need their own. */
const joinGivenCase = (memberId, pref, { actorMemberId, caseId, taskId, taskIds }) => sql`
  UPDATE notifications SET "taskIds" = "taskIds" || ${taskIds ?? [taskId]}::uuid[]
  WHERE ${ofCase(caseId)} AND type = 'case_assigned' AND "memberId" = ${memberId} AND "actorMemberId" IS NOT DISTINCT FROM ${actorMemberId}
    AND "readAt" IS NULL AND "awaitsMail" AND ${wants(memberId, pref)}
  RETURNING id`;

/** Does not wait. It stores nothing if the member has left, has switched `pref` off, or has one of the toggles `unlessOn` on. */
export function insertNotification(memberId, { pref, unlessOn, awaitsMail }, notification) {
  const { type, actorMemberId, caseId, taskId, noteId, checklistItemId, status, count, taskIds } = notification;
  const mayJoin = type === 'task_assigned' && Boolean(caseId);
  write(sql`
    ${mayJoin ? sql`WITH joined AS (${joinGivenCase(memberId, pref, notification)})` : empty}
    INSERT INTO notifications (id, "orgId", "memberId", type, "actorMemberId", "caseId", "taskId", "noteId", "checklistItemId", status, count,
                               "taskIds", "createdAt", "awaitsMail", "awaitsPush")
    SELECT gen_random_uuid(), m."orgId", m.id, ${type}, ${actorMemberId}, ${caseId}, ${taskId}, ${noteId}, ${checklistItemId}, ${status}, ${count},
           ${taskIds}::uuid[], ${now()}, ${awaitsMail}, ${hasDevice(sql`m.id`)}
    FROM members m
    WHERE ${all(
      sql`m.${ownRows()} AND m.id = ${memberId} AND m.active AND ${wants(sql`m.id`, pref)}`,
      mayJoin && sql`NOT EXISTS (SELECT FROM joined)`,
      ...unlessOn.map((other) => sql`NOT ${wants(sql`m.id`, other)}`)
    )}`);
}

/** Does not wait. Deletes a case's notifications of one type, or only those that match `about`, such as `{ taskId }`. */
export function deleteNotifications({ caseId, type, ...about }) {
  const matches = Object.entries(about).map(([column, value]) => sql`${raw(`"${column}"`)} = ${value}`);
  write(sql`DELETE FROM notifications WHERE ${all(ofCase(caseId), sql`type = ${type}`, ...matches)}`);
}

/** Does not wait. Turns the row that gave a member a case into one for the open tasks that came with it, if they still hold any. */
export function keepTasksOfGivenCase(memberId, caseId) {
  write(sql`
    UPDATE notifications n SET type = 'task_assigned', count = cardinality(held.ids),
      "taskId" = CASE WHEN cardinality(held.ids) = 1 THEN held.ids[1] END, "taskIds" = CASE WHEN cardinality(held.ids) > 1 THEN held.ids END
    FROM (SELECT given.id, array_agg(t.id) AS ids
          FROM (SELECT id, "taskIds" FROM notifications WHERE ${ofCase(caseId)} AND type = 'case_assigned' AND "memberId" = ${memberId}) given
          JOIN tasks t ON t.id = ANY(given."taskIds") AND t.${ownRows()} AND t.pending AND t."assigneeMemberId" = ${memberId}
          GROUP BY given.id) held
    WHERE n.${ownRows()} AND n.id = held.id`);
}

/** Does not wait. Takes a task out of a member's rows for several tasks, which go with their last, and out of its case's row. */
export function removeFromFolded(memberId, { type, caseId, taskId }) {
  const folded = sql`${ownRows()} AND "memberId" = ${memberId} AND type = ${type} AND "taskIds" IS NOT NULL`;
  write(
    sql`UPDATE notifications SET "taskIds" = array_remove("taskIds", ${taskId}), count = count - 1 WHERE ${folded} AND ${taskId} = ANY("taskIds")`
  );
  // A statement of its own, so that it sees what a write in another case took out meanwhile.
  write(sql`DELETE FROM notifications WHERE ${folded} AND count = 0`);
  if (type !== 'task_assigned') return;
  const givenCase = sql`${ofCase(caseId)} AND type = 'case_assigned' AND ${taskId} = ANY("taskIds")`;
  write(sql`UPDATE notifications SET "taskIds" = array_remove("taskIds", ${taskId}) WHERE ${givenCase}`);
}

const ofMember = (memberId, since) => sql`"memberId" = ${memberId} AND "createdAt" >= ${since}`;

/** Newest first. `after` is `[createdAt, id]`. */
export const notificationsSince = (memberId, since, { after, limit }) =>
  Notification.where(
    sql`${all(ofMember(memberId, since), after && sql`("createdAt", id) < (${join(after)})`)} ORDER BY "createdAt" DESC, id DESC LIMIT ${limit}`
  );

export async function countUnread(memberId, since, most) {
  const unread = sql`SELECT FROM notifications WHERE ${ownRows()} AND ${ofMember(memberId, since)} AND "readAt" IS NULL ORDER BY "createdAt" DESC`;
  return (await query(sql`SELECT count(*)::int FROM (${unread} LIMIT ${most}) unread`))[0].count;
}

/** Marks those that `ids` names, and all up to the moment `until`. */
export function markRead(memberId, { ids = [], until = null }) {
  write(sql`
    UPDATE notifications SET "readAt" = ${now()}
    WHERE ${ownRows()} AND "memberId" = ${memberId} AND "readAt" IS NULL AND (id = ANY(${ids}) OR "createdAt" <= ${until})`);
}

/** `{ orgId, memberId }` of everyone with something from before a moment that waits for its mail. */
export const locateUnmailed = (before) =>
  asSystem(() => query(sql`SELECT DISTINCT "orgId", "memberId" FROM notifications WHERE "awaitsMail" AND "createdAt" <= ${before}`));

/** Takes the ids of a member's notifications that wait for a mail, up to a moment. No other process gets the same ones. */
export async function claimUnmailed(memberId, until) {
  const waiting = sql`${ownRows()} AND "memberId" = ${memberId} AND "awaitsMail" AND "createdAt" <= ${until}`;
  // Those about something in the trash too, or they would wait for ever.
  return (await seeingTrash(() => query(sql`UPDATE notifications SET "awaitsMail" = false WHERE ${waiting} RETURNING id`))).map(({ id }) => id);
}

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
export const claimUnpushed = () =>
  seeingTrash(() => query(sql`UPDATE notifications SET "awaitsPush" = false WHERE ${ownRows()} AND "awaitsPush" RETURNING "memberId"`));

/** A reminder stays while its task is open, so that a clock that ran ahead and was put right does not bring it again. */
export const deleteNotificationsOlderThan = (milliseconds) =>
  asSystem(() =>
    write(sql`
      DELETE FROM notifications n WHERE n."createdAt" < ${new Date(now() - milliseconds)}
        AND NOT EXISTS (SELECT FROM tasks t WHERE t.id = n."taskId" AND t."orgId" = n."orgId" AND t.pending AND t."dueDate" = n."dueDate")`)
  );

export const timeZonesInUse = () => asSystem(() => query(sql`SELECT DISTINCT "timeZone" FROM organisations`));
