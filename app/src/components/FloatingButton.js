import { mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import { color } from '../utils/theme';
import { useBottomInset } from '../utils/useBottomInset';
import IconButton from './IconButton';

export default function FloatingButton({ icon = mdiPlus, ...props }) {
  return <Round icon={icon} size={30} tone="onAccent" $bottom={useBottomInset() + 16} {...props} />;
}

const Round = styled(IconButton)`
  position: absolute;
  right: 20px;
  bottom: ${({ $bottom }) => $bottom}px;
  width: 60px;
  height: 60px;
  background-color: ${color('accent')};
`;
