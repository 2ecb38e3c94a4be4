import { CASE_FIELD_LABELS, CASE_FIELDS, CASE_STATUS_LABELS, formatRefCode } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import { sealedNames } from '@teamcase/domain/recordFields';
import { TASK_FIELD_LABELS, TASK_FIELDS, TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import { stringify } from 'csv-stringify/sync';
import { Case } from '../../models/case.js';
import { Task } from '../../models/task.js';
import { findCasePage } from '../cases/caseList.js';
import { openTaskIds } from '../tasks/taskLists.js';
import { fileNames } from './addresses.js';
import { readTeam } from './dossier.js';
import { EXPORT_PAGE, pagesOf } from './pagesOf.js';

// A spreadsheet runs a cell that starts with "=", "+", "-" or "@", unless an apostrophe comes first. Some split at semicolons and tabs too.
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[\r\n;\t]/ };

// An export reads each case once, and would only push everyone's lists out of the cache.
const ONCE = { keep: false };

const yesOrNo = (value) => (value ? 'Yes' : 'No');

function timeIn(timeZone, moment) {
  const { date, time } = wallClock(timeZone, moment);
  return `${date} ${time}`;
}

/** They come last, so that a new field moves no column. */
const otherTexts = (fields, placed) =>
  sealedNames(fields).flatMap((name) => (placed.includes(name) ? [] : [[fields[name].label, (record) => record[name]]]));

const caseColumns = ({ nameOf, organisation: { timeZone } }) => [
  ['Reference', (record) => formatRefCode(record.refNumber)],
  [CASE_FIELD_LABELS.title, (record) => record.title],
  [CASE_FIELD_LABELS.status, (record) => CASE_STATUS_LABELS[record.status]],
  [CASE_FIELD_LABELS.urgent, (record) => yesOrNo(record.urgent)],
  [CASE_FIELD_LABELS.ownerMemberId, (record) => nameOf(record.ownerMemberId)],
  [CASE_FIELD_LABELS.locationText, (record) => record.locationText],
  [CASE_FIELD_LABELS.externalRef, (record) => record.externalRef],
  ['Open tasks', (record) => record.openTaskCount],
  ['Next due date', (record) => record.nextDueDate],
  [`Created (${timeZone})`, (record) => timeIn(timeZone, record.createdAt)],
  [`Updated (${timeZone})`, (record) => timeIn(timeZone, record.updatedAt)],
  ...otherTexts(CASE_FIELDS, ['title', 'locationText', 'externalRef']),
];

const taskColumns = ({ nameOf, organisation: { timeZone } }) => [
  ['Case', (task) => formatRefCode(task.case.refNumber)],
  ['Case title', (task) => task.case.title],
  ['Task', (task) => task.title],
  [TASK_FIELD_LABELS.status, (task) => TASK_STATUS_LABELS[task.status]],
  [TASK_FIELD_LABELS.urgent, (task) => yesOrNo(task.urgent)],
  [TASK_FIELD_LABELS.assigneeMemberId, (task) => nameOf(task.assigneeMemberId)],
  [TASK_FIELD_LABELS.dueDate, (task) => task.dueDate],
  [`Created (${timeZone})`, (task) => timeIn(timeZone, task.createdAt)],
  ...otherTexts(TASK_FIELDS, ['title']),
];

async function* writeCsv(columns, pages) {
  // Without the byte order mark, Excel misreads every letter outside ASCII.
  yield stringify([columns.map(([heading]) => heading)], { ...FORMAT, bom: true });
  for await (const records of pages) {
    const rows = records.map((record) => columns.map(([, cell]) => cell(record)));
    yield stringify(rows, FORMAT);
  }
}

const csvFile = (list, { organisation }, chunks) => ({
  fileName: fileNames.csv(list, organisation.timeZone),
  mimeType: 'text/csv; charset=utf-8',
  chunks,
});

export async function openCasesCsv(asMember, filter) {
  const team = await asMember(readTeam);
  // Newest first is the one order in which a case cannot move, and so be missed, while the pages are being read.
  const pages = pagesOf((page) => asMember((member) => findCasePage(member, { ...filter, ...page, sort: 'created' }, ONCE)));
  return csvFile('cases', team, writeCsv(caseColumns(team), pages));
}

/** In the order of `ids`, without those that have been deleted. */
async function tasksWithCases(ids) {
  const tasks = await Task.findEach(ids);
  const caseIds = [...tasks.values()].map((task) => task.caseId);
  const cases = await Case.findEach(caseIds);
  return ids.map((id) => ({ ...tasks.get(id), case: cases.get(tasks.get(id)?.caseId) })).filter((task) => task.case);
}

export async function openTasksCsv(asMember, filter) {
  // The ids are fixed first, because a task that is rescheduled meanwhile moves within the list.
  const [team, ids] = await asMember((member) => Promise.all([readTeam(), openTaskIds(member, filter)]));
  async function* pages() {
    for (let start = 0; start < ids.length; start += EXPORT_PAGE) yield asMember(() => tasksWithCases(ids.slice(start, start + EXPORT_PAGE)));
  }
  return csvFile('tasks', team, writeCsv(taskColumns(team), pages()));
}
