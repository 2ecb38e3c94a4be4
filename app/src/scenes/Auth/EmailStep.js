import { useState } from 'react';
import { requestCodeSchema } from '@teamcase/domain/accounts';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { canChangeServer } from '../../platform/server';
import { readSignUp } from '../../queries/account';
import { useSession } from '../../queries/session';
import { rememberAddress } from '../../services/device/links';
import { getServerUrl } from '../../services/network/serverAddress';
import { requestCode } from '../../services/session/session';
import ServerSetting from './ServerSetting';
import { useAccountForm } from './useAccountForm';
import { useServerAnswer } from './useServerAnswer';
import Welcome from './Welcome';

const IF_NEW = {
  open: 'If you are new, this also creates your account.',
  inviteOnly: 'This server is invite-only: use the address that your team invited.',
};

export default function EmailStep({ email, onSent }) {
  const { notice } = useSession();
  const [serverUrl, setServerUrl] = useState(getServerUrl);
  const signUp = useServerAnswer(readSignUp, serverUrl);
  const form = useAccountForm({
    schema: requestCodeSchema,
    initialValues: { email },
    async onSubmit(values) {
      const [warning] = await Promise.all([requestCode(values.email), rememberAddress()]);
      onSent(values.email, warning);
    },
  });
  return (
    <Welcome
      title="Sign in"
      message={`We e-mail you a one-time code, so there is no password. ${IF_NEW[signUp?.inviteOnly ? 'inviteOnly' : 'open']}`}>
      {notice && <Notice tone="warning">{notice}</Notice>}
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.field('email')}
      />
      {form.failure && <Notice tone="danger">{form.failure}</Notice>}
      <Button label="Send code" loading={form.submitting} onPress={form.submit} />
      {canChangeServer && <ServerSetting onChanged={setServerUrl} />}
    </Welcome>
  );
}
