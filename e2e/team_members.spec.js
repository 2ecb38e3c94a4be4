import { newEmail, signIn } from '../api/test/support/people.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const dialog = (page) => page.getByRole('dialog');

async function choose(page, row, action) {
  await button(page, row).click();
  await button(dialog(page), action).click();
}

test('Acceptance check 11: Last admin guard', async ({ createTeam, open }) => {
  const { owner } = await createTeam();
  const page = await open(owner, { path: '/team' });
  await choose(page, /^Olivia/, 'Change role');
  await page.getByRole('radio', { name: 'User' }).click();
  await button(page, 'Save role').click();
  await expect(page.getByRole('alert')).toHaveText(/The owner cannot be demoted.*Transfer ownership/);
  await expectAccessible(page);
  await button(page, 'Cancel').click();

  await choose(page, /^Olivia \(you\) Owner/, 'Leave organisation');
  await expect(dialog(page)).toContainText('The owner cannot leave');
  expect((await owner.get('/members'))[0].role).toBe('owner');
});

test('an invite is sent, resent and cancelled, and another is accepted from its mail @long', async ({ createTeam, open, server }) => {
  const { owner } = await createTeam();
  const sam = await signIn(server, newEmail('sam'));
  const page = await open(owner, { path: '/team' });
  await button(page, 'Invite').click();
  await page.getByLabel('E-mail').fill(owner.email);
  await button(page, 'Send invite').click();
  await expect(page.getByRole('alert')).toHaveText(/already in the team/);
  await page.getByLabel('E-mail').fill(` ${sam.email.toUpperCase()}`);
  await page.getByRole('radio', { name: 'Admin' }).click();
  await expectAccessible(page);
  await button(page, 'Send invite').click();
  await expect(button(page, new RegExp(`^${sam.email} Admin`))).toBeVisible();

  const { email } = await owner.post('/invites', { email: newEmail('tom'), role: 'user' });
  await choose(page, /^tom/, /^Resend invite/);
  await expect.poll(() => server.mails.filter(({ to }) => to === email).length).toBe(2);
  await expectAccessible(page);
  await choose(page, /^tom/, 'Cancel invite');
  await expect(button(page, /^tom/)).toBeHidden();

  const [link] = /http\S+/.exec((await server.waitForMail(sam.email, /invited/)).text);
  const samsPage = await open(sam, { path: link });
  await button(samsPage, 'Accept').click();
  await samsPage.getByLabel('Your name').fill('Sam');
  await button(samsPage, 'Join').click();
  await expect(button(page, /^Sam Admin/)).toBeVisible();
  await expect(button(page, /^sam\./)).toBeHidden();
});

test('removing a member hands their work over and locks their open app out @long', async ({ createTeam, open }) => {
  const { owner, ada, ben, cleo } = await createTeam({ ada: 'admin', ben: 'user', cleo: 'user' });
  const { id } = await ben.post('/cases', { title: 'Pump room leak' });
  await ben.post(`/cases/${id}/tasks`, { title: 'Close the valve', assigneeMemberId: ben.id });
  const bensPage = await open(ben, { path: '/team' });
  await expect(bensPage.getByText(owner.email)).toBeVisible();
  await expect(bensPage.getByRole('button', { name: /^(Invite|Olivia|Ada|Cleo)/ })).toHaveCount(0);

  const page = await open(ada, { path: '/team', size: 'desk' });
  await choose(page, /^Ben User/, 'Remove from team');
  await expect(dialog(page)).toContainText('1 open case and 1 open task');
  await button(page, 'Hand open work to: Ada').click();
  await page.getByRole('radio', { name: 'Cleo' }).click();
  await button(page, 'Remove from team').click();
  await expect(page.getByRole('heading', { name: '3 members' })).toBeVisible();
  await expect(bensPage.getByText('You are no longer a member of North Crew.')).toBeVisible();
  expect(await cleo.get('/tasks?assignee=me')).toHaveLength(1);
});

test('the owner promotes someone, hands over ownership, and can then leave @long', async ({ createTeam, open }) => {
  const { owner, ben } = await createTeam({ ben: 'user' });
  const page = await open(owner, { path: '/team' });
  await choose(page, /^Ben User/, 'Change role');
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Save role').click();
  await choose(page, /^Ben Admin/, 'Transfer ownership');
  await button(page.getByRole('dialog', { name: 'Make Ben the owner?' }), 'Transfer ownership').click();
  await choose(page, /^Olivia \(you\) Admin/, 'Leave organisation');
  await button(page.getByRole('dialog', { name: 'Leave North Crew?' }), 'Leave organisation').click();
  await expect(page.getByText('You are no longer a member of North Crew.')).toBeVisible();
  expect((await ben.get('/members')).filter(({ active }) => active)).toMatchObject([{ id: ben.id, role: 'owner' }]);
});
