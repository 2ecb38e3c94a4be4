import { DataTypes } from 'sequelize';
import { newWrappedKey } from '../crypto/masterKey.js';
import { asSystem, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { DATE, TEXT, UUID } = DataTypes;

export const Organisation = defineTable('organisations', {
  orgColumn: 'id',
  columns: { ownerId: UUID, timeZone: TEXT, createdAt: DATE },
  sealed: ['name'],
});

/** Makes the row and its key, which must exist before anything can be sealed inside the organisation, its own name included. */
export const foundOrganisation = ({ id, ownerId, timeZone, createdAt }) =>
  asSystem(() => {
    const values = [id, ownerId, timeZone, createdAt, newWrappedKey(id)];
    write('INSERT INTO organisations (id, "ownerId", "timeZone", "createdAt", "wrappedKey") VALUES ($1, $2, $3, $4, $5)', values);
    write('INSERT INTO case_tallies ("orgId") VALUES ($1)', [id]);
  });
