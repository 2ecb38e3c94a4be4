// The real outbox against the real API, without screens. Only the link between them is faked.
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { answer, caseWithChecklist } from '../../api/test/support/checklists';
import { MARKUP, statementOf } from '../../api/test/support/signatures';
import { deviceStore } from '../src/services/device/deviceStore';
import { editOf } from '../src/services/outbox/edits';
import { archiveCase, createCase, deleteCase, restoreCase, setCaseStatus, updateCase } from '../src/services/outbox/kinds/cases';
import { answerItem, remarkItem } from '../src/services/outbox/kinds/checklists';
import { createNote } from '../src/services/outbox/kinds/notes';
import { addSignature } from '../src/services/outbox/kinds/signatures';
import { changeTasks, createTask, planTask, setTaskStatus, updateTask } from '../src/services/outbox/kinds/tasks';
import { asText } from '../src/services/outbox/wording';
import { link, startDevice, until } from './support/outboxDevice';
import OLD_DRAFTS from './support/draftsOf1.0.0.json';

const TEXT_ITEMS = ['Remarks', 'Advice'].map((label) => ({ label, type: 'text' }));

async function setUp() {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const { caseId, items } = await caseWithChecklist(owner, TEXT_ITEMS);
  const addTask = (title) => owner.post(`/cases/${caseId}/tasks`, { title, assigneeMemberId: ben.id });
  const tasks = [await addTask('Drain'), await addTask('Refill')];
  const read = (part) => owner.get(`/cases/${caseId}${part}`);
  return { owner, ben, caseId, items, tasks, read, device: await startDevice(ben) };
}

const answerOf = (item, caseId, value) => ({ ...editOf(item, { value }), caseId, subject: item.label, item });

test('a case that was closed offline lists the task that Send all could no longer finish', async () => {
  const { owner, tasks, read, device } = await setUp();
  const closing = { ...editOf(await read(''), { status: 'closed' }), finish: { status: 'cancelled', tasks } };
  await owner.patch(`/tasks/${tasks[1].id}`, { status: 'in_progress', version: 1 });
  await device.setOnline(false);
  await device.outbox.send(setCaseStatus, closing);
  await device.setOnline(true);
  expect(await device.outbox.sendAll()).toMatchObject([{ status: 'refused' }]);
  expect(device.outbox.list()).toMatchObject([{ refusal: { message: expect.stringContaining('but not 1 of its tasks') } }]);
  expect(await read('/tasks')).toMatchObject([{ status: 'cancelled' }, { status: 'in_progress' }]);
});

test('a case that was closed offline finishes a task that I had changed offline before', async () => {
  const { tasks, read, device } = await setUp();
  const closing = { ...editOf(await read(''), { status: 'closed' }), finish: { status: 'done', tasks } };
  await device.setOnline(false);
  await device.outbox.send(setTaskStatus, editOf(tasks[0], { status: 'in_progress' }));
  await device.outbox.send(updateTask, editOf(tasks[0], { notes: 'Valve is stiff' }));
  await device.outbox.send(setCaseStatus, closing);
  await device.setOnline(true);
  expect(await device.outbox.sendAll()).toMatchObject(Array(3).fill({ status: 'done' }));
  expect(await read('/tasks')).toMatchObject([{ status: 'done', notes: 'Valve is stiff' }, { status: 'done' }]);
});

test('a tap after a conflict starts from the task as it shows, and takes nothing of the refused one along', async () => {
  const { owner, tasks, read, device } = await setUp();
  const [drain, refill] = tasks;
  await owner.patch(`/tasks/${drain.id}`, { status: 'cancelled', version: 1 });
  expect(await device.outbox.send(setTaskStatus, editOf(drain, { status: 'done' }))).toMatchObject({ status: 'refused' });
  expect(await device.outbox.send(setTaskStatus, editOf(device.seen(drain.id), { status: 'todo' }))).toMatchObject({ status: 'done' });
  expect((await read('/tasks'))[0].status).toBe('todo');

  await owner.patch(`/tasks/${refill.id}`, { dueDate: '2031-07-20', version: 1 });
  expect(await device.outbox.send(planTask, editOf(refill, { dueDate: '2031-07-21' }))).toMatchObject({ status: 'refused' });
  expect(await device.outbox.send(planTask, editOf(device.seen(refill.id), { assigneeMemberId: owner.id }))).toMatchObject({ status: 'done' });
  expect((await read('/tasks'))[1]).toMatchObject({ assigneeMemberId: owner.id, dueDate: '2031-07-20' });
  expect(device.outbox.list()).toEqual([]);
});

