import { StyleSheet } from 'react-native';
import Icon from '../icons/Icon';
import { radii } from '../utils/theme';
import { memoControl } from './memoControl';
import Touchable from './Touchable';

function IconButton({ icon, tone = 'text', size, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.round, props.disabled && styles.faded, style]}>
      <Icon path={icon} tone={tone} size={size} />
    </Touchable>
  );
}

export default memoControl(IconButton);

const styles = StyleSheet.create({ round: { alignItems: 'center', borderRadius: radii.pill }, faded: { opacity: 0.35 } });
