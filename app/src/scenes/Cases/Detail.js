import { Inline, Stack } from '../../components/Layout';
import { memoControl } from '../../components/memoControl';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { radii } from '../../utils/theme';
import LinkedText from './LinkedText';

/** One labelled value in a card, or nothing without one. With `onPress` it is a control that ends in `endIcon`. */
function Detail({ icon, label, value, tone, endIcon, onPress, style }) {
  if (!value) return null;
  const Value = onPress ? Text : LinkedText;
  const line = (
    <Inline gap={12} style={!onPress && style}>
      <Icon path={icon} size={22} tone="primary" />
      <Stack grow gap={0}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Value tone={tone}>{value}</Value>
      </Stack>
      {onPress && endIcon && <Icon path={endIcon} size={20} tone="muted" />}
    </Inline>
  );
  if (!onPress) return line;
  return (
    <Touchable label={`${label}: ${value}`} onPress={onPress} style={[{ borderRadius: radii.input }, style]}>
      {line}
    </Touchable>
  );
}

export default memoControl(Detail);
