import { useCallback, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { DUE_GROUP_LABELS, dueGroup } from '@teamcase/domain/dates';
import { Inline } from '../../components/Layout';
import PagedList from '../../components/PagedList';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { formatNumber } from '../../utils/format';
import { useToday } from '../../utils/useToday';
import TaskRow from './TaskRow';

/** While more pages are to come, the size of the last group is not known. */
function withHeadings(tasks, today, hasMore) {
  const groups = Object.keys(DUE_GROUP_LABELS)
    .map((group) => ({ group, members: tasks.filter((task) => dueGroup(task, today) === group) }))
    .filter(({ members }) => members.length > 0);
  return groups.flatMap(({ group, members }, index) => {
    const count = `${formatNumber(members.length)}${hasMore && index === groups.length - 1 ? '+' : ''}`;
    return [{ id: group, group, count }, ...members];
  });
}

const rowType = (row) => (row.group ? 'heading' : 'task');

/** Open tasks across cases, grouped by when they are due. Tapping one opens its case. */
export default function DueTaskList({ query, tasks = query.data, showAssignee, selectedIds, onTick, onSelect, maySelect, ...list }) {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const today = useToday();
  const rows = useMemo(() => tasks && withHeadings(tasks, today, query.hasNextPage), [tasks, today, query.hasNextPage]);

  const open = useCallback(({ id, caseId }) => navigation.navigate('CaseDetail', { caseId, tab: 'tasks', focus: id }), [navigation]);
  const renderRow = useCallback(
    ({ item }) => {
      if (item.group) return <Heading {...item} />;
      const assignee = showAssignee && (item.assigneeMemberId ? nameOf(item.assigneeMemberId) : 'Unassigned');
      return (
        <TaskRow
          grouped
          task={item}
          assignee={assignee}
          today={today}
          marked={selectedIds?.has(item.id)}
          onPress={open}
          onTick={onTick}
          onSelect={maySelect?.(item) ? onSelect : undefined}
        />
      );
    },
    [showAssignee, nameOf, today, selectedIds, open, onTick, onSelect, maySelect]
  );
  return <PagedList query={query} data={rows} getItemType={rowType} renderItem={renderRow} {...list} />;
}

function Heading({ group, count }) {
  return (
    <Inline style={{ paddingTop: 6 }}>
      <Text role="heading" aria-level={2} variant="heading" tone={group === 'overdue' ? 'danger' : 'text'}>
        {DUE_GROUP_LABELS[group]}
      </Text>
      <Text variant="large" tone="muted">
        {count}
      </Text>
    </Inline>
  );
}
