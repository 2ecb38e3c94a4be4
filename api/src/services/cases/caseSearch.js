// A filter that few cases pass is answered by fetching those and sorting them. One that many pass is answered by walking the sort order
// until the page is full. `matches` are those of `findMatches`, and undefined without a search.
import { casesOfMember, countCases, pickCases, walkCases } from '../../models/caseFinder.js';

export const EFFORT = {
  /** A walk passes this many cases in the time that fetching one takes. */
  walkAdvantage: 3,
  /** Counting stops at this many cases. A member with fewer has them fetched, not walked to. */
  counted: 600,
  /** Counting a search looks at no more than this many of its newest matches. */
  countedAmong: 1500,
};

/** The references that match, from the newest, and the same as one bit for each. */
function readMatches(matches) {
  const [refNumbers, matchBits] = [[], Buffer.alloc(Math.ceil(matches.length / 8))];
  for (let refNumber = matches.length - 1; refNumber >= 0; refNumber -= 1) {
    if (!matches[refNumber]) continue;
    refNumbers.push(refNumber);
    matchBits[refNumber >> 3] |= 1 << (refNumber % 8);
  }
  return { refNumbers, matchBits };
}

/** `{ ids }` of the member's cases, if the filter is theirs and they have few enough to fetch. */
async function fewOfMember(filter) {
  const ids = filter.mine ? await casesOfMember(filter, EFFORT.counted) : undefined;
  return ids?.length < EFFORT.counted ? { ids } : undefined;
}

/** The row versions of one page of the cases that pass a filter. */
export async function findCases(filter, matches, page) {
  const { refNumbers, matchBits } = matches ? readMatches(matches) : {};
  const mine = await fewOfMember(filter);
  if (mine) return pickCases({ ...filter, matchBits }, page, mine);

  // A walk is given as long as fetching every match would take.
  const reach = refNumbers?.length * EFFORT.walkAdvantage;
  if (!matches || reach > matches.length) return walkCases({ ...filter, matchBits }, page);
  const likelyWalk = (page.limit * matches.length) / refNumbers.length;
  const walked = likelyWalk < reach / 2 ? await walkCases({ ...filter, matchBits }, page, reach) : [];
  return walked.length === page.limit ? walked : pickCases(filter, page, { refNumbers });
}

/** `{ rows: [{ status, count }], exact }`. Counts that are not exact are lower bounds. */
export async function countMatches(filter, matches) {
  const { refNumbers, matchBits } = matches ? readMatches(matches) : {};
  const mine = await fewOfMember(filter);
  const among = mine ?? (matches && { refNumbers: refNumbers.slice(0, EFFORT.countedAmong) });
  const rows = await countCases({ ...filter, matchBits: mine && matchBits }, EFFORT.counted, among);
  const sawAll = Boolean(mine) || !(refNumbers?.length > EFFORT.countedAmong);
  return { rows, exact: sawAll && rows.reduce((total, { count }) => total + count, 0) < EFFORT.counted };
}
