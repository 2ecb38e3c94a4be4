import { createContext, memo, useCallback, useContext, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { mdiCheckAll, mdiEyeOffOutline, mdiEyeOutline, mdiFormatListChecks, mdiSwapVertical } from '@mdi/js';
import { v4 as uuid } from 'uuid';
import { can } from '@teamcase/domain/permissions';
import { isOpenTask } from '@teamcase/domain/tasks';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import List from '../../components/List';
import ProgressBar from '../../components/ProgressBar';
import { EmptyState, QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';
import { moveTask } from '../../services/outbox/kinds/tasks';
import { formatNumber } from '../../utils/format';
import { useToday } from '../../utils/useToday';
import QuickEntry from './QuickEntry';
import ReorderBar from './ReorderBar';
import TaskRow from './TaskRow';
import { useTick } from './useTick';

// A row shows its tick at once. The list around it, which measures every row when it is drawn, follows.
const LatestTasks = createContext([]);

function LatestRow({ task, index, ...row }) {
  const latest = useContext(LatestTasks)[index];
  return <TaskRow {...row} task={latest?.id === task.id ? latest : task} />;
}

function TasksTab({ caseRecord, focusedTaskId, navigation }) {
  const caseId = caseRecord.id;
  const member = useMember();
  const nameOf = useMemberName();
  const today = useToday();
  const online = useOnline();
  const toast = useToast();
  const tick = useTick(caseRecord);
  const outbox = useOutbox();
  const query = useCaseTasks(caseId);
  const [openOnly, setOpenOnly] = useState(false);
  const [reordering, setReordering] = useState(false);
  const [markedId, setMarkedId] = useState(focusedTaskId);

  const tasks = useMemo(() => (openOnly ? query.data?.filter(isOpenTask) : query.data) ?? [], [query.data, openOnly]);
  const markedIndex = tasks.findIndex(({ id }) => id === markedId);
  const addedIndex = tasks.findLastIndex(({ isNew }) => isNew);
  const list = useRef(null);
  const [laidOut, setLaidOut] = useState(false);
  useKeptInView(list, laidOut ? markedIndex : -1);
  useKeptInView(list, laidOut ? addedIndex : -1);

  const open = useCallback(
    ({ id, isNew }) => (isNew ? navigation.navigate('TaskEditor', { caseId, draftId: id }) : navigation.navigate('Task', { caseId, taskId: id })),
    [navigation, caseId]
  );
  const pick = useCallback((task) => task.isNew || setMarkedId(task.id), []);
  const renderTask = useCallback(
    ({ item, index }) => (
      <LatestRow
        index={index}
        task={item}
        assignee={item.assigneeMemberId ? nameOf(item.assigneeMemberId) : 'Unassigned'}
        today={today}
        marked={item.id === markedId}
        onPress={reordering ? pick : open}
        onTick={!reordering && can(member, 'editTask', caseRecord, item) ? tick : undefined}
      />
    ),
    [nameOf, today, markedId, reordering, pick, open, member, caseRecord, tick]
  );

  function moveMarked(to) {
    const after = tasks.slice(0, to > markedIndex ? to + 1 : to).findLast(({ isNew }) => !isNew);
    const { id, title } = tasks[markedIndex];
    // Each move counts from the order that the one before it left, so none stands in for another.
    const move = { id, caseId, refCode: caseRecord.refCode, slot: uuid(), subject: title, afterTaskId: after?.id ?? null };
    outbox.run(moveTask, move).catch(({ message }) => toast(message));
  }

  function toggleReordering() {
    if (!reordering && !online) return toast('Reordering needs a connection.');
    setReordering(!reordering);
    setMarkedId(null);
  }

  const editable = can(member, 'editCase', caseRecord);
  const header = query.data?.length > 0 && (
    <Progress tasks={query.data}>
      <IconButton
        role="switch"
        aria-checked={openOnly}
        label="Hide finished tasks"
        icon={openOnly ? mdiEyeOffOutline : mdiEyeOutline}
        tone="primary"
        onPress={() => setOpenOnly(!openOnly)}
      />
      {editable && query.data.length > 1 && <IconButton label="Reorder tasks" icon={mdiSwapVertical} tone="primary" onPress={toggleReordering} />}
    </Progress>
  );
  const empty = query.data?.length ? (
    <EmptyState icon={mdiCheckAll} title="Every task is finished" />
  ) : (
    <EmptyState icon={mdiFormatListChecks} title="No tasks yet" message={editable ? 'Type a title below to add the first one.' : undefined} />
  );
  const rows = useDeferredValue(
    <List
      ref={list}
      onLoad={() => setLaidOut(true)}
      data={tasks}
      renderItem={renderTask}
      header={header}
      empty={<QueryState query={query}>{empty}</QueryState>}
      onRefresh={online ? query.refetch : undefined}
    />
  );
  return (
    <>
      <LatestTasks value={tasks}>{rows}</LatestTasks>
      {editable && (
        <Footer>
          {reordering ? (
            <ReorderBar index={markedIndex} count={tasks.length} onMove={moveMarked} onDone={toggleReordering} />
          ) : (
            <QuickEntry caseId={caseId} refCode={caseRecord.refCode} navigation={navigation} />
          )}
        </Footer>
      )}
    </>
  );
}

export default memo(TasksTab);

function useKeptInView(list, latestIndex) {
  const index = useDeferredValue(latestIndex);
  useEffect(() => {
    if (index < 0) return;
    // The list has laid its rows out by the next frame.
    requestAnimationFrame(() => {
      const { startIndex, endIndex } = list.current?.computeVisibleIndices() ?? {};
      if (index <= startIndex || index >= endIndex) list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    });
  }, [list, index]);
}

function Progress({ tasks, children }) {
  const done = tasks.filter(({ status }) => status === 'done').length;
  const total = done + tasks.filter(isOpenTask).length;
  return (
    <Inline gap={0} style={{ marginTop: -4, marginRight: -6 }}>
      <Stack grow gap={6} style={{ marginRight: 16 }}>
        <Text bold>
          {formatNumber(done)} of {formatNumber(total)} done
        </Text>
        <ProgressBar value={total && done / total} />
      </Stack>
      {children}
    </Inline>
  );
}
