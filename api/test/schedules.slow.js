import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftDate } from '@teamcase/domain/recurrence';
import { SCHEDULE_LIMITS } from '@teamcase/domain/schedules';
import { config } from '../src/config.js';
import { makeDueOccurrences } from '../src/services/schedules/occurrences.js';
import { eventually } from './support/eventually.js';
import { createTeam, readAll, signIn } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

const setClock = (moment) => server.moveClock(Date.parse(moment) - Date.now());

// Three runs at once, as in three processes.
async function runAt(moment) {
  setClock(moment);
  await Promise.all([1, 2, 3].map(() => makeDueOccurrences()));
}

async function teamAt(moment, options) {
  setClock(moment);
  return createTeam(server, { ben: 'user', cat: 'user' }, options);
}

// No session lasts as long as these tests.
const signInAgain = async (person) => Object.assign(person, await signIn(server, person.email));

const datesMade = async (person, { id }) =>
  (await readAll(person, '/cases?sort=created')).flatMap((made) => (made.scheduleId === id && made.occurrenceDate) || []).reverse();

const change = async (person, { id }, values) =>
  person.patch(`/schedules/${id}`, { version: (await person.get(`/schedules/${id}`)).version, ...values });

/** A visit that has been carried out, with all that a copy must keep and all that it must not. */
async function finishedVisit({ owner, ben, cat }) {
  const sections = [{ title: 'Pump', items: [{ label: 'Pressure', type: 'number', unit: 'bar', min: 2, max: 4, required: true }] }];
  const template = await owner.post('/templates', { name: 'Pump check', folders: ['Before', 'After'], sections });
  const fields = { title: 'Pump check', description: 'Both pumps', locationText: 'Depot', externalRef: 'S-1', urgent: true, ownerMemberId: ben.id };
  const { id } = await owner.post('/cases', { ...fields, templateId: template.id });
  const [item] = (await owner.get(`/cases/${id}/checklist`)).sections[0].items;
  await owner.patch(`/checklist-items/${item.id}`, { value: 9, version: item.version });
  const tasks = [
    { title: 'Send the report', assigneeMemberId: ben.id, dueDate: '2027-01-13', notes: 'As a PDF' },
    { title: 'Visit', assigneeMemberId: cat.id, dueDate: '2027-01-10', status: 'done', urgent: true },
    { title: 'Tidy up', internal: true },
    { title: 'Mend the gauge', checklistItemId: item.id },
  ];
  for (const task of tasks) await owner.post(`/cases/${id}/tasks`, task);
  await owner.post(`/cases/${id}/folders`, { name: 'Costs', internal: true });
  await owner.post(`/cases/${id}/notes`, { body: 'All dry' });
  await owner.patch(`/cases/${id}`, { version: 1, status: 'closed' });
  return { id, fields };
}

async function assertFreshCopy({ owner, ben, cat }, copy, { fields }, date) {
  assert.deepEqual(copy, { ...copy, ...fields, status: 'open', openTaskCount: 3, unansweredRequiredCount: 1 });
  const part = (name) => owner.get(`/cases/${copy.id}/${name}`);
  assert.deepEqual(
    (await part('tasks')).map((task) => [task.title, task.assigneeMemberId, task.dueDate, task.status, task.urgent, task.notes]),
    [
      ['Send the report', ben.id, shiftDate(date, 3), 'todo', false, 'As a PDF'],
      ['Visit', cat.id, date, 'todo', true, ''],
      ['Tidy up', null, null, 'todo', false, ''],
    ]
  );
  assert.deepEqual(
    (await part('folders')).map(({ name }) => name),
    ['Before', 'After', 'Costs']
  );
  const internal = [...(await part('folders')), ...(await part('tasks'))].filter((record) => record.internal);
  assert.deepEqual(
    internal.map(({ name, title }) => name ?? title),
    ['Costs', 'Tidy up']
  );
  const [item] = (await part('checklist')).sections[0].items;
  assert.deepEqual([item.label, item.unit, item.max, item.value, item.answeredAt], ['Pressure', 'bar', 4, null, null]);
  assert.deepEqual(await part('notes'), []);
}

