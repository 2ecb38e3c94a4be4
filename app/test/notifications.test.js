import { act, cleanupAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays, wallClock } from '@teamcase/domain/dates';
import { reminderMoment } from '@teamcase/domain/notifications';
import { pushGateway } from '../src/platform/pushGateway';
import { http } from '../src/services/network/http';
import { session, signOut, switchMembership } from '../src/services/session/session';
import { notificationCentre as centre } from './support/device/notifications';
import { runOnAndroid, setAppState } from './support/device/system';
import { renderApp } from './support/renderApp';

const DUE = addDays(wallClock('Europe/Paris').date, 3);
const NINE = reminderMoment(DUE, 'Europe/Paris').getTime();

beforeEach(() => centre.reset());

const until = (check) => waitFor(async () => expect(await check()).toBeTruthy());
const shownTitles = () => centre.shown.map(({ title }) => title);
const schedule = () => [...centre.scheduled.values()].map(({ notification, firesAt }) => [notification.title, firesAt()]).sort();
const expectSchedule = (expected) => waitFor(() => expect(schedule()).toEqual(expected));

async function setUp() {
  const team = await backend.createTeam({ ben: 'user' }, { timeZone: 'Europe/Paris' });
  const { id: caseId } = await team.ben.post('/cases', { title: 'Pump room leak' });
  const addTask = (by, title, fields) => by.post(`/cases/${caseId}/tasks`, { title, assigneeMemberId: team.ben.id, ...fields });
  return { ...team, caseId, addTask };
}

async function openApp(person) {
  await renderApp(person);
  await screen.findByText('Pump room leak');
}

test('an assignment is posted at once, and tapping it opens the task', async () => {
  const { owner, ben, addTask } = await setUp();
  await openApp(ben);
  await addTask(owner, 'Close the valve');
  await until(() => centre.shown.length > 0);
  expect(centre.shown).toMatchObject([{ title: 'Olivia assigned you “Close the valve”', body: 'C-0001 Pump room leak' }]);
  await act(async () => centre.tap(centre.shown[0]));
  await screen.findByRole('heading', { name: 'Close the valve' });
});

test('the schedule follows my tasks and my toggle, and ends when I sign out', async () => {
  const { owner, ben, addTask } = await setUp();
  const [moved, reassigned] = [await addTask(ben, 'Moved', { dueDate: DUE }), await addTask(ben, 'Reassigned', { dueDate: DUE })];
  await addTask(ben, 'Undated');
  await openApp(ben);
  await expectSchedule([
    ['Due tomorrow: Moved', NINE],
    ['Due tomorrow: Reassigned', NINE],
  ]);

  const later = addDays(DUE, 5);
  await owner.patch(`/tasks/${moved.id}`, { version: 1, dueDate: later });
  await owner.patch(`/tasks/${reassigned.id}`, { version: 1, assigneeMemberId: owner.id });
  const remaining = [['Due tomorrow: Moved', reminderMoment(later, 'Europe/Paris').getTime()]];
  await expectSchedule(remaining);

  await ben.patch('/notifications/prefs', { dueTomorrow: false });
  await expectSchedule([]);
  await ben.patch('/notifications/prefs', { dueTomorrow: true });
  await expectSchedule(remaining);
  await act(signOut);
  await expectSchedule([]);
  expect(centre.shown).toEqual([]);
});

test('each reminder shows once, whether the phone or the server comes first', async () => {
  const { owner, ben, addTask } = await setUp();
  await addTask(ben, 'On time', { dueDate: DUE });
  await addTask(ben, 'Late trigger', { dueDate: DUE });
  await openApp(ben);
  await until(() => centre.scheduled.size === 2);
  await cleanupAsync();

  centre.fire([...centre.scheduled.values()].find(({ notification }) => notification.title.includes('On time')).notification.id);
  await backend.moveClock(NINE - backend.now());
  await until(async () => (await ben.get('/notifications')).length === 2);
  await openApp();
  await until(() => centre.shown.length === 2);
  await addTask(owner, 'Next');
  await until(() => centre.shown.length > 2);
  expect(shownTitles()).toEqual(['Due tomorrow: On time', 'Due tomorrow: Late trigger', 'Olivia assigned you “Next”']);
  expect(schedule()).toEqual([]);
});

