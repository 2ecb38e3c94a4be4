import { diff } from '@teamcase/domain/activity';
import { http } from '../services/network/http';

const FIRST_VERSION = 1;

/**
 * Creates a record under a client id. If an earlier attempt arrived and only its reply was lost, the server answers with that one,
 * so whatever was typed since follows as an edit.
 */
export async function createRecord(listPath, recordPath, { id, values, extra }) {
  const record = await http.post(listPath, { id, ...values, ...extra });
  const typedSince = Object.keys(diff(record, values)).filter((name) => values[name]);
  if (typedSince.length === 0) return record;
  return http.patch(recordPath, { ...Object.fromEntries(typedSince.map((name) => [name, values[name]])), version: FIRST_VERSION });
}

/** Shows a write's result at once, and on a conflict the newer record. */
export async function showResult(write, show) {
  try {
    const record = await write;
    show(record);
    return record;
  } catch (error) {
    if (error.current) show(error.current);
    throw error;
  }
}
