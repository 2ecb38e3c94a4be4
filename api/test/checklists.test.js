import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, wallClock } from '@teamcase/domain/dates';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { asSystem, query } from '../src/db/scope.js';
import { raw, sql } from '../src/db/sql.js';
import { pdf, photo } from './media/samples.js';
import { answer, BOILER_ITEMS, caseWithChecklist } from './support/checklists.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';
import { startUpload, upload } from './support/uploads.js';

const server = await startTestServer();
const timeZone = 'Pacific/Kiritimati';
const { owner, ben, cleo } = await createTeam(server, { ben: 'user', cleo: 'user' }, { timeZone });

/** Ben may answer it, and Cleo may not. */
const bensChecklist = (items) => caseWithChecklist(owner, items, { ownerMemberId: ben.id });
const missing = async (caseId) => (await owner.get(`/cases/${caseId}`)).unansweredRequiredCount;
const activity = async (caseId, wanted) => (await owner.get(`/cases/${caseId}/activity`)).filter(({ type }) => type === wanted);

test('admins keep templates, with versions and distinct names', async () => {
  const fields = { ...STARTER_TEMPLATES.service, id: randomUUID() };
  await assert.rejects(ben.post('/templates', fields), { status: 403 });
  const template = await owner.post('/templates', fields);
  const path = `/templates/${template.id}`;
  assert.deepEqual(await owner.post('/templates', fields), template);
  await assert.rejects(owner.post('/templates', { name: 'service CALL' }), /already has this name/);
  const listed = (await ben.get('/templates')).find(({ id }) => id === template.id);
  assert.deepEqual([listed.itemCount, listed.taskCount, listed.folderCount, listed.sections], [11, 3, 3, undefined]);

  await assert.rejects(ben.patch(path, { version: 1, name: 'Mine' }), { status: 403 });
  await assert.rejects(ben.delete(path), { status: 403 });
  const renamed = await owner.patch(path, { version: 1, name: 'Repair' });
  assert.deepEqual([renamed.sections, renamed.description], [template.sections, template.description]);
  const stale = await owner.request('PATCH', path, { version: 1, folders: [] });
  assert.deepEqual([stale.status, stale.body.current], [409, renamed]);
});

test("a case takes a copy of its template, once, with due dates in the organisation's time", async () => {
  const template = await owner.post('/templates', STARTER_TEMPLATES.inspection);
  const fields = { id: randomUUID(), title: 'Depot', ownerMemberId: ben.id, templateId: template.id };
  const created = await cleo.post('/cases', fields);
  assert.deepEqual(await cleo.post('/cases', fields), created);
  assert.deepEqual([created.openTaskCount, created.unansweredRequiredCount], [3, 7]);

  const today = wallClock(timeZone, new Date(created.createdAt)).date;
  const tasks = await ben.get(`/cases/${created.id}/tasks`);
  assert.deepEqual(
    tasks.map((task) => [task.dueDate, task.assigneeMemberId]),
    [1, 3, 5].map((days) => [addDays(today, days), ben.id])
  );
  assert.deepEqual(
    (await ben.get(`/cases/${created.id}/folders`)).map(({ name }) => name),
    template.folders
  );

  const checklist = await ben.get(`/cases/${created.id}/checklist`);
  assert.deepEqual(
    checklist.sections.map(({ items }) => items.length),
    [3, 4, 3, 2]
  );
  await owner.patch(`/templates/${template.id}`, { version: 1, sections: [] });
  await owner.delete(`/templates/${template.id}`);
  assert.deepEqual(await ben.get(`/cases/${created.id}/checklist`), checklist);

  const id = randomUUID();
  await assert.rejects(cleo.post('/cases', { ...fields, id }), /no longer exists/);
  await assert.rejects(cleo.get(`/cases/${id}`), { status: 404 });
});

test('an existing case adds one checklist, and can remove it until it has answers', async () => {
  const { template } = await bensChecklist();
  const { id } = await ben.post('/cases', { title: 'Plain' });
  const path = `/cases/${id}/checklist`;
  const fields = { id: randomUUID(), templateId: template.id };
  assert.equal(await ben.get(path), null);
  await assert.rejects(cleo.post(path, fields), { status: 403 });
  const checklist = await ben.post(path, fields);
  assert.deepEqual(await ben.post(path, fields), checklist);
  await assert.rejects(ben.post(path, { templateId: template.id }), { code: 'checklist_exists' });
  assert.equal(await missing(id), 3);

  const answered = await answer(ben, checklist.sections[0].items[0], 'pass');
  await assert.rejects(ben.delete(path), { code: 'checklist_answered' });
  await answer(ben, answered, null);
  await ben.delete(path);
  assert.deepEqual([await ben.get(path), await missing(id)], [null, 0]);
});

