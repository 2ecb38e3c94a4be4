import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

test('the owner changes their name, the toggles and the organisation, and their other device follows @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { path: '/settings' });
  const desk = await open(owner, { path: '/settings', size: 'desk' });
  const dueTomorrow = (device) => device.getByRole('switch', { name: 'Due tomorrow' });
  await dueTomorrow(page).click();
  await expect(dueTomorrow(desk)).not.toBeChecked();
  await expectAccessible(page);

  await button(page, /^Olivia/).click();
  await page.getByLabel('Your name').fill('Liv');
  await button(page, 'Save').click();
  await button(page, /^North Crew/).click();
  await page.getByLabel('Organisation name').fill('East Crew');
  await button(page, 'Time zone: UTC').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await button(page, 'Save').click();
  await expect(button(desk, /^East Crew.*America\/New York/)).toBeVisible();
  await expect(button(desk, /^Liv/)).toBeVisible();

  server.cut();
  await expect(dueTomorrow(page)).toBeDisabled();
  await expect(dueTomorrow(page)).not.toBeChecked();
});

test('someone joins a second organisation from Settings, and switches back', async ({ createTeam, open }) => {
  const { ben } = await createTeam({ ben: 'user' });
  const { owner } = await createTeam({}, { name: 'South Crew' });
  await Promise.all([ben.post('/cases', { title: 'Northern leak' }), owner.post('/cases', { title: 'Southern roof' })]);
  const page = await open(ben);
  await expect(button(page, /Northern leak/)).toBeVisible();
  await owner.post('/invites', { email: ben.email, role: 'user' });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, /^Pending invites.*1 invite/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Templates|Switch organisation|North Crew)/ })).toHaveCount(0);
  await button(page, /^Pending invites/).click();
  await button(page, 'Accept').click();
  await button(page, 'Join').click();
  await expect(button(page, /Southern roof/)).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Switch organisation/).click();
  await page.getByRole('radio', { name: 'North Crew' }).click();
  await expect(button(page, /Northern leak/)).toBeVisible();
  await expect(page.getByText('Southern roof')).toHaveCount(0);
});

test('signing out ends other devices on request, and warns of unsent work @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  const lostPhone = await open(owner);
  await expect(lostPhone.getByText('No cases yet')).toBeVisible();
  const page = await open(owner, { path: '/settings' });
  await button(page, /^Sign out everywhere else/).click();
  await button(page, 'Sign out other devices').click();
  await expect(button(lostPhone, 'Send code')).toBeVisible();

  await button(page, /^Olivia/).click();
  await page.getByLabel('Your name').fill('Unsaved');
  server.cut();
  await button(page, 'Back').click();
  await button(page, 'Keep as a draft').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Not sent yet: 1 change.');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a screen that fails to draw offers a way back', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { serviceWorkers: 'block' });
  await expect(page.getByText('No cases yet')).toBeVisible();
  await page.route('**/sync', async (route) => {
    const json = await (await route.fetch()).json();
    route
      .request()
      .postDataJSON()
      .reads.forEach((read, at) => read.route === '/invites' && (json.data[at] = { value: [null] }));
    await route.fulfill({ json });
  });
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to cases').click();
  await expect(page.getByText('No cases yet')).toBeVisible();
});