describe('a lost reply', () => {
  test('to a quick task, which then gains notes in the editor, stores them too', async () => {
    const { caseId, read, device } = await setUp();
    const id = uuid();
    link.faults = ['loseReply', 'loseReply'];
    expect(await device.outbox.send(createTask, { id, caseId, values: { title: 'Flush' } })).toMatchObject({ status: 'unknown' });
    const filled = { id, caseId, values: { title: 'Flush', notes: 'Bring the long hose', urgent: true } };
    device.outbox.keep(createTask, filled);
    link.faults = ['loseReply'];
    expect(await device.outbox.send(createTask, filled)).toMatchObject({ status: 'done' });
    expect((await read('/tasks')).slice(2)).toMatchObject([filled.values]);
  });

  test('to a create, after which the assignee and the date are cleared, stores what the form shows', async () => {
    const { ben, caseId, read, device } = await setUp();
    const input = (values) => ({ id, caseId, values: { title: 'Flush', ...values } });
    const id = uuid();
    link.faults = ['loseReply', 'loseReply'];
    expect(await device.outbox.send(createTask, input({ assigneeMemberId: ben.id, dueDate: '2031-07-20' }))).toMatchObject({ status: 'unknown' });
    expect(await device.outbox.send(createTask, input({ assigneeMemberId: null, dueDate: null }))).toMatchObject({ status: 'done' });
    expect((await read('/tasks')).slice(2)).toMatchObject([{ id, assigneeMemberId: null, dueDate: null }]);
  });

  test('to each of an answer, its remark and their signature stores each once, and the signature stands', async () => {
    const { ben, caseId, items, read, device } = await setUp();
    const statement = await statementOf(ben, caseId);
    Object.assign(statement.checklist.items[0], { value: 'Noisy', remark: 'Since May' });
    await device.setOnline(false);
    await device.outbox.send(answerItem, answerOf(items[0], caseId, 'Noisy'));
    await device.outbox.send(remarkItem, { ...editOf(items[0], { remark: 'Since May' }), caseId });
    await device.outbox.send(addSignature, { id: uuid(), caseId, statement, values: { name: 'Dana', role: 'customer', drawing: MARKUP } });
    await device.restart();
    link.faults = ['loseReply', null, 'loseReply', null, 'loseReply'];
    await device.setOnline(true);
    await device.idle();
    expect(device.outbox.list()).toEqual([]);
    expect(await read('/signatures')).toMatchObject([{ state: 'valid', statement }]);
  });

  test('to a tick or a bulk change is told as done, even where the change took away the right to repeat it', async () => {
    const { owner, tasks, read, device } = await setUp();
    link.faults = ['loseReply'];
    const { status, result } = await device.outbox.send(setTaskStatus, editOf(tasks[0], { status: 'done' }));
    expect([status, result.version]).toEqual(['done', 2]);
    link.faults = ['loseReply'];
    const bulk = await device.outbox.run(changeTasks, { id: uuid(), tasks: [result], values: { assigneeMemberId: owner.id } });
    expect(bulk).toMatchObject({ updated: [{ version: 3 }], refused: [] });
    link.faults = ['loseReply'];
    expect(await device.outbox.send(updateTask, editOf(tasks[1], { assigneeMemberId: owner.id }))).toMatchObject({ status: 'done' });
    expect(await read('/tasks')).toMatchObject([{ version: 3 }, { version: 2 }]);
  });

  test.each([
    ['moved', '2031-07-20'],
    ['added', null],
  ])('to a new case, after which its date is %s, leaves one task on the day that the form shows', async (_how, firstDate) => {
    const { owner, device } = await setUp();
    const id = uuid();
    const input = (dueDate) => ({ id, values: { title: 'Boiler service', dueDate } });
    link.faults = ['loseReply', 'loseReply'];
    expect(await device.outbox.send(createCase, input(firstDate))).toMatchObject({ status: 'unknown' });
    link.faults = [null, 'loseReply'];
    expect(await device.outbox.send(createCase, input('2031-08-01'))).toMatchObject({ status: 'done', result: { nextDueDate: '2031-08-01' } });
    expect(await owner.get(`/cases/${id}/tasks`)).toMatchObject([{ title: 'Boiler service', dueDate: '2031-08-01' }]);
  });

  test.each([
    ['closing a case', ['loseReply']],
    ['finishing its tasks with it', [null, 'loseReply']],
  ])('to %s finishes the tasks that were seen, and no others', async (_step, faults) => {
    const { owner, caseId, tasks, read, device } = await setUp();
    await owner.patch(`/tasks/${tasks[1].id}`, { title: 'Top up', version: 1 });
    await owner.post(`/cases/${caseId}/tasks`, { title: 'Added since' });
    link.faults = faults;
    const { tasksLeft } = await device.outbox.run(setCaseStatus, {
      ...editOf(await read(''), { status: 'closed' }),
      finish: { status: 'done', tasks },
    });
    expect(tasksLeft).toMatchObject([{ id: tasks[1].id }]);
    expect(await read('/tasks')).toMatchObject([{ status: 'done', version: 2 }, { status: 'todo' }, { status: 'todo' }]);
    expect(await read('')).toMatchObject({ status: 'closed', version: 2 });
  });

  test('to a bulk change leaves the part that was refused listed', async () => {
    const { owner, tasks, device } = await setUp();
    await owner.patch(`/tasks/${tasks[1].id}`, { title: 'Top up', version: 1 });
    link.faults = ['loseReply', 'loseReply'];
    await expect(device.outbox.run(changeTasks, { id: uuid(), tasks, values: { status: 'done' } })).rejects.toThrow('may or may not');
    await device.idle();
    expect(device.outbox.list()).toMatchObject([{ refusal: { message: expect.stringContaining('Changed: 1. Not changed: 1.') } }]);
  });

  test('to a tick that a colleague has since undone is a conflict, and not a second tick', async () => {
    const { owner, tasks, read, device } = await setUp();
    link.faults = ['loseReply', 'loseReply'];
    await device.outbox.send(setTaskStatus, editOf(tasks[0], { status: 'done' }));
    await device.setOnline(false);
    await owner.patch(`/tasks/${tasks[0].id}`, { status: 'todo', version: 2 });
    await device.setOnline(true);
    await until(() => device.outbox.list()[0].refusal);
    expect(device.outbox.list()[0].refusal.theirs).toEqual({ status: 'todo' });
    expect((await read('/tasks'))[0].status).toBe('todo');
  });

  test('or a double tap on Archive, Restore or Delete is no error', async () => {
    const { owner } = await backend.createTeam();
    const record = await owner.post('/cases', { title: 'Pump room leak' });
    const { outbox } = await startDevice(owner);
    link.faults = ['loseReply'];
    await outbox.run(archiveCase, editOf(record, { status: 'archived' }));
    const restore = () => outbox.run(restoreCase, { id: record.id });
    expect([...(await Promise.all([restore(), restore()])), await restore()]).toMatchObject(Array(3).fill({ status: 'open', version: 3 }));
    link.faults = ['loseReply'];
    await outbox.run(deleteCase, { id: record.id });
    expect([await owner.get('/cases'), outbox.list()]).toEqual([[], []]);
  });
});

