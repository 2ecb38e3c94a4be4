import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { describeActivity } from '@teamcase/domain/activity';
import { addMember, createTeam, newEmail, readAll, send, signIn } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const DAY = 24 * 3600_000;

const invite = (person, email = newEmail(), role = 'user') => person.post('/invites', { email, role });
const accept = (person, { id }) => person.post(`/invites/${id}/accept`, { displayName: 'Sam' });
const rolesIn = async (person) =>
  Object.fromEntries((await person.get('/members')).filter(({ active }) => active).map(({ displayName, role }) => [displayName, role]));
const statuses = (replies) => replies.map(({ status }) => status).sort();

describe('invites', () => {
  test('an invite is mailed, matches the address however it was typed, and gives its role', async () => {
    const { owner } = await createTeam(server, {}, { name: 'North\nCrew' });
    const sam = await signIn(server);
    const sent = await invite(owner, `  ${sam.email.toUpperCase()} `, 'admin');
    assert.equal(Date.parse(sent.expiresAt) - Date.parse(sent.createdAt), 7 * DAY);
    const mail = await server.waitForMail(sam.email, /invited/);
    assert.match(mail.text, /^Olivia invited you to North Crew as an admin/);
    assert.ok(mail.text.includes(`${server.url}/app/invites`));
    assert.deepEqual(await owner.get('/invites'), [sent]);

    await assert.rejects(accept(await signIn(server), sent), { status: 404 });
    const member = await accept(sam, sent);
    assert.equal(member.role, 'admin');
    assert.deepEqual(await accept(sam, sent), member);
    assert.deepEqual([await owner.get('/invites'), (await sam.get('/me')).invites], [[], []]);
    await assert.rejects(invite(owner, sam.email), { code: 'already_member' });
    await assert.rejects(owner.delete(`/invites/${sent.id}`), { status: 422, message: /already accepted/ });
  });

  test('a repeated request makes one invite, and an address has one at a time', async () => {
    const { owner } = await createTeam(server);
    const body = { id: randomUUID(), email: newEmail(), role: 'user' };
    const [first, repeat] = await Promise.all([owner.post('/invites', body), owner.post('/invites', body)]);
    assert.deepEqual(repeat, first);
    const email = newEmail();
    const replies = await Promise.all([1, 2, 3].map(() => owner.request('POST', '/invites', { email, role: 'user' })));
    assert.deepEqual(statuses(replies), [201, 422, 422]);
    assert.equal((await owner.get('/invites')).length, 2);
    await server.waitForMail(email, /invited/);
    assert.equal(server.mails.filter(({ to }) => to === body.email).length, 1);
  });

  test('a declined or cancelled invite cannot be accepted, and can be followed by a new one', async () => {
    const { owner } = await createTeam(server);
    const sam = await signIn(server);
    const declined = await invite(owner, sam.email);
    await sam.post(`/invites/${declined.id}/decline`);
    await assert.rejects(accept(sam, declined), { status: 422, message: /declined/ });
    const cancelled = await invite(owner, sam.email);
    await owner.delete(`/invites/${cancelled.id}`);
    await assert.rejects(accept(sam, cancelled), { status: 422, message: /cancelled/ });
    await assert.rejects(owner.post(`/invites/${cancelled.id}/resend`), { status: 422 });
    assert.equal((await accept(sam, await invite(owner, sam.email))).active, true);
  });

  test('an invite expires after 7 days, and resending or inviting again renews it', async () => {
    const { owner } = await createTeam(server);
    const [sam, tom] = [await signIn(server), await signIn(server)];
    const toSam = await invite(owner, sam.email);
    await invite(owner, tom.email);
    server.moveClock(7 * DAY - 60_000);
    assert.equal((await sam.get('/me')).invites.length, 1);
    server.moveClock(60_000);
    assert.deepEqual((await sam.get('/me')).invites, []);
    await assert.rejects(accept(sam, toSam), { status: 422, message: /expired/ });
    assert.equal((await owner.get('/invites'))[0].status, 'expired');

    await accept(sam, await owner.post(`/invites/${toSam.id}/resend`));
    await accept(tom, await invite(owner, tom.email));
    assert.deepEqual(await owner.get('/invites'), []);
  });

  test('only the owner handles invites for admins', async () => {
    const { owner, ada } = await createTeam(server, { ada: 'admin' });
    const { id } = await invite(owner, newEmail(), 'admin');
    await assert.rejects(invite(ada, newEmail(), 'admin'), { status: 403 });
    await assert.rejects(ada.post(`/invites/${id}/resend`), { status: 403 });
    await assert.rejects(ada.delete(`/invites/${id}`), { status: 403 });
  });

  test('invites end with the right to send them', async () => {
    const { owner, ada, ben, cleo } = await createTeam(server, { ada: 'admin', ben: 'admin', cleo: 'user' });
    await Promise.all([invite(ada), invite(ben), invite(owner, newEmail(), 'admin')]);
    const lasting = await invite(owner);
    await owner.patch(`/members/${ada.id}`, { role: 'user' });
    await owner.delete(`/members/${ben.id}`);
    await owner.patch(`/members/${cleo.id}`, { role: 'owner' });
    assert.deepEqual(await cleo.get('/invites'), [lasting]);
  });

  test('a person can send only so many invitation mails a day, to one address and in all', async () => {
    const { owner } = await createTeam(server);
    const { id } = await invite(owner);
    for (let resent = 0; resent < 4; resent += 1) await owner.post(`/invites/${id}/resend`);
    const { status, headers } = await owner.request('POST', `/invites/${id}/resend`);
    assert.equal(status, 429);
    assert.ok(Number(headers.get('Retry-After')) > 86_000);

    const second = await owner.post('/organisations', { name: 'Second', displayName: 'Olivia', timeZone: 'UTC' });
    for (let count = 0; count < 194; count += 1) await owner.post('/invites', { email: newEmail(), role: 'user' }, { 'X-Member-Id': second.id });
    await invite(owner);
    await assert.rejects(invite(owner), { status: 429, code: 'too_many_invites' });
    assert.equal((await owner.get('/invites')).length, 2);
    server.moveClock(DAY);
    await invite(owner);
  });
});

