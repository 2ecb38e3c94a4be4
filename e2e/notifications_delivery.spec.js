import { addDays, wallClock } from '@teamcase/domain/dates';
import { expect, test } from './support/fixtures.js';
import { button } from './support/locators.js';

// A test cannot click what the system draws, so the page gets a stand-in that records what is posted.
async function allowNotifications(page) {
  await page.context().addInitScript(() => {
    window.posted = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, options) {
        window.posted.push(Object.assign(this, { title, ...options }));
      }
      close() {}
    };
  });
  await page.reload();
}

const assignmentsPosted = (page) => page.evaluate(() => window.posted.map(({ title }) => title).filter((title) => title.includes('assigned')));

test('Acceptance check 6: Task assignment', async ({ createTeam, open }) => {
  const { ada, ben } = await createTeam({ ada: 'admin', ben: 'user' });
  const { id } = await ada.post('/cases', { title: 'Pump room leak' });
  const bensPage = await open(ben, { path: '/tasks' });
  await allowNotifications(bensPage);
  await expect(bensPage.getByText('Nothing to do')).toBeVisible();

  const page = await open(ada, { path: `/cases/${id}/task` });
  await page.getByLabel('Title').fill('Close the valve');
  await button(page, /^Assignee/).click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await page.getByText('Tomorrow', { exact: true }).click();
  await button(page, /^Save/).click();

  await expect(bensPage.getByRole('heading', { name: /^Upcoming/ })).toBeVisible();
  await expect(button(bensPage, /Close the valve/)).toBeVisible();
  expect(await ben.get('/tasks?assignee=me')).toMatchObject([{ dueDate: addDays(wallClock('UTC').date, 1) }]);
  await expect.poll(() => assignmentsPosted(bensPage)).toEqual(['Ada assigned you “Close the valve”']);
  await bensPage.evaluate(() => window.posted[0].onclick());
  await expect(bensPage.getByRole('heading', { name: 'Close the valve' })).toBeVisible();
});

test('a closed app collects what it missed, and no tab or reload shows it twice @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const assign = (title) => owner.post(`/cases/${id}/tasks`, { title, assigneeMemberId: ben.id });
  const first = await open(ben);
  await allowNotifications(first);
  await first.goto('about:blank');
  await assign('Missed');
  await first.goto('/app/');
  await expect.poll(() => assignmentsPosted(first)).toEqual(['Olivia assigned you “Missed”']);

  const second = await first.context().newPage();
  await second.goto('/app/');
  await expect(button(second, /Pump room leak/)).toBeVisible();
  const inBothTabs = async () => [...(await assignmentsPosted(first)), ...(await assignmentsPosted(second))];
  for (const [index, title] of ['Live', 'Last'].entries()) {
    await assign(title);
    await expect.poll(inBothTabs).toHaveLength(index + 2);
  }
  expect(new Set(await inBothTabs()).size).toBe(3);
});

test('without permission the app shows it itself, and of another organisation only the name @long', async ({ createTeam, open }) => {
  const { ben } = await createTeam({ ben: 'user' });
  const { owner } = await createTeam({}, { name: 'South Crew' });
  const invite = await owner.post('/invites', { email: ben.email, role: 'user' });
  const inSouth = await ben.post(`/invites/${invite.id}/accept`, { displayName: 'Ben' });
  const { id } = await owner.post('/cases', { title: 'Roof survey' });
  const page = await open(ben);
  await expect(page.getByText('No cases yet')).toBeVisible();

  await owner.post(`/cases/${id}/tasks`, { title: 'Bring the ladder', assigneeMemberId: inSouth.id });
  await page.reload();
  const notice = page.getByRole('status').filter({ hasText: 'Something new in South Crew' });
  await expect(notice).toBeVisible();
  await expect(page.getByText(/ladder|Roof|Olivia/)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, /^Switch organisation/)).toContainText('1 unread');
  await button(notice, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Bring the ladder' })).toBeVisible();
});
