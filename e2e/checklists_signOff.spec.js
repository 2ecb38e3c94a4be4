import sharp from 'sharp';
import { drawPdfPage } from '../api/src/gateways/renderer/pdfPages.js';
import { pdf, quarters, turnedPhoto } from '../api/test/media/samples.js';
import { answer, BOILER_ITEMS, caseWithChecklist } from '../api/test/support/checklists.js';
import { textOfPdf } from '../api/test/support/pdfText.js';
import { send } from '../api/test/support/people.js';
import { download, upload, withThumbnail } from '../api/test/support/uploads.js';
import { drawOn, SCRAWL } from './support/drawing.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';
import { addFiles, jpeg } from './support/media.js';

const card = (page, name) => page.getByRole('group', { name, exact: true });
const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
const photoPad = (page) => page.getByRole('img', { name: 'Photo to draw on' });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const near = (...numbers) => numbers.map((number) => expect.closeTo(number, -1));

async function coloursOnFirstPage(bytes) {
  const { data } = await drawPdfPage(bytes, 1, 800);
  const found = new Set();
  for (let at = 0; at < data.length; at += 4) {
    const [red, green, blue] = data.subarray(at);
    if (red > 230 && green > 190 && blue < 40) found.add('yellow');
    if (red < 40 && green < 40 && blue > 230) found.add('blue');
  }
  return [...found];
}

async function goOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
}

async function signAs(page, role, name) {
  await choose(page, role);
  if (name) await field(page, 'Name').fill(name);
  await button(page, 'Continue to sign').click();
  await expect(button(page, 'Sign')).toBeDisabled();
  await drawOn(page.getByRole('img', { name: 'Sign here' }), SCRAWL, { finger: true });
  await button(page, 'Sign').click();
}

test('a whole inspection is done offline, with a remark, a marked-up photo and signatures @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { caseId, read } = await caseWithChecklist(owner, BOILER_ITEMS.slice(0, 2), { ownerMemberId: ben.id });
  const page = await open(ben, { path: `/cases/${caseId}/checklist` });
  const flue = card(page, 'Flue is clear');
  await expect(flue).toBeVisible();
  await goOffline(page);

  await choose(flue, 'Fail');
  await expect(flue).toContainText('Finding');
  await field(flue, 'Remark on Flue is clear').fill('Cracked at the second elbow');
  await field(page, 'Pressure').fill('1,800');
  await button(page, 'Sign off').click();
  await expect(page.getByText('1 answer could not be saved. Review the checklist first.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Decimal/).click();
  await addFiles(flue, [jpeg('elbow.jpg', await turnedPhoto(6, 1200, 800))], { opener: 'Add photo', source: 'Choose from photo library' });
  await button(flue, 'elbow.jpg, Queued').click();
  await button(page, 'Mark up').click();
  await drawOn(
    photoPad(page),
    [
      [0.1, 0.1],
      [0.3, 0.3],
      [0.4, 0.4],
    ],
    { finger: true }
  );
  await choose(page, 'Freehand');
  await drawOn(photoPad(page), SCRAWL, { finger: true });
  await button(page, 'Undo').click();
  await choose(page, 'Circle');
  await choose(page, 'Yellow');
  await drawOn(
    photoPad(page),
    [
      [0.4, 0.4],
      [0.6, 0.6],
      [0.7, 0.7],
    ],
    { finger: true }
  );
  await choose(page, 'Text');
  await photoPad(page).tap({ position: { x: 200, y: 220 } });
  await field(page, 'Text').fill('Crack, 4 cm');
  await field(page, 'Text').press('Enter');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('img', { name: 'elbow.jpg' })).toContainText('Crack, 4 cm');
  await button(page, 'Back').click();
  await expect(button(flue, 'elbow.jpg, Queued')).toContainText('Crack, 4 cm');

  await button(page, 'Sign off').click();
  await expect(shown(page, '2 of 2 answered · 1 finding')).toBeVisible();
  await expectAccessible(page);
  await signAs(page, 'Inspector');
  await button(page, 'Add a signature').click();
  await signAs(page, 'Customer', 'Dana Reyes');
  await expect(flue.getByRole('radio', { name: 'Pass' })).toBeDisabled();

  await page.reload();
  await expect(page.getByText(/^Signed off\./)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Dana Reyes/ })).toContainText('Queued');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Dana Reyes/ })).toContainText('Signed', { timeout: 30_000 });
  await expect(page.getByRole('button', { name: /^Unsent:/ })).toBeHidden();

  expect(await read()).toMatchObject([{ value: 'fail', remark: 'Cracked at the second elbow', photoCount: 1 }, { value: 1.8 }]);
  expect(await owner.get(`/cases/${caseId}/signatures`)).toMatchObject([
    { name: 'Ben', role: 'inspector', state: 'valid' },
    { name: 'Dana Reyes', role: 'customer', state: 'valid' },
  ]);
  const { width, height, markup } = await withThumbnail(owner, (await owner.get(`/cases/${caseId}/media`))[0]);
  expect(markup.width / markup.height).toBeCloseTo(width / height);
  expect(markup.shapes).toMatchObject([
    { type: 'arrow', ink: 'red', points: near(...[0.1, 0.4].flatMap((part) => [part * markup.width, part * markup.height])) },
    { type: 'circle', ink: 'yellow' },
    { type: 'text', text: 'Crack, 4 cm' },
  ]);

  await owner.patch(`/cases/${caseId}/checklist`, { shared: true });
  const { url } = await owner.get(`/cases/${caseId}/report-url?format=pdf&audience=client`);
  const { body: report } = await send(null, 'GET', url);
  const words = textOfPdf(report);
  for (const text of ['Flue is clear', 'Cracked at the second elbow', 'Crack, 4 cm', '1.8 bar', 'Ben', 'Dana Reyes']) expect(words).toContain(text);
  // The photo is red and blue, and only its markup is yellow.
  expect(await coloursOnFirstPage(report)).toEqual(expect.arrayContaining(['blue', 'yellow']));
});

