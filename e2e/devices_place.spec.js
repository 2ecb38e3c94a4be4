import { newEmail, signIn } from '../api/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, field, heading } from './support/locators.js';
import { openSection, signInWithCode } from './support/steps.js';

test('each of two tabs keeps its organisation and its form through a reload @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  await owner.post('/organisations', { name: 'South Crew', displayName: 'Olivia', timeZone: 'UTC' });
  const first = await open(owner, { size: 'desk', path: '/case-editor' });
  await field(first, 'Title').fill('Only for the north');
  await expect(first.getByRole('navigation')).toContainText('North Crew');

  const second = await first.context().newPage();
  await second.goto('/app/settings');
  await button(second, /^Switch organisation/).click();
  await second.getByRole('radio', { name: /South Crew/ }).click();
  await expect(second.getByRole('navigation')).toContainText('South Crew');

  await first.reload();
  await expect(field(first, 'Title')).toHaveValue('Only for the north');
  await expect(first.getByRole('navigation')).toContainText('North Crew');
  await second.reload();
  await expect(second.getByRole('navigation')).toContainText('South Crew');
});

test('a link to a task in another of my organisations opens that task @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  const south = await owner.post('/organisations', { name: 'South Crew', displayName: 'Olivia', timeZone: 'UTC' });
  const post = (path, body) => owner.post(path, body, { 'X-Member-Id': south.id });
  const { id } = await post('/cases', { title: 'Southern leak' });
  const task = await post(`/cases/${id}/tasks`, { title: 'Drain the line' });
  const page = await open(owner, { size: 'desk', path: `/cases/${id}/tasks/${task.id}` });
  await expect(page.getByRole('navigation')).toContainText('South Crew');
  await expect(heading(page, 'Drain the line')).toBeVisible();
});

test("accepting an invite from the mail's link leads to the team's cases @long", async ({ open, createTeam, server }) => {
  const { owner } = await createTeam();
  await owner.post('/cases', { title: 'Pump room leak' });
  const email = newEmail('nina');
  await owner.post('/invites', { email, role: 'user' });
  const page = await open(await signIn(server, email), { path: '/invites' });
  await button(page, 'Accept').click();
  await field(page, 'Your name').fill('Nina');
  await button(page, 'Join').click();
  await expect(button(page, /Pump room leak/)).toBeVisible();
});

test('Back from a section returns to the case, and an ended session leaves no trace of it @long', async ({ open, createTeam, server }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { size: 'desk', path: `/cases/${id}` });
  await expect(heading(page, 'Pump room leak')).toBeVisible();
  await openSection(page, 'Team');
  await expect(page).toHaveURL('/app/team');
  await openSection(page, 'Settings');
  await expect(page).toHaveURL('/app/settings');
  await page.goBack();
  await expect(heading(page, 'Team')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Pump room leak')).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('tab', { name: 'Team' })).toHaveAttribute('aria-selected', 'true');
  await openSection(page, 'Cases');
  await button(page, /Pump room leak/).click();

  for (const [next, address] of [
    [owner, `/app/cases/${id}`],
    [ben, '/app/cases'],
  ]) {
    await expect(page).toHaveTitle(/Pump room leak/);
    await owner.post('/auth/sign-out-elsewhere');
    await expect(page.getByLabel('E-mail')).toBeVisible();
    await expect(page).toHaveURL('/app/');
    await expect(page).toHaveTitle('Team Case');
    await signInWithCode(page, server, next.email);
    await expect(page).toHaveURL(address);
  }
});
