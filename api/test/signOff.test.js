import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { itemsOf } from '@teamcase/domain/checklists';
import { checklistStatement, tasksStatement } from '@teamcase/domain/signatures';
import { pdf, photo } from './media/samples.js';
import { answer, caseWithChecklist } from './support/checklists.js';
import { createTeam } from './support/people.js';
import { MARKUP, sign, statementOf } from './support/signatures.js';
import { startTestServer } from './support/testServer.js';
import { download, startUpload, upload } from './support/uploads.js';

const server = await startTestServer();
const { owner, ben, cleo } = await createTeam(server, { ben: 'user', cleo: 'user' });
const bytes = await photo();
const SIGNED_OFF = { status: 422, code: 'signed_off' };

const bensChecklist = () => caseWithChecklist(owner, undefined, { ownerMemberId: ben.id });
const states = async (caseId) => (await owner.get(`/cases/${caseId}/signatures`)).map(({ state }) => state);
const activity = async (caseId, wanted) => (await owner.get(`/cases/${caseId}/activity`)).filter(({ type }) => type === wanted);
const reopen = (person, caseId, fields) => person.post(`/cases/${caseId}/signatures/reopen`, { reason: 'Mistyped reading', ...fields });

async function restore({ id }) {
  const [entry] = await owner.get(`/trash?recordId=${id}`);
  await owner.post(`/trash/${entry.id}/restore`);
}

test('any item takes a remark, which leaves its answer alone, is logged and is found', async () => {
  const { caseId, items } = await bensChecklist();
  const passed = await answer(ben, items[0], 'pass');
  const remarked = await owner.patch(`/checklist-items/${passed.id}`, { version: passed.version, remark: ' Sooty elbow ' });
  assert.deepEqual(remarked, { ...passed, remark: 'Sooty elbow', version: passed.version + 1 });
  assert.equal((await answer(ben, remarked, 'fail')).remark, 'Sooty elbow');
  assert.equal((await ben.patch(`/checklist-items/${items[3].id}`, { version: 1, remark: 'Painted over' })).remark, 'Painted over');
  await assert.rejects(ben.patch(`/checklist-items/${passed.id}`, { version: passed.version, remark: 'Other' }), { status: 409 });
  await assert.rejects(ben.patch(`/checklist-items/${items[1].id}`, { version: 1 }), /an answer, a remark or both/);
  assert.equal((await activity(caseId, 'checklist_remarked')).length, 2);
  assert.deepEqual(
    (await owner.get('/cases?q=sooty')).map(({ id }) => id),
    [caseId]
  );
});

test('markup lies beside the photo, and a stale or malformed one is refused', async () => {
  const { caseId } = await bensChecklist();
  const { id, markup } = await upload(ben, caseId, 'crack.jpg', bytes, { markup: MARKUP });
  assert.deepEqual(markup, MARKUP);
  const other = { ...MARKUP, shapes: MARKUP.shapes.slice(1) };
  for (let round = 0; round < 2; round++) await ben.patch(`/media/${id}`, { markup: other, previous: { markup: MARKUP } });
  assert.equal((await activity(caseId, 'media_marked')).length, 1);
  await assert.rejects(ben.patch(`/media/${id}`, { markup: null, previous: { markup: MARKUP } }), { status: 409 });
  await assert.rejects(cleo.patch(`/media/${id}`, { markup: null }), { status: 403 });
  const withShape = (shape) => ben.patch(`/media/${id}`, { markup: { ...MARKUP, shapes: [{ ink: 'red', ...shape }] } });
  await assert.rejects(withShape({ type: 'arrow', points: [1, 2] }), /two points/);
  await assert.rejects(withShape({ type: 'text', points: [1, 2] }), /needs its text/);
  await assert.rejects(withShape({ type: 'line', points: Array(10_002).fill(1) }), /at most 5000 points/);
  const plan = await upload(ben, caseId, 'plan.pdf', await pdf());
  await assert.rejects(ben.patch(`/media/${plan.id}`, { markup: MARKUP }), /Only a photo/);
  await assert.rejects(startUpload(ben, caseId, 'plan.pdf', bytes, { markup: MARKUP }), /Only a photo/);
});

