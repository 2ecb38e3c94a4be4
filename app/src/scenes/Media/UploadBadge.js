import { useState } from 'react';
import { mdiAlertCircle, mdiCloudOffOutline, mdiCloudUploadOutline } from '@mdi/js';
import styled from 'styled-components/native';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useOnline } from '../../queries/connection';
import { useUploads } from '../../queries/uploads';
import { formatNumber } from '../../utils/format';
import { radii } from '../../utils/theme';
import UploadQueueSheet from './UploadQueueSheet';

/** How many files are still unsent, for a screen's header. It opens the queue, and hides when there are none. */
export default function UploadBadge() {
  const uploads = useUploads();
  const count = uploads.length;
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const failed = uploads.filter(({ failure }) => failure).length;
  const waiting = online ? { icon: mdiCloudUploadOutline, tone: 'primary' } : { icon: mdiCloudOffOutline, tone: 'warning' };
  const { icon, tone } = failed ? { icon: mdiAlertCircle, tone: 'danger' } : waiting;

  return (
    <>
      {count > 0 && (
        <Touchable label={`Uploads: ${count} unsent${failed ? `, ${failed} failed` : ''}`} style={target} onPress={() => setOpen(true)}>
          <Pill gap={5} $tone={tone}>
            <Icon path={icon} size={20} tone={tone} />
            <Text bold tone={tone} maxFontSizeMultiplier={1.4}>
              {formatNumber(count)}
            </Text>
          </Pill>
        </Touchable>
      )}
      {open && <UploadQueueSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const target = { paddingHorizontal: 6, borderRadius: radii.pill };

const Pill = styled(Inline)`
  padding: 5px 12px 5px 10px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;
