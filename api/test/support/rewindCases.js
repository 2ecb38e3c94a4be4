// Runs inside a server under test. A real restore takes a restart, which is too slow to do many times.
import { withConnection } from '../../src/db/connection.js';

const TABLES = `
  SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
  WHERE table_schema = current_schema() AND is_generated = 'NEVER' GROUP BY table_name
  HAVING bool_or(column_name = 'caseId') OR table_name IN ('cases', 'case_tallies')`;

const onEachTable = (statementsFor) =>
  withConnection(async (connection) => {
    const { rows } = await connection.query(TABLES);
    await connection.query(`CREATE SCHEMA IF NOT EXISTS earlier; SET LOCAL session_replication_role = replica; ${rows.map(statementsFor).join('')}`);
  });

export const remember = () =>
  onEachTable(({ name, columns }) => `DROP TABLE IF EXISTS earlier.${name}; CREATE TABLE earlier.${name} AS SELECT ${columns} FROM ${name};`);

export const rewind = () => onEachTable(({ name, columns }) => `DELETE FROM ${name}; INSERT INTO ${name} (${columns}) TABLE earlier.${name};`);
