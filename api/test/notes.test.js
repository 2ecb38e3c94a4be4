import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { caseWithChecklist } from './support/checklists.js';
import { createTeam, readAll } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { owner, ada, ben, cleo } = await createTeam(server, { ada: 'admin', ben: 'user', cleo: 'user' });
const bodies = (notes) => notes.map(({ body }) => body);

/** A case that Cleo owns, and in which Ben has no part. */
async function newCase() {
  const { id } = await cleo.post('/cases', { title: 'Pump room leak' });
  const path = `/cases/${id}/notes`;
  const logged = async () => (await cleo.get(`/cases/${id}/activity`)).map(({ type }) => type).reverse();
  return { id, path, logged, add: (body, fields) => ben.post(path, { body, ...fields }) };
}
const change = (person, { id, version }, changes) => person.patch(`/notes/${id}`, { version, ...changes });

test('any member adds a note, once, and it moves the case but not its version', async () => {
  const { id, path, add, logged } = await newCase();
  const noteId = randomUUID();
  const note = await add(' The key is at reception ', { id: noteId });
  assert.deepEqual([note.body, note.createdBy, note.editedAt, note.pinned, note.shared], ['The key is at reception', ben.id, null, false, false]);
  assert.deepEqual(await add('The key is at reception', { id: noteId }), note);
  assert.deepEqual(await cleo.get(path), [note]);
  assert.deepEqual(await logged(), ['case_created', 'note_added']);
  const record = await cleo.get(`/cases/${id}`);
  assert.deepEqual([record.version, record.updatedAt], [1, note.createdAt]);
  await assert.rejects(add(' '), { status: 400 });
  await assert.rejects(add('x'.repeat(5001)), /at most 5,000/);
});

test('one note is pinned, and it leads the pages', async () => {
  const { path, add } = await newCase();
  const [first, second] = [await add('First'), await add('Second'), await add('Third')];
  await assert.rejects(change(ben, first, { pinned: true }), { status: 403 });
  await change(cleo, first, { pinned: true });
  assert.deepEqual(bodies(await readAll(ben, `${path}?limit=1`)), ['First', 'Third', 'Second']);
  await change(cleo, second, { pinned: true });
  assert.deepEqual(bodies(await readAll(ben, `${path}?limit=2`)), ['Second', 'Third', 'First']);
});

test('its author and admins edit and delete a note, and search follows', async () => {
  const { id, path, add } = await newCase();
  const found = async (q) => (await cleo.get(`/cases?q=${q}`)).map((record) => [record.id, record.matchedIn]);
  const note = await add('Válvula seized');
  assert.deepEqual(await found('valvula'), [[id, ['note']]]);

  await assert.rejects(change(cleo, note, { body: 'Mine now' }), { status: 403 });
  await assert.rejects(cleo.delete(`/notes/${note.id}`), { status: 403 });
  const edited = await change(ben, note, { body: 'Gasket perished' });
  assert.ok(edited.editedAt);
  const stale = await ada.request('PATCH', `/notes/${note.id}`, { version: 1, body: 'Too late' });
  assert.deepEqual([stale.status, stale.body.current], [409, edited]);
  assert.deepEqual([await found('valvula'), await found('gasket')], [[], [[id, ['note']]]]);

  await ada.delete(`/notes/${note.id}`);
  assert.deepEqual([await cleo.get(path), await found('gasket')], [[], []]);
  assert.doesNotMatch(JSON.stringify(await cleo.get(`/cases/${id}/activity`)), /Gasket|seized/);
});

test('a shared note is internal again once anyone but its sharer edits it', async () => {
  const { add, logged } = await newCase();
  let note = await add('Work starts on Monday');
  await assert.rejects(change(ben, note, { shared: true }), { status: 403 });
  assert.equal((await change(cleo, note, { shared: true })).shared, true);
  assert.equal((await change(cleo, note, { pinned: true })).shared, true);

  const read = note;
  note = await change(ben, note, { body: 'They never pay on time' });
  assert.equal(note.shared, false);
  await assert.rejects(change(cleo, read, { shared: true }), { status: 409 });
  assert.deepEqual((await logged()).slice(2), ['note_shared', 'note_pinned', 'note_edited', 'note_unshared']);

  await change(ada, note, { shared: true });
  note = await change(ada, note, { body: 'Work starts on Tuesday' });
  assert.equal(note.shared, true);
  assert.equal((await change(owner, note, { body: 'Work starts later' })).shared, false);
});

test("a task's notes stay in the case when it is deleted, and an archived case takes none", async () => {
  const [{ id, path, add }, other] = [await newCase(), await newCase()];
  const task = await cleo.post(`/cases/${id}/tasks`, { title: 'Close the valve' });
  const note = await add('On the case');
  await add('On the task', { taskId: task.id });
  await assert.rejects(other.add('Elsewhere', { taskId: task.id }), { status: 400 });
  assert.deepEqual(bodies(await ben.get(`${path}?taskId=${task.id}`)), ['On the task']);

  await cleo.delete(`/tasks/${task.id}`);
  assert.deepEqual(
    (await ben.get(path)).map(({ taskId }) => taskId),
    [null, null]
  );
  await cleo.patch(`/cases/${id}`, { version: 1, status: 'archived' });
  await assert.rejects(add('Late'), { status: 422 });
  await assert.rejects(change(ada, note, { body: 'Late' }), { status: 422 });
});

test('a note and an answer keep the time at which they were written, unless it lies ahead', async () => {
  const { add } = await newCase();
  const { items } = await caseWithChecklist(owner);
  const answerAt = (item, writtenAt) =>
    owner.patch(`/checklist-items/${item.id}`, { version: item.version, value: item.value ? null : 'pass', writtenAt });
  const [early, late] = ['2020-07-20T09:30:00+02:00', '2999-01-01T00:00:00Z'];

  const [note, answered] = [await add('Written below ground', { writtenAt: early }), await answerAt(items[0], early)];
  assert.deepEqual([note.writtenAt, answered.writtenAt], Array(2).fill('2020-07-20T07:30:00.000Z'));
  assert.ok(note.createdAt > '2021' && answered.answeredAt > '2021');
  assert.deepEqual([(await add('From a fast clock', { writtenAt: late })).writtenAt, (await answerAt(answered, early)).writtenAt], [null, null]);
  await assert.rejects(add('Undated', { writtenAt: 'yesterday' }), /Time written must be a date and time/);
});

test("a deleted account's name leaves the notes that mention it, in the trash too", async () => {
  const { owner: boss, zelda, ben: stays } = await createTeam(server, { zelda: 'user', ben: 'user' });
  const { id } = await boss.post('/cases', { title: 'Lift' });
  const write = () => boss.post(`/cases/${id}/notes`, { body: 'Ask @Zelda or @Ben', mentionedMemberIds: [zelda.id, stays.id] });
  await write();
  await boss.delete(`/notes/${(await write()).id}`);
  await zelda.post('/me/delete', { email: zelda.email });

  const [entry] = await boss.get('/trash');
  await boss.post(`/trash/${entry.id}/restore`);
  const notes = await boss.get(`/cases/${id}/notes`);
  assert.deepEqual([entry.name, ...bodies(notes)], Array(3).fill('Ask @Former member or @Ben'));
  assert.doesNotMatch(JSON.stringify(notes), /Zelda/);
});
