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

/** The cases must be locked. A closing date that is known stays, since an imported case has no activity to say it. */
export async function workOutFacts(cases) {
  const ids = cases.map(({ id }) => id);
  const [items, changes] = await Promise.all([recordsOfCases(ChecklistItem, ids), statusChangesOf(ids)]);
  const findings = items.filter(findingOf);
  const lastClosings = new Map(changes.filter(isClosing).map(({ caseId, at }) => [caseId, at]));
  const factsOf = (record) => ({
    id: record.id,
    closedAt: wasClosed(record) ? (record.closedAt ?? lastClosings.get(record.id) ?? record.createdAt) : null,
    findingCount: findings.filter(({ caseId }) => caseId === record.id).length,
    siteId: siteIdOf(record.locationText),
  });
  storeFacts(cases.map(factsOf));
}

/** Resolves to whether more may be waiting. */
async function workOutNextFacts() {
  const cases = await lockCasesWithFactsPending(CASES_PER_STEP);
  await workOutFacts(cases);
  return cases.length === CASES_PER_STEP;
}

export const workOutPendingFacts = (options) => inTurns('working out the facts of cases', organisationsWithFactsPending, workOutNextFacts, options);
