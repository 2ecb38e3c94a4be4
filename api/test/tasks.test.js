import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTeam, readAll } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const titles = (records) => records.map(({ title }) => title);

async function setUp() {
  const team = await createTeam(server, { ben: 'user', cleo: 'user' });
  const { id: caseId } = await team.owner.post('/cases', { title: 'Pump room leak' });
  return { ...team, caseId, add: (fields) => team.owner.post(`/cases/${caseId}/tasks`, fields) };
}

test('a task shows on its case, moves updatedAt and leaves the version', async () => {
  const { owner, ben, caseId, add } = await setUp();
  server.moveClock(1000);
  const task = await add({ title: ' Close the valve ', assigneeMemberId: ben.id, dueDate: '2027-07-20' });
  await add({ title: 'Done already', status: 'done', dueDate: '2027-01-01' });
  await add({ title: 'Not needed', status: 'cancelled' });
  assert.deepEqual([task.title, task.status, task.dueDate, task.completedAt, task.version], ['Close the valve', 'todo', '2027-07-20', null, 1]);

  const record = await owner.get(`/cases/${caseId}`);
  assert.deepEqual([record.taskCount, record.openTaskCount, record.nextDueDate, record.version], [2, 1, '2027-07-20', 1]);
  assert.ok(record.updatedAt > record.createdAt);
  assert.deepEqual(await owner.get(`/tasks/${task.id}`), task);
  const types = (await owner.get(`/cases/${caseId}/activity`)).map(({ type }) => type);
  assert.deepEqual(types, ['task_created', 'task_created', 'task_assigned', 'task_created', 'case_created']);
});

test('done stamps completedAt once, and reopening clears it', async () => {
  const { owner, add } = await setUp();
  const { id } = await add({ title: 'Dry the floor' });
  const done = await owner.patch(`/tasks/${id}`, { version: 1, status: 'done' });
  assert.ok(done.completedAt);
  server.moveClock(1000);
  assert.equal((await owner.patch(`/tasks/${id}`, { version: 2, notes: 'With fans' })).completedAt, done.completedAt);
  assert.equal((await owner.patch(`/tasks/${id}`, { version: 3, status: 'todo' })).completedAt, null);
});

test('open tasks page by due date, and leave with their archived case', async () => {
  const { owner, ben, caseId, add } = await setUp();
  await add({ title: 'Undated', assigneeMemberId: ben.id });
  await add({ title: 'Later', assigneeMemberId: ben.id, dueDate: '2027-03-01', urgent: true });
  await add({ title: 'Sooner', assigneeMemberId: ben.id, dueDate: '2027-02-01' });
  await add({ title: 'Finished', assigneeMemberId: ben.id, status: 'done' });
  await add({ title: 'Nobody' });

  const mine = await readAll(ben, '/tasks?assignee=me&limit=1');
  assert.deepEqual(titles(mine), ['Sooner', 'Later', 'Undated']);
  assert.equal(mine[0].case.refCode, 'C-0001');
  assert.deepEqual(titles(await readAll(owner, '/tasks?assignee=none&limit=1')), ['Nobody']);
  assert.deepEqual(titles(await owner.get(`/tasks?assignee=${ben.id}&urgent=true`)), ['Later']);
  assert.deepEqual(titles(await owner.get('/tasks?dueBefore=2027-03-01')), ['Sooner']);
  assert.deepEqual(await owner.get('/tasks/workload?today=2027-02-15'), [
    { assigneeMemberId: ben.id, open: 3, overdue: 1, urgent: 1, undated: 1 },
    { assigneeMemberId: null, open: 1, overdue: 0, urgent: 0, undated: 1 },
  ]);

  await owner.patch(`/cases/${caseId}`, { version: 1, status: 'archived' });
  assert.deepEqual(await ben.get('/tasks?assignee=me'), []);
  await owner.post(`/cases/${caseId}/restore`);
  assert.equal((await ben.get('/tasks?assignee=me')).length, 3);
});

test('repeating a create adds nothing, even at the same moment', async () => {
  const { owner, caseId, add } = await setUp();
  const fields = { id: randomUUID(), title: 'Once' };
  const replies = await Promise.all([add(fields), add(fields), add(fields)]);
  assert.deepEqual(replies.slice(1), [replies[0], replies[0]]);
  assert.equal((await owner.get(`/cases/${caseId}/activity`)).length, 2);

  const other = await owner.post('/cases', { title: 'Another' });
  await assert.rejects(owner.post(`/cases/${other.id}/tasks`, fields), { status: 422, code: 'id_in_use' });
});

test('of 20 edits with one version, exactly one wins', async () => {
  const { owner, add } = await setUp();
  const { id } = await add({ title: 'Contested' });
  const replies = await Promise.all(Array.from({ length: 20 }, (_, n) => owner.request('PATCH', `/tasks/${id}`, { version: 1, title: `Edit ${n}` })));
  const winners = replies.filter(({ status }) => status === 200);
  assert.equal(winners.length, 1);
  for (const { status, body } of replies.filter((reply) => reply !== winners[0]))
    assert.deepEqual([status, body.current], [409, winners[0].body.data]);
});

