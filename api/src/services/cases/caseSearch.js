// A filter that few cases pass is answered by fetching those and sorting them. One that many pass is answered by walking the sort order
// until the page is full. `matches` are those of `findMatches`, and undefined without a search.
import { casesOfMember, countCases, countEachStatus, isIndexed, pickCases, sortCases, walkCases } from '../../models/caseFinder.js';

export const EFFORT = {
  /** A walk passes this many cases in the time that fetching one takes. */
  walkAdvantage: 3,
  /** Counting stops at this many cases. A member with fewer has them fetched, not walked to. */
  counted: 600,
  /** Counting a search looks at no more than this many of its newest matches. */
  countedAmong: 1500,
  /** With a filter that has an index, a walk gives up after this many cases for each that the page holds. */
  reachPerRow: 30,
};

/** How many cases match, and a bit for each reference. */
function summarise(matches) {
  const matchBits = Buffer.alloc(Math.ceil(matches.length / 8));
  let total = 0;
  for (let refNumber = 0; refNumber < matches.length; refNumber += 1) {
    if (matches[refNumber] === 0) continue;
    total += 1;
    matchBits[refNumber >> 3] |= 1 << (refNumber & 7);
  }
  return { total, matchBits };
}

export function newestOf(matches, most = Infinity) {
  const refNumbers = [];
  for (let at = matches.length - 1; at >= 0 && refNumbers.length < most; at -= 1) if (matches[at]) refNumbers.push(at);
  return { refNumbers };
}

/** `{ ids }` of the member's cases, if the filter is theirs and they have few enough to fetch. */
async function fewOfMember(filter) {
  const ids = filter.mine ? await casesOfMember(filter, EFFORT.counted) : undefined;
  return ids?.length < EFFORT.counted ? { ids } : undefined;
}

const needsIndex = (filter, total) => isIndexed(filter) && !(total <= EFFORT.countedAmong);

async function walkOrSort(filter, page) {
  const walked = await walkCases(filter, page, page.limit * EFFORT.reachPerRow);
  return walked.length === page.limit ? walked : sortCases(filter, page);
}

/** The row versions of one page of the cases that pass a filter. */
export async function findCases(filter, matches, page) {
  const { total, matchBits } = matches ? summarise(matches) : {};
  const mine = await fewOfMember(filter);
  if (mine) return pickCases({ ...filter, matchBits }, page, mine);
  if (needsIndex(filter, total)) return walkOrSort({ ...filter, matchBits }, page);

  // A walk is given as long as fetching every match would take.
  const reach = total * EFFORT.walkAdvantage;
  if (!matches || reach > matches.length) return walkCases({ ...filter, matchBits }, page);
  const likelyWalk = (page.limit * matches.length) / total;
  const walked = likelyWalk < reach / 2 ? await walkCases({ ...filter, matchBits }, page, reach) : [];
  return walked.length === page.limit ? walked : pickCases(filter, page, newestOf(matches));
}

/** `{ rows: [{ status, count }], exact }`. Counts that are not exact are lower bounds. */
export async function countMatches(filter, matches) {
  const { total, matchBits } = matches ? summarise(matches) : {};
  const mine = await fewOfMember(filter);
  if (!mine && needsIndex(filter, total)) {
    const rows = await countEachStatus({ ...filter, matchBits }, EFFORT.counted);
    return { rows, exact: rows.every(({ count }) => count < EFFORT.counted) };
  }
  const among = mine ?? (matches && newestOf(matches, EFFORT.countedAmong));
  const rows = await countCases({ ...filter, matchBits: mine && matchBits }, EFFORT.counted, among);
  const sawAll = Boolean(mine) || !(total > EFFORT.countedAmong);
  return { rows, exact: sawAll && rows.reduce((sum, { count }) => sum + count, 0) < EFFORT.counted };
}
