import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

test('the Team view shows who holds what, and changes several tasks at once @long', async ({ createTeam, open }) => {
  const { owner, ben, cat } = await createTeam({ ben: 'user', cat: 'user' });
  const { id } = await ben.post('/cases', { title: 'Pump room leak' });
  await ben.post(`/cases/${id}/tasks`, { title: 'Drain' });
  await ben.post(`/cases/${id}/tasks`, { title: 'Repair', urgent: true });
  await ben.post(`/cases/${id}/tasks`, { title: 'Isolate', assigneeMemberId: cat.id, dueDate: '2020-01-01' });
  const other = await owner.post('/cases', { title: 'Roof survey' });
  await owner.post(`/cases/${other.id}/tasks`, { title: 'Hire a ladder' });
  const page = await open(ben, { path: '/tasks' });
  const dialog = page.getByRole('dialog');

  await page.getByRole('tablist', { name: 'Whose tasks' }).getByRole('tab', { name: 'Team' }).click();
  for (const name of ['1 Overdue', '1 Urgent', 'Cat 1 open 1 overdue', 'Ben No open tasks']) await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);

  await button(page, '3 Unassigned').click();
  await button(page, 'Select all').click();
  await expectAccessible(page);
  await button(page, 'Reassign').click();
  await button(dialog, 'Cat').click();
  await expect(dialog).toContainText('1 task was not changed');
  await expect(dialog).toContainText('The other 2 were changed.');
  await expect(dialog).toContainText(/Hire a ladder.*Only the task's assignee or creator/);
  await button(dialog, 'OK').click();
  await button(page, 'Back').click();

  await button(page, 'Cat 3 open 1 overdue 1 urgent').click();
  await page.getByRole('checkbox', { name: 'Select Isolate' }).click();
  await button(page, 'Move date').click();
  await dialog.getByLabel('Due date').fill('2031-07-20');
  await button(dialog, 'Set the date').click();
  await expect(page.getByText('1 task moved')).toBeVisible();

  await page.getByRole('radio', { name: 'Urgent' }).click();
  await page.getByRole('checkbox', { name: 'Select Repair' }).click();
  await button(page, 'Complete').click();
  await button(dialog, 'Mark as done').click();
  await expect(page.getByText('No urgent tasks here')).toBeVisible();

  expect(await ben.get(`/cases/${id}/tasks`)).toMatchObject([
    { assigneeMemberId: cat.id, status: 'todo' },
    { assigneeMemberId: cat.id, status: 'done' },
    { dueDate: '2031-07-20' },
  ]);
  expect(await owner.get(`/cases/${other.id}/tasks`)).toMatchObject([{ assigneeMemberId: null }]);
});