test('the device keeps what was typed, and no other text of the record', async () => {
  const { owner, ben, device } = await setUp();
  const record = await owner.post('/cases', { title: 'Old title', description: 'Door code 4711' });
  device.outbox.keep(updateCase, editOf(record, { title: 'New title' }));
  const stored = JSON.stringify(await deviceStore(ben.id, 'outbox', { keystrokeSafe: true }).entries());
  expect(stored).toContain('New title');
  expect(stored).not.toMatch(/Old title|4711/);
});

test('a restart in the middle of storing a change leaves one draft, the later one', async () => {
  const { ben, device } = await setUp();
  const id = uuid();
  device.outbox.keep(createCase, { id, values: { title: 'First' } });
  await device.restart();
  const shelf = deviceStore(ben.id, 'outbox', { keystrokeSafe: true });
  const [oldRow] = await shelf.entries();
  await device.setOnline(false);
  await device.outbox.send(createCase, { id, values: { title: 'Second' } });
  await shelf.set(...oldRow);
  await device.restart();
  expect(device.outbox.list()).toMatchObject([{ input: { values: { title: 'Second' } } }]);
});

test('nothing is stranded by a deleted task or a removed checklist, and notes keep the time of writing', async () => {
  const { owner, caseId, items, tasks, read, device } = await setUp();
  await owner.patch(`/cases/${caseId}`, { ownerMemberId: device.memberId, version: 1 });
  await device.setOnline(false);
  const writtenAt = Date.now() - 3600_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(writtenAt);
  await device.outbox.send(createNote, { id: uuid(), caseId, taskId: tasks[0].id, values: { body: 'Valve is stiff' } });
  await device.outbox.send(answerItem, answerOf(items[0], caseId, 'Noisy fan'));
  clock.mockRestore();
  await owner.delete(`/tasks/${tasks[0].id}`);
  await owner.delete(`/cases/${caseId}/checklist`);
  await device.setOnline(true);
  await device.idle();

  const [refused, ...others] = device.outbox.list();
  expect([refused.refusal.code, others]).toEqual(['not_found', []]);
  await device.outbox.replace(refused, createNote, { caseId, values: { body: asText(refused) } });
  expect(await read('/notes')).toMatchObject([
    { body: 'Answer to “Remarks”\nAnswer: Noisy fan', writtenAt: new Date(writtenAt).toISOString() },
    { body: 'Valve is stiff', taskId: null, writtenAt: new Date(writtenAt).toISOString() },
  ]);
});

