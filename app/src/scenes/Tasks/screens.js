import TaskEditorScreen from './TaskEditorScreen';
import TeamTasksScreen from './TeamTasksScreen';

export default [
  { name: 'TaskEditor', component: TaskEditorScreen, path: 'cases/:caseId/task/:taskId?', options: { title: 'Task' } },
  { name: 'TeamTasks', component: TeamTasksScreen, path: 'tasks/team/:assignee', options: { title: 'Team tasks' } },
];
