import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeRun } from '@teamcase/domain/activity';
import { arrangeFeed } from '@teamcase/domain/feed';
import { inOrganisation } from '../../src/db/scope.js';
import { createCase } from '../../src/services/cases/cases.js';
import { queueInboxMails } from '../../src/services/notifications/mail.js';
import { visit } from '../handover/pages.js';
import { answer, caseWithChecklist } from '../support/checklists.js';
import { createTeam, readAll, signIn } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';

const server = await startTestServer();
const MINUTE = 60_000;

const inboxOf = (person) => readAll(person, '/inbox?limit=2');
const titlesOf = (...people) => Promise.all(people.map(async (person) => (await inboxOf(person)).map(({ title }) => title)));
const unreadOf = async (person) => (await person.get('/inbox/unread')).count;

async function setUp() {
  const team = await createTeam(server, { ben: 'user', cleo: 'user' });
  const { id: caseId } = await team.owner.post('/cases', { title: 'Pump room leak' });
  const assign = (person, title = 'Close the valve') => team.owner.post(`/cases/${caseId}/tasks`, { title, assigneeMemberId: person?.id });
  const write = (person, body, fields) => person.post(`/cases/${caseId}/notes`, { body, ...fields });
  return { ...team, everyone: [team.owner, team.ben, team.cleo], caseId, assign, write };
}

test('a case that is given to someone tells them once, and is taken back when it moves on', async () => {
  const { owner, ben, cleo, everyone } = await setUp();
  const tasks = ['Drain', 'Refill'].map((title) => ({ title, forOwner: true, dueInDays: null }));
  const { id: templateId } = await owner.post('/templates', { name: 'Service', tasks });
  const given = await owner.post('/cases', { title: 'Boiler', ownerMemberId: ben.id, urgent: true, templateId });
  assert.deepEqual(await titlesOf(...everyone), [[], ['Olivia gave you an urgent case'], []]);
  await owner.patch(`/cases/${given.id}`, { version: 1, ownerMemberId: cleo.id, urgent: false, status: 'in_progress' });
  assert.deepEqual(await titlesOf(...everyone), [
    [],
    ['Olivia changed a case to In progress', 'Olivia assigned you 2 tasks'],
    ['Olivia gave you a case'],
  ]);

  await cleo.patch('/notifications/prefs', { caseGivenToMe: false });
  await owner.post('/cases', { title: 'Lift', ownerMemberId: cleo.id, templateId });
  assert.equal((await inboxOf(cleo))[0].title, 'Olivia assigned you 2 tasks');
});

test('tasks that follow their case join its unread row, which stays for them when the case moves on', async () => {
  const { owner, ben, cleo, caseId, assign } = await setUp();
  const give = async ({ id }) => owner.patch(`/cases/${caseId}`, { version: (await owner.get(`/cases/${caseId}`)).version, ownerMemberId: id });
  const tasks = [await assign(owner, 'Drain'), await assign(owner, 'Refill')].map(({ id, version }) => ({ id, version }));
  await give(ben);
  await owner.post('/tasks/bulk', { tasks, changes: { assigneeMemberId: ben.id } });
  assert.deepEqual(await titlesOf(ben), [['Olivia gave you a case']]);
  await give(cleo);
  await owner.patch(`/tasks/${tasks[0].id}`, { version: 2, assigneeMemberId: cleo.id });
  assert.deepEqual(await titlesOf(ben, cleo), [['Olivia assigned you a task'], ['Olivia gave you a case']]);

  await cleo.post('/inbox/read', { ids: [(await inboxOf(cleo))[0].id] });
  await assign(cleo, 'Oil');
  await give(owner);
  assert.deepEqual(await titlesOf(cleo), [['Olivia assigned you “Oil”', 'Olivia assigned you “Drain”']]);

  // A task that left and came back has a row of its own, and must not get a second.
  await give(cleo);
  const { id } = await assign(cleo, 'Paint');
  await cleo.post('/inbox/read', { ids: [(await inboxOf(cleo))[0].id] });
  for (const [at, holder] of [ben, cleo].entries()) await owner.patch(`/tasks/${id}`, { version: 1 + at, assigneeMemberId: holder.id });
  await give(owner);
  assert.equal((await inboxOf(cleo)).filter(({ taskId }) => taskId === id).length, 1);
});

