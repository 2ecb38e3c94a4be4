import { pdf, photo } from '../api/test/media/samples.js';
import { upload } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { addFiles, expectPictures, jpeg, tile } from './support/media.js';

let owner;
let ben;
let caseRecord;
let path;

const stored = () => owner.get(`/cases/${caseRecord.id}/media?limit=200`);

/** Photos named 1.jpg, 2.jpg and so on, in the order of the grid, once their thumbnails exist. */
async function uploadPhotos(count) {
  const bytes = await photo();
  for (let number = 1; number <= count; number += 1) {
    await upload(owner, caseRecord.id, `${number}.jpg`, bytes, { capturedAt: new Date(Date.UTC(2026, 6, 20, 12, -number)).toISOString() });
  }
  await expect.poll(async () => (await stored()).every((item) => item.thumbnailUrl), { timeout: 30_000 }).toBe(true);
  return stored();
}

test.beforeEach(async ({ createTeam }) => {
  ({ owner, ben } = await createTeam({ ben: 'user' }));
  caseRecord = await owner.post('/cases', { title: 'Pump room leak' });
  path = `/cases/${caseRecord.id}?tab=media`;
});

test('items are filtered by kind, and moved into folders several at once @long', async ({ open }) => {
  await upload(owner, caseRecord.id, 'permit.pdf', pdf());
  await uploadPhotos(3);
  const page = await open(owner, { path });
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(tile(page, '1.jpg')).toBeHidden();
  await expect(tile(page, 'permit.pdf')).toBeVisible();
  await page.getByRole('radio', { name: 'All' }).click();

  await button(page, 'Select').click();
  await page.getByRole('button', { name: 'Select all: Mon 20 Jul 2026' }).click();
  await page.getByRole('checkbox', { name: '3.jpg' }).click();
  await expectAccessible(page);
  await button(page, 'Move').click();
  await button(page, 'New folder').click();
  await button(page, 'Before').click();
  await button(page, 'Create folder').click();
  await expect(page.getByText('2 items moved to Before')).toBeVisible();

  await page.getByRole('radio', { name: 'By folder' }).click();
  await addFiles(page, jpeg('4.jpg', await photo()), { opener: 'Add to Before' });
  await expect(tile(page, '4.jpg')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Before.*3/ }).click();
  await expect(page.getByRole('button', { name: /\.(jpg|pdf)$/ })).toHaveCount(2);

  await button(page, 'Folder options: Before').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Folder name').fill('Arrival');
  await page.keyboard.press('Enter');
  await button(page, 'Folder options: Arrival').click();
  await button(page, 'Delete folder').click();
  await page.getByRole('dialog', { name: 'Delete “Arrival”?' }).getByRole('button', { name: 'Delete folder' }).click();
  await expect(page.getByRole('button', { name: /^Not in a folder.*5/ })).toBeVisible();
});

test('the viewer steps, zooms, captions, links to a task and deletes @long', async ({ open }) => {
  const task = await owner.post(`/cases/${caseRecord.id}/tasks`, { title: 'Replace the valve' });
  const [, second] = await uploadPhotos(3);
  const page = await open(owner, { size: 'desk', path });
  await tile(page, '1.jpg').click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page).toHaveURL(new RegExp(second.id));
  await expect(page.getByRole('complementary', { name: 'Details' })).toContainText(/2\.jpg.*120 × 80.*Olivia/);
  await expectAccessible(page);

  const picture = page.getByRole('img', { name: '2.jpg' });
  const { width } = await picture.boundingBox();
  await picture.dblclick();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(width * 2.5);

  await button(page, 'Caption').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Corroded flange');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Corroded flange' })).toBeVisible();
  await button(page, 'Task: No task').click();
  await page.getByRole('radio', { name: 'Replace the valve' }).click();
  await expect.poll(() => owner.get(`/media/${second.id}`)).toMatchObject({ caption: 'Corroded flange', taskId: task.id });

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: '3.jpg' })).toBeVisible();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: /\.jpg$/ })).toHaveCount(2);
});

test("on a phone the viewer swipes and pinches, and offers no changes to someone else's upload @long", async ({ open }) => {
  const [first] = await uploadPhotos(2);
  const page = await open(ben, { path: `/cases/${caseRecord.id}/media/${first.id}` });
  await expectPictures(page.getByRole('img', { name: '1.jpg' }), 2);
  const device = await page.context().newCDPSession(page);
  async function touch(...moments) {
    for (const [index, fingers] of moments.entries()) {
      const touchPoints = fingers.map((x, id) => ({ x, y: 400, id }));
      await device.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints });
    }
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await touch([330], [300], [200], [100]);
  await expect(page.getByText('2 of 2')).toBeVisible();
  await touch([170, 220], [150, 240], [120, 270], [60, 330]);
  await expect.poll(async () => (await page.getByRole('img', { name: '2.jpg' }).boundingBox()).width).toBeGreaterThan(600);
  await touch([100], [130], [230], [330]);
  await expect(page.getByText('2 of 2')).toBeVisible();

  await expect(page.getByRole('button', { name: /^(Delete|Caption)$/ })).toHaveCount(0);
  await button(page, 'Details').click();
  await expect(page.getByRole('dialog', { name: 'Details' })).toContainText('Olivia');
  await expectAccessible(page);
});

test('a photo is added from its task, and shows there @long', async ({ open }) => {
  const task = await owner.post(`/cases/${caseRecord.id}/tasks`, { title: 'Replace the valve' });
  await uploadPhotos(1);
  const page = await open(ben, { path: `/cases/${caseRecord.id}/tasks/${task.id}` });
  await addFiles(page, jpeg('valve.jpg', await photo()), { opener: 'Add photo or file', source: 'Take a photo' });
  await tile(page, 'valve.jpg').click();
  await expect(page.getByText('1 of 1')).toBeVisible();
  expect(await stored()).toMatchObject([{ fileName: 'valve.jpg', taskId: task.id }, { taskId: null }]);
});

test('scrolling a gallery asks for the addresses of many rows at once @long', async ({ open }) => {
  await uploadPhotos(90);
  const page = await open(ben, { path });
  await expectPictures(tile(page, '12.jpg'));
  let requests = 0;
  page.on('request', (request) => (requests += request.url().endsWith('/download-urls')));
  for (let number = 15; number <= 90; number += 3) {
    await tile(page, `${number}.jpg`).scrollIntoViewIfNeeded();
    await expectPictures(tile(page, `${number}.jpg`));
  }
  expect(requests).toBeLessThanOrEqual(3);
});

test('expired addresses renew in batches, and thumbnails then show offline @long', async ({ open, server }) => {
  await uploadPhotos(45);
  const page = await open(ben, { path });
  await expectPictures(tile(page, '12.jpg'));
  await page.waitForLoadState('networkidle');
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));

  await server.moveClock(6 * 60_000);
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 5000);
  await expectPictures(tile(page, '45.jpg'));
  expect(requests.filter((pathname) => pathname.endsWith('/download-url'))).toEqual([]);
  expect(requests.filter((pathname) => pathname.endsWith('/download-urls')).length).toBeLessThan(10);

  await page.evaluate(() => navigator.serviceWorker.ready);
  server.cut();
  await page.reload();
  await expectPictures(tile(page, '12.jpg'));
  await tile(page, '12.jpg').click();
  await expect(page.getByText('The full picture needs a connection').first()).toBeVisible();
});
