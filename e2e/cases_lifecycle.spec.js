import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

test('Acceptance check 8: Role limit', async ({ createTeam, open }) => {
  const { ben, cat } = await createTeam({ ben: 'user', cat: 'user' });
  const { id } = await cat.post('/cases', { title: 'Pump room leak' });
  const page = await open(ben, { path: `/cases/${id}` });
  await expect(page.getByText('Owner: Cat')).toBeVisible();
  await button(page, 'More actions').click();
  await expect(button(page, 'Report and export')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Delete case|Archive|Edit|Change status|Share)$/ })).toHaveCount(0);

  expect((await ben.request('DELETE', `/cases/${id}`)).status).toBe(403);
  expect(await cat.get('/cases')).toHaveLength(1);
});

test('Acceptance check 9: Isolation', async ({ createTeam, open }) => {
  const [a, b] = await Promise.all([createTeam(), createTeam()]);
  const { id } = await b.owner.post('/cases', { title: 'Secret site' });
  const page = await open(a.owner, { path: `/cases/${id}` });
  await expect(page.getByText('Not found')).toBeVisible();
  await expect(page.getByText('Secret site')).toHaveCount(0);
  expect((await a.owner.request('GET', `/cases/${id}`)).status).toBe(404);
});

test('a case is closed over its open tasks, archived, restored and deleted @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  await owner.post(`/cases/${id}/tasks`, { title: 'Replace the seal' });
  const page = await open(owner, { path: `/cases/${id}` });
  const dialog = page.getByRole('dialog');

  await button(page, 'Change status').click();
  await dialog.getByRole('radio', { name: 'Closed' }).click();
  await expect(dialog).toContainText('1 task is still open');
  await expect(dialog).toContainText('Replace the seal');
  await expectAccessible(page);
  expect(await owner.get(`/cases/${id}`)).toMatchObject({ status: 'open' });
  await button(dialog, 'Close case').click();
  await expect(page.getByText('Status: Open → Closed')).toBeVisible();

  await button(page, 'Archive').click();
  await button(dialog, 'Archive case').click();
  await expect(page.getByText('This case is archived')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(button(page, 'Status: Closed')).toBeVisible();

  await button(page, 'Delete case').click();
  await dialog.getByRole('textbox').fill('C-0002');
  await expect(button(dialog, 'Delete case')).toBeDisabled();
  await dialog.getByRole('textbox').fill('c-0001');
  await button(dialog, 'Delete case').click();
  await expect(page.getByText('No cases yet — create your first case.')).toBeVisible();
  expect((await owner.request('GET', `/cases/${id}`)).status).toBe(404);
});
