import { StyleSheet, View } from 'react-native';
import { mdiCalendarBlankOutline } from '@mdi/js';
import dayjs from 'dayjs';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

/** Weekday, a large day and the month; the year only when it is not today's. */
export default function DateBlock({ date, today, tone }) {
  if (!date) {
    return (
      <View style={styles.block}>
        <Icon path={mdiCalendarBlankOutline} size={22} tone="outline" />
      </View>
    );
  }
  const day = dayjs(date);
  const small = { variant: 'caption', tone };
  return (
    <View style={styles.block}>
      <Text {...small}>{day.format('ddd')}</Text>
      <Text variant="title" tone={tone} style={styles.day}>
        {day.format('D')}
      </Text>
      <Text {...small}>{day.format('MMM')}</Text>
      {!day.isSame(today, 'year') && <Text {...small}>{day.format('YYYY')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: 40, alignItems: 'center' }, day: { lineHeight: 27 } });
