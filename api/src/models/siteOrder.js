import { SITE_LIMITS } from '@teamcase/domain/sites';
import { raw, sql } from '../db/sql.js';

export const LAST_FEW = raw(`ORDER BY "createdAt" DESC, "refNumber" DESC LIMIT ${SITE_LIMITS.earlierCases}`);

/** The end of a statement on `cases`, which picks those before a case at its site. Each of the three is a value or a piece of `sql`. */
export const earlierAtSite = ({ siteId, createdAt, refNumber }) =>
  sql`"siteId" = ${siteId} AND ("createdAt", "refNumber") < (${createdAt}, ${refNumber}) ${LAST_FEW}`;
