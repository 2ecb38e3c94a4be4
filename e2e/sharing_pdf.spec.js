import { readFile } from 'node:fs/promises';
import { drawing } from '../api/test/media/samples.js';
import { textOfPdf } from '../api/test/support/pdfText.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

test("the owner's logo heads the PDF that a desk downloads @long", async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const settings = await open(owner, { path: '/settings/organisation' });
  async function choose(name, buffer) {
    const [chooser] = await Promise.all([settings.waitForEvent('filechooser'), button(settings, 'Choose a logo').click()]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }
  await choose('notes.txt', Buffer.from('No picture'));
  await expect(settings.getByRole('alert')).toContainText('could not be read as a logo');
  await choose('logo.svg', drawing());
  await expect(settings.getByRole('img', { name: 'Your logo' })).toBeVisible();
  await expectAccessible(settings);

  const page = await open(owner, { path: `/cases/${id}` });
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByText('Report and export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download PDF').click()]);
  const pdf = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('C-0001-internal.pdf');
  expect(textOfPdf(pdf)).toContain('Pump room leak');
  expect(pdf.toString('latin1')).toMatch(/\/Width 360\s*\/Height 240/);

  await button(settings, 'Remove logo').click();
  await expect(button(settings, 'Choose a logo')).toBeVisible();
  expect(await owner.get('/organisation/logo')).toBeNull();
});
