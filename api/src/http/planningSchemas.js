// The replies of the planner and of schedules, as in replySchemas.js.
import { SCHEDULE_STATE_LABELS, UNIT_LABELS } from '@teamcase/domain/schedules';
import * as z from 'zod';
import { Case, OpenTask, Task } from './replySchemas.js';

const id = z.guid();
const date = z.iso.date();
const { title, assigneeMemberId } = Task.shape;

export const Schedule = z
  .object({
    ...Case.pick({ id: true, orgId: true, title: true, locationText: true, ownerMemberId: true, createdBy: true, createdAt: true }).shape,
    every: z.int(),
    unit: z.enum(Object.keys(UNIT_LABELS)),
    firstDate: date,
    untilDate: date.nullable(),
    leadDays: z.int().describe('How many days before its date each case is made.'),
    state: z.enum(Object.keys(SCHEDULE_STATE_LABELS)),
    nextDate: date.nullable(),
    nextDates: z.array(date).describe('The next 12 dates that have no case yet. Empty unless it is active.'),
    lastDate: date.nullable().describe('Of the last case that it made.'),
    skippedFrom: date.nullable().describe('The first of the dates that were last passed over after downtime.'),
    skippedTo: date.nullable(),
    obstacle: z.string().nullable().describe('Why the case of `nextDate` could not be made. The server keeps trying.'),
    tasks: z.array(z.object({ title, assigneeMemberId, dueInDays: z.int().nullable() })),
    checklistName: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: 'Schedule' });

export const PlannedTask = Task.pick({
  id: true,
  caseId: true,
  title: true,
  dueDate: true,
  status: true,
  urgent: true,
  createdBy: true,
  version: true,
})
  .extend({ assigneeMemberId, case: OpenTask.shape.case })
  .meta({ id: 'PlannedTask' });

export const ComingWork = z.object({ id: z.string(), scheduleId: id, title, assigneeMemberId, dueDate: date }).meta({ id: 'ComingWork' });
