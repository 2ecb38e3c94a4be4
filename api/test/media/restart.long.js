import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { createTeam } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';
import { download, startUpload, upload, withThumbnail } from '../support/uploads.js';
import { heic, video } from './samples.js';

test('after kill -9 an upload resumes where it was acknowledged, and waiting thumbnails are made', async (t) => {
  const settings = { DATA_DIR: await fs.mkdtemp(path.join(os.tmpdir(), 'teamcase-')), MASTER_KEY: randomBytes(32).toString('base64') };
  let server = await startServerProcess(settings);
  t.after(() => server.stop('SIGKILL').then(() => fs.rm(settings.DATA_DIR, { recursive: true })));
  const { owner } = await createTeam(server);
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak' });

  const bytes = video(3_000_000);
  const { id } = await startUpload(owner, caseId, 'leak.mp4', bytes);
  await owner.put(`/media/${id}/content`, bytes.subarray(0, 2_000_000), { 'Content-Range': 'bytes 0-1999999/3000000' });
  const picture = await upload(owner, caseId, 'valve.heic', await heic());
  await server.stop('SIGKILL');

  server = await startServerProcess({ ...settings, PORT: server.port });
  assert.equal((await startUpload(owner, caseId, 'leak.mp4', bytes, { id })).receivedBytes, 2_000_000);
  await owner.put(`/media/${id}/content`, bytes.subarray(2_000_000), { 'Content-Range': 'bytes 2000000-2999999/3000000' });
  assert.ok((await download(owner, { id })).body.equals(bytes));
  assert.equal((await withThumbnail(owner, picture)).width, 120);
});
