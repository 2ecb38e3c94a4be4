import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBetweenRequests } from '../../src/backup/snapshot.js';
import { openEmbeddedDatabase } from '../../src/db/embedded/index.js';
import { newPath } from '../operations/support.js';
import { connect } from './connect.js';

const NAMES = ['first', 'second'];

test('rows read between other requests are exactly those of one moment', async (t) => {
  const database = await openEmbeddedDatabase();
  const client = await connect(database);
  t.after(() => client.end().then(database.close));
  for (const name of NAMES) {
    await client.query(`CREATE TABLE ${name} AS SELECT id, repeat('x', 300) AS filler, 0 AS version FROM generate_series(1, 2000) id`);
  }
  const contents = async (name) => (await client.query(`SELECT to_jsonb(t)::text AS line FROM ${name} t`)).rows.map(({ line }) => line).sort();

  // Before each of the backup's statements, rows change, go and come. The vacuum lets new rows take the places of copied ones.
  let step = 0;
  let expected;
  async function query(text, values) {
    step += 1;
    for (const name of NAMES) {
      await client.query(`UPDATE ${name} SET version = ${step} WHERE id % 97 = ${step}; DELETE FROM ${name} WHERE id % 89 = ${step}`);
      await client.query(`VACUUM ${name}`);
      await client.query(`INSERT INTO ${name} SELECT ${step} * 10000 + id, repeat('y', 300), 0 FROM generate_series(1, 10) id`);
      await client.query(`BEGIN; UPDATE ${name} SET version = -1 WHERE id % 101 = ${step}; ROLLBACK`);
    }
    if (text.startsWith('DECLARE')) expected = { first: await contents('first'), second: await contents('second') };
    return client.query(text, values);
  }

  const saved = { first: [], second: [] };
  async function save(list, batches) {
    for await (const lines of batches) saved[list].push(...lines);
    saved[list].sort();
  }
  const tables = NAMES.map((name) => ({ name, list: name, columns: ['id', 'filler', 'version'] }));
  await readBetweenRequests({ query }, { tables, queries: [], save, scratch: newPath(), progress() {} });
  assert.deepEqual(saved, expected);
  assert.notDeepEqual(await contents('first'), expected.first);
});
