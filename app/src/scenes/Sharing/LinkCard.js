import { mdiCancel, mdiClockOutline, mdiContentCopy, mdiEyeOutline, mdiLinkVariant, mdiShareVariantOutline } from '@mdi/js';
import { LINK_STATE_LABELS } from '@teamcase/domain/sharing';
import styled from 'styled-components/native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import Icon from '../../icons/Icon';
import { hasShareSheet, shareAddress } from '../../platform/sharing';
import { useMemberName } from '../../queries/members';
import { formatCount, formatDateTime } from '../../utils/format';
import { color, radii } from '../../utils/theme';
import { useCopyLink } from './useCopyLink';

const LOOKS = {
  active: { tone: 'primary', icon: mdiLinkVariant, ending: 'Expires' },
  expired: { tone: 'muted', icon: mdiClockOutline, ending: 'Ended' },
  revoked: { tone: 'muted', icon: mdiCancel, ending: 'Ended' },
};

/** `link` has its `state`, and a `url` if it has just been made. */
export default function LinkCard({ link, title, onRevoke }) {
  const creator = useMemberName()(link.createdBy);
  const { ending, ...badge } = LOOKS[link.state];
  const active = link.state === 'active';
  return (
    <Card selected={active && Boolean(link.url)}>
      <Inline spread>
        <Badge label={LINK_STATE_LABELS[link.state]} {...badge} />
        <Inline gap={4}>
          <Icon path={mdiEyeOutline} size={18} tone="muted" />
          <Text tone="muted">{formatCount(link.viewCount, 'view')}</Text>
        </Inline>
      </Inline>
      <Inline>
        <Stack grow gap={2}>
          <Text variant="large" bold tone={active ? 'text' : 'muted'}>{`${ending} ${formatDateTime(link.revokedAt ?? link.expiresAt)}`}</Text>
          <Text tone="muted">{`${link.includeMedia ? 'With' : 'Without'} media · by ${creator}`}</Text>
        </Stack>
        {active && onRevoke && <Button label="Revoke" kind="dangerText" compact style={{ marginRight: -10 }} onPress={onRevoke} />}
      </Inline>
      {active && link.url && <NewAddress url={link.url} title={title} />}
    </Card>
  );
}

function NewAddress({ url, title }) {
  const copy = useCopyLink();
  const toast = useToast();
  const share = () => shareAddress({ title, url }).catch(() => toast('The link could not be shared from here. Copy it instead.'));
  return (
    <Stack>
      <Address selectable>{url}</Address>
      <Inline>
        <Button label="Copy" kind="secondary" compact icon={mdiContentCopy} style={half} onPress={() => copy(url)} />
        {hasShareSheet && <Button label="Share" kind="secondary" compact icon={mdiShareVariantOutline} style={half} onPress={share} />}
      </Inline>
      <Text tone="muted">Send it now: the address cannot be shown again once you leave this screen.</Text>
    </Stack>
  );
}

const half = { flex: 1 };

const Address = styled(Text)`
  padding: 12px;
  border-radius: ${radii.input}px;
  background-color: ${color('surface')};
`;
