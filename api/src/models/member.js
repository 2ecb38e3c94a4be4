import { DataTypes } from 'sequelize';
import { asSystem, query } from '../db/scope.js';
import { sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export const Member = defineTable('members', {
  columns: { userId: UUID, role: TEXT, active: BOOLEAN, joinedAt: DATE },
  sealed: ['email', 'displayName'],
});

/** `{ id, orgId }` of a user's active memberships, in every organisation. */
export const locateMemberships = (userId) =>
  asSystem(() => query(sql`SELECT id, "orgId" FROM members WHERE "userId" = ${userId} AND active ORDER BY "joinedAt"`));
