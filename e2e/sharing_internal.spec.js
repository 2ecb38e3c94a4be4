import { readFile } from 'node:fs/promises';
import { visit } from '../api/test/handover/pages.js';
import { heic, photo, twoPagePdf } from '../api/test/media/samples.js';
import { answer, caseWithChecklist } from '../api/test/support/checklists.js';
import { unzip } from '../api/test/support/unzip.js';
import { prepared, upload } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

test('whoever hands a case over sees what the client gets, and changes it there @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { caseId, items } = await caseWithChecklist(owner);
  await answer(owner, items[0], 'fail');
  for (const title of ['Clear the flue', 'Send the report']) await owner.post(`/cases/${caseId}/tasks`, { title });
  await prepared(owner, await upload(owner, caseId, 'flue.jpg', await photo(), { checklistItemId: items[0].id }));
  await prepared(owner, await upload(owner, caseId, 'door.jpg', await photo(), { caption: 'Door code' }));
  const link = await owner.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia: true });

  const page = await open(owner, { path: `/cases/${caseId}/share-links` });
  await button(page, 'New link').click();
  await expect(page.getByText("The case's details, 2 tasks", { exact: true })).toBeVisible();
  await toggle(page, 'Include media').click();
  await expect(page.getByText('Not included: 1 photo')).toBeVisible();
  await button(page, 'Choose what the client gets').click();
  await expect(toggle(page, 'flue.jpg')).toBeDisabled();
  for (const name of ['Send the report', 'Door code']) {
    await toggle(page, name).click();
    await expect(toggle(page, name)).toBeEnabled();
    await expect(toggle(page, name)).not.toBeChecked();
  }
  expect((await visit(link.url)).text).not.toMatch(/Send the report|Door code|flue\.jpg/);

  await page.goto(`/app/cases/${caseId}/handover`);
  await page.getByRole('tab', { name: 'For a client' }).click();
  await expect(page.getByText('The client does not get the checklist with 1 finding')).toBeVisible();
  await button(page, 'Include the checklist').click();
  await expect(page.getByText("The case's details, the checklist with 1 finding, 1 photo, 1 task")).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Choose what the client gets').click();
  await expect(toggle(page, 'flue.jpg')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Done').click();
  const [preview] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Preview').click()]);
  await expect(preview.getByText('Flue is clear').first()).toBeVisible();
  await expect(preview.getByText('Send the report')).toHaveCount(0);

  const [pdf] = await Promise.all([page.waitForEvent('download'), button(page, 'Download PDF').click()]);
  expect(pdf.suggestedFilename()).toBe('C-0001.pdf');

  for (const number of [1, 2, 3, 4, 5, 6]) await upload(owner, caseId, `IMG_${number}.heic`, await heic());
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download ZIP').click()]);
  expect([...unzip(await readFile(await download.path())).keys()].filter((path) => path.endsWith('.jpg'))).toHaveLength(7);
});

test('files, folders and tasks are marked internal where they are shown @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak' });
  const folder = await owner.post(`/cases/${caseId}/folders`, { name: 'Quotes' });
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Add the margin' });
  for (const [name, fields] of [['quote.jpg', { folderId: folder.id }], ['door.jpg'], ['alarm.jpg'], ['valve.jpg']]) {
    await prepared(owner, await upload(owner, caseId, name, await photo(), fields));
  }
  const link = await owner.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia: true });

  const page = await open(owner, { path: `/cases/${caseId}?tab=media` });
  await button(page, 'door.jpg').click();
  await button(page, 'Details').click();
  await toggle(page, 'Internal').click();
  await expect(page.getByText('· Internal')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'alarm.jpg' }).click();
  // On a slow device the reply interrupts the regrouping, which the list must survive.
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await button(page, 'Mark internal').click();
  await page.getByText('By folder').click();
  await button(page, 'Folder options: Quotes').click();
  await page.getByText('Mark internal').click();
  for (const name of ['door', 'alarm', 'quote']) await expect(button(page, `${name}.jpg, internal`)).toBeVisible();

  await page.goto(`/app/cases/${caseId}/tasks/${task.id}`);
  await button(page, 'Edit').click();
  await toggle(page, 'Internal').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await visit(link.url)).text.match(/\w+\.jpg|Add the margin/g)?.filter((name) => name !== 'valve.jpg')).toEqual([]);
});

test('a PDF is read page by page, and a browser gives a video its thumbnail @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak' });
  await prepared(owner, await upload(owner, caseId, 'permit.pdf', twoPagePdf()));
  const page = await open(owner, { path: `/cases/${caseId}?tab=media` });
  const filmed = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 120, height: 80 });
    const recorder = new window.MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
    const paint = setInterval(() => Object.assign(canvas.getContext('2d'), { fillStyle: 'red' }).fillRect(0, 0, 120, 80), 20);
    recorder.onstart = () => setTimeout(() => recorder.stop(), 500);
    recorder.start();
    const { data } = await new Promise((resolve) => (recorder.ondataavailable = resolve));
    clearInterval(paint);
    return [...new Uint8Array(await data.arrayBuffer())];
  });
  const video = await upload(owner, caseId, 'leak.webm', Buffer.from(filmed));
  await expect.poll(async () => (await owner.get(`/media/${video.id}`)).width).toBe(120);
  await expect(button(page, 'leak.webm').locator('img')).toBeAttached();

  await button(page, 'permit.pdf').click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await button(page, 'Next page').click();
  await expect(page.getByRole('img', { name: 'permit.pdf, page 2' }).locator('img')).toHaveJSProperty('naturalWidth', 1800);
  await expect(button(page, 'Next page')).toBeDisabled();
  await expectAccessible(page);
});
