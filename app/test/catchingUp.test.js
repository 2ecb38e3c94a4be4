import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { temporaryPath } from '../src/platform/files';
import { bulkStorage } from '../src/platform/storage';
import { keptFilesOf } from '../src/services/media/keptFiles';
import { connection } from '../src/services/network/connection';
import { http } from '../src/services/network/http';
import { createNote } from '../src/services/outbox/kinds/notes';
import { signOut } from '../src/services/session/session';
import { workspaceStore } from '../src/services/session/workspace';
import { isMyOpenCase } from '../src/services/sync/caseLists';
import { confirmedReads } from '../src/services/sync/confirmed';
import { CASE_PARTS, READS } from '../src/services/sync/reads';
import { filterSavedCases, openSearchableParts } from '../src/services/sync/savedSearch';
import { link } from './support/device/network';
import { storedRows } from './support/storedRows';
import { eventually, resetDevice, savedOn, startDevice } from './support/syncedDevice';

const RUNS = Number(process.env.SYNC_RUNS ?? 2);
const STATUSES = ['open', 'on_hold', 'closed', 'archived'];
const LISTS = [
  ['caseList', { sort: 'updated' }],
  ['caseList', { sort: 'due', mine: true }],
  ['caseList', { sort: 'created', status: 'open' }],
  ['caseCounts', {}],
  ['caseCounts', { mine: true }],
  ['openTasks', { assignee: 'me' }],
  ['openTasks', { assignee: 'any' }],
];

// Short pages, so that cases move across the end of a list.
beforeAll(() => (READS.caseList.rows = 3));
afterEach(() => (jest.restoreAllMocks(), resetDevice()));

const pick = (list, number) => list[number % list.length];

/** What a read gives a device that holds nothing, through its own plain route. */
async function fresh(person, [name, argument], shown) {
  const { route, rows } = READS[name];
  const query = new URLSearchParams({
    ...(!route.includes(':id') && argument),
    ...(rows && { limit: Math.min(200, Math.max(rows, shown?.rows?.length ?? 0)) }),
  });
  const { body } = await person.request('GET', `${route.replace(':id', argument)}?${query}`);
  if (!body.ok) return body.error.code;
  return rows ? { rows: body.data, more: !!body.nextCursor } : body.data;
}

const plain = (value) => JSON.parse(JSON.stringify(value));

/** Each takes the world, one of its cases and a number. A refusal is part of the mix. */
const STEPS = {
  addCase: ({ owner, people, caseIds }, _, number) =>
    owner.post('/cases', { title: `Case ${number}`, ownerMemberId: pick(people, number).id }).then(({ id }) => caseIds.push(id)),
  async editCase({ owner, people }, id, number) {
    const changes = pick(
      [{ title: `Title ${number}` }, { status: pick(STATUSES, number >> 2) }, { ownerMemberId: pick(people, number >> 2).id }],
      number
    );
    await owner.patch(`/cases/${id}`, { ...changes, version: (await owner.get(`/cases/${id}`)).version });
  },
  unarchive: ({ owner }, id) => owner.post(`/cases/${id}/restore`),
  deleteCase: ({ owner }, id) => owner.delete(`/cases/${id}`),
  addTask: ({ owner, people }, id, number) =>
    owner.post(`/cases/${id}/tasks`, { title: `Task ${number}`, assigneeMemberId: pick(people, number).id, dueDate: `2027-03-1${number % 10}` }),
  async changeTask({ owner, people }, id, number) {
    const task = pick(await owner.get(`/cases/${id}/tasks`), number);
    const edit = (changes) => owner.patch(`/tasks/${task.id}`, { ...changes, version: task.version });
    const ways = [
      () => edit({ status: 'done' }),
      () => edit({ assigneeMemberId: pick(people, number >> 2).id }),
      () => owner.post(`/tasks/${task.id}/move`, { afterTaskId: null }),
      () => owner.delete(`/tasks/${task.id}`),
    ];
    if (task) await pick(ways, number >> 4)();
  },
  addNote: ({ owner }, id, number) => owner.post(`/cases/${id}/notes`, { body: `Note ${number}` }),
  async changeNote({ owner }, id, number) {
    const note = pick(await owner.get(`/cases/${id}/notes`), number);
    if (note) await (number % 2 ? owner.delete(`/notes/${note.id}`) : owner.patch(`/notes/${note.id}`, { pinned: true, version: note.version }));
  },
  async restoreFromTrash({ owner }, _, number) {
    const entry = pick(await owner.get('/trash'), number);
    if (entry) await owner.post(`/trash/${entry.id}/restore`);
  },
  addChecklist: ({ owner, template }, id) => owner.post(`/cases/${id}/checklist`, { templateId: template.id }),
  addFolder: ({ owner }, id, number) => owner.post(`/cases/${id}/folders`, { name: `Folder ${number}` }),
  myNote: async ({ me, device }, id) => confirmedReads(device.queryClient, me.id).put.note(await me.post(`/cases/${id}/notes`, { body: 'Mine' })),
  removeColleague: ({ owner, me, people }) => people.length > 2 && owner.delete(`/members/${people.pop().id}?reassignTo=${me.id}`),
  openCase: ({ device }, id) => ['case', 'notes', 'caseTasks'].forEach((name) => device.show(name, id)),
  openList: ({ device }, _, number) => device.show(...pick(LISTS, number)),
  leaveScreens: ({ device }) => device.leaveScreens(),
  pause: ({ device }) => connection.isOnline() && Promise.race([device.keeper.round(), new Promise((resolve) => setTimeout(resolve, 500))]),
  loseSignal: () => backend.cut(),
  regainSignal: () => (backend.restore(), connection.check()),
  async restartApp(world) {
    world.device.stop();
    world.device = await startDevice();
  },
  backUp: async (world) => (world.rewind = await backend.rememberCases()),
  async restoreBackup({ rewind }) {
    backend.cut();
    await rewind?.();
  },
};

