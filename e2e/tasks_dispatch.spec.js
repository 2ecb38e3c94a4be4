import { addDays } from '@teamcase/domain/dates';
import { photo } from '../api/test/media/samples.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, heading } from './support/locators.js';
import { jpeg } from './support/media.js';
import { shownText } from './support/steps.js';

const day = (offset) => addDays(new Date().toISOString().slice(0, 10), offset);
const choose = (page, name) => page.getByRole('dialog').getByRole('radio', { name }).click();

test('a dated job is dispatched, handed over and closed with its tasks @long', async ({ createTeam, open }) => {
  const { owner, ben, cat } = await createTeam({ ben: 'user', cat: 'user' });
  const page = await open(owner, { path: '/case-editor', size: 'desk' });
  await field(page, 'Title').fill('Boiler service');
  await button(page, 'Owner: Olivia').click();
  await choose(page, 'Ben');
  await button(page, 'Tomorrow').click();
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Tasks', exact: true }).click();
  const [{ id }] = await owner.get('/cases');
  const tasks = () => owner.get(`/cases/${id}/tasks`);

  await test.step('quick entry keeps its person and date through a restart, and for the next task', async () => {
    await field(page, 'Add a task').fill('Order filters');
    await button(page, 'Assignee: Nobody').click();
    await choose(page, 'Olivia');
    await page.reload();
    await button(page, 'Due date: No date').click();
    await button(page, 'Next week').click();
    await expect(field(page, 'Add a task')).toBeFocused();
    await expectAccessible(page);
    await page.keyboard.type('\nSend the invoice\n');
    await expect.poll(tasks).toMatchObject([
      { title: 'Boiler service', assigneeMemberId: ben.id, dueDate: day(1) },
      { title: 'Order filters', assigneeMemberId: owner.id, dueDate: day(7) },
      { title: 'Send the invoice', assigneeMemberId: owner.id, dueDate: day(7) },
    ]);
  });

  await test.step("a new owner takes the old one's tasks, and nobody else's", async () => {
    await page.goto(`/app/case-editor/${id}`);
    await button(page, 'Owner: Ben').click();
    await choose(page, 'Cat');
    await page.getByRole('switch', { name: "Also move Ben's 1 open task to Cat" }).click();
    await page.reload();
    await expect(page.getByRole('switch', { name: /^Also move/ })).toBeChecked();
    await button(page, 'Save').click();
    await expect.poll(tasks).toMatchObject([cat, owner, owner].map((holder) => ({ assigneeMemberId: holder.id })));
  });

  await button(page, 'Edit').click();
  await page.getByRole('main').getByRole('radio', { name: 'Closed' }).click();
  await button(page, 'Save').click();
  await choose(page, 'Mark as cancelled');
  await expectAccessible(page);
  await button(page, 'Close case').click();
  await expect(button(page, 'Status: Closed')).toBeVisible();
  expect((await tasks()).map(({ status }) => status)).toEqual(['cancelled', 'cancelled', 'cancelled']);
});

test('a technician sees the pinned note everywhere, and has camera, note and links at hand @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const earlier = await owner.post('/cases', { title: 'First visit' });
  await owner.patch(`/cases/${earlier.id}`, { status: 'archived', version: 1 });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const notes = 'Ring 020 7946 0958, read example.com/pump and C-0001. javascript:alert(1)';
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Replace the seal', notes, assigneeMemberId: ben.id });
  await owner.post(`/cases/${id}/tasks`, { title: 'Invoice', assigneeMemberId: owner.id });
  const note = await owner.post(`/cases/${id}/notes`, { body: 'Do not restart pump 2' });
  await owner.patch(`/notes/${note.id}`, { pinned: true, version: 1 });
  const page = await open(ben, { path: '/tasks' });
  const link = (name) => page.getByRole('link', { name });

  await page.getByRole('button', { name: /^Replace the seal/ }).click();
  for (const name of ['Media', 'Info', 'Tasks']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(shownText(page, 'Do not restart pump 2')).toHaveCount(1);
  }
  await button(page, 'Write a note').click();
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.type('On site');
  await button(page, 'Add note').click();
  await expect.poll(() => owner.get(`/cases/${id}/notes`)).toMatchObject([{ pinned: true }, { body: 'On site' }]);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: /^Replace the seal/ }).click();
  await expect(link('020 7946 0958')).toHaveAttribute('href', 'tel:02079460958');
  await expect(link('example.com/pump')).toHaveAttribute('href', 'https://example.com/pump');
  await expect(link('javascript')).toHaveCount(0);
  await expect(shownText(page, 'Do not restart pump 2')).toHaveCount(1);
  await expectAccessible(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Camera').click();
  await (await chooser).setFiles(jpeg('seal.jpg', await photo()));
  await expect.poll(() => owner.get(`/cases/${id}/media`)).toMatchObject([{ taskId: task.id }]);
  await link('C-0001').click();
  await expect(heading(page, 'First visit')).toBeVisible();
  await button(page, 'Back').click();

  await test.step('the view follows a colleague', async () => {
    await owner.patch(`/tasks/${task.id}`, { title: 'Replace both seals', status: 'in_progress', version: 1 });
    await expect(heading(page, 'Replace both seals')).toBeVisible();
    await expect(button(page, 'Started')).toBeDisabled();
  });

  await test.step('closing finishes only the tasks that he may edit', async () => {
    await button(page, 'Case: Pump room leak').click();
    await button(page, 'Status: Open').click();
    await choose(page, 'Closed');
    await expect(page.getByText('You can finish 1 of them here.')).toBeVisible();
    await choose(page, 'Mark as done');
    await button(page, 'Close case').click();
    await expect.poll(() => owner.get(`/cases/${id}/tasks`)).toMatchObject([{ status: 'done' }, { status: 'todo' }]);
  });
});
