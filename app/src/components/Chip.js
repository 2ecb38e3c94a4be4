import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { radii, sizes } from '../utils/theme';
import { Inline } from './Layout';
import { memoControl } from './memoControl';
import Text from './Text';
import Touchable from './Touchable';

/** A filter or a shortcut. `role` is checkbox or radio where it shows a choice. It looks smaller than it is to the thumb. */
function Chip({ label, count, icon, selected, role = 'button', style, ...props }) {
  const tone = selected ? 'onPrimary' : 'text';
  const name = count === undefined ? label : `${label}, ${count}`;
  return (
    <Touchable
      role={role}
      label={name}
      aria-checked={role === 'button' ? undefined : !!selected}
      style={[{ borderRadius: radii.pill }, style]}
      {...props}>
      <Pill gap={6} $selected={selected} $disabled={props.disabled}>
        {icon && <Icon path={icon} size={18} tone={tone} />}
        <Text bold tone={tone}>
          {label}
        </Text>
        {count !== undefined && <Text tone={selected ? tone : 'muted'}>{count}</Text>}
      </Pill>
    </Touchable>
  );
}

export default memoControl(Chip);

/** One line of chips that scrolls sideways, out to the edges of its Column. A mouse cannot, so on a wide screen they wrap. */
export function ChipStrip({ children }) {
  if (useWindowDimensions().width >= sizes.dialogFrom)
    return (
      <Inline wrap style={{ rowGap: 0 }}>
        {children}
      </Inline>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -sizes.gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter }}>
      {children}
    </ScrollView>
  );
}

const Pill = styled(Inline)`
  justify-content: center;
  min-height: 38px;
  padding: 4px 14px;
  border-radius: ${radii.pill}px;
  border: 1px solid ${({ theme, $selected }) => theme.colors[$selected ? 'primary' : 'line']};
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.primary : 'transparent')};
  opacity: ${({ $disabled, $selected }) => ($disabled && !$selected ? 0.6 : 1)};
`;