test('a signature that a colleague overtook keeps its own answers, and an admin reopens one that stands @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { caseId, items, read } = await caseWithChecklist(owner, BOILER_ITEMS.slice(0, 2), { ownerMemberId: ben.id });
  const failed = await answer(ben, items[0], 'fail');
  const page = await open(ben, { path: `/cases/${caseId}/checklist` });
  await button(page, 'Sign off').click();
  await expect(page.getByText('1 required item has no answer.')).toBeVisible();
  await goOffline(page);
  await signAs(page, 'Customer', 'Dana Reyes');
  await answer(owner, failed, 'pass');
  await page.context().setOffline(false);

  const signature = page.getByRole('button', { name: /^Dana Reyes/ });
  await expect(signature).toContainText('Does not match', { timeout: 30_000 });
  await expect(signature.locator('svg[viewBox^="0 0 1000"]')).toHaveCount(0);
  await signature.click();
  await expect(page.getByRole('dialog')).toContainText(/Flue is clear\s*Fail\s*Differs now/);
  await button(page, 'Close').click();
  await button(page, 'Sign off').click();
  await signAs(page, 'Inspector');
  await expect(page.getByRole('button', { name: /^Ben/ })).toContainText('Signed');
  await expect(button(page, 'Reopen')).toBeHidden();

  const desk = await open(owner, { size: 'desk', path: `/cases/${caseId}` });
  await button(desk, 'Reopen').click();
  await field(desk, 'Reason').fill('The pressure was left out');
  await button(desk, 'Void the signatures').click();
  await expect(desk.getByRole('button', { name: /^Ben/ })).toContainText(/Voided by Olivia.*The pressure was left out/);
  await field(page, 'Pressure').fill('2');
  await field(page, 'Pressure').blur();
  await expect.poll(async () => (await read())[1].value).toBe(2);
});

