import { createTaskSchema, TASK_FIELD_LABELS, TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import { differing } from '../edits';
import { create, destroy, edit } from '../requests';

const pathOf = ({ id }) => `/tasks/${id}`;
const tasksOf = (api, caseId) => api.get(`/cases/${caseId}/tasks`);
const read = async ({ api, id, caseId }) => (await tasksOf(api, caseId)).find((task) => task.id === id);
const editTask = (attempt) => edit(attempt, pathOf(attempt), { read: () => read(attempt) });
const show = ({ put }, task) => put.task(task);
const form = { offline: 'draft', schema: createTaskSchema.omit({ id: true, checklistItemId: true }), labels: TASK_FIELD_LABELS, show };
// Adds and moves decide the order of a case's tasks between them.
const orderLane = ({ caseId }) => `tasks/${caseId}`;
const toTasks = ({ caseId }) => ['CaseDetail', { caseId, tab: 'tasks' }];

export const createTask = {
  ...form,
  name: 'createTask',
  lane: orderLane,
  movable: true,
  describe: ({ subject }) => (subject ? `New task for “${subject}”` : 'New task'),
  route(input) {
    const { id, caseId, slot, checklistItemId } = input;
    if (checklistItemId) return ['Checklist', { caseId, taskFor: checklistItemId }];
    return slot ? toTasks(input) : ['TaskEditor', { caseId, draftId: id }];
  },
  // What is in a slot still shows in its own field.
  preview: ({ id, caseId, slot, values }) => !slot && !!values.title?.trim() && { of: 'task', id, add: { status: 'todo', ...values, id, caseId } },
  send: (attempt) => create(attempt, `/cases/${attempt.caseId}/tasks`, pathOf(attempt), { checklistItemId: attempt.checklistItemId }),
};

export const updateTask = {
  ...form,
  name: 'updateTask',
  describe: ({ subject }) => `Changes to “${subject}”`,
  route: ({ id, caseId }) => ['TaskEditor', { caseId, taskId: id }],
  preview: ({ id }) => ({ of: 'task', id }),
  send: editTask,
};

export const setTaskStatus = {
  name: 'setTaskStatus',
  offline: 'draft',
  describe: ({ subject, values }) => `Mark “${subject}” as ${TASK_STATUS_LABELS[values.status].toLowerCase()}`,
  route: toTasks,
  preview: ({ id, values }) => ({ of: 'task', id, set: values }),
  send: editTask,
  show,
};

export const planTask = {
  ...setTaskStatus,
  name: 'planTask',
  labels: TASK_FIELD_LABELS,
  describe: ({ subject }) => `Changes to “${subject}”`,
};

export const moveTask = {
  name: 'moveTask',
  lane: orderLane,
  describe: ({ subject }) => `Move “${subject}” in the list`,
  preview: ({ id, afterTaskId }) => ({ of: 'task', id, after: afterTaskId }),
  send: (attempt) => attempt.api.post(`${pathOf(attempt)}/move`, { afterTaskId: attempt.afterTaskId }),
  show: ({ put }, _task, { id, caseId, afterTaskId }) => put.taskOrder({ id, caseId, afterTaskId }),
};

export const deleteTask = {
  name: 'deleteTask',
  describe: ({ subject }) => `Delete “${subject}”`,
  send: (attempt) => destroy(attempt, pathOf(attempt)),
  show: ({ remove }, _task, { id, caseId }) => remove.task({ id, caseId }),
};

const caseIdsOf = (tasks) => [...new Set(tasks.map(({ caseId }) => caseId))];

/** Its input is `{ id, tasks: [{ id, caseId, version, changes? }], values }`, and its result `{ updated, refused }`. */
export const changeTasks = {
  name: 'changeTasks',
  lane: () => 'bulk',
  labels: TASK_FIELD_LABELS,
  describe: ({ tasks }) => (tasks.length === 1 ? 'Change 1 task' : `Change ${tasks.length} tasks`),
  async send({ api, tasks, values, sent }) {
    const result = await api.post('/tasks/bulk', { tasks: tasks.map(({ id, version, changes }) => ({ id, version, changes })), changes: values });
    if (!sent) return result;
    // A repeat is refused for the very tasks that the first try changed.
    const doubted = new Set(result.refused.filter(({ code }) => code !== 'not_found').map(({ id }) => id));
    const isAsWanted = (task) => differing({ ...values, ...tasks.find(({ id }) => id === task.id).changes }, task).length === 0;
    const arrived = [];
    for (const caseId of caseIdsOf(tasks.filter(({ id }) => doubted.has(id)))) {
      arrived.push(...(await tasksOf(api, caseId)).filter((task) => doubted.has(task.id) && isAsWanted(task)));
    }
    return { updated: [...result.updated, ...arrived], refused: result.refused.filter(({ id }) => !arrived.some((task) => task.id === id)) };
  },
  unmet: ({ updated, refused }) => refused.length > 0 && `Changed: ${updated.length}. Not changed: ${refused.length}. ${refused[0].message}`,
  show: ({ refresh }, _result, { tasks }) => refresh.cases(caseIdsOf(tasks)),
};
