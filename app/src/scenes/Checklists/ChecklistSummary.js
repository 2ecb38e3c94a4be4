import { useState } from 'react';
import { mdiAlertCircle, mdiCheckCircleOutline, mdiChevronRight, mdiClipboardPlusOutline, mdiEyeOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { v4 as uuid } from 'uuid';
import { findingOf, formatAnswer, progressOf } from '@teamcase/domain/checklists';
import { can } from '@teamcase/domain/permissions';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Menu from '../../components/Menu';
import ProgressBar from '../../components/ProgressBar';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import Icon from '../../icons/Icon';
import { useChecklist } from '../../queries/checklists';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { useTemplates } from '../../queries/templates';
import { addChecklist } from '../../services/outbox/kinds/checklists';
import { formatCount } from '../../utils/format';
import SignOffSection from '../SignOff/SignOffSection';
import { useSignOff } from '../SignOff/useSignOff';

const MOST_LISTED = 3;

export default function ChecklistSummary({ caseRecord }) {
  const { data: checklist } = useChecklist(caseRecord.id);
  const signOff = useSignOff(caseRecord);
  return (
    <>
      {checklist && <Summary caseRecord={caseRecord} checklist={checklist} {...signOff.answers} />}
      <SignOffSection caseRecord={caseRecord} signOff={signOff} />
      {checklist === null && <AddChecklist caseRecord={caseRecord} />}
    </>
  );
}

function Summary({ caseRecord, checklist, items, unsaved }) {
  const navigation = useNavigation();
  const { answered, total, missing } = progressOf([...items.values()]);
  const findings = [...items.values()].filter(findingOf);
  const unsavedCount = Object.keys(unsaved).length;
  return (
    <Section title="Checklist">
      <Card style={{ gap: 10 }} onPress={() => navigation.navigate('Checklist', { caseId: caseRecord.id })}>
        <Inline>
          <Stack grow gap={0}>
            <Text variant="large" bold>
              {checklist.name}
            </Text>
            <Text tone="muted">{`${answered} of ${total} answered`}</Text>
          </Stack>
          <Icon path={mdiChevronRight} tone="muted" />
        </Inline>
        <ProgressBar value={answered / total} />
        {findings.slice(0, MOST_LISTED).map((item) => (
          <Inline key={item.id} style={{ alignItems: 'flex-start' }}>
            <Icon path={mdiAlertCircle} size={20} tone="danger" />
            <Text style={{ flex: 1 }}>
              {item.label}:{' '}
              <Text bold tone="danger">
                {formatAnswer(item)}
              </Text>
            </Text>
          </Inline>
        ))}
        {findings.length > MOST_LISTED && <Text tone="muted">and {formatCount(findings.length - MOST_LISTED, 'more finding')}</Text>}
        <Inline wrap gap={6}>
          {missing > 0 && <Badge label={`${missing} required left`} tone="info" />}
          {missing === 0 && answered > 0 && (
            <Badge label={answered === total ? 'Complete' : 'Nothing required left'} icon={mdiCheckCircleOutline} tone="primary" />
          )}
          {unsavedCount > 0 && <Badge label={`${formatCount(unsavedCount, 'answer')} not sent`} tone="warning" />}
          {checklist.shared && <Badge label="On shared pages" icon={mdiEyeOutline} tone="info" />}
        </Inline>
      </Card>
    </Section>
  );
}

/** Shows nothing to a team that keeps no checklists. */
function AddChecklist({ caseRecord }) {
  const toast = useToast();
  const online = useOnline();
  const mayAdd = can(useMember(), 'editCase', caseRecord);
  const outbox = useOutbox();
  const templates = useTemplates().data?.filter(({ itemCount }) => itemCount > 0) ?? [];
  const [step, setStep] = useState(null);
  if (!mayAdd || templates.length === 0) return null;

  async function choose(templateId, subject) {
    setStep('adding');
    const { id: caseId, refCode } = caseRecord;
    await outbox.run(addChecklist, { id: uuid(), slot: caseId, caseId, refCode, templateId, subject }).catch((error) => toast(error.message));
    setStep(null);
  }
  const choices = templates.map(({ id, name, itemCount }) => ({
    value: id,
    label: name,
    description: formatCount(itemCount, 'item'),
    onPress: () => choose(id, name),
  }));
  return (
    <Section title="Checklist">
      <Button
        kind="secondary"
        compact
        icon={mdiClipboardPlusOutline}
        label={online ? 'Add a checklist' : 'Adding a checklist needs a connection'}
        disabled={!online}
        loading={step === 'adding'}
        onPress={() => setStep('choosing')}
      />
      <Menu visible={step === 'choosing'} title="Add a checklist" items={choices} onClose={() => setStep(null)} />
    </Section>
  );
}
