import { isImportBusy } from '@teamcase/domain/imports';
import { eventually } from './eventually.js';

export const uploadSheet = (person, content) => person.post('/imports?fileName=jobs.csv', Buffer.from(content));

/** Resolves to the import once it has run, or has been undone. */
export const settled = (person, { id }, timeout) =>
  eventually(() => person.get(`/imports/${id}`).then((record) => !isImportBusy(record) && record), 'the end of an import', timeout);

export async function importFile(person, content, choices = {}, timeout) {
  const draft = await uploadSheet(person, content);
  return settled(person, await person.post(`/imports/${draft.id}/run`, choices), timeout);
}
