import { addDays } from '@teamcase/domain/dates';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const tick = (page, title) => page.getByRole('checkbox', { name: `Done: ${title}` });
const day = (offset) => addDays(new Date().toISOString().slice(0, 10), offset);
const headingsAndTasks = (page) => page.getByRole('heading', { level: 2 }).or(page.getByRole('button', { name: /C-0001/ }));

async function caseWith(person, ...tasks) {
  const { id } = await person.post('/cases', { title: 'Pump room leak' });
  for (const task of tasks) await person.post(`/cases/${id}/tasks`, task);
  return { path: `/cases/${id}?tab=tasks`, tasks: () => person.get(`/cases/${id}/tasks`) };
}

test('Acceptance check 6: Task assignment (My Tasks)', async ({ createTeam, open }) => {
  const { ada, ben } = await createTeam({ ada: 'admin', ben: 'user' });
  const { path } = await caseWith(ada);
  const [admin, member] = await Promise.all([open(ada, { path }), open(ben, { path: '/tasks' })]);
  await expect(member.getByText('Nothing to do')).toBeVisible();

  await button(admin, 'New task').click();
  await admin.getByRole('textbox', { name: 'Title' }).fill('Replace the seal');
  await button(admin, 'Assignee: Nobody').click();
  await admin.getByRole('radio', { name: 'Ben' }).click();
  await button(admin, 'Tomorrow').click();
  await expectAccessible(admin);
  await button(admin, 'Save').click();
  await expect(admin.getByRole('button', { name: /^Replace the seal Ben/ })).toBeVisible();

  await expect(headingsAndTasks(member)).toHaveText(['Upcoming', /Replace the seal/]);
  await member.getByRole('button', { name: /^Replace the seal/ }).click();
  await expect(member.getByRole('heading', { name: 'Pump room leak' })).toBeVisible();
  await expect(tick(member, 'Replace the seal')).toBeVisible();
});

test('Acceptance check 7: Overdue grouping', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const mine = (title, dueDate) => ({ title, dueDate, assigneeMemberId: owner.id });
  const { tasks } = await caseWith(owner, mine('Late', day(-1)), mine('Whenever', null), mine('Now', day(0)));
  const page = await open(owner, { path: '/tasks' });
  await expect(headingsAndTasks(page)).toHaveText(['Overdue', /Late/, 'Today', /Now/, 'No date', /Whenever/]);
  await expectAccessible(page);

  await tick(page, 'Late').click();
  await expect(headingsAndTasks(page)).toHaveText(['Today', /Now/, 'No date', /Whenever/]);
  await expect.poll(async () => (await tasks())[0]).toMatchObject({ status: 'done', completedAt: expect.any(String) });

  await button(page, 'Undo').click();
  await expect(tick(page, 'Late')).not.toBeChecked();
  await expect.poll(async () => (await tasks())[0]).toMatchObject({ status: 'todo', completedAt: null });
});

test('a due date is the same day in Auckland and Los Angeles @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { path, tasks } = await caseWith(owner, { title: 'Service' });
  const auckland = await open(owner, { path, timezoneId: 'Pacific/Auckland' });
  await auckland.getByRole('button', { name: /^Service/ }).click();
  await button(auckland, 'Due date: None').click();
  await auckland.getByRole('dialog').getByLabel('Due date').fill('2031-07-20');
  await button(auckland, 'Set the date').click();
  await expect(button(auckland, 'Due date: Sun 20 Jul 2031')).toBeVisible();

  const losAngeles = await open(owner, { path, timezoneId: 'America/Los_Angeles' });
  await losAngeles.getByRole('button', { name: /Sun 20 Jul 2031/ }).click();
  await button(losAngeles, 'Edit').click();
  await expect(losAngeles.getByLabel('Due date', { exact: true })).toHaveValue('2031-07-20');
  await losAngeles.getByRole('textbox', { name: 'Title' }).fill('Yearly service');
  await button(losAngeles, 'Save').click();
  await expect(losAngeles.getByRole('button', { name: /^Yearly service.*Sun 20 Jul 2031/ })).toBeVisible();
  expect(await tasks()).toMatchObject([{ dueDate: '2031-07-20' }]);
});

