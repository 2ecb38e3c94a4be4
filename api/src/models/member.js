import { DataTypes } from 'sequelize';
import { query } from '../db/scope.js';
import { ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export const Member = defineTable('members', {
  columns: { userId: UUID, role: TEXT, active: BOOLEAN, joinedAt: DATE },
  sealed: ['email', 'displayName'],
});

export const lockIfActive = async (memberId) =>
  (await query(sql`SELECT active FROM members WHERE ${ownRows()} AND id = ${memberId} FOR KEY SHARE`))[0]?.active ?? false;
