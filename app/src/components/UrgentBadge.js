import { mdiFlag } from '@mdi/js';
import Badge from './Badge';

export default function UrgentBadge() {
  return <Badge label="Urgent" icon={mdiFlag} tone="amber" />;
}
