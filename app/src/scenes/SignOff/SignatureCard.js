import { useState } from 'react';
import { View } from 'react-native';
import { mdiAlertOutline, mdiCancel, mdiCloudUploadOutline, mdiLockOutline } from '@mdi/js';
import { INKS, SIGNATURE_INK } from '@teamcase/domain/drawing';
import { changedSince, SIGNER_ROLE_LABELS } from '@teamcase/domain/signatures';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DrawingLayer from '../../components/DrawingLayer';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { formatDateTime, formatWritten } from '../../utils/format';
import { radii } from '../../utils/theme';
import UnsentMark from '../Unsent/UnsentMark';
import Statement from './Statement';
import { stands } from './useSignOff';

const BADGES = {
  valid: { label: 'Signed', icon: mdiLockOutline, tone: 'primary' },
  arriving: { label: 'Waits for unsent work', icon: mdiCloudUploadOutline, tone: 'warning' },
  unmatched: { label: 'Does not match', icon: mdiAlertOutline, tone: 'warning' },
  voided: { label: 'Voided', icon: mdiCancel, tone: 'danger' },
};
const UNMATCHED = 'The case does not hold what was signed: something was changed, or has yet to arrive from a device. It counts once both agree.';

export const PAPER = { backgroundColor: INKS[SIGNATURE_INK].edge, borderRadius: radii.input };

/** It opens what was signed. A signature that does not stand is drawn only there, beside its own answers. */
export default function SignatureCard({ signature }) {
  const nameOf = useMemberName();
  const [open, setOpen] = useState(false);
  const { caseId, name, role, drawing, standing, statement, present, unsent } = signature;
  const time = unsent ? formatDateTime(signature.signedAt) : formatWritten(signature.signedAt, signature.receivedAt);
  const voiding = standing === 'voided' && `Voided by ${nameOf(signature.voidedBy)}, ${formatDateTime(signature.voidedAt)}: ${signature.voidReason}`;
  const picture = (width, maxWidth) => (
    <View style={[PAPER, { width, maxWidth, aspectRatio: 2 }]}>
      <DrawingLayer drawing={drawing} />
    </View>
  );
  return (
    <>
      <Card onPress={() => setOpen(true)}>
        <Inline gap={12}>
          <Stack grow gap={2}>
            <Text variant="large" bold style={!!voiding && { textDecorationLine: 'line-through' }}>
              {name}
            </Text>
            <Text tone="muted">{`${SIGNER_ROLE_LABELS[role]} · ${time}`}</Text>
            <Inline style={{ paddingTop: 4 }}>{unsent ? <UnsentMark state={unsent} queues /> : <Badge {...BADGES[standing]} />}</Inline>
          </Stack>
          {stands(signature) && picture(120, '33%')}
        </Inline>
        {!!voiding && <Text tone="muted">{voiding}</Text>}
        {standing === 'unmatched' && <Text tone="muted">{UNMATCHED}</Text>}
      </Card>
      {open && (
        <Sheet title={`What ${name} signed`} onClose={() => setOpen(false)}>
          {!!voiding && <Notice tone="warning">{voiding}</Notice>}
          {standing === 'unmatched' && <Notice tone="warning">{UNMATCHED}</Notice>}
          {picture(280, '100%')}
          <Text tone="muted">
            {[SIGNER_ROLE_LABELS[role], time, !unsent && `collected by ${nameOf(signature.collectedBy)}`].filter(Boolean).join(' · ')}
          </Text>
          <Statement caseId={caseId} statement={statement} changed={present && !stands(signature) ? changedSince(statement, present) : []} />
        </Sheet>
      )}
    </>
  );
}
