import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashEmail } from '../../src/crypto/masterKey.js';
import { enqueue } from '../../src/db/jobQueue.js';
import { runScript } from '../../src/db/migrate.js';
import { asSystem, inAccounts, inOrganisation } from '../../src/db/scope.js';
import { User } from '../../src/models/accounts.js';
import { Invite } from '../../src/models/invite.js';
import { respellAddresses } from '../../src/services/accounts/addresses.js';
import { fileStore } from '../../src/services/media/files.js';
import { INVITE_MAIL_JOB } from '../../src/services/team/inviteMail.js';
import { eventually } from '../support/eventually.js';
import { createTeam, newEmail, send, signIn } from '../support/people.js';
import { examplesIn } from '../support/routeExamples.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const rowsOf = async (text) => (await asSystem(() => runScript(text))).rows;

/** The tables in which any column holds this text. */
async function tablesHolding(text) {
  const holding = [];
  for (const { name } of await rowsOf('SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema() ORDER BY 1')) {
    if ((await rowsOf(`SELECT FROM ${name} t WHERE t::text LIKE '%${text}%' LIMIT 1`)).length > 0) holding.push(name);
  }
  return holding;
}

async function countFiles(orgId) {
  const keys = [];
  for await (const { key } of fileStore().list(orgId)) keys.push(key);
  return keys.length;
}

test('the owner deletes the organisation by its name: key, rows and files go, and the neighbours keep theirs', async () => {
  const [team, neighbours] = [await createTeam(server, { colleague: 'admin' }), await createTeam(server, { colleague: 'user' })];
  const { owner, colleague } = team;
  const [{ orgId }, { orgId: neighbourId }] = [owner.member, neighbours.owner.member];
  for (const each of [team, neighbours]) await examplesIn(server, each);
  const [{ id: caseId }] = await owner.get('/cases');
  const link = await owner.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia: true });
  await rowsOf(`CREATE TABLE added_later AS SELECT id AS "orgId" FROM organisations`);
  const neighbourTables = await tablesHolding(neighbourId);
  assert.ok((await countFiles(orgId)) > 0);

  await assert.rejects(colleague.post('/organisation/delete', { name: 'North Crew' }), { status: 403 });
  await assert.rejects(owner.post('/organisation/delete', { name: 'North' }), { status: 400, message: /Type the organisation's name/ });
  await owner.post('/organisation/delete', { name: ' north  crew' });

  assert.deepEqual(await tablesHolding(orgId), ['deleted_organisations']);
  assert.deepEqual(
    (await tablesHolding(neighbourId)).filter((name) => neighbourTables.includes(name)),
    neighbourTables
  );
  await eventually(async () => (await countFiles(orgId)) === 0, 'the files to go');
  assert.ok((await countFiles(neighbourId)) > 0);
  assert.equal((await send(server, 'GET', link.url)).status, 404);
  await assert.rejects(colleague.get('/cases'), { code: 'membership_ended' });
  assert.deepEqual((await colleague.get('/me')).memberships, []);
  // A job that was still waiting ends quietly.
  await asSystem(() => enqueue(INVITE_MAIL_JOB, { orgId, inviteId: caseId }));
  await eventually(async () => (await rowsOf(`SELECT FROM pgboss.job WHERE data->>'inviteId' = '${caseId}' AND state = 'completed'`)).length > 0);
  // The removal of the old files would take the new ones.
  await assert.rejects(owner.post('/organisations', { id: orgId, name: 'Again', displayName: 'Olivia', timeZone: 'UTC' }), { code: 'id_in_use' });
});

