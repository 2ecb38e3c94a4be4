// A column is `{ heading, type, width, valueOf(record) }`. Its `type` is 'text', 'number', 'date' (YYYY-MM-DD) or 'time' (with HH:mm).
// Programs read columns by their place, so a new one goes last.
import { CASE_FIELD_LABELS, CASE_FIELDS, CASE_STATUS_LABELS, formatRefCode } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import { daysToClose } from '@teamcase/domain/overview';
import { sealedNames } from '@teamcase/domain/recordFields';
import { TASK_FIELD_LABELS, TASK_FIELDS, TASK_STATUS_LABELS } from '@teamcase/domain/tasks';

const column = (type, width) => (heading, valueOf) => ({ heading, type, width: Math.max(width, heading.length + 4), valueOf });
const word = column('text', 12);
const name = column('text', 22);
const prose = column('text', 45);
const number = column('number', 8);
const date = column('date', 12);

const rounded = (value) => value && Math.round(value * 100) / 100;
const yesOrNo = (value) => (value ? 'Yes' : 'No');

const time = (label, field, timeZone) =>
  column('time', 18)(`${label} (${timeZone})`, (record) => record[field] && Object.values(wallClock(timeZone, record[field])).join(' '));

const otherTexts = (fields, placed) =>
  sealedNames(fields).flatMap((field) => (placed.includes(field) ? [] : prose(fields[field].label, (record) => record[field])));

export const caseColumns = ({ nameOf, organisation: { timeZone } }) => [
  word('Reference', (record) => formatRefCode(record.refNumber)),
  prose(CASE_FIELD_LABELS.title, (record) => record.title),
  word(CASE_FIELD_LABELS.status, (record) => CASE_STATUS_LABELS[record.status]),
  word(CASE_FIELD_LABELS.urgent, (record) => yesOrNo(record.urgent)),
  name(CASE_FIELD_LABELS.ownerMemberId, (record) => nameOf(record.ownerMemberId)),
  name(CASE_FIELD_LABELS.locationText, (record) => record.locationText),
  name(CASE_FIELD_LABELS.externalRef, (record) => record.externalRef),
  number('Open tasks', (record) => record.openTaskCount),
  date('Next due date', (record) => record.nextDueDate),
  time('Created', 'createdAt', timeZone),
  time('Updated', 'updatedAt', timeZone),
  prose(CASE_FIELD_LABELS.description, (record) => record.description),
  time('Closed', 'closedAt', timeZone),
  number('Days to close', (record) => rounded(daysToClose(record))),
  number('Findings', (record) => record.findingCount),
  ...otherTexts(CASE_FIELDS, ['title', 'locationText', 'externalRef', 'description']),
];

export const taskColumns = ({ nameOf, organisation: { timeZone } }) => [
  word('Case', (task) => formatRefCode(task.case.refNumber)),
  prose('Case title', (task) => task.case.title),
  prose('Task', (task) => task.title),
  word(TASK_FIELD_LABELS.status, (task) => TASK_STATUS_LABELS[task.status]),
  word(TASK_FIELD_LABELS.urgent, (task) => yesOrNo(task.urgent)),
  name(TASK_FIELD_LABELS.assigneeMemberId, (task) => nameOf(task.assigneeMemberId)),
  date(TASK_FIELD_LABELS.dueDate, (task) => task.dueDate),
  time('Created', 'createdAt', timeZone),
  prose(TASK_FIELD_LABELS.notes, (task) => task.notes),
  time('Completed', 'completedAt', timeZone),
  word('On time', ({ completedAt, dueDate }) => completedAt && dueDate && yesOrNo(wallClock(timeZone, completedAt).date <= dueDate)),
  ...otherTexts(TASK_FIELDS, ['title', 'notes']),
];