test('Duplicate makes one fresh copy, with as much notice as the original had', async () => {
  const team = await teamAt('2027-01-08T12:00:00Z');
  const source = await finishedVisit(team);
  setClock('2027-01-20T12:00:00Z');
  await team.owner.patch(`/cases/${source.id}`, { version: 2, status: 'archived' });
  const id = randomUUID();
  const [copy, repeat] = await Promise.all([1, 2].map(() => team.cat.post(`/cases/${source.id}/duplicate`, { id })));
  assert.deepEqual([copy.refCode, repeat.refCode, copy.scheduleId], ['C-0002', 'C-0002', null]);
  await assertFreshCopy(team, copy, source, '2027-01-22');
  assert.equal((await team.cat.post(`/cases/${source.id}/duplicate`)).refCode, 'C-0003');
});

test('a year of monthly cases is made exactly once, whatever the clock and the cases do', async () => {
  const team = await teamAt('2027-01-08T12:00:00Z', { timeZone: 'Pacific/Auckland' });
  const { owner, ben } = team;
  const source = await finishedVisit(team);
  const asked = { id: randomUUID(), caseId: source.id, every: 1, unit: 'month', firstDate: '2027-01-31', untilDate: '2027-12-31', leadDays: 7 };
  const [schedule] = await Promise.all([1, 2].map(() => ben.post('/schedules', asked)));
  const year = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].map((day, month) => `2027-${String(month + 1).padStart(2, '0')}-${day}`);
  assert.deepEqual(schedule.nextDates, year);
  assert.equal((await owner.get(`/cases/${source.id}`)).scheduleId, schedule.id);
  await owner.delete(`/cases/${source.id}`);
  await owner.delete(`/trash/${(await owner.get('/trash'))[0].id}`);

  // 24 January begins in Auckland at 11:00 UTC on the 23rd.
  await runAt('2027-01-23T10:50:00Z');
  assert.deepEqual(await datesMade(owner, schedule), []);
  setClock('2027-01-23T11:01:00Z');
  const first = await eventually(async () => (await owner.get(`/schedules/${schedule.id}/cases`))[0], 'the job');
  await assertFreshCopy(team, first, source, '2027-01-31');
  await owner.delete(`/cases/${first.id}`);

  for (const moment of ['2027-01-10', '2027-01-25', '2027-03-01', '2027-02-01', '2027-03-02', '2027-10-20', '2028-02-15']) await runAt(moment);
  await signInAgain(owner);
  assert.deepEqual(await datesMade(owner, schedule), year.slice(1));
  const ended = await owner.get(`/schedules/${schedule.id}`);
  assert.deepEqual([ended.state, ended.nextDate, ended.lastDate], ['ended', null, '2027-12-31']);
  await assert.rejects(change(owner, schedule, { state: 'active' }), { code: 'schedule_ended' });
});

test('after downtime the latest missed cases are made, and a clock that ran ahead loses no date', async () => {
  const { owner } = await teamAt('2027-01-01T12:00:00Z');
  const { id: caseId } = await owner.post('/cases', { title: 'Daily round' });
  const schedule = await owner.post('/schedules', { caseId, every: 1, unit: 'day', firstDate: '2027-01-02' });
  const days = (from, count) => Array.from({ length: count }, (_, index) => shiftDate(from, index));

  await runAt('2027-03-06T12:00:00Z');
  await signInAgain(owner);
  assert.deepEqual(await datesMade(owner, schedule), days('2027-01-05', SCHEDULE_LIMITS.missed + 1));
  const { skippedFrom, skippedTo } = await owner.get(`/schedules/${schedule.id}`);
  assert.deepEqual([skippedFrom, skippedTo], ['2027-01-02', '2027-01-04']);

  await runAt('2027-01-02T12:00:00Z');
  await runAt('2027-01-08T12:00:00Z');
  await signInAgain(owner);
  assert.deepEqual((await datesMade(owner, schedule)).sort(), days('2027-01-02', SCHEDULE_LIMITS.missed + 4));
  await change(owner, schedule, { state: 'ended' });
});

