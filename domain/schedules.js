import * as z from 'zod';
import { CASE_FIELDS } from './cases.js';
import { defineErrors } from './errors.js';
import { clientId, oneOf, plainDate, uuid, version } from './fields.js';
import { readNumber } from './numbers.js';
import { changesSchema, clearField, labelsOf } from './recordFields.js';

export const SCHEDULE_LIMITS = { perOrganisation: 5000, every: 365, leadDays: 90, tasks: 500, missed: 60, nextDates: 12, cases: 50 };
export const UNIT_LABELS = { day: 'Days', week: 'Weeks', month: 'Months' };
export const SCHEDULE_STATE_LABELS = { active: 'Active', paused: 'Paused', ended: 'Ended' };

// A form sends what was typed.
function wholeNumber(label, least, most) {
  const message = `${label} must be a whole number from ${least} to ${most}.`;
  const read = (typed) => (typeof typed === 'string' ? (readNumber(typed).value ?? typed) : typed);
  return z.preprocess(read, z.int(message).min(least, message).max(most, message));
}

export const SCHEDULE_FIELDS = {
  title: CASE_FIELDS.title,
  ownerMemberId: CASE_FIELDS.ownerMemberId,
  every: clearField('Repeat every', (label) => wholeNumber(label, 1, SCHEDULE_LIMITS.every), 1),
  unit: clearField('Unit', (label) => oneOf(label, Object.keys(UNIT_LABELS)), 'month'),
  firstDate: clearField('First date', plainDate),
  untilDate: clearField('Last date', (label) => plainDate(label).nullable()),
  leadDays: clearField('Days ahead', (label) => wholeNumber(label, 0, SCHEDULE_LIMITS.leadDays), 0),
  state: clearField('State', (label) => oneOf(label, Object.keys(SCHEDULE_STATE_LABELS)), 'active'),
};
export const SCHEDULE_FIELD_LABELS = labelsOf(SCHEDULE_FIELDS);

const editableFields = changesSchema(SCHEDULE_FIELDS);
const { every, unit, firstDate } = SCHEDULE_FIELDS;

export const scheduleFormSchema = editableFields
  .omit({ state: true })
  .extend({ every: every.schema, unit: unit.schema, firstDate: firstDate.schema });
export const createScheduleSchema = scheduleFormSchema.extend({ id: clientId, caseId: uuid('Case') });
export const updateScheduleSchema = editableFields.extend({ version, caseId: uuid('Case').optional() });

export const duplicateSchema = z.object({ id: clientId });

export const scheduleErrors = defineErrors({
  tooManySchedules: [422, `An organisation can have at most ${SCHEDULE_LIMITS.perOrganisation} schedules that have not ended.`],
  tooManyTasksToCopy: [422, `A case with more than ${SCHEDULE_LIMITS.tasks} tasks cannot be duplicated or repeated.`],
  scheduleEnded: [422, 'This schedule has ended. Choose Repeat on one of its cases to start another.'],
});
