import { useEffect } from 'react';

/** Makes an infinite query fetch its remaining pages, one after the other, and returns it. */
export function useEveryPage(query) {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, fetchStatus, isError, fetchNextPage]);
  return query;
}
