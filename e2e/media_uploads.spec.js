import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { heic, markedImage, pdf, photo, program, quarters, turnedPhoto } from '../api/test/media/samples.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { addFiles, expectPictures, jpeg, tile, uploadBadge } from './support/media.js';

const DAY = 24 * 3600_000;
let owner;
let caseRecord;
let path;

const stored = (record = caseRecord) => owner.get(`/cases/${record.id}/media`);
const mediaAdded = async () => (await owner.get(`/cases/${caseRecord.id}/activity`)).filter(({ type }) => type === 'media_added');
const twoPhotos = async () => [jpeg('valve.jpg', await photo()), jpeg('pipe.jpg', await photo())];

async function queueOffline(page, files) {
  await expect(page.getByText('No photos or files yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
  await addFiles(page, files, { source: 'Choose from photo library' });
  await expect(page.getByRole('button', { name: /, Queued$/ })).toHaveCount(files.length);
}

test.beforeEach(async ({ createTeam }) => {
  ({ owner } = await createTeam());
  caseRecord = await owner.post('/cases', { title: 'Pump room leak' });
  path = `/cases/${caseRecord.id}?tab=media`;
});

test('Acceptance check 4: Photo upload', async ({ open }) => {
  const page = await open(owner, { path });
  let letThrough;
  const heldBack = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/content', (route) => heldBack.then(() => route.continue()));

  const large = await (
    await markedImage(4000, 3000)
  )
    .withExif({ IFD2: { DateTimeOriginal: '2026:07:20 09:30:00' } })
    .jpeg()
    .toBuffer();
  await addFiles(page, jpeg('leak.jpg', large), { source: 'Take a photo' });
  await page.getByRole('button', { name: /^leak\.jpg, Sending \d+%/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Sending leak.jpg' })).toBeVisible();
  letThrough();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectPictures(tile(page, 'leak.jpg'));
  await expect(page.getByRole('heading', { name: 'Mon 20 Jul 2026' })).toBeVisible();
  expect(await mediaAdded()).toHaveLength(1);
  await expect.poll(stored).toMatchObject([{ width: 2560, height: 1920, capturedAt: '2026-07-20T09:30:00.000Z' }]);

  const desk = await open(owner, { size: 'desk', path });
  await expectPictures(tile(desk, 'leak.jpg'));
  await expectPictures(desk.getByRole('region', { name: 'Case list' }));
});

test('refused files are all named, though the person moved on while the batch was stored @long', async ({ open }) => {
  const page = await open(owner, { path });
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    const released = new Promise((resolve) => (window.release = resolve));
    Blob.prototype.arrayBuffer = function () {
      return released.then(() => read.call(this));
    };
  });
  const empty = (name) => ({ name, mimeType: 'text/plain', buffer: Buffer.alloc(0) });
  await addFiles(page, [jpeg('valve.jpg', await photo()), empty('a.txt'), empty('b.txt')]);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await page.evaluate(() => window.release());
  await expect(page.getByRole('dialog', { name: '2 files were not added to C-0001' })).toContainText('a.txt, b.txtThis file is empty.');
});

test('picked photos show at once, outlive the tab before any is compressed, and can be viewed and captioned offline @long', async ({ open }) => {
  const page = await open(owner, { path });
  const context = page.context();
  await page.evaluate(() => void (window.createImageBitmap = () => new Promise(() => {})));
  const large = await (await markedImage(3000, 2000)).jpeg().toBuffer();
  await queueOffline(
    page,
    Array.from({ length: 12 }, (_, index) => jpeg(`${index + 1}.jpg`, large))
  );
  await tile(page, '12.jpg, Queued').click();
  await expectPictures(page.getByRole('img', { name: '12.jpg' }));
  await page.getByRole('button', { name: 'Caption' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Cracked flange');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('img', { name: 'Cracked flange' })).toBeVisible();
  await expectAccessible(page);
  await page.close();

  await context.setOffline(false);
  await (await context.newPage()).goto(`/app${path}`);
  await expect.poll(async () => (await stored()).map(({ width }) => width), { timeout: 60_000 }).toEqual(Array(12).fill(2560));
  expect((await stored()).filter(({ caption }) => caption)).toMatchObject([{ fileName: '12.jpg', caption: 'Cracked flange' }]);
});

test('the viewer says when a download fails, and when a colleague deletes what it shows @long', async ({ open }) => {
  const page = await open(owner, { path });
  await addFiles(page, await twoPhotos());
  await expect(tile(page, 'pipe.jpg')).toBeVisible();
  await tile(page, 'valve.jpg').click();
  const error = { code: 'file_damaged', message: 'The stored file is damaged or missing.' };
  await page.route('**/files/*/original*', (route) => route.fulfill({ status: 500, json: { ok: false, error } }));
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByText(`valve.jpg was not downloaded. ${error.message}`)).toBeVisible();

  await owner.delete(`/media/${(await stored()).find(({ fileName }) => fileName === 'valve.jpg').id}`);
  await expect(page.getByText('It has been deleted.')).toBeVisible();
  await page.keyboard.press((await page.getByText('1 of 2').isVisible()) ? 'ArrowRight' : 'ArrowLeft');
  await expect(page.getByRole('heading', { name: 'pipe.jpg' })).toBeVisible();
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('Acceptance check 5: Offline upload', async ({ open }) => {
  const page = await open(owner, { path });
  await queueOffline(page, await twoPhotos());
  await uploadBadge(page).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Queued' })).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();
  expect(await stored()).toEqual([]);

  await page.context().setOffline(false);
  await expectPictures(tile(page, 'valve.jpg'));
  await expectPictures(tile(page, 'pipe.jpg'));
  await expect(uploadBadge(page)).toBeHidden();
  expect(await stored()).toHaveLength(2);
});

test('a queue outlives its tab, and two tabs send each file once @long', async ({ open, server }) => {
  const first = await open(owner, { path });
  const context = first.context();
  const others = [await context.newPage(), await context.newPage()];
  for (const page of others) await page.goto(`/app${path}`);
  for (const page of others) await expect(page.getByText('No photos or files yet')).toBeVisible();
  const sent = [];
  context.on('requestfinished', (request) => request.method() === 'PUT' && sent.push(request.url()));

  server.cut();
  await addFiles(first, await twoPhotos());
  for (const page of others) await expect(uploadBadge(page)).toHaveAccessibleName('Unsent: 2');
  await first.close();
  server.restore();

  for (const page of others) await expect(uploadBadge(page)).toBeHidden({ timeout: 20_000 });
  for (const page of others) await expect(tile(page, 'pipe.jpg')).toBeVisible();
  expect(await mediaAdded()).toHaveLength(2);
  expect(sent).toHaveLength(2);
});

test('a file that fails three times offers Retry, also after a reload, and another can be cancelled @long', async ({ open }) => {
  const page = await open(owner, { path });
  let tries = 0;
  await page.route('**/content', (route) => route.abort().then(() => (tries += 1)));
  await addFiles(page, await twoPhotos());
  await expect(page.getByRole('button', { name: /, Failed$/ })).toHaveCount(2, { timeout: 30_000 });
  expect(tries).toBe(6);

  await page.unrouteAll();
  await page.reload();
  await uploadBadge(page).click();
  await page.getByRole('button', { name: 'Cancel pipe.jpg' }).click();
  await page.getByRole('button', { name: 'Cancel upload' }).click();
  await page.getByRole('button', { name: 'Retry valve.jpg' }).click();
  await expect(page.getByText('Nothing is waiting to be sent')).toBeVisible();
  expect(await stored()).toMatchObject([{ fileName: 'valve.jpg' }]);
});

test('photos queued for a case that is then deleted can go to another case @long', async ({ open }) => {
  const other = await owner.post('/cases', { title: 'Boiler service' });
  const page = await open(owner, { path });
  await queueOffline(page, await twoPhotos());
  await owner.delete(`/cases/${caseRecord.id}`);
  await page.context().setOffline(false);

  await expect(page.getByText('Not found')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Unsent: 2, 2 failed' }).click();
  await expect(page.getByText('Its case has been deleted')).toHaveCount(2);
  await page.getByRole('button', { name: 'Send to another case' }).first().click();
  await page.getByRole('dialog', { name: 'Send 2 files to' }).getByRole('button', { name: 'Boiler service' }).click();
  await expect.poll(() => stored(other)).toHaveLength(2);
});

test('a file whose case was archived goes on by itself when the case is restored @long', async ({ open }) => {
  const page = await open(owner, { path });
  await queueOffline(page, [jpeg('valve.jpg', await photo())]);
  await owner.patch(`/cases/${caseRecord.id}`, { status: 'archived', version: 1 });
  await page.context().setOffline(false);
  await expect(tile(page, 'valve.jpg, Failed')).toBeVisible();
  await page.getByRole('tab', { name: 'Info' }).click();
  await expect(page.getByText('read-only until an admin restores it')).toBeVisible();

  await page.getByRole('button', { name: 'Restore' }).click();
  await expect.poll(stored).toHaveLength(1);
});

test('a photo queued on Monday and sent on Wednesday shows as taken on Monday @long', async ({ open, server }) => {
  const page = await open(owner, { path });
  const monday = Date.now();
  await queueOffline(page, [jpeg('valve.jpg', await photo())]);
  await server.moveClock(2 * DAY);
  await page.context().setOffline(false);

  await expect(tile(page, 'valve.jpg')).toBeVisible();
  const [{ capturedAt, uploadedAt }] = await stored();
  expect([capturedAt, uploadedAt].map((time) => Math.round((new Date(time) - monday) / DAY))).toEqual([0, 2]);
});

test('photos of every orientation, compressed or not, and an iPhone HEIC are upright in the grid and the viewer @long', async ({ open }) => {
  const page = await open(owner, { size: 'desk', path });
  const files = [{ name: 'iphone.heic', mimeType: '', buffer: await heic() }];
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const small = await turnedPhoto(orientation);
    const large = await sharp(small).resize(3000, 3000, { fit: 'inside' }).keepMetadata().toBuffer();
    files.push(jpeg(`small-${orientation}.jpg`, small), jpeg(`large-${orientation}.jpg`, large));
  }
  await page.setViewportSize({ width: 1440, height: 1400 });
  await addFiles(page, files);

  for (const { name } of files) {
    await expectPictures(tile(page, name));
    await expect.poll(async () => quarters(await tile(page, name).screenshot()), name).toBe('rbbb');
  }
  await page.setViewportSize({ width: 500, height: 500 });
  await page.goto(`/app/cases/${caseRecord.id}/media/${(await stored())[0].id}`);
  for (let position = 1; position <= files.length; position += 1) {
    await expect(page.getByText(`${position} of ${files.length}`, { exact: true })).toBeVisible();
    const picture = page.getByRole('main').getByRole('img');
    await expectPictures(picture, 2);
    expect(await quarters(await picture.screenshot())).toBe('rbbb');
    await page.keyboard.press('ArrowRight');
  }
});

test('a file comes back with the same name and the same bytes @long', async ({ open }) => {
  const name = 'Протокол "B2".pdf';
  const page = await open(owner, { path });
  await addFiles(page, { name, mimeType: 'application/pdf', buffer: pdf() });
  await tile(page, name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  const download = await downloading;
  // The browser replaces what some file systems cannot hold.
  expect(download.suggestedFilename()).toMatch(/^Протокол .B2.\.pdf$/);
  expect(await readFile(await download.path())).toEqual(pdf());
});

test('dropped and pasted files are added, and refused ones are explained @long', async ({ open }) => {
  const page = await open(owner, { size: 'desk', path });
  await expect(page.getByText('or drop or paste them here')).toBeVisible();
  const send = (type, files) =>
    page.evaluate(
      ([eventType, contents]) => {
        const data = new DataTransfer();
        Object.entries(contents).forEach(([name, text]) => data.items.add(new File([text], name)));
        const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
        document.body.dispatchEvent(eventType === 'paste' ? new ClipboardEvent(eventType, options) : new DragEvent(eventType, options));
      },
      [type, files]
    );

  await send('paste', { 'pasted.txt': 'Pressure 4 bar' });
  await expect(tile(page, 'pasted.txt')).toBeVisible();
  await send('dragenter', { 'dropped.txt': '' });
  await expect(page.getByText('Drop to add to C-0001')).toBeVisible();
  await send('drop', { 'dropped.txt': 'Valve closed', 'song.mp3': 'ID3', 'renamed.jpg': program().toString('latin1') });

  await expect(page.getByRole('dialog', { name: '1 file was not added' })).toContainText(/song\.mp3.*not allowed/);
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(tile(page, 'dropped.txt')).toBeVisible();
  await page.getByRole('button', { name: 'renamed.jpg, Failed' }).click();
  await expect(page.getByText('not of an allowed type')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Retry/ })).toHaveCount(0);
});
