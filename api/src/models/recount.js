// For working out again what is otherwise kept up to date with each write.
import { CASE_STATUSES } from '@teamcase/domain/cases';
import { query, seeingTrash } from '../db/scope.js';
import { join, ownRows, raw, sql } from '../db/sql.js';
import { Case, CASE_LOCK, lockNextRefNumber } from './case.js';

/** Resolves to the last reference given out. A case in the trash keeps its reference, and is in no count. */
export async function recountTally() {
  // Whoever is changing a status either has committed by then, or shifts the tally afterwards.
  await lockNextRefNumber();
  const [{ highest }] = await seeingTrash(() => query(sql`SELECT max("refNumber") AS highest FROM cases WHERE ${ownRows()}`));
  const counts = CASE_STATUSES.map((status) => sql`${raw(status)} = (SELECT count(*) FROM cases WHERE ${ownRows()} AND status = ${status})`);
  const [{ lastRefNumber }] = await query(sql`
    UPDATE case_tallies SET "lastRefNumber" = greatest("lastRefNumber", ${highest}), ${join(counts)} WHERE ${ownRows()} RETURNING "lastRefNumber"`);
  return lastRefNumber;
}

export const lockCasesBetween = (first, last) => Case.where(sql`"refNumber" BETWEEN ${first} AND ${last} ORDER BY id FOR ${raw(CASE_LOCK)}`);
