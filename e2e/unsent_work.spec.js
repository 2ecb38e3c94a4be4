import { photo } from '../api/test/media/samples.js';
import { BOILER_ITEMS, caseWithChecklist } from '../api/test/support/checklists.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';
import { addFiles, jpeg, tile, uploadBadge as unsentBadge } from './support/media.js';
import { openSection, shownText, storedText } from './support/steps.js';

const OFFLINE = 'Offline — showing saved data';
const tick = (page, title) => page.getByRole('checkbox', { name: `Done: ${title}` });

async function caseWithTask(owner, task) {
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const { id: taskId } = await owner.post(`/cases/${id}/tasks`, { title: 'Drain', ...task });
  const read = async () => (await owner.get(`/cases/${id}/tasks`))[0];
  return { id, taskId, read, change: async (values) => owner.patch(`/tasks/${taskId}`, { ...values, version: (await read()).version }) };
}

test('a day without signal reaches the office after a restart and one tap @long', async ({ createTeam, open, server }) => {
  test.slow();
  const { owner, ben } = await createTeam({ ben: 'user' });
  const jobs = [];
  for (const title of ['Mill', 'Depot', 'School']) {
    const job = await caseWithChecklist(owner, BOILER_ITEMS.slice(0, 3), { title });
    await owner.post(`/cases/${job.caseId}/tasks`, { title: `Service the ${title}`, assigneeMemberId: ben.id });
    jobs.push({ ...job, title });
  }
  const page = await open(ben);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const { items } of jobs) await expect.poll(() => storedText(page), { timeout: 30_000 }).toContain(items[0].id);
  await server.cut();
  await expect(page.getByText(OFFLINE)).toBeVisible();

  for (const { title } of jobs) {
    await button(page, new RegExp(`^C-.* ${title}`)).click();
    await field(page, 'New note').fill(`${title}: flue is cracked`);
    await button(page, 'Add note').click();
    await expect(page.getByRole('article')).toContainText(/Queued.*flue is cracked/);
    await button(page, /Boiler check/).click();
    await field(page, 'Pressure').fill('1,5');
    await page.getByRole('radio', { name: 'Fail' }).click();
    await expect(page.getByText('2 answers queued')).toBeVisible();
    await button(page, 'Back').click();
    await openSection(page, 'Tasks');
    await tick(page, `Service the ${title}`).click();
    await field(page, 'Add a task').pressSequentially('New flue\n');
    await expect(shownText(page, /^Not saved$/)).toHaveCount(2);
    await openSection(page, 'Media');
    await addFiles(page, jpeg('flue.jpg', await photo()));
    await tile(page, 'flue.jpg, Queued').click();
    await page.getByRole('button', { name: 'Caption' }).click();
    await field(page, 'Caption').fill(`Crack at the ${title}`);
    await button(page, 'Save').click();
    await expect(page.getByRole('img', { name: `Crack at the ${title}` })).toBeVisible();
    await page.goto('/app/');
  }
  for (const title of ['Loose railing', 'Broken lock']) {
    await button(page, 'New case').click();
    await field(page, 'Title').fill(title);
    await button(page, 'Back').click();
    await button(page, 'Keep as a draft').click();
  }

  await page.goto(`/app/cases/${jobs[0].caseId}`);
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByText('Report and export').click();
  await expect(page.getByText('6 items of this case are still only on this device')).toBeVisible();
  await button(page, 'Unsent: 20').click();
  const mill = page.getByRole('region', { name: 'C-0001 · Mill' });
  await expect(mill).toContainText(
    /New note.*Answer to “Pressure”Queued1,5 bar.*Answer to “Flue is clear”QueuedFail.*Mark “Service the Mill” as done.*New task/
  );
  await expect(button(page, 'Send all needs a connection')).toBeDisabled();
  await expectAccessible(page);

  await page.goto('/app/');
  await server.restore();
  await expect(page.getByText('8 unsaved drafts')).toBeVisible({ timeout: 20_000 });
  expect(await owner.get('/cases')).toHaveLength(3);
  await button(page, 'Send all').click();

  const newTitles = async () => (await owner.get('/cases?sort=created')).map(({ title }) => title).slice(0, 2);
  await expect.poll(newTitles).toEqual(['Broken lock', 'Loose railing']);
  for (const { caseId, title, read } of jobs) {
    const office = (part) => expect.poll(() => owner.get(`/cases/${caseId}/${part}`), { timeout: 30_000 });
    await office('tasks').toMatchObject([{ status: 'done' }, { title: 'New flue' }]);
    await office('notes').toMatchObject([{ body: `${title}: flue is cracked` }]);
    await office('media').toMatchObject([{ caption: `Crack at the ${title}` }]);
    await expect.poll(read).toMatchObject([{ value: 'fail' }, { value: 1.5 }, { value: null }]);
  }
  await expect(unsentBadge(page)).toBeHidden();
  const desk = await open(owner, { size: 'desk', path: `/cases/${jobs[0].caseId}` });
  await expect(button(desk, /2 of 3 answered.*Flue is clear: Fail/)).toBeVisible();
});