test("a note reaches those it mentions, the case's owner and the task's holder, each once", async () => {
  const { owner, ben, cleo, everyone, assign, write } = await setUp();
  const task = await assign(ben);
  const note = await write(cleo, '@Ben is it the red one?', { taskId: task.id, mentionedMemberIds: [ben.id, ben.id, cleo.id] });
  await write(cleo, '@Ben is it the red one?', { id: note.id, mentionedMemberIds: [ben.id] });
  assert.deepEqual(await titlesOf(...everyone), [
    ['Cleo added a note to “Close the valve”'],
    ['Cleo mentioned you', 'Olivia assigned you “Close the valve”'],
    [],
  ]);

  await ben.patch('/members/me', { displayName: 'Benedict' });
  const [{ quote, taskId, noteId }] = await inboxOf(ben);
  assert.deepEqual([quote, taskId, noteId], ['@Benedict is it the red one?', task.id, note.id]);

  const edited = await owner.patch(`/notes/${note.id}`, { version: 1, body: '@Ben, @Cleo: the blue one', mentionedMemberIds: [cleo.id] });
  assert.deepEqual([edited.editedBy, edited.mentionedMemberIds.toSorted()], [owner.id, [ben.id, cleo.id].toSorted()]);
  assert.equal(await unreadOf(ben), 2);
  await owner.patch(`/notes/${note.id}`, { version: 2, body: 'The blue one' });
  assert.deepEqual(await titlesOf(ben), [['Olivia assigned you “Close the valve”']]);

  await owner.patch('/notifications/prefs', { mentions: false });
  await write(ben, '@Olivia done', { mentionedMemberIds: [owner.id] });
  assert.equal((await inboxOf(owner))[0].title, 'Benedict added a note');
});

test('a note that waited keeps its mentions through a change of name or a departure, and cannot reach a stranger', async () => {
  const { owner, ben, cleo, write } = await setUp();
  await ben.patch('/members/me', { displayName: 'Benedict' });
  await owner.delete(`/members/${cleo.id}`);
  await write(owner, '@Ben and @Cleo', { mentionedMemberIds: [ben.id, cleo.id], mentionedAs: { [ben.id]: 'Ben' } });
  assert.equal((await inboxOf(ben))[0].quote, '@Benedict and @Cleo');
  const { owner: stranger } = await createTeam(server);
  await assert.rejects(write(owner, 'Hello', { mentionedMemberIds: [stranger.id] }), { status: 400 });
});

test('a shared note shows names as they are now, never an address, and who rewrote it', async () => {
  const { owner, ben, cleo, caseId, write } = await setUp();
  await cleo.patch('/members/me', { displayName: cleo.email });
  const note = await write(ben, `Ask @${cleo.email}`, { mentionedMemberIds: [cleo.id] });
  await owner.patch(`/notes/${note.id}`, { version: 1, body: `${note.body} or @Ben`, mentionedMemberIds: [ben.id], shared: true });
  await ben.patch('/members/me', { displayName: 'Benedict' });
  const { text } = await visit((await owner.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia: false })).url);
  assert.match(text, /Edited by Olivia[^]*Ask @cleo\.\w+ or @Benedict/);
  assert.doesNotMatch(text, /example\.com/);
});

test("a finding reaches the case's owner, and goes when it is corrected", async () => {
  const { owner, ben, everyone } = await setUp();
  const { caseId, items, read } = await caseWithChecklist(owner);
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Inspect', assigneeMemberId: ben.id });
  await answer(ben, await answer(ben, items[1], 3), 4);
  assert.deepEqual((await titlesOf(...everyone))[0], ['Ben recorded a finding: Pressure']);
  assert.equal((await inboxOf(owner))[0].checklistItemId, items[1].id);
  await answer(ben, (await read())[1], 2);
  assert.deepEqual(await titlesOf(owner), [[]]);

  const answers = (await read()).slice(0, 2).map(({ id, version }, at) => ({ id, version, value: ['fail', 9][at] }));
  await ben.post(`/cases/${caseId}/checklist/answers`, { answers });
  assert.deepEqual(await titlesOf(owner), [['Ben recorded 2 findings']]);
});

test('a bulk change is one row, and a completed task reaches whoever asked for it', async () => {
  const { owner, ben, cleo, everyone, caseId, assign } = await setUp();
  const tasks = [await assign(null, 'Drain'), await assign(null, 'Refill')].map(({ id, version }) => ({ id, version }));
  await owner.post('/tasks/bulk', { tasks, changes: { assigneeMemberId: ben.id } });
  const path = `/tasks/${tasks[0].id}`;
  for (const [at, status] of ['done', 'todo', 'done'].entries()) await ben.patch(path, { version: 2 + at, status });
  const mine = await ben.post(`/cases/${caseId}/tasks`, { title: 'Tidy up', assigneeMemberId: ben.id });
  await owner.patch(`/tasks/${mine.id}`, { version: 1, status: 'done' });
  assert.deepEqual(await titlesOf(...everyone), [['Ben completed “Drain”'], ['Olivia assigned you 2 tasks'], []]);

  const moved = await assign(cleo);
  for (const [at, { id }] of [ben, cleo].entries()) await owner.patch(`/tasks/${moved.id}`, { version: 1 + at, assigneeMemberId: id });
  assert.deepEqual([await unreadOf(ben), await unreadOf(cleo)], [1, 1]);
});

