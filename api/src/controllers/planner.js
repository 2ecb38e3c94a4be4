import { weekQuerySchema } from '@teamcase/domain/planner';
import { ComingWork, PlannedTask } from '../http/planningSchemas.js';
import { route } from '../http/route.js';
import { listComingWork, listPlannedTasks } from '../services/tasks/planner.js';

export default [
  route('GET /planner/tasks', { summary: 'The open tasks of seven days', query: weekQuerySchema, reply: PlannedTask.array() }, ({ query }) =>
    listPlannedTasks(query)
  ),
  route(
    'GET /planner/coming',
    { summary: 'The work that schedules will add to seven days', query: weekQuerySchema, reply: ComingWork.array() },
    ({ query }) => listComingWork(query)
  ),
];
