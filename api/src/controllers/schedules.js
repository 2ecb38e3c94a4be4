import { pageQuerySchema } from '@teamcase/domain/fields';
import { createScheduleSchema, duplicateSchema, updateScheduleSchema } from '@teamcase/domain/schedules';
import { Schedule } from '../http/planningSchemas.js';
import { Case } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { duplicateCase } from '../services/schedules/copies.js';
import { createSchedule, getSchedule, listScheduleCases, listSchedules, updateSchedule } from '../services/schedules/schedules.js';

export default [
  route(
    'POST /cases/:id/duplicate',
    { summary: 'Make a fresh copy of a case', body: duplicateSchema, status: 201, reply: Case },
    ({ member, params, body }) => duplicateCase(member, params.id, body)
  ),
  route('GET /schedules', { summary: 'List schedules, soonest first', query: pageQuerySchema, paged: true, reply: Schedule }, ({ query }) =>
    listSchedules(query)
  ),
  route('POST /schedules', { summary: 'Repeat a case', body: createScheduleSchema, status: 201, reply: Schedule }, ({ member, body }) =>
    createSchedule(member, body)
  ),
  route('GET /schedules/:id', { summary: 'Read a schedule', reply: Schedule }, ({ params }) => getSchedule(params.id)),
  route(
    'PATCH /schedules/:id',
    { summary: 'Edit, pause or end a schedule', body: updateScheduleSchema, reply: Schedule },
    ({ member, params, body }) => updateSchedule(member, params.id, body)
  ),
  route('GET /schedules/:id/cases', { summary: "A schedule's latest cases", reply: Case.array() }, ({ params }) => listScheduleCases(params.id)),
];
