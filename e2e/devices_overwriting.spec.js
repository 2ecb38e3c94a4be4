// Two people changing one thing, and one person asking twice.
import { photo } from '../api/test/media/samples.js';
import { upload } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

const promptOf = (page) => page.getByRole('dialog', { name: 'Changed while you were editing' });

test('the second of two captions of one photo asks which to keep @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak' });
  const { id } = await upload(ben, caseId, 'valve.jpg', await photo());
  const page = await open(ben, { path: `/cases/${caseId}/media/${id}` });
  await button(page, 'Caption').click();
  await field(page, 'Caption').fill('North valve, leaking');
  await owner.patch(`/media/${id}`, { caption: 'North valve, replaced' });
  await button(page, 'Save').click();

  await expect(promptOf(page).getByTestId('difference')).toHaveText(['replaced', 'leaking']);
  expect((await owner.get(`/media/${id}`)).caption).toBe('North valve, replaced');
  await button(page, 'Reapply my changes').click();
  await expect(page.getByRole('img', { name: 'North valve, leaking' })).toBeVisible();
  expect((await owner.get(`/media/${id}`)).caption).toBe('North valve, leaking');
});

test("an item's options outlast a change of type, and two admins' edits of one template are both kept @long", async ({ createTeam, open }) => {
  const { owner, ada } = await createTeam({ ada: 'admin' });
  const checks = Array.from({ length: 25 }, (_, index) => ({ label: `Check ${index + 1}`, type: 'check' }));
  const sectionsWith = (first) => [
    { title: 'Site', items: [{ label: first, type: 'text' }, { label: 'Fuel', type: 'choice', options: ['Gas', 'Oil'] }, ...checks] },
  ];
  const { id } = await owner.post('/templates', { name: 'Boiler check', sections: sectionsWith('Make') });
  const page = await open(ada, { path: `/template-editor/${id}` });
  const sheet = page.getByRole('dialog');

  await button(page, /^Fuel/).click();
  await sheet.getByRole('radio', { name: 'Text' }).click();
  await sheet.getByRole('radio', { name: 'Choice' }).click();
  await expect(field(sheet, 'Options')).toHaveValue('Gas\nOil');
  await field(sheet, 'Options').fill('Gas\nOil\nPellets');
  await button(sheet, 'Done').click();

  await owner.patch(`/templates/${id}`, { version: 1, sections: sectionsWith('Make and model') });
  await button(page, 'Save').click();
  await expect(promptOf(page).getByTestId('difference')).toHaveText([', Pellets']);
  await expect(promptOf(page)).not.toContainText('Check 20');
  await expectAccessible(page);
  await button(page, 'Reapply my changes').click();
  await expect
    .poll(async () => (await owner.get(`/templates/${id}`)).sections[0].items.slice(0, 2))
    .toMatchObject([{ label: 'Make and model' }, { options: ['Gas', 'Oil', 'Pellets'] }]);
});

test('lost replies leave one live share link, with the settings that the form shows @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { path: `/cases/${id}/share-links` });
  const live = async () => (await owner.get(`/cases/${id}/share-links`)).filter(({ revokedAt }) => !revokedAt);
  let repliesAreLost = true;
  await page.route('**/cases/*/share-links', async (route) => {
    const isLost = repliesAreLost && route.request().method() === 'POST' && route.request().postDataJSON().includeMedia;
    return isLost ? route.fetch().then(() => route.abort()) : route.continue();
  });

  await button(page, 'New link').click();
  await page.getByRole('switch', { name: 'Include media' }).click();
  await button(page, 'Create and copy link').click();
  await expect(page.getByText(/may or may not have gone through/)).toBeVisible();
  expect(await live()).toMatchObject([{ includeMedia: true }]);

  await page.getByRole('switch', { name: 'Include media' }).click();
  await button(page, 'Create and copy link').click();
  repliesAreLost = false;
  const address = await page.getByText(/\/shared\//).textContent();
  expect(await live()).toMatchObject([{ includeMedia: false }]);
  expect((await page.request.get(address)).status()).toBe(200);
});
