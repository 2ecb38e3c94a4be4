// Which row holds the headings, and which field each heading suggests.
import { IMPORT_DATE_FIELDS, IMPORT_FIELD_LABELS, LEFT_OUT_HEADINGS } from '../imports.js';
import { fold } from '../typedText.js';

const ROWS_BEFORE_HEADINGS = 30;

/** Without case, accents, spaces or punctuation. */
export const bare = (text) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

// Each field's own label comes first, then these in order. The case export has "Next due date", and a "Reference" of its own.
const NAMES = {
  title: `case title, subject, summary, job, job title, job name, case name, short text, short description, task, issue, problem, work,
    titel, betreff, kurztext, titre, objet, titulo, asunto, titolo, name`,
  description: 'details, long text, notes, note, comments, comment, remarks, beschreibung, descripcion, descrizione, omschrijving',
  locationText: 'site, address, site address, place, building, property, ort, standort, adresse, lieu, ubicacion, direccion, locatie',
  externalRef: `customer reference, site reference, reference, ref, ref no, job no, job number, job id, work order, work order number, order no,
    order number, wo, ticket, id, number, no, referenz, auftragsnummer, referencia, customer, client, kunde, asset, equipment`,
  status: 'state, stage, job status, statut, etat, estado, stato',
  ownerMemberId: 'assigned to, assignee, assigned, technician, engineer, responsible, inspector, techniker, verantwortlich, responsable',
  urgent: 'priority, dringend, prioritat, priorite, urgente, prioridad',
  createdAt: 'opened, raised, reported, logged, received, start, creation, date, erstellt, datum, cree le, fecha, data',
  closedAt: 'completed, finished, resolved, closing, completion, end, finish, abgeschlossen, erledigt, cloture, cerrado',
  dueDate: 'due, next due, deadline, target, fallig, frist, echeance, vencimiento',
};
// What the headings of other systems end with, as in "OriginalShorttext".
const ENDINGS = {
  title: /(title|subject|summary|shorttext)$/,
  description: /(description|notes)$/,
  locationText: /(location|address)$/,
  status: /status$/,
  createdAt: /(start|created|creation)date$/,
  closedAt: /(finish|closed?|completion)date$/,
  dueDate: /duedate$/,
};

const datedForms = (name) => [name, `${name}date`, `date${name}`, `${name}on`, `${name}at`, `${name}am`];
const KNOWN = Object.entries(IMPORT_FIELD_LABELS).map(([field, label]) => {
  const names = [label, ...NAMES[field].split(',')].map(bare);
  return [field, IMPORT_DATE_FIELDS.includes(field) ? names.flatMap(datedForms) : names];
});

/** A `{ field: heading }` in which no heading comes twice. */
export function proposeMapping(columns) {
  const free = new Map(columns.map((heading) => [heading, bare(heading.replace(/\([^()]*\)$/, ''))]));
  const mapping = {};
  function take(field, fits) {
    const heading = !mapping[field] && [...free.keys()].find((one) => fits(free.get(one)));
    if (heading && free.delete(heading)) mapping[field] = heading;
  }
  for (const [field, names] of KNOWN) for (const name of names) take(field, (spelling) => spelling === name);
  for (const [field, ending] of Object.entries(ENDINGS)) take(field, (spelling) => ending.test(spelling));
  // Many sheets call their one line of text a description.
  const { description, ...others } = mapping;
  return description && !mapping.title ? { title: description, ...others } : mapping;
}

const filled = ({ cells }) => cells.filter(Boolean);

/** The first row that names several fields or, failing that, the first that is about as wide as the table. A title above it is neither. */
export function findHeadings(rows) {
  const top = rows.slice(0, ROWS_BEFORE_HEADINGS);
  const widest = Math.max(...top.map((row) => filled(row).length));
  const wide = top.filter((row) => filled(row).length > widest / 2);
  const namesFields = (row) => Object.keys(proposeMapping(filled(row).map((cell) => cell.slice(0, 100)))).length > 1;
  return wide.slice(0, 3).find(namesFields) ?? top.slice(0, top.indexOf(wide[0])).findLast(namesFields) ?? wide[0];
}

/** A different name for each of `width` columns, also where a heading is blank or repeated. */
export function nameColumns(cells, width) {
  const names = new Set();
  for (let index = 0; index < width; index += 1) {
    const heading = cells[index]?.replace(/\s+/g, ' ').slice(0, 200).trim() || `Column ${index + 1}`;
    let name = heading;
    for (let copy = 2; names.has(name); copy += 1) name = `${heading} ${copy}`;
    names.add(name);
  }
  return [...names];
}

export const isOwnColumn = (heading) => LEFT_OUT_HEADINGS.includes(heading);
