import { newEmail, requestCode } from '../api/test/support/people.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, heading } from './support/locators.js';
import { openSection, signInWithCode, storedText } from './support/steps.js';

const MINUTE = 60_000;

test('Acceptance check 1: Fresh start', async ({ open, server }) => {
  const page = await open(null);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signInWithCode(page, server, newEmail());

  await page.getByLabel('Organisation name').fill('N');
  await button(page, 'Create organisation').click();
  await expect(page.getByText('Organisation name must be 2 to 60 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Organisation name').fill('North Crew');
  await page.getByLabel('Your name').fill('Nora Field');
  await button(page, 'Create organisation').click();

  await expect(page.getByText('No cases yet — create your first case.')).toBeVisible();
  await openSection(page, 'Team');
  await expect(page.getByText(/Nora Field/).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('Owner', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('a wrong address or code is explained, and the code step survives a restart @long', async ({ open, server }) => {
  const email = newEmail();
  const page = await open(null);
  await page.getByLabel('E-mail').fill('nora.example.com');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an e-mail address such as name@example.com.')).toBeVisible();
  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  const [code] = /\d{6}/.exec((await server.waitForMail(email, /sign-in code/)).subject);

  await page.reload();
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Code' }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Create organisation')).toBeVisible();
});

test('a mail scanner opens the magic link twice before the person does @long', async ({ open, server, createTeam }) => {
  const { owner } = await createTeam();
  const { link } = await requestCode(server, owner.email);
  for (let scan = 0; scan < 2; scan += 1) await expect(heading(await open(null, { path: link }), 'Confirm sign-in')).toBeVisible();

  const page = await open(null, { path: link });
  await expect(heading(page, 'Confirm sign-in')).toBeVisible();
  expect(page.url()).not.toContain('token');
  await expectAccessible(page);
  await button(page, 'Sign in on this device').click();
  await expect(heading(page, 'Cases')).toBeVisible();

  const latecomer = await open(null, { path: link });
  await button(latecomer, 'Sign in on this device').click();
  await expect(latecomer.getByRole('alert')).toContainText('expired or was already used');
});

test('a browser stays signed in when the reply to its refresh is lost @long', async ({ open, server, createTeam }) => {
  const { owner } = await createTeam();
  const leak = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { size: 'desk', path: '/tasks', serviceWorkers: 'block' });
  await openSection(page, 'Cases');
  await button(page, /Pump room leak/).click();
  await expect(page.getByText('created the case')).toBeVisible();
  const context = page.context();
  let refreshes = 0;
  await page.route('**/auth/refresh', async (route) => {
    refreshes += 1;
    if (refreshes > 1) return route.continue();
    // The server rotates the token, and the browser never hears of it.
    const headers = { 'X-Token-Storage': 'cookie', Cookie: (await context.cookies()).map(({ name, value }) => `${name}=${value}`).join('; ') };
    expect((await fetch(`${server.url}/auth/refresh`, { method: 'POST', headers })).status).toBe(200);
    return route.abort();
  });

  await server.moveClock(20 * MINUTE);
  await owner.patch(`/cases/${leak.id}`, { version: leak.version, title: 'Pump room flood' });

  // The title comes through the socket, but the log has to be fetched.
  await expect(page.getByText('Title: Pump room leak → Pump room flood')).toBeVisible({ timeout: 20_000 });
  expect(refreshes).toBe(2);
  await Promise.all([page.waitForResponse((response) => response.url().endsWith('/me') && response.ok()), page.reload()]);
  await expect(heading(page, 'Pump room flood')).toBeVisible();
});

test('an invited person declines one invite and joins through another @long', async ({ open, createTeam }) => {
  const email = newEmail();
  const [north, south] = await Promise.all([createTeam(), createTeam({}, { name: 'South Crew' })]);
  await Promise.all([north, south].map(({ owner }) => owner.post('/invites', { email, role: 'admin' })));
  await north.owner.post('/cases', { title: 'Pump room leak' });
  const page = await open({ email });
  await expect(heading(page, 'Pending invites')).toBeVisible();
  await expectAccessible(page);

  await button(page.getByRole('group', { name: 'South Crew' }), 'Decline').click();
  await button(page, 'Decline invite').click();
  await expect(page.getByRole('group', { name: 'South Crew' })).toBeHidden();
  await button(page, 'Accept').click();
  await page.getByLabel('Your name').fill('Nora Field');
  await button(page, 'Join').click();

  await expect(button(page, /Pump room leak/)).toBeVisible();
  expect(await north.owner.get('/members')).toContainEqual(expect.objectContaining({ displayName: 'Nora Field', role: 'admin' }));
});

test('a second organisation starts empty, and each tab keeps its own until a link leads to the other @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  await owner.post('/cases', { title: 'Pump room leak' });
  const first = await open(owner);
  await expect(button(first, /Pump room leak/)).toBeVisible();

  const second = await first.context().newPage();
  await second.goto('/app/organisations/new');
  await second.getByLabel('Organisation name').fill('South Crew');
  await button(second, 'Create organisation').click();

  await expect(second.getByText('No cases yet — create your first case.')).toBeVisible();
  const boiler = await owner.post('/cases', { title: 'Boiler service' });
  await expect(button(first, /Boiler service/)).toBeVisible();
  await expect(button(second, /Boiler service/)).toBeHidden();

  await second.goto(`/app/cases/${boiler.id}`);
  await expect(heading(second, 'Boiler service')).toBeVisible();
});

test('when the server ends a session, saved cases are erased and drafts wait for the same person @long', async ({ open, server, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner);
  await expect.poll(() => storedText(page)).toContain('Pump room leak');
  await button(page, 'New case').click();
  await page.getByLabel('Title').fill('Half a thought');

  await owner.post('/auth/sign-out-elsewhere');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Pump room leak');

  await signInWithCode(page, server, ben.email);
  await expect(button(page, /Pump room leak/)).toBeVisible();
  await expect(button(page, /^Unsent:/)).toBeHidden();
  await ben.post('/auth/sign-out-elsewhere');
  await signInWithCode(page, server, owner.email);
  await button(page, 'Unsent: 1').click();
  await expect(page.getByRole('dialog')).toContainText('Half a thought');
});
