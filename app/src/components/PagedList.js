import { useEffect, useState } from 'react';
import { mayRetry } from '../utils/mayRetry';
import List from './List';
import Notice from './Notice';
import { QueryState } from './States';

/** A List that scrolls without end over an infinite query whose pages are joined. `data` may rearrange the query's records. */
export default function PagedList({ query, data = query.data, empty, ...props }) {
  const { hasNextPage, fetchNextPage, fetchStatus, isError } = query;
  const loaded = query.data?.length;
  // Remembered, because a refetch that is running when the end is reached has to finish first.
  const [endReachedAt, setEndReachedAt] = useState(null);
  useEffect(() => {
    if (endReachedAt === loaded && hasNextPage && fetchStatus === 'idle' && !isError) fetchNextPage();
  }, [endReachedAt, loaded, hasNextPage, fetchStatus, isError, fetchNextPage]);

  const failure = isError && loaded > 0 && (
    <Notice tone="danger" action={mayRetry(query.error) && { label: 'Try again', onPress: () => query.refetch() }}>
      {query.error.message}
    </Notice>
  );
  return (
    <List
      data={data}
      empty={<QueryState query={query}>{empty}</QueryState>}
      footer={failure}
      loadingMore={query.isFetchingNextPage && !query.isPaused}
      onEndReached={() => setEndReachedAt(loaded)}
      onRefresh={query.refetch}
      {...(query.isPaused && { refreshing: false })}
      {...props}
    />
  );
}
