import { isDeepStrictEqual } from 'node:util';
import { errors } from '@teamcase/domain/errors';
import { initialValues, sealedNames } from '@teamcase/domain/recordFields';
import { DataTypes } from 'sequelize';
import { deepFreeze } from '../support/deepFreeze.js';
import { sequelize } from './connection.js';
import { recall, ROW_VERSION } from './recordCache.js';
import { currentScope, query, queryColumn, write } from './scope.js';
import { currentOrg, empty, join, raw, sql } from './sql.js';

const quote = (name) => `"${name}"`;

/** A copy of the record, with those of `values` that are not undefined. */
function withValues(record, values) {
  const changed = { ...record };
  for (const field of Object.keys(values)) if (values[field] !== undefined) changed[field] = values[field];
  return changed;
}

/**
 * A table whose rows come and go as plain records. Every method is limited to the scope's organisation, through `orgColumn` (null for
 * account tables).
 *
 * - `fields`: the record's declaration in `domain`, which gives the sealed texts and the values that a new record starts with.
 * - `columns` are stored in the clear. The `sealed` fields are stored together in one encrypted column that is bound to the row.
 * - `defaults`: for what only the server sets. Anything else starts as null, whatever its SQL default.
 * - `onWrite(before, after)` follows each `insert`, which has no `before`, and each `update`.
 */
