// Needs SeaweedFS, so it runs with `npm run test:s3` and not with the other tests.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { openStorage } from '../../src/gateways/storage/index.js';
import { listed, testStorageContract } from '../media/storageContract.js';
import { startSeaweed } from './seaweed.js';

const { s3, stop } = await startSeaweed();
const storage = openStorage({ s3 });
const UNAVAILABLE = { status: 503, code: 'storage_unavailable' };
after(() => storage.close().then(stop));

testStorageContract('S3', storage);

test('S3: a listing goes on past the 1,000 keys of one reply', async () => {
  for (let number = 0; number < 1010; number++) await storage.put(`many/${number}`, Buffer.from('1'));
  assert.equal((await listed(storage, 'many')).length, 1010);
});

test('S3: a wrong secret is reported as an unavailable store', async () => {
  await assert.rejects(openStorage({ s3: { ...s3, secretAccessKey: 'wrong' } }).put('a', Buffer.from('1')), UNAVAILABLE);
});

test('S3: a store that never answers is reported, and so is one that is down', async () => {
  const silent = net.createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const unreachable = openStorage({ s3: { ...s3, endpoint: `http://127.0.0.1:${silent.address().port}` } });
  await assert.rejects(unreachable.get('a'), UNAVAILABLE);
  silent.close();
  await assert.rejects(unreachable.put('a', Buffer.from('1')), UNAVAILABLE);
});
