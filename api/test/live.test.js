import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/eventually.js';
import { connect, watch } from './support/liveSocket.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('a change reaches colleagues by id alone, and no other organisation', async () => {
  const [{ owner, ben }, other] = [await createTeam(server, { ben: 'user' }), await createTeam(server)];
  const { id: caseId } = await owner.post('/cases', { title: 'Secret title' });
  const [colleague, stranger] = [await watch(server, ben), await watch(server, other.owner)];
  await assert.rejects(ben.post(`/cases/${caseId}/tasks`, { title: 'Refused' }), { status: 403 });
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Secret task' });

  await eventually(() => colleague.changes().some(({ type }) => type === 'task'));
  assert.deepEqual(
    colleague.changes().filter(({ type }) => type === 'task'),
    [{ type: 'task', id: task.id, caseId }]
  );
  assert.doesNotMatch(JSON.stringify(colleague.messages), /Secret/);
  const own = await other.owner.post('/cases', { title: 'Theirs' });
  await eventually(() => stranger.changes().some(({ id }) => id === own.id));
  assert.doesNotMatch(JSON.stringify(stranger.messages), new RegExp(caseId));
});

test('a burst of changes becomes one request to refetch', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Big job' });
  const tasks = [];
  for (let count = 0; count < 50; count += 1) tasks.push(await owner.post(`/cases/${id}/tasks`, { title: 'Step' }));
  const device = await watch(server, owner);
  await owner.post('/tasks/bulk', { tasks, changes: { status: 'done' } });
  await eventually(() => device.messages.some(({ type }) => type === 'resync'));
  assert.ok(device.messages.length <= 3);
});

test('a socket closes when its member is removed or its session ends', async () => {
  const { owner, ben } = await createTeam(server, { ben: 'user' });
  const [removed, signedOut] = [await watch(server, ben), await watch(server, owner)];
  await owner.delete(`/members/${ben.id}`);
  assert.equal(await removed.closed, 4403);
  await owner.post('/auth/sign-out');
  assert.equal(await signedOut.closed, 4401);
});

test('a socket without a valid greeting is closed', async () => {
  const [{ owner }, other] = [await createTeam(server), await createTeam(server)];
  assert.equal(await (await connect(server, 'not JSON')).closed, 4401);
  assert.equal(await (await watch(server, { accessToken: 'wrong' })).closed, 4401);
  assert.equal(await (await watch(server, { accessToken: owner.accessToken, id: other.owner.id })).closed, 4403);
});
