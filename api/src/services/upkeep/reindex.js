// Works out an organisation's tallies, summaries and search index from its records. Each step is a transaction of its own, so people can
// go on working, and stopping halfway does no harm.
import { isArchived } from '@teamcase/domain/cases';
import { inOrganisation } from '../../db/scope.js';
import { recountTasks } from '../../models/case.js';
import { ChecklistItem, recountUnanswered } from '../../models/checklist.js';
import { chooseCover, MediaItem } from '../../models/mediaItem.js';
import { lockCasesBetween, recountTally } from '../../models/recount.js';
import { recordsOfCases } from '../../models/searchBacklog.js';
import { setTasksPending } from '../../models/task.js';
import { workOutFacts } from '../cases/caseFacts.js';
import { recountItemPhotos } from '../checklists/answers.js';
import { announce } from '../common/changes.js';
import { rebuildBlock } from '../search/indexing.js';
import { blockOf, CASES_PER_BLOCK } from '../search/postings.js';

const CASES_PER_STEP = 100;

async function recountPhotos(caseIds) {
  const [items, files] = await Promise.all([ChecklistItem, MediaItem].map((table) => recordsOfCases(table, caseIds)));
  const withFiles = new Set(files.map(({ checklistItemId }) => checklistItemId));
  for (const { id, caseId, photoCount } of items) if (photoCount > 0 || withFiles.has(id)) await recountItemPhotos({ checklistItemId: id, caseId });
}

async function summariseCases(first) {
  const cases = await lockCasesBetween(first, first + CASES_PER_STEP - 1);
  await recountPhotos(cases.map(({ id }) => id));
  await workOutFacts(cases);
  for (const caseRecord of cases) {
    const { id } = caseRecord;
    setTasksPending(id, !isArchived(caseRecord));
    recountTasks(id);
    chooseCover(id);
    recountUnanswered(id);
    announce({ type: 'case', id, caseId: id });
  }
  return cases.length;
}

/** Calls `onProgress` with the number of cases that each step has done. */
export async function reindexOrganisation(orgId, onProgress) {
  const lastRefNumber = await inOrganisation(orgId, recountTally);
  for (let first = 0; first <= lastRefNumber; first += CASES_PER_STEP) {
    if (first % CASES_PER_BLOCK === 0) await inOrganisation(orgId, () => rebuildBlock(blockOf(first)));
    onProgress(await inOrganisation(orgId, () => summariseCases(first)));
  }
}
