import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** `value` runs from 0 to 1. Without a label it only illustrates the text beside it. */
export default function ProgressBar({ value, label, tone = 'primary', style }) {
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  const meaning = label
    ? { role: 'progressbar', accessible: true, 'aria-label': label, 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent }
    : {};
  return (
    <View {...meaning} style={[{ height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line }, style]}>
      <View style={{ height: 6, borderRadius: 3, width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}
