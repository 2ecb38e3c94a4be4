import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, heading } from './support/locators.js';
import { openSection, signInWithCode, storedText } from './support/steps.js';

async function teamWithCases(createTeam) {
  const { owner } = await createTeam();
  const leak = await owner.post('/cases', { title: 'Pump room leak' });
  const boiler = await owner.post('/cases', { title: 'Boiler service' });
  return { owner, leak, boiler };
}

test('the list stays beside the open case, and each case has an address that reload and Back respect @long', async ({ open, createTeam }) => {
  const { owner, leak, boiler } = await teamWithCases(createTeam);
  const page = await open(owner, { size: 'desk' });
  await button(page, /Pump room leak/).click();
  await expect(page).toHaveURL(`/app/cases/${leak.id}`);
  await expect(page).toHaveTitle('C-0001 Pump room leak · Team Case');
  await button(page, /Boiler service/).click();
  await expect(heading(page, 'Boiler service')).toBeVisible();
  await expect(button(page, /Boiler service/)).toHaveAttribute('aria-current', 'true');
  await expectAccessible(page);

  await page.goBack();
  await expect(heading(page, 'Pump room leak')).toBeVisible();
  await page.goForward();
  await expect(page).toHaveURL(`/app/cases/${boiler.id}`);
  await page.reload();
  await expect(heading(page, 'Boiler service')).toBeVisible();

  await page.getByRole('searchbox').fill('pump');
  await openSection(page, 'My Tasks');
  await expect(page.getByRole('searchbox')).toBeHidden();
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('pump');
});

test('a pasted link leads to its case through sign-in, by code or by magic link @long', async ({ open, server, createTeam }) => {
  const { owner, leak } = await teamWithCases(createTeam);
  const byCode = await open(null, { path: `/cases/${leak.id}` });
  await signInWithCode(byCode, server, owner.email);
  await expect(heading(byCode, 'Pump room leak')).toBeVisible();
  await button(byCode, 'Back').click();
  await expect(button(byCode, /Boiler service/)).toBeVisible();

  const waiting = await open(null, { size: 'desk', path: `/cases/${leak.id}` });
  const earlier = new Set(server.mails);
  await waiting.getByLabel('E-mail').fill(owner.email);
  await button(waiting, 'Send code').click();
  await expect(heading(waiting, 'Check your e-mail')).toBeVisible();
  const { text } = await server.waitForMail(owner.email, /sign-in code/, (mail) => !earlier.has(mail));
  const fromMail = await waiting.context().newPage();
  await fromMail.goto(/http\S+#token=\S+/.exec(text)[0]);
  await button(fromMail, 'Sign in on this device').click();
  for (const tab of [fromMail, waiting]) await expect(heading(tab, 'Pump room leak')).toBeVisible();
});

test('a case can be found, opened and edited by keyboard alone, with the focus always in view @long', async ({ open, createTeam }) => {
  const { owner } = await teamWithCases(createTeam);
  const page = await open(owner, { size: 'desk' });
  await expect(button(page, /Pump room leak/)).toBeVisible();
  async function tabTo(control, most) {
    for (let presses = 0; presses < most && !(await control.evaluate((element) => element === document.activeElement)); presses += 1) {
      await page.keyboard.press('Tab');
      await expect(page.locator(':focus')).toBeInViewport();
      await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
    }
    await expect(control).toBeFocused();
  }

  await page.keyboard.press('/');
  await page.keyboard.type('pump');
  await expect(button(page, /Boiler service/)).toBeHidden();
  await tabTo(button(page, /Pump room leak/), 15);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Pump room leak')).toBeVisible();
  await tabTo(button(page, 'More actions'), 5);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'More actions')).toBeFocused();
  await tabTo(button(page, 'Edit'), 10);
  await page.keyboard.press('Enter');
  await tabTo(page.getByLabel('Title'), 3);
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Pump room flood');
  await tabTo(button(page, 'Save'), 15);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Pump room flood')).toBeVisible();
});