async function dailyRound(values) {
  const { owner } = await teamAt('2027-01-01T12:00:00Z');
  const { id: caseId } = await owner.post('/cases', { title: 'Daily round' });
  const schedule = await owner.post('/schedules', { caseId, every: 1, unit: 'day', firstDate: '2027-01-02', ...values });
  async function standingAt(moment) {
    await runAt(moment);
    await signInAgain(owner);
    const { state, skippedFrom, skippedTo } = await owner.get(`/schedules/${schedule.id}`);
    return [state, skippedFrom, skippedTo];
  }
  return { owner, schedule, standingAt };
}

test("a clock that ran past a schedule's last date loses no date", async () => {
  const { owner, schedule, standingAt } = await dailyRound({ untilDate: '2027-03-05' });
  assert.deepEqual(await standingAt('2027-06-01T12:00:00Z'), ['ended', '2027-01-02', '2027-01-04']);
  assert.deepEqual(await standingAt('2027-01-02T12:00:00Z'), ['active', null, null]);
  assert.deepEqual(await standingAt('2027-01-09T12:00:00Z'), ['active', null, null]);
  assert.equal(new Set(await datesMade(owner, schedule)).size, SCHEDULE_LIMITS.missed + 3);
  await change(owner, schedule, { state: 'ended' });
});

test('a schedule that cannot make its case says why, tells its owner once, and names every date that it skips', async (t) => {
  const [waiting, skipping] = [await dailyRound({ unit: 'month' }), await dailyRound()];
  const { owner, schedule } = waiting;
  const obstacle = async () => (await owner.get('/schedules'))[0].obstacle;
  assert.equal(await obstacle(), null);
  config.organisationStorageMb = 0.0001;
  t.after(() => (config.organisationStorageMb = Infinity));

  await runAt('2027-03-06T12:00:00Z');
  assert.deepEqual(await skipping.standingAt('2027-03-08T12:00:00Z'), ['active', '2027-01-02', '2027-01-06']);
  await signInAgain(owner);
  assert.match(await obstacle(), /MB/);
  assert.deepEqual(
    (await owner.get('/inbox')).map(({ type }) => type),
    ['schedule_stuck']
  );

  config.organisationStorageMb = Infinity;
  await change(skipping.owner, skipping.schedule, { state: 'ended' });
  await runAt('2027-03-08T12:05:00Z');
  assert.deepEqual([await obstacle(), await datesMade(owner, schedule)], [null, ['2027-01-02', '2027-02-02', '2027-03-02']]);
  assert.deepEqual(await skipping.standingAt('2027-01-04T12:00:00Z'), ['ended', '2027-01-02', '2027-01-04']);
});

test("whoever takes over a leaver's stuck schedule is told that it is stuck", async (t) => {
  const { owner, ben, cat } = await teamAt('2027-01-01T12:00:00Z');
  const { id: caseId } = await ben.post('/cases', { title: 'Daily round' });
  const schedule = await ben.post('/schedules', { caseId, every: 1, unit: 'day', firstDate: '2027-01-02' });
  config.organisationStorageMb = 0.0001;
  t.after(() => (config.organisationStorageMb = Infinity));
  await runAt('2027-01-02T12:00:00Z');

  await Promise.all([owner, cat].map(signInAgain));
  await owner.delete(`/members/${ben.id}?reassignTo=${cat.id}`);
  await runAt('2027-01-02T12:05:00Z');
  assert.deepEqual(
    (await cat.get('/inbox')).map(({ type }) => type),
    ['schedule_stuck', 'work_handed_over']
  );
  config.organisationStorageMb = Infinity;
  await change(cat, schedule, { state: 'ended' });
});

