import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CASE_COMPARATORS, isMine } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import fc from 'fast-check';
import { asSystem, query } from '../src/db/scope.js';
import { sql } from '../src/db/sql.js';
import { workOutPendingFacts } from '../src/services/cases/caseFacts.js';
import { EFFORT } from '../src/services/cases/caseSearch.js';
import { answer, caseWithChecklist } from './support/checklists.js';
import { createTeam, readAll } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const titles = (records) => records.map(({ title }) => title);
const ids = (records) => records.map(({ id }) => id);

test('search finds word beginnings in any order, whatever the letter case, accents or script', async () => {
  const { owner } = await createTeam(server);
  const valve = await owner.post('/cases', { title: 'Válvula de presión', locationText: 'Große Straße 12', externalRef: 'WO-7781' });
  await owner.post('/cases', { title: '東京駅のポンプ点検', description: 'ПРОТОКОЛ испытаний' });
  await owner.post(`/cases/${valve.id}/tasks`, { title: 'Order gaskets', notes: 'From the Leeds depot' });
  const search = (q) => owner.get(`/cases?q=${encodeURIComponent(q)}`);

  for (const q of ['valvula', 'PRES válv', 'Va\u0301lvula', 'strasse', 'wo 7781', 'WO-77', 'leeds valv', ' presion, ']) {
    assert.deepEqual(titles(await search(q)), ['Válvula de presión'], q);
  }
  for (const q of ['ポンプ', '駅', 'ﾎﾟﾝﾌﾟ 東京', 'протокол']) assert.deepEqual(titles(await search(q)), ['東京駅のポンプ点検'], q);
  for (const q of ['ula', 'epot', 'valvula ポンプ', '京東', '%', "'; --"]) assert.deepEqual(await search(q), [], q);
  assert.deepEqual((await search('leeds valv'))[0].matchedIn.sort(), ['case', 'task']);

  await owner.patch(`/cases/${valve.id}`, { version: 1, title: 'Boiler' });
  assert.deepEqual(await search('valvula'), []);
});

test('a typed reference finds that case first, and only once', async () => {
  const { owner } = await createTeam(server);
  for (const title of ['One', 'Two', 'Flat 2', 'Bay 2']) await owner.post('/cases', { title });
  for (const q of ['2', 'c-2', 'C-0002', 'c2', '#2']) assert.equal((await owner.get(`/cases?q=${encodeURIComponent(q)}`))[0].title, 'Two', q);
  assert.deepEqual(titles(await readAll(owner, '/cases?q=2&limit=1')), ['Two', 'Bay 2', 'Flat 2']);
  assert.equal((await owner.get('/cases/counts?q=2')).counts.open, 3);
  assert.deepEqual(await owner.get('/cases?q=c2&status=closed'), []);
});

test('"Mine" is counted exactly when many tasks lie in few cases of a large organisation', async (t) => {
  const usual = { ...EFFORT };
  t.after(() => Object.assign(EFFORT, usual));
  Object.assign(EFFORT, { counted: 3, countedAmong: 4 });
  const { owner, ben } = await createTeam(server, { ben: 'user' });
  const [{ id }] = await Promise.all(Array.from({ length: 6 }, () => owner.post('/cases', { title: 'Job' })));
  await Promise.all(Array.from({ length: 4 }, () => owner.post(`/cases/${id}/tasks`, { title: 'Step', assigneeMemberId: ben.id })));
  const { counts, exact } = await ben.get('/cases/counts?mine=true');
  assert.deepEqual([counts.open, exact], [1, true]);
});

test('changes between pages repeat no case and skip none that stayed unchanged', async () => {
  const { owner } = await createTeam(server);
  const made = [];
  for (let index = 0; index < 6; index += 1) made.push(await owner.post('/cases', { title: `Case ${index}` }));
  const first = (await owner.request('GET', '/cases?limit=2')).body;
  await owner.post('/cases', { title: 'New' });
  await owner.patch(`/cases/${made[4].id}`, { version: 1, urgent: true });
  await owner.delete(`/cases/${made[5].id}`);
  assert.deepEqual(titles(await owner.get(`/cases?cursor=${first.nextCursor}`)), ['Case 3', 'Case 2', 'Case 1', 'Case 0']);
});

