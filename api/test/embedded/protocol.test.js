import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openEmbeddedDatabase } from '../../src/db/embedded/index.js';
import { connect } from './connect.js';

const database = await openEmbeddedDatabase();
after(() => database.close());

const divide = (by) => ({ name: 'divide', text: 'SELECT 12 / $1::int AS result', values: [by] });
const outcomes = async (queries) =>
  (await Promise.allSettled(queries)).map(({ value, reason }) => reason?.code ?? value.rows[0]?.result ?? value.command);

test('an error in the middle of a pipeline fails only its own query and transaction', async () => {
  const client = await connect(database);
  const queries = [divide(0), divide(2), 'SELEC', 'BEGIN', divide(0), divide(3), 'COMMIT', divide(4)];
  assert.deepEqual(await outcomes(queries.map((query) => client.query(query))), ['22012', 6, '42601', 'BEGIN', '22012', '25P02', 'ROLLBACK', 3]);
  await client.end();
});

test('thousands of errors leave the session usable', async () => {
  const client = await connect(database);
  const codes = await outcomes(Array.from({ length: 3000 }, () => client.query(divide(0))));
  assert.deepEqual(new Set(codes), new Set(['22012']));
  assert.deepEqual(await outcomes([client.query(divide(1))]), [12]);
  await client.end();
});

test('a new connection inherits no transaction, role, setting or prepared statement', async () => {
  const first = await connect(database);
  first.on('error', () => {});
  await first.query(divide(1));
  await first.query("CREATE TABLE readings (value int); CREATE ROLE visitor; GRANT ALL ON readings TO visitor; SET ROLE visitor; SET app.org = 'a'");
  await first.query('BEGIN; INSERT INTO readings VALUES (1)');

  const second = await connect(database);
  const { rows } = await second.query("SELECT current_user, current_setting('app.org') AS org, (SELECT count(*)::int FROM readings)");
  assert.deepEqual(rows, [{ current_user: 'postgres', org: '', count: 0 }]);
  assert.deepEqual(await outcomes([second.query(divide(6))]), [2]);
  await assert.rejects(first.query('SELECT 1'));
  await second.end();
});

test('large values travel whole in both directions', async () => {
  const client = await connect(database);
  const value = 'é0123456789'.repeat(300_000);
  assert.equal((await client.query('SELECT $1::text AS value', [value])).rows[0].value, value);
  await client.end();
});

test('notifications arrive with the commit', async () => {
  const client = await connect(database);
  const payloads = [];
  client.on('notification', ({ payload }) => payloads.push(payload));
  await client.query('LISTEN changes');
  await client.query("BEGIN; NOTIFY changes, 'undone'; ROLLBACK");
  await client.query("BEGIN; NOTIFY changes, 'kept'; COMMIT");
  assert.deepEqual(payloads, ['kept']);
  await client.end();
});

test('results are not kept: twice the heap of the database thread passes through it', async () => {
  const client = await connect(database);
  for (let round = 0; round < 128; round++) {
    const { rowCount } = await client.query("SELECT repeat('x', 100000) FROM generate_series(1, 20)");
    assert.equal(rowCount, 20);
  }
  await client.end();
});
