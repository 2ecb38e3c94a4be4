import { memo, useMemo } from 'react';
import { Platform } from 'react-native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'styled-components/native';
import AppFrame from './AppFrame';
import HomeTabs from './HomeTabs';
import { linking, screens } from './routes';
import ScreenHost from './ScreenHost';
import { useBuried } from './useBuried';
import { useDesk } from './useDesk';

const Stack = createStackNavigator();

const documentTitle = { formatter: (options) => (options?.title ? `${options.title} · Team Case` : 'Team Case') };
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };
// Each record gets a screen of its own, so that what was typed for one never shows up under another. It gets only one:
// a second copy of a form would go stale, and could then be saved over the first.
const getId = ({ params }) => [params?.caseId, params?.taskId, params?.scheduleId].join('/');

const renderFrame = (props) => <AppFrame {...props} />;
const renderScreen = (props) => <StackScreen {...props} />;

// Clicking down the list on a desk stacks up cases for the Back button.
function StackScreen({ route, children }) {
  const buried = useBuried(route) && route.name === 'CaseDetail';
  // A desk is quick enough to do without, and would see the frame flash. The viewer has a dark frame of its own.
  const frameFirst = !useDesk() && !['Home', 'MediaViewer'].includes(route.name);
  return (
    <ScreenHost takesFocus frameFirst={frameFirst}>
      {!buried && children}
    </ScreenHost>
  );
}

function AppNavigator() {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.surface } }), [dark, colors]);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      {/* Detached in a browser, a list measures itself as empty and then mounts hundreds of rows. */}
      <Stack.Navigator detachInactiveScreens={Platform.OS !== 'web'} screenOptions={screenOptions} layout={renderFrame} screenLayout={renderScreen}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} getId={getId} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default memo(AppNavigator);
