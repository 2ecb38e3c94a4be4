import * as z from 'zod';
import { runOf } from './activity.js';
import { pageFields, uuid } from './fields.js';

export const feedQuerySchema = z.object({ ...pageFields, member: uuid('Member').optional() });

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** What one person did several times in a case that day is one run, even with other things between. */
const foldRuns = (entries) => groupBy(entries, (entry) => (runOf(entry) ? [entry.actorMemberId, entry.via, runOf(entry)].join() : entry.id));

/**
 * Arranges entries, newest first, as `[{ day, cases: [{ case, runs }] }]`, where a run is a list of entries for `describeRun`. `dayOf`
 * gives the reader's day for a time.
 */
export const arrangeFeed = (entries, dayOf) =>
  groupBy(entries, ({ at }) => dayOf(at)).map((ofDay) => ({
    day: dayOf(ofDay[0].at),
    cases: groupBy(ofDay, ({ caseId }) => caseId).map((ofCase) => ({ case: ofCase[0].case, runs: foldRuns(ofCase) })),
  }));
