import { formatPlainDate } from '@teamcase/domain/dates';
import { SCHEDULE_FIELD_LABELS, SCHEDULE_STATE_LABELS, scheduleFormSchema, UNIT_LABELS } from '@teamcase/domain/schedules';
import { create, edit } from '../requests';

const pathOf = ({ id }) => `/schedules/${id}`;
const read = (attempt) => attempt.api.get(pathOf(attempt));
const editSchedule = (attempt) => edit(attempt, pathOf(attempt), { read: () => read(attempt) });
const show = ({ put }, schedule) => put.schedule(schedule);

function inWords(name, value) {
  if (name.endsWith('Date') && value) return formatPlainDate(value);
  return { unit: UNIT_LABELS, state: SCHEDULE_STATE_LABELS }[name]?.[value];
}

const form = { offline: 'draft', labels: SCHEDULE_FIELD_LABELS, inWords, schema: scheduleFormSchema };

export const createSchedule = {
  ...form,
  name: 'createSchedule',
  describe: () => 'Repeat the case',
  route: ({ caseId }) => ['ScheduleEditor', { caseId }],
  send: (attempt) => create(attempt, '/schedules', pathOf(attempt), { caseId: attempt.caseId }),
  show(confirmed, schedule, { caseId }) {
    show(confirmed, schedule);
    confirmed.refresh.cases([caseId]);
  },
};

export const updateSchedule = {
  ...form,
  name: 'updateSchedule',
  describe: ({ subject }) => `Changes to the schedule “${subject}”`,
  route: ({ id }) => ['ScheduleEditor', { scheduleId: id }],
  send: editSchedule,
  show,
};

const STATE_VERBS = { active: 'Resume', paused: 'Pause', ended: 'End' };

export const setScheduleState = {
  name: 'setScheduleState',
  describe: ({ subject, values }) => `${STATE_VERBS[values.state]} the schedule “${subject}”`,
  send: editSchedule,
  show,
};

/** Taking the copy twice does no harm, so it is sent on whatever version the schedule has. */
export const rebaseSchedule = {
  name: 'rebaseSchedule',
  describe: ({ subject }) => `Copy another case in the schedule “${subject}”`,
  send: async (attempt) => attempt.api.patch(pathOf(attempt), { version: (await read(attempt)).version, caseId: attempt.sourceId }),
  show,
};

export const duplicateCase = {
  name: 'duplicateCase',
  describe: () => 'Duplicate the case',
  send: ({ api, id, caseId }) => api.post(`/cases/${caseId}/duplicate`, { id }),
  show: ({ put }, copy) => put.case(copy),
};