test('drafts of 1.0.0 open whole, stay drafts, and go with Send all', async () => {
  const { owner } = await backend.createTeam();
  const { caseId, items, read } = await caseWithChecklist(owner, [
    { label: 'Flue: is clear', type: 'check' },
    { label: 'Pressure', type: 'number' },
  ]);
  const task = await owner.post(`/cases/${caseId}/tasks`, { title: 'Drain' });
  const ids = { CASE: caseId, TASK: task.id, CHECK: items[0].id, NUMBER: items[1].id, ME: owner.id };
  const drafts = JSON.parse(JSON.stringify(OLD_DRAFTS).replace(/\$([A-Z]+)/g, (_all, name) => ids[name]));
  for (const draft of drafts) await deviceStore(owner.id, 'drafts', { keystrokeSafe: true }).set(draft.id, draft);

  const device = await startDevice(owner);
  await device.restart();
  await device.idle();
  expect(device.outbox.list().map((entry) => `${entry.state} | ${asText(entry, () => 'Olivia')}`)).toEqual([
    'draft | New case\nTitle: Cracked window\nOwner: Olivia',
    'draft | Changes to the case\nLocation: Basement',
    'draft | Changes to “Drain”\nNotes: Use the long hose',
    'draft | New task\nTitle: Refill',
    'draft | New task\nTitle: Bleed',
    'draft | Key at reception',
    'draft | Answer to “Flue: is clear”\nAnswer: Fail',
    'draft | Answer to “Pressure”\nAnswer: 1,5',
    'draft | Changes to your profile\nName: Liv',
  ]);
  expect(await owner.get('/cases')).toHaveLength(1);

  await device.outbox.sendAll();
  expect(device.outbox.list()).toEqual([]);
  expect(await owner.get('/cases?sort=created')).toMatchObject([{ title: 'Cracked window' }, { locationText: 'Basement' }]);
  expect(await owner.get(`/cases/${caseId}/tasks`)).toMatchObject([{ notes: 'Use the long hose' }, { title: 'Refill' }, { title: 'Bleed' }]);
  expect((await read()).map(({ value }) => value)).toEqual(['fail', 1.5]);
  expect(await owner.get(`/cases/${caseId}/notes`)).toMatchObject([{ body: 'Key at reception' }]);
});

