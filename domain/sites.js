// A site is what the cases with one location share. Nobody keeps a register of them.
import * as z from 'zod';
import { oneOf, requiredText } from './fields.js';
import { fold } from './typedText.js';

/** What the spellings of one place have in common. A gap counts only between digits, so "Unit 1, 12" is not "Unit 11, 2". */
export const siteSpelling = (text) =>
  fold(text ?? '')
    .replace(/[\s,.]+/g, ' ')
    .replace(/(\d) (?=\d)| /g, (_, digit) => (digit ? `${digit} ` : ''));

export const SUGGESTED_FIELDS = ['locationText', 'externalRef'];
export const SITE_LIMITS = { suggestions: 5, earlierCases: 5, findings: 10, noteLength: 500 };

export const suggestionsQuerySchema = z.object({ field: oneOf('Field', SUGGESTED_FIELDS), q: requiredText('Search', 200) });

/** Of cases, newest first, the newest with each value of the field. */
export function withDistinct(field, cases) {
  const newest = new Map();
  for (const record of cases) {
    const spelling = siteSpelling(record[field]);
    if (spelling && !newest.has(spelling)) newest.set(spelling, record);
  }
  return [...newest.values()];
}

/** What choosing the newest of a site's cases fills in: its location, and the last reference that any of them has. */
export const suggestionOf = (cases) => ({
  id: cases[0].id,
  locationText: cases[0].locationText,
  externalRef: cases.find(({ externalRef }) => externalRef)?.externalRef ?? null,
});
