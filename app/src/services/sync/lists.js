/** The records in a query's data, whether it is paged, a list, one record or not there yet. */
export const recordsOf = (data) => (data?.pages ? data.pages.flatMap((page) => page.data) : [data ?? []].flat());

/** Maps the records of each page of each list under `queryKey`. The lists are no fresher for it: they keep their age, and stay outdated. */
export function updateLists(queryClient, queryKey, update) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const pages = data?.pages.map((page) => ({ ...page, data: update(page.data) }));
    if (pages) queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}
