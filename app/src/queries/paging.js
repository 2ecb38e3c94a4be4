import { http } from '../services/network/http';

/** The options that every paged list of the API shares. */
export const pagedQuery = (path, query) => ({
  queryFn: ({ pageParam, signal }) => http.page(path, { ...query, cursor: pageParam }, { signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** A `select` that joins the pages. A record that changed between two pages can be in both, and is kept once. */
export const joinPages = ({ pages }) => [...new Map(pages.flatMap((page) => page.data).map((record) => [record.id, record])).values()];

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
