import { useCallback, useState } from 'react';
import { mdiCheckAll } from '@mdi/js';
import { MAX_TASKS_PER_BULK_CHANGE } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Footer from '../../components/Footer';
import { Inline } from '../../components/Layout';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useMemberName } from '../../queries/members';
import { useOpenTasks } from '../../queries/tasks';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import ExportButton from '../Sharing/ExportButton';
import BulkActions from './BulkActions';
import BulkResult from './BulkResult';
import DueTaskList from './DueTaskList';

const TITLES = { any: 'Team tasks', none: 'Unassigned' };
const FILTERS = [
  { label: 'All', only: undefined },
  { label: 'Overdue', only: 'overdue' },
  { label: 'Urgent', only: 'urgent' },
];

/** The open tasks of one person, of nobody or of everyone, to change several at once. */
export default function TeamTasksScreen({ navigation, route }) {
  const { assignee, only } = route.params;
  const nameOf = useMemberName();
  const today = useToday();
  const goBack = useGoBack();
  const filters = { assignee, dueBefore: only === 'overdue' ? today : undefined, urgent: only === 'urgent' || undefined };
  const query = useOpenTasks(filters);
  const [selectedIds, setSelectedIds] = useState(new Set());
  const [result, setResult] = useState(null);

  const tasks = query.data ?? [];
  const selected = tasks.filter(({ id }) => selectedIds.has(id));
  const select = (some) => setSelectedIds(new Set(some.map(({ id }) => id)));
  const toggle = useCallback(({ id }) => setSelectedIds((ids) => new Set(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id])), []);

  function filterBy(next) {
    select([]);
    navigation.setParams({ only: next });
  }

  // What was refused stays selected, ready for another try.
  function finish(outcome) {
    select(outcome.refused);
    if (outcome.refused.length > 0) setResult(outcome);
  }

  const selectable = tasks.slice(0, MAX_TASKS_PER_BULK_CHANGE);
  const selectsAll = !query.hasNextPage && selectable.length === tasks.length;
  const header = (
    <Inline wrap spread gap={0} style={{ marginVertical: -6 }}>
      <Inline role="radiogroup" aria-label="Show" gap={6}>
        {FILTERS.map((filter) => (
          <Chip key={filter.label} role="radio" label={filter.label} selected={filter.only === only} onPress={() => filterBy(filter.only)} />
        ))}
      </Inline>
      {tasks.length > 0 && (
        <Button
          kind="text"
          compact
          label={selectsAll ? 'Select all' : `Select ${selectable.length}`}
          onPress={() => select(selectable)}
          style={{ marginRight: -8 }}
        />
      )}
    </Inline>
  );
  return (
    <Screen
      title={TITLES[assignee] ?? nameOf(assignee)}
      subtitle="Open tasks"
      onBack={goBack}
      actions={<ExportButton kind="tasks" filters={filters} />}>
      <DueTaskList
        query={query}
        header={header}
        showAssignee={assignee === 'any'}
        selectedIds={selectedIds}
        onSelect={toggle}
        empty={<EmptyState icon={mdiCheckAll} title={`No ${only ?? 'open'} tasks here`} />}
      />
      {selected.length > 0 && (
        <Footer>
          <BulkActions tasks={selected} onClear={() => select([])} onChanged={finish} />
        </Footer>
      )}
      {result && <BulkResult {...result} onClose={() => setResult(null)} />}
    </Screen>
  );
}
