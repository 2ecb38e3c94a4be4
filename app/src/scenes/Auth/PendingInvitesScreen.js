import { useEffect, useState } from 'react';
import { mdiEmailOutline } from '@mdi/js';
import { acceptInviteSchema, ROLE_LABELS } from '@teamcase/domain/members';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Sheet from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import Text from '../../components/Text';
import { acceptInvite, declineInvite } from '../../queries/account';
import { useOnline } from '../../queries/connection';
import { useSession } from '../../queries/session';
import { reloadSessionQuietly } from '../../services/session/session';
import { formatDate } from '../../utils/format';
import NameField from './NameField';
import { useAccountForm } from './useAccountForm';

export default function PendingInvitesScreen({ onBack, before, children }) {
  const { user, invites } = useSession();
  useEffect(() => void reloadSessionQuietly(), []);
  return (
    <Screen title="Pending invites" onBack={onBack}>
      <ScrollBody>
        {before}
        {invites.length === 0 && <EmptyState icon={mdiEmailOutline} title="No invites" message={`Invites sent to ${user?.email} appear here.`} />}
        {invites.map((invite) => (
          <Invite key={invite.id} invite={invite} />
        ))}
        {children}
      </ScrollBody>
    </Screen>
  );
}

function Invite({ invite }) {
  const [answer, setAnswer] = useState(null);
  const close = () => setAnswer(null);
  return (
    <Card role="group" aria-label={invite.organisationName} style={{ gap: 14 }}>
      <Stack gap={2}>
        <Text variant="heading">{invite.organisationName}</Text>
        <Text tone="muted">
          {invite.invitedByName} invited you as {ROLE_LABELS[invite.role].toLowerCase()}. Expires {formatDate(invite.expiresAt)}.
        </Text>
      </Stack>
      <Inline gap={10}>
        <Button label="Decline" kind="secondary" compact style={{ flex: 1 }} onPress={() => setAnswer('decline')} />
        <Button label="Accept" compact style={{ flex: 1 }} onPress={() => setAnswer('accept')} />
      </Inline>
      {answer === 'accept' && <JoinSheet invite={invite} onClose={close} />}
      {answer === 'decline' && (
        <ConfirmDialog
          title="Decline this invite?"
          message={`To join ${invite.organisationName} later, you will need a new one.`}
          confirmLabel="Decline invite"
          danger
          onConfirm={() => declineInvite(invite.id)}
          onClose={close}
        />
      )}
    </Card>
  );
}

function JoinSheet({ invite, onClose }) {
  const { member } = useSession();
  const online = useOnline();
  const form = useAccountForm({
    schema: acceptInviteSchema,
    initialValues: { displayName: member?.displayName ?? '' },
    onSubmit: (values) => acceptInvite(invite.id, values),
  });
  const footer = <SaveButton label="Join" online={online} loading={form.submitting} onPress={form.submit} />;
  return (
    <Sheet title={`Join ${invite.organisationName}`} busy={form.submitting} onClose={onClose} footer={footer}>
      <NameField autoFocus {...form.field('displayName')} />
      {form.failure && <Notice tone="danger">{form.failure}</Notice>}
    </Sheet>
  );
}
