import { photo } from '../api/test/media/samples.js';
import { upload, withThumbnail } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { tile } from './support/media.js';
import { shownText, storedText } from './support/steps.js';

test('a case that is kept on the device opens its files offline, follows changes, and goes when it is released @long', async ({
  open,
  server,
  createTeam,
}) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Plant room' });
  await owner.post('/cases', { title: 'Boiler service', ownerMemberId: ben.id });
  await withThumbnail(owner, await upload(owner, id, 'plan.jpg', await photo()));
  const outdated = await upload(owner, id, 'old manual.txt', Buffer.from('Close valve 3 first.'));
  const page = await open(ben, { path: `/cases/${id}` });
  await button(page, 'More actions').click();
  await button(page, 'Keep on this device').click();
  await expect(page.getByRole('dialog')).toContainText(/That downloads 2 files, about \d+ K?B/);
  await button(page, 'Keep on this device').click();
  await expect.poll(() => storedText(page)).toContain(`${outdated.id}_original`);

  const manual = await upload(owner, id, 'manual.txt', Buffer.from('Close valve 4 first.'));
  await owner.delete(`/media/${outdated.id}`);
  await expect.poll(() => storedText(page), { timeout: 25_000 }).toContain(`${manual.id}_original`);
  await expect.poll(() => storedText(page), { timeout: 25_000 }).not.toContain(`${outdated.id}_original`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  server.cut();
  await page.goto(`/app/cases/${id}?tab=media`);
  await tile(page, 'manual.txt').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download manual.txt').click()]);
  expect(Buffer.concat(await (await download.createReadStream()).toArray()).toString()).toBe('Close valve 4 first.');
  await page.goto(`/app/cases/${id}?tab=media`);
  await tile(page, 'plan.jpg').click();
  await expect(page.getByRole('img', { name: 'plan.jpg' }).last().locator('img[src^="blob:"]')).toHaveCount(2);
  await expect(page.getByText('The full picture needs a connection')).toBeHidden();

  await page.goto('/app/settings');
  await button(page, /On this device/).click();
  await expect(button(page, /Plant room.*Ready/)).toBeVisible();
  await expect(button(page, /Boiler service/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Stop keeping C-0001').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop keeping', exact: true }).click();
  await expect(shownText(page, /choose Keep on this device/)).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('_original');
});
