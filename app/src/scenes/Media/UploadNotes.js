import Button from '../../components/Button';
import { Inline } from '../../components/Layout';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { useUploadQueue, useUploads } from '../../queries/uploads';
import { useStore } from '../../queries/useStore';
import { formatCount } from '../../utils/format';

/** What concerns the upload queue as a whole, for the end of a list of its rows. */
export default function UploadNotes() {
  const queue = useUploadQueue();
  const storing = useStore(queue.storing);
  const worthRetrying = useUploads().filter(({ failure }) => failure?.cause === 'attempts');
  return (
    <>
      {storing > 0 && (
        <Inline gap={12}>
          <Spinner label="Saving" />
          <Text tone="muted">Saving {formatCount(storing, 'file')} on this device. Keep the app open.</Text>
        </Inline>
      )}
      {worthRetrying.length > 1 && <Button kind="secondary" label="Retry all" onPress={() => worthRetrying.forEach(({ id }) => queue.retry(id))} />}
    </>
  );
}
