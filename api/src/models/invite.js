import { DataTypes } from 'sequelize';
import { asSystem, now, query, write } from '../db/scope.js';
import { sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Invite = defineTable('invites', {
  columns: { emailHash: TEXT, role: TEXT, invitedBy: UUID, status: TEXT, createdAt: DATE, expiresAt: DATE },
  sealed: ['email'],
});

/** Expiry is read from the clock. The stored status says so only once a newer invite has replaced this one. */
export const inviteStatus = ({ status, expiresAt }) => (status === 'pending' && expiresAt <= now() ? 'expired' : status);

/** `{ id, orgId, status, expiresAt }` of the invites to one address, from every organisation. */
export const locateInvites = (emailHash) =>
  asSystem(() => query(sql`SELECT id, "orgId", status, "expiresAt" FROM invites WHERE "emailHash" = ${emailHash} ORDER BY "createdAt"`));

export const InviteMail = defineTable('invite_mails', { columns: { senderUserId: UUID, emailHash: TEXT, createdAt: DATE } });

/** `{ emailHash, createdAt }` of the invitation mails that one person sent after a moment, from any organisation, oldest first. */
export const inviteMailsFrom = (userId, moment) =>
  asSystem(() =>
    query(sql`SELECT "emailHash", "createdAt" FROM invite_mails WHERE "senderUserId" = ${userId} AND "createdAt" > ${moment} ORDER BY "createdAt"`)
  );

export const deleteInviteMailsBefore = (moment) => asSystem(() => write(sql`DELETE FROM invite_mails WHERE "createdAt" < ${moment}`));
