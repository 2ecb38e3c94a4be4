import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { shiftDate } from '@teamcase/domain/recurrence';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import { formatDate } from '../../utils/format';

/** `onChange` gets the Monday of another week, or nothing for this one. */
export default function WeekSwitch({ days, today, onChange }) {
  const step = (weeks) => () => onChange(shiftDate(days[0], weeks, 'week'));
  return (
    <Inline gap={0} style={{ marginLeft: -12 }}>
      <IconButton icon={mdiChevronLeft} label="Previous week" onPress={step(-1)} />
      <IconButton icon={mdiChevronRight} label="Next week" onPress={step(1)} />
      <Text role="heading" aria-level={2} variant="large" bold style={{ flexShrink: 1 }}>
        {`${formatDate(days[0])} – ${formatDate(days[6])}`}
      </Text>
      {!days.includes(today) && <Button kind="text" compact label="This week" onPress={() => onChange()} />}
    </Inline>
  );
}
