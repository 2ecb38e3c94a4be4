import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { photo } from '../api/test/media/samples.js';
import { upload, withThumbnail } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, heading } from './support/locators.js';
import { expectPictures, tile } from './support/media.js';
import { openSection, shownText, storedText } from './support/steps.js';

const BANNER = 'Offline — showing saved data';
const appIsSaved = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('my open cases can be read and searched after a cold start without a network, though I never opened them @long', async ({
  open,
  server,
  createTeam,
}) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const template = await owner.post('/templates', STARTER_TEMPLATES.inspection);
  const valve = await owner.post('/cases', { title: 'Válvula stuck', description: 'Behind the second tank' });
  const checklist = await owner.post(`/cases/${valve.id}/checklist`, { templateId: template.id });
  await owner.post(`/cases/${valve.id}/notes`, { body: 'The key is at reception' });
  await withThumbnail(owner, await upload(owner, valve.id, 'flange.jpg', await photo()));
  await owner.post(`/cases/${valve.id}/tasks`, { title: 'Order a gasket', assigneeMemberId: ben.id });
  const boiler = await owner.post('/cases', { title: 'Boiler service', status: 'on_hold' });
  const page = await open(ben);
  await appIsSaved(page);
  // The list saves the cover by itself, which can be before the case's parts have arrived.
  for (const part of ['index/thumbnails', 'Order a gasket', 'The key is at reception', 'flange.jpg', checklist.id]) {
    await expect.poll(() => storedText(page), { timeout: 20_000 }).toContain(part);
  }

  server.cut();
  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(button(page, /Boiler service/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /On hold/ }).click();
  await expect(button(page, /Válvula/)).toBeHidden();
  await page.getByRole('radio', { name: /^All/ }).click();
  await page.getByRole('searchbox').fill('gask valvula recep flange');
  await expect(button(page, /Boiler service/)).toBeHidden();
  await button(page, /Válvula stuck.*Found in case details/).click();
  await expect(shownText(page, 'Behind the second tank')).toBeVisible();
  await expect(shownText(page, 'The key is at reception')).toBeVisible();
  await openSection(page, 'Media');
  await expectPictures(tile(page, 'flange.jpg'));
  await openSection(page, 'Tasks');
  await expect(shownText(page, 'Order a gasket')).toBeVisible();
  await page.goto(`/app/cases/${valve.id}/checklist`);
  await expect(shownText(page, checklist.sections[0].items[0].label)).toBeVisible();

  await page.goto(`/app/cases/${boiler.id}?tab=tasks`);
  await expect(heading(page, 'Boiler service')).toBeVisible();
  await expect(shownText(page, 'Not saved on this device')).toBeVisible();
  await page.goto('/app/tasks');
  await expect(shownText(page, 'Order a gasket')).toBeVisible();
});

