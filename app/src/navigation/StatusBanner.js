import { View } from 'react-native';
import { mdiClose } from '@mdi/js';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import IconButton from '../components/IconButton';
import { Inline } from '../components/Layout';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import Icon from '../icons/Icon';
import { color } from '../utils/theme';

/** The region stays while it is empty, because screen readers announce changes to a region and not its arrival. */
export default function StatusBanner({ message }) {
  return <View aria-live="polite">{message && <Message {...message} />}</View>;
}

function Message({ icon, text, action, onDismiss }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Bar style={{ paddingTop: top, paddingLeft: left + 16, paddingRight: right + (onDismiss ? 4 : 16) }}>
      <Icon path={icon} size={18} tone="onViewer" />
      <Text bold tone="onViewer" style={{ flexShrink: 1, paddingVertical: 7 }}>
        {text}
      </Text>
      {action && (
        <Touchable {...action} style={{ paddingHorizontal: 12 }}>
          <Text bold tone="onViewer" style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon={mdiClose} size={20} tone="onViewer" label="Dismiss" onPress={onDismiss} />}
    </Bar>
  );
}

// The status bar's text is light, so the ground under it stays dark in both themes.
const Bar = styled(Inline)`
  justify-content: center;
  background-color: ${color('viewer')};
`;
