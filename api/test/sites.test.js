import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexBacklog } from '../src/services/search/indexing.js';
import { answer, caseWithChecklist } from './support/checklists.js';
import { createTeam } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const titles = (records) => records.map(({ title }) => title);

test('locations and references suggest earlier values once each, and never those of titles, strangers or deleted cases', async () => {
  const [{ owner }, { owner: stranger }] = [await createTeam(server), await createTeam(server)];
  const at = (locationText, externalRef, title = 'Visit') => owner.post('/cases', { title, locationText, externalRef });
  await stranger.post('/cases', { title: 'Theirs', locationText: 'Mill Road' });
  await at('Mühle 1, Nord', 'K-100');
  await at('Mill Lane 12', 'K-200');
  await at('mill  lane 12 ', null);
  await at('Depot', 'MILL-7', 'Mill inspection');
  const [moved, deleted] = [await at('Mill Pond', null), await at('Millbank', null)];
  await indexBacklog();
  await owner.patch(`/cases/${moved.id}`, { version: 1, locationText: null, externalRef: 'Mill Pond' });
  await owner.delete(`/cases/${deleted.id}`);
  const suggest = async (field, q) => (await owner.get(`/sites/suggestions?field=${field}&q=${q}`)).map((one) => [one.locationText, one.externalRef]);

  for (const settle of [() => {}, indexBacklog]) {
    await settle();
    assert.deepEqual(await suggest('locationText', 'MIL'), [['mill  lane 12', 'K-200']]);
    assert.deepEqual(await suggest('locationText', 'nord muh'), [['Mühle 1, Nord', 'K-100']]);
    assert.deepEqual((await suggest('externalRef', 'mill')).flat(), [null, 'Mill Pond', 'Depot', 'MILL-7']);
    assert.deepEqual(await suggest('locationText', '%25'), []);
    assert.deepEqual(await owner.get('/cases?q=millbank'), []);
  }
});

test("a site's history is its last five earlier cases, and a change in one renews the revision of the cases after it", async () => {
  const { owner } = await createTeam(server);
  const at = (title, locationText) => owner.post('/cases', { title, locationText });
  for (const title of ['A', 'B', 'C', 'D']) await at(title, 'Café Nord, Unit 1 12');
  await at('Elsewhere', 'Café Nord, Unit 11 2');
  const deleted = await at('Deleted', 'Café Nord, Unit 1 12');
  await at('E', 'cafe nord unit 1  12');
  const { caseId, items } = await caseWithChecklist(owner, undefined, { title: 'F', locationText: 'CAFÉNORD Unit 1, 12' });
  const present = await at('Now', 'Cafe\u0301 Nord Unit 1 12');
  await at('Later', 'Café Nord, Unit 1 12');
  await owner.delete(`/cases/${deleted.id}`);

  const revision = async () => (await owner.get('/cases/for-offline')).find(({ id }) => id === present.id).revision;
  const before = await revision();
  await answer(owner, items[1], 4);
  await owner.post(`/cases/${caseId}/notes`, { body: 'Not pinned' });
  const note = await owner.post(`/cases/${caseId}/notes`, { body: 'Key at the gate' });
  await owner.patch(`/notes/${note.id}`, { version: note.version, pinned: true });
  assert.notEqual(await revision(), before);

  const history = await owner.get(`/cases/${present.id}/site-history`);
  assert.deepEqual(titles(history), ['F', 'E', 'D', 'C', 'B']);
  assert.deepEqual(history[0].findings, [{ label: 'Pressure', answer: '4 bar', remark: '' }]);
  assert.deepEqual([history[0].pinnedNote.body, history[1].pinnedNote], ['Key at the gate', null]);
});
