import ScheduleEditorScreen from './ScheduleEditorScreen';
import ScheduleScreen from './ScheduleScreen';
import SchedulesScreen from './SchedulesScreen';

export default [
  { name: 'Schedules', component: SchedulesScreen, path: 'schedules', options: { title: 'Repeating work' } },
  { name: 'Schedule', component: ScheduleScreen, path: 'schedules/:scheduleId', options: { title: 'Schedule' } },
  { name: 'ScheduleEditor', component: ScheduleEditorScreen, path: 'schedule-editor/:scheduleId?', options: { title: 'Repeat' } },
];
