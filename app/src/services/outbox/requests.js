// Requests that are safe to repeat. Each takes the `attempt` that a write's `send` is given.
import { differing, fingerprint, pick } from './edits';

const FIRST_VERSION = 1;

/** Whether what the server holds can be replaced without asking: nobody else has touched the fields that the person changed. */
function isUncontested({ version, base, sent, strict }, names, current) {
  const isMine = (name) => !!sent?.[name]?.includes(fingerprint(current[name]));
  const edits = current.version - version;
  if (strict && !(edits === 1 && Object.keys(sent ?? {}).some(isMine))) return false;
  // After two edits, a field that looks untouched may be my lost write, which a colleague has undone.
  const isUntouched = (name) => base?.[name] === fingerprint(current[name]) && !(sent?.[name] && edits > 1);
  return names.every((name) => isMine(name) || isUntouched(name));
}

/** Patches a record. `read` fetches it, for a repeat that is refused because the first try took away the right to make it. */
export async function edit(attempt, path, { read, extra } = {}) {
  const { api, values, sent } = attempt;
  let { version } = attempt;
  for (;;) {
    try {
      return await api.patch(path, { ...values, ...extra, version });
    } catch (error) {
      const worthReading = sent && read && [403, 422].includes(error.status);
      const current = error.current ?? (worthReading && (await read()));
      if (!current) throw error;
      const names = differing(values, current);
      if (names.length === 0) return current;
      if (!error.current) throw error;
      if (!isUncontested(attempt, names, current)) throw Object.assign(error, { names: Object.keys(values) });
      version = current.version;
    }
  }
}

/** Creates a record under the client's id. If an earlier try arrived, the server answers with that one, and what changed since follows. */
export async function create(attempt, listPath, recordPath, extra) {
  const { api, id, values, sent, version, imported } = attempt;
  // It exists, and the person has settled a conflict over it.
  if (version) return edit(attempt, recordPath);
  const record = await api.post(listPath, { id, ...values, ...extra }).catch((error) => {
    throw error.code === 'id_in_use' ? Object.assign(error, { message: 'This arrived, and has since been deleted.' }) : error;
  });
  // A draft of release 1.0.0 does not say what it had sent.
  const retyped = (name) => name in record && ((imported && values[name]) || sent?.[name]?.some((mark) => mark !== fingerprint(values[name])));
  const names = differing(values, record).filter(retyped);
  return names.length === 0 ? record : edit({ ...attempt, values: pick(values, names), version: FIRST_VERSION }, recordPath);
}

/** Counts a refusal with one of `codes` as done, since it says that things already stand as the person wants. */
export const unlessAlready = (request, ...codes) =>
  request.catch((error) => {
    if (!codes.includes(error.code)) throw error;
  });

export const destroy = ({ api }, path, query) => unlessAlready(api.delete(path, query), 'not_found');
