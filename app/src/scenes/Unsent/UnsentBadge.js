import { mdiAlertCircle, mdiCloudOffOutline, mdiCloudUploadOutline } from '@mdi/js';
import styled from 'styled-components/native';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useOnline } from '../../queries/connection';
import { useUnsentCount } from '../../queries/outbox';
import { useUploads } from '../../queries/uploads';
import { formatNumber } from '../../utils/format';
import { radii } from '../../utils/theme';
import { showUnsent } from './showUnsent';

/** How much is only on this device. Online, it leaves out what is being typed or is on its way, so that it does not blink at each tap. */
export default function UnsentBadge() {
  const online = useOnline();
  const uploads = useUploads();
  const count = uploads.length + useUnsentCount(({ state, typing }) => state !== 'sending' && !(typing && online));
  const failed = uploads.filter(({ failure }) => failure).length + useUnsentCount(({ refusal }) => refusal);
  const drafts = useUnsentCount(({ state, typing }) => state === 'draft' && !typing);
  if (count === 0) return null;

  const waiting = online ? { icon: mdiCloudUploadOutline, tone: drafts ? 'warning' : 'primary' } : { icon: mdiCloudOffOutline, tone: 'warning' };
  const { icon, tone } = failed ? { icon: mdiAlertCircle, tone: 'danger' } : waiting;

  return (
    <Touchable label={`Unsent: ${count}${failed ? `, ${failed} failed` : ''}`} style={target} onPress={showUnsent}>
      <Pill gap={5} $tone={tone}>
        <Icon path={icon} size={20} tone={tone} />
        <Text bold tone={tone} maxFontSizeMultiplier={1.4}>
          {formatNumber(count)}
        </Text>
      </Pill>
    </Touchable>
  );
}

const target = { paddingHorizontal: 6, borderRadius: radii.pill };

const Pill = styled(Inline)`
  padding: 5px 12px 5px 10px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;
