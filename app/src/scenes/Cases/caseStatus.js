import { mdiArchiveOutline, mdiCheck, mdiCircleHalfFull, mdiCircleOutline, mdiPause } from '@mdi/js';
import { CASE_STATUS_LABELS, isArchived, UNARCHIVED_STATUSES } from '@teamcase/domain/cases';
import { hasOverdueTask } from '@teamcase/domain/dates';
import { formatCount } from '../../utils/format';

const LOOKS = {
  open: { tone: 'info', icon: mdiCircleOutline },
  in_progress: { tone: 'primary', icon: mdiCircleHalfFull },
  on_hold: { tone: 'warning', icon: mdiPause },
  closed: { tone: 'muted', icon: mdiCheck },
  archived: { tone: 'muted', icon: mdiArchiveOutline },
};

/** A status as a Badge's props. */
export const caseStatusLook = (status) => ({ label: CASE_STATUS_LABELS[status], ...LOOKS[status] });

export const caseStatusOptions = UNARCHIVED_STATUSES.map((value) => ({ value, label: CASE_STATUS_LABELS[value], icon: LOOKS[value].icon }));

/** Whether work in it has stopped, which whoever still holds one of its tasks should know. */
export const isAtRest = ({ status }) => !['open', 'in_progress'].includes(status);

export const hasUnfinishedWork = (caseRecord) => caseRecord.openTaskCount > 0 || caseRecord.unansweredRequiredCount > 0;

export const isLate = (caseRecord, today) => !isArchived(caseRecord) && hasOverdueTask(caseRecord, today);

export function describeTasks({ taskCount, openTaskCount }) {
  if (openTaskCount > 0) return formatCount(openTaskCount, 'open task');
  // Cancelled tasks are in neither count.
  return taskCount > 0 ? 'All tasks done' : 'No open tasks';
}
