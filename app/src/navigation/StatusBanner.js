import { mdiCloudOffOutline } from '@mdi/js';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import Text from '../components/Text';
import Icon from '../icons/Icon';
import { useOnline } from '../queries/connection';
import { color } from '../utils/theme';

export function useStatusMessage() {
  return useOnline() ? null : { icon: mdiCloudOffOutline, text: 'Offline — showing saved data' };
}

export default function StatusBanner({ message }) {
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <Bar role="status" style={{ paddingTop: top }}>
      <Icon path={message.icon} size={18} tone="onInverse" />
      <Text bold tone="onInverse">
        {message.text}
      </Text>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  background-color: ${color('inverse')};
`;
