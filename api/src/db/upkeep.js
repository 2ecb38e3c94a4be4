import { isEmbedded, withConnection } from './connection.js';

// A table that has outgrown its statistics by a fifth has either new rows to count or dead ones to clear.
const OUTGROWN_TABLES = `
  SELECT oid::regclass::text AS name FROM pg_class
  WHERE relkind = 'r' AND relnamespace IN (current_schema()::regnamespace, 'pgboss'::regnamespace)
    AND pg_relation_size(oid) / current_setting('block_size')::int > relpages * 1.2 + 8`;

/** What a PostgreSQL server's background processes do, and the embedded database has none to do. */
export async function tidyEmbeddedDatabase() {
  if (!isEmbedded()) return;
  const run = (text) => withConnection((connection) => connection.query(text));
  // One statement at a time, so that requests get their turn in between.
  for (const { name } of (await run(OUTGROWN_TABLES)).rows) await run(`VACUUM (ANALYZE) ${name}`);
  await run('CHECKPOINT');
}