test('every filter, sort and page size agrees with plain filtering, whichever way the server finds the cases', async () => {
  const { owner, ben } = await createTeam(server, { ben: 'user' });
  const words = ['pump', 'valve', 'roof', 'door'];
  const statuses = ['open', 'in_progress', 'on_hold', 'closed', 'archived'];
  const someWords = fc.subarray(words).map((chosen) => chosen.join(' '));
  const person = fc.constantFrom(owner.id, ben.id);
  const dueDate = fc.constantFrom(null, '2027-01-05', '2027-03-01');
  const task = fc.record({ title: someWords, assigneeMemberId: person, dueDate, status: fc.constantFrom('todo', 'done') });
  const sample = fc.record({
    title: someWords,
    ownerMemberId: person,
    status: fc.constantFrom(...statuses),
    tasks: fc.array(task, { maxLength: 2 }),
  });

  const everything = [];
  for (const { title, ownerMemberId, status, tasks } of fc.sample(sample, { seed: 1, numRuns: 40 })) {
    const { id } = await owner.post('/cases', { title: `Job ${title}`, ownerMemberId });
    for (const fields of tasks) await owner.post(`/cases/${id}/tasks`, { ...fields, title: `Step ${fields.title}` });
    everything.push({ ...(await owner.patch(`/cases/${id}`, { version: 1, status })), text: [title, ...titles(tasks)].join(' ') });
  }

  const request = fc.record({
    q: someWords,
    mine: fc.boolean(),
    status: fc.constantFrom('', ...statuses),
    sort: fc.constantFrom('updated', 'due', 'created'),
    limit: fc.integer({ min: 1, max: 12 }),
  });
  // Small thresholds make this small organisation take the paths of a large one.
  const effort = fc.record({
    walkAdvantage: fc.constantFrom(0, 1, 45, Infinity),
    counted: fc.constantFrom(5, 1000),
    countedAmong: fc.constantFrom(7, 1000),
  });
  const agrees = fc.asyncProperty(request, effort, async (filter, thresholds) => {
    Object.assign(EFFORT, thresholds);
    const matching = everything.filter(
      (record) => (!filter.mine || isMine(ben, record)) && filter.q.split(' ').every((word) => record.text.includes(word))
    );
    const expected = matching.filter(({ status }) => (filter.status ? status === filter.status : status !== 'archived'));
    assert.deepEqual(ids(await readAll(ben, `/cases?${new URLSearchParams(filter)}`)), ids(expected.sort(CASE_COMPARATORS[filter.sort])));

    const { counts, exact } = await ben.get(`/cases/counts?${new URLSearchParams(filter)}`);
    for (const status of statuses) {
      const actual = matching.filter((record) => record.status === status).length;
      assert.ok(exact ? counts[status] === actual : counts[status] <= actual);
    }
  });
  await fc.assert(agrees, { seed: 2, numRuns: 200 });
});

