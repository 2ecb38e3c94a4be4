import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { periodAround } from '@teamcase/domain/overview';
import DateField from '../../components/DateField';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import { formatPeriod } from './wording';

/** Steps through weeks or months, or takes the two ends of a range. */
export default function PeriodPicker({ unit, range, error, onChange }) {
  if (unit === 'range') {
    return (
      <Inline wrap gap={10} style={{ alignItems: 'flex-start' }}>
        <Stack style={end}>
          <DateField label="From" value={range.from || null} onChange={(from) => onChange({ ...range, from: from ?? '' })} />
        </Stack>
        <Stack style={end}>
          <DateField label="To" value={range.to || null} error={error} onChange={(to) => onChange({ ...range, to: to ?? '' })} />
        </Stack>
      </Inline>
    );
  }
  const step = (steps) => () => onChange(periodAround(unit, range.from, steps));
  return (
    <Inline spread style={{ marginVertical: -8 }}>
      <IconButton icon={mdiChevronLeft} label={`Previous ${unit}`} onPress={step(-1)} />
      <Text role="heading" aria-level={2} variant="heading" center style={{ flexShrink: 1 }}>
        {formatPeriod(unit, range)}
      </Text>
      <IconButton icon={mdiChevronRight} label={`Next ${unit}`} onPress={step(1)} />
    </Inline>
  );
}

const end = { flexGrow: 1, flexBasis: 220 };
