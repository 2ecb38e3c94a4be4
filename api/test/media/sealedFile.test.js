import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { createKeyring, newSecret } from '../../src/crypto/keyring.js';
import { CHUNK_BYTES, readSealedFile, sealPart } from '../../src/crypto/sealedFile.js';
import { openStorage } from '../../src/gateways/storage/index.js';

const SEEDED = { seed: 20_260_720, numRuns: 100 };
const DAMAGED = { status: 500, code: 'file_damaged' };
const keyring = createKeyring(newSecret());
const noise = randomBytes(CHUNK_BYTES * 13);

const nearChunkEdge = fc.tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: -1, max: 1 })).map(([chunks, by]) => chunks * CHUNK_BYTES + by);
const partSizes = fc.array(fc.oneof(fc.integer({ min: 1, max: CHUNK_BYTES * 3 }), nearChunkEdge), { minLength: 1, maxLength: 4 });

async function store(sizes) {
  const storage = openStorage({ inMemory: true });
  const file = { id: 'one', size: sizes.reduce((sum, size) => sum + size), parts: [] };
  let position = 0;
  for (const size of sizes) {
    file.parts.push({ key: `part-${position}`, size });
    await storage.put(`part-${position}`, sealPart(keyring, file, position, noise.subarray(position, position + size)));
    position += size;
  }
  const rewrite = async (index, change) => storage.put(file.parts[index].key, change(await storage.get(file.parts[index].key)));
  const read = (range, changes, keys = keyring) => buffer(readSealedFile(keys, storage, { ...file, ...changes }, range));
  return { storage, file, rewrite, read };
}

test('any range of a file, however it was cut into parts, reads back as it was written', () =>
  fc.assert(
    fc.asyncProperty(partSizes, fc.oneof(fc.nat(), nearChunkEdge), fc.oneof(fc.nat(), nearChunkEdge), async (sizes, one, other) => {
      const { file, read } = await store(sizes);
      const [start, end] = [one % file.size, other % file.size].sort((a, b) => a - b);
      assert.ok((await read({ start, end })).equals(noise.subarray(start, end + 1)));
      assert.ok((await read()).equals(noise.subarray(0, file.size)));
    }),
    SEEDED
  ));

test('changing any stored bit is detected', () =>
  fc.assert(
    fc.asyncProperty(partSizes, fc.nat(), fc.nat(), fc.nat(7), async (sizes, part, byte, bit) => {
      const { rewrite, read } = await store(sizes);
      await rewrite(part % sizes.length, (sealed) => {
        sealed[byte % sealed.length] ^= 1 << bit;
        return sealed;
      });
      await assert.rejects(read(), DAMAGED);
    }),
    SEEDED
  ));

test('cutting any part short is detected', () =>
  fc.assert(
    fc.asyncProperty(partSizes, fc.nat(), fc.oneof(fc.nat(), fc.constantFrom(0, CHUNK_BYTES + 29)), async (sizes, part, length) => {
      const { rewrite, read } = await store(sizes);
      await rewrite(part % sizes.length, (sealed) => sealed.subarray(0, length % sealed.length));
      await assert.rejects(read(), DAMAGED);
    }),
    SEEDED
  ));

test('reordered chunks and parts, a missing part and a shortened record are detected', async () => {
  const { storage, file, rewrite, read } = await store([CHUNK_BYTES * 2, CHUNK_BYTES * 2]);
  const [first, second] = file.parts;
  await assert.rejects(read({}, { parts: [second, first] }), DAMAGED);
  await assert.rejects(read({}, { parts: [first] }), DAMAGED);
  await assert.rejects(read({}, { parts: [first], size: first.size }), DAMAGED);

  await storage.remove(second.key);
  await assert.rejects(read(), DAMAGED);
  await rewrite(0, (sealed) => Buffer.concat([sealed.subarray(sealed.length / 2), sealed.subarray(0, sealed.length / 2)]));
  await assert.rejects(read({ start: 0, end: 9 }), DAMAGED);
});

test('a file opens neither as another file nor with the key of another organisation', async () => {
  const { read } = await store([100]);
  await assert.rejects(read({}, { id: 'other' }), DAMAGED);
  await assert.rejects(read({}, {}, createKeyring(newSecret())), DAMAGED);
});
