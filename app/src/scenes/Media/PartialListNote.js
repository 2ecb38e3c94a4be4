import Notice from '../../components/Notice';
import Spinner from '../../components/Spinner';
import { mayRetry } from '../../utils/mayRetry';

/** Says so when the items on screen are not all that the case has. */
export default function PartialListNote({ query }) {
  if (query.data && !query.hasNextPage) return null;
  if (query.isPaused) return <Notice tone="muted">Other photos and files will load when you have a connection.</Notice>;
  if (!query.isError) return <Spinner label="Loading more" />;
  return (
    <Notice tone="danger" action={mayRetry(query.error) && { label: 'Try again', onPress: () => query.refetch() }}>
      {query.error.message}
    </Notice>
  );
}
