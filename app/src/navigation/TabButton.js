import styled from 'styled-components/native';
import { memoControl } from '../components/memoControl';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import Icon from '../icons/Icon';
import { radii } from '../utils/theme';

/** One destination, in the bottom bar or in the side rail. */
function TabButton({ tab, selected, onPress, style }) {
  const tone = selected ? 'primary' : 'muted';
  return (
    <Frame heavy role="tab" label={tab.title} aria-selected={selected} onPress={onPress} style={style}>
      <Pill $selected={selected}>
        <Icon path={tab.icon} tone={tone} />
      </Pill>
      <Text variant="caption" bold={selected} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {tab.title}
      </Text>
    </Frame>
  );
}

export default memoControl(TabButton);

const Frame = styled(Touchable)`
  align-items: center;
  gap: 2px;
  padding: 6px 0;
  border-radius: ${radii.input}px;
`;

const Pill = styled.View`
  padding: 3px 18px;
  border-radius: 15px;
  ${({ theme, $selected }) => $selected && `background-color: ${theme.colors.primarySoft};`}
`;
