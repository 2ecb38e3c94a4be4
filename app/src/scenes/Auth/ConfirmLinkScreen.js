import { Linking } from 'react-native';
import { verifySchema } from '@teamcase/domain/accounts';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { phoneAppLink } from '../../platform/addresses';
import { useSession } from '../../queries/session';
import { signInLink } from '../../services/device/links';
import { signIn } from '../../services/session/session';
import { useAccountForm } from './useAccountForm';
import Welcome from './Welcome';

const dismiss = () => signInLink.set(null);

/** Mail scanners open links, so only a press uses this one up. */
export default function ConfirmLinkScreen({ token }) {
  const { user } = useSession();
  const form = useAccountForm({ schema: verifySchema, initialValues: { token }, onSubmit: (proof) => signIn(proof).then(dismiss) });
  const failure = form.failure ?? (form.field('token').error && 'This link is not complete. Copy all of it from the e-mail, or use the code.');
  const appLink = phoneAppLink(token);
  return (
    <Welcome title="Confirm sign-in" message="You opened a sign-in link. Continue only if you asked for it yourself.">
      {user && <Notice>You are signed in as {user.email}. A link for another address signs that account out.</Notice>}
      {failure && <Notice tone="danger">{failure}</Notice>}
      <Button label="Sign in on this device" loading={form.submitting} onPress={form.submit} />
      {appLink && <Button label="Open in the phone app" kind="secondary" onPress={() => Linking.openURL(appLink)} />}
      <Button label={user ? 'Stay signed in' : 'Use a code instead'} kind="text" compact onPress={dismiss} />
    </Welcome>
  );
}
