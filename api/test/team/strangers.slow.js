import assert from 'node:assert/strict';
import { test } from 'node:test';
import { config, loadConfig } from '../../src/config.js';
import { inOrganisation } from '../../src/db/scope.js';
import { ImportPart } from '../../src/models/import.js';
import { queueInboxMails } from '../../src/services/notifications/mail.js';
import { locatedVideo } from '../media/samples.js';
import { caseWithChecklist } from '../support/checklists.js';
import { uploadSheet } from '../support/imports.js';
import { createTeam, newEmail, send, signIn } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';
import { prepared, startUpload, upload } from '../support/uploads.js';

const server = await startTestServer({ SIGN_UP: 'invited' });
const MB = 1024 * 1024;

const found = (person, fields) => person.post('/organisations', { name: 'Crew', displayName: 'Sam', timeZone: 'UTC', ...fields });
const invite = (person, headers) => person.post('/invites', { email: newEmail(), role: 'user' }, headers);
const isInviteOnly = async () => (await send(server, 'GET', '/auth/sign-up')).body.data.inviteOnly;

/** As a restart with these settings would. */
function configure(variables) {
  const { signUp, organisationsPerPerson, organisationStorageMb, organisationMailsPerDay } = loadConfig(variables);
  Object.assign(config, { signUp, organisationsPerPerson, organisationStorageMb, organisationMailsPerDay });
}

test('an invite-only server is founded once, and after that only by owners, even when its last organisation has gone', async () => {
  assert.equal(await isInviteOnly(), false);
  const rivals = [await signIn(server), await signIn(server)];
  const outcomes = await Promise.allSettled(rivals.map((person) => found(person)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['invite_only', undefined]);
  const [owner, stranger] = outcomes[0].value ? rivals : rivals.reverse();
  assert.equal(await isInviteOnly(), true);
  assert.match((await stranger.get('/me/founding')).refusal.message, /invite-only/);

  const { id } = await owner.post('/invites', { email: stranger.email, role: 'admin' });
  await stranger.post(`/invites/${id}/accept`, { displayName: 'Ada' });
  await assert.rejects(found(stranger), { status: 403, code: 'invite_only' });
  assert.deepEqual(await owner.get('/me/founding'), { refusal: null });

  const second = await found(owner, { name: 'Second' });
  await owner.post('/organisation/delete', { name: 'Second' }, { 'X-Member-Id': second.id });
  await owner.post('/organisation/delete', { name: 'Crew' });
  await assert.rejects(found(stranger), { code: 'invite_only' });
  await found(owner);
});

test('a list lets its addresses and domains found, and no look-alike', async () => {
  configure({ SIGN_UP: 'Ada@example.com, @example.org' });
  for (const email of ['ada@example.com', 'ben@example.org']) await found(await signIn(server, email));
  for (const email of ['nada@example.com', 'ben@badexample.org', 'ben@example.org.example.com']) {
    await assert.rejects(found(await signIn(server, email)), { code: 'invite_only' }, email);
  }
});

test('one person owns only so many organisations, however fast they ask', async () => {
  configure({ SIGN_UP: 'open' });
  assert.equal(await isInviteOnly(), false);
  const person = await signIn(server);
  const outcomes = await Promise.allSettled(Array.from({ length: 13 }, () => found(person)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).filter(Boolean), Array(3).fill('too_many_organisations'));
  const { memberships } = await person.get('/me');
  assert.equal(memberships.length, 10);
  assert.deepEqual(await found(person, { id: memberships[0].orgId }), memberships[0], 'a repeat is no new organisation');
});

test('an organisation stores only so much, counting what is announced and the room that tiny files take', async () => {
  configure({ SIGN_UP: 'open', ORGANISATION_STORAGE_MB: '1' });
  const [{ owner }, neighbour] = [await createTeam(server), await createTeam(server)];
  const newCase = async (person) => (await person.post('/cases', { title: 'Leak' })).id;
  const announce = async (person, size) => startUpload(person, await newCase(person), 'a.txt', { length: size });
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => announce(owner, MB * 0.375)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.status).sort(), [413, undefined, undefined]);
  await announce(neighbour.owner, MB);

  const caseId = await newCase(owner);
  const tiny = () => upload(owner, caseId, 'b.txt', Buffer.from('b'));
  for (let count = 0; count < 4; count += 1) await tiny();
  await assert.rejects(tiny(), { code: 'storage_full', message: /1 MB/ });
  await owner.delete(`/media/${outcomes.find(({ value }) => value).value.id}`);
  await tiny();
});

