import { DataTypes } from 'sequelize';
import { newWrappedKey } from '../crypto/masterKey.js';
import { asSystem, write } from '../db/scope.js';
import { sql } from '../db/sql.js';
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
    write(
      sql`INSERT INTO organisations (id, "ownerId", "timeZone", "createdAt", "wrappedKey") VALUES (${id}, ${ownerId}, ${timeZone}, ${createdAt}, ${newWrappedKey(id)})`
    );
    write(sql`INSERT INTO case_tallies ("orgId") VALUES (${id})`);
  });