test('an open task follows a colleague, and offers what was typed as a note once it is reassigned @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id, taskId, change } = await caseWithTask(owner, { assigneeMemberId: ben.id });
  const page = await open(ben, { path: `/cases/${id}/task/${taskId}` });
  await field(page, 'Title').fill('Drain the tank');
  await change({ status: 'done', notes: 'Use the long hose' });
  for (const restart of [false, true]) {
    if (restart) await page.reload();
    await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
    await expect(field(page, 'Notes')).toHaveValue('Use the long hose');
    await expect(field(page, 'Title')).toHaveValue('Drain the tank');
  }

  await change({ assigneeMemberId: owner.id });
  await expect(page.getByText('This task has been reassigned to Olivia.')).toBeVisible();
  await expect(button(page, 'Assignee: Olivia')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Drain');
  await button(page, 'Add as a note').click();
  await expect.poll(() => owner.get(`/cases/${id}/notes`)).toMatchObject([{ taskId, body: 'Changes to “Drain”\nTitle: Drain the tank' }]);
});

test('a double tap ticks once, and typing goes on while a note is sent', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id, read } = await caseWithTask(owner, { status: 'in_progress' });
  const page = await open(owner, { path: `/cases/${id}?tab=tasks`, serviceWorkers: 'block' });
  await tick(page, 'Drain').evaluate(async (box) => {
    box.click();
    await Promise.resolve();
    box.click();
  });
  await expect.poll(read).toMatchObject({ status: 'done', version: 2 });

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/notes', (route) => released.then(() => route.continue()));
  await openSection(page, 'Info');
  await field(page, 'New note').fill('First');
  await button(page, 'Add note').click();
  await field(page, 'New note').pressSequentially('Second');
  release();
  await expect(page.getByRole('article').getByRole('button', { name: 'Note actions' })).toBeVisible();
  await expect(field(page, 'New note')).toHaveValue('Second');
  expect([await read(), await owner.get(`/cases/${id}/notes`)]).toMatchObject([{ status: 'done' }, [{ body: 'First' }]]);
});

test('what Send all cannot send stays, says why, and can be settled or moved @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  const { id, read, change } = await caseWithTask(owner);
  const doomed = await owner.post(`/cases/${id}/tasks`, { title: 'Refill' });
  const page = await open(owner, { size: 'desk', path: `/cases/${id}?tab=tasks` });
  await expect(tick(page, 'Drain')).toBeVisible();
  await server.cut();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await tick(page, 'Drain').click();
  await button(page, /^Refill/).click();
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Took 40 litres');
  await button(page, 'Back').click();
  await button(page, 'Keep as a draft').click();
  await change({ status: 'cancelled' });
  await owner.delete(`/tasks/${doomed.id}`);
  await server.restore();
  await button(page, 'Send all').click({ timeout: 20_000 });

  const card = (name) => page.getByRole('group', { name });
  await expect(card('Mark “Drain” as done')).toContainText('It now reads “Cancelled”.');
  await expect(card('Changes to “Refill”')).toContainText('has been deleted');
  await button(page, 'Use mine').click();
  await button(page, 'Add as a note').click();
  await button(page.getByRole('dialog').last(), /Pump room leak/).click();
  await expect(page.getByText('Nothing is waiting to be sent')).toBeVisible();
  expect([await read(), await owner.get(`/cases/${id}/notes`)]).toMatchObject([
    { status: 'done' },
    [{ body: 'Changes to “Refill”\nNotes: Took 40 litres' }],
  ]);
});

test('a draft case shows its template in Unsent @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  await owner.post('/templates', { name: 'Boiler service' });
  const page = await open(owner, { path: '/case-editor' });
  await field(page, 'Title').fill('Flat 4');
  await button(page, /^Template/).click();
  await page.getByRole('radio', { name: /Boiler service/ }).click();
  await server.cut();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep as a draft').click();
  await button(page, /^Unsent/).click();
  await expect(page.getByRole('group', { name: 'New case' })).toContainText('Template: Boiler service');
});

test('a download that hangs does not hold up live updates', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const { id } = await caseWithTask(owner);
  const page = await open(owner, { size: 'desk', path: `/cases/${id}`, serviceWorkers: 'block' });
  await page.route('**/zip-url*', () => {});
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByText('Report and export').click();
  await button(page, 'Download ZIP').click();
  await owner.post('/cases', { title: 'Boiler service' });
  await expect(button(page, /Boiler service/)).toBeVisible();
  await expect(page.getByText('Downloading…')).toBeVisible();
});
