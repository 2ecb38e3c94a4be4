import { useState } from 'react';
import { mdiCheckboxBlankCircleOutline } from '@mdi/js';
import { isOpenTask } from '@teamcase/domain/tasks';
import ChoiceField from '../../components/ChoiceField';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { useCaseTasks } from '../../queries/tasks';
import { formatCount, formatNumber } from '../../utils/format';
import UnansweredItems from '../Checklists/UnansweredItems';
import { useTasksToChange } from './useTasksToChange';

const MOST_LISTED = 5;
const FATES = [
  { value: 'left', label: 'Leave open' },
  { value: 'done', label: 'Mark as done' },
  { value: 'cancelled', label: 'Mark as cancelled' },
];

/** `onConfirm` gets the `finish` of a case's write, or undefined if its tasks stay open. */
export default function CloseCaseDialog({ caseRecord, onConfirm, ...dialog }) {
  const [status, setStatus] = useState('left');
  const tasks = useTasksToChange(caseRecord);
  const nameOf = useMemberName();
  const openTasks = useCaseTasks(caseRecord.id).data?.filter(isOpenTask);
  const count = openTasks?.length ?? caseRecord.openTaskCount;
  return (
    <ConfirmDialog
      {...dialog}
      title={`Close ${caseRecord.refCode}?`}
      confirmLabel="Close case"
      cancelLabel="Keep it open"
      onConfirm={() => onConfirm(status === 'left' ? undefined : { status, tasks })}>
      {count > 0 && (
        <Stack>
          <Text variant="large">{formatCount(count, 'task is', 'tasks are')} still open.</Text>
          {openTasks?.slice(0, MOST_LISTED).map(({ id, title, assigneeMemberId }) => (
            <Inline key={id} gap={10} style={{ alignItems: 'flex-start' }}>
              <Icon path={mdiCheckboxBlankCircleOutline} size={20} tone="outline" />
              <Stack grow gap={0}>
                <Text bold>{title}</Text>
                <Text tone="muted">{assigneeMemberId ? nameOf(assigneeMemberId) : 'Unassigned'}</Text>
              </Stack>
            </Inline>
          ))}
          {openTasks?.length > MOST_LISTED && <Text tone="muted">and {formatNumber(count - MOST_LISTED)} more</Text>}
        </Stack>
      )}
      {tasks.length > 0 && (
        <ChoiceField
          label={count === 1 ? 'What happens to it?' : 'What happens to them?'}
          options={FATES}
          value={status}
          onChange={setStatus}
          hint={tasks.length < count && `You can finish ${formatNumber(tasks.length)} of them here. The rest stay open.`}
        />
      )}
      <UnansweredItems caseId={caseRecord.id} />
    </ConfirmDialog>
  );
}