test('a bulk change that is undone leaves no row, and one that is partly undone counts what is left', async () => {
  const { owner, ben, cleo, assign } = await setUp();
  const other = await owner.post('/cases', { title: 'Lift' });
  let tasks = [await assign(), await assign(), await owner.post(`/cases/${other.id}/tasks`, { title: 'Oil' })];
  async function change(person, changes, count = tasks.length) {
    const { updated } = await person.post('/tasks/bulk', { tasks: tasks.slice(0, count).map(({ id, version }) => ({ id, version })), changes });
    tasks = [...updated, ...tasks.slice(count)];
  }
  await change(owner, { assigneeMemberId: ben.id });
  await change(owner, { assigneeMemberId: cleo.id }, 2);
  assert.deepEqual(await titlesOf(ben, cleo), [['Olivia assigned you a task'], ['Olivia assigned you 2 tasks']]);
  await change(owner, { assigneeMemberId: null });
  assert.deepEqual(await titlesOf(ben, cleo), [[], []]);

  await change(owner, { assigneeMemberId: ben.id });
  for (const status of ['done', 'todo', 'done']) await change(ben, { status });
  assert.deepEqual(await titlesOf(owner), [['Ben completed 3 tasks']]);
});

test('a row for several tasks goes when they are all taken away at the same moment', async () => {
  const { owner, ben } = await setUp();
  const cases = await Promise.all(['Lift', 'Roof'].map((title) => owner.post('/cases', { title })));
  let tasks = await Promise.all(cases.map(({ id }) => owner.post(`/cases/${id}/tasks`, { title: 'Check' })));
  for (let round = 0; round < 10; round += 1) {
    const changes = { assigneeMemberId: ben.id };
    const { updated } = await owner.post('/tasks/bulk', { tasks: tasks.map(({ id, version }) => ({ id, version })), changes });
    tasks = await Promise.all(updated.map(({ id, version }) => owner.patch(`/tasks/${id}`, { assigneeMemberId: null, version })));
    assert.deepEqual(await titlesOf(ben), [[]]);
  }
});

test("what is read is read on all of a person's devices and for nobody else, and rows last 30 days", async () => {
  const { ben, cleo, assign } = await setUp();
  for (const person of [ben, ben, ben, cleo]) await assign(person);
  const [newest, middle] = await inboxOf(ben);
  assert.deepEqual(await cleo.post('/inbox/read', { ids: [newest.id] }), { count: 1 });
  assert.deepEqual(await ben.post('/inbox/read', { until: middle.createdAt }), { count: 1 });
  const laptop = await signIn(server, ben.email);
  assert.deepEqual(
    (await inboxOf(laptop)).map(({ readAt }) => readAt !== null),
    [false, true, true]
  );
  assert.deepEqual(await laptop.post('/inbox/read', { ids: [newest.id] }), { count: 0 });

  for (const [days, rows] of [
    [29, 1],
    [2, 0],
  ]) {
    server.moveClock(days * 24 * 60 * MINUTE);
    const later = await signIn(server, cleo.email);
    assert.deepEqual([(await inboxOf(later)).length, await unreadOf(later)], [rows, rows]);
  }
});

test('unread work and mentions go out as one mail after 10 minutes, without what was read, finished, deleted or switched off', async () => {
  const { owner, ben, cleo, everyone, caseId, assign, write } = await setUp();
  const mailsTo = ({ email }) => server.mails.filter(({ to, subject }) => to === email && /waiting/.test(subject));
  await cleo.patch('/notifications/prefs', { mail: false });
  await assign(ben, 'Read');
  await ben.post('/inbox/read', { ids: [(await inboxOf(ben))[0].id] });
  const [open, done, deleted] = [await assign(ben), await assign(ben), await assign(ben), await assign(cleo)];
  await ben.patch(`/tasks/${done.id}`, { version: 1, status: 'done' });
  await owner.delete(`/tasks/${deleted.id}`);

  server.moveClock(9 * MINUTE);
  await queueInboxMails();
  const note = await write(owner, '@Ben the code is 4711', { mentionedMemberIds: [ben.id] });
  server.moveClock(MINUTE);
  await Promise.all([queueInboxMails(), queueInboxMails()]);
  const { text } = await server.waitForMail(ben.email, /waiting/);
  assert.deepEqual(text.split('\n\n').slice(1, -1), [
    `C-0001: Olivia assigned you a task\n${server.url}/app/cases/${caseId}/tasks/${open.id}`,
    `C-0001: Olivia mentioned you in a note\n${server.url}/app/cases/${caseId}?noteId=${note.id}`,
  ]);

  await ben.patch(`/tasks/${open.id}`, { version: 1, assigneeMemberId: owner.id });
  server.moveClock(11 * MINUTE);
  await server.waitForMail(owner.email, /waiting/);
  assert.deepEqual(
    everyone.map((person) => mailsTo(person).length),
    [1, 1, 0]
  );
});

