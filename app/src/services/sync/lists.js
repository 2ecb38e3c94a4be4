/** The records in a read's data, whether it is paged, a list, one record or not there yet. */
export const recordsOf = (data) => data?.rows ?? [data ?? []].flat();

const editsDuringFetch = new WeakMap();

/** Starts noting a read's edits, and returns a function that applies them to the result of a fetch, which may predate them. */
export function noteEdits(query) {
  const edits = [];
  editsDuringFetch.set(query, edits);
  return (data) => {
    if (editsDuringFetch.get(query) === edits) editsDuringFetch.delete(query);
    return edits.reduce((edited, edit) => edit(edited), data);
  };
}

/** Passes the data of each read under `queryKey` through `edit(data, query)`, which must be safe to repeat. The reads are no fresher for it. */
export function editReads(queryClient, queryKey, edit) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    editsDuringFetch.get(query)?.push((data) => edit(data, query));
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const edited = data === undefined ? data : edit(data, query);
    if (edited === data) continue;
    query.setData(edited, { updatedAt: dataUpdatedAt, manual: true });
    if (isInvalidated) query.invalidate();
  }
}

/** The data with other records, or the same object if they are the same, so that nothing is drawn or saved again. */
export function withRecords(data, records) {
  const before = recordsOf(data);
  if (records.length === before.length && records.every((record, at) => record === before[at])) return data;
  return data.rows ? { ...data, rows: records } : records;
}

/** Like `editReads`, for the records of lists. */
export const updateLists = (queryClient, queryKey, update) => editReads(queryClient, queryKey, (data) => withRecords(data, update(recordsOf(data))));

/** Replies and live messages can overtake each other, so a record never gives way to an earlier version of itself. */
export const newer = (shown, arrived) => (shown?.version > arrived.version ? shown : { ...shown, ...arrived });
