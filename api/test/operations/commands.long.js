import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { createTeam, newEmail, signIn } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';
import { upload } from '../support/uploads.js';
import { newKey, newPath, teamcase } from './support.js';

test('the operator lists and deletes organisations and changes an address, with the server running or not', async (t) => {
  const settings = { MASTER_KEY: newKey(), DATA_DIR: newPath() };
  const server = await startServerProcess(settings);
  t.after(() => server.stop());
  const run = (...args) => teamcase(args, settings);
  const { owner } = await createTeam(server);
  const { owner: stranger } = await createTeam(server, {}, { name: 'Junk\u001b[2J' });
  const { orgId } = stranger.member;
  await upload(stranger, (await stranger.post('/cases', { title: 'Junk' })).id, 'junk.txt', Buffer.alloc(300 * 1024, 'a'));

  const [listed, unconfirmed, taken] = await Promise.all([
    run('organisations'),
    run('delete-organisation', orgId),
    run('change-address', owner.email, stranger.email),
  ]);
  assert.match(listed.output.split('\n')[1], new RegExp(`^${orgId} .* 1 +1 +1 +300 KB +${stranger.email} +Junk \\[2J$`));
  assert.deepEqual([unconfirmed.status, taken.status], [1, 1]);
  assert.match(unconfirmed.output + taken.output, /Nothing was deleted.*\nNothing was changed/);

  // The owner has already tried their new address, and found an empty account.
  const { email } = await signIn(server, newEmail());
  const done = await Promise.all([run('delete-organisation', orgId, '--name', 'Junk [2J'), run('change-address', owner.email, email.toUpperCase())]);
  for (const { status, output } of done) assert.equal(status, 0, output);
  await assert.rejects(stranger.get('/cases'), { code: 'membership_ended' });
  await eventually(() => !existsSync(path.join(settings.DATA_DIR, 'files', orgId)));
  await assert.rejects(owner.get('/me'), { status: 401 });
  const membersOf = async (address) => (await (await signIn(server, address)).get('/me')).memberships.map(({ id, role }) => [id, role]);
  assert.deepEqual([await membersOf(email), await membersOf(owner.email)], [[[owner.id, 'owner']], []]);

  await server.stop();
  assert.match((await run('organisations')).output, new RegExp(`^Id .*\\n.* ${email} +North Crew\\n$`));
});
