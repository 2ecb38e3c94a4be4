// Times that lie ahead, because they were written while the server's clock ran fast.
import { asSystem, query, write } from '../db/scope.js';
import { ownRows, sql } from '../db/sql.js';
import { CASE_STATUSES } from '@teamcase/domain/cases';

const casesAfter = (moment) => sql`status = ANY(${CASE_STATUSES}) AND "updatedAt" > ${moment} AND trashed IS NULL`;

/** Whether any account was made by then. If none was, it is the clock that is wrong, and not the data. */
export const hadAccountsBy = async (moment) =>
  (await asSystem(() => query(sql`SELECT FROM users WHERE "createdAt" <= ${moment} LIMIT 1`))).length > 0;

export const organisationsWithPostdated = (moment, latestInviteExpiry) =>
  asSystem(() =>
    query(sql`
      SELECT id FROM organisations o
      WHERE EXISTS (SELECT FROM cases WHERE "orgId" = o.id AND ${casesAfter(moment)} OFFSET 0)
         OR id IN (SELECT "orgId" FROM share_links WHERE "createdAt" > ${moment})
         OR id IN (SELECT "orgId" FROM invites WHERE status = 'pending' AND "expiresAt" > ${latestInviteExpiry})`)
  );

/** Dates the cases that were changed after `moment` just before `to`, in the same order, and resolves to their ids. */
export const redateCases = (moment, to) =>
  query(sql`
    UPDATE cases SET "updatedAt" = ${to}::timestamptz - place * interval '1 millisecond'
    FROM (SELECT id AS "caseId", row_number() OVER (ORDER BY "updatedAt" DESC) AS place FROM cases WHERE ${ownRows()} AND ${casesAfter(moment)}) ahead
    WHERE ${ownRows()} AND id = "caseId" RETURNING id`);

/** Each keeps the lifetime that it was given. */
export const redateShareLinks = (moment, to) =>
  write(sql`
    UPDATE share_links SET "createdAt" = ${to}, "expiresAt" = ${to}::timestamptz + ("expiresAt" - "createdAt")
    WHERE ${ownRows()} AND "createdAt" > ${moment}`);