test("a video's copy for clients takes room as well", async () => {
  configure({ SIGN_UP: 'open', ORGANISATION_STORAGE_MB: '1' });
  const { owner } = await createTeam(server);
  const { id: caseId } = await owner.post('/cases', { title: 'Leak' });
  await prepared(owner, await upload(owner, caseId, 'clip.mp4', await locatedVideo('mp4', { frameBytes: 300_000, filmedAt: 0 })));
  await assert.rejects(startUpload(owner, caseId, 'a.txt', { length: 600_000 }), { code: 'storage_full' });
  await startUpload(owner, caseId, 'a.txt', { length: 300_000 });
});

test('text counts too, and a full organisation can still read, delete and leave', async () => {
  configure({ SIGN_UP: 'open', ORGANISATION_STORAGE_MB: '1' });
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Leak' });
  const addNote = () => owner.request('POST', `/cases/${id}/notes`, { body: '😀'.repeat(5000) });
  let added = 0;
  while (added < 70 && (await addNote()).status === 201) added += 1;
  assert.ok(added > 20 && added < 60, `${added} notes of 20 kB`);
  await assert.rejects(owner.patch(`/cases/${id}`, { version: 1, title: 'More' }), { code: 'storage_full' });
  assert.equal((await owner.get('/cases')).length, 1);
  await owner.delete(`/cases/${id}`);
  await owner.post('/organisation/delete', { name: 'North Crew' });
});

test('copies of a template count, and a full organisation stores nothing in bulk or by import', async () => {
  configure({ SIGN_UP: 'open', ORGANISATION_STORAGE_MB: '1' });
  const { owner } = await createTeam(server);
  const options = Array.from({ length: 30 }, (_, index) => `${index} ${'語'.repeat(60)}`);
  const questions = Array.from({ length: 40 }, (_, index) => ({ label: `Question ${index}`, type: 'choice', options }));
  const draft = await uploadSheet(owner, 'Title\nLeak');
  const { caseId, template, items } = await caseWithChecklist(owner, questions);
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Look' });

  const copy = () => owner.request('POST', '/cases', { title: 'Again', templateId: template.id });
  let copies = 0;
  while (copies < 8 && (await copy()).status === 201) copies += 1;
  assert.ok(copies > 0 && copies < 5, `${copies} copies of 220 kB`);

  const full = { code: 'storage_full' };
  const answers = [{ id: items[0].id, version: items[0].version, value: options[0] }];
  await assert.rejects(owner.post(`/cases/${caseId}/checklist/answers`, { answers }), full);
  await assert.rejects(owner.post('/tasks/bulk', { tasks: [{ id: task.id, version: task.version }], changes: { status: 'done' } }), full);
  await assert.rejects(owner.post(`/imports/${draft.id}/run`, {}), full);
  assert.equal(await inOrganisation(owner.member.orgId, () => ImportPart.count({ where: { kind: 'cases' } })), 0);
});

test('an organisation sends only so much mail, whoever asks, and chooses no subject', async () => {
  configure({ SIGN_UP: 'open', ORGANISATION_MAILS_PER_DAY: '3' });
  const { owner, ada } = await createTeam(server, { ada: 'admin' }, { name: 'Cheap pills' });
  const [{ email }] = await Promise.all([invite(owner), invite(ada)]);
  assert.doesNotMatch((await server.waitForMail(email)).subject, /pills|Olivia/);
  await assert.rejects(invite(ada), { status: 429, code: 'too_many_mails' });
  assert.equal((await owner.get('/invites')).length, 2);
  server.moveClock(24 * 3600_000);
  await invite(ada);
});

test('mail about unread work that is past its allowance goes out once there is room', async () => {
  configure({ SIGN_UP: 'open' });
  const { owner, ada, ben } = await createTeam(server, { ada: 'user', ben: 'user' });
  server.moveClock(24 * 3600_000);
  configure({ SIGN_UP: 'open', ORGANISATION_MAILS_PER_DAY: '2' });
  for (const { id } of [ada, ben]) {
    await owner.post('/cases', { title: 'Leak', ownerMemberId: id });
    server.moveClock(11 * 60_000);
    await queueInboxMails();
  }
  await server.waitForMail(ada.email, /waiting/);
  await server.waitForMail((await invite(owner)).email);
  assert.ok(!server.mails.some(({ to, subject }) => to === ben.email && /waiting/.test(subject)));
  server.moveClock(24 * 3600_000);
  assert.match((await server.waitForMail(ben.email, /waiting/)).text, /C-0002/);
});

test('deleting the organisation and the account does not renew an allowance of mail', async () => {
  configure({ SIGN_UP: 'open' });
  const { owner } = await createTeam(server);
  const { id, email } = await invite(owner);
  for (let resent = 0; resent < 4; resent += 1) await owner.post(`/invites/${id}/resend`);
  await owner.post('/organisation/delete', { name: 'North Crew' });
  await owner.post('/me/delete', { email: owner.email });
  const again = await signIn(server, owner.email);
  await found(again);
  await assert.rejects(again.post('/invites', { email, role: 'user' }), { code: 'too_many_invites_to_address' });
});
