import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchCases, SEARCH_TEXTS } from '@teamcase/domain/search';
import { indexWords } from '@teamcase/domain/searchWords';
import fc from 'fast-check';
import { ANYWHERE, IN_NAMES } from '../../domain/test/searchExamples.js';
import { inOrganisation, query } from '../src/db/scope.js';
import { sql } from '../src/db/sql.js';
import reindexCommands from '../src/commands/reindex.js';
import { readBacklog, updateSearchOfCases } from '../src/models/searchBacklog.js';
import { readBlock } from '../src/models/searchIndex.js';
import { indexBacklog, indexNextCases } from '../src/services/search/indexing.js';
import { photo } from './media/samples.js';
import { answer, caseWithChecklist } from './support/checklists.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';
import { startUpload, upload, withThumbnail } from './support/uploads.js';

const server = await startTestServer();
const search = async (person, q) =>
  (await person.get(`/cases?sort=created&q=${encodeURIComponent(q)}`)).map(({ refNumber, matchedIn }) => [refNumber, matchedIn]);
const inOrganisationOf = async (person, work) => inOrganisation((await person.get('/me')).memberships[0].orgId, work);

/** A search must be right both while a change waits in the backlog and once the index holds it. */
async function beforeAndAfterIndexing(check) {
  await check();
  await indexBacklog();
  await check();
}

test('identifiers, names and other scripts are found as people type them, in every part of a case', async () => {
  const { owner } = await createTeam(server);
  const [prose, names] = [ANYWHERE, IN_NAMES].map((examples) => examples.map(([held]) => held));
  const newCase = async (fields) => (await owner.post('/cases', { title: 'Job', ...fields })).id;
  await newCase({ description: prose.join('\n'), locationText: names.join(', ') });
  await owner.post(`/cases/${await newCase()}/tasks`, { title: names.join(', '), notes: prose.join('\n') });
  await owner.post(`/cases/${await newCase()}/notes`, { body: [...prose, ...names].join('\n') });
  await upload(owner, await newCase(), `${names.join(' ')}.txt`, Buffer.from('Text'), { caption: prose.join('; ') });
  await answer(owner, (await caseWithChecklist(owner)).items[2], prose.join('; '));
  await startUpload(owner, await newCase(), `${names.join(' ')}.txt`, Buffer.from('Never sent'));

  const everywhere = ['case', 'task', 'note', 'media', 'checklist'].map((source, index) => [index + 1, [source]]).reverse();
  const withNames = everywhere.filter(([, [source]]) => !['note', 'checklist'].includes(source));
  await beforeAndAfterIndexing(async () => {
    for (const example of [...ANYWHERE, ...IN_NAMES]) {
      const [, found, missed = []] = example;
      for (const q of found) assert.deepEqual(await search(owner, q), IN_NAMES.includes(example) ? withNames : everywhere, q);
      for (const q of missed) assert.deepEqual(await search(owner, q), [], q);
    }
    assert.deepEqual(await search(owner, 'Case C-0003'), [[3, ['case']]]);
  });
});

test('after any writes, the server finds what a device finds in the same cases', async () => {
  const { owner } = await createTeam(server);
  // The cases lie on both sides of the border between two blocks.
  await inOrganisationOf(owner, () => query(sql`UPDATE case_tallies SET "lastRefNumber" = 797`));
  const cases = [];
  for (const title of ['One', 'Two', 'Three', 'Four']) cases.push({ record: await owner.post('/cases', { title }), notes: [], tasks: [] });

  const words = ['pump', 'pumice', 'p', 'heatpump', 'roof', 'A-12', 'SN4471920385', '東京'];
  const text = fc.subarray(words, { minLength: 1, maxLength: 3 }).map((chosen) => chosen.join(' '));
  // Enough words to split a block into more shards.
  const padding = (index) => Array.from({ length: 60 }, (_, place) => `x${(index * 60 + place).toString(26)}`).join(', ');
  const writes = {
    retitle: async (it, title) => (it.record = await owner.patch(`/cases/${it.record.id}`, { version: it.record.version, title })),
    addTask: async (it, title) => it.tasks.push(await owner.post(`/cases/${it.record.id}/tasks`, { title })),
    removeTask: (it) => it.tasks.length > 0 && owner.delete(`/tasks/${it.tasks.shift().id}`),
    addNote: async (it, body, index) => it.notes.push(await owner.post(`/cases/${it.record.id}/notes`, { body: `${body}, ${padding(index)}` })),
    editNote: async ({ notes }, body) => notes[0] && (notes[0] = await owner.patch(`/notes/${notes[0].id}`, { version: notes[0].version, body })),
    removeNote: (it) => it.notes.length > 0 && owner.delete(`/notes/${it.notes.pop().id}`),
    index: () => indexBacklog(),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.values(writes)),
    fc.constantFrom(0, 1, 2, 3),
    text,
    fc.oneof(text, fc.constantFrom('pu', 'x1', 'sn4471', 'sn44719', '471920', '4719203'))
  );
  const wordsOf = (source, records) => indexWords(records.map(SEARCH_TEXTS[source]));

  for (const [index, [write, place, written, q]] of fc.sample(step, { seed: 3, numRuns: 150 }).entries()) {
    await write(cases[place], written, index);
    const saved = cases.map(({ record, tasks, notes }) => ({
      refNumber: record.refNumber,
      words: { case: wordsOf('case', [record]), task: wordsOf('task', tasks), note: wordsOf('note', notes) },
    }));
    const expected = matchCases(q, saved).flatMap((sources, at) => (sources ? [[saved[at].refNumber, sources]] : []));
    assert.deepEqual(await search(owner, q), expected.reverse(), `step ${index}: ${q}`);
  }
  assert.ok((await inOrganisationOf(owner, () => readBlock(0))).length > 1);
});

