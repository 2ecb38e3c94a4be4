import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { addDays, wallClock } from '@teamcase/domain/dates';
import { NOTIFICATION_PREFS, reminderMoment } from '@teamcase/domain/notifications';
import { pushGateway } from '../../src/gateways/push.js';
import { wakeDevices } from '../../src/services/notifications/devices.js';
import { forgetOldNotifications } from '../../src/services/notifications/inbox.js';
import { sendDueReminders } from '../../src/services/notifications/reminders.js';
import { eventually } from '../support/eventually.js';
import { createTeam, signIn } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const HOUR = 3600_000;

const setClock = (moment) => server.moveClock(moment - Date.now());
const titlesFor = async (person, type) =>
  (await person.get('/notifications')).filter((notification) => !type || notification.type === type).map(({ title }) => title);

async function remindedAt(moment, ...people) {
  setClock(moment);
  await Promise.all([sendDueReminders(), sendDueReminders()]);
  return Promise.all(people.map((person) => titlesFor(person, 'task_due')));
}

async function setUp(timeZone = 'UTC') {
  const team = await createTeam(server, { ben: 'user', cleo: 'user' }, { timeZone });
  const { id: caseId } = await team.owner.post('/cases', { title: 'Pump room leak' });
  const dueDate = addDays(wallClock(timeZone).date, 3);
  const assign = (person, fields) => team.owner.post(`/cases/${caseId}/tasks`, { title: 'Close the valve', assigneeMemberId: person.id, ...fields });
  return { ...team, caseId, dueDate, nine: reminderMoment(dueDate, timeZone).getTime(), assign };
}

test('an assignment notifies the assignee alone, once, and never of their own doing', async () => {
  const { owner, ben, cleo, caseId, assign } = await setUp();
  const task = await assign(ben, { dueDate: '2999-07-20' });
  await assign(owner);
  await assign(cleo, { status: 'done' });
  await owner.patch(`/tasks/${task.id}`, { version: 1, notes: 'The red one', assigneeMemberId: ben.id });

  const [notification, ...more] = await ben.get('/notifications');
  assert.deepEqual(
    [notification.title, notification.body, notification.caseId, more],
    ['Olivia assigned you “Close the valve”', 'C-0001 Pump room leak · due 20 Jul 2999', caseId, []]
  );
  assert.deepEqual([await titlesFor(owner), await titlesFor(cleo)], [[], []]);

  await owner.patch(`/tasks/${task.id}`, { version: 2, assigneeMemberId: cleo.id });
  assert.deepEqual([await titlesFor(ben), await titlesFor(cleo)], [[], [notification.title]]);
  server.moveClock(1000);
  assert.deepEqual(await titlesFor(await signIn(server, cleo.email)), [], 'a device gets nothing from before it signed in');
  await owner.delete(`/cases/${caseId}`);
  assert.deepEqual(await titlesFor(cleo), []);
});

test("a change of status notifies the case's owner and those with open tasks in it", async () => {
  const { owner, ben, cleo, caseId, assign } = await setUp();
  await Promise.all([assign(ben), assign(ben), assign(owner), assign(cleo, { status: 'done' })]);
  await ben.patch(`/cases/${caseId}`, { version: 1, status: 'on_hold' });
  await owner.patch(`/cases/${caseId}`, { version: 2, status: 'closed' });
  await owner.patch(`/cases/${caseId}`, { version: 3, title: 'Leak' });
  assert.deepEqual(await Promise.all([owner, ben, cleo].map((person) => titlesFor(person, 'case_status'))), [
    ['Ben changed a case to On hold'],
    ['Olivia changed a case to Closed'],
    [],
  ]);
});

test('each toggle silences its own kind, for its own member', async () => {
  for (const [pref, type] of Object.entries({ assignedToMe: 'task_assigned', dueTomorrow: 'task_due', caseStatusChange: 'case_status' })) {
    const { owner, ben, cleo, caseId, dueDate, nine, assign } = await setUp();
    const prefs = await ben.patch('/notifications/prefs', { [pref]: false });
    assert.deepEqual(prefs, Object.fromEntries(NOTIFICATION_PREFS.map((name) => [name, name !== pref])));
    await Promise.all([assign(ben, { dueDate }), assign(cleo, { dueDate })]);
    await owner.patch(`/cases/${caseId}`, { version: 1, status: 'on_hold' });
    assert.equal((await ben.get('/notifications/upcoming')).length, pref === 'dueTomorrow' ? 0 : 1);
    await remindedAt(nine);
    const counts = [await titlesFor(ben, type), await titlesFor(ben), await titlesFor(cleo)].map(({ length }) => length);
    assert.deepEqual(counts, [0, 2, 3], pref);
  }
});

