import { DataTypes } from 'sequelize';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export const Member = defineTable('members', {
  columns: { userId: UUID, role: TEXT, active: BOOLEAN, joinedAt: DATE },
  sealed: ['email', 'displayName'],
});
