import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import { color, sizes } from '../utils/theme';
import { useBottomInset } from '../utils/useBottomInset';
import IconButton from './IconButton';
import { useToastShown } from './Toast';

// A toast keeps the same place on every screen, with a tab bar under it or without.
const ABOVE_TOAST = { withTabBar: 88, without: 144 };

export default function FloatingButton({ icon = mdiPlus, ...props }) {
  const narrow = useWindowDimensions().width < sizes.readable;
  const aboveToast = useContext(BottomTabBarHeightContext) ? ABOVE_TOAST.withTabBar : ABOVE_TOAST.without;
  const lift = useToastShown() && narrow ? aboveToast : 16;
  return <Round heavy icon={icon} size={30} tone="onAccent" $bottom={useBottomInset() + lift} {...props} />;
}

const Round = styled(IconButton)`
  position: absolute;
  right: 20px;
  bottom: ${({ $bottom }) => $bottom}px;
  width: 60px;
  height: 60px;
  background-color: ${color('accent')};
`;
