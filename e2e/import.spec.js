import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { shownText } from './support/steps.js';

const FILE = Buffer.from('Job;Stage;Raised;Cost\nTür klemmt;Billed;01/02/2020;12,50\n;open;02/02/2020;3\n', 'latin1');

test('an admin answers what a file leaves open, imports it though the reply is lost, and undoes it @long', async ({ createTeam, open }) => {
  test.slow();
  const { owner } = await createTeam();
  const page = await open(owner, { path: '/settings' });
  async function select(field, option) {
    await page.getByRole('button', { name: field }).click();
    await page.getByRole('dialog').getByText(option, { exact: true }).click();
  }

  await page.getByRole('button', { name: /^Import cases/ }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'jobs.csv', mimeType: 'text/csv', buffer: FILE });

  await expect(button(page, 'Preview')).toBeDisabled({ timeout: 30_000 });
  await select(/^Text encoding/, 'Western European (Windows)');
  await select(/^Cost/, 'Add to the description');
  await page.getByRole('radio', { name: 'Month first: 2 Jan 2020' }).click();
  await select(/^Status “Billed”/, 'On hold');
  await expect(button(page, 'Preview')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await expect(shownText(page, 'Created 2 Jan 2020')).toBeVisible();
  await expect(shownText(page, 'Title is required.')).toBeVisible();

  await page.route('**/imports/*/run', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import 1 case').click();
  await expect(shownText(page, /^1 case imported/)).toBeVisible({ timeout: 30_000 });
  expect(await owner.get('/cases')).toMatchObject([{ title: 'Tür klemmt', status: 'on_hold', description: 'Cost: 12,50' }]);

  const download = page.waitForEvent('download');
  await button(page, 'Download the rows left out').click();
  expect((await download).suggestedFilename()).toBe('jobs-left-out.xlsx');

  await button(page, 'Undo this import').click();
  await button(page, 'Undo import').click();
  await expect(shownText(page, /^Undone: 1 case/)).toBeVisible({ timeout: 30_000 });
  expect(await owner.get('/cases')).toEqual([]);
});