test('nothing changes signed answers, remarks or their photos, until an admin reopens them', async (t) => {
  const { caseId, template, items, read } = await bensChecklist();
  const onFlue = { checklistItemId: items[0].id };
  await ben.patch(`/checklist-items/${items[0].id}`, { version: 1, value: 'fail', remark: 'Cracked' });
  const task = await ben.post(`/cases/${caseId}/tasks`, { title: 'Fix the flue', ...onFlue });
  const folder = await ben.post(`/cases/${caseId}/folders`, { name: 'Before' });
  const crack = await upload(ben, caseId, 'crack.jpg', bytes, { ...onFlue, markup: MARKUP, taskId: task.id, folderId: folder.id });
  const loose = await upload(ben, caseId, 'loose.jpg', bytes);
  const deleted = await upload(ben, caseId, 'deleted.jpg', bytes, onFlue);
  await ben.delete(`/media/${deleted.id}`);
  const unfinished = await startUpload(ben, caseId, 'late.jpg', bytes, onFlue);
  const signature = await sign(ben, caseId);
  assert.equal(signature.state, 'valid');
  const [flue, pressure] = await read();
  const flueAs = (changes) => () => owner.patch(`/checklist-items/${flue.id}`, { version: flue.version, ...changes });
  const crackAs = (changes) => () => owner.patch(`/media/${crack.id}`, changes);
  const archive = async () => owner.patch(`/cases/${caseId}`, { version: (await owner.get(`/cases/${caseId}`)).version, status: 'archived' });

  const refused = {
    'change an answer': flueAs({ value: 'pass' }),
    'clear an answer': flueAs({ value: null }),
    'answer what was left open': () => answer(owner, pressure, 2),
    'change a remark': flueAs({ remark: 'Fine' }),
    'clear a remark': flueAs({ remark: null }),
    'answer in a batch': async () => {
      const result = await owner.post(`/cases/${caseId}/checklist/answers`, { answers: [{ id: flue.id, version: flue.version, value: 'pass' }] });
      throw { status: 422, ...result.refused[0] };
    },
    'remove the checklist': () => owner.delete(`/cases/${caseId}/checklist`),
    'delete a photo': () => owner.delete(`/media/${crack.id}`),
    'change its markup': crackAs({ markup: { ...MARKUP, shapes: MARKUP.shapes.slice(1) } }),
    'remove its markup': crackAs({ markup: null }),
    'change its caption': crackAs({ caption: 'Repaired' }),
  };
  const withoutEffect = {
    'unlink a photo': crackAs({ checklistItemId: null }),
    'link it to another item': crackAs({ checklistItemId: pressure.id }),
    'link another photo': () => owner.patch(`/media/${loose.id}`, onFlue),
    'announce a photo again': () => startUpload(ben, caseId, 'crack.jpg', bytes, { id: crack.id, checklistItemId: pressure.id, markup: null }),
    'send other bytes': async () => {
      await ben.put(`/media/${crack.id}/content`, Buffer.alloc(bytes.length));
      assert.ok(bytes.equals((await download(owner, crack)).body));
    },
    'add a photo': async () => {
      const { checklistItemId, internal } = await upload(ben, caseId, 'new.jpg', bytes, onFlue);
      assert.deepEqual({ checklistItemId, internal }, { checklistItemId: null, internal: true });
    },
    'finish an upload': async () => assert.equal((await ben.put(`/media/${unfinished.id}/content`, bytes)).state, 'ready'),
    'restore a photo from the trash': () => restore(deleted),
    "delete a photo's task": () => owner.delete(`/tasks/${task.id}`),
    "delete a photo's folder": () => owner.delete(`/folders/${folder.id}`),
    'empty the trash': () => owner.delete('/trash'),
    'edit the template': () => owner.patch(`/templates/${template.id}`, { version: template.version, sections: [] }),
    'add another checklist': () =>
      assert.rejects(owner.post(`/cases/${caseId}/checklist`, { templateId: template.id }), { code: 'checklist_exists' }),
    'sign other answers under its id': () => sign(ben, caseId, { id: signature.id, statement: tasksStatement([{ ...task, status: 'done' }]) }),
    'repeat the stored answer': flueAs({ value: 'fail', remark: 'Cracked' }),
    'archive and restore the case': () => archive().then(({ version }) => owner.post(`/cases/${caseId}/restore`, { version })),
    'delete and restore the case': () => owner.delete(`/cases/${caseId}`).then(() => restore({ id: caseId })),
    'reopen as a user': () => assert.rejects(reopen(ben, caseId), { status: 403 }),
    'reopen without a reason': () => assert.rejects(reopen(owner, caseId, { reason: ' ' }), /Reason is required/),
  };
  async function attempt(name, change) {
    await t.test(name, async () => {
      await change();
      assert.deepEqual(await statementOf(owner, caseId), signature.statement);
      assert.deepEqual(await owner.get(`/cases/${caseId}/signatures`), [signature]);
    });
  }
  for (const [name, change] of Object.entries(refused)) await attempt(name, () => assert.rejects(change, SIGNED_OFF));
  for (const [name, change] of Object.entries(withoutEffect)) await attempt(name, change);

  await sign(ben, caseId, { name: 'Ben Ode', role: 'inspector' });
  const [voided] = await reopen(owner, caseId, { signatureId: signature.id });
  assert.deepEqual(voided, { ...signature, state: 'voided', voidedBy: owner.member.id, voidedAt: voided.voidedAt, voidReason: 'Mistyped reading' });
  await flueAs({ value: 'pass' })();
  await sign(ben, caseId);
  // As after a lost reply.
  await reopen(owner, caseId, { signatureId: signature.id });
  assert.deepEqual(await states(caseId), ['voided', 'voided', 'valid']);
  assert.deepEqual(
    (await activity(caseId, 'sign_off_reopened')).map(({ payload }) => payload),
    [{ subject: 'Mistyped reading', count: 2 }]
  );
});

