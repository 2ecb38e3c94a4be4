import { answer, caseWithChecklist } from '../api/test/support/checklists.js';
import { upload } from '../api/test/support/uploads.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, heading } from './support/locators.js';

const bell = (page, unread) => button(page, unread ? `Inbox, ${unread} unread` : 'Inbox');
const rows = (page) =>
  page
    .getByRole('main')
    .getByRole('button')
    .filter({ hasText: /C-000\d/, visible: true });
const expectRows = (page, titles) =>
  expect(rows(page))
    .toContainText(titles)
    .then(() => expect(rows(page)).toHaveCount(titles.length));

test('each kind reaches the right one of three people, once, and its row opens the very thing @long', async ({ createTeam, open }) => {
  const { owner, ben, cleo } = await createTeam({ ben: 'user', cleo: 'user' });
  const [olivias, bens, cleos] = await Promise.all([
    open(owner, { size: 'desk', path: '/inbox' }),
    open(ben, { path: '/inbox' }),
    open(cleo, { path: '/inbox' }),
  ]);
  await expect(cleos.getByText('Nothing for you yet')).toBeVisible();

  const { caseId, items } = await caseWithChecklist(owner, undefined, { ownerMemberId: ben.id, urgent: true });
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Close the valve', assigneeMemberId: cleo.id });
  await owner.post(`/cases/${caseId}/notes`, { body: 'The red one', taskId: task.id });
  await expectRows(cleos, ['Olivia added a note to “Close the valve”', 'Olivia assigned you “Close the valve”']);
  await rows(cleos).last().click();
  await expect(heading(cleos, 'Close the valve')).toBeVisible();

  await field(cleos, 'New note').pressSequentially('Is it shut, @oli');
  await expect(button(cleos, '@Ben')).toBeHidden();
  await button(cleos, '@Olivia').click();
  await cleos.keyboard.type('or not?');
  await button(cleos, 'Add note').click();
  await expectRows(olivias, ['Cleo mentioned youIs it shut, @Olivia or not?']);
  await answer(cleo, items[1], 3);
  await owner.patch(`/cases/${caseId}`, { version: 1, status: 'in_progress' });
  await cleo.patch(`/tasks/${task.id}`, { version: 1, status: 'done' });

  await expectRows(olivias, ['Cleo completed “Close the valve”', 'Cleo mentioned you']);
  await expectRows(bens, [
    'Olivia changed a case to In progress',
    'Cleo recorded a finding: Pressure',
    'Cleo added a note',
    'Olivia added a note',
    'Olivia gave you an urgent case',
  ]);
  await cleos.goBack();
  await expectRows(cleos, ['Olivia changed a case to In progress', 'Olivia added a note', 'Olivia assigned you']);
  await expectAccessible(bens);

  await rows(olivias).last().click();
  await expect(olivias.locator('[aria-current=true]').filter({ hasText: 'Is it shut' })).toBeInViewport();
  await expect(bell(olivias), 'opening the task also reads its completion').toBeVisible();
  await rows(bens).nth(1).click();
  await expect(bens.getByText('Out of range', { exact: true })).toBeInViewport();
});

test('the inbox is read offline, a queued mention arrives, and what was read is read on every device @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak', ownerMemberId: ben.id });
  for (let count = 1; count <= 12; count += 1) await owner.post(`/cases/${caseId}/notes`, { body: `Reading ${count}.` });
  const [phone, laptop] = [await open(ben, { path: `/cases/${caseId}` }), await open(ben, { size: 'desk' })];
  await expect(phone.getByText('Reading 12.')).toBeVisible();
  await expect(bell(laptop, 12), 'opening the case reads the row about it').toBeVisible();
  await button(phone, 'Back').click();

  await phone.context().setOffline(true);
  await bell(phone, 12).click();
  await rows(phone).filter({ hasText: 'Reading 7.' }).click();
  await expect(phone.getByRole('article').filter({ hasText: 'Reading 7.' })).toBeInViewport();
  await field(phone, 'New note').pressSequentially('Seen, @o');
  await phone.keyboard.press('Enter');
  await button(phone, 'Add note').click();
  await expect(button(phone, 'Unsent: 1'), 'the note, and not the reading').toBeVisible();
  await owner.patch('/members/me', { displayName: 'Liv' });
  await phone.context().setOffline(false);

  await expect(bell(laptop, 11)).toBeVisible();
  await expect(phone.getByRole('article').filter({ hasText: 'Seen, @Liv' })).toBeVisible();
  expect(await owner.get('/inbox')).toMatchObject([{ type: 'mention', quote: 'Seen, @Liv' }]);
  const [note] = await ben.get(`/cases/${caseId}/notes`);
  await owner.patch(`/notes/${note.id}`, { version: 1, body: 'Not seen' });
  await expect(phone.getByRole('article').filter({ hasText: 'Not seen' })).toContainText('edited by Liv');

  await bell(laptop, 11).click();
  await button(laptop, 'Mark all read').click();
  for (let step = 0; step < 2; step += 1) await button(phone, 'Back').click();
  await expect(bell(phone)).toBeVisible();
});

test('the feed fills the empty pane of a desk, follows the team and forgets what is deleted @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak' });
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Close the valve' });
  const page = await open(owner, { size: 'desk' });
  const lines = page.getByRole('main').getByRole('listitem');
  await expect(heading(page, 'Today')).toBeVisible();
  for (const name of ['a.txt', 'b.txt', 'c.txt']) await upload(ben, caseId, name, Buffer.from(name));
  await owner.delete(`/tasks/${task.id}`);
  await expect(lines).toHaveText([/Olivia deleted a task/, /Ben added 3 files/, /Olivia created the case/]);
  await expectAccessible(page);

  await button(page, 'By everyone').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(lines).toHaveText([/Ben added 3 files/]);
  await page.getByRole('link', { name: 'C-0001 Pump room leak' }).click();
  await expect(heading(page, 'Pump room leak')).toBeVisible();
});
