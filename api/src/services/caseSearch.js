// A filter that few cases pass is answered by fetching those and sorting them. One that many pass is answered by walking the sort order
// until the page is full. A small sample tells which will look at fewer cases.
import { PAGE_SIZE } from '@teamcase/domain/fields';
import { readTally } from '../models/case.js';
import { casesOfMember, countCases, firstCases, goesOnFor, pickCases, sampleTerms, walkCases } from '../models/caseFinder.js';
import { casesWithTerm } from '../models/searchEntry.js';

export const EFFORT = {
  /** Cases in the sample. */
  sample: 150,
  /** A walk passes this many cases in the time that fetching one takes, since the start of the list stays in the cache. */
  walkAdvantage: 2,
  /** A walk gives up after this many cases for each one that the page holds. */
  walkPerResult: 200,
  /** Looking a word up goes through this many cases in the time that checking one candidate for it takes. */
  lookUpAdvantage: 4,
  /** Counting stops here. */
  counted: 600,
};
const MOST_WORDS_SAMPLED = 8;

const distinct = (ids) => [...new Set(ids)];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The words, rarest first, each with the number of `cases` that are likely to hold it; and whether a walk would be quicker. */
async function estimate(filter, page) {
  const terms = filter.terms.slice(0, MOST_WORDS_SAMPLED);
  const [sample, tally] = await Promise.all([sampleTerms({ ...filter, terms }, page, EFFORT.sample), readTally()]);
  const total = sum(Object.values(tally));
  const hitsOf = terms.map((_, index) => sample.filter((flags) => flags[index] === '1').length);
  const words = terms.map((term, index) => ({ term, cases: (hitsOf[index] / EFFORT.sample) * total })).sort((a, b) => a.cases - b.cases);

  // A few hits can be luck, and a walk that counted on them is slow. So each count is taken one standard deviation lower.
  const shareAtLeast = (hits) => (hits - Math.sqrt(hits)) / EFFORT.sample;
  const byChance = hitsOf.map(shareAtLeast).reduce((product, share) => product * share);
  const together = Math.max(byChance, shareAtLeast(sample.filter((flags) => !flags.includes('0')).length));
  return { words, suitsWalk: sample.length < EFFORT.sample || page.limit / together < words[0].cases * EFFORT.walkAdvantage };
}

/** Ids among which every match of the words must be. */
async function lookUp([rarest, ...others]) {
  let ids = distinct(await casesWithTerm(rarest.term));
  for (const { term, cases } of others) {
    if (ids.length * EFFORT.lookUpAdvantage <= cases) break;
    const holders = new Set(await casesWithTerm(term));
    ids = ids.filter((id) => holders.has(id));
  }
  return ids;
}

/** `{ ids }` that hold every match; or, when a walk is better, no ids but the `words` to fall back on. */
async function plan(filter, page) {
  if (filter.memberId) {
    const mine = await casesOfMember(filter, EFFORT.counted);
    if (mine.length < EFFORT.counted) return { ids: distinct(mine) };
  }
  if (!filter.terms) return {};
  const { words, suitsWalk } = await estimate(filter, page);
  return suitsWalk ? { words } : { ids: await lookUp(words) };
}

const matchesNothing = ({ terms }) => terms?.length === 0;

/** One page of the cases that pass a filter. */
export async function findCases(filter, page) {
  if (matchesNothing(filter)) return [];
  const { ids, words } = await plan(filter, page);
  if (ids) return pickCases(ids, filter, page);
  if (!words) return page.after ? walkCases(filter, page, page.limit) : firstCases(filter, page);

  const reach = page.limit * EFFORT.walkPerResult;
  const terms = distinct([words[0].term, ...filter.terms]);
  const found = await walkCases({ ...filter, terms }, page, reach);
  if (found.length === page.limit || !(await goesOnFor(filter, page, reach))) return found;
  // The sample misled: the words are rare further down the list.
  return pickCases(await lookUp(words), filter, page);
}

/** `{ rows: [{ status, count }], exact }`. Counts that are not exact are lower bounds. */
export async function countMatches(filter, exceptId) {
  if (matchesNothing(filter)) return { rows: [], exact: true };
  const reach = EFFORT.counted;
  const { ids } = await plan(filter, { sort: 'created', limit: PAGE_SIZE.default });
  const rows = await countCases(filter, { ids: ids?.slice(0, reach), reach, exceptId });
  return { rows, exact: ids ? ids.length <= reach : sum(rows.map(({ seen }) => seen)) < reach };
}
