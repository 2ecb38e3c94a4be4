import { v5 as nameToId } from 'uuid';
import { CASE_FIELD_LABELS, CASE_STATUS_LABELS, createCaseSchema } from '@teamcase/domain/cases';
import { firstTaskOf, isOpenTask, TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import { fingerprint } from '../edits';
import { create, destroy, edit, unlessAlready } from '../requests';
import { changeTasks } from './tasks';

const pathOf = ({ id }) => `/cases/${id}`;
const read = (attempt) => attempt.api.get(pathOf(attempt));
const editCase = (attempt) => edit(attempt, pathOf(attempt), { read: () => read(attempt) });
const show = ({ put }, record) => put.case(record);
const form = { offline: 'draft', schema: createCaseSchema.omit({ id: true }), labels: CASE_FIELD_LABELS, show };

function tasksOf({ values, finish, move }) {
  const finished = (values.status === 'closed' && finish?.tasks) || [];
  return { finished, moved: (values.ownerMemberId && move?.tasks.filter(({ id }) => !finished.some((task) => task.id === id))) || [] };
}

function tasksInWords(input) {
  const { finished, moved } = tasksOf(input);
  const clause = (verb, { length }) => (length > 0 ? `, and ${verb} ${length} of its tasks` : '');
  return clause(input.finish?.status === 'done' ? 'complete' : 'cancel', finished) + clause('move', moved);
}

/**
 * An edit that takes open tasks along: `finish: { status, tasks }` if it closes the case, and `move: { tasks }` if it changes the owner.
 * It names the tasks as the person saw them, so one that was added or changed since is left alone. Its result says which in `tasksLeft`.
 */
const withTasks = {
  // Work within the case comes first: handing the case over may end the right to do it.
  goesLast: true,
  afterEdit(input, task) {
    const isBehind = ({ id, version }) => id === task.id && version === task.version - 1;
    const { finish, move } = input;
    if (![finish, move].some((part) => part?.tasks.some(isBehind)) || !isOpenTask(task)) return null;
    const followed = (part) => part && { ...part, tasks: part.tasks.map((named) => (isBehind(named) ? { ...named, version: task.version } : named)) };
    return { ...input, finish: followed(finish), move: followed(move) };
  },
  async send(attempt) {
    const { values, finish } = attempt;
    const record = await editCase(attempt);
    const { finished, moved } = tasksOf(attempt);
    const change = async (tasks, changes) => (tasks.length > 0 ? (await changeTasks.send({ ...attempt, tasks, values: changes })).refused : []);
    if (finished.length + moved.length === 0) return record;
    const refused = [...(await change(finished, { status: finish?.status })), ...(await change(moved, { assigneeMemberId: values.ownerMemberId }))];
    return { ...record, tasksLeft: refused.filter(({ code }) => code !== 'not_found') };
  },
  unmet: ({ tasksLeft }) => tasksLeft?.length > 0 && `The case was changed, but not ${tasksLeft.length} of its tasks. ${tasksLeft[0].message}`,
  show({ put, refresh }, { tasksLeft, ...record }) {
    put.case(record);
    if (tasksLeft) refresh.cases([record.id]);
  },
};

/** An earlier try may have made the case with another date, which its first task then holds. Resolves whether that may be so. */
async function redate({ api, values: { dueDate }, sent }, record) {
  if (!sent?.dueDate?.some((mark) => mark !== fingerprint(dueDate))) return false;
  const tasksPath = `${pathOf(record)}/tasks`;
  const [first] = await api.get(tasksPath);
  const isFirstTask = first?.dueDate && [fingerprint(dueDate), ...sent.dueDate].includes(fingerprint(first.dueDate));
  if (isFirstTask && first.version === 1) await api.patch(`/tasks/${first.id}`, { dueDate, version: first.version });
  else if (!isFirstTask && dueDate && sent.dueDate.includes(fingerprint(null))) {
    await api.post(tasksPath, { id: nameToId('first task', record.id), ...firstTaskOf(record, dueDate) });
  }
  return true;
}

export const createCase = {
  ...form,
  name: 'createCase',
  labels: { ...CASE_FIELD_LABELS, templateId: 'Template', dueDate: TASK_FIELD_LABELS.dueDate },
  // One after the other, so that references follow the order in which the cases were written.
  lane: () => 'newCases',
  describe: () => 'New case',
  route: ({ id }) => ['CaseEditor', { draftId: id }],
  async send(attempt) {
    const record = await create(attempt, '/cases', pathOf(attempt));
    return (await redate(attempt, record)) ? read(attempt) : record;
  },
};

export const updateCase = {
  ...form,
  ...withTasks,
  name: 'updateCase',
  describe: (input) => `Changes to the case${tasksInWords(input)}`,
  route: ({ id }) => ['CaseEditor', { caseId: id }],
  preview: ({ id }) => ({ of: 'case', id }),
};

export const setCaseStatus = {
  ...withTasks,
  name: 'setCaseStatus',
  offline: 'draft',
  describe: (input) => `Change the status to ${CASE_STATUS_LABELS[input.values.status]}${tasksInWords(input)}`,
  route: ({ id }) => ['CaseDetail', { caseId: id }],
  preview: ({ id, values }) => ({ of: 'case', id, set: values }),
};

export const archiveCase = { name: 'archiveCase', describe: () => 'Archive the case', send: editCase, show };

export const restoreCase = {
  name: 'restoreCase',
  describe: () => 'Restore the case',
  send: async (attempt) => (await unlessAlready(attempt.api.post(`${pathOf(attempt)}/restore`), 'case_not_archived')) ?? read(attempt),
  show,
};

export const deleteCase = {
  name: 'deleteCase',
  describe: () => 'Delete the case',
  send: (attempt) => destroy(attempt, pathOf(attempt)),
  show: ({ remove }, deleted, { id }) => remove.case({ ...deleted, id }),
};
