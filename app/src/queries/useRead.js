import { useCallback } from 'react';
import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { keys } from '../services/sync/keys';
import { readOptions } from '../services/sync/readOptions';
import { ignore } from '../utils/ignore';

/** One of the reads that services/sync/reads.js declares, as `useQuery` gives it. `options` are that hook's. */
export const useRead = (name, argument, options) => useQuery({ ...readOptions(name, argument), ...options });

/** A read of a paged route, with its rows as `data`, and what `PagedList` needs to fetch more. */
export function usePagedRead(name, argument, options) {
  const cache = useQueryClient().getQueryCache();
  const { data, ...query } = useRead(name, argument, options);
  const source = cache.get(hashKey(keys[name](argument)));
  // A failure shows in the query's state.
  const fetchNextPage = useCallback(() => source.fetch(undefined, { meta: { more: true }, cancelRefetch: true }).catch(ignore), [source]);
  const isFetchingNextPage = query.isFetching && !!source?.state.fetchMeta?.more;
  return { ...query, data: data?.rows, hasNextPage: !!data?.more, fetchNextPage, isFetchingNextPage };
}
