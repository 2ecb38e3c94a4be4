import { mdiAccountGroup, mdiBriefcase, mdiCheckboxMarkedCircle, mdiCog } from '@mdi/js';
import { linkingBase } from '../platform/addresses';
import authScreens from '../scenes/Auth/screens';
import caseScreens from '../scenes/Cases/screens';
import checklistScreens from '../scenes/Checklists/screens';
import inboxScreens from '../scenes/Inbox/screens';
import mediaScreens from '../scenes/Media/screens';
import overviewScreens from '../scenes/Overview/screens';
import scheduleScreens from '../scenes/Schedules/screens';
import settingsScreens from '../scenes/Settings/screens';
import SettingsScreen from '../scenes/Settings/SettingsScreen';
import sharingScreens from '../scenes/Sharing/screens';
import MyTasksScreen from '../scenes/Tasks/MyTasksScreen';
import taskScreens from '../scenes/Tasks/screens';
import teamScreens from '../scenes/Team/screens';
import TeamScreen from '../scenes/Team/TeamScreen';
import { appLinks } from '../services/device/links';
import CasesTab from './CasesTab';

export const tabs = [
  { name: 'Cases', title: 'Cases', icon: mdiBriefcase, component: CasesTab, path: 'cases' },
  { name: 'MyTasks', title: 'My Tasks', icon: mdiCheckboxMarkedCircle, component: MyTasksScreen, path: 'tasks' },
  { name: 'Team', title: 'Team', icon: mdiAccountGroup, component: TeamScreen, path: 'team' },
  { name: 'Settings', title: 'Settings', icon: mdiCog, component: SettingsScreen, path: 'settings' },
];

export const screens = [
  authScreens,
  caseScreens,
  taskScreens,
  scheduleScreens.map((screen) => ({ ...screen, section: 'MyTasks' })),
  overviewScreens,
  mediaScreens,
  checklistScreens,
  sharingScreens,
  teamScreens,
  settingsScreens,
  inboxScreens,
].flat();

/** The tab that a screen belongs under, if any: the one that it names as its `section`, or else the one that its path starts with. */
export function sectionOf(screenName) {
  const { section, path } = screens.find(({ name }) => name === screenName) ?? {};
  return section ?? tabs.find((tab) => path?.startsWith(`${tab.path}/`))?.name;
}

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  ...appLinks,
  prefixes: linkingBase.prefixes,
  // Home lies under every linked screen, so that Back leads into the app.
  config: { path: linkingBase.path, initialRouteName: 'Home', screens: { Home: { screens: pathsOf(tabs) }, ...pathsOf(screens) } },
};
