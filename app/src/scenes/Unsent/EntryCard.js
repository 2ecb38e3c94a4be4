import { memo, useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { copyText } from '../../platform/sharing';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { kindOf } from '../../services/outbox/kinds';
import { createNote } from '../../services/outbox/kinds/notes';
import { asText, fieldsOf, valueInWords } from '../../services/outbox/wording';
import { formatAgo } from '../../utils/format';
import { sizes } from '../../utils/theme';
import CaseChooser from '../Media/CaseChooser';
import EntryFields from './EntryFields';
import UnsentMark from './UnsentMark';
import { useEntryNames } from './useEntryNames';

function whyRefused(entry, nameOf) {
  const { code, message, theirs } = entry.refusal;
  if (code === 'not_found') return 'What this belongs to has been deleted.';
  if (!theirs) return message;
  const { labels } = kindOf(entry);
  const inWords = (name) => `${labels?.[name] && name !== 'value' ? `${labels[name]}: ` : ''}${valueInWords(entry, name, theirs[name], nameOf)}`;
  return `Someone else changed this first. It now reads “${Object.keys(theirs).map(inWords).join('; ')}”.`;
}

/** One entry of the Unsent sheet, with the ways on that its state leaves. */
function EntryCard({ entry, onOpen }) {
  const outbox = useOutbox();
  const online = useOnline();
  const nameOf = useEntryNames(entry);
  const toast = useToast();
  const [step, setStep] = useState(null);
  const kind = kindOf(entry);
  const { state, refusal, input, sent } = entry;
  const title = kind.describe(input);
  const isStranded = refusal && !refusal.theirs && fieldsOf(entry, nameOf).length > 0;

  function moveTo({ id: caseId, refCode }) {
    const [write, values] = kind.movable ? [kind, input.values] : [createNote, { body: asText(entry, nameOf) }];
    outbox.replace(entry, write, { caseId, refCode, values });
  }

  const discard = { label: refusal?.theirs ? 'Keep theirs' : 'Discard', onPress: () => setStep('discarding') };
  const copy = async () => toast((await copyText(asText(entry, nameOf))) ? 'Copied' : 'It was not copied. Select the text instead.');
  // A merge has to be looked over in its form.
  const actions = [
    refusal?.theirs && !kind.merge && { label: 'Use mine', disabled: !online, onPress: () => outbox.reapply(entry) },
    kind.route && refusal?.code !== 'not_found' && { label: 'Open', onPress: () => onOpen(entry) },
    isStranded && input.caseId && { label: kind.movable ? 'Move' : 'Add as a note', onPress: () => setStep('moving') },
    isStranded && { label: 'Copy', onPress: copy },
    refusal && !refusal.theirs && !refusal.fields && { label: 'Try again', disabled: !online, onPress: () => outbox.retry(entry) },
    state !== 'sending' && discard,
  ];
  const confirmation = [
    { label: 'Cancel', onPress: () => setStep(null) },
    { label: 'Discard for good', kind: 'dangerText', onPress: () => outbox.discard(entry) },
  ];

  return (
    <Card role="group" aria-label={title} style={{ gap: 4, paddingBottom: 4 }}>
      <Inline style={{ alignItems: 'flex-start' }}>
        <Text bold style={{ flex: 1 }}>
          {title}
        </Text>
        <UnsentMark state={state} queues={kind.offline === 'queue'} />
      </Inline>
      <EntryFields entry={entry} />
      {refusal && <Text tone="danger">{whyRefused(entry, nameOf)}</Text>}
      {sent && state !== 'sending' && (step === 'discarding' || state === 'draft' || refusal) && (
        <Text tone="muted">An earlier try got no answer, and may have arrived.</Text>
      )}
      <Inline wrap gap={0} style={{ marginLeft: -14, minHeight: sizes.touch }}>
        {(step === 'discarding' ? confirmation : actions.filter(Boolean)).map((action) => (
          <Button key={action.label} kind="text" compact {...action} />
        ))}
        <Text variant="caption" tone="muted" style={{ marginLeft: 'auto', paddingLeft: 14 }}>
          {formatAgo(entry.savedAt)}
        </Text>
      </Inline>
      {step === 'moving' && <CaseChooser title={kind.movable ? 'Move to' : 'Add as a note to'} onChoose={moveTo} onClose={() => setStep(null)} />}
    </Card>
  );
}

export default memo(EntryCard);