test('a deleted account leaves its work under a neutral name, in present and former teams, and nothing of the person', async () => {
  const { owner, ben } = await createTeam(server, { ben: 'user' });
  const { owner: former } = await createTeam(server);
  const { id: inviteId } = await former.post('/invites', { email: ben.email, role: 'user' });
  await former.delete(`/members/${(await ben.post(`/invites/${inviteId}/accept`, { displayName: 'Ben' })).id}`);
  await former.post('/invites', { email: ben.email, role: 'user' });
  const { id } = await ben.post('/cases', { title: 'Leak' });
  await ben.post(`/cases/${id}/notes`, { body: 'Valve closed' });
  const link = await ben.post(`/cases/${id}/share-links`, { lifetime: '1h', includeMedia: false });
  const [{ emailHash }] = await rowsOf(`SELECT "emailHash" FROM users WHERE id = '${ben.member.userId}'`);

  await assert.rejects(ben.post('/me/delete', { email: owner.email }), { status: 400 });
  await ben.post('/me/delete', { email: ben.email.toUpperCase() });

  await assert.rejects(ben.get('/me'), { status: 401 });
  assert.deepEqual([await tablesHolding(ben.member.userId), await tablesHolding(emailHash)], [[], []]);
  for (const person of [owner, former]) {
    const { displayName, email, active } = (await person.get('/members'))[1];
    assert.deepEqual([displayName, email, active], ['Former member', '', false]);
  }
  const [note] = await owner.get(`/cases/${id}/notes`);
  assert.deepEqual([note.body, note.createdBy, (await owner.get(`/cases/${id}`)).ownerMemberId], ['Valve closed', ben.id, owner.id]);
  assert.equal((await send(server, 'GET', link.url)).status, 404);
  const { memberships, invites } = await (await signIn(server, ben.email)).get('/me');
  assert.deepEqual([memberships, invites], [[], []]);
});

test('an owner must first hand over or delete their organisation', async () => {
  const { owner, ada } = await createTeam(server, { ada: 'admin' });
  await assert.rejects(owner.post('/me/delete', { email: owner.email }), { status: 422, message: /You own North Crew/ });
  await owner.patch(`/members/${ada.id}`, { role: 'owner' });
  await owner.post('/me/delete', { email: owner.email });
  assert.deepEqual(
    (await ada.get('/members')).map(({ displayName }) => displayName),
    ['Former member', 'Ada']
  );
});

test('accounts and invites that were stored in two spellings of an address become one', async () => {
  const { owner, first, second } = await createTeam(server, { first: 'user', second: 'admin' });
  const { owner: hara } = await createTeam(server, {}, { name: 'South Crew' });
  const { id: caseId } = await first.post('/cases', { title: 'Leak' });
  const invites = [
    await owner.post('/invites', { email: newEmail(), role: 'user' }),
    await owner.post('/invites', { email: newEmail(), role: 'admin' }),
  ];

  // As version 1.0.0 stored them.
  const storeAs = async (table, id, email) => table.update(await table.get(id), { email, emailHash: hashEmail(email) });
  await inAccounts(() => storeAs(User, first.member.userId, 'k@müller.example'));
  await inAccounts(() => storeAs(User, second.member.userId, 'k@xn--mller-kva.example'));
  await inAccounts(() => storeAs(User, hara.member.userId, 'o’hara@example.com'));
  await inOrganisation(owner.member.orgId, () => storeAs(Invite, invites[0].id, "o'hara@example.com"));
  await inOrganisation(owner.member.orgId, () => storeAs(Invite, invites[1].id, 'o’hara@example.com'));
  await rowsOf('UPDATE users SET "spellingChecked" = false; UPDATE invites SET "spellingChecked" = false');
  await respellAddresses();

  const { memberships } = await (await signIn(server, 'k@müller.example')).get('/me');
  assert.deepEqual(
    memberships.map(({ id, role, email }) => [id, role, email]),
    [[second.id, 'admin', 'k@müller.example']]
  );
  assert.equal((await owner.get(`/cases/${caseId}`)).ownerMemberId, second.id);
  await assert.rejects(hara.get('/me'), { status: 401 });
  const account = await (await signIn(server, "o'hara@example.com")).get('/me');
  assert.deepEqual([account.memberships[0].email, account.invites.map(({ id }) => id)], ["o'hara@example.com", [invites[1].id]]);
});
