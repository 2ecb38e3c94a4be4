import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 900;
// A large phone on its side is as wide as a small laptop.
const DESK_HEIGHT = 480;

export function useDesk() {
  const { width, height } = useWindowDimensions();
  return width >= DESK_WIDTH && height >= DESK_HEIGHT;
}