test("a reminder goes out at 09:00 in the organisation's time, also for a task I gave myself", async () => {
  const { owner, dueDate, nine, assign } = await setUp('Asia/Kathmandu');
  await assign(owner, { dueDate });
  const [upcoming] = await owner.get('/notifications/upcoming');
  assert.equal(upcoming.at, `${addDays(dueDate, -1)}T03:15:00.000Z`);

  assert.deepEqual(await remindedAt(nine - 60_000, owner), [[]]);
  setClock(nine);
  const reminder = await eventually(async () => (await owner.get('/notifications'))[0]);
  assert.deepEqual([reminder.title, reminder.key], ['Due tomorrow: Close the valve', upcoming.key]);
  assert.equal(upcoming.title, reminder.title);
  assert.deepEqual(await remindedAt(nine + 24 * HOUR, owner), [['Due today: Close the valve']]);
  assert.deepEqual(await remindedAt(nine + 48 * HOUR, owner), [[]]);
});

test('a reminder is not repeated when the clock or the time zone changes', async () => {
  const { owner, ben, dueDate, nine, assign } = await setUp();
  await assign(ben, { dueDate });
  await remindedAt(nine);
  const sent = await ben.get('/notifications');
  await remindedAt(nine - 2 * HOUR);
  setClock(nine + 40 * 24 * HOUR);
  await forgetOldNotifications();
  await remindedAt(nine + HOUR);
  await owner.patch('/organisation', { timeZone: 'America/New_York' });
  await remindedAt(nine + 6 * HOUR);
  assert.deepEqual(await ben.get('/notifications'), [sent[0]], 'the same reminder, and the old assignment is forgotten');
});

test('after a task that is due tomorrow is reassigned, only the new assignee is reminded', async () => {
  const { owner, ben, cleo, dueDate, nine, assign } = await setUp();
  const task = await assign(ben, { dueDate });
  await remindedAt(nine - HOUR);
  await owner.patch(`/tasks/${task.id}`, { version: 1, assigneeMemberId: cleo.id });
  assert.deepEqual(await ben.get('/notifications/upcoming'), []);
  assert.deepEqual(await remindedAt(nine, ben, cleo), [[], ['Due tomorrow: Close the valve']]);

  await owner.patch(`/tasks/${task.id}`, { version: 2, assigneeMemberId: ben.id });
  assert.deepEqual(await remindedAt(nine + 5 * HOUR, ben, cleo), [['Due tomorrow: Close the valve'], []]);
});

test('finished, moved and archived tasks do not remind, and a moved one does on its new day', async () => {
  const { owner, ben, dueDate, nine, assign } = await setUp();
  await assign(ben, { dueDate, status: 'cancelled' });
  await assign({ id: null }, { dueDate });
  const moved = await assign(ben, { dueDate, title: 'Moved' });
  const shelved = await owner.post('/cases', { title: 'Shelved' });
  await owner.post(`/cases/${shelved.id}/tasks`, { title: 'Shelved', assigneeMemberId: ben.id, dueDate });
  await owner.patch(`/cases/${shelved.id}`, { version: 1, status: 'archived' });

  assert.deepEqual(await remindedAt(nine, ben), [['Due tomorrow: Moved']]);
  await owner.patch(`/tasks/${moved.id}`, { version: 1, dueDate: addDays(dueDate, 1) });
  assert.deepEqual(await remindedAt(nine + HOUR, ben), [[]]);
  assert.deepEqual(await remindedAt(nine + 24 * HOUR, ben), [['Due tomorrow: Moved']]);
});

test('the push gateway is asked once for each recorded device, until its session ends', async () => {
  const { ben, assign } = await setUp();
  const wake = mock.method(pushGateway, 'wake');
  const woken = () => wake.mock.calls.map(({ arguments: [device] }) => device.pushToken).sort();
  const lostPhone = await signIn(server, ben.email);
  await lostPhone.put('/device-token', { pushToken: 'lost', platform: 'ios' });
  await ben.put('/device-token', { pushToken: 'replaced', platform: 'android' });
  const device = await ben.put('/device-token', { pushToken: 'kept', platform: 'android' });
  assert.deepEqual([device.memberId, device.prefs.dueTomorrow], [ben.id, true]);

  await assign(ben);
  await Promise.all([wakeDevices(), wakeDevices(), eventually(() => woken().length > 1)]);
  assert.deepEqual(woken(), ['kept', 'lost']);
  await ben.post('/auth/sign-out-elsewhere');
  await assign(ben);
  await Promise.all([wakeDevices(), eventually(() => woken().length > 2)]);
  await ben.delete('/device-token');
  await assign(ben);
  await wakeDevices();
  assert.deepEqual(woken(), ['kept', 'kept', 'lost']);
});
