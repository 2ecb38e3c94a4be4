import InviteScreen from './InviteScreen';

export default [{ name: 'Invite', component: InviteScreen, path: 'team/invite', options: { title: 'Invite someone' } }];