test('tasks are typed in one after another, and reordered by keyboard @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { path, tasks } = await caseWith(owner);
  const titles = async () => (await tasks()).map(({ title }) => title);
  const page = await open(owner, { path, size: 'desk' });
  await page.getByRole('textbox', { name: 'Add a task' }).pressSequentially('Drain\nRepair\nIsolate\n');
  await expect.poll(titles).toEqual(['Drain', 'Repair', 'Isolate']);
  await expect(tick(page, 'Isolate')).toBeVisible();

  await button(page, 'Reorder tasks').press('Enter');
  await page.getByRole('button', { name: /^Isolate/ }).press('Enter');
  await button(page, 'Move up').press('Enter');
  await expect(page.getByText('Position 2 of 3')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Position 1 of 3')).toBeVisible();
  await expect.poll(titles).toEqual(['Isolate', 'Drain', 'Repair']);
  await expectAccessible(page);
});

test('a tick and its undo show before the server answers, and arrive in order', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { path, tasks } = await caseWith(owner, { title: 'Pressure test', status: 'in_progress' });
  const page = await open(owner, { path, serviceWorkers: 'block' });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/tasks/*', (route) => released.then(() => route.continue()));

  await tick(page, 'Pressure test').click();
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tick(page, 'Pressure test')).not.toBeChecked();
  release();
  await expect.poll(tasks).toMatchObject([{ status: 'in_progress', version: 3 }]);
});

test('a task that was marked done on its own screen is ticked in the list beneath before the server answers', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { path } = await caseWith(owner, { title: 'Pressure test' });
  const page = await open(owner, { path, serviceWorkers: 'block' });
  await button(page, /^Pressure test/).click();
  await page.route('**/tasks/*', () => {});

  await button(page, /^Done$/).click();
  await button(page, 'Back').click();
  await expect(tick(page, 'Pressure test')).toBeChecked();
  await expect(page.getByText('1 of 1 done')).toBeVisible();
});

test('a tick and a title that meet a fault of the server show as unconfirmed, and arrive once it is over', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { path, tasks } = await caseWith(owner, { title: 'Drain' });
  const page = await open(owner, { path, serviceWorkers: 'block' });
  const serverFault = { status: 500, json: { ok: false, error: { code: 'server_fault', message: 'Try again.' } } };
  await page.route(/\/tasks/, (route) => (route.request().method() === 'GET' ? route.continue() : route.fulfill(serverFault)));

  await page.getByRole('textbox', { name: 'Add a task' }).pressSequentially('Repair\n');
  await tick(page, 'Drain').click();
  await expect(page.getByText('Not confirmed yet')).toHaveCount(2);

  await page.unrouteAll();
  await expect(tick(page, 'Repair')).toBeVisible();
  await expect(page.getByText('Not confirmed yet')).toHaveCount(0);
  expect(await tasks()).toMatchObject([{ title: 'Drain', status: 'done' }, { title: 'Repair' }]);
});

test('a half-typed date is refused, and a task is deleted only by someone who may @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { path, tasks } = await caseWith(owner, { title: 'Drain', assigneeMemberId: ben.id });
  const assignee = await open(ben, { path, size: 'desk' });
  await assignee.getByRole('button', { name: /^Drain/ }).click();
  await button(assignee, 'Edit').click();
  await assignee.getByLabel('Due date', { exact: true }).pressSequentially('07');
  await button(assignee, 'Save').click();
  await expect(assignee.getByRole('alert').first()).toContainText('Due date must be a real date');
  await expect(button(assignee, 'Delete task')).toHaveCount(0);

  const page = await open(owner, { path });
  await page.getByRole('button', { name: /^Drain/ }).click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Not worth saving');
  await button(page, 'Delete task').click();
  await button(page.getByRole('dialog'), 'Delete task').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expect(assignee.getByText('This task has been deleted.')).toBeVisible();
  expect(await tasks()).toEqual([]);
});
