// The case list and the task lists as files. `list` is 'cases' or 'tasks', and `format` a key of SHEET_TYPES.
import { wallClock } from '@teamcase/domain/dates';
import { SHEET_TYPES } from '@teamcase/domain/sharing';
import { Case } from '../../models/case.js';
import { taskIdsToExport } from '../../models/overview.js';
import { Task } from '../../models/task.js';
import { findCasePage } from '../cases/caseList.js';
import { signWithQuery } from '../handover/addresses.js';
import { readTeam } from '../handover/dossier.js';
import { EXPORT_PAGE, pagesOf } from '../handover/pagesOf.js';
import { spanOf } from '../overview/span.js';
import { resolveAssignee } from '../tasks/taskLists.js';
import { caseColumns, taskColumns } from './columns.js';
import { writeCsv } from './csv.js';
import { writeXlsx } from './xlsx.js';

// An export reads each case once, and would only push everyone's lists out of the cache.
const ONCE = { keep: false };

/** Newest first is the one order in which a case cannot move, and so be missed, while the pages are being read. */
export const casePages = (asMember, filter) =>
  pagesOf((page) => asMember((member) => findCasePage(member, { ...filter, ...page, sort: 'created' }, ONCE)));

/** In the order of `ids`, without those that have been deleted. */
async function tasksWithCases(ids) {
  const tasks = await Task.findEach(ids);
  const cases = await Case.findEach([...tasks.values()].map((task) => task.caseId));
  return ids.map((id) => ({ ...tasks.get(id), case: cases.get(tasks.get(id)?.caseId) })).filter((task) => task.case);
}

async function* taskPages(asMember, { assignee = 'any', from, to, ...filter }, { timeZone }) {
  const span = from && spanOf(timeZone, { from, to });
  // The ids are fixed first, because a task that is rescheduled meanwhile moves within the list.
  const ids = await asMember(async (member) => taskIdsToExport({ ...filter, span, assigneeMemberId: await resolveAssignee(member, assignee) }));
  for (let start = 0; start < ids.length; start += EXPORT_PAGE) yield asMember(() => tasksWithCases(ids.slice(start, start + EXPORT_PAGE)));
}

const LISTS = {
  cases: { name: 'Cases', columnsOf: caseColumns, pagesOf: casePages },
  tasks: { name: 'Tasks', columnsOf: taskColumns, pagesOf: taskPages },
};
const WRITERS = { csv: writeCsv, xlsx: writeXlsx };

export const datedName = (stem, ending, { timeZone }) => `${stem}-${wallClock(timeZone).date}.${ending}`;

export async function signList(list, format, filter) {
  const { organisation } = await readTeam();
  return { ...signWithQuery(`/${list}/${format}`, filter), fileName: datedName(list, format, organisation) };
}

export async function openList(asMember, list, format, filter) {
  const team = await asMember(readTeam);
  const { name, columnsOf, pagesOf: readPages } = LISTS[list];
  const columns = columnsOf(team);
  const records = readPages(asMember, filter, team.organisation);
  // Read before the reply begins, so that a filter that is refused gets its message.
  const first = await records.next();
  const rowsOf = (page) => page.map((record) => columns.map(({ valueOf }) => valueOf(record)));
  async function* pages() {
    if (!first.done) yield rowsOf(first.value);
    for await (const page of records) yield rowsOf(page);
  }
  const chunks = WRITERS[format]({ name, columns, pages: pages() });
  return {
    fileName: datedName(list, format, team.organisation),
    mimeType: format === 'csv' ? `${SHEET_TYPES.csv}; charset=utf-8` : SHEET_TYPES[format],
    chunks,
  };
}