test('a row for several tasks is mailed only for those left to do', async () => {
  const { owner, ben, caseId, assign } = await setUp();
  async function assignTwo() {
    const tasks = [await assign(), await assign()].map(({ id, version }) => ({ id, version }));
    await owner.post('/tasks/bulk', { tasks, changes: { assigneeMemberId: ben.id } });
    await ben.patch(`/tasks/${tasks[0].id}`, { version: 2, status: 'done' });
    return tasks[1];
  }
  await owner.delete(`/tasks/${(await assignTwo()).id}`);
  await assignTwo();
  server.moveClock(11 * MINUTE);
  await queueInboxMails();
  const { text } = await server.waitForMail(ben.email, /waiting/);
  assert.deepEqual(text.split('\n\n').slice(1, -1), [`C-0001: Olivia assigned you a task\n${server.url}/app/cases/${caseId}`]);
});

test('the feed spans cases, folds runs and filters by person; an import stays out, and a schedule is nobody', async () => {
  const { owner, ben, caseId, assign } = await setUp();
  await assign(ben);
  for (const name of ['a.txt', 'b.txt', 'c.txt']) await upload(ben, caseId, name, Buffer.from(name));
  const member = await owner.get('/members').then((members) => members.find(({ id }) => id === owner.id));
  const create = (via, title, ownerMemberId) => inOrganisation(member.orgId, () => createCase({ ...member, via }, { title, ownerMemberId }));
  await create('import', 'Old job', ben.id);
  await create('schedule', 'Yearly service', owner.id);
  assert.deepEqual(await titlesOf(owner, ben), [['A schedule gave you a case'], ['Olivia assigned you “Close the valve”']]);

  const nameOf = (id) => (id === ben.id ? 'Ben' : 'Olivia');
  const told = async (query) =>
    arrangeFeed(await readAll(ben, `/activity?limit=2${query}`), () => 'today')[0].cases.flatMap(({ case: { refCode }, runs }) =>
      runs.map((run) => describeRun(run, nameOf)).map(({ actor, phrase }) => `${refCode} ${actor} ${phrase}`)
    );
  const byOlivia = ['assigned “Close the valve” to Ben', 'added the task “Close the valve”', 'created the case'].map((did) => `C-0001 Olivia ${did}`);
  assert.deepEqual(await told(''), ['C-0003 A schedule created the case', 'C-0001 Ben added 3 files', ...byOlivia]);
  assert.deepEqual(await told(`&member=${owner.id}`), byOlivia);
});

test('no word of a deleted case, task, note or file shows in the inbox or the feed, and a restore brings it back', async () => {
  const { owner, ben, caseId, assign, write } = await setUp();
  const task = await assign(ben, 'Secret task');
  await write(owner, 'Stays', { taskId: task.id });
  const note = await write(owner, 'Secret note', { mentionedMemberIds: [ben.id] });
  const file = await upload(owner, caseId, 'Secret file.txt', Buffer.from('x'));
  const other = await owner.post('/cases', { title: 'Secret case', ownerMemberId: ben.id });
  const seen = async () => {
    const everything = JSON.stringify([await inboxOf(ben), await ben.get('/notifications'), await readAll(ben, '/activity?limit=3')]);
    return [new Set(everything.match(/Secret \w+/g)).size, await unreadOf(ben)];
  };
  assert.deepEqual(await seen(), [4, 4]);

  for (const path of [`/tasks/${task.id}`, `/notes/${note.id}`, `/media/${file.id}`, `/cases/${other.id}`]) await owner.delete(path);
  assert.deepEqual([await seen(), await titlesOf(ben)], [[0, 1], [['Olivia added a note']]]);
  for (const { id } of await readAll(owner, '/trash')) await owner.post(`/trash/${id}/restore`);
  assert.deepEqual(await seen(), [4, 4]);

  await owner.delete(`/tasks/${task.id}`);
  await owner.delete(`/notes/${note.id}`);
  for (const { id } of await readAll(owner, '/trash')) await owner.delete(`/trash/${id}`);
  assert.deepEqual(await seen(), [2, 2]);
});