test('tasks keep the order they are moved into, however often one gap is used', async () => {
  const { owner, caseId, add } = await setUp();
  const [a, b, c] = [await add({ title: 'A' }), await add({ title: 'B' }), await add({ title: 'C' })];
  const order = async () => titles(await owner.get(`/cases/${caseId}/tasks`)).join('');
  for (let round = 0; round < 60; round += 1) {
    const moved = round % 2 ? b : c;
    assert.equal((await owner.post(`/tasks/${moved.id}/move`, { afterTaskId: a.id })).version, 1);
    assert.equal(await order(), round % 2 ? 'ABC' : 'ACB');
  }
  await owner.post(`/tasks/${c.id}/move`, { afterTaskId: null });
  await owner.post(`/tasks/${a.id}/move`, { afterTaskId: b.id });
  assert.equal(await order(), 'CBA');
  await assert.rejects(owner.post(`/tasks/${a.id}/move`, { afterTaskId: randomUUID() }), { status: 400 });
});

test('a bulk change applies what it may, and says why not for the rest', async () => {
  const { ben, cleo, add } = await setUp();
  const own = await add({ title: 'Own', assigneeMemberId: ben.id });
  const stale = await add({ title: 'Stale', assigneeMemberId: ben.id });
  const others = await add({ title: 'Of another', assigneeMemberId: cleo.id });
  const foreign = await (await setUp()).add({ title: 'Of another organisation' });
  await ben.patch(`/tasks/${stale.id}`, { version: 1, urgent: true });

  const tasks = [own, stale, others, foreign].map(({ id }) => ({ id, version: 1 }));
  const { updated, refused } = await ben.post('/tasks/bulk', { tasks, changes: { status: 'done' } });
  assert.deepEqual(titles(updated), ['Own']);
  assert.deepEqual(
    refused.map(({ code }) => code),
    ['version_conflict', 'forbidden', 'not_found']
  );
  assert.deepEqual(titles(await ben.get('/tasks')).sort(), ['Of another', 'Stale']);
});

test('a bulk change may differ for each task, which is how it is undone', async () => {
  const { owner, ben, cleo, add } = await setUp();
  const before = [await add({ title: 'A', assigneeMemberId: ben.id, dueDate: '2027-07-20' }), await add({ title: 'B' })];
  const plan = ({ assigneeMemberId, dueDate }) => ({ assigneeMemberId, dueDate });
  const changes = { assigneeMemberId: cleo.id, dueDate: '2027-08-01' };
  assert.deepEqual((await owner.post('/tasks/bulk', { tasks: before, changes })).updated.map(plan), [changes, changes]);

  const back = before.map((task) => ({ id: task.id, version: 2, changes: plan(task) }));
  assert.deepEqual((await owner.post('/tasks/bulk', { tasks: back, changes: {} })).updated.map(plan), before.map(plan));
  const stranger = [{ id: before[0].id, version: 3, changes: { assigneeMemberId: randomUUID() } }];
  assert.equal((await owner.post('/tasks/bulk', { tasks: stranger, changes: {} })).refused[0].code, 'invalid_input');
});

test("a new case's due date becomes its owner's first task, once", async () => {
  const { ben, cleo } = await setUp();
  const fields = {
    id: randomUUID(),
    title: 'Boiler service',
    locationText: 'Mill Lane',
    ownerMemberId: cleo.id,
    urgent: true,
    dueDate: '2027-07-20',
  };
  for (const record of [await ben.post('/cases', fields), await ben.post('/cases', fields)]) {
    assert.deepEqual([record.openTaskCount, record.nextDueDate, record.version], [1, '2027-07-20', 1]);
  }
  const mine = await cleo.get('/tasks?assignee=me');
  assert.deepEqual(
    mine.map((task) => [task.title, task.dueDate, task.urgent, task.case.locationText]),
    [['Boiler service', '2027-07-20', true, 'Mill Lane']]
  );
  assert.equal((await ben.post('/cases', { title: 'Past job', status: 'closed', dueDate: '2020-01-01' })).openTaskCount, 0);
  assert.equal((await ben.post('/cases', { title: 'Undated', dueDate: null })).taskCount, 0);
  await assert.rejects(ben.post('/cases', { title: 'Wrong', dueDate: '2027-02-30' }), { status: 400 });
});

test('deleting a task updates its case and the search', async () => {
  const { owner, caseId, add } = await setUp();
  const { id } = await add({ title: 'Order gaskets' });
  assert.deepEqual((await owner.get('/cases?q=gask'))[0].matchedIn, ['task']);
  await owner.delete(`/tasks/${id}`);
  assert.deepEqual(await owner.get('/cases?q=gask'), []);
  assert.equal((await owner.get(`/cases/${caseId}`)).openTaskCount, 0);
});

test('bulk changes that name the same cases in opposite orders do not deadlock', async () => {
  const { owner } = await createTeam(server);
  const cases = await Promise.all([1, 2, 3, 4].map(() => owner.post('/cases', { title: 'Pump room leak' })));
  const addToEach = (order) => Promise.all(order.map(({ id }) => owner.post(`/cases/${id}/tasks`, { title: 'Inspect' })));
  const batches = await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map((index) => addToEach(index % 2 ? cases : cases.toReversed())));
  const results = await Promise.all(batches.map((tasks) => owner.post('/tasks/bulk', { tasks, changes: { status: 'done' } })));
  assert.equal(results.flatMap(({ updated }) => updated).length, 32);
});
