/**
 * Which rows name which objects in the file store. Backups, restores and the start check the store against this, so a table that names
 * files belongs here. Each function turns a row, as plain JSON, into `{ key, size, of }` for each object: `size` is before sealing, and
 * `of` tells the operator whose it is. A row may come from the backup of an earlier release, without the newer columns.
 */
export const FILES_BY_TABLE = {
  media_items: ({ id, caseId, storageKey, parts }) =>
    Object.values(parts)
      .flat()
      .map(({ name, size }) => ({ key: `${storageKey}/${name}`, size, of: `file ${id} of case ${caseId}` })),
};
