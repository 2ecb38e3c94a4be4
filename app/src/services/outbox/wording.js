import { describeValue } from '@teamcase/domain/activity';
import { kindOf } from './kinds';

const FIRST_STATUSES = ['open', 'todo'];

const isBlank = (value) => !value || value.length === 0;

/** `nameOf` names a member or a template by its id. */
export function valueInWords(entry, name, value, nameOf) {
  if (name === 'templateId') return nameOf(value) || 'Unknown';
  return kindOf(entry).inWords?.(name, value, entry.input) ?? describeValue(name, value, nameOf);
}

/** What an entry holds, as `{ name, label, text }`. Of a new record, the fields that were left empty are not listed. */
export function fieldsOf(entry, nameOf) {
  const { labels = {} } = kindOf(entry);
  const { values = {}, base, tasks } = entry.input;
  const isNews = (name) => !isBlank(values[name]) && !(name === 'status' && FIRST_STATUSES.includes(values[name]));
  return Object.keys(values)
    .filter((name) => name in labels && (base || tasks || isNews(name)))
    .map((name) => ({ name, label: labels[name], text: valueInWords(entry, name, values[name], nameOf) }));
}

/** An entry as plain text, to copy or to keep as a note. */
export function asText(entry, nameOf) {
  const { values } = entry.input;
  return values?.body ?? [kindOf(entry).describe(entry.input), ...fieldsOf(entry, nameOf).map(({ label, text }) => `${label}: ${text}`)].join('\n');
}