test('a case that was deleted while the device was away is gone from it once it has reconnected @long', async ({ open, server, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const mistake = await owner.post('/cases', { title: 'Wrong customer' });
  await owner.post(`/cases/${mistake.id}/notes`, { body: 'Door code 4711' });
  const picture = await withThumbnail(owner, await upload(owner, mistake.id, 'door.jpg', await photo()));
  await owner.post('/cases', { title: 'Boiler service' });
  const page = await open(ben);
  await appIsSaved(page);
  await button(page, /Wrong customer/).click();
  await expect.poll(() => storedText(page)).toContain('Door code 4711');
  await openSection(page, 'Media');
  for (const saved of ['hasThumbnail', `${picture.id}.jpg`]) await expect.poll(() => storedText(page)).toContain(saved);

  server.cut();
  await owner.delete(`/cases/${mistake.id}`);
  await page.goto('/app/tasks');
  await expect(page.getByText(BANNER)).toBeVisible();
  server.restore();
  await expect.poll(() => storedText(page), { timeout: 25_000 }).not.toMatch(new RegExp(`Wrong customer|Door code 4711|${picture.id}`));

  server.cut();
  await page.goto('/app/');
  await expect(button(page, /Boiler service/)).toBeVisible();
  await expect(button(page, /Wrong customer/)).toBeHidden();
});

test("a deleted case's tasks leave the saved lists that are not on screen @long", async ({ open, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Wrong customer' });
  await owner.post(`/cases/${id}/tasks`, { title: 'Order a gasket', assigneeMemberId: ben.id });
  const page = await open(owner, { path: '/tasks/team/any' });
  await expect.poll(() => storedText(page)).toContain('Order a gasket');
  await page.goto('/app/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await owner.delete(`/cases/${id}`);
  await expect.poll(() => storedText(page), { timeout: 25_000 }).not.toContain('Order a gasket');
});

test('a draft typed offline survives a restart, and the app points to it on reconnection @long', async ({ open, server, createTeam }) => {
  const { owner } = await createTeam();
  const page = await open(owner);
  await button(page, 'New case').click();
  await appIsSaved(page);
  server.cut();
  await page.getByLabel('Title').fill('Cracked window');
  await expect(button(page, 'Save needs a connection')).toBeDisabled();

  await page.goto('/app/');
  await expect(page.getByText(BANNER)).toBeVisible();
  server.restore();
  await expect(page.getByText('1 unsaved draft')).toBeVisible({ timeout: 15_000 });
  expect(await owner.get('/cases')).toEqual([]);
  await button(page, 'Unsent: 1').click();
  await expect(page.getByRole('dialog')).toContainText('Cracked window');
  await expectAccessible(page);
  await button(page, 'Open').click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Cracked window')).toBeVisible();
  await expect(page.getByText('unsaved draft')).toBeHidden();
});

test('the saved list shows before any reply, and a silent server times out without signing anyone out @long', async ({
  open,
  server,
  createTeam,
}) => {
  const { owner } = await createTeam();
  await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner);
  await appIsSaved(page);
  await expect.poll(() => storedText(page)).toContain('Pump room leak');

  server.stall();
  await page.clock.install();
  await page.reload();
  await expect(button(page, /Pump room leak/)).toBeVisible();
  await page.clock.fastForward(9000);
  await expect(page.getByText(BANNER)).toBeVisible();
  await page.clock.fastForward(9000);

  await owner.post('/cases', { title: 'Boiler service' });
  server.restore();
  await expect(button(page, /Boiler service/)).toBeVisible({ timeout: 20_000 });
});

test('a call that gets no answer stops after 15 seconds, and is asked again @long', async ({ open, createTeam }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { path: '/case-editor', serviceWorkers: 'block' });
  await page.getByLabel('Title').fill('Pump room leak');
  await page.clock.install();
  await page.route(
    (url) => url.pathname === '/cases',
    (route) => route.request().method() !== 'POST' && route.continue()
  );

  await Promise.all([page.waitForRequest((request) => request.url().endsWith('/cases')), button(page, 'Save').click()]);
  await expect(page.getByRole('progressbar', { name: 'Working' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('may or may not have gone through')).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(15_000);
  await expect(heading(page, 'Pump room leak')).toBeVisible();
});

test('the app can be installed, and offers a new version when the server has one @long', async ({ open, createTeam }) => {
  const page = await open((await createTeam()).owner, { size: 'desk' });
  await appIsSaved(page);
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) expect((await page.request.get(`/app/${src}`)).headers()['content-type']).toBe('image/png');
  await expect(page.getByText('A new version is ready')).toBeHidden();

  // To a browser, a worker at another address is a changed worker.
  await page.evaluate(() => navigator.serviceWorker.register('/app/serviceWorker.js?next'));

  await expect(page.getByText('A new version is ready')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
});

test('the page is never cached, its hashed files are kept for good, and it runs only its own scripts', async ({ request, server }) => {
  const page = await request.get(`${server.url}/app/cases/any/depth`);
  expect(page.headers()).toMatchObject({ 'cache-control': 'no-cache', 'content-security-policy': expect.stringContaining("script-src 'self';") });
  const script = await request.get(server.url + /<script[^>]* src="(.+?)"/.exec(await page.text())[1]);
  expect(script.headers()).toMatchObject({ 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') });
  expect((await request.get(`${server.url}/app/assets/app-GONE.js`)).status()).toBe(404);
});
