import { DataTypes, Op } from 'sequelize';
import { asSystem, now, query, write } from '../db/scope.js';
import { all, join, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export const ShareLink = defineTable('share_links', {
  columns: {
    caseId: UUID,
    tokenHash: TEXT,
    includeMedia: BOOLEAN,
    createdBy: UUID,
    createdAt: DATE,
    expiresAt: DATE,
    revokedAt: DATE,
    viewCount: INTEGER,
  },
  defaults: { viewCount: 0 },
});

/** Newest first. `after` is `[createdAt, id]`. */
export function linksOfCase(caseId, { after, limit }) {
  const wanted = all(sql`"caseId" = ${caseId}`, after && sql`("createdAt", id) < (${join(after)})`);
  return ShareLink.where(sql`${wanted} ORDER BY "createdAt" DESC, id DESC LIMIT ${limit}`);
}

export const activeLinksBy = (memberId) =>
  ShareLink.findAll({ where: { createdBy: memberId, expiresAt: { [Op.gt]: now() }, revokedAt: null }, order: ['caseId'] });

/** The link with this hash, in whichever organisation. */
export const locateLink = (tokenHash) =>
  asSystem(async () => (await query(sql`SELECT ${ShareLink.columnList} FROM share_links WHERE "tokenHash" = ${tokenHash}`))[0]);

/** Views are counted without the case's lock. */
export const countView = (id) => write(sql`UPDATE share_links SET "viewCount" = "viewCount" + 1 WHERE ${ownRows()} AND id = ${id}`);

export const revokeLinksOfCases = (caseIds) =>
  write(sql`UPDATE share_links SET "revokedAt" = ${now()} WHERE ${ownRows()} AND "caseId" = ANY(${caseIds}) AND "revokedAt" IS NULL`);
