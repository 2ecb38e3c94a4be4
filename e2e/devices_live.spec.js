import { photo } from '../api/test/media/samples.js';
import { upload } from '../api/test/support/uploads.js';
import { expect, test } from './support/fixtures.js';
import { button, heading } from './support/locators.js';
import { expectPictures } from './support/media.js';
import { openSection, shownText, storedText } from './support/steps.js';

test('what the field does on a phone shows at the desk, and the other way round @long', async ({ open, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const [desk, phone] = await Promise.all([open(owner, { size: 'desk' }), open(ben)]);
  await expect(desk.getByText('No cases yet')).toBeVisible();

  await button(phone, 'New case').click();
  await phone.getByLabel('Title').fill('Pump room leak');
  await button(phone, 'Save').click();
  await button(desk, /Pump room leak/).click();
  await expect(desk.getByRole('region', { name: 'Case list' }).getByRole('radio', { name: /Open.*1/ })).toBeVisible();

  const [{ id }] = await owner.get('/cases');
  await openSection(phone, 'Tasks');
  await owner.post(`/cases/${id}/tasks`, { title: 'Replace the seal', assigneeMemberId: ben.id });
  await expect(button(desk, /1 open task/)).toBeVisible();
  await phone.getByRole('checkbox', { name: /Replace the seal/ }).click();

  await expect(button(desk, /All tasks done/)).toBeVisible();
  await expect(shownText(desk, /Ben .*Replace the seal/)).toBeVisible();

  await ben.post(`/cases/${id}/notes`, { body: 'The key is at reception' });
  await upload(ben, id, 'seal.jpg', await photo());
  await expect(shownText(desk, 'The key is at reception').first()).toBeVisible();
  await expectPictures(button(desk, /Pump room leak/));
});

test('a case that is deleted leaves the devices that had saved it @long', async ({ open, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const leak = await ben.post('/cases', { title: 'Pump room leak' });
  await ben.post(`/cases/${leak.id}/notes`, { body: 'The key is at reception' });
  const phone = await open(ben);
  await expect.poll(() => storedText(phone)).toContain('The key is at reception');

  await owner.delete(`/cases/${leak.id}`);

  await expect.poll(() => storedText(phone), { timeout: 20_000 }).not.toMatch(/Pump room leak|The key is at reception/);
});

test('an open editor keeps what is typed, and a device that was away catches up @long', async ({ open, server, createTeam }) => {
  const { owner } = await createTeam();
  const leak = await owner.post('/cases', { title: 'Pump room leak' });
  const desk = await open(owner, { size: 'desk', path: `/case-editor/${leak.id}` });
  await desk.getByLabel('Description').fill('Water under the second pump');

  await owner.patch(`/cases/${leak.id}`, { version: leak.version, title: 'Pump room flood', description: 'From the office' });
  await expect(button(desk, /Pump room flood/)).toBeVisible();
  await expect(desk.getByLabel('Description')).toHaveValue('Water under the second pump');

  server.cut();
  await expect(desk.getByText('Offline — showing saved data')).toBeVisible();
  await owner.post('/cases', { title: 'Boiler service' });
  server.restore();
  await expect(button(desk, /Boiler service/)).toBeVisible();
  await expect(desk.getByText('Offline — showing saved data')).toBeHidden();
});

test('a removed member loses the organisation at once, with all that was saved of it', async ({ open, createTeam }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  await owner.post('/cases', { title: 'Pump room leak' });
  const phone = await open(ben);
  await expect.poll(() => storedText(phone)).toContain('Pump room leak');

  await owner.delete(`/members/${ben.id}`);

  await expect(heading(phone, 'Create organisation')).toBeVisible();
  await expect(phone.getByText('You are no longer a member of North Crew.')).toBeVisible();
  await expect.poll(() => storedText(phone)).not.toContain('Pump room leak');
});
