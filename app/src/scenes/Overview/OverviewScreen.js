import { plainDate } from '@teamcase/domain/fields';
import { periodAround, rangeSchema } from '@teamcase/domain/overview';
import Card from '../../components/Card';
import { Inline } from '../../components/Layout';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useOverview } from '../../queries/overview';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import CaseChart from './CaseChart';
import PeopleTable from './PeopleTable';
import PeriodPicker from './PeriodPicker';
import { useFigures } from './useFigures';

const UNITS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'range', label: 'Range' },
];

function periodIn({ unit: given, from, to } = {}, today) {
  const unit = UNITS.some(({ value }) => value === given) ? given : 'month';
  return { unit, range: unit === 'range' ? { from, to } : periodAround(unit, plainDate('From').safeParse(from).data ?? today) };
}

/** The team's figures for a week, a month or a range. The route keeps the period. */
export default function OverviewScreen({ navigation, route }) {
  const today = useToday();
  const { unit, range } = periodIn(route.params, today);
  const isWhole = !!range.from && !!range.to;
  const error = isWhole ? rangeSchema.safeParse(range).error?.issues[0].message : 'Choose the first and the last day.';
  const query = useOverview(range, !error);

  function changeUnit(next) {
    const isPresent = !!error || (range.from <= today && today <= range.to);
    navigation.setParams({ unit: next, ...(next === 'range' ? range : periodAround(next, isPresent ? today : range.from)) });
  }

  return (
    <Screen title="Overview" onBack={useGoBack()} header={<PillTabs label="Period" options={UNITS} value={unit} onChange={changeUnit} />}>
      <ScrollBody>
        <PeriodPicker unit={unit} range={range} error={error} onChange={(next) => navigation.setParams({ unit, ...next })} />
        {!error && <QueryState query={query}>{query.data && <Figures overview={query.data} />}</QueryState>}
      </ScrollBody>
    </Screen>
  );
}

function Figures({ overview }) {
  const { total, days, people } = overview;
  const figures = useFigures(overview);
  return (
    <>
      <Inline wrap gap={10} style={{ alignItems: 'stretch' }}>
        {figures.map(({ label, ofCases, valueOf, toneOf, open }) => (
          <Card
            key={label}
            heavy
            label={`${valueOf(total)} ${label}`}
            onPress={() => open(total)}
            style={[tile, { flexBasis: ofCases ? '30%' : '45%' }]}>
            <Text variant="title" tone={toneOf?.(total)}>
              {valueOf(total)}
            </Text>
            <Text tone="muted">{label}</Text>
          </Card>
        ))}
      </Inline>
      <CaseChart days={days} />
      <PeopleTable people={people} figures={figures} />
    </>
  );
}

const tile = { flexGrow: 1, gap: 0, padding: 12, justifyContent: 'flex-start' };
