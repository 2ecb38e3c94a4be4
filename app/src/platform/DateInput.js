import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { toPlainDate } from '@teamcase/domain/dates';
import dayjs from 'dayjs';

// iOS shows a calendar in the form, and reports a date while its month or year is still being chosen. Android shows a dialog.
const isInline = Platform.OS === 'ios';

/** Takes and gives a plain YYYY-MM-DD. The picker's Date is read in the zone that it was made in, so the day never shifts. */
export default function DateInput({ label, value, onChange, disabled, textStyle, dark }) {
  const [picking, setPicking] = useState(false);
  const shown = value ? dayjs(value).format('ddd D MMM YYYY') : 'No date';

  // Android's dialog jumps back to `value` whenever one of its props changes, so a redraw must change none.
  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => {
    latestOnChange.current = onChange;
  });
  const close = useCallback(() => setPicking(false), []);
  const pick = useCallback((_event, date) => {
    setPicking(isInline);
    latestOnChange.current(toPlainDate(date));
  }, []);
  const noon = dayjs(value || toPlainDate()).hour(12);

  return (
    <View style={{ flex: 1 }}>
      <Pressable role="button" aria-label={`${label}: ${shown}`} aria-expanded={picking} disabled={disabled} onPress={() => setPicking(!picking)}>
        {({ pressed }) => <Text style={[textStyle, { padding: 14, opacity: pressed ? 0.5 : 1 }]}>{shown}</Text>}
      </Pressable>
      {picking && (
        <DateTimePicker
          mode="date"
          display={isInline ? 'inline' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          value={noon.toDate()}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
    </View>
  );
}
