import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { createOrganisationSchema } from '@teamcase/domain/members';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { createOrganisation, readFounding } from '../../queries/account';
import { useOnline } from '../../queries/connection';
import { useSession } from '../../queries/session';
import NameField from './NameField';
import { useAccountForm } from './useAccountForm';
import { useServerAnswer } from './useServerAnswer';

const schema = createOrganisationSchema.omit({ timeZone: true });

export default function CreateOrganisationScreen({ onBack, before, children }) {
  const { member } = useSession();
  const online = useOnline();
  // The same id on every try, so that a lost reply cannot make two organisations.
  const [id] = useState(() => uuid());
  const form = useAccountForm({ schema, initialValues: { id, name: '', displayName: member?.displayName ?? '' }, onSubmit: createOrganisation });
  const refusal = useServerAnswer(readFounding)?.refusal;
  return (
    <Screen title="Create organisation" onBack={onBack}>
      <ScrollBody>
        {before}
        {refusal ? (
          <Notice>{refusal.message}</Notice>
        ) : (
          <>
            <Text tone="muted">An organisation holds your team, its cases and its files. You will be its owner, and can invite the others next.</Text>
            <TextField label="Organisation name" autoCapitalize="words" limit={60} {...form.field('name')} />
            <NameField {...form.field('displayName')} />
            {form.failure && <Notice tone="danger">{form.failure}</Notice>}
            <SaveButton label="Create organisation" online={online} loading={form.submitting} onPress={form.submit} />
          </>
        )}
        {children}
      </ScrollBody>
    </Screen>
  );
}
