import * as z from 'zod';
import { defineErrors } from './errors.js';
import { clientId, flag, oneOf, pageFields, plainDate, queryFlag, text, uuid, version } from './fields.js';
import { changesSchema, clearField, labelsOf, longTextField, optionalTextField, requiredTextField } from './recordFields.js';
import { fold } from './typedText.js';

export const CASE_STATUS_LABELS = { open: 'Open', in_progress: 'In progress', on_hold: 'On hold', closed: 'Closed', archived: 'Archived' };
export const CASE_STATUSES = Object.keys(CASE_STATUS_LABELS);
/** What the list shows without a status filter, and what a new case may start as. */
export const UNARCHIVED_STATUSES = CASE_STATUSES.filter((status) => status !== 'archived');
/** Work that is not finished. */
export const OPEN_CASE_STATUSES = ['open', 'in_progress', 'on_hold'];

export const CASE_SORT_LABELS = { updated: 'Last updated', due: 'Next due', created: 'Newest' };
export const CASE_DATE_LABELS = { created: 'Created', closed: 'Closed' };
/** Stands in for the date of undated work, so that it sorts last. */
export const NO_DUE_DATE = '9999-12-31';

export const CASE_FIELDS = {
  title: requiredTextField('Title', 120, { search: 'name' }),
  description: longTextField('Description', 5000, { search: 'prose' }),
  locationText: optionalTextField('Location', 200, { search: 'name' }),
  externalRef: optionalTextField('Customer or site reference', 200, { search: 'name' }),
  ownerMemberId: clearField('Owner', uuid),
  status: clearField('Status', (label) => oneOf(label, CASE_STATUSES), 'open'),
  urgent: clearField('Urgent', flag, false),
};
export const CASE_FIELD_LABELS = labelsOf(CASE_FIELDS);
const labels = CASE_FIELD_LABELS;

const editableFields = changesSchema(CASE_FIELDS);

export const createCaseSchema = editableFields.extend({
  id: clientId,
  title: CASE_FIELDS.title.schema,
  status: oneOf(labels.status, UNARCHIVED_STATUSES).optional(),
  templateId: uuid('Template').nullish(),
  dueDate: plainDate('Due date').nullish(),
});
export const updateCaseSchema = editableFields.extend({ version });

export const caseFilterSchema = z.object({
  status: oneOf(labels.status, CASE_STATUSES).optional(),
  mine: queryFlag('Mine').optional(),
  active: queryFlag('Active').optional().describe('Neither closed nor archived.'),
  archived: queryFlag('Archived').optional().describe('Without a `status`, includes archived cases too.'),
  owner: uuid(labels.ownerMemberId).optional(),
  urgent: queryFlag(labels.urgent).optional(),
  overdue: queryFlag('Overdue').optional().describe('With an open task that was due before `today`.'),
  today: plainDate('Today').optional().describe("The organisation's date, unless given."),
  findings: queryFlag('Has findings').optional(),
  dated: oneOf('Dated', Object.keys(CASE_DATE_LABELS)).optional().describe('Which date `from` and `to` apply to: `created`, unless given.'),
  from: plainDate('From').optional().describe("The first day, in the organisation's time zone."),
  to: plainDate('To').optional().describe('The last day.'),
  q: text('Search', 200).optional(),
  sort: oneOf('Sort', Object.keys(CASE_SORT_LABELS)).default('updated'),
});
export const caseListQuerySchema = caseFilterSchema.extend(pageFields);

export const MAX_CASES_PER_CHECK = 1000;
export const caseCheckSchema = z.object({
  ids: z.array(uuid('Case'), 'Ids must be a list.').max(MAX_CASES_PER_CHECK, `At most ${MAX_CASES_PER_CHECK} cases can be checked at once.`),
});

export const formatRefCode = (refNumber) => `C-${String(refNumber).padStart(4, '0')}`;

/** The number in `42`, `c-42`, `#42` or `C-0042`; null for any other text. */
export function parseRefCode(typed) {
  const match = /^(?:c\s*-?|#)?\s*(\d{1,9})$/.exec(fold(typed).trim());
  return match && Number(match[1]);
}

export const isArchived = (caseRecord) => caseRecord.status === 'archived';

/** The statuses that a list with these filters shows. */
export function statusesOf({ status, active, archived }) {
  const statuses = status ? [status] : archived ? CASE_STATUSES : UNARCHIVED_STATUSES;
  return active ? statuses.filter((one) => OPEN_CASE_STATUSES.includes(one)) : statuses;
}

export const isMine = (member, caseRecord) => caseRecord.ownerMemberId === member.id || caseRecord.openAssigneeMemberIds.includes(member.id);

const ascending = (a, b) => (a < b ? -1 : Number(a > b));

/** The server's three orders, for sorting saved cases on a device. */
export const CASE_COMPARATORS = {
  updated: (a, b) => ascending(b.updatedAt, a.updatedAt) || b.refNumber - a.refNumber,
  due: (a, b) => ascending(a.nextDueDate ?? NO_DUE_DATE, b.nextDueDate ?? NO_DUE_DATE) || a.refNumber - b.refNumber,
  created: (a, b) => b.refNumber - a.refNumber,
};

export const caseErrors = defineErrors({
  caseArchived: [422, 'This case is archived, so it is read-only until an admin restores it.'],
  caseNotArchived: [422, 'This case is not archived.'],
});
