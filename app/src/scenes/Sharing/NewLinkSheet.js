import { useState } from 'react';
import { LINK_LIFETIMES } from '@teamcase/domain/sharing';
import ChoiceField from '../../components/ChoiceField';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchField from '../../components/SwitchField';
import Text from '../../components/Text';
import { useClientView } from '../../queries/clientView';
import ClientSummary from './ClientSummary';

const LIFETIME_OPTIONS = Object.entries(LINK_LIFETIMES).map(([value, { label }]) => ({ value, label }));

export default function NewLinkSheet({ caseRecord, onCreate, onClose }) {
  const [lifetime, setLifetime] = useState('24h');
  const [includeMedia, setIncludeMedia] = useState(false);
  const view = useClientView(caseRecord.id, { includeMedia });
  return (
    <ConfirmDialog title="New link" confirmLabel="Create and copy link" onConfirm={() => onCreate({ lifetime, includeMedia })} onClose={onClose}>
      <Text tone="muted">Anyone who has the link can read the case as it is then, with what is added later.</Text>
      <ChoiceField label="Lifetime" options={LIFETIME_OPTIONS} value={lifetime} onChange={setLifetime} />
      <SwitchField label="Include media" value={includeMedia} onChange={setIncludeMedia} />
      <ClientSummary caseRecord={caseRecord} view={view} />
    </ConfirmDialog>
  );
}
