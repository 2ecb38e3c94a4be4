import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { radii } from '../utils/theme';
import Touchable from './Touchable';

/** A grey rounded block; a control when it has `onPress`. */
export default function Card({ selected, style, ...props }) {
  const { colors } = useTheme();
  const Frame = props.onPress ? Touchable : View;
  const ground = { backgroundColor: colors.card, borderColor: selected ? colors.primary : colors.card };
  return <Frame {...props} style={[styles.shape, ground, style]} />;
}

const styles = StyleSheet.create({ shape: { padding: 14, gap: 8, borderWidth: 2, borderRadius: radii.card } });
