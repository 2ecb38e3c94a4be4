import { DataTypes } from 'sequelize';
import { asSystem, currentScope, now, query, write } from '../db/scope.js';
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
});

/** Newest first. `after` is `[createdAt, id]`. */
export function linksOfCase(caseId, { after = [], limit }) {
  const isAfter = after.length > 0 ? 'AND ("createdAt", id) < ($4, $5)' : '';
  return ShareLink.select(`"caseId" = $2 ${isAfter} ORDER BY "createdAt" DESC, id DESC LIMIT $3`, [caseId, limit, ...after]);
}

export const activeLinksBy = (memberId) =>
  ShareLink.select('"createdBy" = $2 AND "expiresAt" > $3 AND "revokedAt" IS NULL ORDER BY "caseId"', [memberId, now()]);

/** The link with this hash, in whichever organisation. */
export const locateLink = (tokenHash) =>
  asSystem(async () => (await query(`SELECT ${ShareLink.columnList} FROM share_links WHERE "tokenHash" = $1`, [tokenHash]))[0]);

// Views are counted without the case's lock, so these two change one column each and never save the whole record.
export const countView = (id) =>
  write('UPDATE share_links SET "viewCount" = "viewCount" + 1 WHERE "orgId" = $1 AND id = $2', [currentScope().orgId, id]);

export const markRevoked = (id) => write('UPDATE share_links SET "revokedAt" = $3 WHERE "orgId" = $1 AND id = $2', [currentScope().orgId, id, now()]);
