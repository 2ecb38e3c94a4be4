import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { settled, uploadSheet } from '../support/imports.js';
import { createTeam, readAll } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';

test('after kill -9 an import goes on, and makes each row once', async (t) => {
  const settings = { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'teamcase-')), MASTER_KEY: randomBytes(32).toString('base64') };
  let server = await startServerProcess(settings);
  t.after(() => server.stop('SIGKILL').then(() => rmSync(settings.DATA_DIR, { recursive: true })));
  const { owner } = await createTeam(server);
  const titles = Array.from({ length: 500 }, (_, index) => `Job ${index}`);
  const draft = await uploadSheet(owner, ['Title', ...titles].join('\n'));
  await owner.post(`/imports/${draft.id}/run`, {});
  await eventually(async () => (await owner.get(`/imports/${draft.id}`)).createdCount > 0);
  await server.stop('SIGKILL');

  server = await startServerProcess({ ...settings, PORT: server.port });
  const { createdCount, repeatedCount } = await settled(owner, draft, 60_000);
  assert.deepEqual([createdCount, repeatedCount], [titles.length, 0]);
  const cases = await readAll(owner, '/cases?sort=created&limit=200');
  assert.deepEqual(cases.map(({ title }) => title).reverse(), titles);
});
