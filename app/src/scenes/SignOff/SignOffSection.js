import { useState } from 'react';
import { mdiDrawPen } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { isTouched } from '@teamcase/domain/checklists';
import { can } from '@teamcase/domain/permissions';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { useMember } from '../../queries/session';
import ReopenDialog from './ReopenDialog';
import SignatureCard from './SignatureCard';
import { stands } from './useSignOff';

/** The signatures, and the way to add one. It shows nothing until there is something to sign. `signOff` comes from `useSignOff`. */
export default function SignOffSection({ caseRecord, signOff: { signatures, statement } }) {
  const navigation = useNavigation();
  const member = useMember();
  const [reopening, setReopening] = useState(false);
  const hasContent = statement?.checklist ? statement.checklist.items.some(isTouched) : statement?.tasks.length > 0;
  const button = hasContent && can(member, 'editCase', caseRecord) && (
    <Button
      kind="secondary"
      compact
      icon={mdiDrawPen}
      label={signatures.some(stands) ? 'Add a signature' : 'Sign off'}
      onPress={() => navigation.navigate('SignOff', { caseId: caseRecord.id })}
    />
  );
  if (signatures.length === 0) return button;

  const voidable = signatures.find(({ state, unsent }) => state !== 'voided' && !unsent);
  const mayReopen = !!voidable && can(member, 'reopenSignOff', caseRecord);
  return (
    <Section title="Sign-off" action={mayReopen && { label: 'Reopen', onPress: () => setReopening(true) }}>
      {signatures.map((signature) => (
        <SignatureCard key={signature.id} signature={signature} />
      ))}
      {button}
      {reopening && <ReopenDialog caseRecord={caseRecord} signatureId={voidable?.id} onClose={() => setReopening(false)} />}
    </Section>
  );
}
