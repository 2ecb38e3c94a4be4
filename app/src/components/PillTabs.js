import { startTransition, useOptimistic } from 'react';
import styled from 'styled-components/native';
import { color, radii } from '../utils/theme';
import { memoControl } from './memoControl';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs for a Screen's header: `options` are `{ value, label, count? }`. With `deferred`, the tab answers the tap and the screen follows. */
export default function PillTabs({ label, options, value, onChange, archived, deferred }) {
  const [marked, mark] = useOptimistic(value);
  const markFirst = (next) =>
    startTransition(() => {
      mark(next);
      onChange(next);
    });
  const choose = deferred ? markFirst : onChange;
  return (
    <Track role="tablist" aria-label={label} $archived={archived}>
      {options.map((option) => (
        <PillTab
          key={option.value}
          label={option.label}
          count={option.count}
          selected={option.value === marked}
          onPress={() => choose(option.value)}
        />
      ))}
    </Track>
  );
}

const PillTab = memoControl(({ label, count, selected, onPress }) => (
  <Tab role="tab" label={label} aria-selected={selected} onPress={onPress}>
    <Thumb $selected={selected}>
      <Text bold tone={selected ? 'onThumb' : 'onBand'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
        {!!count && <Text tone={selected ? 'onThumb' : 'onBandMuted'} maxFontSizeMultiplier={1.4}>{` (${count})`}</Text>}
      </Text>
    </Thumb>
  </Tab>
));

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $archived }) => theme.colors[$archived ? 'archivedBandDeep' : 'bandDeep']};
`;

const Tab = styled(Touchable)`
  flex: 1;
  padding: 4px;
  border-radius: ${radii.pill}px;
`;

const Thumb = styled.View`
  align-items: center;
  justify-content: center;
  min-height: 40px;
  border-radius: ${radii.pill}px;
  background-color: ${(props) => (props.$selected ? color('thumb')(props) : 'transparent')};
`;
