import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatCount } from '../../utils/format';
import { radii } from '../../utils/theme';
import { countOn } from './arrangeWeek';
import { dayOfMonth, formatDay, weekdayOf } from './dayText';

/** Seven days with their number of tasks. Tapping the chosen day again chooses none. */
export default function DayStrip({ days, rows, today, chosen, onChoose }) {
  const { colors } = useTheme();
  return (
    <Inline gap={2} role="group" aria-label="Days" style={styles.strip}>
      {days.map((day, index) => {
        const count = countOn(rows, index);
        const selected = day === chosen;
        const tone = (other) => (selected ? 'onPrimary' : other);
        const ground = {
          backgroundColor: colors[selected ? 'primary' : 'card'],
          borderColor: colors[selected || day === today ? 'primary' : 'card'],
        };
        return (
          <Touchable
            key={day}
            role="checkbox"
            label={`${formatDay(day)}, ${formatCount(count, 'task')}`}
            aria-checked={selected}
            onPress={() => onChoose(selected ? undefined : day)}
            style={[styles.day, ground]}>
            <Text variant="caption" tone={tone('muted')} maxFontSizeMultiplier={1.3}>
              {weekdayOf(day)}
            </Text>
            <Text variant="large" bold tone={tone('text')} maxFontSizeMultiplier={1.3}>
              {dayOfMonth(day)}
            </Text>
            <Text variant="caption" bold={count > 0} tone={tone(count > 0 ? 'primary' : 'muted')} maxFontSizeMultiplier={1.3}>
              {count || '–'}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'stretch' },
  day: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: 4, borderWidth: 2, borderRadius: radii.input },
});
