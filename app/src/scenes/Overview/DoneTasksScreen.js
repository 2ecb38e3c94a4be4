import { useCallback } from 'react';
import { mdiCheckAll } from '@mdi/js';
import Chip from '../../components/Chip';
import { Inline } from '../../components/Layout';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useMemberName } from '../../queries/members';
import { useDoneTasks } from '../../queries/overview';
import { formatDate } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import ExportButton from '../Sharing/ExportButton';
import TaskRow from '../Tasks/TaskRow';
import { formatRange } from './wording';

const FILTERS = [
  { label: 'On time', only: 'onTime' },
  { label: 'All done', only: undefined },
];

/** The tasks that were done in a range of days, by one person or by everyone. */
export default function DoneTasksScreen({ navigation, route }) {
  const { from, to, assignee = 'any', only } = route.params ?? {};
  const nameOf = useMemberName();
  const today = useToday();
  const filters = { assignee, from, to, onTime: only === 'onTime' || undefined };
  const query = useDoneTasks(filters);

  const open = useCallback(({ id, caseId }) => navigation.navigate('Task', { caseId, taskId: id }), [navigation]);
  const renderRow = useCallback(
    ({ item }) => {
      const who = item.assigneeMemberId ? nameOf(item.assigneeMemberId) : 'Unassigned';
      return <TaskRow task={item} assignee={`${who} · done ${formatDate(item.completedAt)}`} today={today} onPress={open} />;
    },
    [nameOf, today, open]
  );
  const header = (
    <Inline role="radiogroup" aria-label="Show" gap={6} style={{ marginVertical: -6 }}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter.label}
          role="radio"
          label={filter.label}
          selected={filter.only === only}
          onPress={() => navigation.setParams({ only: filter.only })}
        />
      ))}
    </Inline>
  );
  return (
    <Screen
      title="Tasks done"
      subtitle={[assignee === 'none' ? 'Unassigned' : nameOf(assignee), formatRange({ from, to })].filter(Boolean).join(' · ')}
      onBack={useGoBack()}
      actions={<ExportButton kind="tasks" filters={{ ...filters, dated: 'completed' }} />}>
      <PagedList query={query} header={header} renderItem={renderRow} empty={<EmptyState icon={mdiCheckAll} title="No tasks here" />} />
    </Screen>
  );
}
