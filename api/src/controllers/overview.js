import { doneTasksQuerySchema, rangeSchema } from '@teamcase/domain/overview';
import * as z from 'zod';
import { OpenTask } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { describeOverview, listDoneTasks } from '../services/overview/overview.js';

const day = z.iso.date();
const Figures = z.object({
  opened: z.int(),
  closed: z.int(),
  medianDaysToClose: z.number().nullable(),
  done: z.int(),
  doneWithDueDate: z.int(),
  doneOnTime: z.int(),
  overdue: z.int().describe('Open tasks that were due before `today`, whatever the range.'),
});
const Overview = z.object({
  from: day,
  to: day,
  today: day,
  total: Figures,
  days: z.array(z.object({ date: day, opened: z.int(), closed: z.int() })),
  people: z.array(Figures.extend({ memberId: z.uuid().nullable().describe('Null for unassigned tasks.') })),
});

export default [
  route('GET /overview', { summary: "The team's figures for a range of days", query: rangeSchema, reply: Overview }, ({ member, query }) =>
    describeOverview(member, query)
  ),
  route(
    'GET /tasks/done',
    { summary: 'Tasks that were done in a range of days, the last first', query: doneTasksQuerySchema, paged: true, reply: OpenTask },
    ({ member, query }) => listDoneTasks(member, query)
  ),
];
