// Two ways to read the database as it stood at one moment, which they resolve. They take `tables` as `{ list, name, columns }` and other
// `queries` as `{ list, select }`, and call `save(list, batches)` with the rows of each as JSON texts.
import fs from 'node:fs/promises';
import pg from 'pg';
import { readList, writeList } from './format.js';

const quote = pg.escapeIdentifier;
// About 128 kB of a table, which takes the embedded database a few milliseconds.
const PAGES_PER_STEP = 16;

const selectAll = ({ name, columns }) => `SELECT ${columns.map(quote)} FROM ONLY ${quote(name)}`;
const rowAsJson = ({ columns }) => `(SELECT to_jsonb(selected)::text FROM (SELECT ${columns.map((column) => `t.${quote(column)}`)}) selected)`;
const asJson = (select) => `SELECT to_jsonb(selected)::text AS line FROM (${select}) selected`;

async function* drain(connection, cursor) {
  for (;;) {
    const { rows } = await connection.query(`FETCH 500 FROM ${cursor}`);
    if (rows.length === 0) break;
    yield rows;
  }
  await connection.query(`CLOSE ${cursor}`);
}

async function* linesOf(batches) {
  for await (const rows of batches) yield rows.map(({ line }) => line);
}

/** On a PostgreSQL server, one long transaction does it. */
export async function readInOneTransaction(connection, { tables, queries, save }) {
  // With row_security off, a table that would hide rows from this role is an error instead. The lock keeps migrations out.
  await connection.query(`
    BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL row_security = off;
    LOCK ${tables.map(({ name }) => quote(name))} IN ACCESS SHARE MODE`);
  const moment = new Date();
  for (const { list, select } of [...tables.map((table) => ({ ...table, select: selectAll(table) })), ...queries]) {
    await connection.query(`DECLARE saved NO SCROLL CURSOR FOR ${asJson(select)}`);
    await save(list, linesOf(drain(connection, 'saved')));
  }
  await connection.query('COMMIT');
  return moment;
}

/** Yields "PLACE JSON" for each row, a few pages at a time. A place (`ctid`) is where one version of a row lies. */
async function* copyInSteps(connection, table, progress) {
  const { rows } = await connection.query(`SELECT pg_relation_size($1) / current_setting('block_size')::int AS pages`, [quote(table.name)]);
  for (let page = 0; page < Number(rows[0].pages); page += PAGES_PER_STEP) {
    const step = await connection.query(
      `SELECT ctid::text || ' ' || ${rowAsJson(table)} AS line FROM ONLY ${quote(table.name)} t WHERE ctid >= $1 AND ctid < $2`,
      [`(${page},0)`, `(${page + PAGES_PER_STEP},0)`]
    );
    progress('Reading rows', step.rows.length);
    yield step.rows.map(({ line }) => line);
  }
}

/** Fills in the rows that came without their JSON from the copy. Both are in the order of their places. */
async function* completeFromCopy(batches, copy) {
  let lines = [];
  let next = 0;
  async function lineAt(place) {
    for (;;) {
      while (next < lines.length) if (lines[next++].startsWith(place)) return lines[next - 1].slice(place.length + 1);
      const { value, done } = await copy.next();
      if (done) throw new Error('A table was rewritten during the backup.');
      [lines, next] = [value, 0];
    }
  }
  try {
    for await (const rows of batches) {
      const batch = [];
      for (const { place, line } of rows) batch.push(line ?? (await lineAt(place)));
      yield batch;
    }
  } finally {
    await copy.return();
  }
}

/**
 * The embedded database has one connection, so a long transaction would hold everyone up. Its rows are first copied in small steps,
 * between other people's requests. One short transaction then notes which versions exist, and takes only those written since the copy
 * began. A version never changes or moves, so every older one is in the copy.
 */
export async function readBetweenRequests(connection, { tables, queries, save, scratch, progress }) {
  const [{ began }] = (await connection.query('SELECT pg_current_xact_id()::xid AS began')).rows;
  const changedSince = (table) => `
    SELECT ctid AS place, CASE WHEN age(xmin) <= age('${began}'::xid) THEN ${rowAsJson(table)} END AS line
    FROM ONLY ${quote(table.name)} t WHERE ctid > '(0,0)'`;
  const selects = [...tables.map(changedSince), ...queries.map(({ select }) => asJson(select))];
  try {
    for (const table of tables) await writeList(scratch, table.list, copyInSteps(connection, table, progress));
    // Statements that are sent together are one transaction, and the cursors keep their rows beyond it.
    await connection.query(selects.map((select, index) => `DECLARE saved${index} NO SCROLL CURSOR WITH HOLD FOR ${select}`).join(';'));
    const moment = new Date();
    for (const [index, { list }] of [...tables, ...queries].entries()) {
      await save(list, completeFromCopy(drain(connection, `saved${index}`), readList(scratch, list)));
    }
    return moment;
  } finally {
    await connection.query('CLOSE ALL');
    await fs.rm(scratch, { recursive: true, force: true });
  }
}
