// What an operator does to the default installation while it serves, and the accidents that befall it. The tests share one, in order.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { createTeam } from '../support/people.js';
import { spawnTeamcase, startServerProcess } from '../support/serverProcess.js';
import { upload } from '../support/uploads.js';
import { newKey, newPath, teamcase } from './support.js';

const DAY = 24 * 3600_000;

// Deeper than a socket's path may be long.
const settings = { MASTER_KEY: newKey(), DATA_DIR: path.join(newPath(), 'deep'.repeat(25)) };
const nightly = newPath();
const emptyFolder = newPath();
const store = path.join(settings.DATA_DIR, 'files');

// A zone in which it is now noon, so that no night begins by itself during the tests.
const hoursAhead = 12 - new Date().getUTCHours();
const TZ = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;

let server = await startServerProcess({ ...settings, TZ, BACKUP_DIR: nightly, BACKUPS_TO_KEEP: 2 });
after(() => server.stop('SIGKILL'));
const { owner } = await createTeam(server);
const record = await owner.post('/cases', { title: 'Meter' });
await upload(owner, record.id, 'kept.txt', Buffer.from('Kept'));

const objectsIn = (folder) => readdirSync(folder, { recursive: true }).filter((name) => name.includes('original-'));
const [kept] = objectsIn(store);
const doomedItem = await upload(owner, record.id, 'doomed.txt', Buffer.from('Doomed'));
const doomed = objectsIn(store).find((key) => key !== kept);

test('a start says when it has made a new database, and where', () => {
  assert(server.output().includes(`Made a new, empty database in DATA_DIR (${settings.DATA_DIR})`), server.output());
});

test('only the owner of the data can reach the running server’s commands', { skip: process.platform === 'win32' }, () => {
  const folder = path.join(settings.DATA_DIR, 'database');
  assert(statSync(path.join(folder, 'operator.sock')).isSocket());
  assert.equal(statSync(folder).mode & 0o777, 0o700);
});

test('a backup that the operator breaks off leaves the server serving, and able to make the next', async () => {
  const { child, finished } = spawnTeamcase(['backup', newPath()], settings);
  await once(child.stdout, 'data');
  child.kill('SIGKILL');
  await finished;
  const { status, output } = await teamcase(['backup', newPath()], settings);
  assert.match(output, /Saved \d+ rows, 2 stored files/);
  assert.equal(status, 0);
});

const nights = () => readdirSync(nightly).filter((name) => /^\d/.test(name));
const reports = () => server.output().match(/^Nightly backup.*/gm) ?? [];

async function nextNight() {
  const earlier = reports().length;
  await server.moveClock(DAY);
  await eventually(() => reports().length > earlier, 'a nightly backup', 60_000);
  return nights().at(-1);
}

test('nightly backups share intact files, keep their number, and keep the last whole one', async () => {
  const saved = (night, key) => path.join(nightly, night, 'files', key);
  const first = await nextNight();
  writeFileSync(saved(first, doomed), Buffer.alloc(statSync(saved(first, doomed)).size));
  const second = await nextNight();
  assert.equal(statSync(saved(second, kept)).ino, statSync(saved(first, kept)).ino);
  assert.deepEqual(readFileSync(saved(second, doomed)), readFileSync(path.join(store, doomed)));

  rmSync(path.join(store, doomed));
  const later = [await nextNight(), await nextNight(), await nextNight()];
  assert.match(reports().at(-1), /FAILED: .* is not whole: 1 stored files/);
  assert.deepEqual(nights(), [second, ...later.slice(1)]);
});

test('a start that finds backups but no data stops, and leaves room for the restore', async () => {
  const machine = { ...settings, DATA_DIR: emptyFolder, BACKUP_DIR: nightly, PORT: 0 };
  const { status, output } = await teamcase(['serve'], machine);
  assert(output.includes(`teamcase restore ${path.join(nightly, nights().at(-1))}`), output);
  assert.equal(status, 1);
});

test('a backup that lacks files saves the rest, names them and fails, and so does its restore', async () => {
  truncateSync(path.join(store, kept), 5);
  const [folder, machine] = [newPath(), { ...settings, DATA_DIR: emptyFolder }];
  for (const { status, output } of [await teamcase(['backup', folder], settings), await teamcase(['restore', folder], machine)]) {
    assert.match(output, /(Saved|Restored) \d+ rows[^]*is not whole: 2 stored files/);
    assert(output.includes(`(file ${doomedItem.id} of case ${record.id})`), output);
    assert.equal(status, 1);
  }
  assert.deepEqual(objectsIn(path.join(machine.DATA_DIR, 'files')), objectsIn(store));
});

test('a start on a store that has lost everything stops, until the operator accepts the loss', async () => {
  await server.stop('SIGKILL');
  renameSync(store, newPath());
  mkdirSync(store);
  const { status, output } = await teamcase(['serve'], { ...settings, PORT: 0 });
  assert(output.startsWith(`The uploaded files are missing from ${store}.`), output);
  assert.equal(status, 1);

  server = await startServerProcess({ ...settings, START_WITHOUT_FILES: true });
  assert.doesNotMatch(server.output(), /new, empty database/);
});

test('a DATA_DIR that cannot be written stops the start with one line', async () => {
  // Root may write anywhere, but nobody can make a folder inside a file.
  const file = newPath();
  writeFileSync(file, '');
  const { status, output } = await teamcase(['serve'], { ...settings, DATA_DIR: path.join(file, 'data') });
  assert.match(output, /^Cannot write to .* Set DATA_DIR to a folder that this user can write to\.\n$/);
  assert.equal(status, 1);
  assert(!existsSync(path.join(file, 'data')));
});
