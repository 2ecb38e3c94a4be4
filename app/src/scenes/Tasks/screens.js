import TaskEditorScreen from './TaskEditorScreen';
import TaskScreen from './TaskScreen';
import TeamTasksScreen from './TeamTasksScreen';

export default [
  { name: 'Task', component: TaskScreen, path: 'cases/:caseId/tasks/:taskId', options: { title: 'Task' } },
  { name: 'TaskEditor', component: TaskEditorScreen, path: 'cases/:caseId/task/:taskId?', options: { title: 'Task' } },
  { name: 'TeamTasks', component: TeamTasksScreen, path: 'tasks/team/:assignee', options: { title: 'Team tasks' } },
];
