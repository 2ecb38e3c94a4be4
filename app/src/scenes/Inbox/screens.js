import InboxScreen from './InboxScreen';

export default [{ name: 'Inbox', component: InboxScreen, path: 'inbox', options: { title: 'Inbox' } }];
