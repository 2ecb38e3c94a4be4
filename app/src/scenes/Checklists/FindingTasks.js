import { mdiCheckboxBlankCircleOutline, mdiCheckCircle, mdiChevronRight, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { findingOf } from '@teamcase/domain/checklists';
import { isOpenTask, TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { useCaseTasks } from '../../queries/tasks';
import { color, radii } from '../../utils/theme';

/** A finding's tasks, and the way to raise one while none is open. Once the item passes, only its open tasks stay. */
export default function FindingTasks({ caseId, item, onCreate }) {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const isFinding = !!findingOf(item);
  const tasks = useCaseTasks(caseId).data?.filter((task) => task.checklistItemId === item.id && (isFinding || isOpenTask(task))) ?? [];
  return (
    <>
      {tasks.map(({ id, title, status, assigneeMemberId }) => (
        <TaskLink key={id} role="link" onPress={() => navigation.navigate('Task', { caseId, taskId: id }, { pop: true })}>
          <Icon path={status === 'done' ? mdiCheckCircle : mdiCheckboxBlankCircleOutline} tone={status === 'done' ? 'primary' : 'outline'} />
          <Stack grow gap={0}>
            <Text bold>{title}</Text>
            <Text tone="muted">{`${TASK_STATUS_LABELS[status]} · ${assigneeMemberId ? nameOf(assigneeMemberId) : 'Unassigned'}`}</Text>
          </Stack>
          <Icon path={mdiChevronRight} tone="muted" />
        </TaskLink>
      ))}
      {onCreate && isFinding && !tasks.some(isOpenTask) && (
        <Button kind="secondary" compact icon={mdiPlus} label="Create task" style={{ flexGrow: 1 }} onPress={() => onCreate(item.id)} />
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