test("a schedule is edited, paused and ended by its owner or an admin, and a leaver's passes to their successor", async () => {
  const team = await teamAt('2027-01-08T12:00:00Z');
  const { owner, ben, cat } = team;
  const { id: caseId } = await finishedVisit(team);
  const weekly = { caseId, every: 1, unit: 'week', firstDate: '2026-12-07' };
  await assert.rejects(cat.post('/schedules', weekly), { status: 403 });
  await assert.rejects(ben.post('/schedules', { ...weekly, untilDate: '2027-01-10' }), /No date is left/);
  await assert.rejects(ben.post('/schedules', { ...weekly, every: 0 }), /whole number from 1 to 365/);
  const schedule = await ben.post('/schedules', weekly);
  assert.equal(schedule.nextDate, '2027-01-11');
  await assert.rejects(change(cat, schedule, { state: 'paused' }), { status: 403 });

  await change(ben, schedule, { state: 'paused' });
  await assert.rejects(ben.patch(`/schedules/${schedule.id}`, { version: 1, every: 2 }), { status: 409 });
  const other = await owner.post('/schedules', { ...weekly, firstDate: '2090-01-01', ownerMemberId: owner.id });
  const holders = ({ tasks }) => tasks.map(({ assigneeMemberId }) => assigneeMemberId);
  assert.deepEqual(holders(other), [owner.id, cat.id, null]);
  assert.deepEqual(holders(await change(owner, other, { ownerMemberId: ben.id })), [ben.id, cat.id, null]);
  assert.deepEqual(holders(await change(owner, other, { ownerMemberId: owner.id })), [owner.id, cat.id, null]);
  assert.deepEqual(holders(await change(owner, other, { caseId })), [ben.id, cat.id, null]);
  assert.deepEqual(
    (await readAll(cat, '/schedules?limit=1')).map(({ id }) => id),
    [other.id, schedule.id]
  );
  await runAt('2027-01-19T12:00:00Z');
  assert.deepEqual(await owner.get('/planner/coming?from=2027-01-25'), []);
  assert.equal((await change(ben, schedule, { state: 'active', title: 'Weekly pump check' })).nextDate, '2027-01-25');

  await owner.delete(`/members/${ben.id}?reassignTo=${cat.id}`);
  assert.equal((await owner.get(`/schedules/${other.id}`)).tasks[0].assigneeMemberId, cat.id);
  await runAt('2027-01-25T12:00:00Z');
  const [made] = await cat.get(`/schedules/${schedule.id}/cases`);
  assert.deepEqual([made.title, made.ownerMemberId, made.createdBy, made.assigneeMemberIds], ['Weekly pump check', cat.id, cat.id, [cat.id]]);

  // The date that has its case is not made again, and the copies now follow another case.
  const { id: notHers } = await owner.post('/cases', { title: 'Audit' });
  await assert.rejects(change(cat, schedule, { caseId: notHers }), { status: 403 });
  const plain = await cat.post('/cases', { title: 'Look only' });
  const daily = await change(cat, schedule, { unit: 'day', caseId: plain.id });
  assert.deepEqual([daily.nextDate, daily.tasks], ['2027-01-26', []]);
  await change(cat, schedule, { state: 'ended' });
  await runAt('2027-02-10T12:00:00Z');
  assert.deepEqual(await datesMade(owner, schedule), ['2027-01-25']);
});

test("the planner has a week's open tasks, and the work that schedules will add", async () => {
  const team = await teamAt('2027-01-08T12:00:00Z');
  const { owner, ben, cat } = team;
  const { id: caseId } = await finishedVisit(team);
  for (const dueDate of ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'])
    await owner.post(`/cases/${caseId}/tasks`, { title: dueDate, dueDate });
  const tasks = await cat.get('/planner/tasks?from=2027-01-11');
  assert.deepEqual(
    tasks.map(({ title }) => title),
    ['2027-01-11', 'Send the report', '2027-01-17']
  );
  assert.deepEqual(tasks[0].case, (await cat.get('/tasks'))[0].case);
  assert.deepEqual((await cat.get('/tasks?undated=true')).map(({ title }) => title).sort(), ['Mend the gauge', 'Tidy up']);

  await owner.post('/schedules', { caseId, every: 1, unit: 'month', firstDate: '2027-02-05' });
  const coming = async (from) => (await cat.get(`/planner/coming?from=${from}`)).map((work) => [work.dueDate, work.assigneeMemberId]).sort();
  assert.deepEqual(await coming('2027-01-25'), []);
  assert.deepEqual(await coming('2027-03-08'), [
    ['2027-03-08', ben.id],
    ['2027-03-12', null],
    ['2027-03-13', null],
  ]);
});
