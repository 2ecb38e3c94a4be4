// Each record declares the fields that people fill in once, as `{ name: { label, schema, initial } }`. Its request schemas, labels,
// defaults, sealed fields, search texts and form limits all come from that table.
import * as z from 'zod';
import { longText, nullableText, requiredText } from './fields.js';

// Whatever people type is sealed. `search` is 'name' for a short text that names something, such as a title or a reference, and 'prose'
// for running text. Without it, search passes the field over.
const typed =
  (schemaOf, initial) =>
  (label, limit, { search } = {}) => ({ label, limit, search, initial, sealed: true, schema: schemaOf(label, limit) });

export const requiredTextField = typed(requiredText, '');
/** Null while it is blank. */
export const optionalTextField = typed(nullableText, null);
/** '' while it is blank. */
export const longTextField = typed(longText, '');

/** A field that is stored in the clear, and so needs a column. `schemaOf` takes the label. */
export const clearField = (label, schemaOf, initial = null) => ({ label, initial, schema: schemaOf(label) });

const mapFields = (fields, read) => Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, read(field)]));

export const labelsOf = (fields) => mapFields(fields, ({ label }) => label);

export const initialValues = (fields) => mapFields(fields, ({ initial }) => initial);

/** What a form for a new record starts with. */
export const blankForm = (fields) => mapFields(fields, ({ initial, sealed }) => (sealed ? '' : initial));

/** Takes any of the fields, and requires none. */
export const changesSchema = (fields) => z.object(mapFields(fields, ({ schema }) => schema)).partial();

export const sealedNames = (fields) => Object.keys(fields).filter((name) => fields[name].sealed);

/** The texts that a record can be found by: `{ names, prose }`. */
export function searchTexts(fields, record) {
  const textsOf = (kind) => Object.keys(fields).flatMap((name) => (fields[name].search === kind && record[name]) || []);
  return { names: textsOf('name'), prose: textsOf('prose') };
}
