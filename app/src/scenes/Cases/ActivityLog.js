import { memo } from 'react';
import { describeActivity } from '@teamcase/domain/activity';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useCaseActivity } from '../../queries/cases';
import { useMemberName } from '../../queries/members';
import { formatDateTime } from '../../utils/format';

const LONGEST_VALUE = 160;
// Its words line up with those of the entries.
const underEntries = { alignSelf: 'flex-start', marginLeft: 30 };

/** A long text from a little before where it starts to differ, so that a small edit to it can be seen. */
function excerpt(text, other) {
  if (text.length <= LONGEST_VALUE) return text;
  let shared = 0;
  while (shared < text.length && text[shared] === other[shared]) shared += 1;
  const start = Math.max(0, shared - LONGEST_VALUE / 4);
  const end = start + LONGEST_VALUE;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

export default function ActivityLog({ caseId }) {
  const query = useCaseActivity(caseId);
  const nameOf = useMemberName();
  return (
    <Section title="Activity">
      <QueryState query={query}>
        <Stack role="list" aria-label="Activity" gap={16} style={{ paddingTop: 4 }}>
          {query.data?.map((entry) => (
            <Entry key={entry.id} entry={entry} nameOf={nameOf} />
          ))}
        </Stack>
        {query.hasNextPage && (
          <Button
            kind="text"
            compact
            label="Show older activity"
            style={underEntries}
            loading={query.isFetchingNextPage}
            disabled={query.isPaused}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </QueryState>
    </Section>
  );
}

const Entry = memo(function Entry({ entry, nameOf }) {
  const { actor, phrase, changes } = describeActivity(entry, nameOf);
  return (
    <Inline role="listitem" gap={12} style={{ alignItems: 'flex-start' }}>
      <Avatar name={actor} size={32} />
      <Stack grow gap={2}>
        <Text>
          <Text bold>{actor}</Text> {phrase}
        </Text>
        {changes.map(({ label, from, to }) => (
          <Text key={label} tone="muted">
            {label}: {excerpt(from, to)} → <Text>{excerpt(to, from)}</Text>
          </Text>
        ))}
        <Text variant="caption" tone="muted">
          {formatDateTime(entry.at)}
        </Text>
      </Stack>
    </Inline>
  );
});
