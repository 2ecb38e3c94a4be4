import Notice from '../../components/Notice';
import { useUnsentCount } from '../../queries/outbox';
import { useUploads } from '../../queries/uploads';
import { formatCount } from '../../utils/format';
import { showUnsent } from './showUnsent';

/** Warns that whatever the server makes of a case lacks the work that is still on this device. */
export default function UnsentInCase({ caseId }) {
  const count = useUnsentCount(({ input }) => input.caseId === caseId) + useUploads().filter((upload) => upload.caseId === caseId).length;
  if (count === 0) return null;
  return (
    <Notice tone="warning" action={{ label: 'Review', onPress: showUnsent }}>
      {formatCount(count, 'item of this case is', 'items of this case are')} still only on this device, and will be missing.
    </Notice>
  );
}
