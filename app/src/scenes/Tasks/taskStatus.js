import { mdiCancel, mdiCheck, mdiCircleHalfFull, mdiCircleOutline } from '@mdi/js';
import { TASK_STATUS_LABELS } from '@teamcase/domain/tasks';

const LOOKS = {
  todo: { tone: 'info', icon: mdiCircleOutline },
  in_progress: { tone: 'primary', icon: mdiCircleHalfFull },
  done: { tone: 'primary', icon: mdiCheck },
  cancelled: { tone: 'muted', icon: mdiCancel },
};

/** A status as a Badge's props. */
export const taskStatusLook = (status) => ({ label: TASK_STATUS_LABELS[status], ...LOOKS[status] });
