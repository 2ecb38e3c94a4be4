import { useContext, useMemo } from 'react';
import { Platform } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import styled from 'styled-components/native';
import { StandingAction } from '../components/Screen';
import Bell from '../scenes/Inbox/Bell';
import { color } from '../utils/theme';
import { tabs } from './routes';
import ScreenHost from './ScreenHost';
import TabButton from './TabButton';
import { useBuried } from './useBuried';
import { useDesk } from './useDesk';

const Tabs = createBottomTabNavigator();

// A browser's Back retraces each step. Android's leads to the first tab, then out of the app.
const backBehavior = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export default function HomeTabs({ navigation, route: home }) {
  const buried = useBuried(home);
  const desk = useDesk();
  const standing = useContext(StandingAction);
  // On a desk the bell is in the side rail.
  const withBell = useMemo(
    () => (
      <>
        {standing}
        {!desk && <Bell navigation={navigation} />}
      </>
    ),
    [standing, desk, navigation]
  );
  return (
    <StandingAction value={withBell}>
      <Tabs.Navigator
        backBehavior={backBehavior}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenHost frameFirst={route.name !== 'Cases'}>{!buried && children}</ScreenHost>}
        tabBar={(props) => !desk && <TabBar {...props} />}>
        {tabs.map(({ name, title, component }) => (
          <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Tabs.Navigator>
    </StandingAction>
  );
}

function TabBar({ state, navigation, insets }) {
  function open({ key, name }) {
    // Pressing the open tab lets its list scroll to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <Bar role="tablist" aria-label="Sections" style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}>
      {tabs.map((tab, index) => (
        <TabButton key={tab.name} tab={tab} selected={index === state.index} onPress={() => open(state.routes[index])} style={{ flex: 1 }} />
      ))}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-top-color: ${color('line')};
  background-color: ${color('surface')};
`;