async function expectSameAsFresh({ me, device }) {
  for (const observer of device.shown) {
    const { data, error } = observer.getCurrentResult();
    const { queryKey } = observer.options;
    expect([queryKey, plain(error?.code ?? data ?? null)]).toEqual([queryKey, plain(await fresh(me, queryKey, data))]);
  }
  const saved = await savedOn(me.id);
  const held = saved.find(([[name]]) => name === 'heldCases')[1];
  for (const [queryKey, data] of saved.filter(([[name]]) => name !== 'heldCases')) {
    expect([queryKey, plain(data)]).toEqual([queryKey, plain(await fresh(me, queryKey, data))]);
  }
  for (const { revision: _revision, ...record } of held) expect(plain(record)).toEqual(plain(await fresh(me, ['case', record.id])));
  for (const { id } of (await me.get('/cases?limit=200')).filter((record) => isMyOpenCase(me, record))) {
    expect(held.map((record) => record.id)).toContain(id);
    expect(saved.filter(([[, caseId]]) => caseId === id).length).toBeGreaterThanOrEqual(CASE_PARTS.length);
  }
}

test(
  'after any mix of changes, restores, restarts and lost signal, a device shows and keeps what a fresh one would',
  async () => {
    const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(20), fc.nat(255));
    const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
      const { owner, me, leaver } = await backend.createTeam({ me: 'user', leaver: 'user' });
      const template = await owner.post('/templates', STARTER_TEMPLATES.inspection);
      const world = { owner, me, people: [me, owner, leaver], template, caseIds: [], device: await startDevice(me) };
      for (let number = 0; number < 6; number += 1) await STEPS.addCase(world, null, number);
      world.device.show(...LISTS[0]);

      for (const [at, [name, which, number]] of steps.entries()) {
        try {
          await STEPS[name](world, pick(world.caseIds, which), number);
        } catch (error) {
          if (!(error.status < 500)) throw error;
        }
        if (at % 20 < 19) continue;
        await STEPS.regainSignal();
        await eventually(() => expectSameAsFresh(world));
      }
    });
    await fc.assert(property.afterEach(resetDevice), { seed: Number(process.env.SYNC_SEED ?? 14), numRuns: RUNS, endOnFailure: true });
  },
  60_000 * RUNS
);

/** The reads that the device asks for from now on. */
function watchReads() {
  const post = jest.spyOn(http, 'post');
  return () => post.mock.calls.flatMap(([, body]) => body?.reads ?? []);
}

async function settle(device) {
  await device.keeper.round();
  await device.keeper.round();
}

