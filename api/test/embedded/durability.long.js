import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openEmbeddedDatabase } from '../../src/db/embedded/index.js';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'teamcase-'));
const directory = path.join(scratch, 'database');
const FSYNC_TALLY = path.join(scratch, 'fsyncs');
const DISK_FULL_FLAG = path.join(scratch, 'full');
const here = (name) => fileURLToPath(new URL(name, import.meta.url));
let host;

async function startHost() {
  const NODE_OPTIONS = `--require ${JSON.stringify(here('watchDisk.cjs'))}`;
  host = fork(here('host.js'), [directory], { silent: true, execArgv: [], env: { ...process.env, NODE_OPTIONS, FSYNC_TALLY, DISK_FULL_FLAG } });
  await once(host, 'message');
}

async function killHost() {
  host.kill('SIGKILL');
  await once(host, 'exit');
}

async function run(sql) {
  host.send(sql);
  return (await once(host, 'message'))[0];
}

const countRows = async () => (await run('SELECT count(*)::int FROM readings'))[0].count;

before(async () => {
  fs.mkdirSync(path.join(directory, 'unfinished-earlier'), { recursive: true });
  fs.writeFileSync(path.join(directory, 'unfinished-earlier', 'PG_VERSION'), '1');
  await startHost();
  await run('CREATE TABLE readings (value int)');
});

after(async () => {
  await killHost();
  fs.rmSync(scratch, { recursive: true });
});

test('what an interrupted first start left behind is cleared away', () => {
  assert.deepEqual(fs.readdirSync(directory).sort(), ['lock', 'postgres']);
});

test('every commit is flushed to the disk before it is acknowledged', async () => {
  for (let value = 0; value < 20; value++) {
    const flushesBefore = fs.statSync(FSYNC_TALLY).size;
    await run(`INSERT INTO readings VALUES (${value})`);
    assert.ok(fs.statSync(FSYNC_TALLY).size > flushesBefore);
  }
});

test('a second process is told that the folder is in use', async () => {
  await assert.rejects(openEmbeddedDatabase({ directory }), { code: 'database_in_use', message: /in use by another Team Case process/ });
});

test('after kill -9 the folder opens again, with every commit and nothing unfinished', async () => {
  const committed = await countRows();
  await run('BEGIN; INSERT INTO readings VALUES (-1)');
  await killHost();
  await startHost();
  assert.equal(await countRows(), committed);
});

test('a failed write to the log stops the process with the cause, and a restart recovers', async () => {
  const committed = await countRows();
  fs.writeFileSync(DISK_FULL_FLAG, '');
  host.send('INSERT INTO readings VALUES (-1)');
  const [message, [exitCode]] = await Promise.all([text(host.stderr), once(host, 'exit')]);
  assert.match(message, /The embedded database stopped: .*No space left on device/);
  assert.equal(exitCode, 1);

  fs.rmSync(DISK_FULL_FLAG);
  await startHost();
  assert.equal(await countRows(), committed);
});
