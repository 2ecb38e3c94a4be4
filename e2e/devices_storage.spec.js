import { expect, test } from './support/fixtures.js';
import { field } from './support/locators.js';

test('the browser is asked, once, to keep its storage when work cannot be sent', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { path: `/cases/${id}?tab=tasks` });
  await expect(field(page, 'Add a task')).toBeVisible();
  await page.evaluate(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => Boolean((window.timesAsked += 1));
  });
  const timesAsked = () => page.evaluate(() => window.timesAsked);

  await field(page, 'Add a task').pressSequentially('Drain\n');
  await expect(page.getByText('0 of 1 done')).toBeVisible();
  await expect.poll(() => owner.get(`/cases/${id}/tasks`)).toHaveLength(1);
  expect(await timesAsked()).toBe(0);

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await field(page, 'Add a task').pressSequentially('Repair\nIsolate\n');
  await expect(page.getByText('Isolate')).toBeVisible();
  await expect.poll(timesAsked).toBe(1);
});
