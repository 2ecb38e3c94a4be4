import { View } from 'react-native';
import dayjs from 'dayjs';
import { useTheme } from 'styled-components/native';
import { chartOf } from '@teamcase/domain/overview';
import { Inline, Stack } from '../../components/Layout';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { formatDate, formatNumber } from '../../utils/format';

const HEIGHT = 140;
// They differ in lightness and in their place within a pair, not in hue alone.
const SERIES = [
  { name: 'opened', label: 'Opened', color: 'amber' },
  { name: 'closed', label: 'Closed', color: 'primary' },
];

/** Cases opened and closed, as pairs of bars. */
export default function CaseChart({ days }) {
  const { colors } = useTheme();
  const { unit, bars } = chartOf(days);
  const most = Math.max(...bars.flatMap(({ opened, closed }) => [opened, closed]));
  if (most === 0) return null;
  const nameOf = ({ date }) => (unit === 'month' ? dayjs(date).format('MMM YYYY') : formatDate(date));
  const spoken = bars.filter(({ opened, closed }) => opened + closed > 0).map((bar) => `${nameOf(bar)}: ${bar.opened} opened, ${bar.closed} closed`);
  const marks = bars.length <= 7 ? bars : [bars[0], bars.at(-1)];

  return (
    <Section title={`Cases by ${unit}`}>
      <Stack gap={4} accessible role="img" aria-label={spoken.join('. ')}>
        <Inline gap={12}>
          <Text variant="caption" tone="muted" style={{ flex: 1 }}>
            {formatNumber(most)}
          </Text>
          {SERIES.map(({ label, color }) => (
            <Inline key={label} gap={4}>
              <View style={{ width: 10, height: 10, borderRadius: 2, backgroundColor: colors[color] }} />
              <Text variant="caption">{label}</Text>
            </Inline>
          ))}
        </Inline>
        <View style={[plot, { borderColor: colors.line }]}>
          {bars.map((bar) => (
            <View key={bar.date} style={pair}>
              {SERIES.map(({ name, color }) => (
                <View key={name} style={[column, { height: Math.ceil((bar[name] / most) * (HEIGHT - 2)), backgroundColor: colors[color] }]} />
              ))}
            </View>
          ))}
        </View>
        <Inline spread gap={0}>
          {marks.map((bar) => (
            <Text key={bar.date} variant="caption" tone="muted" center style={marks === bars && { flex: 1 }}>
              {nameOf(bar)}
            </Text>
          ))}
        </Inline>
      </Stack>
    </Section>
  );
}

const plot = { flexDirection: 'row', height: HEIGHT, borderTopWidth: 1, borderBottomWidth: 1 };
const pair = { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' };
const column = { width: '40%', maxWidth: 22, borderTopLeftRadius: 2, borderTopRightRadius: 2 };
