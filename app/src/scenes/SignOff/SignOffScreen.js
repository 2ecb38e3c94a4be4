import { useEffect, useState } from 'react';
import { mdiDrawPen } from '@mdi/js';
import { isMissing } from '@teamcase/domain/checklists';
import { fieldErrors } from '@teamcase/domain/fields';
import { SIGNATURE_LIMITS, SIGNER_ROLE_LABELS, signerSchema } from '@teamcase/domain/signatures';
import Button from '../../components/Button';
import ChoiceField from '../../components/ChoiceField';
import Deferred from '../../components/Deferred';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { EmptyState, QueryState } from '../../components/States';
import TextField from '../../components/TextField';
import { useCase } from '../../queries/cases';
import { useMember } from '../../queries/session';
import { formatCount } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { whyNot } from '../../utils/whyNot';
import { isTroubled } from '../Checklists/useAnswers';
import SignatureStep from './SignatureStep';
import Statement from './Statement';
import { stands, useSignOff } from './useSignOff';

const ROLES = Object.entries(SIGNER_ROLE_LABELS).map(([value, label]) => ({ value, label }));
const whoSigns = signerSchema.omit({ drawing: true });

export default function SignOffScreen({ route: { params } }) {
  const query = useCase(params.caseId);
  const goBack = useGoBack('CaseDetail', params);
  if (query.data) return <SignOff caseRecord={query.data} onBack={goBack} />;
  return (
    <Screen title="Sign off" onBack={goBack}>
      <QueryState query={query} />
    </Screen>
  );
}

/** First the summary and who signs, then the pad. */
function SignOff({ caseRecord, onBack }) {
  const member = useMember();
  const { statement, awaited, signatures, answers } = useSignOff(caseRecord);
  const signerAs = (role) => ({ role, name: role === 'inspector' ? member.displayName : '' });
  const inspectorHasSigned = signatures.some((signature) => stands(signature) && signature.role === 'inspector');
  const [signer, setSigner] = useState(() => signerAs(inspectorHasSigned || !statement?.checklist ? 'customer' : 'inspector'));
  const [tried, setTried] = useState(false);
  const [read, setRead] = useState(null);
  const { data: who, error } = whoSigns.safeParse(signer);
  const screen = { title: 'Sign off', subtitle: `${caseRecord.refCode} ${caseRecord.title}` };

  // The summary shows half-typed answers too, so they are sent with the rest.
  useEffect(() => answers.sheet.saveAll(), [answers.sheet]);

  if (read) {
    const props = { caseRecord, screen, who, statement: read, present: statement };
    return <SignatureStep {...props} onBack={() => setRead(null)} onSigned={onBack} />;
  }
  if (!statement || !(statement.checklist || statement.tasks.length > 0)) {
    return (
      <Screen {...screen} onBack={onBack}>
        {awaited ? (
          <QueryState query={awaited} />
        ) : (
          <EmptyState icon={mdiDrawPen} title="Nothing to sign yet" message="Complete a task, or add a checklist." />
        )}
      </Screen>
    );
  }

  const troubled = Object.values(answers.unsaved).filter(isTroubled).length;
  const missing = [...answers.items.values()].filter(isMissing).length;
  const obstacle =
    whyNot(member, 'editCase', caseRecord) || (troubled > 0 && `${formatCount(troubled, 'answer')} could not be saved. Review the checklist first.`);
  // A name that was typed stays, and one that came with the role goes with it.
  const chooseRole = (role) => setSigner(signer.name === signerAs(signer.role).name ? signerAs(role) : { ...signer, role });
  const nameError = tried && error && fieldErrors(error).name;
  const footer = obstacle ? (
    <Notice tone="warning">{obstacle}</Notice>
  ) : (
    <Button label={nameError ? 'Enter the name to continue' : 'Continue to sign'} onPress={() => (who ? setRead(statement) : setTried(true))} />
  );
  return (
    <Screen {...screen} onBack={onBack} footer={footer}>
      <ScrollBody>
        <ChoiceField label="Who signs" options={ROLES} value={signer.role} onChange={chooseRole} />
        <TextField
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          limit={SIGNATURE_LIMITS.name}
          value={signer.name}
          error={nameError}
          onChange={(name) => setSigner({ ...signer, name })}
        />
        {missing > 0 && <Notice tone="warning">{`${formatCount(missing, 'required item has', 'required items have')} no answer.`}</Notice>}
        <Deferred>
          <Statement caseId={caseRecord.id} statement={statement} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
