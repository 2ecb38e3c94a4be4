import { errors } from '@teamcase/domain/errors';
import { DataTypes } from 'sequelize';
import { sequelize } from './connection.js';
import { recall, ROW_VERSION } from './recordCache.js';
import { currentScope, query, queryColumn, write } from './scope.js';

const quote = (name) => `"${name}"`;

/**
 * A table whose rows come and go as plain records. `columns` are stored in the clear; the `sealed` fields are stored together in one
 * encrypted column that is bound to the row. Every method is limited to the scope's organisation, through `orgColumn` (null for
 * account tables). Look-ups and writes by id are prepared statements; the rest take Sequelize's options.
 */
export function defineTable(name, { columns, sealed = [], orgColumn = 'orgId' }) {
  const clear = { id: { type: DataTypes.UUID, primaryKey: true }, ...(orgColumn === 'orgId' && { orgId: DataTypes.UUID }), ...columns };
  const attributes = sealed.length > 0 ? { ...clear, sealed: DataTypes.BLOB } : clear;
  const clearNames = Object.keys(clear);
  const names = Object.keys(attributes);
  const jsonNames = new Set(clearNames.filter((column) => clear[column] === DataTypes.JSONB));
  const columnList = names.map(quote).join(', ');
  // $1 is always the organisation, so that statements are numbered alike on both kinds of table.
  const ownRows = orgColumn ? `${quote(orgColumn)} = $1` : '$1::uuid IS NULL';
  const withOrg = (values) => [currentScope().orgId, ...values];
  const changeable = names.filter((column) => !['id', 'orgId'].includes(column));

  const model = () => sequelize.models[name] ?? sequelize.define(name, attributes);

  function scoped(options = {}) {
    const { transaction, orgId } = currentScope();
    return { ...options, transaction, where: [orgColumn ? { [orgColumn]: orgId } : {}, options.where ?? {}] };
  }

  // Copying a whole shape is several times faster than growing an object one key at a time.
  const blank = Object.fromEntries([...clearNames, ...sealed].map((field) => [field, null]));

  function fromRow(row) {
    const record = { ...blank };
    for (const column of clearNames) record[column] = row[column];
    return row.sealed ? Object.assign(record, JSON.parse(currentScope().keyring.open(row.sealed, `${name} ${row.id}`).toString())) : record;
  }

  function seal(record) {
    const fields = Object.fromEntries(sealed.map((field) => [field, record[field]]));
    return currentScope().keyring.seal(JSON.stringify(fields), `${name} ${record.id}`);
  }

  function storedValue(record, column) {
    if (column === 'sealed') return seal(record);
    return jsonNames.has(column) ? JSON.stringify(record[column]) : record[column];
  }

  const selectSql = `SELECT ${columnList} FROM ${name} WHERE ${ownRows} AND `;
  const versionsSql = `SELECT ${ROW_VERSION} FROM ${name} WHERE ${ownRows} AND `;
  const insertSql = `INSERT INTO ${name} (${columnList}) VALUES (${names.map((_, index) => `$${index + 1}`).join(', ')})`;
  const saveSql = `UPDATE ${name} SET ${changeable.map((column, index) => `${quote(column)} = $${index + 3}`).join(', ')} WHERE ${ownRows} AND id = $2`;

  const table = {
    name,
    columnList,
    fromRow,
    seal,

    /** Prepared: `select('"caseId" = $2 ORDER BY position', [caseId])`. The values start at $2. */
    select: async (condition, values = []) => (await query(selectSql + condition, withOrg(values))).map(fromRow),

    /** Like `select`, for a list that is asked for again and again: see `recordCache.js`. */
    list: async (condition, values = []) => recall(table, await queryColumn(versionsSql + condition, withOrg(values))),

    /** A Map by id of rows that are still sealed. */
    rowsOf: async (ids) => new Map((await query(`${selectSql}id = ANY($2)`, withOrg([`{${ids}}`]))).map((row) => [row.id, row])),

    /** The record or undefined. `lock` is a row lock such as 'UPDATE'. */
    find: async (id, { lock } = {}) => (await table.select(lock ? `id = $2 FOR ${lock}` : 'id = $2', [id]))[0],

    /** The record, or the refusal that an unknown id and another organisation's id share. */
    async get(id, options) {
      const record = await table.find(id, options);
      if (!record) throw errors.notFound();
      return record;
    },

    // `insert`, `save` and `remove` do not wait: see `write`. A missing column is stored as null, whatever its SQL default.
    insert(values) {
      const record = orgColumn === 'orgId' ? { ...values, orgId: currentScope().orgId } : values;
      const stored = names.map((column) => storedValue(record, column));
      write(insertSql, stored);
      return record;
    },

    /** Writes the whole record, so read it under a lock first. */
    save(record) {
      write(saveSql, withOrg([record.id, ...changeable.map((column) => storedValue(record, column))]));
      return record;
    },

    remove: (id) => write(`DELETE FROM ${name} WHERE ${ownRows} AND id = $2`, withOrg([id])),

    findAll: async (options) => (await model().findAll({ ...scoped(options), raw: true })).map(fromRow),
    findOne: async (options) => (await table.findAll({ ...options, limit: 1 }))[0],
    count: (options) => model().count(scoped(options)),
    /** Changes clear columns, and resolves to the number of rows. */
    update: async (values, options) => (await model().update(values, scoped(options)))[0],
    destroy: (options) => model().destroy(scoped(options)),
  };
  return table;
}
