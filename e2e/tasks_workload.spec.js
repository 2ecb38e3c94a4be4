import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

test('the Team view shows who holds what, and changes several tasks at once @long', async ({ createTeam, open }) => {
  const { owner, ben, cat } = await createTeam({ ben: 'user', cat: 'user' });
  const { id } = await ben.post('/cases', { title: 'Pump room leak' });
  const drain = await ben.post(`/cases/${id}/tasks`, { title: 'Drain' });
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
  await button(page, 'Select 2').click();
  await expect(page.getByRole('checkbox', { name: 'Select Hire a ladder' })).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Reassign or move').click();
  await button(dialog, 'Assignee: No change').click();
  await page.getByRole('radio', { name: 'Cat' }).click();
  await dialog.getByLabel('Due date', { exact: true }).fill('2031-07-20');
  await button(dialog, 'Change 2 tasks').click();
  await expect(page.getByRole('button', { name: /^(Drain|Repair) Cat.*20 Jul 2031/ })).toHaveCount(2);
  await expect(page.getByText('2 tasks selected')).toBeVisible();

  await ben.patch(`/tasks/${drain.id}`, { notes: 'Use the long hose', version: 2 });
  await button(page, 'Undo').click();
  await expect(dialog).toContainText(/1 task was not changed.*The other task was changed.*Drain/);
  await button(dialog, 'OK').click();
  await expect(page.getByRole('button', { name: /^Repair Unassigned/ })).toBeVisible();
  await expect(page.getByText('1 task selected')).toBeVisible();

  await page.getByRole('radio', { name: 'Urgent' }).click();
  await page.getByRole('checkbox', { name: 'Select Repair' }).click();
  await button(page, 'Complete').click();
  await button(dialog, 'Mark as done').click();
  await expect(page.getByText('No urgent tasks here')).toBeVisible();

  expect(await ben.get(`/cases/${id}/tasks`)).toMatchObject([
    { assigneeMemberId: cat.id, dueDate: '2031-07-20', status: 'todo' },
    { assigneeMemberId: null, dueDate: null, status: 'done' },
    { dueDate: '2020-01-01' },
  ]);
  expect(await owner.get(`/cases/${other.id}/tasks`)).toMatchObject([{ assigneeMemberId: null }]);
});
