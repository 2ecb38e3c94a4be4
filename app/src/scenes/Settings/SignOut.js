import { useState } from 'react';
import { mdiAccountRemoveOutline, mdiCellphoneOff, mdiLogout } from '@mdi/js';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useToast } from '../../components/Toast';
import { signOutElsewhere } from '../../queries/team';
import { signOut } from '../../services/session/session';
import DeleteAccountDialog from './DeleteAccountDialog';
import UnsentWorkNotice from './UnsentWorkNotice';

export default function SignOut() {
  const toast = useToast();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  return (
    <Section title="Account">
      <Row icon={mdiCellphoneOff} title="Sign out everywhere else" subtitle="For a lost phone" right={null} onPress={() => setAsking('elsewhere')} />
      <Row icon={mdiLogout} tone="danger" title="Sign out" right={null} onPress={() => setAsking('here')} />
      <Row icon={mdiAccountRemoveOutline} tone="danger" title="Delete account" right={null} onPress={() => setAsking('delete')} />
      {asking === 'delete' && <DeleteAccountDialog onClose={close} />}
      {asking === 'here' && (
        <ConfirmDialog
          title="Sign out?"
          message="Your cases stay on the server. Their offline copies are removed from this device."
          confirmLabel="Sign out"
          danger
          onConfirm={signOut}
          onClose={close}>
          <UnsentWorkNotice consequence="That work waits on this device until you sign in here again. Nobody else can open it." />
        </ConfirmDialog>
      )}
      {asking === 'elsewhere' && (
        <ConfirmDialog
          title="Sign out everywhere else?"
          message="Your other phones and browsers lose access at once, and remove their saved cases when they next connect. You stay signed in here."
          confirmLabel="Sign out other devices"
          danger
          onConfirm={() => signOutElsewhere().then(() => toast('Your other devices are signed out'))}
          onClose={close}
        />
      )}
    </Section>
  );
}
