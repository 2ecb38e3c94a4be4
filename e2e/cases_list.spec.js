import { expect, expectAccessible, test } from './support/fixtures.js';

const cards = (page) => page.getByRole('button', { name: /^C-\d{4}/ });

test('a search without accents finds them, and says where', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  await owner.post('/cases', { title: 'Válvula de seguridad' });
  const boiler = await owner.post('/cases', { title: 'Boiler service' });
  await owner.post(`/cases/${boiler.id}/tasks`, { title: 'Cambiar la VÁLVULA' });
  await owner.post('/cases', { title: 'Roof survey' });
  const page = await open(owner);
  const search = page.getByRole('searchbox', { name: 'Search cases' });

  await search.pressSequentially('valvula');
  await expect(cards(page)).toHaveCount(2);
  await expect(cards(page).filter({ hasText: 'Válvula de seguridad' })).toContainText('Found in case details');
  await expect(cards(page).filter({ hasText: 'Boiler service' })).toContainText('Found in tasks');
  await expect(page.getByRole('radio', { name: 'All, 2' })).toBeChecked();

  await search.fill('c-3');
  await expect(cards(page)).toHaveText([/Roof survey/]);
  await search.fill('zebra');
  await expect(page.getByText('No cases match “zebra”')).toBeVisible();
});

test('cases are filtered and sorted, and each card sums up its tasks', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const late = await ben.post('/cases', { title: 'Late job', urgent: true });
  await ben.post(`/cases/${late.id}/tasks`, { title: 'Overdue work', dueDate: '2020-01-01' });
  await owner.post('/cases', { title: 'Waiting job', status: 'on_hold' });
  const old = await owner.post('/cases', { title: 'Old job' });
  await owner.patch(`/cases/${old.id}`, { status: 'archived', version: old.version });
  const page = await open(owner, { colorScheme: 'dark' });

  await expect(cards(page)).toHaveText([/On hold.*Waiting job.*No open tasks/, /Urgent.*Late job.*Overdue.*Ben.*1 open task/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sort: Last updated' }).click();
  await page.getByRole('radio', { name: 'Next due' }).click();
  await expect(cards(page)).toHaveText([/Late job/, /Waiting job/]);
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(cards(page)).toHaveText([/Waiting job/]);
  await page.getByRole('radio', { name: 'Archived, 1' }).click();
  await expect(cards(page)).toHaveText([/Old job/]);
});

test('the list scrolls past its first page, and a case opens from it before the server answers @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  await owner.post('/cases', { title: 'The oldest', description: 'Known to the list' });
  await Promise.all(Array.from({ length: 60 }, (_, index) => owner.post('/cases', { title: `Job ${index}` })));
  const page = await open(owner, { size: 'desk' });
  const oldest = cards(page).filter({ hasText: 'The oldest' });

  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass();
  await server.stall();
  await oldest.click();
  await expect(page.getByText('Known to the list')).toBeVisible();
  await expect(oldest).toHaveAttribute('aria-current', 'true');
});
