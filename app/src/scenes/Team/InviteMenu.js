import { mdiCloseCircleOutline, mdiEmailSyncOutline } from '@mdi/js';
import { INVITE_LIFETIME_DAYS } from '@teamcase/domain/members';
import Menu from '../../components/Menu';
import { useToast } from '../../components/Toast';
import { useTeamActions } from '../../queries/team';

export default function InviteMenu({ invite: { id, email }, ...menu }) {
  const toast = useToast();
  const { resendInvite, cancelInvite } = useTeamActions();
  const run = (action, done) => () =>
    action(id).then(
      () => toast(done),
      (error) => toast(error.message)
    );
  const items = [
    {
      label: 'Resend invite',
      description: `It will last ${INVITE_LIFETIME_DAYS} days from now.`,
      icon: mdiEmailSyncOutline,
      onPress: run(resendInvite, 'Invite renewed'),
    },
    { label: 'Cancel invite', icon: mdiCloseCircleOutline, danger: true, onPress: run(cancelInvite, 'Invite cancelled') },
  ];
  return <Menu title={email} items={items} {...menu} />;
}
