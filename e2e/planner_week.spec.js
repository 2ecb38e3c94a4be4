import { toPlainDate } from '@teamcase/domain/dates';
import { weekFrom } from '@teamcase/domain/planner';
import { mondayOf, shiftDate } from '@teamcase/domain/recurrence';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, heading } from './support/locators.js';

const [monday, tuesday, wednesday, thursday, friday] = weekFrom(shiftDate(mondayOf(toPlainDate()), 2, 'week'));
const path = `/tasks?view=team&week=${monday}`;

const cell = (page, name, weekday) => page.getByRole('group', { name: new RegExp(`^${name}, ${weekday}`) });
const backlog = (page) => page.getByRole('group', { name: / tasks$/ });
const card = (scope, title) => scope.getByRole('button', { name: new RegExp(`^${title}`) });

async function middleOf(locator) {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page, from, to) {
  const [start, end] = [await middleOf(from), await middleOf(to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await expect(page.getByTestId('drop-outline')).toBeVisible();
  await page.mouse.up();
}

async function setUp(createTeam) {
  const team = await createTeam({ ben: 'user', cat: 'user' });
  const { owner, ben } = team;
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const tasks = [
    { title: 'Drain' },
    { title: 'Isolate', assigneeMemberId: ben.id, dueDate: '2020-01-01' },
    { title: 'Repair', assigneeMemberId: ben.id, dueDate: monday },
  ];
  for (const task of tasks) await owner.post(`/cases/${id}/tasks`, task);
  const plan = async () => Object.fromEntries((await owner.get('/tasks')).map((task) => [task.title, [task.assigneeMemberId, task.dueDate]]));
  return { ...team, caseId: id, plan };
}

test('a dispatcher plans a week by mouse, keyboard and tap, and a colleague sees it @long', async ({ createTeam, open }) => {
  const { owner, ben, cat, plan } = await setUp(createTeam);
  const page = await open(owner, { size: 'desk', path });
  const watcher = await open(cat, { size: 'desk', path });
  const dialog = page.getByRole('dialog');
  await expect(card(cell(page, 'Ben', 'Mon'), 'Repair')).toBeVisible();
  await expectAccessible(page);

  await drag(page, card(backlog(page), 'Drain'), cell(page, 'Ben', 'Tue'));
  await expect(card(cell(page, 'Ben', 'Tue'), 'Drain')).toBeVisible();
  await expect(backlog(page)).toContainText('Every task has a person.');
  await expect(card(cell(watcher, 'Ben', 'Tue'), 'Drain')).toBeVisible();

  await drag(page, card(page, 'Drain'), cell(page, 'Cat', 'Fri'));
  await expect(card(cell(watcher, 'Cat', 'Fri'), 'Drain')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(card(cell(watcher, 'Ben', 'Tue'), 'Drain')).toBeVisible();

  // Cat may not move Ben's task: it does not lift, and a click opens it.
  const { x, y } = await middleOf(card(watcher, 'Repair'));
  await watcher.mouse.move(x, y);
  await watcher.mouse.down();
  await watcher.mouse.move(x + 300, y, { steps: 4 });
  await watcher.mouse.up();
  await expect(card(cell(watcher, 'Ben', 'Mon'), 'Repair')).toBeVisible();

  await card(page, 'Repair').focus();
  for (const [key, name, weekday] of [
    ['ArrowRight', 'Ben', 'Tue'],
    ['ArrowRight', 'Ben', 'Wed'],
    ['ArrowDown', 'Cat', 'Wed'],
  ]) {
    await page.keyboard.press(`Shift+${key}`);
    await expect(card(cell(page, name, weekday), 'Repair')).toBeFocused();
  }

  await page.getByRole('radio', { name: 'Overdue, 1' }).click();
  await card(backlog(page), 'Isolate').click();
  await dialog.getByRole('button', { name: /^Mon/ }).click();
  await button(dialog, 'Move').click();
  await expect(backlog(page)).toContainText('Nothing is overdue.');

  await cell(page, 'Cat', 'Thu')
    .getByRole('button', { name: /^Add a task/ })
    .click();
  await card(dialog, 'Pump room leak').click();
  await field(dialog, 'Title').fill('Hand back');
  await page.keyboard.press('Enter');
  await expect(card(cell(page, 'Cat', 'Thu'), 'Hand back')).toBeVisible();
  await cell(page, 'Ben', 'Fri')
    .getByRole('button', { name: /^Add a task/ })
    .click();
  await button(dialog, 'A new case').click();
  await field(dialog, 'Title').fill('Roof survey');
  await button(dialog, 'Add case').click();
  await expect(card(cell(watcher, 'Ben', 'Fri'), 'Roof survey')).toBeVisible();

  await page.getByRole('radio', { name: /^No date/ }).click();
  await drag(page, card(page, 'Hand back'), backlog(page));
  await expect(card(backlog(page), 'Hand back')).toBeVisible();

  await expect.poll(plan).toEqual({
    Isolate: [ben.id, monday],
    Drain: [ben.id, tuesday],
    Repair: [cat.id, wednesday],
    'Roof survey': [ben.id, friday],
    'Hand back': [cat.id, null],
  });
});

test('a finger drags on a large tablet, and a phone plans by the day @long', async ({ createTeam, open }) => {
  const { owner, cat, plan } = await setUp(createTeam);
  const tablet = await open(owner, { size: 'tablet', path, viewport: { width: 1180, height: 820 }, isMobile: true });
  const input = await tablet.context().newCDPSession(tablet);
  const touch = (type, ...touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const [start, end] = [await middleOf(card(tablet, 'Repair')), await middleOf(cell(tablet, 'Cat', 'Wed'))];
  await touch('touchStart', start);
  await expect(tablet.getByTestId('drop-outline')).toBeVisible();
  for (const share of [0.1, 0.4, 0.7, 1])
    await touch('touchMove', { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share });
  await touch('touchEnd');
  await expect.poll(async () => (await plan()).Repair).toEqual([cat.id, wednesday]);

  const page = await open(owner, { path });
  await page.getByRole('checkbox', { name: /^Wed.*, 1 task$/ }).click();
  await expect(page.getByText(/^Free on Wed.*: Ben, Olivia$/)).toBeVisible();
  await expectAccessible(page);
  await card(page, 'Repair').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Thu/ }).click();
  await button(page, 'Move').click();
  await expect(page.getByRole('checkbox', { name: /^Thu.*, 1 task$/ })).toBeVisible();
  await expect.poll(async () => (await plan()).Repair).toEqual([cat.id, thursday]);
});

test('a case is repeated, shows faintly in the planner, and is paused, edited, ended and duplicated @long', async ({ createTeam, open }) => {
  const { owner, caseId } = await setUp(createTeam);
  const visit = await owner.post('/cases', { title: 'Boiler check', dueDate: '2020-01-01' });
  const page = await open(owner, { size: 'desk', path: `/cases/${visit.id}` });
  const dialog = page.getByRole('dialog');
  await button(page, 'More actions').click();
  await button(dialog, 'Repeat').click();
  await button(page, 'Start repeating').click();
  await expect(page.getByText('First date is required.').first()).toBeVisible();
  await page.getByLabel('First date').fill(thursday);
  await field(page, 'Days ahead').fill('2');
  await expectAccessible(page);
  await button(page, 'Start repeating').click();
  await expect(page.getByText('Each case is created 2 days ahead.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(card(page, 'Every month Next on')).toBeVisible();

  await page.goto(`/app${path}`);
  await card(cell(page, 'Olivia', 'Thu'), 'Boiler check Not created yet').click();
  await button(page, 'Pause').click();
  // Sooner, it would count as the second half of a double tap.
  await page.waitForTimeout(600);
  await button(page, 'Resume').click();
  await button(page, 'Edit').click();
  await field(page, 'Repeat every').fill('3');
  await button(page, 'Save').click();
  await button(page, 'Change source').click();
  await card(dialog, 'Pump room leak').click();
  await button(dialog, 'Copy this case').click();
  await expect(page.getByText('Unassigned · No date').filter({ visible: true })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Repeating work').click();
  await page.getByRole('button', { name: /Every 3 months.*Next/ }).click();
  await button(page, 'End').click();
  await button(dialog, 'End schedule').click();
  await expect(page.getByText('This schedule has ended.')).toBeVisible();

  await page.goto(`/app/cases/${caseId}`);
  await button(page, 'More actions').click();
  await button(dialog, 'Duplicate').click();
  await button(dialog, 'Duplicate case').click();
  await expect(page.getByText('C-0003 is a copy of C-0001')).toBeVisible();
  await expect(heading(page, 'Pump room leak')).toBeVisible();
  await expect(page).not.toHaveURL(new RegExp(caseId));
});

test('a task that is moved to a full day shows there, and pushes no row down @long', async ({ createTeam, open }) => {
  const { owner, ben, caseId } = await setUp(createTeam);
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await owner.post(`/cases/${caseId}/tasks`, { title: `Valve ${number}`, assigneeMemberId: ben.id, dueDate: number < 6 ? wednesday : tuesday });
  }
  const page = await open(owner, { size: 'desk', path });
  await expect(button(page, '2 more')).toBeVisible();
  const { height } = await cell(page, 'Ben', 'Wed').boundingBox();

  await card(page, 'Valve 6').press('Shift+ArrowRight');
  await expect(card(cell(page, 'Ben', 'Wed'), 'Valve 6')).toBeFocused();
  await expect(button(page, '3 more')).toBeVisible();
  expect(await cell(page, 'Ben', 'Wed').boundingBox()).toMatchObject({ height });
});
