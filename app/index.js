import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './src/App';

// MainActivity.kt and AppDelegate.swift ask for this name.
AppRegistry.registerComponent('TeamCase', () => App);
