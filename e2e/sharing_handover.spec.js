import { readFile } from 'node:fs/promises';
import { photo } from '../api/test/media/samples.js';
import { unzip } from '../api/test/support/unzip.js';
import { upload, withThumbnail } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

async function caseWithPhoto(owner) {
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  await owner.post(`/cases/${id}/tasks`, { title: 'Close the valve', assigneeMemberId: owner.id });
  await owner.post(`/cases/${id}/notes`, { body: 'Slow to pay' });
  await withThumbnail(owner, await upload(owner, id, 'valve.jpg', await photo(), { caption: 'The valve' }));
  return id;
}

async function chooseAction(page, name) {
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

async function newLink(page) {
  await button(page, 'New link').click();
  await page.getByRole('radio', { name: '1 hour' }).click();
  await page.getByRole('switch', { name: 'Include media' }).click();
  await button(page, 'Create and copy link').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function saved(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: buttonName }).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('Acceptance check 10: Share link expiry', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { path: `/cases/${await caseWithPhoto(owner)}`, permissions: ['clipboard-read', 'clipboard-write'] });
  await chooseAction(page, 'Share');
  const first = await newLink(page);

  const visitor = await open(null, { path: first });
  const unavailable = visitor.getByRole('heading', { name: 'This link is no longer available' });
  await expect(visitor.getByRole('heading', { name: 'Pump room leak' })).toBeVisible();
  await expect(visitor.getByRole('img', { name: 'The valve' })).toHaveJSProperty('naturalWidth', 120);
  await expect(visitor.locator('button, input, textarea, select, script')).toHaveCount(0);
  await expectAccessible(visitor);
  await expect(page.getByText('1 view')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Revoke').click();
  await button(page, 'Revoke link').click();
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  await visitor.reload();
  await expect(unavailable).toBeVisible();

  await visitor.goto(await newLink(page));
  await expect(visitor.getByText('Close the valve')).toBeVisible();
  await server.moveClock(3600_000);
  await visitor.reload();
  await expect(unavailable).toBeVisible();
});

test('a case is handed over as a report and a ZIP @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { path: `/cases/${await caseWithPhoto(owner)}` });
  await chooseAction(page, 'Report and export');
  await expectAccessible(page);

  const zip = await saved(page, 'Download ZIP');
  expect(zip.name).toBe('C-0001-internal.zip');
  expect(unzip(zip.bytes).get('report.html').toString()).toContain('Slow to pay');

  await page.getByRole('tab', { name: 'For a client' }).click();
  const [report] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Open as a web page').click()]);
  await expect(report.getByRole('img', { name: 'The valve' })).toHaveJSProperty('naturalWidth', 120);
  await expect(report.getByText('Slow to pay')).toHaveCount(0);
  await expectAccessible(report);

  await server.moveClock(10 * 60_000);
  await report.evaluate(() => (window.print = () => (document.title = 'printing')));
  await button(report, 'Print or save as PDF').click();
  await expect(report).toHaveTitle('printing');
  expect((await report.pdf()).toString('latin1')).toMatch(/\/Subtype \/Image\s+\/Width 120/);
});

test('the lists export what their filters show', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  await caseWithPhoto(owner);
  await owner.post('/cases', { title: 'Roof repair' });
  const page = await open(owner, { path: '/cases' });
  await page.getByLabel('Search cases').fill('pump');
  await expect(page.getByText('Pump room leak')).toBeVisible();
  await expect(page.getByText('Roof repair')).toBeHidden();
  await button(page, 'Export cases').click();
  const cases = await saved(page, 'Download CSV');
  expect(cases.name).toMatch(/^cases-[\d-]+\.csv$/);
  expect(cases.bytes.toString()).toMatch(/^.*\r\nC-0001,Pump room leak,.*\r\n$/);

  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await button(page, 'Export tasks').click();
  expect((await saved(page, 'Download CSV')).bytes.toString()).toContain('C-0001,Pump room leak,Close the valve,To do,No,Olivia');
});
