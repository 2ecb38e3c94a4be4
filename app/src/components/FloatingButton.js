import { useWindowDimensions } from 'react-native';
import { mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import { color, sizes } from '../utils/theme';
import { useBottomInset } from '../utils/useBottomInset';
import IconButton from './IconButton';
import { useToastShown } from './Toast';

const ABOVE_TOAST = 88;

export default function FloatingButton({ icon = mdiPlus, ...props }) {
  const narrow = useWindowDimensions().width < sizes.readable;
  const lift = useToastShown() && narrow ? ABOVE_TOAST : 16;
  return <Round icon={icon} size={30} tone="onAccent" $bottom={useBottomInset() + lift} {...props} />;
}

const Round = styled(IconButton)`
  position: absolute;
  right: 20px;
  bottom: ${({ $bottom }) => $bottom}px;
  width: 60px;
  height: 60px;
  background-color: ${color('accent')};
`;
