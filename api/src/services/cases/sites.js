import { formatRefCode } from '@teamcase/domain/cases';
import { findingOf, formatAnswer } from '@teamcase/domain/checklists';
import { SITE_LIMITS, suggestionOf, withDistinct } from '@teamcase/domain/sites';
import { Case } from '../../models/case.js';
import { ChecklistItem } from '../../models/checklist.js';
import { recordsOfCases } from '../../models/searchBacklog.js';
import { casesAmong, casesBefore, lastCasesAt, pinnedNotesOf } from '../../models/site.js';
import { findMatches } from '../search/matching.js';
import { newestOf } from './caseSearch.js';

/** How many of the newest matches are looked at: first a few, then more. Only sites can be told apart without opening their cases. */
const REACH = { locationText: [50, 1000], externalRef: [20, 200] };

/** Earlier values of a case's field that match what was typed, the last used first. */
export async function suggest({ field, q }) {
  const isLocation = field === 'locationText';
  const matches = await findMatches(q, [field]);
  let found;
  for (const reach of REACH[field]) {
    const { refNumbers } = newestOf(matches, reach);
    found = withDistinct(field, await casesAmong(refNumbers, { oneForEachSite: isLocation })).slice(0, SITE_LIMITS.suggestions);
    if (found.length === SITE_LIMITS.suggestions || refNumbers.length < reach) break;
  }
  const withSite = async (record) => [record, ...(isLocation && !record.externalRef ? await lastCasesAt(record.siteId) : [])];
  return (await Promise.all(found.map(withSite))).map(suggestionOf);
}

const presentFinding = (item) => ({ label: item.label, answer: formatAnswer(item), remark: item.remark });

function excerptOf({ body, mentionedAs }) {
  const letters = [...body];
  return { body: letters.length > SITE_LIMITS.noteLength ? `${letters.slice(0, SITE_LIMITS.noteLength).join('')}…` : body, mentionedAs };
}

/** The last cases at a case's site that are older than it, newest first. */
export async function listEarlierAtSite(caseId) {
  const caseRecord = await Case.get(caseId);
  const cases = caseRecord.siteId ? await casesBefore(caseRecord) : [];
  if (cases.length === 0) return [];
  const withFindings = cases.filter(({ findingCount }) => findingCount > 0).map(({ id }) => id);
  const [items, notes] = await Promise.all([recordsOfCases(ChecklistItem, withFindings), pinnedNotesOf(cases.map(({ id }) => id))]);
  const findings = items.filter(findingOf).sort((a, b) => a.position - b.position);
  return cases.map(({ id, refNumber, title, status, createdAt, findingCount }) => ({
    ...{ id, refCode: formatRefCode(refNumber), title, status, createdAt, findingCount },
    findings: findings
      .filter((item) => item.caseId === id)
      .slice(0, SITE_LIMITS.findings)
      .map(presentFinding),
    pinnedNote: notes.filter((note) => note.caseId === id).map(excerptOf)[0] ?? null,
  }));
}
