// Turns one row into the values of a case, or into the reasons why it is left out.
import { CASE_FIELDS, CASE_STATUS_LABELS, createCaseSchema } from '../cases.js';
import { wallClock } from '../dates.js';
import { fieldErrors } from '../fields.js';
import { IMPORT_FIELD_LABELS as LABELS } from '../imports.js';
import { findDateOrder, momentOf, readDate, timeZoneIn } from './dates.js';

const textsSchema = createCaseSchema.pick({ title: true, description: true, locationText: true, externalRef: true });
const NOTHING = /^([-–—]+|n\/a|null|none)$/i;

const isNumberedDate = (cell) => /^(\p{L}+\W+)?\d\d?[ ./-]+\d\d?[ ./-]+\d\d/u.test(cell);
const oneLine = (text, joint) => text.replace(/\s+/g, (gap) => (gap.includes('\n') ? joint : gap));
export const quote = (text) => `“${text.length > 40 ? `${text.slice(0, 40).toWellFormed()}…` : text}”`;

function shorten(title) {
  const letters = [...title];
  const { limit } = CASE_FIELDS.title;
  return letters.length <= limit
    ? title
    : `${letters
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`;
}

/**
 * Returns `read(cells)`, which gives `{ values, problems, notes }`. A row with problems is left out, and notes tell what was adjusted.
 * `importer` owns what has no other owner.
 */
export function createRowReader({ columns, mapping, extraColumns, dateOrder, defaultStatus = 'open', meaningOf, importerId, timeZone, now }) {
  const today = wallClock(timeZone, now).date;
  const zones = Object.fromEntries(Object.entries(mapping).map(([field, heading]) => [field, timeZoneIn(heading)]));

  return function read(cells) {
    const [problems, notes, kept] = [[], [], []];
    const under = (heading) => cells[columns.indexOf(heading)] ?? '';
    const textOf = (field) => under(mapping[field]);
    const valueOf = (field) => (NOTHING.test(textOf(field)) ? '' : textOf(field));
    const keep = (field, note) => {
      kept.push(`${mapping[field]}: ${textOf(field)}`);
      notes.push(note);
    };

    function dateOf(field) {
      const found = valueOf(field) && readDate(valueOf(field), dateOrder);
      if (found === null) problems.push(`${LABELS[field]}: ${quote(textOf(field))} is not a date.`);
      return found || null;
    }

    function pastMoment(field) {
      const found = dateOf(field);
      // A column that names its zone holds moments, so a bare day in it is midnight, when repeating cases are made.
      const moment = found && (zones[field] ? momentOf({ time: '00:00:00', ...found }, zones[field]) : momentOf(found, timeZone));
      if (moment > now && wallClock(timeZone, moment).date > today) problems.push(`${LABELS[field]}: ${quote(textOf(field))} is in the future.`);
      return found && { date: found.date, moment: Math.min(moment, now) };
    }

    function matched(field, whenBlank) {
      const meaning = valueOf(field) ? meaningOf(field, valueOf(field)) : whenBlank;
      if (meaning === undefined && field !== 'ownerMemberId') problems.push(`${LABELS[field]}: ${quote(textOf(field))} has not been matched.`);
      return meaning;
    }

    const [created, closed, due] = [pastMoment('createdAt'), pastMoment('closedAt'), dateOf('dueDate')];
    const status = matched('status', closed ? 'closed' : defaultStatus);
    const urgent = matched('urgent', false);
    const ownerMemberId = matched('ownerMemberId', importerId);
    if (!ownerMemberId) keep('ownerMemberId', `${quote(textOf('ownerMemberId'))} has not been matched, so you become the owner.`);

    const isOver = status === 'closed' || status === 'archived';
    if (closed && status && !isOver)
      keep('closedAt', `It is ${CASE_STATUS_LABELS[status].toLowerCase()}, so its closing date goes in the description.`);
    if (isOver && closed?.date < created?.date) problems.push('It was closed before it was created.');
    const closedAt = isOver && closed ? Math.max(closed.moment, created?.moment ?? -Infinity) : null;
    // Dated just after its closing, a case stays in its period and has no days to close.
    const createdAt = created?.moment ?? (closedAt === null ? null : closedAt + 1);
    if (closedAt !== null && !created) notes.push('It has no creation date, so it is left out of the days to close.');

    const wholeTitle = oneLine(textOf('title'), ' ');
    const title = shorten(wholeTitle);
    if (title !== wholeTitle) notes.push('The title is shortened, and the whole of it goes in the description.');
    const extras = extraColumns.filter(under).map((heading) => `${heading}: ${under(heading)}`);
    const paragraphs = [title !== wholeTitle && textOf('title'), textOf('description'), [...kept, ...extras].join('\n')];
    const texts = textsSchema.safeParse({
      title,
      description: [...new Set(paragraphs)].filter(Boolean).join('\n\n'),
      locationText: oneLine(textOf('locationText'), ', '),
      externalRef: oneLine(textOf('externalRef'), ' '),
    });
    if (texts.error) problems.push(...Object.values(fieldErrors(texts.error)));

    const values = {
      ...(texts.data ?? { title }),
      status,
      urgent,
      ownerMemberId: ownerMemberId ?? importerId,
      createdAt: createdAt === null ? null : new Date(createdAt).toISOString(),
      closedAt: closedAt === null ? null : new Date(closedAt).toISOString(),
      dueDate: due?.date ?? null,
    };
    return { values, problems, notes };
  };
}

function settledSpelling(cell, dateOrder) {
  if (/^-?\d+[.,]\d+$/.test(cell)) return String(Number(cell.replace(',', '.')));
  const found = /^\w+\W+\w+\W+\d|^\d{5}$/.test(cell) && readDate(cell, dateOrder);
  return found ? `${found.date} ${found.time?.slice(0, 5) ?? ''}` : cell.normalize().replace(/\s+/g, ' ');
}

function createNumberer(spell) {
  const counts = new Map();
  return (cells) => {
    const content = JSON.stringify(cells.filter(Boolean).map(spell).sort());
    counts.set(content, (counts.get(content) ?? 0) + 1);
    return `${counts.get(content)} ${content}`;
  };
}

/**
 * Returns `identify(cells)`, which gives two texts to know a row by in another file, whatever the mapping or the order of the columns.
 * `meant` outlasts a spreadsheet's way of saving dates and decimals. `written`, which only a row with a numbered date has, outlasts another
 * choice of the date order. Equal rows of one sheet are counted apart.
 */
export function createRowIdentifier(rows, chosenOrder) {
  const dateOrder = findDateOrder(rows.flatMap(({ cells }) => cells.filter(isNumberedDate))).order ?? chosenOrder;
  const meant = createNumberer((cell) => settledSpelling(cell, dateOrder));
  const written = createNumberer((cell) => (isNumberedDate(cell) ? cell : settledSpelling(cell, dateOrder)));
  return (cells) => ({ meant: meant(cells), written: cells.some(isNumberedDate) ? written(cells) : null });
}
