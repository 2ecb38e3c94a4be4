// A filter that many cases pass is answered by walking the sort order until the page is full. One that few pass is answered by looking
// its rarest word up and sorting those cases. A short walk comes first, and tells which will be quicker.
import { PAGE_SIZE } from '@teamcase/domain/fields';
import { readTally } from '../../models/case.js';
import { casesOfMember, countCases, pickCases, sampleTerms, walkCases } from '../../models/caseFinder.js';
import { casesWithTerm } from '../../models/searchEntry.js';

export const EFFORT = {
  /** Cases in the short walk. */
  sample: 800,
  /** Cases in which several words are compared. */
  compared: 200,
  /** A walk passes this many cases in the time that looking one up and fetching it takes. */
  walkAdvantage: 8,
  /** A long walk gives up after this many cases for each one that the page holds. */
  walkPerResult: 300,
  /** Counting stops at this many matches. A member with fewer cases has them fetched, not walked to. */
  counted: 600,
  /** Counting also stops after this many cases. */
  countedAmong: 1500,
};
const MOST_WORDS_SAMPLED = 8;

const distinct = (ids) => [...new Set(ids)];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const countAllCases = async () => sum(Object.values(await readTally()));
const lookUp = async (term) => distinct(await casesWithTerm(term));

/** The word that the fewest of the next cases hold, and the `share` that do. */
async function findRarest(filter, page) {
  const terms = filter.terms.slice(0, MOST_WORDS_SAMPLED);
  const hits = await sampleTerms({ ...filter, terms }, page, EFFORT.compared);
  const fewest = Math.min(...hits);
  return { rarest: terms[hits.indexOf(fewest)], share: fewest / EFFORT.compared };
}

/** The ids of the member's cases, if the filter names one who has few enough to fetch. */
async function fewOfMember(filter) {
  const ids = filter.memberId && (await casesOfMember(filter, EFFORT.counted));
  return ids?.length < EFFORT.counted ? distinct(ids) : undefined;
}

/**
 * For a filter with words: the page itself, if the short walk `found` it; or `ids` among which every match must be; or the `rarest`
 * word, for a long walk. `total` is the number of all cases.
 */
async function planSearch(filter, page) {
  const [found, total] = await Promise.all([walkCases(filter, page, EFFORT.sample), countAllCases()]);
  if (found.length === page.limit || total <= EFFORT.sample) return { total, found };

  const { rarest, share } =
    filter.terms.length > 1 ? await findRarest(filter, page) : { rarest: filter.terms[0], share: found.length / EFFORT.sample };
  // A few matches can be luck, and a walk that counted on them is slow. So their number is taken one standard deviation lower.
  const toWalk = (page.limit * EFFORT.sample) / (found.length - Math.sqrt(found.length));
  return toWalk < share * total * EFFORT.walkAdvantage ? { total, rarest } : { total, ids: await lookUp(rarest) };
}

const matchesNothing = ({ terms }) => terms?.length === 0;

/** The row versions of one page of the cases that pass a filter. */
export async function findCases(filter, page) {
  if (matchesNothing(filter)) return [];
  const mine = await fewOfMember(filter);
  if (mine) return pickCases(mine, filter, page);
  if (!filter.terms) return walkCases(filter, page, page.limit);

  const { found, ids, rarest } = await planSearch(filter, page);
  if (found) return found;
  if (ids) return pickCases(ids, filter, page);
  const walked = await walkCases(filter, page, page.limit * EFFORT.walkPerResult);
  // A short page means that the list ended, or that the words are rarer further down.
  return walked.length === page.limit ? walked : pickCases(await lookUp(rarest), filter, page);
}

/** `{ rows: [{ status, count }], exact }`. Counts that are not exact are lower bounds. */
export async function countMatches(filter, exceptId) {
  if (matchesNothing(filter)) return { rows: [], exact: true };
  const { counted: most, countedAmong: reach } = EFFORT;
  const mine = await fewOfMember(filter);
  const { ids, total } = filter.terms && !mine ? await planSearch(filter, { sort: 'created', limit: PAGE_SIZE.default }) : { ids: mine };
  const rows = await countCases(filter, { ids: ids?.slice(0, reach), reach, most, exceptId });
  // Without terms, every case that a walk meets is a match.
  const matches = sum(rows.map(({ count }) => count));
  const candidates = ids?.length ?? (filter.terms ? total : matches + 1);
  return { rows, exact: matches < most && candidates <= reach };
}
