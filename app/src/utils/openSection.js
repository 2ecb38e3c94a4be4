import { Platform } from 'react-native';
import { StackActions } from '@react-navigation/native';

/** Opens one of the four tabs from anywhere. In a browser it goes on top of the open screens: closing them would erase them from Back. */
export function openSection(navigation, screen) {
  const leavesScreen = Platform.OS === 'web' && navigation.getState().routes.at(-1).name !== 'Home';
  navigation.dispatch(leavesScreen ? StackActions.push('Home', { screen }) : StackActions.popTo('Home', { screen }));
}
