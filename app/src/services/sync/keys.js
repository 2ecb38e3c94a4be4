/** The key of every cached read. A factory that is called without its argument gives the prefix of all such reads. */
const family =
  (...prefix) =>
  (argument) =>
    argument === undefined ? prefix : [...prefix, argument];

export const keys = {
  allCases: family('cases'),
  caseList: family('cases', 'list'),
  caseCounts: family('cases', 'counts'),
  case: family('case'),
  activity: family('activity'),
  caseTasks: family('caseTasks'),
  allTasks: family('tasks'),
  openTasks: family('tasks', 'list'),
  workload: family('tasks', 'workload'),
  notes: family('notes'),
  checklist: family('checklist'),
  media: family('media'),
  folders: family('folders'),
  shareLinks: family('shareLinks'),
  templates: family('templates'),
  template: family('template'),
  members: family('members'),
  invites: family('invites'),
  openWork: family('openWork'),
  timeZones: family('timeZones'),
  notificationPrefs: family('notificationPrefs'),
};
