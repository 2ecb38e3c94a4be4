import { useState } from 'react';
import { LINK_LIFETIMES } from '@teamcase/domain/sharing';
import ChoiceField from '../../components/ChoiceField';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchField from '../../components/SwitchField';
import Text from '../../components/Text';

const LIFETIME_OPTIONS = Object.entries(LINK_LIFETIMES).map(([value, { label }]) => ({ value, label }));

export default function NewLinkSheet({ onCreate, onClose }) {
  const [lifetime, setLifetime] = useState('24h');
  const [includeMedia, setIncludeMedia] = useState(false);
  return (
    <ConfirmDialog title="New link" confirmLabel="Create and copy link" onConfirm={() => onCreate({ lifetime, includeMedia })} onClose={onClose}>
      <Text tone="muted">
        Anyone who has the link can read the case's fields and tasks. Notes and the checklist appear only if marked “Show on shared pages”.
      </Text>
      <ChoiceField label="Lifetime" options={LIFETIME_OPTIONS} value={lifetime} onChange={setLifetime} />
      <SwitchField label="Include media" hint="Also what is added later" value={includeMedia} onChange={setIncludeMedia} />
    </ConfirmDialog>
  );
}
