import DoneTasksScreen from './DoneTasksScreen';
import OverviewScreen from './OverviewScreen';

export default [
  { name: 'Overview', component: OverviewScreen, path: 'tasks/overview', options: { title: 'Overview' } },
  { name: 'DoneTasks', component: DoneTasksScreen, path: 'tasks/done', options: { title: 'Tasks done' } },
];
