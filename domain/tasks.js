import * as z from 'zod';
import { defineErrors } from './errors.js';
import { clientId, flag, oneOf, pageFields, plainDate, queryFlag, uuid, version } from './fields.js';
import { changesSchema, clearField, labelsOf, longTextField, requiredTextField } from './recordFields.js';

export const TASK_STATUS_LABELS = { todo: 'To do', in_progress: 'In progress', done: 'Done', cancelled: 'Cancelled' };
export const TASK_STATUSES = Object.keys(TASK_STATUS_LABELS);
export const OPEN_TASK_STATUSES = ['todo', 'in_progress'];
export const MAX_TASKS_PER_CASE = 5000;
export const MAX_TASKS_PER_BULK_CHANGE = 200;

export const TASK_FIELDS = {
  title: requiredTextField('Title', 120, { search: 'name' }),
  notes: longTextField('Notes', 2000, { search: 'prose' }),
  assigneeMemberId: clearField('Assignee', (label) => uuid(label).nullable()),
  dueDate: clearField('Due date', (label) => plainDate(label).nullable()),
  status: clearField('Status', (label) => oneOf(label, TASK_STATUSES), 'todo'),
  urgent: clearField('Urgent', flag, false),
  internal: clearField('Internal', flag, false),
};
export const TASK_FIELD_LABELS = labelsOf(TASK_FIELDS);

export const taskTitle = TASK_FIELDS.title.schema;

const editableFields = changesSchema(TASK_FIELDS);

export const createTaskSchema = editableFields.extend({ id: clientId, title: taskTitle, checklistItemId: uuid('Checklist item').nullish() });
export const updateTaskSchema = editableFields.extend({ version });
export const moveTaskSchema = z.object({ afterTaskId: uuid('The task to follow').nullable() });

const bulkChanges = z.object(editableFields.pick({ assigneeMemberId: true, dueDate: true, status: true }).shape, 'Changes must be an object.');

export const bulkTaskChangeSchema = z.object({
  tasks: z
    .array(z.object({ id: uuid('Task'), version, changes: bulkChanges.optional() }), 'Choose at least one task.')
    .min(1, 'Choose at least one task.')
    .max(MAX_TASKS_PER_BULK_CHANGE, `At most ${MAX_TASKS_PER_BULK_CHANGE} tasks can be changed at once.`),
  changes: bulkChanges,
});

export const taskFilterSchema = z.object({
  assignee: z.union([z.enum(['me', 'none', 'any']), uuid('Assignee')], 'Assignee must be me, none, any or a member id.').default('any'),
  urgent: queryFlag('Urgent').optional(),
  dueBefore: plainDate('Due before').optional(),
  undated: queryFlag('Undated').optional(),
});
export const taskListQuerySchema = taskFilterSchema.extend(pageFields);
export const workloadQuerySchema = z.object({ today: plainDate('Today') });

export const isOpenTask = (task) => OPEN_TASK_STATUSES.includes(task.status);

/** The task that stands for a new case's due date, since a case has no date of its own. */
export const firstTaskOf = ({ title, ownerMemberId, status, urgent }, dueDate) => ({
  title,
  assigneeMemberId: ownerMemberId,
  dueDate,
  urgent,
  status: status === 'closed' ? 'done' : 'todo',
});

/** Done stamps the time, once; any other status clears it. */
export const completionTime = (task, now) => (task.status === 'done' ? (task.completedAt ?? now) : null);

export const taskErrors = defineErrors({
  tooManyTasks: [422, `A case can hold at most ${MAX_TASKS_PER_CASE} tasks.`],
});
