import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';

export async function listed(storage, folder) {
  const objects = [];
  for await (const { key, size } of storage.list(folder)) objects.push(`${key} ${size}`);
  return objects.sort();
}

/** What every storage driver must do. */
export function testStorageContract(name, storage) {
  test(`${name}: an object comes back whole or by range`, async () => {
    const bytes = randomBytes(1_100_000);
    await storage.put('read/one', bytes);
    assert.deepEqual(await storage.get('read/one'), bytes);
    assert.deepEqual(await storage.get('read/one', { start: 70_000, end: 70_009 }), bytes.subarray(70_000, 70_010));
    assert.deepEqual(await storage.get('read/one', { start: 1_099_990, end: 2_000_000 }), bytes.subarray(1_099_990));
    assert.equal((await storage.get('read/one', { start: 1_500_000, end: 2_000_000 })).length, 0);
    await assert.rejects(storage.get('read/missing'), { code: 'file_damaged' });
  });

  test(`${name}: listing and removing a folder leave a neighbour with a longer name alone`, async () => {
    for (const key of ['tree/a/1', 'tree/a/2', 'tree/ab/1', 'tree/ab/12']) await storage.put(key, Buffer.from('123'));
    assert.deepEqual(await listed(storage, 'tree/a'), ['tree/a/1 3', 'tree/a/2 3']);
    for (const key of ['tree/a', 'tree/a', 'tree/ab/1']) await storage.remove(key);
    assert.deepEqual(await listed(storage, 'tree'), ['tree/ab/12 3']);
    assert.ok((await listed(storage)).includes('tree/ab/12 3'));
  });

  test(`${name}: a key cannot leave the store`, async () => {
    for (const key of ['', '../outside', '/outside', 'a//b']) await assert.rejects(storage.put(key, Buffer.from('1')), /is not a storage key/);
  });
}
