import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { openStorage } from '../../src/gateways/storage/index.js';
import { listed, testStorageContract } from './storageContract.js';

const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'teamcase-'));
const disk = openStorage({ dataDir });
after(() => fs.rm(dataDir, { recursive: true }));

testStorageContract('memory', openStorage({ inMemory: true }));
testStorageContract('disk', disk);

test('disk: the bytes and every folder that names them are flushed before put resolves', async (t) => {
  const writeFile = t.mock.method(fs, 'writeFile');
  const open = t.mock.method(fs, 'open');
  await disk.put('new/item/part', Buffer.from('1'));
  assert.equal(writeFile.mock.calls[0].arguments[2].flush, true);
  const flushed = open.mock.calls.map((call) => path.relative(dataDir, call.arguments[0]).replaceAll(path.sep, '/'));
  assert.deepEqual(flushed.sort(), ['', 'files', 'files/new', 'files/new/item']);
});

test('disk: a full disk is a 507 and leaves nothing half-written', async (t) => {
  const { writeFile } = fs;
  t.mock.method(fs, 'writeFile', async (file) => {
    await writeFile(file, 'half');
    throw Object.assign(new Error('full'), { code: 'ENOSPC' });
  });
  await assert.rejects(disk.put('full/part', Buffer.from('half and half')), { status: 507, code: 'disk_full' });
  assert.deepEqual(await fs.readdir(path.join(dataDir, 'files/full')), []);
  assert.deepEqual(await listed(disk, 'full'), []);
});