test("saving ahead stops at its budget, and then a colleague's change in another case costs no request", async () => {
  const { owner, me } = await backend.createTeam({ me: 'user' });
  const ids = [];
  for (let number = 0; number < 12; number += 1) {
    ids.unshift((await owner.post('/cases', { title: `Case ${number}`, ownerMemberId: me.id })).id);
    await owner.post(`/cases/${ids[0]}/notes`, { body: 'x'.repeat(5000) });
  }
  const device = await startDevice(me, { limits: { ahead: 38_000, seen: 0 } });
  const list = device.show('caseList', { sort: 'updated' });
  await eventually(() => expect([...device.savedReads.cases().keys()].sort()).toEqual(ids.slice(0, 6).sort()));
  await settle(device);

  const reads = watchReads();
  const other = await owner.post('/cases', { title: 'Not mine' });
  await owner.post(`/cases/${other.id}/notes`, { body: 'Unrelated' });
  const { updatedAt } = await owner.get(`/cases/${other.id}`);
  await eventually(() => expect(list.getCurrentResult().data.rows[0]).toMatchObject({ id: other.id, updatedAt }));
  await settle(device);
  expect(reads()).toEqual([]);
});

test('an app that closes as soon as it has saved a case also holds the lists that lead to it', async () => {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Boiler service' });
  await owner.post(`/cases/${id}/tasks`, { title: 'Order a gasket', assigneeMemberId: owner.id });
  await new Promise((resolve) => startDevice(owner, { afterRound: (device) => resolve(device.stop()) }));

  const names = (await savedOn(owner.id)).map(([[name]]) => name);
  expect(names).toEqual(expect.arrayContaining(['caseTasks', 'openTasks', 'heldCases']));
});

test('the form for a new template reads nothing, while the template seen before it is kept fresh', async () => {
  const { owner } = await backend.createTeam();
  const { id, version } = await owner.post('/templates', { name: 'Boiler' });
  const device = await startDevice(owner);
  const nameOnDevice = () => device.queryClient.getQueryData(['template', id])?.name;
  device.show('template', id);
  await eventually(() => expect(nameOnDevice()).toBe('Boiler'));
  device.leaveScreens();

  const form = device.show('template', undefined, { enabled: false });
  await owner.patch(`/templates/${id}`, { name: 'Lift', version });
  await eventually(() => expect(nameOnDevice()).toBe('Lift'));
  await settle(device);
  expect(form.getCurrentResult()).toMatchObject({ data: undefined, isFetched: false });
});

/** Cases of about 30,000 characters, so that two fill a line of a stream. The last changed comes first. */
async function addLargeCases(owner, count) {
  const ids = [];
  for (let number = 0; number < count; number += 1) {
    ids.unshift((await owner.post('/cases', { title: `Case ${number}` })).id);
    await Promise.all(Array.from({ length: 5 }, () => owner.post(`/cases/${ids[0]}/notes`, { body: 'Válvula 水泵'.repeat(500) })));
  }
  return ids;
}

test('a new device gets its cases in one stream, and after a cut asks only for those that had not arrived', async () => {
  const { owner } = await backend.createTeam();
  const ids = await addLargeCases(owner, 6);
  const post = jest.spyOn(http, 'post');
  link.cutTextAfter = 80_000;
  const device = await startDevice(owner);
  await eventually(() => expectSameAsFresh({ me: owner, device }));
  expect(post.mock.calls.filter(([path]) => path === '/sync/cases').map(([, body]) => body.ids)).toEqual([ids, ids.slice(2)]);
  expect(post.mock.calls.flatMap(([, body]) => body?.reads ?? []).filter(({ id }) => id)).toEqual([]);
});

test('a full disk ends the stream, and the next round does not begin another', async () => {
  const { owner } = await backend.createTeam();
  await addLargeCases(owner, 3);
  const post = jest.spyOn(http, 'post');
  jest.spyOn(bulkStorage, 'setMany').mockRejectedValue(new Error('The disk is full'));
  const device = await startDevice(owner);
  await settle(device);
  expect(post.mock.calls.filter(([path]) => path === '/sync/cases')).toHaveLength(1);
  expect(device.savedReads.cases().size).toBe(0);
});