export function defineTable(name, { fields = {}, columns, sealed: alsoSealed = [], defaults, onWrite, orgColumn = 'orgId' }) {
  const sealed = [...sealedNames(fields), ...alsoSealed];
  const clear = { id: { type: DataTypes.UUID, primaryKey: true }, ...(orgColumn === 'orgId' && { orgId: DataTypes.UUID }), ...columns };
  const attributes = sealed.length > 0 ? { ...clear, sealed: DataTypes.BLOB } : clear;
  const clearNames = Object.keys(clear);
  const names = Object.keys(attributes);
  const tableName = raw(name);
  const columnList = raw(names.map(quote).join(', '));
  const ownRows = () => (orgColumn ? sql`${raw(quote(orgColumn))} = ${currentOrg()}` : sql`true`);

  // Also what a row shows for a field that was declared after it was sealed.
  const blank = { ...Object.fromEntries([...clearNames, ...sealed].map((field) => [field, null])), ...defaults };

  function requireKnown(values) {
    for (const field of Object.keys(values)) if (!Object.hasOwn(blank, field)) throw new Error(`The table ${name} stores no field "${field}"`);
    return values;
  }
  Object.assign(blank, requireKnown(initialValues(fields)));
  for (const value of Object.values(blank)) deepFreeze(value);

  const model = () => sequelize.models[name] ?? sequelize.define(name, attributes);

  function scoped(options = {}) {
    const { transaction, orgId } = currentScope();
    return { ...options, transaction, where: [orgColumn ? { [orgColumn]: orgId } : {}, options.where ?? {}] };
  }

  function fromRow(row) {
    const record = { ...blank };
    for (const column of clearNames) record[column] = row[column];
    return row.sealed ? Object.assign(record, JSON.parse(currentScope().keyring.open(row.sealed, `${name} ${row.id}`).toString())) : record;
  }

  function seal(record) {
    const texts = Object.fromEntries(sealed.map((field) => [field, record[field]]));
    return currentScope().keyring.seal(JSON.stringify(texts), `${name} ${record.id}`);
  }

  function storedValue(record, column) {
    if (column === 'sealed') return seal(record);
    return clear[column] === DataTypes.JSONB ? JSON.stringify(record[column]) : record[column];
  }

  const newRecord = (values) => Object.assign(withValues(blank, requireKnown(values)), orgColumn === 'orgId' && { orgId: currentOrg() });

  const rowsWhere = (condition) => query(sql`SELECT ${columnList} FROM ${tableName} WHERE ${ownRows()} AND ${condition}`);

  const table = {
    name,
    columnList,
    fromRow,
    seal,

    /** For `models/`: the records that meet a piece of `sql`, which may go on with ORDER BY and LIMIT. */
    where: async (condition) => (await rowsWhere(condition)).map(fromRow),

    /** Like `where`, for a list that is asked for again and again: see `recordCache.js`. */
    cachedWhere: async (condition) =>
      recall(table, await queryColumn(sql`SELECT ${raw(ROW_VERSION)} FROM ${tableName} WHERE ${ownRows()} AND ${condition}`)),

    /** A Map by id of rows that are still sealed. */
    rowsOf: async (ids) => new Map((await rowsWhere(sql`id = ANY(${`{${ids}}`})`)).map((row) => [row.id, row])),

    /** The record or undefined. `lock` is a row lock such as 'UPDATE'. */
    find: async (id, { lock } = {}) => (await table.where(sql`id = ${id} ${lock ? raw(`FOR ${lock}`) : empty}`))[0],

    /** The record, or the refusal that an unknown id and another organisation's id share. */
    async get(id, options) {
      const record = await table.find(id, options);
      if (!record) throw errors.notFound();
      return record;
    },

    /** A Map by id of those records that exist. `ids` may repeat, and may hold nulls. */
    async findEach(ids) {
      const wanted = [...new Set(ids)].filter(Boolean);
      const found = wanted.length > 0 ? await table.where(sql`id = ANY(${wanted})`) : [];
      return new Map(found.map((record) => [record.id, record]));
    },

    // `insert`, `update` and `remove` do not wait: see `write`.

    /** Returns the whole record. */
    insert(values) {
      const record = newRecord(values);
      write(sql`INSERT INTO ${tableName} (${columnList}) VALUES (${join(names.map((column) => storedValue(record, column)))})`);
      onWrite?.(null, record);
      return record;
    },

    /** Like `insert`, in one statement. It does not call `onWrite`. */
    insertMany(valuesOfEach) {
      const records = valuesOfEach.map(newRecord);
      const cellOf = (record, column) => [column, column === 'sealed' ? `\\x${seal(record).toString('hex')}` : record[column]];
      const rows = JSON.stringify(records.map((record) => Object.fromEntries(names.map((column) => cellOf(record, column)))));
      write(sql`INSERT INTO ${tableName} (${columnList}) SELECT ${columnList} FROM json_populate_recordset(NULL::${tableName}, ${rows})`);
      return records;
    },

    /**
     * Writes those `values` that differ from `before`, and returns the changed record. The sealed fields share one column, so changing
     * one of them needs a `before` that was read under a lock.
     */
    update(before, values) {
      const after = withValues(before, requireKnown(values));
      const differs = (field) => !isDeepStrictEqual(before[field], after[field]);
      if (differs('id') || differs('orgId')) throw new Error(`A record of ${name} cannot change its id or organisation`);
      const changed = names.filter((column) => (column === 'sealed' ? sealed.some(differs) : differs(column)));
      const assignments = changed.map((column) => sql`${raw(quote(column))} = ${storedValue(after, column)}`);
      if (changed.length > 0) write(sql`UPDATE ${tableName} SET ${join(assignments)} WHERE ${ownRows()} AND id = ${before.id}`);
      onWrite?.(before, after);
      return after;
    },

    remove: (id) => write(sql`DELETE FROM ${tableName} WHERE ${ownRows()} AND id = ${id}`),

    // Plain queries, with Sequelize's options.
    findAll: async (options) => (await model().findAll({ ...scoped(options), raw: true })).map(fromRow),
    findOne: async (options) => (await table.findAll({ ...options, limit: 1 }))[0],
    count: (options) => model().count(scoped(options)),
    destroy: (options) => model().destroy(scoped(options)),

    /** Changes clear columns, and resolves to the number of rows. */
    async updateWhere(values, options) {
      for (const field of Object.keys(values)) if (!Object.hasOwn(clear, field)) throw new Error(`The table ${name} has no clear column "${field}"`);
      return (await model().update(values, scoped(options)))[0];
    },
  };
  return table;
}
