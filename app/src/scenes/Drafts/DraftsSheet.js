import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useDrafts } from '../../queries/drafts';
import { formatAgo } from '../../utils/format';

// Ids, dates and statuses mean nothing out of their form.
const CODED_FIELD = /^(id|base|status|role|type)$|(Id|Date)$/;

function textsIn(value) {
  if (typeof value === 'string') return value.trim() || [];
  return Object.entries(value ?? {}).flatMap(([name, part]) => (CODED_FIELD.test(name) ? [] : textsIn(part)));
}

/** What was typed into a draft, without what its record already held. */
function typedText(content) {
  const before = new Set(textsIn(content.base));
  return textsIn(content)
    .filter((text) => !before.has(text))
    .join('\n');
}

export default function DraftsSheet({ navigation, onClose }) {
  const { drafts, discardDraft, bringDraftForward } = useDrafts();
  function open(draft) {
    onClose();
    bringDraftForward(draft);
    navigation.navigate(draft.route.name, draft.route.params);
  }
  function discard(draft) {
    if (drafts.length === 1) onClose();
    discardDraft(draft);
  }
  return (
    <Sheet title="Unsaved drafts" onClose={onClose} gap={10}>
      <Text tone="muted">These are only on this device. Open one to finish and save it.</Text>
      {drafts.map((draft) => (
        <Draft key={draft.id} draft={draft} onOpen={() => open(draft)} onDiscard={() => discard(draft)} />
      ))}
    </Sheet>
  );
}

function Draft({ draft, onOpen, onDiscard }) {
  const [confirming, setConfirming] = useState(false);
  const text = typedText(draft.values);
  const [second, first] = confirming
    ? [
        { label: 'Keep', onPress: () => setConfirming(false) },
        { label: 'Discard for good', kind: 'danger', onPress: onDiscard },
      ]
    : [
        { label: 'Discard', onPress: () => setConfirming(true) },
        { label: 'Open', onPress: onOpen },
      ];
  return (
    <Card role="group" aria-label={draft.label}>
      <Stack gap={2}>
        <Text variant="large" bold>
          {draft.label}
        </Text>
        <Text variant="caption" tone="muted">
          Changed {formatAgo(draft.savedAt)}
        </Text>
      </Stack>
      {/* It can be copied from here even when its case no longer exists. */}
      {!!text && <Text selectable>{text}</Text>}
      <Inline gap={10}>
        <Button kind="secondary" compact style={{ flex: 1 }} {...second} />
        <Button compact style={{ flex: 1 }} {...first} />
      </Inline>
    </Card>
  );
}
