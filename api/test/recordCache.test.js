import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CASE_COMPARATORS } from '@teamcase/domain/cases';
import fc from 'fast-check';
import { sequelize } from '../src/db/connection.js';
import { inMembership } from '../src/db/memberScope.js';
import { recall } from '../src/db/recordCache.js';
import { asSystem, inOrganisation, query } from '../src/db/scope.js';
import { sql } from '../src/db/sql.js';
import { shareRecord, successJson } from '../src/http/replyJson.js';
import { cachedCases, Case } from '../src/models/case.js';
import { readAccessToken } from '../src/services/accounts/sessions.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('a list that was read before shows every later change', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Before' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'First', assigneeMemberId: owner.id });

  async function listsShowWhatIsStored() {
    const [stored, storedTask] = [await owner.get(`/cases/${id}`), await owner.get(`/tasks/${task.id}`)];
    const { refCode, title, locationText, ownerMemberId, status } = stored;
    for (const reading of ['first', 'second']) {
      assert.deepEqual(await owner.get('/cases'), [stored], reading);
      assert.deepEqual((await owner.get(`/cases/${id}/tasks`))[0], storedTask, reading);
      assert.deepEqual(
        await owner.get('/tasks?assignee=me'),
        [{ ...storedTask, case: { id, refCode, title, locationText, ownerMemberId, status } }],
        reading
      );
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
  await asSystem(() => query(sql`UPDATE cases SET urgent = true WHERE id = ${id}`));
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

const reading = (person, work) => inMembership(readAccessToken(person.accessToken), work, { readOnly: true });

test('a row version that is given again after a failover does not bring back the lost row', async () => {
  const { owner } = await createTeam(server);
  const id = randomUUID();
  const tableHolding = (title) => ({ name: 'cases', rowsOf: async () => new Map([[id, { sealed: '' }]]), fromRow: () => ({ id, title }) });
  const read = async (title) => (await reading(owner, () => recall(tableHolding(title), [`${id}700`])))[0].title;
  assert.equal(await read('Lost'), 'Lost');
  const { pool } = sequelize.connectionManager;
  for (const connection of await Promise.all(Array.from({ length: pool.maxSize }, () => pool.acquire()))) await pool.destroy(connection);
  assert.equal(await read('Stored'), 'Stored');
});

test('no part of a shared record can be changed, and a reader cannot write', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Pump' });
  const [record] = await reading(owner, () => cachedCases([id]));
  assert.throws(() => record.assigneeMemberIds.push(owner.id), TypeError);
  assert.throws(() => record.updatedAt.setFullYear(2000), TypeError);
  await assert.rejects(
    reading(owner, () => Case.update(record, { title: 'Lost' })),
    /read-only/
  );
});

test('a reply says what JSON.stringify would, and its records show all their fields', () => {
  const value = fc.oneof(fc.jsonValue(), fc.constant(undefined), fc.date({ noInvalidDate: true }));
  const fields = fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd"}'), value);
  const holds = fc.property(fc.array(fields, { maxLength: 3 }), fc.option(fields), fc.boolean(), (owns, extras, isShared) => {
    const data = owns.map((own, id) => structuredClone({ id, ...own })).map((record) => (isShared ? shareRecord(record) : record));
    for (const records of [data, data.map((record) => ({ ...record, id: 'changed' }))]) {
      const expected = JSON.stringify({ ok: true, nextCursor: null, data: records.map((record) => ({ ...record, ...extras })) });
      assert.deepEqual(JSON.parse(successJson({ data: records, nextCursor: null, extrasOf: extras && (() => extras) })), JSON.parse(expected));
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});

test('an update writes only what changed, and refuses a field that would not be stored', async () => {
  const { owner } = await createTeam(server);
  const { id, orgId } = await owner.post('/cases', { title: 'Pump' });
  const stale = await inOrganisation(orgId, () => Case.get(id));
  await owner.post(`/cases/${id}/tasks`, { title: 'Counted' });
  await inOrganisation(orgId, () => {
    Case.update(stale, { ...stale, urgent: true });
    assert.throws(() => Case.update(stale, { contact: 'Ada' }), /stores no field "contact"/);
    assert.throws(() => Case.insert({ id: randomUUID(), contact: 'Ada' }), /stores no field "contact"/);
  });
  const { urgent, openTaskCount } = await owner.get(`/cases/${id}`);
  assert.deepEqual([urgent, openTaskCount], [true, 1]);
});
