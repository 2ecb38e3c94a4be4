import { http } from '../services/network/http';

/** The options that every paged list of the API shares. */
export const pagedQuery = (path, query) => ({
  queryFn: ({ pageParam, signal }) => http.page(path, { ...query, cursor: pageParam }, { signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** A `select` that joins the pages. A record that changed between two pages can be in both, and is kept once. */
export const joinPages = ({ pages }) => [...new Map(pages.flatMap((page) => page.data).map((record) => [record.id, record])).values()];
