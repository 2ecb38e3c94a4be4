import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, heading } from './support/locators.js';

test('Acceptance check 2: Create a case', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const page = await open(owner);
  await button(page, 'New case').click();
  await field(page, 'Title').fill('Pump room leak');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(heading(page, 'Pump room leak')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Olivia created the case' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^C-0001 Open .* Pump room leak Olivia/ })).toBeVisible();
  expect(await owner.get('/cases')).toMatchObject([{ refCode: 'C-0001', status: 'open', ownerMemberId: owner.id }]);
});

test('Acceptance check 3: Title validation', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { path: '/case-editor' });
  await field(page, 'Location').fill('Basement');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Title is required.');
  await expect(field(page, 'Title')).toBeFocused();

  await field(page, 'Title').fill('x'.repeat(121));
  await expect(page.getByRole('alert')).toHaveText('Title can be at most 120 characters.');
  expect(await owner.get('/cases')).toEqual([]);
});

test('Acceptance check 12: Edit conflict', async ({ createTeam, open }) => {
  const { owner, ada } = await createTeam({ ada: 'admin' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const [first, second] = await Promise.all([open(ada, { path: `/case-editor/${id}` }), open(owner, { path: `/case-editor/${id}`, size: 'desk' })]);
  await field(second, 'Title').fill('Leak at pump 2');
  await field(second, 'Description').fill('The seal is worn.');
  await field(first, 'Title').fill('Pump room flood');
  await field(first, 'Location').fill('Basement');
  await button(first, 'Save').click();

  // The list beside the editor shows that the change has arrived, and so does each field that was not typed in.
  await expect(second.getByRole('button', { name: /Pump room flood/ })).toBeVisible();
  await expect(field(second, 'Title')).toHaveValue('Leak at pump 2');
  await expect(field(second, 'Location')).toHaveValue('Basement');
  await button(second, 'Save').click();

  const prompt = second.getByRole('dialog', { name: 'Changed while you were editing' });
  await expect(prompt.getByRole('radio', { name: 'Newer: Pump room flood' })).not.toBeChecked();
  await expect(prompt.getByRole('radio', { name: 'Mine: Leak at pump 2' })).toBeChecked();
  await expect(prompt.getByRole('radio', { name: 'Newer: Basement' })).toBeChecked();
  await expectAccessible(second);
  await button(prompt, 'Reapply my changes').click();

  await expect(second.getByText('Title: Pump room flood → Leak at pump 2')).toBeVisible();
  expect(await owner.get(`/cases/${id}`)).toMatchObject({ title: 'Leak at pump 2', description: 'The seal is worn.', locationText: 'Basement' });
});

test('leaving a changed form offers save, discard or cancel', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const page = await open(owner);
  const choose = async (name) => {
    await button(page, 'Back').click();
    await button(page.getByRole('dialog'), name).click();
  };
  await button(page, 'New case').click();
  await field(page, 'Title').fill('Thrown away');
  await choose('Cancel');
  await expect(field(page, 'Title')).toHaveValue('Thrown away');
  await choose('Discard');

  await button(page, 'New case').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Kept');
  await choose('Save');
  await expect(heading(page, 'Kept')).toBeVisible();
  expect(await owner.get('/cases')).toMatchObject([{ title: 'Kept' }]);
});

test('a save whose reply was lost makes one case, with what was typed and cleared since', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  await owner.post('/templates', { name: 'Leak' });
  const page = await open(owner, { path: '/case-editor', serviceWorkers: 'block' });
  await field(page, 'Title').fill('Pump room leak');
  await field(page, 'Description').fill('Wrong job');
  await page.route('**/cases', (route) => (route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue()));
  await button(page, 'Save').click();
  await expect(page.getByText('may or may not have gone through')).toBeVisible();
  await expect(button(page, /^Template/)).toBeDisabled();

  await field(page, 'Description').fill('');
  await field(page, 'Location').fill('Basement');
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Save').click();
  await expect(heading(page, 'Pump room leak')).toBeVisible();
  expect(await owner.get('/cases')).toMatchObject([{ refCode: 'C-0001', description: '', locationText: 'Basement' }]);
});
