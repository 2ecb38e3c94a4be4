import { useEffect, useState } from 'react';
import Notice from '../../components/Notice';
import { countUnsentWork } from '../../services/outbox/unsentWork';
import { formatCount } from '../../utils/format';

/** Warns of changes and uploads that are only on this device: those of one membership, or without `memberId` of all. */
export default function UnsentWorkNotice({ memberId, consequence }) {
  const [{ changes, uploads }, setCounts] = useState({});
  useEffect(() => void countUnsentWork(memberId).then(setCounts), [memberId]);
  const unsent = [uploads && formatCount(uploads, 'upload'), changes && formatCount(changes, 'change')].filter(Boolean);
  if (unsent.length === 0) return null;
  return (
    <Notice tone="warning">
      Not sent yet: {unsent.join(' and ')}. {consequence}
    </Notice>
  );
}