test('a passed item keeps its open task and takes a remark, and a sent photo is marked up offline by mouse @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { caseId, items, read } = await caseWithChecklist(owner);
  await answer(owner, items[0], 'fail');
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Sweep the flue', checklistItemId: items[0].id });
  await upload(owner, caseId, 'datasheet.pdf', pdf(), { checklistItemId: items[3].id });
  const photo = await withThumbnail(owner, await upload(owner, caseId, 'gauge.jpg', await turnedPhoto(8), { checklistItemId: items[1].id }));
  const page = await open(owner, { size: 'desk', path: `/cases/${caseId}/checklist` });
  const flue = card(page, 'Flue is clear');
  await choose(flue, 'Pass');
  await expect(flue).not.toContainText('Finding');
  await expect(flue.getByRole('link', { name: /Sweep the flue/ })).toBeVisible();
  await expect(card(page, 'Rating plate')).toContainText('Only a photo answers this item');
  await button(flue, 'Remark').click();
  await field(flue, 'Remark on Flue is clear').fill('Swept today');

  await button(page, 'gauge.jpg').click();
  await button(page, 'Mark up').click();
  await expect.poll(async () => (await read())[0]).toMatchObject({ value: 'pass', remark: 'Swept today' });
  await goOffline(page);
  await drawOn(photoPad(page), [
    [0.2, 0.8],
    [0.5, 0.5],
  ]);
  await button(page, 'Done').click();
  await page.reload();
  await expect(page.getByRole('img', { name: 'gauge.jpg' }).locator('path')).toHaveCount(2);
  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.get(`/media/${photo.id}`)).markup?.shapes, { timeout: 30_000 }).toMatchObject([{ type: 'arrow' }]);
});

test('a mark stays on its spot under every EXIF orientation, before and after the photo is sent @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { path: `/cases/${id}?tab=media` });
  await expect(page.getByText('No photos or files yet')).toBeVisible();
  await goOffline(page);
  // Some are too small to get a thumbnail on the device, and one is large enough to be compressed.
  const sizes = [
    [120, 80],
    [900, 600],
    [120, 80],
    [900, 600],
    [120, 80],
    [2700, 1800],
    [900, 600],
    [120, 80],
  ];
  await addFiles(page, await Promise.all(sizes.map(async (size, at) => jpeg(`${at + 1}.jpg`, await turnedPhoto(at + 1, ...size)))));
  await expect(page.getByRole('button', { name: /, Queued$/ })).toHaveCount(8);

  for (let orientation = 1; orientation <= 8; orientation++) {
    await button(page, `${orientation}.jpg, Queued`).click();
    await button(page, 'Mark up').click();
    await expect.poll(async () => quarters(await photoPad(page).screenshot())).toBe('rbbb');
    await drawOn(photoPad(page), [
      [0.7, 0.7],
      [0.5, 0.5],
    ]);
    await button(page, 'Done').click();
    await button(page, 'Back').click();
  }
  await page.context().setOffline(false);
  await expect.poll(() => owner.get(`/cases/${id}/media`), { timeout: 30_000 }).toHaveLength(8);
  for (const sent of await owner.get(`/cases/${id}/media`)) {
    const { markup } = await withThumbnail(owner, sent);
    expect(markup).toMatchObject({ width: 1000, height: 667, shapes: [{ points: near(700, 467, 500, 333) }] });
    const { body } = await download(owner, sent, 'preview');
    const { width, height } = await sharp(body).metadata();
    expect([await quarters(body), width / height]).toEqual(['rbbb', expect.closeTo(1.5)]);
  }
});

test('a closed case takes no stray tap, and a link opens a long checklist at its item @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const doors = Array.from({ length: 60 }, (_, at) => ({ label: `Door ${at + 1}`, type: 'check' }));
  const { caseId, items } = await caseWithChecklist(owner, doors, { status: 'closed' });
  const page = await open(owner, { path: `/cases/${caseId}/checklist?itemId=${items[40].id}` });
  await expect(card(page, 'Door 41')).toBeInViewport();
  await expect(card(page, 'Door 41').getByRole('radio', { name: 'Pass' })).toBeDisabled();
  await button(page, 'Change answers').click();
  await choose(card(page, 'Door 1'), 'Pass');
  await expect(page.getByText('Answers saved')).toBeVisible();
});
