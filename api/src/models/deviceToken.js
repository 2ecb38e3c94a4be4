import { DataTypes } from 'sequelize';
import { defineTable } from '../db/table.js';

const { TEXT, UUID } = DataTypes;

export const DeviceToken = defineTable('device_tokens', { columns: { memberId: UUID, sessionId: UUID, platform: TEXT }, sealed: ['pushToken'] });