describe('roles', () => {
  test('the owner can be neither demoted nor removed, and is told why', async () => {
    const { owner, ada } = await createTeam(server, { ada: 'admin' });
    const refusal = { status: 422, message: /Transfer ownership/ };
    for (const person of [owner, ada]) {
      await assert.rejects(person.patch(`/members/${owner.id}`, { role: 'admin' }), refusal);
      await assert.rejects(person.delete(`/members/${owner.id}`), refusal);
    }
    await assert.rejects(ada.patch(`/members/${ada.id}`, { role: 'owner' }), { status: 403 });
    assert.deepEqual(await rolesIn(owner), { Olivia: 'owner', Ada: 'admin' });
  });

  test('a transfer swaps the owner in one step', async () => {
    const { owner, ben } = await createTeam(server, { ben: 'user' });
    await owner.patch(`/members/${ben.id}`, { role: 'owner' });
    assert.deepEqual(await rolesIn(ben), { Olivia: 'admin', Ben: 'owner' });
    assert.equal((await ben.get('/me')).memberships[0].organisation.ownerId, ben.id);
    await assert.rejects(owner.patch('/organisation', { name: 'Mine again' }), { status: 403 });
    await owner.delete(`/members/${owner.id}`);
    assert.deepEqual(await rolesIn(ben), { Ben: 'owner' });
  });

  test('simultaneous transfers and departures leave exactly one owner', async () => {
    const { owner, ada, ben } = await createTeam(server, { ada: 'admin', ben: 'user' });
    const transfer = (from, to) => from.request('PATCH', `/members/${to.id}`, { role: 'owner' });
    assert.deepEqual(statuses(await Promise.all([transfer(owner, ada), transfer(owner, ben)])), [200, 403]);

    const [heir, other] = (await rolesIn(owner)).Ada === 'owner' ? [ada, ben] : [ben, ada];
    const replies = await Promise.all([transfer(heir, other), other.request('DELETE', `/members/${other.id}`)]);
    assert.equal(replies.filter(({ status }) => status === 200).length, 1);
    const owners = (await owner.get('/members')).filter(({ role }) => role === 'owner');
    assert.deepEqual(
      owners.map(({ id, active }) => [id, active]),
      [[(await owner.get('/me')).memberships[0].organisation.ownerId, true]]
    );
  });

  test('names and the time zone can be changed', async () => {
    const { owner, ben } = await createTeam(server, { ben: 'user' });
    await ben.patch('/members/me', { displayName: ' Benoît ', role: 'admin' });
    await owner.patch('/organisation', { timeZone: 'Pacific/Auckland' });
    await owner.patch('/organisation', { name: 'South Crew' });
    await assert.rejects(owner.patch('/organisation', { timeZone: 'Mars/Olympus' }), { status: 400 });
    const [{ displayName, role, organisation }] = (await ben.get('/me')).memberships;
    assert.deepEqual([displayName, role, organisation.name, organisation.timeZone], ['Benoît', 'user', 'South Crew', 'Pacific/Auckland']);
  });
});

