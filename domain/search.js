// What a search covers and how its terms combine, for the server and for the cases saved on a device.
import { CASE_FIELDS, formatRefCode, parseRefCode } from './cases.js';
import { answerSearchTexts } from './checklists.js';
import { MEDIA_FIELDS } from './media.js';
import { NOTE_FIELDS } from './notes.js';
import { searchTexts } from './recordFields.js';
import { beginningsOf, searchParts } from './searchWords.js';
import { SUGGESTED_FIELDS } from './sites.js';
import { TASK_FIELDS } from './tasks.js';
import { fold } from './typedText.js';

export const MATCH_LABELS = { case: 'case details', task: 'tasks', note: 'notes', media: 'photos and files', checklist: 'the checklist' };

export const SOURCES = Object.keys(MATCH_LABELS);

/** The fields that suggest earlier values are indexed again by themselves. The index stores a source by its place here, and has room for eight. */
export const INDEXED_SOURCES = ['case', 'task', 'note', 'media', 'checklist', ...SUGGESTED_FIELDS];

export const NO_TEXTS = { names: [], prose: [] };

/** For each source, the texts of one of its records, as `indexWords` takes them. */
export const SEARCH_TEXTS = {
  case(record) {
    const { names, prose } = searchTexts(CASE_FIELDS, record);
    return { names, prose: [...prose, formatRefCode(record.refNumber)] };
  },
  task: (task) => searchTexts(TASK_FIELDS, task),
  note: (note) => searchTexts(NOTE_FIELDS, note),
  media: (item) => (item.state === 'ready' ? searchTexts(MEDIA_FIELDS, item) : NO_TEXTS),
  checklist: (item) => ({ names: [], prose: answerSearchTexts(item) }),
  ...Object.fromEntries(SUGGESTED_FIELDS.map((field) => [field, (record) => ({ names: [], prose: [record[field] ?? ''] })])),
};

export const sourceBit = (source) => 1 << INDEXED_SOURCES.indexOf(source);
export const sourcesIn = (bits) => SOURCES.filter((source) => bits & sourceBit(source));

/** The number of the case that a search names: by a reference alone, in any spelling, or by one as it is printed among other words. */
export function referenceIn(typed) {
  const printed = /(?:^|[^a-z\d-])c-?(\d{4,9})(?![a-z\d])/.exec(fold(typed));
  return parseRefCode(typed) ?? (printed && Number(printed[1]));
}

export function holdsTerm(words, term) {
  const beginnings = beginningsOf(term);
  return words.some((word) => beginnings.some((beginning) => word.startsWith(beginning)));
}

/** Whether these results of `indexWords` match a whole search. */
export function holdsSearch(words, typed) {
  const parts = searchParts(typed);
  return parts.length > 0 && parts.every((part) => part.some((terms) => terms.every((term) => holdsTerm(words, term))));
}

// "Holders" is an array with an element for each case: the bits of those of its sources that hold something, and 0 if none does.

// Over 100,000 cases, these loops are several times faster than `map`.
export function holdersOfBoth(first, second) {
  const both = first.slice();
  for (let at = 0; at < both.length; at += 1) if (both[at]) both[at] = second[at] && both[at] | second[at];
  return both;
}

export function holdersOfEither(first, second) {
  const either = first.slice();
  for (let at = 0; at < either.length; at += 1) either[at] |= second[at];
  return either;
}

/** For one of `searchParts`, given the holders of each of its terms. */
const holdersOfPart = (part, holdersOfTerm) => part.map((terms) => terms.map(holdersOfTerm).reduce(holdersOfBoth)).reduce(holdersOfEither);

/**
 * The server's search, over cases that are `{ refNumber, words }`, where `words` maps sources to results of `indexWords`. For each case
 * it returns the sources that matched, or null.
 */
export function matchCases(typed, cases) {
  const holdersOfTerm = (term) =>
    cases.map(({ words }) => Object.keys(words).reduce((bits, source) => (holdsTerm(words[source], term) ? bits | sourceBit(source) : bits), 0));
  const ofParts = searchParts(typed).map((part) => holdersOfPart(part, holdersOfTerm));
  const holders = ofParts.length > 0 ? ofParts.reduce(holdersOfBoth) : [];
  const referenced = referenceIn(typed);
  return cases.map(({ refNumber }, index) => (refNumber === referenced ? ['case'] : holders[index] ? sourcesIn(holders[index]) : null));
}
