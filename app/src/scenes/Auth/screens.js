import { useGoBack } from '../../utils/useGoBack';
import CreateOrganisationScreen from './CreateOrganisationScreen';
import PendingInvitesScreen from './PendingInvitesScreen';

const CreateOrganisation = () => <CreateOrganisationScreen onBack={useGoBack()} />;
const PendingInvites = () => <PendingInvitesScreen onBack={useGoBack()} />;

export default [
  { name: 'CreateOrganisation', component: CreateOrganisation, path: 'organisations/new', options: { title: 'Create organisation' } },
  { name: 'PendingInvites', component: PendingInvites, path: 'invites', options: { title: 'Pending invites' } },
];
