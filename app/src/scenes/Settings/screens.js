import OrganisationScreen from './OrganisationScreen';
import ProfileScreen from './ProfileScreen';

export default [
  { name: 'Profile', component: ProfileScreen, path: 'settings/profile', options: { title: 'Profile' } },
  { name: 'Organisation', component: OrganisationScreen, path: 'settings/organisation', options: { title: 'Organisation' } },
];
