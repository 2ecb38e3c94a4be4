import { toPlainDate } from '@teamcase/domain/dates';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('each figure of the overview opens the list behind it @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  await owner.post('/cases', { title: 'Roof check', status: 'closed', ownerMemberId: ben.id });
  const addTask = (title, dueDate, status) => owner.post(`/cases/${id}/tasks`, { title, dueDate, status, assigneeMemberId: ben.id });
  await addTask('Close the valve', '2099-01-01', 'done');
  await addTask('Order the gasket', '2020-01-01', 'done');
  await addTask('Dry the floor', '2020-01-01', 'todo');

  const page = await open(owner, { path: '/tasks' });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('tablist', { name: 'Whose tasks' }).getByRole('tab', { name: 'Team' }).click();
  await press('Overview');
  await expect(page.getByRole('img', { name: /2 opened, 1 closed/ })).toBeVisible();
  await expectAccessible(page);

  await press('1 of 2 Tasks done on time');
  await expect(page.getByText('Close the valve')).toBeVisible();
  await expect(page.getByText('Order the gasket')).toBeHidden();
  await page.getByRole('radio', { name: 'All done' }).click();
  await expect(page.getByText('Order the gasket')).toBeVisible();
  await press('Export tasks');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download spreadsheet/ }).click();
  expect((await download).suggestedFilename()).toMatch(/^tasks-[\d-]+\.xlsx$/);
  await press('Back');

  await press('Ben, Tasks overdue now: 1');
  await expect(page.getByRole('checkbox', { name: 'Select Dry the floor' })).toBeVisible();
  await press('Back');

  await page.getByRole('tab', { name: 'Range' }).click();
  await page.getByLabel('From', { exact: true }).fill('2099-01-01');
  await expect(page.getByText('The last day cannot be before the first.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill(`${toPlainDate().slice(0, 4) - 1}-12-01`);
  await press('1 Cases closed');
  await expect(page.getByText('Roof check')).toBeVisible();
  await expect(page.getByText('Pump room leak').locator('visible=true')).toHaveCount(0);
});
