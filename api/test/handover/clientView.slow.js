// Each kind of record, against each thing that a client can get.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { photo } from '../media/samples.js';
import { caseWithChecklist } from '../support/checklists.js';
import { createTeam } from '../support/people.js';
import { MARKUP, sign } from '../support/signatures.js';
import { textOfPdf } from '../support/pdfText.js';
import { startTestServer } from '../support/testServer.js';
import { unzip } from '../support/unzip.js';
import { prepared, startUpload, upload } from '../support/uploads.js';
import { fetchSigned, visit } from './pages.js';

const server = await startTestServer();
const { owner, ben } = await createTeam(server, { ben: 'user' });
const PHOTO = await photo();

async function newCase() {
  const { caseId, items } = await caseWithChecklist(owner, [{ label: 'Gas valve closes', type: 'check' }]);
  const add = (part, fields) => owner.post(`/cases/${caseId}/${part}`, fields);
  const link = await add('share-links', { lifetime: '1h', includeMedia: true });
  const files = new Map();
  return {
    caseId,
    link,
    files,
    add,
    item: items[0],
    shareChecklist: (shared) => owner.patch(`/cases/${caseId}/checklist`, { shared }),
    async addPhoto(caption, fields, person = owner) {
      files.set(caption, await prepared(person, await upload(person, caseId, `${caption}.jpg`, PHOTO, { caption, ...fields })));
      return files.get(caption);
    },
    async addSharedNote(body, fields) {
      const note = await add('notes', { body, ...fields });
      await owner.patch(`/notes/${note.id}`, { version: note.version, shared: true });
    },
  };
}

const forClient = (caseId, output) => fetchSigned(owner, `/cases/${caseId}/${output}-url?audience=client`);
const zipOf = async (caseId) => unzip((await forClient(caseId, 'zip')).body);

async function openAddresses({ link, files }, variant) {
  const replies = await Promise.all([...files.values()].map(({ id }) => visit(`${link.url}/files/${id}/${variant}`)));
  return [...files.keys()].filter((_, index) => replies[index].status === 200).join();
}

// Each gives all its words. Those with `only: 'files'` hold files and nothing else.
const OUTPUTS = {
  'shared page': { read: async ({ link }) => (await visit(link.url)).text },
  'preview of a link': { read: async ({ caseId }) => (await fetchSigned(owner, `/cases/${caseId}/link-preview-url?includeMedia=true`)).text },
  'HTML report': { read: async ({ caseId }) => (await forClient(caseId, 'report')).text },
  PDF: { read: async ({ caseId }) => textOfPdf((await fetchSigned(owner, `/cases/${caseId}/report-url?audience=client&format=pdf`)).body) },
  "ZIP's PDF": { read: async ({ caseId }) => textOfPdf((await zipOf(caseId)).get('report.pdf')) },
  "ZIP's report": { read: async ({ caseId }) => String((await zipOf(caseId)).get('report.html')) },
  "ZIP's data": { read: async ({ caseId }) => String((await zipOf(caseId)).get('case.json')) },
  "ZIP's files": { only: 'files', read: async ({ caseId }) => [...(await zipOf(caseId)).keys()].join() },
  'address of a thumbnail': { only: 'files', read: (job) => openAddresses(job, 'thumbnail') },
  'address of a preview': { only: 'files', read: (job) => openAddresses(job, 'preview') },
  'address of a download': { only: 'files', read: (job) => openAddresses(job, 'original') },
};

/** `expected` says of some words whether a client gets them. */
async function assertClientsGet(job, expected) {
  for (const [name, { only, read }] of Object.entries(OUTPUTS)) {
    const text = await read(job);
    const wanted = Object.entries(expected).filter(([words]) => !only || job.files.has(words));
    assert.deepEqual({ [name]: Object.fromEntries(wanted.map(([words]) => [words, text.includes(words)])) }, { [name]: Object.fromEntries(wanted) });
  }
}

// When a client gets each record: always, never, while nothing is marked, or while the checklist is shared.
const RECORDS = {
  'Plain task': 'always',
  'Plain photo': 'always',
  'Plain folder': 'always',
  'Shared note': 'always',
  'Ask @Ben': 'always',
  'Door code in task notes': 'never',
  'Unshared note': 'never',
  'Deleted task': 'never',
  'Deleted photo': 'never',
  '@example.com': 'never',
  'Marked task': 'unmarked',
  'Photo of marked task': 'unmarked',
  'Note of marked task': 'unmarked',
  'Marked photo': 'unmarked',
  'Marked folder': 'unmarked',
  'Photo in marked folder': 'unmarked',
  'Gas valve closes': 'checklist',
  'Remark on item': 'checklist',
  'Signer of checklist': 'checklist',
  'Photo of item': 'checklist',
  'Task of item': 'checklist',
  'Photo of the finding task': 'checklist',
};