test('what is in the trash is neither found, counted nor indexed, and is found again once restored', async () => {
  const { owner } = await createTeam(server);
  const { id } = await owner.post('/cases', { title: 'Job' });
  const records = {
    [`/tasks/${(await owner.post(`/cases/${id}/tasks`, { title: 'Gasket' })).id}`]: ['gasket', 'task'],
    [`/notes/${(await owner.post(`/cases/${id}/notes`, { body: 'Whistle' })).id}`]: ['whistle', 'note'],
    [`/media/${(await upload(owner, id, 'Quote.txt', Buffer.from('Text'))).id}`]: ['quote', 'media'],
    [`/cases/${id}`]: ['whistle', 'note'],
  };
  const isFound = (q, source) =>
    beforeAndAfterIndexing(async () => {
      assert.deepEqual(await search(owner, q), source ? [[1, [source]]] : [], q);
      assert.equal((await owner.get(`/cases/counts?q=${q}`)).counts.open, source ? 1 : 0);
    });
  const indexed = async () => (await inOrganisationOf(owner, () => readBlock(0))).join('');

  for (const [path, [q, source]] of Object.entries(records)) {
    await isFound(q, source);
    assert.ok((await indexed()).includes(q));
    await owner.delete(path);
    await isFound(q, null);
    assert.ok(!(await indexed()).includes(q));
    await owner.post(`/trash/${(await owner.get('/trash'))[0].id}/restore`);
    await isFound(q, source);
  }
});

test('cases that keep changing do not keep others out of the index', async () => {
  const { owner } = await createTeam(server);
  const busy = Array.from({ length: 100 }, (_, index) => index + 2);
  await inOrganisationOf(owner, async () => {
    updateSearchOfCases([1, ...busy]);
    const reached = await indexNextCases();
    updateSearchOfCases(busy);
    await indexNextCases(reached);
    assert.deepEqual(new Set((await readBacklog()).map(({ refNumber }) => refNumber)), new Set(busy));
  });
});

test('a wrong tally does not change what a search finds', async () => {
  const { owner } = await createTeam(server);
  await owner.post('/cases', { title: 'Pump' });
  await inOrganisationOf(owner, () => query(sql`UPDATE case_tallies SET open = 0, "lastRefNumber" = 0`));
  await beforeAndAfterIndexing(async () => {
    assert.deepEqual(await search(owner, 'pump'), [[1, ['case']]]);
    assert.equal((await owner.get('/cases/counts?q=pump')).counts.open, 1);
  });
});

test('reindex puts right every tally, summary and shard, and changes nothing else', async () => {
  const { owner } = await createTeam(server);
  const { caseId, items } = await caseWithChecklist(owner);
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Gasket', assigneeMemberId: owner.id, dueDate: '2027-03-01' });
  await withThumbnail(owner, await upload(owner, caseId, 'Plate.jpg', await photo(), { checklistItemId: items[3].id }));
  await owner.delete(`/cases/${(await owner.post('/cases', { title: 'Gasket, by mistake' })).id}`);
  await indexBacklog();
  const paths = ['/cases?q=gasket', '/cases/counts', '/tasks?assignee=me', `/cases/${caseId}/checklist`, `/cases/${caseId}/activity`];
  const read = async () => JSON.stringify(await Promise.all(paths.map((path) => owner.get(path))), (key, value) => (key === 'cover' ? 0 : value));
  const before = await read();

  await inOrganisationOf(owner, async () => {
    await query(sql`UPDATE case_tallies SET open = 0, closed = 7, "lastRefNumber" = 0`);
    await query(
      sql`UPDATE cases SET "taskCount" = 9, "openTaskCount" = 0, "nextDueDate" = NULL, "coverMediaId" = NULL, "unansweredRequiredCount" = 0`
    );
    await query(sql`UPDATE tasks SET pending = false`);
    await query(sql`UPDATE checklist_items SET "photoCount" = 2`);
    await query(sql`UPDATE search_shards SET sealed = 'damaged'`);
  });
  await reindexCommands[0].run({}, { say() {}, progress() {} });
  assert.equal(await read(), before);
  assert.equal((await owner.post('/cases', { title: 'Next' })).refNumber, 3);
});
