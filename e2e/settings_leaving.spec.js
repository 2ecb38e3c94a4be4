import { createTeam as createTeamOn, newEmail, requestCode, signIn } from '../api/test/support/people.js';
import { startServerForApp } from '../api/test/support/serverProcess.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';
import { shownText, signInWithCode, storedText } from './support/steps.js';

test('the owner deletes the organisation, and then their account @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  await owner.post('/cases', { title: 'Pump room leak' });
  const [page, colleague] = [await open(owner, { path: '/settings' }), await open(ben)];
  await expect(button(colleague, /Pump room leak/)).toBeVisible();

  await button(page, 'Delete account').click();
  await expect(page.getByText('You own North Crew')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await button(page, 'Cancel').click();

  await button(page, /^North Crew/).click();
  await button(page, 'Delete organisation').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByLabel('Type North Crew to confirm').fill('north crew');
  await expectAccessible(page);
  await button(page, 'Delete for good').click();
  for (const device of [page, colleague]) await expect(device.getByText('You are no longer a member of North Crew')).toBeVisible();

  await button(page, 'Delete account').click();
  await page.getByLabel('Type your e-mail to confirm').fill(owner.email);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(owner.id);
});

test('at the limit of codes, the last one can be entered', async ({ open, server }) => {
  const { email } = await signIn(server);
  let code;
  for (let count = 0; count < 4; count += 1) ({ code } = await requestCode(server, email));
  const page = await open(null);
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByText('Use the code or the link in the newest e-mail')).toBeVisible();
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Organisation name')).toBeVisible();
});

test('an invite-only server says so, and lets a stranger wait for an invite @long', async ({ open }) => {
  const server = await startServerForApp({ SIGN_UP: 'invited' });
  try {
    const { owner } = await createTeamOn(server);
    const page = await open(null, { path: `${server.appUrl}/app/` });
    await expect(page.getByText('This server is invite-only')).toBeVisible();
    const email = newEmail();
    await signInWithCode(page, server, email);
    await expect(shownText(page, 'This server is invite-only')).toBeVisible();
    await expect(page.getByLabel('Organisation name')).toHaveCount(0);
    await owner.post('/invites', { email, role: 'user' });
    await page.reload();
    await expect(page.getByText('North Crew')).toBeVisible();
  } finally {
    await server.stop();
  }
});
