import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { loadConfig } from '../../src/config.js';
import { asSystem } from '../../src/db/scope.js';
import { openStorage } from '../../src/gateways/storage/index.js';
import { openInstallation } from '../../src/startup/installation.js';
import { discardFiles } from '../../src/services/media/removal.js';
import { eventually } from '../support/eventually.js';
import { startServerProcess } from '../support/serverProcess.js';
import { download, upload } from '../support/uploads.js';
import { fillOrganisation, newKey, newPath, readEverything, teamcase } from './support.js';

const original = { MASTER_KEY: newKey(), DATA_DIR: newPath() };
const emptyMachine = () => ({ MASTER_KEY: original.MASTER_KEY, DATA_DIR: newPath() });
const backup = newPath();

const server = await startServerProcess(original);
const { owner } = await fillOrganisation(server);
const deletedCase = await owner.post('/cases', { title: 'Deleted by mistake' });
const deletedFile = await upload(owner, deletedCase.id, 'log.txt', Buffer.from('Evidence'));
await owner.delete(`/cases/${deletedCase.id}`);
const before = await readEverything(owner);
await server.stop();

// With no server running, this job stays waiting.
const close = await openInstallation(loadConfig(original));
await openStorage({ dataDir: original.DATA_DIR }).put('discarded/file', Buffer.from('bytes'));
await asSystem(() => discardFiles(['discarded']));
await close();

const made = await teamcase(['backup', backup], { DATA_DIR: original.DATA_DIR });

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

function assertRefused({ status, output }, message) {
  assert.match(output, message);
  assert.equal(status, 1);
}

test('a backup needs neither a server nor the key', () => {
  assert.match(made.output, /Saving rows…\n[^]*Copying files…\n[^]*Saved \d+ rows, \d+ stored files and 1 waiting jobs/);
  assert.equal(made.status, 0);
});

test('a backup holds nothing that people typed or uploaded', () => {
  const contents = filesIn(backup).map((file) => (file.endsWith('.gz') ? gunzipSync(readFileSync(file)) : readFileSync(file)));
  const all = Buffer.concat(contents);
  assert(all.includes(owner.id));
  for (const text of ['Pump room', 'North Crew', 'Olivia', 'example.com', 'Pressure: 3.5', original.MASTER_KEY]) {
    assert(!all.includes(text) && !all.includes(Buffer.from(text).toString('hex')), `The backup shows "${text}".`);
  }
});

test('a backup never overwrites another, and never makes a database to back up', async () => {
  assertRefused(await teamcase(['backup', backup], original), /is not empty/);
  const machine = emptyMachine();
  assertRefused(await teamcase(['backup', newPath()], machine), /no Team Case data in DATA_DIR/);
  assert(!existsSync(machine.DATA_DIR));
});

test('a machine with only the backup and the key restores everything, after an interrupted try', async (t) => {
  const machine = emptyMachine();
  cpSync(path.join(backup, 'files/discarded'), path.join(machine.DATA_DIR, 'files/discarded'), { recursive: true });
  const { status, output } = await teamcase(['restore', backup], machine);
  assert.equal(status, 0, output);

  const restored = await startServerProcess({ ...machine, PORT: server.port });
  t.after(() => restored.stop());
  assert.deepEqual(await readEverything(owner), before);
  assert.equal((await owner.post('/cases', { title: 'After the restore' })).refNumber, deletedCase.refNumber + 1);
  await owner.post(`/trash/${(await owner.get('/trash'))[0].id}/restore`);
  assert.equal(String((await download(owner, deletedFile)).body), 'Evidence');
  await eventually(() => !existsSync(path.join(machine.DATA_DIR, 'files/discarded')), 'the waiting job');
});

test('a restore refuses a database or a file store that is in use', async () => {
  assertRefused(await teamcase(['restore', backup], original), /database is already in use/);

  const machine = emptyMachine();
  const stranger = path.join(machine.DATA_DIR, 'files/discarded/file');
  mkdirSync(path.dirname(stranger), { recursive: true });
  writeFileSync(stranger, 'other bytes');
  assertRefused(await teamcase(['restore', backup], machine), /already holds other files/);
  assert.equal(readFileSync(stranger, 'utf8'), 'other bytes');
});

function flipLastByte(file) {
  const bytes = readFileSync(file);
  bytes[bytes.length - 1] ^= 1;
  writeFileSync(file, bytes);
}

function editManifest(folder, edit) {
  const file = path.join(folder, 'manifest.json');
  writeFileSync(file, JSON.stringify({ ...JSON.parse(readFileSync(file)), ...edit }));
}

const refusals = [
  ['a wrong key', /not the one that this data was sealed with/, () => {}, { MASTER_KEY: newKey() }],
  ['a missing key', /master key is missing/, () => {}, { MASTER_KEY: '', MASTER_KEY_FILE: newPath() }],
  ['a damaged table', /damaged: .*table-cases/, (copy) => flipLastByte(path.join(copy, 'lists/table-cases.jsonl.gz'))],
  ['a damaged file', /damaged: .*files/, (copy) => flipLastByte(filesIn(path.join(copy, 'files'))[0])],
  ['a missing file', /damaged: .*files/, (copy) => rmSync(filesIn(path.join(copy, 'files'))[0])],
  ['an unfinished backup', /not a finished backup/, (copy) => rmSync(path.join(copy, 'manifest.json'))],
  ['a newer version’s backup', /newer version/, (copy) => editManifest(copy, { migrations: ['29990101000000-future.js'] })],
];

for (const [problem, message, spoil, settings] of refusals) {
  test(`a restore names ${problem} and writes nothing`, async () => {
    const copy = newPath();
    cpSync(backup, copy, { recursive: true });
    spoil(copy);
    const machine = { ...emptyMachine(), ...settings };
    assertRefused(await teamcase(['restore', copy], machine), message);
    assert(!existsSync(machine.DATA_DIR));
  });
}
