import { TouchableRipple } from 'react-native-paper';

export default function PressSurface({ children, ...props }) {
  return (
    <TouchableRipple borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