test('a list too large for one reply arrives whole, a change rewrites one piece of it, and a restart does not open it', async () => {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Long job' });
  const notes = await Promise.all(Array.from({ length: 130 }, () => owner.post(`/cases/${id}/notes`, { body: 'x'.repeat(5000) })));
  let device = await startDevice(owner);
  await eventually(async () => expect((await device.savedReads.peek(['notes', id])).rows).toHaveLength(130));
  const shown = device.show('notes', id);
  await eventually(() => expect(shown.getCurrentResult().data).toMatchObject({ rows: { length: 130 }, more: false }));
  await settle(device);

  const setMany = jest.spyOn(bulkStorage, 'setMany');
  await owner.patch(`/notes/${notes[60].id}`, { body: 'Changed', version: 1 });
  await eventually(async () => expect(JSON.stringify(await device.savedReads.peek(['notes', id]))).toContain('Changed'));
  expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(200_000);

  await settle(device);
  device.stop();
  const [getMany, reads] = [jest.spyOn(bulkStorage, 'getMany'), watchReads()];
  device = await startDevice();
  await settle(device);
  expect(JSON.stringify([getMany.mock.calls, reads()])).not.toMatch(/notes/);
});

test('the first list shows before the saved cases are listed, and a search begun by then still finds their notes', async () => {
  const { owner } = await backend.createTeam();
  const [id] = await addLargeCases(owner, 1);
  let device = await startDevice(owner);
  device.show(...LISTS[0]);
  await eventually(() => expectSameAsFresh({ me: owner, device }));
  device.stop();
  backend.cut();

  const keys = await bulkStorage.getAllKeys();
  let finishListing;
  jest.spyOn(bulkStorage, 'getAllKeys').mockReturnValueOnce(new Promise((resolve) => (finishListing = resolve)));
  device = await startDevice();
  const list = device.show(...LISTS[0]);
  const release = openSearchableParts(device.queryClient);
  await eventually(() => expect(list.getCurrentResult().data.rows).toMatchObject([{ id }])).finally(() => finishListing(keys));
  await eventually(() => expect(filterSavedCases(device.queryClient, device.member, { q: 'válvula' }).cases).toMatchObject([{ id }]));
  release();
});

test('after the server is restored from a backup, a device drops what is gone and keeps its unsent work', async () => {
  const { owner } = await backend.createTeam();
  const kept = await owner.post('/cases', { title: 'Before the backup' });
  const rewind = await backend.rememberCases();
  const lost = await owner.post('/cases', { title: 'After the backup' });
  await owner.post(`/cases/${kept.id}/notes`, { body: 'After the backup' });
  await startDevice(owner);
  const savedText = async () => JSON.stringify(await savedOn(owner.id));
  await eventually(async () => expect((await savedText()).match(/"body":"After the backup"/)).not.toBeNull());

  backend.cut();
  await connection.check();
  const { outbox } = workspaceStore.get();
  for (const { id: caseId, refCode } of [kept, lost])
    await outbox.send(createNote, { id: crypto.randomUUID(), caseId, refCode, values: { body: 'Written offline' } });
  await rewind();
  await STEPS.regainSignal();

  await eventually(async () => expect(await savedText()).not.toContain('After the backup'));
  await eventually(async () => expect(await owner.get(`/cases/${kept.id}/notes`)).toMatchObject([{ body: 'Written offline' }]));
  await eventually(() => expect(outbox.list()).toMatchObject([{ input: { caseId: lost.id, values: { body: 'Written offline' } } }]));
});

test('signing out wipes the cases that were kept, and their files', async () => {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Plant room' });
  await startDevice(owner);
  const source = temporaryPath();
  writeFileSync(source, 'Close valve 4 first.');
  await keptFilesOf(owner.id).keep(id);
  await keptFilesOf(owner.id).save('manual', source);
  const held = async () => [await keptFilesOf(owner.id).load(), await keptFilesOf(owner.id).names()];
  expect(await held()).toEqual([[id], ['manual']]);
  const rowsOfCase = async () => Object.keys(await storedRows()).filter((key) => key.includes(id));
  await eventually(async () => expect((await rowsOfCase()).length).toBeGreaterThan(CASE_PARTS.length));
  await signOut();
  expect(await rowsOfCase()).toEqual([]);
  expect(await held()).toEqual([[], []]);
});
