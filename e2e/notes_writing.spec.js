import { expect, expectAccessible, test } from './support/fixtures.js';

const note = (page, text) => page.getByRole('article').filter({ hasText: text });
const composer = (page) => page.getByRole('textbox', { name: 'New note' });

async function write(page, text) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Add note' }).click();
  await expect(composer(page)).toHaveValue('');
}

async function choose(page, text, action) {
  await note(page, text).getByRole('button', { name: 'Note actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('notes reach a colleague at once, and are pinned, shared, edited and deleted @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const [desk, phone] = [await open(owner, { size: 'desk', path: `/cases/${id}` }), await open(ben, { path: `/cases/${id}` })];
  await write(phone, 'The key is at reception');
  await write(desk, 'Slow to pay');
  await expect(note(phone, 'Slow to pay')).toContainText('Olivia');
  await expect(note(phone, 'Slow to pay').getByRole('button')).toHaveCount(0);

  await choose(desk, 'reception', 'Pin to the top');
  await choose(desk, 'reception', 'Show on shared pages');
  await expect(phone.getByRole('article').first()).toContainText(/Pinned.*reception.*On shared pages/);
  await expectAccessible(phone);

  await choose(phone, 'reception', 'Edit');
  await expect(phone.getByText('Your edit takes this note off shared pages')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Note', exact: true }).fill('The key is next door');
  await phone.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(note(desk, 'next door')).toContainText('edited');
  await expect(note(desk, 'next door')).not.toContainText('On shared pages');

  await choose(desk, 'Slow to pay', 'Delete');
  await desk.getByRole('button', { name: 'Delete note' }).click();
  await expect(phone.getByRole('article')).toHaveCount(1);
});

test("a task's note that is half typed survives a restart, and then shows in its case @long", async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Close the valve' });
  const page = await open(owner, { path: `/cases/${id}/tasks/${task.id}` });
  await expect(composer(page)).toBeVisible();
  await composer(page).fill('Needs the long spanner');
  await page.reload();
  await expect(composer(page)).toHaveValue('Needs the long spanner');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Your note is not added yet')).toBeVisible();
  await page.goto(`/app/cases/${id}/tasks/${task.id}`);
  await page.getByRole('button', { name: 'Add note', exact: true }).click();
  await expect(note(page, 'long spanner')).toBeVisible();
  await page.goto(`/app/cases/${id}`);
  await expect(note(page, 'long spanner').getByRole('link', { name: 'On the task Close the valve' })).toBeVisible();
});