test('what is typed stays when the window narrows to a phone and widens again', async ({ open, createTeam }) => {
  const page = await open((await createTeam()).owner, { size: 'desk', path: '/case-editor' });
  await page.getByLabel('Title').fill('Cracked window');
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByRole('region', { name: 'Case list' })).toBeHidden();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole('region', { name: 'Case list' })).toBeVisible();
  await expect(page.getByLabel('Title')).toBeFocused();
  await expect(page.getByLabel('Title')).toHaveValue('Cracked window');
});

test('tabs keep their own drafts of the same form, and none signs another out @long', async ({ open, server, createTeam }) => {
  const { owner } = await createTeam();
  const first = await open(owner, { path: '/case-editor' });
  await first.getByLabel('Title').fill('From the first tab');
  const second = await first.context().newPage();
  await second.goto('/app/case-editor');
  await expect(second.getByLabel('Title')).toHaveValue('');
  await second.getByLabel('Title').fill('From the second tab');

  await server.moveClock(20 * 60_000);
  await Promise.all([first.reload(), second.reload()]);
  await expect(first.getByLabel('Title')).toHaveValue('From the first tab');
  await expect(second.getByLabel('Title')).toHaveValue('From the second tab');
  await button(second, 'Save').click();
  await expect(heading(second, 'From the second tab')).toBeVisible();

  await first.close();
  await second.reload();
  await button(second, /^Unsent:/).click();
  await expect(second.getByRole('dialog')).toContainText('From the first tab');
});

test('saving one of two drafts of the same form keeps the other @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  const first = await open(owner, { path: '/case-editor' });
  await first.getByLabel('Title').fill('From the first tab');
  const second = await first.context().newPage();
  await second.goto('/app/case-editor');
  await second.getByLabel('Title').fill('From the second tab');
  await first.close();

  await second.reload();
  await button(second, 'Save').click();
  await expect(heading(second, 'From the second tab')).toBeVisible();
  await button(second, /^Unsent:/).click();
  await expect(second.getByRole('dialog')).toContainText('From the first tab');
});

test('New case returns to the one that is being written, so no stale copy of it can be saved later @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  await owner.post('/cases', { title: 'Boiler service' });
  const page = await open(owner, { size: 'desk' });
  const title = page.getByRole('textbox', { name: 'Title' });
  await button(page, 'New case').click();
  await title.fill('Cracked');
  await button(page, /Boiler service/).click();
  await button(page, 'New case').click();
  await expect(title).toHaveValue('Cracked');
  await title.fill('Cracked window');
  await button(page, 'Save').click();
  await expect(heading(page, 'Cracked window')).toBeVisible();
  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await expect(heading(page, 'My Tasks')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a covered list keeps its place and its few rows while it changes @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  for (let number = 1; number <= 45; number += 1) await owner.post('/cases', { title: `Inspection ${number}` });
  const page = await open(owner);
  await button(page, /Inspection 45/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, /Inspection 45/)).toBeHidden();
  await button(page, /Inspection 28/).click();
  await expect(heading(page, 'Inspection 28')).toBeVisible();

  await owner.post('/cases', { title: 'Boiler service' });
  await expect.poll(() => storedText(page)).toContain('Boiler service');
  await page.goBack();

  await expect(button(page, /Inspection 28/)).toBeInViewport();
  expect(await button(page, /Inspection/).count()).toBeLessThan(25);
});

test('the rail marks the section of a screen that was opened by its address', async ({ open, createTeam }) => {
  const page = await open((await createTeam()).owner, { size: 'desk' });
  for (const [path, section] of Object.entries({ 'tasks/overview': 'My Tasks', schedules: 'My Tasks', 'settings/import': 'Settings' })) {
    await page.goto(`/app/${path}`);
    await expect(page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { selected: true })).toHaveText(section);
  }
});

test('the table gives a long location the room that short titles leave', async ({ open, createTeam }) => {
  const { owner } = await teamWithCases(createTeam);
  const locationText = 'Harbour Works, 14 Quayside Road, Leith';
  await owner.post('/cases', { title: 'Lift check', locationText });
  const page = await open(owner, { size: 'desk' });
  await button(page, 'Show as a table').click();
  await expect(button(page, 'Show as cards')).toBeVisible();
  await expect.poll(() => page.getByText(locationText).evaluate((cell) => cell.scrollWidth - cell.clientWidth)).toBe(0);
});
