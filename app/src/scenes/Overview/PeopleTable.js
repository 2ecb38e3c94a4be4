import { useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Section from '../../components/Section';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useMemberName } from '../../queries/members';
import { sizes } from '../../utils/theme';

/** A row for each person with work in the period. On a phone the name takes a line of its own. */
export default function PeopleTable({ people, figures }) {
  const nameOf = useMemberName();
  const isWide = useWindowDimensions().width >= sizes.dialogFrom;
  if (people.length === 0) return null;
  const rows = people
    .map((counts) => ({ counts, name: counts.memberId ? nameOf(counts.memberId) : 'Unassigned' }))
    .sort((a, b) => !a.counts.memberId - !b.counts.memberId || a.name.localeCompare(b.name));
  const line = isWide && { flexDirection: 'row', alignItems: 'center' };

  return (
    <Section title="By person">
      <Inline gap={0} aria-hidden style={{ paddingHorizontal: 10, marginBottom: -4, alignItems: 'flex-end' }}>
        {isWide && <Stack style={{ width: NAME_WIDTH }} />}
        {figures.map(({ short }) => (
          <Text key={short} variant="caption" tone="muted" center style={{ flex: 1 }}>
            {short}
          </Text>
        ))}
      </Inline>
      {rows.map(({ counts, name }) => (
        <Card key={counts.memberId} style={[{ gap: 0, paddingVertical: 0, paddingHorizontal: 8 }, line]}>
          <Text bold numberOfLines={1} style={[{ paddingLeft: 6 }, isWide ? { width: NAME_WIDTH } : { paddingTop: 10 }]}>
            {name}
          </Text>
          <Inline gap={0} grow={isWide}>
            {figures.map((figure) => (
              <Cell key={figure.label} figure={figure} counts={counts} name={name} />
            ))}
          </Inline>
        </Card>
      ))}
    </Section>
  );
}

function Cell({ figure: { label, ofCases, valueOf, toneOf, open }, counts, name }) {
  // Every case has an owner.
  if (ofCases && !counts.memberId) return <Stack grow />;
  return (
    <Touchable heavy label={`${name}, ${label}: ${valueOf(counts)}`} onPress={() => open(counts)} style={{ flex: 1, borderRadius: 12 }}>
      <Text center tone={toneOf?.(counts)}>
        {valueOf(counts)}
      </Text>
    </Touchable>
  );
}

const NAME_WIDTH = 200;
