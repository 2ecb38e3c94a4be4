// A filter that few cases pass is answered by fetching those and sorting them. One that many pass is answered by walking the sort order
// until the page is full. A small sample tells which it is, so the work depends on the page far more than on the size of the organisation.
import { casesOfMember, countCases, goesOnFor, pickCases, sampleTerms, walkCases } from '../models/caseFinder.js';
import { casesWithTerm } from '../models/searchEntry.js';

export const EFFORT = {
  /** Cases in the sample. */
  sample: 128,
  /** The share of the sample that must match for a walk to be the quicker way. */
  worthWalking: 0.03,
  /** A walk gives up after this many cases for each one that the page holds. */
  walkPerResult: 80,
  /** A word in more than this share of cases is cheaper to check on each candidate than to look up. */
  commonWord: 0.12,
  /** So few candidates are not worth narrowing further. */
  few: 400,
  /** Counting stops here. */
  counted: 1000,
};
const MOST_WORDS_SAMPLED = 8;

const distinct = (ids) => [...new Set(ids)];

async function sampleOf(filter, page) {
  const terms = filter.terms.slice(0, MOST_WORDS_SAMPLED);
  const sample = await sampleTerms({ ...filter, terms }, page, EFFORT.sample);
  const shareOf = (matches) => sample.filter(matches).length / sample.length;
  return {
    suitsWalk: sample.length < EFFORT.sample || shareOf((flags) => !flags.includes('0')) >= EFFORT.worthWalking,
    rarestFirst: terms.map((term, index) => ({ term, share: shareOf((flags) => flags[index] === '1') })).sort((a, b) => a.share - b.share),
  };
}

/** Ids among which every match of the words must be. */
async function lookUp([rarest, ...others]) {
  let ids = distinct(await casesWithTerm(rarest.term));
  for (const { term, share } of others) {
    if (ids.length <= EFFORT.few || share > EFFORT.commonWord) break;
    const holders = new Set(await casesWithTerm(term));
    ids = ids.filter((id) => holders.has(id));
  }
  return ids;
}

/** `{ ids }` that hold every match, or, when a walk is better, `{ words }` to fall back on. */
async function plan(filter, page) {
  if (filter.terms?.length === 0) return { ids: [] };
  if (filter.memberId) {
    const mine = await casesOfMember(filter, EFFORT.counted);
    if (mine.length < EFFORT.counted) return { ids: distinct(mine) };
  }
  if (!filter.terms) return {};
  const { suitsWalk, rarestFirst } = await sampleOf(filter, page);
  return suitsWalk ? { words: rarestFirst } : { ids: await lookUp(rarestFirst) };
}

/** One page of the cases that pass a filter. */
export async function findCases(filter, page) {
  const { ids, words } = await plan(filter, page);
  if (ids) return pickCases(ids, filter, page);
  if (!words) return walkCases(filter, page);

  const reach = page.limit * EFFORT.walkPerResult;
  const found = await walkCases(filter, page, reach);
  if (found.length === page.limit || !(await goesOnFor(filter, page, reach))) return found;
  // The sample misled: the words are rare further down the list.
  return pickCases(await lookUp(words), filter, page);
}

/** `{ rows: [{ status, count }], exact }`. Counts that are not exact are lower bounds. */
export async function countMatches(filter, exceptId) {
  const reach = EFFORT.counted;
  const { ids } = await plan(filter, { sort: 'created' });
  const rows = await countCases(filter, { ids: ids?.slice(0, reach), reach, exceptId });
  return { rows, exact: ids ? ids.length <= reach : !(await goesOnFor(filter, { sort: 'created' }, reach + 1)) };
}