test('every pair of filters combines with search, counts and the export, by a walk or by an index', async (t) => {
  const usual = { ...EFFORT };
  t.after(() => Object.assign(EFFORT, usual));
  const { owner, ben } = await createTeam(server, { ben: 'user' });
  for (let index = 0; index < 12; index += 1) {
    const fields = {
      ...{ title: index % 5 ? 'Pump' : 'Fan', urgent: index % 2 === 0, ownerMemberId: index % 3 ? owner.id : ben.id },
      ...{ status: index % 4 === 1 ? 'closed' : 'open', dueDate: index < 7 ? '2020-01-01' : '2999-01-01' },
    };
    const { items } = await caseWithChecklist(owner, [{ label: 'Safe', type: 'check' }], fields);
    const failed = await answer(owner, items[0], 'fail');
    if (index % 4 > 1) await answer(owner, failed, 'pass');
  }
  const everyCase = await owner.get('/cases');
  assert.equal(everyCase.filter(({ findingCount }) => findingCount === 1).length, 6);
  const filters = Object.entries({
    'active=true': ({ status }) => status === 'open',
    'mine=true': (record) => isMine(owner, record),
    [`owner=${ben.id}`]: ({ ownerMemberId }) => ownerMemberId === ben.id,
    'urgent=true': ({ urgent }) => urgent,
    'overdue=true': ({ nextDueDate }) => nextDueDate === '2020-01-01',
    'findings=true': ({ findingCount }) => findingCount > 0,
    'dated=closed&from=2020-01-01': ({ status }) => status === 'closed',
    'q=pump': ({ title }) => title === 'Pump',
  });
  const pairs = filters.flatMap((first, index) => filters.slice(index + 1).map((second) => [first, second]));
  for (const [index, [[a, passesA], [b, passesB]]] of pairs.entries()) {
    Object.assign(EFFORT, { counted: 600, reachPerRow: index % 2 ? 30 : 1, countedAmong: /^(active|mine)/.test(a) ? 1500 : 2 });
    const expected = everyCase.filter(passesA).filter(passesB);
    assert.deepEqual(ids(await readAll(owner, `/cases?${a}&${b}&limit=2`)), ids(expected), `${a}&${b}`);
    const { counts } = await owner.get(`/cases/counts?${a}&${b}`);
    assert.equal(counts.open + counts.closed, expected.length, `${a}&${b}`);
  }
  const { url } = await owner.get(`/cases/csv-url?owner=${ben.id}&urgent=true`);
  assert.deepEqual((await (await fetch(new URL(url, server.url))).text()).match(/C-\d{4}/g), ['C-0007', 'C-0001']);
  assert.deepEqual(await owner.get('/cases?active=true&status=closed'), []);
  assert.deepEqual(await owner.get('/cases?overdue=true&today=2020-01-01'), []);
  assert.equal((await owner.request('GET', '/cases?from=2027-02-02&to=2027-02-01')).body.error.code, 'invalid_input');
});

test("the closing date is kept through archiving and cleared by reopening, and its day is the organisation's", async () => {
  const { owner } = await createTeam(server);
  let record = await owner.post('/cases', { title: 'Leak' });
  const move = async (status) => (record = await owner.patch(`/cases/${record.id}`, { version: record.version, status })).closedAt;
  assert.equal(record.closedAt, null);
  const closedAt = await move('closed');
  assert.equal(closedAt, record.updatedAt);
  assert.equal(await move('archived'), closedAt);

  // These two never have the same date.
  const [east, west] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  await owner.patch('/organisation', { timeZone: east });
  const closedOn = (zone) => `/cases?dated=closed&from=${wallClock(zone, new Date(closedAt)).date}&to=${wallClock(zone, new Date(closedAt)).date}`;
  assert.deepEqual(titles(await owner.get(`${closedOn(east)}&archived=true`)), ['Leak']);
  assert.deepEqual([await owner.get(`${closedOn(west)}&archived=true`), await owner.get(closedOn(east))], [[], []]);

  record = await owner.post(`/cases/${record.id}/restore`);
  assert.equal(record.closedAt, closedAt);
  assert.equal(await move('open'), null);
});

test('cases stored by 1.0.0 get their site, findings and closing date by themselves', async () => {
  const { owner } = await createTeam(server);
  async function through(...statuses) {
    let record = await owner.post('/cases', { title: statuses.join(), locationText: 'Depot', status: statuses[0] });
    for (const status of statuses.slice(1)) {
      const path = `/cases/${record.id}`;
      record = await (status === 'restored' ? owner.post(`${path}/restore`) : owner.patch(path, { version: record.version, status }));
    }
  }
  await through('closed');
  await through('closed', 'open');
  await through('open', 'archived');
  await through('open', 'closed', 'open', 'closed', 'archived');
  await through('open', 'closed', 'archived', 'restored');
  const { items } = await caseWithChecklist(owner);
  await Promise.all([answer(owner, items[0], 'fail'), answer(owner, items[1], 9)]);
  const expected = await owner.get('/cases?archived=true');
  assert.deepEqual([expected.filter(({ closedAt }) => closedAt).length, expected[0].findingCount], [3, 2]);

  const asMigrated = sql`"closedAt" = NULL, "findingCount" = 0, "siteId" = NULL, "factsPending" = true`;
  await asSystem(() => query(sql`UPDATE cases SET ${asMigrated} WHERE id = ANY(${ids(expected)})`));
  await workOutPendingFacts();
  assert.deepEqual(await owner.get('/cases?archived=true'), expected);
});
