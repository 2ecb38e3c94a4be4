import { DataTypes } from 'sequelize';
import { defineTable } from '../db/table.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const User = defineTable('users', { orgColumn: null, columns: { emailHash: TEXT, createdAt: DATE }, sealed: ['email'] });

export const SignInCode = defineTable('sign_in_codes', {
  orgColumn: null,
  columns: { emailHash: TEXT, ipHash: TEXT, codeHash: TEXT, tokenHash: TEXT, wrongAttempts: INTEGER, createdAt: DATE, usedAt: DATE },
  sealed: ['email'],
});

export const Session = defineTable('sessions', {
  orgColumn: null,
  columns: { userId: UUID, usedGeneration: INTEGER, createdAt: DATE, lastUsedAt: DATE },
});

export const RefreshToken = defineTable('refresh_tokens', {
  orgColumn: null,
  columns: { sessionId: UUID, tokenHash: TEXT, generation: INTEGER, createdAt: DATE, usedAt: DATE },
});

export const CountedMail = defineTable('counted_mails', { orgColumn: null, columns: { allowanceHash: TEXT, createdAt: DATE } });

export const DeletedOrganisation = defineTable('deleted_organisations', { orgColumn: null, columns: { deletedBy: UUID, deletedAt: DATE } });
