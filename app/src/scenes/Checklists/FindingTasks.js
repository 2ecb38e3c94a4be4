import { mdiCheckboxBlankCircleOutline, mdiCheckCircle, mdiChevronRight, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { isOpenTask, TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { useCaseTasks } from '../../queries/tasks';
import { color, radii } from '../../utils/theme';

/** The tasks that were raised from an item, and the way to raise one while none is open. */
export default function FindingTasks({ caseId, itemId, onCreate }) {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const tasks = useCaseTasks(caseId).data?.filter((task) => task.checklistItemId === itemId) ?? [];
  return (
    <>
      {tasks.map(({ id, title, status, assigneeMemberId }) => (
        <TaskLink key={id} role="link" onPress={() => navigation.navigate('TaskEditor', { caseId, taskId: id })}>
          <Icon path={status === 'done' ? mdiCheckCircle : mdiCheckboxBlankCircleOutline} tone={status === 'done' ? 'primary' : 'outline'} />
          <Stack grow gap={0}>
            <Text bold>{title}</Text>
            <Text tone="muted">{`${TASK_STATUS_LABELS[status]} · ${assigneeMemberId ? nameOf(assigneeMemberId) : 'Unassigned'}`}</Text>
          </Stack>
          <Icon path={mdiChevronRight} tone="muted" />
        </TaskLink>
      ))}
      {onCreate && !tasks.some(isOpenTask) && (
        <Button kind="secondary" compact icon={mdiPlus} label="Create task" style={{ flexGrow: 1 }} onPress={() => onCreate(itemId)} />
      )}
    </>
  );
}

const TaskLink = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 8px 8px 8px 12px;
  border-radius: ${radii.input}px;
  background-color: ${color('surface')};
`;
