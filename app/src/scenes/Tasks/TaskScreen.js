import { useEffect } from 'react';
import { mdiCheck, mdiClockAlertOutline, mdiLockOutline, mdiPencilOutline, mdiPlay, mdiRestore, mdiTrashCanOutline } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import { isOverdue } from '@teamcase/domain/dates';
import { can } from '@teamcase/domain/permissions';
import { isOpenTask } from '@teamcase/domain/tasks';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { EmptyState, ErrorState, LoadingState, QueryState } from '../../components/States';
import Text from '../../components/Text';
import UrgentBadge from '../../components/UrgentBadge';
import { useCase } from '../../queries/cases';
import { useWhyInternal } from '../../queries/clientView';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';
import { formatDateTime } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import CaseShortcuts from '../Cases/CaseShortcuts';
import LinkedText from '../Cases/LinkedText';
import PinnedBanner from '../Cases/PinnedBanner';
import TaskFinding from '../Checklists/TaskFinding';
import TaskMedia from '../Media/TaskMedia';
import NotesSection from '../Notes/NotesSection';
import UnsentMark from '../Unsent/UnsentMark';
import TaskFacts from './TaskFacts';
import { taskStatusLook } from './taskStatus';
import { useChangeTask } from './useChangeTask';
import { useTick } from './useTick';

// About what two lines of a phone's header hold.
const LONG_TITLE = 40;

export default function TaskScreen({ navigation, route }) {
  const { caseId, taskId } = route.params;
  const caseQuery = useCase(caseId);
  const tasksQuery = useCaseTasks(caseId);
  const goBack = useGoBack();
  const caseGone = caseQuery.error?.status === 404;
  const task = tasksQuery.data?.find(({ id, isNew }) => id === taskId && !isNew);
  if (caseQuery.data && !caseGone && task) return <Task caseRecord={caseQuery.data} task={task} navigation={navigation} onBack={goBack} />;
  return (
    <Screen title="Task" onBack={goBack}>
      {caseGone ? <ErrorState error={caseQuery.error} /> : <Missing query={caseQuery.data ? tasksQuery : caseQuery} />}
    </Screen>
  );
}

function Missing({ query }) {
  if (query.isFetching) return <LoadingState />;
  // A saved list that could not be brought up to date may just be older than the task.
  if (query.error || query.isPaused) return <QueryState query={{ ...query, data: undefined }} />;
  return (
    <QueryState query={query}>
      <EmptyState
        icon={mdiTrashCanOutline}
        title="This task has been deleted"
        message="An admin, or whoever deleted it, can restore it from the trash."
      />
    </QueryState>
  );
}

function Task({ caseRecord, task, navigation, onBack }) {
  const { id: taskId, caseId, title, notes } = task;
  const editable = can(useMember(), 'editTask', caseRecord, task);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const edit = () => navigation.navigate('TaskEditor', { caseId, taskId });
  const actions = (
    <>
      <CaseShortcuts caseRecord={caseRecord} taskId={taskId} />
      {editable && <IconButton heavy icon={mdiPencilOutline} label="Edit" tone="onBand" onPress={edit} />}
    </>
  );
  return (
    <Screen
      overline={caseRecord.refCode}
      title={title}
      archived={isArchived(caseRecord)}
      onBack={onBack}
      actions={actions}
      header={<Standing task={task} />}
      footer={editable && <Steps caseRecord={caseRecord} task={task} />}>
      <ScrollBody gap={24}>
        <Stack gap={14}>
          <PinnedBanner caseId={caseId} whole />
          {title.length > LONG_TITLE && (
            <LinkedText variant="large" bold>
              {title}
            </LinkedText>
          )}
          {!!notes && <LinkedText variant="large">{notes}</LinkedText>}
          <TaskFacts caseRecord={caseRecord} task={task} editable={editable} />
        </Stack>
        {task.checklistItemId && <TaskFinding caseRecord={caseRecord} itemId={task.checklistItemId} />}
        <TaskMedia caseRecord={caseRecord} taskId={taskId} />
        <NotesSection caseRecord={caseRecord} taskId={taskId} />
      </ScrollBody>
    </Screen>
  );
}

function Standing({ task }) {
  const whyInternal = useWhyInternal(task.caseId);
  const today = useToday();
  return (
    <Inline wrap gap={6} style={{ marginTop: 8 }}>
      <Badge {...taskStatusLook(task.status)} />
      {task.unsent && task.unsent !== 'sending' && <UnsentMark state={task.unsent} />}
      {isOverdue(task, today) && <Badge label="Overdue" icon={mdiClockAlertOutline} tone="danger" />}
      {task.urgent && isOpenTask(task) && <UrgentBadge />}
      {whyInternal(task) && <Badge label="Internal" icon={mdiLockOutline} />}
      {task.status === 'done' && !!task.completedAt && <Text tone="onBandMuted">{`Completed ${formatDateTime(task.completedAt)}`}</Text>}
    </Inline>
  );
}

function Steps({ caseRecord, task }) {
  const change = useChangeTask(caseRecord);
  const tick = useTick(caseRecord);
  if (!isOpenTask(task)) return <Button kind="secondary" icon={mdiRestore} label="Reopen" onPress={() => tick(task, false)} />;
  const started = task.status === 'in_progress';
  return (
    <Inline gap={10}>
      {/* It stays once it is used, so that a second tap does not land on Done. */}
      <Button
        kind="secondary"
        icon={mdiPlay}
        label={started ? 'Started' : 'Start'}
        disabled={started}
        style={{ flex: 1 }}
        onPress={() => change(task, { status: 'in_progress' }, 'Started')}
      />
      <Button icon={mdiCheck} label="Done" style={{ flex: 1 }} onPress={() => tick(task, true)} />
    </Inline>
  );
}
