import { mdiAlertCircle } from '@mdi/js';
import { findingOf } from '@teamcase/domain/checklists';
import Badge from '../../components/Badge';

export default function FindingBadge({ item }) {
  const finding = findingOf(item);
  return finding && <Badge label={finding} icon={mdiAlertCircle} tone="danger" />;
}
