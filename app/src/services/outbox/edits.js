// An edit is `{ id, version, values, base }`: the changed fields alone, and what each held before. `base` and `sent` hold fingerprints, so
// that the device keeps no text but what its person typed.
import { v5 as nameToId } from 'uuid';

const canonical = (value) => JSON.stringify(value ?? '');

export const same = (a, b) => canonical(a) === canonical(b);
export const fingerprint = (value) => nameToId(canonical(value), nameToId.URL);
export const differing = (values, other) => Object.keys(values).filter((name) => !same(values[name], other[name]));
export const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

export const fingerprintsOf = (source, names = Object.keys(source)) => Object.fromEntries(names.map((name) => [name, fingerprint(source[name])]));

/** The input of a write that sets `values` on a record as the person sees it. */
export const editOf = (record, values) => ({
  id: record.id,
  caseId: record.caseId,
  version: record.version,
  values,
  base: fingerprintsOf(record, Object.keys(values)),
});

/** `sent` lists, for each field, the values that went out without a reply. The server may hold any of them. */
export function withSent(sent, values = {}) {
  const marks = Object.entries(fingerprintsOf(values)).map(([name, mark]) => [name, [...new Set([...(sent?.[name] ?? []), mark])]]);
  return { ...sent, ...Object.fromEntries(marks) };
}

/** A create that may have arrived did so without the fields that it has gained since, which is as if it had sent them empty. */
export function withGained(sent, { base, values = {} }) {
  if (!sent || base) return sent;
  return { ...Object.fromEntries(Object.keys(values).map((name) => [name, [fingerprint(null)]])), ...sent };
}

/** An edit without the fields that are back where they began, or null if none is left. One that was sent has to be taken back. */
export function trimmed(input, sent) {
  if (!input.base) return input;
  const names = Object.keys(input.values).filter((name) => sent?.[name] || fingerprint(input.values[name]) !== input.base[name]);
  return names.length > 0 ? { ...input, values: pick(input.values, names), base: pick(input.base, names) } : null;
}

/** A later intent on top of an earlier one, which says where both began. */
export function combined(earlier, later) {
  if (!earlier) return later;
  const input = { ...later, id: earlier.id, version: earlier.version, values: later.values && { ...earlier.values, ...later.values } };
  return later.base ? { ...input, base: { ...later.base, ...earlier.base }, before: later.before && { ...later.before, ...earlier.before } } : input;
}