test('each answer has its own author, time and version', async () => {
  const { caseId, items } = await bensChecklist();
  const [flue, pressure] = items;
  await assert.rejects(answer(cleo, flue, 'pass'), { status: 403 });
  const [passed, measured] = await Promise.all([answer(ben, flue, 'pass'), answer(owner, pressure, '1,5')]);
  assert.deepEqual([passed.answeredBy, passed.version, measured.answeredBy, measured.value], [ben.id, 2, owner.id, 1.5]);
  assert.deepEqual([await missing(caseId), (await ben.get(`/cases/${caseId}`)).version], [1, 1]);

  assert.deepEqual(await answer(owner, flue, 'pass'), passed);
  const stale = await owner.request('PATCH', `/checklist-items/${flue.id}`, { version: 1, value: 'fail' });
  assert.deepEqual([stale.status, stale.body.current], [409, passed]);
  await assert.rejects(answer(ben, measured, '1,234'), /whole number or a decimal/);

  const cleared = await answer(ben, measured, '');
  assert.deepEqual([cleared.value, cleared.answeredBy, await missing(caseId)], [null, null, 2]);
  const log = await activity(caseId, 'checklist_answered');
  assert.deepEqual([log.length, log[0].payload.subject, log[0].payload.changes], [3, 'Pressure', { answer: { from: '1.5 bar', to: '' } }]);

  await owner.patch(`/cases/${caseId}`, { version: 1, status: 'archived' });
  await assert.rejects(answer(owner, cleared, 2), { code: 'case_archived' });
});

test('answers sent together are saved or refused one by one', async () => {
  const [{ caseId, items, read }, other] = [await bensChecklist(), await bensChecklist()];
  const [flue, pressure, remarks] = items;
  const theirs = await answer(owner, flue, 'fail');
  const answers = [
    [flue, 'pass'],
    [pressure, 'high'],
    [remarks, 'Noisy fan'],
    [other.items[0], 'pass'],
  ].map(([{ id }, value]) => ({ id, version: 1, value }));
  await assert.rejects(cleo.post(`/cases/${caseId}/checklist/answers`, { answers }), { status: 403 });

  const { saved, refused } = await ben.post(`/cases/${caseId}/checklist/answers`, { answers });
  assert.deepEqual(
    saved.map(({ id }) => id),
    [remarks.id]
  );
  assert.deepEqual(
    refused.map(({ code }) => code),
    ['version_conflict', 'invalid_input', 'not_found']
  );
  assert.deepEqual(refused[0].current, theirs);
  assert.deepEqual(
    (await read()).map(({ value }) => value),
    ['fail', null, 'Noisy fan', null]
  );
});

test('answers and findings are searchable, and nothing typed is stored in the clear', async () => {
  const { caseId, items } = await bensChecklist([{ label: 'Thermocouple holds', type: 'check' }, BOILER_ITEMS[2]]);
  const found = async (q) => (await cleo.get(`/cases?q=${q}`)).map((record) => [record.id, record.matchedIn]);
  assert.deepEqual(await found('thermocouple'), []);
  const failed = await answer(ben, items[0], 'fail');
  await answer(ben, items[1], 'Échangeur scaled');
  assert.deepEqual(await found('thermocouple echangeur'), [[caseId, ['checklist']]]);
  await answer(ben, failed, 'pass');
  assert.deepEqual(await found('thermocouple'), []);

  for (const table of ['templates', 'template_contents', 'checklists', 'checklist_items']) {
    const rows = await asSystem(() => query(sql`SELECT t::text || encode(sealed, 'escape') AS stored FROM ${raw(table)} t`));
    assert.ok(rows.length > 0);
    for (const { stored } of rows) assert.doesNotMatch(stored, /Thermocouple|scaled|Boiler/);
  }
});

test('a photo item is answered while it has a finished photo from someone who may answer', async () => {
  const { caseId, items, read } = await bensChecklist();
  const link = { checklistItemId: items[3].id };
  const bytes = await photo();
  await startUpload(ben, caseId, 'unfinished.jpg', bytes, link);
  await upload(ben, caseId, 'manual.pdf', pdf(), link);
  assert.equal((await upload(cleo, caseId, 'passer-by.jpg', bytes, link)).checklistItemId, null);
  assert.equal(await missing(caseId), 3);

  const { id } = await upload(ben, caseId, 'plate.jpg', bytes, link);
  const plate = (await read())[3];
  assert.deepEqual([plate.photoCount, plate.answeredBy, await missing(caseId)], [1, ben.id, 2]);
  await ben.delete(`/media/${id}`);
  assert.deepEqual([(await read())[3].answeredAt, await missing(caseId)], [null, 3]);
});

test("a task links only to an item of its own case, and only the case's owner and admins share a checklist", async () => {
  const [{ caseId, items }, other] = [await bensChecklist(), await bensChecklist()];
  const raise = ({ id }) => ben.post(`/cases/${caseId}/tasks`, { title: 'Sweep the flue', assigneeMemberId: cleo.id, checklistItemId: id });
  await assert.rejects(raise(other.items[0]), { status: 400 });
  assert.equal((await raise(items[0])).checklistItemId, items[0].id);

  const path = `/cases/${caseId}/checklist`;
  assert.equal((await cleo.get(path)).shared, false);
  await assert.rejects(cleo.patch(path, { shared: true }), { status: 403 });
  assert.equal((await ben.patch(path, { shared: true })).shared, true);
  assert.equal((await activity(caseId, 'checklist_shared')).length, 1);
});
