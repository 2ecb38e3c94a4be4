import { useEffect, useState } from 'react';
import { mdiCheckAll } from '@mdi/js';
import { isOpenTask } from '@teamcase/domain/tasks';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useOpenTasks } from '../../queries/tasks';
import TeamView from '../Planner/TeamView';
import ExportButton from '../Sharing/ExportButton';
import DueTaskList from './DueTaskList';
import { useTick } from './useTick';

const VIEWS = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Team' },
];
const MINE = { assignee: 'me' };
const LINGER_MS = 700;

// A tick that the server lacks leaves its task in the list, marked, so that it does not pass for saved.
const isStillMine = (task) => isOpenTask(task) || (task.unsent && task.unsent !== 'sending');

export default function MyTasksScreen({ navigation, route }) {
  const view = route.params?.view === 'team' ? 'team' : 'mine';
  const actions = <ExportButton kind="tasks" filters={view === 'team' ? { assignee: 'any' } : MINE} />;
  return (
    <Screen
      title="My Tasks"
      actions={actions}
      header={<PillTabs label="Whose tasks" options={VIEWS} value={view} onChange={(next) => navigation.setParams({ view: next })} />}>
      {view === 'team' ? <TeamView navigation={navigation} params={route.params} /> : <Mine />}
    </Screen>
  );
}

function Mine() {
  const query = useOpenTasks(MINE);
  const tick = useTick();

  // A ticked task stays for a moment: the tick can be seen, and a second tap does not land on the row that slides up.
  const [held, setHeld] = useState(null);
  useEffect(() => {
    const timer = held && setTimeout(() => setHeld(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const tasks = held ?? query.data?.filter(isStillMine);
  function tickAndHold(task, done) {
    if (tick(task, done)) setHeld(tasks.map((other) => (other.id === task.id ? { ...task, status: done ? 'done' : 'todo' } : other)));
  }

  const empty = <EmptyState icon={mdiCheckAll} title="Nothing to do" message="Tasks that are assigned to you appear here, from every case." />;
  return <DueTaskList query={query} tasks={tasks} onTick={tickAndHold} empty={empty} />;
}
