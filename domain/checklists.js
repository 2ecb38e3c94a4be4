import * as z from 'zod';
import { boundedList } from './boundedList.js';
import { formatPlainDate } from './dates.js';
import { defineErrors } from './errors.js';
import { clientId, flag, longText, oneOf, plainDate, text, uuid, version, writtenAt } from './fields.js';
import { SHARED_LABEL } from './notes.js';
import { readNumber } from './numbers.js';

export const ITEM_TYPE_LABELS = { check: 'Pass or fail', text: 'Text', number: 'Number', date: 'Date', choice: 'Choice', photo: 'Photo' };
export const CHECK_LABELS = { pass: 'Pass', fail: 'Fail', na: 'Not applicable' };
export const ANSWER_LIMITS = { text: 2000, remark: 2000, perRequest: 100 };

export const addChecklistSchema = z.object({ id: clientId, templateId: uuid('Template') });
export const updateChecklistSchema = z.object({ shared: flag(SHARED_LABEL) });

export const remarkSchema = z.object({ remark: longText('Remark', ANSWER_LIMITS.remark) });

const answerFields = {
  version,
  writtenAt,
  value: z.union([z.string(), z.number(), z.null()], 'Answer must be text, a number or null.').optional(),
  remark: remarkSchema.shape.remark.optional(),
};
const answerWith = (fields) =>
  z
    .object({ ...answerFields, ...fields })
    .refine(({ value, remark }) => value !== undefined || remark !== undefined, { path: ['value'], error: 'Send an answer, a remark or both.' });

export const answerSchema = answerWith();
export const answersSchema = z.object({
  answers: boundedList(
    z.array(answerWith({ id: uuid('Item') }), 'Send at least one answer.').min(1, 'Send at least one answer.'),
    (list) => list.length > ANSWER_LIMITS.perRequest && `At most ${ANSWER_LIMITS.perRequest} answers can be saved at once.`
  ),
});

const readWith = (schema) => (typed) => {
  const { data, error } = schema.safeParse(typed);
  return error ? { error: error.issues[0].message } : { value: data };
};

const READERS = {
  check: readWith(oneOf('Answer', Object.keys(CHECK_LABELS))),
  text: readWith(text('Answer', ANSWER_LIMITS.text)),
  date: readWith(plainDate('Answer')),
  number: (typed, { unit }) => readNumber(typed, unit),
  choice: (typed, { options }) => (options.includes(typed) ? { value: typed } : { error: `Answer must be one of: ${options.join(', ')}.` }),
  photo: () => ({ error: 'This item is answered by adding a photo to it.' }),
};

/** What was typed or tapped, as the value to store: `{ value }` or `{ error }`. Blank clears the answer. */
export const readAnswer = (item, typed) => (String(typed ?? '').trim() === '' ? { value: null } : READERS[item.type](typed, item));

export const itemsOf = (checklist) => checklist?.sections.flatMap((section) => section.items) ?? [];

export const isAnswered = (item) => (item.type === 'photo' ? item.photoCount > 0 || !!item.onFile : item.value !== null);

/** Whether anyone has recorded anything on it. */
export const isTouched = (item) => item.value !== null || !!item.remark || item.photoCount > 0;

export const isMissing = (item) => item.required && !isAnswered(item);

/** 'Finding' or 'Out of range' for an answer that calls for a task; otherwise null. */
export function findingOf({ type, value, min, max }) {
  if (type === 'check') return value === 'fail' ? 'Finding' : null;
  return type === 'number' && value !== null && (value < (min ?? value) || value > (max ?? value)) ? 'Out of range' : null;
}

export const progressOf = (items) => ({
  total: items.length,
  answered: items.filter(isAnswered).length,
  missing: items.filter(isMissing).length,
  findings: items.filter(findingOf).length,
});

const withUnit = (number, unit) => (unit ? `${number} ${unit}` : String(number));

/** An item's answer as people read it; '' while it has none. */
export function formatAnswer(item) {
  const { type, value, photoCount } = item;
  if (!isAnswered(item)) return '';
  if (item.onFile) return 'Photo on file';
  if (type === 'photo') return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
  if (type === 'number') return withUnit(value, item.unit);
  if (type === 'date') return formatPlainDate(value);
  return type === 'check' ? CHECK_LABELS[value] : value;
}

/** "1 to 2.5 bar", "at least 5 °C", or '' for an item without a range. */
export function formatRange({ min = null, max = null, unit }) {
  if (min === null) return max === null ? '' : `at most ${withUnit(max, unit)}`;
  return max === null ? `at least ${withUnit(min, unit)}` : `${min} to ${withUnit(max, unit)}`;
}

/** Every case of a template has the same questions, so a question finds a case only where it was a finding. */
export function answerSearchTexts(item) {
  const finding = findingOf(item);
  const answer = item.type === 'check' ? finding && 'Failed' : item.type !== 'photo' && formatAnswer(item);
  return [finding && `${item.label} ${finding}`, answer, item.remark].filter(Boolean);
}

export const checklistErrors = defineErrors({
  checklistExists: [422, 'This case already has a checklist.'],
  checklistAnswered: [422, 'This checklist has answers, remarks or photos, so it cannot be removed. Clear them first.'],
});
