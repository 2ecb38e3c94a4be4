import { http } from '../services/http';

/** The options that every paged list of the API shares. */
export const pagedQuery = (path, query) => ({
  queryFn: ({ pageParam, signal }) => http.page(path, { ...query, cursor: pageParam }, { signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** A `select` that joins the pages. A record that changed between two pages can be in both, and is kept once. */
export const joinPages = ({ pages }) => [...new Map(pages.flatMap((page) => page.data).map((record) => [record.id, record])).values()];

/** Maps the records of each page of each list under `queryKey`. The lists are no fresher for it, so they keep their age. */
export function updateLists(queryClient, queryKey, update) {
  for (const { queryKey: listKey, state } of queryClient.getQueryCache().findAll({ queryKey })) {
    const pages = state.data?.pages.map((page) => ({ ...page, data: update(page.data) }));
    if (pages) queryClient.setQueryData(listKey, { ...state.data, pages }, { updatedAt: state.dataUpdatedAt });
  }
}
