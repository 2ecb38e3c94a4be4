import { invalidField } from '@teamcase/domain/errors';

/** The record with this id if it belongs to the case, or null. */
export async function findInCase(table, id, caseId) {
  const record = id && (await table.find(id));
  return record?.caseId === caseId ? record : null;
}

/** The same, but an id that finds nothing is refused as a mistake in `field`, such as `taskId`. */
export async function requireInCase(table, field, id, caseId) {
  const record = await findInCase(table, id, caseId);
  if (id && !record) throw invalidField(field, `This case has no such ${field.replace('Id', '')}. It may have been deleted.`);
  return record;
}
