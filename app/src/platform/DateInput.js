import { useState } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';

/** Takes and gives a plain YYYY-MM-DD. The picker's Date is read in the zone that it was made in, so the day never shifts. */
export default function DateInput({ label, value, onChange, disabled, textStyle, dark }) {
  const [picking, setPicking] = useState(false);
  const shown = value ? dayjs(value).format('ddd D MMM YYYY') : 'No date';
  const pick = (_event, date) => {
    setPicking(false);
    onChange(dayjs(date).format('YYYY-MM-DD'));
  };
  return (
    <View style={{ flex: 1 }}>
      <Pressable role="button" aria-label={`${label}: ${shown}`} disabled={disabled} onPress={() => setPicking(!picking)}>
        {({ pressed }) => <Text style={[textStyle, { padding: 14, opacity: pressed ? 0.5 : 1 }]}>{shown}</Text>}
      </Pressable>
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          value={dayjs(value ?? undefined)
            .hour(12)
            .toDate()}
          onValueChange={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}