test('a signature for answers that a colleague has changed is kept with them, and locks nothing', async () => {
  const { caseId, items } = await bensChecklist();
  const failed = await answer(ben, items[0], 'fail');
  const statement = await statementOf(ben, caseId);
  const passed = await answer(owner, failed, 'pass');
  await assert.rejects(sign(cleo, caseId), { status: 403 });
  const writtenAt = '2026-07-20T09:30:00.000Z';
  const signature = await sign(ben, caseId, { statement, writtenAt });
  assert.deepEqual([signature.state, signature.statement, signature.signedAt], ['unmatched', statement, writtenAt]);
  await answer(owner, passed, 'na');
  const partial = await statementOf(ben, caseId);
  partial.checklist.items.pop();
  await sign(ben, caseId, { statement: partial });
  assert.deepEqual(await states(caseId), ['unmatched', 'unmatched']);
});

test('a signature that overtakes its answer, photo and markup takes effect with the last of them', async () => {
  const { caseId, items } = await bensChecklist();
  const checklist = await ben.get(`/cases/${caseId}/checklist`);
  const queued = { id: randomUUID(), checklistItemId: items[0].id, markup: MARKUP };
  const seen = itemsOf(checklist).with(0, { ...items[0], value: 'fail' });
  await sign(ben, caseId, { statement: checklistStatement(checklist, seen, [queued]) });
  await upload(ben, caseId, 'crack.jpg', bytes, { ...queued, markup: null });
  await answer(ben, items[0], 'fail');
  assert.deepEqual(await states(caseId), ['unmatched']);
  await ben.patch(`/media/${queued.id}`, { markup: MARKUP });
  assert.deepEqual(await states(caseId), ['valid']);
});

test('of a signature and an answer at the same moment, only one takes effect', async () => {
  for (let round = 0; round < 4; round++) {
    const { caseId, items } = await bensChecklist();
    const statement = await statementOf(ben, caseId);
    const racers = [() => sign(ben, caseId, { statement }), () => answer(owner, items[0], 'pass').catch((error) => error)];
    const results = await Promise.all((round % 2 ? racers : racers.toReversed()).map((run) => run()));
    assert.deepEqual(await states(caseId), [results.some(({ code }) => code === 'signed_off') ? 'valid' : 'unmatched']);
  }
});

test('a case without a checklist is signed for its completed tasks, and work on others goes on', async () => {
  const { id: caseId } = await ben.post('/cases', { title: 'Dripping tap' });
  const [seal, invoice] = await Promise.all(['Replace the seal', 'Invoice'].map((title) => ben.post(`/cases/${caseId}/tasks`, { title })));
  const change = async ({ id }, changes) => owner.patch(`/tasks/${id}`, { version: (await owner.get(`/tasks/${id}`)).version, ...changes });
  await assert.rejects(sign(ben, caseId), /nothing to sign/);
  await sign(ben, caseId, { statement: tasksStatement([{ ...seal, status: 'done' }]) });
  assert.deepEqual(await states(caseId), ['unmatched']);
  await change(seal, { status: 'done' });

  await assert.rejects(change(seal, { status: 'todo' }), SIGNED_OFF);
  await assert.rejects(change(seal, { title: 'Replace the tap' }), SIGNED_OFF);
  await assert.rejects(owner.delete(`/tasks/${seal.id}`), SIGNED_OFF);
  const { version } = await owner.get(`/tasks/${seal.id}`);
  const { refused } = await owner.post('/tasks/bulk', { tasks: [{ id: seal.id, version }], changes: { status: 'cancelled' } });
  assert.equal(refused[0].code, 'signed_off');
  await change(invoice, { status: 'done' });
  await change(invoice, { status: 'todo' });
  assert.deepEqual(await states(caseId), ['valid']);
});
