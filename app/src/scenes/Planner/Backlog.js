import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { isOverdue } from '@teamcase/domain/dates';
import Chip from '../../components/Chip';
import { Inline } from '../../components/Layout';
import PagedList from '../../components/PagedList';
import Text from '../../components/Text';
import { hasPointer } from '../../platform/deskInput';
import { useMemberName } from '../../queries/members';
import { formatNumber } from '../../utils/format';
import { formatDay } from './dayText';
import PlanCard from './PlanCard';
import { sameCards, sameProps } from './sameness';
import { useDropTarget, useMayScroll } from './useDragging';
import { Planning } from './usePlanning';

const HINT = hasPointer
  ? 'Drag a task to a person and day, or press Shift and an arrow key on it. Click a free spot to add one.'
  : 'Hold a task and drag it to a person and day, or tap it.';

/** The work that still needs planning. `place` is what dropping a task on the list does to it. */
export const BACKLOGS = {
  unassigned: {
    label: 'Unassigned',
    filters: () => ({ assignee: 'none' }),
    holds: (task) => !task.assigneeMemberId,
    place: { assigneeMemberId: null },
    empty: 'Every task has a person.',
  },
  overdue: { label: 'Overdue', filters: (today) => ({ assignee: 'any', dueBefore: today }), holds: isOverdue, empty: 'Nothing is overdue.' },
  undated: {
    label: 'No date',
    filters: () => ({ assignee: 'any', undated: true }),
    holds: (task) => !task.dueDate,
    place: { dueDate: null },
    empty: 'Every task has a date.',
  },
};

/** `tasks` are all that the planner holds, and `query` is the list of the chosen `kind`. */
export default function Backlog({ kind, totals, query, tasks, today, onChoose }) {
  const { colors } = useTheme();
  const { label, holds, place } = BACKLOGS[kind];
  const target = useDropTarget(useContext(Planning).dragging, place);
  // A task of the week may belong on a later page, and shows only then, unless it was just moved here.
  const ids = new Set(query.data?.map(({ id }) => id));
  const listed = tasks.filter((task) => holds(task, today) && (ids.has(task.id) || task.unsent || !query.hasNextPage)).sort(byDate);
  return (
    <View {...target} role="group" aria-label={`${label} tasks`} style={[styles.panel, { borderColor: colors.line }]}>
      <Kinds kind={kind} totals={totals} onChoose={onChoose} />
      <Cards key={kind} kind={kind} query={query} tasks={listed} today={today} />
      <Text variant="caption" tone="muted" style={styles.hint}>
        {HINT}
      </Text>
    </View>
  );
}

const Kinds = memo(function Kinds({ kind, totals, onChoose }) {
  return (
    <Inline wrap gap={6} role="radiogroup" aria-label="Work to plan" style={styles.kinds}>
      {Object.entries(BACKLOGS).map(([value, { label }]) => (
        <Chip key={value} role="radio" label={label} count={formatNumber(totals[value])} selected={value === kind} onPress={() => onChoose(value)} />
      ))}
    </Inline>
  );
});

const sameQuery = (a, b) =>
  ['status', 'fetchStatus', 'hasNextPage', 'fetchNextPage'].every((name) => a[name] === b[name]) && a.data?.length === b.data?.length;

const Cards = memo(
  function Cards({ kind, query, tasks, today }) {
    const mayScroll = useMayScroll(useContext(Planning).dragging);
    const nameOf = useMemberName();
    return (
      <PagedList
        query={query}
        data={query.data && tasks}
        renderItem={({ item }) => <Waiting task={item} today={today} name={nameOf(item.assigneeMemberId)} />}
        scrollEnabled={mayScroll}
        onRefresh={undefined}
        empty={<Text tone="muted">{BACKLOGS[kind].empty}</Text>}
      />
    );
  },
  sameProps({ query: sameQuery, tasks: sameCards })
);

const byDate = (a, b) => Number(!a.dueDate) - Number(!b.dueDate) || Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate);

const Waiting = memo(function Waiting({ task, today, name }) {
  return <PlanCard task={task} today={today} detail={`${name || 'Unassigned'} · ${task.dueDate ? formatDay(task.dueDate) : 'No date'}`} />;
});

const styles = StyleSheet.create({
  panel: { width: '22%', maxWidth: 290, minWidth: 190, borderLeftWidth: 1 },
  hint: { paddingVertical: 10, paddingHorizontal: 16 },
  kinds: { rowGap: 0, paddingTop: 8, paddingHorizontal: 16, marginBottom: -8 },
});
