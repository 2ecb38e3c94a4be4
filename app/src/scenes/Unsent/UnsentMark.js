import { mdiAlertCircle, mdiCloudOffOutline, mdiCloudUploadOutline, mdiFileEditOutline } from '@mdi/js';
import Badge from '../../components/Badge';

const LOOKS = {
  draft: { label: 'Not saved', icon: mdiFileEditOutline, tone: 'warning' },
  sending: { label: 'Sending', icon: mdiCloudUploadOutline, tone: 'primary' },
  queued: { label: 'Queued', icon: mdiCloudOffOutline, tone: 'warning' },
  waiting: { label: 'Not confirmed yet', icon: mdiCloudOffOutline, tone: 'warning' },
  refused: { label: 'Not saved', icon: mdiAlertCircle, tone: 'danger' },
};

/** Where unsent work stands. Work that `queues` is expected to wait; any other waits only because a reply is missing. */
export default function UnsentMark({ state, queues }) {
  return <Badge {...LOOKS[state === 'waiting' && queues ? 'queued' : state]} />;
}
