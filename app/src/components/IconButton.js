import Icon from '../icons/Icon';
import { radii } from '../utils/theme';
import Touchable from './Touchable';

export default function IconButton({ icon, tone = 'text', size, style, ...props }) {
  return (
    <Touchable {...props} style={[round, props.disabled && faded, style]}>
      <Icon path={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const round = { alignItems: 'center', borderRadius: radii.pill };
const faded = { opacity: 0.35 };
