// Needs SeaweedFS and PostgreSQL, so it runs with `npm run test:s3` and not with the other tests.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { openStorage } from '../../src/gateways/storage/index.js';
import { photo, video } from '../media/samples.js';
import { listed, testStorageContract } from '../media/storageContract.js';
import { eventually } from '../support/eventually.js';
import { createTeam, send } from '../support/people.js';
import { startPostgres } from '../support/postgresServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { download, startUpload, upload, withThumbnail } from '../support/uploads.js';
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

test('two servers that are sent the same file at once store it once, and deleting the case empties the bucket', async (t) => {
  const postgres = await startPostgres();
  const DATA_DIR = await fs.mkdtemp(path.join(os.tmpdir(), 'teamcase-'));
  const bucket = { S3_BUCKET: s3.bucket, S3_ENDPOINT: s3.endpoint, S3_ACCESS_KEY_ID: s3.accessKeyId, S3_SECRET_ACCESS_KEY: s3.secretAccessKey };
  const settings = { ...bucket, DATA_DIR, DATABASE_URL: postgres.url, MASTER_KEY: randomBytes(32).toString('base64') };
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([postgres.stop(), fs.rm(DATA_DIR, { recursive: true })]);
  });
  while (servers.length < 2) servers.push(await startServerProcess(settings));

  const { owner } = await createTeam(servers[0]);
  const { id: caseId, orgId } = await owner.post('/cases', { title: 'Pump room leak' });
  const bytes = video(12_000_000);
  const item = await startUpload(owner, caseId, 'leak.mp4', bytes);
  const replies = await Promise.all(
    [...servers, ...servers].map((server) => send(server, 'PUT', `/media/${item.id}/content`, bytes, owner.headers()))
  );
  assert.deepEqual(
    replies.map(({ body }) => body.data?.state),
    Array(4).fill('ready')
  );
  assert.ok((await download(owner, item)).body.equals(bytes));
  assert.deepEqual(
    (await owner.get(`/cases/${caseId}/activity`)).map(({ type }) => type),
    ['media_added', 'case_created']
  );

  await withThumbnail(owner, await upload(owner, caseId, 'valve.jpg', await photo()));
  assert.notDeepEqual(await listed(storage, orgId), []);
  await owner.delete(`/cases/${caseId}`);
  await owner.delete('/trash');
  await eventually(async () => (await listed(storage, orgId)).length === 0);
});
