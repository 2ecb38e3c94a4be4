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
import { useSelection } from './useSelection';

const TITLES = { any: 'Team tasks', none: 'Unassigned' };
const FILTERS = [
  { label: 'All', only: undefined },
  { label: 'Overdue', only: 'overdue' },
  { label: 'Urgent', only: 'urgent' },
];

/** The open tasks of one person, of nobody or of everyone, to change several at once. The overview passes the organisation's `today`. */
export default function TeamTasksScreen({ navigation, route }) {
  const { assignee, only } = route.params;
  const nameOf = useMemberName();
  const today = useToday();
  const goBack = useGoBack();
  const filters = { assignee, dueBefore: only === 'overdue' ? (route.params.today ?? today) : undefined, urgent: only === 'urgent' || undefined };
  const query = useOpenTasks(filters);
  const selection = useSelection(query.data);

  function filterBy(next) {
    selection.clear();
    navigation.setParams({ only: next });
  }

  const selectable = selection.editable.slice(0, MAX_TASKS_PER_BULK_CHANGE);
  const selectsAll = !query.hasNextPage && selectable.length === selection.tasks?.length;
  const header = (
    <Inline wrap spread gap={0} style={{ marginVertical: -6 }}>
      <Inline role="radiogroup" aria-label="Show" gap={6}>
        {FILTERS.map((filter) => (
          <Chip key={filter.label} role="radio" label={filter.label} selected={filter.only === only} onPress={() => filterBy(filter.only)} />
        ))}
      </Inline>
      {selectable.length > 0 && (
        <Button
          kind="text"
          compact
          label={selectsAll ? 'Select all' : `Select ${selectable.length}`}
          onPress={() => selection.select(selectable)}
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
        tasks={selection.tasks}
        header={header}
        showAssignee={assignee === 'any' || selection.hasChanged}
        selectedIds={selection.ids}
        onSelect={selection.toggle}
        maySelect={selection.mayEdit}
        empty={<EmptyState icon={mdiCheckAll} title={`No ${only ?? 'open'} tasks here`} />}
      />
      {selection.selected.length > 0 && (
        <Footer>
          <BulkActions selection={selection} />
        </Footer>
      )}
      {selection.refusal && <BulkResult {...selection.refusal} />}
    </Screen>
  );
}
