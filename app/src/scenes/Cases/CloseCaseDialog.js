import { mdiCheckboxBlankCircleOutline } from '@mdi/js';
import { isOpenTask } from '@teamcase/domain/tasks';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { useCaseTasks } from '../../queries/tasks';
import { formatCount, formatNumber } from '../../utils/format';
import UnansweredItems from '../Checklists/UnansweredItems';

const MOST_LISTED = 8;

export default function CloseCaseDialog({ caseRecord, ...dialog }) {
  const nameOf = useMemberName();
  const openTasks = useCaseTasks(caseRecord.id).data?.filter(isOpenTask);
  const count = openTasks?.length ?? caseRecord.openTaskCount;
  return (
    <ConfirmDialog {...dialog} title={`Close ${caseRecord.refCode}?`} confirmLabel="Close case" cancelLabel="Keep it open">
      {count > 0 && (
        <Stack>
          <Text variant="large">
            {formatCount(count, 'task is', 'tasks are')} still open. Closing the case does not finish {count === 1 ? 'it' : 'them'}.
          </Text>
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
      <UnansweredItems caseId={caseRecord.id} />
    </ConfirmDialog>
  );
}
