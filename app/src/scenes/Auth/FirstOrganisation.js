import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useSession } from '../../queries/session';
import { reloadSessionQuietly, signOut } from '../../services/session/session';
import DeleteAccountDialog from '../Settings/DeleteAccountDialog';
import CreateOrganisationScreen from './CreateOrganisationScreen';
import PendingInvitesScreen from './PendingInvitesScreen';

// Live updates need a membership, and the invite is often sent while this screen is open.
const INVITE_CHECK_MS = 10_000;

/** Someone who belongs nowhere yet joins an organisation or starts one. */
export default function FirstOrganisation() {
  const { user, invites, notice } = useSession();
  const [creating, setCreating] = useState(invites.length === 0);
  const [deleting, setDeleting] = useState(false);

  useEffect(() => {
    const timer = setInterval(reloadSessionQuietly, INVITE_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  const before = notice && <Notice tone="warning">{notice}</Notice>;
  const account = (
    <Stack gap={0}>
      <Text tone="muted" center>
        Signed in as {user.email}
      </Text>
      <Button label="Sign out" kind="text" compact onPress={signOut} />
      <Button label="Delete account" kind="text" compact onPress={() => setDeleting(true)} />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Stack>
  );

  if (!creating && invites.length > 0) {
    return (
      <PendingInvitesScreen before={before}>
        <Button label="Create an organisation instead" kind="secondary" onPress={() => setCreating(true)} />
        {account}
      </PendingInvitesScreen>
    );
  }
  return (
    <CreateOrganisationScreen before={before}>
      {invites.length > 0 ? (
        <Notice action={{ label: 'See invites', onPress: () => setCreating(false) }}>You are invited to {invites[0].organisationName}.</Notice>
      ) : (
        <Notice tone="muted">Joining a team? Ask one of its admins to invite {user.email}. The invite appears here.</Notice>
      )}
      {account}
    </CreateOrganisationScreen>
  );
}
