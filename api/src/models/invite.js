import { DataTypes } from 'sequelize';
import { asSystem, query } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Invite = defineTable('invites', {
  columns: { emailHash: TEXT, role: TEXT, invitedBy: UUID, status: TEXT, createdAt: DATE, expiresAt: DATE },
  sealed: ['email'],
});

/** `{ id, orgId, status, expiresAt }` of the invites to one address, from every organisation. */
export const locateInvites = (emailHash) =>
  asSystem(() => query('SELECT id, "orgId", status, "expiresAt" FROM invites WHERE "emailHash" = $1 ORDER BY "createdAt"', [emailHash]));
