import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Stack } from '../components/Layout';
import Text from '../components/Text';
import Logo from '../icons/Logo';
import { useMember } from '../queries/session';
import Bell from '../scenes/Inbox/Bell';
import { color } from '../utils/theme';
import { tabs } from './routes';
import TabButton from './TabButton';

export default function SideRail({ navigation, selected, onSelect }) {
  const { top, bottom } = useSafeAreaInsets();
  const { organisation } = useMember();
  return (
    <Rail role="navigation" style={{ paddingTop: top + 12, paddingBottom: bottom + 16 }}>
      <Logo size={44} />
      <Bell navigation={navigation} tone={selected === 'Inbox' ? 'primary' : 'muted'} />
      <Stack grow role="tablist" aria-label="Sections" aria-orientation="vertical" gap={8} style={{ alignSelf: 'stretch' }}>
        {tabs.map((tab) => (
          <TabButton key={tab.name} tab={tab} selected={tab.name === selected} onPress={() => onSelect(tab.name)} />
        ))}
      </Stack>
      <Text variant="caption" tone="muted" bold center numberOfLines={3} style={{ alignSelf: 'stretch' }}>
        {organisation.name}
      </Text>
    </Rail>
  );
}

const Rail = styled.View`
  width: 88px;
  align-items: center;
  gap: 16px;
  padding-left: 6px;
  padding-right: 6px;
  border-right-width: 1px;
  border-right-color: ${color('line')};
  background-color: ${color('card')};
`;
