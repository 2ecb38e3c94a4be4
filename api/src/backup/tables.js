// Reads and fills tables that it finds in PostgreSQL's catalogue, so that no table can be left out of a backup.
import pg from 'pg';

const quote = pg.escapeIdentifier;
const IN_OUR_SCHEMA = 'current_schema()::regnamespace';

// Running the backup's migrations with its key fills these again.
const BOOKKEEPING = ['migrations', 'installation'];

/** Every table's name and the columns that hold values of their own. */
export async function findTables(connection) {
  const { rows } = await connection.query(`
    SELECT relname AS name, array_agg(attname::text ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    WHERE relnamespace = ${IN_OUR_SCHEMA} AND relkind = 'r'
    GROUP BY relname ORDER BY relname`);
  return rows;
}

export const findDataTables = async (connection) => (await findTables(connection)).filter(({ name }) => !BOOKKEEPING.includes(name));

export async function readSequences(connection) {
  const { rows } = await connection.query(
    'SELECT sequencename, last_value FROM pg_sequences WHERE schemaname = current_schema() AND last_value IS NOT NULL'
  );
  return Object.fromEntries(rows.map((row) => [row.sequencename, row.last_value]));
}

export async function writeSequences(connection, sequences) {
  for (const [name, value] of Object.entries(sequences)) await connection.query('SELECT setval($1::regclass, $2)', [quote(name), value]);
}

/** Resolves the number of rows inserted. */
export async function insertRows(connection, { name, columns }, lines) {
  const { rowCount } = await connection.query(
    `INSERT INTO ${quote(name)} (${columns.map(quote)}) OVERRIDING SYSTEM VALUE
     SELECT ${columns.map(quote)} FROM json_populate_recordset(NULL::${quote(name)}, $1)`,
    [`[${lines}]`]
  );
  return rowCount;
}

/** Empties the tables and lets `fill` load them in any order. Adding the foreign keys back checks every reference. */
export async function refill(connection, tables, fill) {
  const { rows: foreignKeys } = await connection.query(`
    SELECT conrelid::regclass::text AS "table", conname AS name, pg_get_constraintdef(oid) AS definition
    FROM pg_constraint WHERE contype = 'f' AND connamespace = ${IN_OUR_SCHEMA}`);
  const names = tables.map(({ name }) => quote(name));
  const run = (statements) => connection.query(statements.join(';'));

  await run(foreignKeys.map(({ table, name }) => `ALTER TABLE ${table} DROP CONSTRAINT ${quote(name)}`));
  await run(names.map((name) => `ALTER TABLE ${name} DISABLE TRIGGER USER; DELETE FROM ${name}`));
  await fill();
  await run(names.map((name) => `ALTER TABLE ${name} ENABLE TRIGGER USER; ANALYZE ${name}`));
  await run(foreignKeys.map(({ table, name, definition }) => `ALTER TABLE ${table} ADD CONSTRAINT ${quote(name)} ${definition}`));
}