test('a pile that was missed while the app was closed is summed up', async () => {
  const { owner, ben, addTask } = await setUp();
  await openApp(ben);
  await cleanupAsync();
  for (let number = 1; number <= 12; number += 1) await addTask(owner, `Task ${number}`);
  await openApp();
  await waitFor(() => expect(shownTitles()).toEqual(['8 more updates', ...[9, 10, 11, 12].map((number) => `Olivia assigned you “Task ${number}”`)]));
});

test('without permission the app shows it itself, and Settings offers to allow it', async () => {
  centre.isAllowed = false;
  const { owner, ben, addTask } = await setUp();
  await openApp(ben);
  await addTask(owner, 'Close the valve', { dueDate: DUE });
  await screen.findByText(/Olivia assigned you “Close the valve”/);
  expect([centre.shown, schedule()]).toEqual([[], []]);

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  const allow = await screen.findByRole('button', { name: 'Allow' });
  centre.isAllowed = true;
  await userEvent.press(allow);
  await expectSchedule([['Due tomorrow: Close the valve', NINE]]);
  expect(centre.shown).toEqual([]);
});

test("a reminder keeps the organisation's hour when an iPhone moves to another time zone", async () => {
  setDeviceTimeZone('Europe/Paris');
  const { ben, addTask } = await setUp();
  await addTask(ben, 'Check', { dueDate: DUE });
  await openApp(ben);
  await expectSchedule([['Due tomorrow: Check', NINE]]);

  await setAppState('background');
  setDeviceTimeZone('America/Los_Angeles');
  await setAppState('active');
  await expectSchedule([['Due tomorrow: Check', NINE]]);
});

test('on Android a reminder wakes a dozing phone, and is set again after a forced stop', async () => {
  runOnAndroid();
  const { ben, addTask } = await setUp();
  await addTask(ben, 'Check', { dueDate: DUE });
  await openApp(ben);
  await expectSchedule([['Due tomorrow: Check', NINE]]);

  await cleanupAsync();
  centre.forceStop();
  await openApp();
  await expectSchedule([['Due tomorrow: Check', NINE]]);
});

test('on Android the tap that started the app is followed once, so another organisation can be opened', async () => {
  runOnAndroid();
  const { ben, caseId } = await setUp();
  const other = await ben.post('/organisations', { name: 'South Crew', displayName: 'Ben', timeZone: 'UTC' });
  centre.launchedBy = { data: { memberId: ben.id, caseId } };
  await renderApp(ben);
  await screen.findByRole('heading', { name: 'Pump room leak' });

  await act(async () => switchMembership(other.id));
  await screen.findByText('No cases yet — create your first case.');
  expect(session.get().member.id).toBe(other.id);
});

describe('PushGateway', () => {
  test('the local one registers nothing remotely, and a token from a vendor would be recorded', async () => {
    const { ben } = await setUp();
    const put = jest.spyOn(http, 'put');
    await openApp(ben);
    await cleanupAsync();
    expect(put).not.toHaveBeenCalled();

    jest.spyOn(pushGateway, 'getToken').mockResolvedValueOnce('from a vendor');
    await openApp();
    await until(() => put.mock.calls.length > 0);
    expect(await put.mock.results[0].value).toMatchObject({ memberId: ben.id, pushToken: 'from a vendor', platform: 'ios' });
  });

  test('on Android, text stays text', async () => {
    runOnAndroid();
    await pushGateway.post({ key: 'a', title: '<b>Nuts & bolts</b>', body: 'Plain', target: { memberId: 'member' } });
    expect(shownTitles()).toEqual(['&#60;b&#62;Nuts &#38; bolts&#60;/b&#62;']);
  });
});
