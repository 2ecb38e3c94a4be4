import { useState } from 'react';
import { mdiServerOutline } from '@mdi/js';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { getServerUrl, serverAddressSchema } from '../../services/network/serverAddress';
import { changeServer } from '../../services/session/session';
import { useAccountForm } from './useAccountForm';

export default function ServerSetting({ onChanged }) {
  const [editing, setEditing] = useState(false);
  const host = getServerUrl().replace(/^https:\/\//, '');
  return (
    <>
      <Button label={`Server: ${host}`} kind="text" icon={mdiServerOutline} compact onPress={() => setEditing(true)} />
      {editing && <ServerSheet onChanged={onChanged} onClose={() => setEditing(false)} />}
    </>
  );
}

function ServerSheet({ onChanged, onClose }) {
  const form = useAccountForm({
    schema: serverAddressSchema,
    initialValues: { address: getServerUrl() },
    async onSubmit({ address }) {
      await changeServer(address);
      onChanged(address);
      onClose();
    },
  });
  return (
    <Sheet
      title="Your team's server"
      busy={form.submitting}
      onClose={onClose}
      footer={<Button label="Use this server" loading={form.submitting} onPress={form.submit} />}>
      <TextField
        label="Server address"
        hint="The address that your team opens in a browser, such as cases.example.com."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('address')}
      />
      {form.failure && <Notice tone="danger">{form.failure}</Notice>}
    </Sheet>
  );
}
