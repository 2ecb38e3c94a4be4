import { DataTypes } from 'sequelize';
import { now } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Invite = defineTable('invites', {
  columns: { emailHash: TEXT, role: TEXT, invitedBy: UUID, status: TEXT, mailProblem: TEXT, createdAt: DATE, expiresAt: DATE },
  sealed: ['email'],
});

/** Expiry is read from the clock. The stored status says so only once a newer invite has replaced this one. */
export const inviteStatus = ({ status, expiresAt }) => (status === 'pending' && expiresAt <= now() ? 'expired' : status);