test('each record reaches each output only while it may, also through a link that exists already', async () => {
  const job = await newCase();
  const { add, addPhoto, addSharedNote, caseId, item } = job;
  await add('tasks', { title: 'Plain task', notes: 'Door code in task notes', assigneeMemberId: ben.id });
  await addPhoto('Plain photo', { folderId: (await add('folders', { name: 'Plain folder' })).id });
  await addSharedNote('Shared note');
  await addSharedNote(`Ask @${ben.email}`, { mentionedMemberIds: [ben.id], mentionedAs: { [ben.id]: ben.email } });
  await add('notes', { body: 'Unshared note' });
  await owner.delete(`/tasks/${(await add('tasks', { title: 'Deleted task' })).id}`);
  await owner.delete(`/media/${(await addPhoto('Deleted photo')).id}`);

  const [task, folder] = [await add('tasks', { title: 'Marked task' }), await add('folders', { name: 'Marked folder' })];
  const marked = await addPhoto('Marked photo', { markup: MARKUP });
  await addPhoto('Photo of marked task', { taskId: task.id });
  await addSharedNote('Note of marked task', { taskId: task.id });
  await addPhoto('Photo in marked folder', { folderId: folder.id });

  await owner.patch(`/checklist-items/${item.id}`, { version: item.version, value: 'fail', remark: 'Remark on item' });
  await addPhoto('Photo of item', { checklistItemId: item.id });
  await addPhoto('Photo of the finding task', { taskId: (await add('tasks', { title: 'Task of item', checklistItemId: item.id })).id });
  await sign(owner, caseId, { name: 'Signer of checklist' });

  async function mark(internal) {
    await owner.patch(`/tasks/${task.id}`, { version: (await owner.get(`/tasks/${task.id}`)).version, internal });
    await owner.patch(`/folders/${folder.id}`, { internal });
    await add('media/mark', { mediaIds: [marked.id], internal });
  }
  for (const [unmarked, checklist] of [
    [true, false],
    [false, true],
    [true, true],
    [false, false],
  ]) {
    await mark(!unmarked);
    await job.shareChecklist(checklist);
    const holds = { always: true, never: false, unmarked, checklist };
    await assertClientsGet(job, Object.fromEntries(Object.entries(RECORDS).map(([words, when]) => [words, holds[when]])));
  }
  const forTeam = (await fetchSigned(owner, `/cases/${caseId}/report-url`)).text;
  assert.deepEqual(
    Object.keys(RECORDS).filter((words) => !forTeam.includes(words)),
    ['Deleted task', 'Deleted photo', '@example.com']
  );
});

test('nothing reaches a client by leaving an internal place, or by losing it', async () => {
  const job = await newCase();
  const { add, addPhoto, caseId, item } = job;
  const [folder, task] = [await add('folders', { name: 'Quotes', internal: true }), await add('tasks', { title: 'Chase payment', internal: true })];
  const [inFolder, ofTask] = [{ folderId: folder.id }, { taskId: task.id }];

  await add('media/move', { mediaIds: [(await addPhoto('Moved out', inFolder)).id], folderId: null });
  await owner.patch(`/media/${(await addPhoto('Refiled', inFolder)).id}`, { folderId: null });
  await owner.patch(`/media/${(await addPhoto('Unlinked', ofTask)).id}`, { taskId: null });
  await addPhoto('Folder deleted', inFolder);
  await addPhoto('Task deleted', ofTask);
  await job.addSharedNote('Note whose task was deleted', ofTask);
  await add('tasks', { title: 'Checklist removed', checklistItemId: item.id });
  const trashed = await owner.delete(`/media/${(await addPhoto('Restored', inFolder)).id}`);
  const begun = await startUpload(owner, caseId, 'Half sent.jpg', PHOTO, { checklistItemId: item.id });

  for (const path of [`/folders/${folder.id}`, `/tasks/${task.id}`, `/cases/${caseId}/checklist`]) await owner.delete(path);
  await owner.post(`/trash/${(await owner.get(`/trash?recordId=${trashed.id}`))[0].id}/restore`);
  job.files.set('Half sent', await prepared(owner, await owner.put(`/media/${begun.id}/content`, PHOTO)));
  await addPhoto('Arrived late', inFolder);
  await addPhoto('Plain photo');

  const hidden = [...job.files.keys(), 'Note whose task was deleted', 'Checklist removed'].map((words) => [words, false]);
  await assertClientsGet(job, { ...Object.fromEntries(hidden), 'Plain photo': true });
});

test('a photo that comes too late for a signed, internal checklist stays internal', async () => {
  const job = await newCase();
  await sign(owner, job.caseId);
  await job.addPhoto('Too late', { checklistItemId: job.item.id });
  await assertClientsGet(job, { 'Too late': false });
});

