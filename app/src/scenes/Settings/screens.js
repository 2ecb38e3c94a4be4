import ImportScreen from '../Import/ImportScreen';
import ImportsScreen from '../Import/ImportsScreen';
import OnDeviceScreen from '../Offline/OnDeviceScreen';
import TrashScreen from '../Trash/TrashScreen';
import OrganisationScreen from './OrganisationScreen';
import ProfileScreen from './ProfileScreen';

export default [
  { name: 'Profile', component: ProfileScreen, path: 'settings/profile', options: { title: 'Profile' } },
  { name: 'OnDevice', component: OnDeviceScreen, path: 'settings/device', options: { title: 'On this device' } },
  { name: 'Organisation', component: OrganisationScreen, path: 'settings/organisation', options: { title: 'Organisation' } },
  { name: 'Trash', component: TrashScreen, path: 'settings/trash', options: { title: 'Trash' } },
  { name: 'Imports', component: ImportsScreen, path: 'settings/import', options: { title: 'Import cases' } },
  { name: 'Import', component: ImportScreen, path: 'settings/import/:importId', options: { title: 'Import' } },
];