describe('removal', () => {
  const addTask = (person, { id }, fields) => person.post(`/cases/${id}/tasks`, { title: 'Check the seal', ...fields });

  test('the twelve tasks of a removed member are handed over in one step', async () => {
    const { owner, ben, cleo } = await createTeam(server, { ben: 'user', cleo: 'user' });
    const [own, foreign] = [await ben.post('/cases', { title: 'Roof' }), await owner.post('/cases', { title: 'Boiler' })];
    for (let index = 0; index < 12; index += 1) await addTask(owner, index % 2 ? own : foreign, { assigneeMemberId: ben.id });
    const done = await addTask(owner, own, { assigneeMemberId: ben.id, status: 'done' });
    assert.deepEqual(await owner.get(`/members/${ben.id}/open-work`), { cases: 1, tasks: 12 });

    assert.deepEqual(await owner.delete(`/members/${ben.id}?reassignTo=${cleo.id}`), { cases: 1, tasks: 12 });
    assert.equal((await readAll(cleo, '/tasks?assignee=me')).length, 12);
    assert.equal((await owner.get(`/tasks/${done.id}`)).assigneeMemberId, ben.id);
    const after = await owner.get(`/cases/${own.id}`);
    assert.deepEqual([after.ownerMemberId, after.createdBy, after.openAssigneeMemberIds], [cleo.id, ben.id, [cleo.id]]);
    const names = { [owner.id]: 'Olivia', [cleo.id]: 'Cleo' };
    const logged = (await owner.get(`/cases/${own.id}/activity?limit=7`)).map((entry) => describeActivity(entry, (id) => names[id]));
    assert.deepEqual(
      logged.map(({ actor, phrase }) => `${actor} ${phrase}`),
      [...Array(6).fill('Olivia assigned “Check the seal” to Cleo'), 'Olivia handed the case to Cleo']
    );
    await assert.rejects(owner.patch(`/cases/${own.id}`, { version: 1, title: 'Stale' }), { status: 409 });
    assert.ok((await readAll(cleo, '/tasks?assignee=me')).every(({ version }) => version === 2));
    assert.deepEqual(
      (await cleo.get('/notifications')).map(({ title }) => title),
      ['Ben’s open work is now yours']
    );
    await assert.rejects(ben.get('/cases'), { code: 'membership_ended' });
  });

  test('unfinished work in archived cases is handed over too, and closed cases keep their owner', async () => {
    const { owner, ben } = await createTeam(server, { ben: 'user' });
    const [paused, finished] = [await ben.post('/cases', { title: 'Paused' }), await ben.post('/cases', { title: 'Finished', status: 'closed' })];
    const task = await addTask(ben, paused, { assigneeMemberId: ben.id });
    for (const { id } of [paused, finished]) await ben.patch(`/cases/${id}`, { version: 1, status: 'archived' });

    assert.deepEqual(await ben.delete(`/members/${ben.id}`), { cases: 1, tasks: 1 });
    assert.deepEqual(await owner.get('/tasks?assignee=me'), []);
    const restored = await Promise.all([paused, finished].map(({ id }) => owner.post(`/cases/${id}/restore`)));
    assert.deepEqual(
      restored.map(({ status, ownerMemberId }) => `${status} ${ownerMemberId}`),
      [`open ${owner.id}`, `closed ${ben.id}`]
    );
    assert.equal((await owner.get('/tasks?assignee=me'))[0].id, task.id);
  });

  test("a leaver's share links end, and a new invite brings back the same member", async () => {
    const { owner, ben } = await createTeam(server, { ben: 'admin' });
    const { id } = await ben.post('/cases', { title: 'Roof' });
    const { url } = await ben.post(`/cases/${id}/share-links`, { lifetime: '7d', includeMedia: false });
    await owner.delete(`/members/${ben.id}`);
    assert.match(String((await send(server, 'GET', url)).body), /no longer available/);
    assert.equal((await owner.get(`/cases/${id}`)).ownerMemberId, owner.id);
    await assert.rejects(owner.patch(`/members/${ben.id}`, { role: 'owner' }), { status: 404 });

    const returned = await accept(ben, await invite(owner, ben.email));
    assert.deepEqual([returned.id, returned.role, returned.active], [ben.id, 'user', true]);
  });

  test('work goes only to someone who stays in the team', async () => {
    const { owner, ben, cleo } = await createTeam(server, { ben: 'user', cleo: 'user' });
    await owner.delete(`/members/${cleo.id}`);
    for (const receiver of [ben, cleo, (await createTeam(server)).owner]) {
      await assert.rejects(owner.delete(`/members/${ben.id}?reassignTo=${receiver.id}`), { status: 400 });
    }
    assert.deepEqual(await rolesIn(ben), { Olivia: 'owner', Ben: 'user' });
  });

  test('no open task stays with someone who is removed while being given work', async () => {
    const { owner } = await createTeam(server);
    const [ben, cleo] = [await addMember(server, owner, 'Ben'), await addMember(server, owner, 'Cleo')];
    const cases = await Promise.all(['Roof', 'Boiler', 'Lift'].map((title) => owner.post('/cases', { title })));
    const give = (person) => cases.map(({ id }) => owner.request('POST', `/cases/${id}/tasks`, { title: 'Late', assigneeMemberId: person.id }));
    const remove = (person, receiver) => owner.request('DELETE', `/members/${person.id}?reassignTo=${receiver.id}`);
    await Promise.all([...give(ben), ...give(cleo)]);

    const replies = await Promise.all([...give(ben), remove(ben, cleo), remove(cleo, ben), ...give(ben), ...give(cleo)]);
    assert.ok(replies.every(({ status }) => status < 500));
    const staying = (await owner.get('/members')).filter(({ active }) => active).map(({ id }) => id);
    assert.equal(staying.length, 2);
    assert.ok((await readAll(owner, '/tasks')).every(({ assigneeMemberId }) => staying.includes(assigneeMemberId)));
  });
});