test('a signature goes with what it signs, and a client never learns why one was voided', async () => {
  const { id: caseId } = await owner.post('/cases', { title: 'Repair' });
  const addDone = (title, internal) => owner.post(`/cases/${caseId}/tasks`, { title, internal, status: 'done' });
  await addDone('Add the margin', true);
  await sign(owner, caseId, { name: 'Signer of nothing shown' });
  const shown = await addDone('Replace the seal', false);
  await sign(owner, caseId, { name: 'Dana Reyes' });
  await sign(owner, caseId, { name: 'Signer of other work', statement: { checklist: null, tasks: [{ id: shown.id, title: 'Another title' }] } });
  const read = async () => String((await zipOf(caseId)).get('case.json'));
  const summary = async () => JSON.parse(await read()).signatures.map(({ name, state, taskIds, drawing }) => [name, state, taskIds, !!drawing]);

  assert.deepEqual(await summary(), [['Dana Reyes', 'valid', [shown.id], true]]);
  await owner.post(`/cases/${caseId}/signatures/reopen`, { reason: 'The customer is difficult' });
  assert.deepEqual((await summary())[0], ['Dana Reyes', 'voided', [shown.id], false]);
  assert.doesNotMatch(await read(), /difficult|margin/);
});

test("whoever may change a record may mark it, but only the case's owner and admins take a mark off", async () => {
  const { add, addPhoto, caseId } = await newCase();
  const [task, folder] = [await add('tasks', { title: 'Quote', assigneeMemberId: ben.id }), await add('folders', { name: 'Quotes' })];
  const file = await addPhoto('Door code', {}, ben);
  const marks = [
    (internal) => ben.patch(`/tasks/${task.id}`, { version: internal ? 1 : 2, internal }),
    (internal) => ben.patch(`/folders/${folder.id}`, { internal }),
    (internal) => ben.patch(`/media/${file.id}`, { internal }),
    (internal) => ben.post(`/cases/${caseId}/media/mark`, { mediaIds: [file.id], internal }),
  ];
  for (const mark of marks) {
    await mark(true);
    await assert.rejects(mark(false), { status: 403 });
  }
  const log = await owner.get(`/cases/${caseId}/activity`);
  assert.deepEqual(
    log.filter(({ type }) => type === 'marked_internal').map(({ payload }) => payload.subject),
    ['Door code.jpg', 'Quotes']
  );
});

test('a Photo item counts only the photos that are not internal, and stays answered without them', async () => {
  const { caseId, items } = await caseWithChecklist(
    owner,
    ['Meter', 'Key safe'].map((label) => ({ label, type: 'photo', required: true }))
  );
  await owner.patch(`/cases/${caseId}/checklist`, { shared: true });
  const add = async ({ id }, internal) => prepared(owner, await upload(owner, caseId, 'a.jpg', PHOTO, { checklistItemId: id, internal }));
  for (const item of [...items, ...items]) await add(item, true);
  await add(items[0], false);
  for (const includeMedia of [true, false]) {
    const { text } = await visit((await owner.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia })).url);
    assert.match(text, /2 of 2 answered.*Meter.*1 photo.*Key safe.*Photo on file/s);
    assert.doesNotMatch(text, /\d photos|not answered/i);
  }
  const { checklist } = JSON.parse((await zipOf(caseId)).get('case.json'));
  assert.deepEqual(
    checklist.sections[0].items.map(({ photoCount }) => photoCount),
    [1, 0]
  );
});

test("a template's internal folders keep their files from clients", async () => {
  const template = await owner.post('/templates', { name: 'Quoted job', folders: ['Before', 'costs'], internalFolders: ['Costs', 'Codes'] });
  const { id: caseId } = await owner.post('/cases', { title: 'Leak', templateId: template.id });
  const folders = await owner.get(`/cases/${caseId}/folders`);
  assert.deepEqual([template.folderCount, folders.length], [3, 3]);
  for (const { id } of folders) await upload(owner, caseId, 'a.txt', Buffer.from('text'), { folderId: id });
  assert.deepEqual(
    [...(await zipOf(caseId)).keys()].filter((path) => path.startsWith('files/')),
    ['files/Before/a.txt']
  );
});

test("what was signed is in the team's ZIPs, and not in a client's", async () => {
  const { owner: sam } = await createTeam(server);
  const { id: caseId } = await sam.post('/cases', { title: 'Leak' });
  for (const internal of [false, true]) await sam.post(`/cases/${caseId}/tasks`, { title: internal ? 'Bill it' : 'Drain', status: 'done', internal });
  const { statement } = await sign(sam, caseId);
  const read = async (path, entry) => String(unzip((await fetchSigned(sam, path)).body).get(entry));
  assert.deepEqual(JSON.parse(await read('/organisation/zip-url', 'cases/C-0001/case.json')).signatures[0].statement, statement);
  assert.doesNotMatch(await read(`/cases/${caseId}/zip-url?audience=client`, 'case.json'), /statement|Bill it/);
});
