import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CASE_COMPARATORS } from '@teamcase/domain/cases';
import { asSystem, query } from '../src/db/scope.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('a list that was read before shows every later change', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Before' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'First', assigneeMemberId: owner.id });

  async function listsShowWhatIsStored() {
    const [stored, storedTask] = [await owner.get(`/cases/${id}`), await owner.get(`/tasks/${task.id}`)];
    const { refCode, title, ownerMemberId, status } = stored;
    for (const reading of ['first', 'second']) {
      assert.deepEqual(await owner.get('/cases'), [stored], reading);
      assert.deepEqual((await owner.get(`/cases/${id}/tasks`))[0], storedTask, reading);
      assert.deepEqual(await owner.get('/tasks?assignee=me'), [{ ...storedTask, case: { id, refCode, title, ownerMemberId, status } }], reading);
    }
  }
  await listsShowWhatIsStored();
  await owner.patch(`/cases/${id}`, { version: 1, title: 'After "}, \\ 漏水' });
  await listsShowWhatIsStored();
  await owner.patch(`/tasks/${task.id}`, { version: 1, title: 'Renamed', dueDate: '2031-07-20' });
  await listsShowWhatIsStored();
  await owner.post(`/cases/${id}/tasks`, { title: 'Counted' });
  await listsShowWhatIsStored();
  await owner.delete(`/cases/${id}`);
  assert.deepEqual([await owner.get('/cases'), await owner.get('/tasks?assignee=me')], [[], []]);
});

test('a reply states its length in bytes, to HEAD as well', async () => {
  const { owner } = await createTeam(server);
  await owner.post('/cases', { title: 'Válvula 漏水' });
  const [got, head] = [await owner.request('GET', '/cases'), await owner.request('HEAD', '/cases')];
  assert.equal(Number(head.headers.get('Content-Length')), Buffer.byteLength(JSON.stringify(got.body)));
});

test('what one search added to a case is not shown by the next list', async () => {
  const { owner } = await createTeam(server);
  await owner.post('/cases', { title: 'Pump' });
  assert.deepEqual((await owner.get('/cases?q=pump'))[0].matchedIn, ['case']);
  assert.equal('matchedIn' in (await owner.get('/cases'))[0], false);
});

test("two organisations' cases with one id and one row version, as after a restore, are kept apart", async () => {
  const id = randomUUID();
  const [north, south] = [await createTeam(server), await createTeam(server)];
  await north.owner.post('/cases', { id, title: 'North' });
  await south.owner.post('/cases', { id, title: 'South' });
  await asSystem(() => query('UPDATE cases SET urgent = true WHERE id = $1', [id]));
  assert.equal((await north.owner.get('/cases'))[0].title, 'North');
  assert.equal((await south.owner.get('/cases'))[0].title, 'South');
});

test('a list that is read while its cases change and go is still in order and true to its filter', async () => {
  const { owner } = await createTeam(server);
  const cases = await Promise.all(Array.from({ length: 30 }, (_, index) => owner.post('/cases', { title: `Case ${index}` })));
  async function change({ id }, index) {
    await owner.patch(`/cases/${id}`, { version: 1, urgent: true });
    await (index % 2 ? owner.delete(`/cases/${id}`) : owner.patch(`/cases/${id}`, { version: 2, status: 'closed' }));
  }
  async function read() {
    for (let listed = cases; listed.length > 0;) {
      listed = await owner.get('/cases?status=open');
      assert.deepEqual(listed, listed.filter(({ status }) => status === 'open').sort(CASE_COMPARATORS.updated));
    }
  }
  await Promise.all([read(), read(), read(), ...cases.map(change)]);
});
