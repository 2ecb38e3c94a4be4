import { DataTypes } from 'sequelize';
import { query } from '../db/scope.js';
import { ofCase, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export const Signature = defineTable('signatures', {
  columns: { caseId: UUID, state: TEXT, forChecklist: BOOLEAN, collectedBy: UUID, signedAt: DATE, receivedAt: DATE, voidedBy: UUID, voidedAt: DATE },
  sealed: ['name', 'role', 'drawing', 'statement', 'voidReason'],
});

export const signaturesOfCase = (caseId) => Signature.where(sql`"caseId" = ${caseId} ORDER BY "signedAt", id`);

/** Those of the checklist, or else those of tasks, that have not been voided. */
export const standingSignatures = (caseId, { forChecklist }) =>
  Signature.where(sql`"caseId" = ${caseId} AND "forChecklist" = ${forChecklist} AND state <> 'voided'`);

export async function isAnythingSignedAround(taskId) {
  const caseId = sql`(SELECT "caseId" FROM tasks WHERE ${ownRows()} AND id = ${taskId})`;
  return (await query(sql`SELECT FROM signatures WHERE ${ofCase(caseId)} LIMIT 1`)).length > 0;
}
