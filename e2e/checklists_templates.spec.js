import { caseWithChecklist } from '../api/test/support/checklists.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

test('an admin writes a template on a phone, and an existing case adds its checklist @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const page = await open(owner, { path: '/templates' });
  const sheet = page.getByRole('dialog');
  await button(page, 'New template').click();
  await field(page, 'Name').fill('Boiler check');
  await field(page, 'Folders').fill('Before\n\nAfter\n');

  await button(page, 'Add a task').click();
  await field(sheet, 'Title').fill('Book a visit');
  await field(sheet, 'Due after how many days').fill('2');
  await button(sheet, 'Done').click();

  await button(page, 'Add a section').click();
  await field(sheet, 'Section title').fill('Readings');
  await button(sheet, 'Done').click();
  await button(page, 'Add an item').click();
  await field(sheet, 'Question').fill('Flue is clear');
  await button(sheet, 'Add another').click();
  await field(sheet, 'Question').fill('Pressure');
  await sheet.getByRole('radio', { name: 'Number' }).click();
  await field(sheet, 'Unit').fill('bar');
  await field(sheet, 'Lowest').fill('1,5');
  await field(sheet, 'Highest').fill('1');
  await button(sheet, 'Done').click();
  await expect(sheet.getByRole('alert')).toHaveText('Highest must not be below lowest.');
  await expectAccessible(page);
  await field(sheet, 'Highest').fill('2.5');
  await button(sheet, 'Add another').click();
  await button(sheet, 'Close').click();

  await page.reload();
  await expect(page.getByText('Your unsaved draft is back.')).toBeVisible();
  await button(page, 'Reorder').click();
  await button(page, 'Move Pressure up').click();
  await expectAccessible(page);
  await button(page, 'Add template').click();
  await expect(page.getByRole('button', { name: /Boiler check/ })).toContainText('2 checklist items · 1 task · 2 folders');

  await page.goto(`/app/cases/${id}`);
  await button(page, 'Add a checklist').click();
  await sheet.getByRole('button', { name: 'Boiler check' }).click();
  await page.getByRole('button', { name: /Boiler check.*0 of 2 answered/ }).click();
  await expect(page.getByRole('group', { name: 'Pressure' })).toContainText('Allowed: 1.5 to 2.5 bar');
  expect((await owner.get(`/cases/${id}/checklist`)).sections[0].items.map(({ label }) => label)).toEqual(['Pressure', 'Flue is clear']);
});

test('a pasted list becomes one item a line, and Enter confirms each dialog @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { size: 'desk', path: '/template-editor' });
  const enter = async (label, text) => {
    await field(page, label).fill(text);
    await field(page, label).press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await field(page, 'Name').fill('Roof check');
  await button(page, 'Add a task').click();
  await enter('Title', 'Book the lift');
  await button(page, 'Add a section').click();
  await enter('Section title', 'Roof');
  await button(page, 'Add an item').click();
  await enter('Question', 'Ladder is tied');
  await button(page, 'Add an item').click();
  await field(page, 'Question').fill('1. Gutters are clear\r\n\r\n•\tTiles are whole \n- [ ] 1.5 m rail holds\n-5 °C alarm works\n');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Add template').click();

  await expect.poll(() => owner.get('/templates')).toHaveLength(1);
  const { tasks, sections } = await owner.get(`/templates/${(await owner.get('/templates'))[0].id}`);
  expect(tasks).toMatchObject([{ title: 'Book the lift' }]);
  expect(sections[0].items.map(({ label }) => label)).toEqual([
    'Ladder is tied',
    'Gutters are clear',
    'Tiles are whole',
    '1.5 m rail holds',
    '-5 °C alarm works',
  ]);
});

test('quick taps and a lost reply end with the last answer, and no conflict with oneself @long', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { caseId, read } = await caseWithChecklist(owner);
  const page = await open(owner, { path: `/cases/${caseId}/checklist` });
  const tap = (name) => page.getByRole('radio', { name }).click();
  const expectSaved = async (value) => {
    await expect(page.getByText('Answers saved')).toBeVisible();
    await expect.poll(async () => (await read())[0].value).toBe(value);
  };
  for (const name of ['Pass', 'Fail', 'Not applicable']) await tap(name);
  await page.getByRole('radio', { name: 'Pass' }).dblclick();
  await expectSaved('pass');

  await page.route('**/checklist-items/*', (route) => route.fetch().then(() => route.abort()));
  await tap('Fail');
  await expect(page.getByText('1 answer queued')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  expect((await read())[0].value).toBe('fail');
  await tap('Not applicable');
  await expectSaved('na');
});

test('an answer stays chosen from the tap until it is saved', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { caseId } = await caseWithChecklist(owner);
  const page = await open(owner, { path: `/cases/${caseId}/checklist` });
  const pass = page.getByRole('radio', { name: 'Pass' });
  const shown = await pass.evaluateHandle((radio) => {
    const states = [];
    new MutationObserver(() => states.push(radio.ariaChecked)).observe(radio, { attributeFilter: ['aria-checked'] });
    return states;
  });
  await pass.click();
  await expect(page.getByText('Answers saved')).toBeVisible();
  expect(await shown.jsonValue()).toEqual(['true']);
});
