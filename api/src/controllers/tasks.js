import {
  bulkTaskChangeSchema,
  createTaskSchema,
  moveTaskSchema,
  taskListQuerySchema,
  updateTaskSchema,
  workloadQuerySchema,
} from '@teamcase/domain/tasks';
import { OpenTask, Task } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { getTask, listCaseTasks, listOpenTasks, teamWorkload } from '../services/tasks/taskLists.js';
import { deleteTask } from '../services/tasks/taskRemoval.js';
import { createTask, moveTask, updateTask, updateTasks } from '../services/tasks/tasks.js';

export default [
  route('GET /cases/:id/tasks', { summary: "A case's tasks, in order", reply: Task.array() }, ({ params }) => listCaseTasks(params.id)),
  route('POST /cases/:id/tasks', { summary: 'Add a task', body: createTaskSchema, status: 201, reply: Task }, ({ member, params, body }) =>
    createTask(member, params.id, body)
  ),
  route(
    'GET /tasks',
    { summary: 'Open tasks across cases, soonest first', query: taskListQuerySchema, paged: true, reply: OpenTask },
    ({ member, query }) => listOpenTasks(member, query)
  ),
  route('GET /tasks/workload', { summary: 'Count open tasks by assignee', query: workloadQuerySchema }, ({ query }) => teamWorkload(query)),
  route('POST /tasks/bulk', { summary: 'Change several tasks', body: bulkTaskChangeSchema }, ({ member, body }) => updateTasks(member, body)),
  route('GET /tasks/:id', { summary: 'Read a task', reply: Task }, ({ params }) => getTask(params.id)),
  route('PATCH /tasks/:id', { summary: 'Edit a task', body: updateTaskSchema, reply: Task }, ({ member, params, body }) =>
    updateTask(member, params.id, body)
  ),
  route('POST /tasks/:id/move', { summary: 'Move a task within its case', body: moveTaskSchema, reply: Task }, ({ member, params, body }) =>
    moveTask(member, params.id, body)
  ),
  route('DELETE /tasks/:id', { summary: 'Move a task to the trash', reply: Task }, ({ member, params }) => deleteTask(member, params.id)),
];