const which = fc.nat(1);
const taps = fc.constantFrom(1, 1, 2);
const step = (name, fields = {}) => fc.record({ name: fc.constant(name), ...fields });
const steps = fc.array(
  fc.oneof(
    step('note', { taps }),
    step('create', { which, taps, saves: fc.boolean() }),
    step('retype', { saves: fc.boolean() }),
    step('edit', { which, taps, saves: fc.boolean() }),
    step('tick', { which, taps }),
    step('answer', { which, taps }),
    step('colleague', { which, what: fc.constantFrom('title', 'notes', 'answer', 'reopen', 'delete') }),
    step('faults', { faults: fc.array(fc.constantFrom('loseRequest', 'loseReply', 'loseReply', 'serverFault', null), { maxLength: 5 }) }),
    step('signal', { online: fc.boolean() }),
    ...['restart', 'sendAll', 'refetch', 'pause', 'pause'].map((name) => step(name))
  ),
  { minLength: 15, maxLength: 40 }
);

test('whatever the link and a colleague do, everything arrives exactly once or is still listed, and no message is false', async () => {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const device = await startDevice(ben);
  let count = 0;

  async function day(script) {
    const { caseId, template, read: readItems } = await caseWithChecklist(owner, TEXT_ITEMS, { ownerMemberId: ben.id });
    await owner.delete(`/templates/${template.id}`);
    const read = (part) => owner.get(`/cases/${caseId}/${part}?limit=200`);
    const taskIds = [];
    for (const title of ['Drain', 'Refill']) taskIds.push((await owner.post(`/cases/${caseId}/tasks`, { title })).id);
    const refetch = async () => [...(await read('tasks')), ...(await readItems())].forEach(device.see);
    await refetch();
    const itemIds = (await readItems()).map(({ id }) => id);

    // Every text is new, so the server's log says how often each arrived.
    const text = (who) => `${who} ${(count += 1)}.`;
    const intents = [];
    const told = [];
    const knownWhenEditing = new Set(['Drain', 'Refill', '', null]);
    let lastCreate;

    function intend(kind, input, { taps = 1, saves = true }) {
      const intent = { kind, input, value: Object.values(input.values)[0], key: `${kind.name}/${input.id}` };
      intents.push(intent);
      if (!saves) return device.outbox.keep(kind, input);
      for (let tap = 0; tap < taps; tap += 1) device.outbox.send(kind, input).then(({ status }) => told.push({ intent, status }));
    }

    const acts = {
      note: (options) => intend(createNote, { id: uuid(), caseId, values: { body: text('mine') } }, options),
      create(options) {
        lastCreate = [[createTask, createCase][options.which], uuid()];
        intend(lastCreate[0], { id: lastCreate[1], caseId, values: { title: text('mine') } }, options);
      },
      // A form is there to type in only until its save is confirmed.
      retype(options) {
        if (!device.outbox.list().some(({ input }) => input.id === lastCreate?.[1])) return;
        intend(lastCreate[0], { id: lastCreate[1], caseId, values: { title: text('mine') } }, options);
      },
      edit(options) {
        const task = device.seen(taskIds[options.which]);
        knownWhenEditing.add(task.title);
        intend(updateTask, editOf(task, { title: text('mine') }), options);
      },
      tick(options) {
        const task = device.seen(taskIds[options.which]);
        if (!intents.some(({ key }) => key === `setTaskStatus/${task.id}`)) intend(setTaskStatus, editOf(task, { status: 'done' }), options);
      },
      answer(options) {
        const item = device.seen(itemIds[options.which]);
        knownWhenEditing.add(item.value);
        intend(answerItem, answerOf(item, caseId, text('mine')), options);
      },
      async colleague({ which: index, what }) {
        const task = (await read('tasks')).find(({ id }) => id === taskIds[index]);
        const item = (await readItems())[index];
        const change = (values) => owner.patch(`/tasks/${task.id}`, { ...values, version: task.version });
        const act = {
          answer: () => answer(owner, item, text('theirs')),
          delete: () => owner.delete(`/tasks/${task.id}`),
          reopen: () => change({ status: 'todo' }),
        };
        // The device may get in between the colleague's read and write.
        if (task) await (act[what]?.() ?? change({ [what]: text('theirs') })).catch((error) => expect(error.status).toBe(409));
      },
      faults: ({ faults }) => void (link.faults = [...faults]),
      signal: ({ online }) => device.setOnline(online),
      restart: device.restart,
      sendAll: () => void device.outbox.sendAll(),
      refetch,
      pause: () => until(() => device.outbox.list().every(({ state }) => state !== 'sending')),
    };
    for (const next of script) await acts[next.name](next);

    link.faults = [];
    await device.setOnline(false);
    await device.setOnline(true);
    await device.idle();
    await device.outbox.sendAll();
    await device.idle();
    await device.restart();

    const listed = device.outbox.list();
    const myLog = (await read('activity')).filter(({ actorMemberId }) => actorMemberId === ben.id);
    const myChanges = myLog.flatMap(({ payload }) => Object.values(payload.changes ?? {}).map((change) => ({ ...change, taskId: payload.taskId })));
    const stored = [...(await read('notes')), ...(await read('tasks')), ...(await owner.get('/cases?sort=created&limit=200'))];
    function arrivals({ kind, input, value }) {
      if (!input.base) return stored.filter(({ body, title }) => (body ?? title) === value).length;
      return myChanges.filter(({ to, taskId }) => to === value && (kind !== setTaskStatus || taskId === input.id)).length;
    }
    const lastOf = ({ key }) => intents.findLast((other) => other.key === key);
    const entryOf = ({ key }) => listed.find(({ kind, input }) => `${kind}/${input.id}` === key);

    for (const intent of intents) {
      expect(arrivals(intent)).toBeLessThanOrEqual(1);
      if (intent !== lastOf(intent)) continue;
      const entry = entryOf(intent);
      if (entry) expect(entry).toMatchObject({ state: 'refused', input: { values: intent.input.values }, refusal: { message: expect.any(String) } });
      else expect([intent.value, arrivals(intent)]).toEqual([intent.value, 1]);
      // What is listed as refused, with no word that it may have arrived, has not.
      if (entry && !entry.sent) expect(arrivals(intent)).toBe(0);
      // Only a colleague can stand in the way.
      if (entry) expect(script.some(({ name }) => name === 'colleague')).toBe(true);
    }
    for (const { intent, status } of told) {
      const thisOrLater = intents.slice(intents.indexOf(intent)).filter(({ key }) => key === intent.key);
      if (status === 'done' && intent.input.base) expect(thisOrLater.some(arrivals)).toBe(true);
      if (status === 'done' && !intent.input.base) expect(stored.some(({ id }) => id === intent.input.id)).toBe(true);
    }
    // None of a colleague's words were replaced unseen.
    expect(myChanges.filter(({ from }) => from?.startsWith('theirs') && !knownWhenEditing.has(from))).toEqual([]);
    await Promise.all(listed.map(device.outbox.discard));
    await backend.moveClock(60_000);
  }

  await fc.assert(fc.asyncProperty(steps, day), {
    seed: Number(process.env.SEED ?? 13),
    numRuns: Number(process.env.RUNS ?? 25),
    endOnFailure: true,
  });
}, 600_000);
