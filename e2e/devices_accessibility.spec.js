import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, heading } from './support/locators.js';

// Each journey checks the screens that it passes. These are the ones that none does.
test('the remaining screens and sheets have no serious accessibility fault, on a tablet @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { size: 'tablet', path: '/settings' });

  // The button that leads there, its heading, and the button that leads back.
  async function visit(opener, title, closer) {
    await button(page, opener).click();
    await expect(heading(page, title)).toBeVisible();
    await expectAccessible(page);
    await button(page, closer).click();
  }

  await visit(/Olivia/, 'Profile', 'Back');
  await visit(/Owner · /, 'Organisation', 'Back');
  await visit(/^Templates/, 'Start from an example', 'Back');
  await visit('Sign out', 'Sign out?', 'Cancel');

  await page.goto(`/app/cases/${id}`);
  await visit('More actions', 'C-0001', 'Close');
  await visit('Delete case', 'Delete C-0001?', 'Cancel');
  await page.goto(`/app/cases/${id}/share-links`);
  await visit('New link', 'New link', 'Cancel');
  await page.goto(`/app/cases/${id}?tab=media`);
  await visit('Add photos or files', 'Add photos or files', 'Close');
  await visit('New folder', 'New folder', 'Cancel');
});
