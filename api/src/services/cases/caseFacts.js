// Works out the facts of `models/caseFacts.js` from what cases hold: after an upgrade, and for `teamcase reindex`.
import { findingOf } from '@teamcase/domain/checklists';
import { lockCasesWithFactsPending, organisationsWithFactsPending, siteIdOf, statusChangesOf, storeFacts } from '../../models/caseFacts.js';
import { ChecklistItem } from '../../models/checklist.js';
import { recordsOfCases } from '../../models/searchBacklog.js';
import { inTurns } from '../common/inTurns.js';

/** Few enough that other requests hardly wait for the embedded database. */
const CASES_PER_STEP = 100;

const wasClosed = ({ status, statusBeforeArchive }) => (statusBeforeArchive ?? status) === 'closed';

const isClosing = ({ payload }) => payload.changes.status.to === 'closed' && payload.changes.status.from !== 'archived';

/** The cases, with the closing dates that their activity gives. */
async function withClosingDates(cases) {
  const changes = await statusChangesOf(cases.map(({ id }) => id));
  const lastClosings = new Map(changes.filter(isClosing).map(({ caseId, at }) => [caseId, at]));
  return cases.map((record) => ({ ...record, closedAt: wasClosed(record) ? (lastClosings.get(record.id) ?? record.createdAt) : null }));
}

/** The cases must be locked. They keep their closing dates, since an imported case has no activity to say it. */
export async function workOutFacts(cases) {
  const ids = cases.map(({ id }) => id);
  const findings = (await recordsOfCases(ChecklistItem, ids)).filter(findingOf);
  const countIn = (id) => findings.filter(({ caseId }) => caseId === id).length;
  storeFacts(cases.map(({ id, closedAt, locationText }) => ({ id, closedAt, findingCount: countIn(id), siteId: siteIdOf(locationText) })));
}

/** Resolves to whether more may be waiting. */
async function workOutNextFacts() {
  const cases = await lockCasesWithFactsPending(CASES_PER_STEP);
  await workOutFacts(await withClosingDates(cases));
  return cases.length === CASES_PER_STEP;
}

export const workOutPendingFacts = (options) => inTurns('working out the facts of cases', organisationsWithFactsPending, workOutNextFacts, options);
