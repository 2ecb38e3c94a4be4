import { mdiChevronRight } from '@mdi/js';
import dayjs from 'dayjs';
import styled from 'styled-components/native';
import { describeRun } from '@teamcase/domain/activity';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { radii } from '../../utils/theme';

// The other phrases say it all, and the case's own log has every change.
const SHOWS_OUTCOME = ['status_changed', 'checklist_answered'];

/** What happened in one case on one day. */
export default function FeedCase({ caseRecord: { refCode, title }, runs, onOpen }) {
  const nameOf = useMemberName();
  return (
    <Card style={{ paddingTop: 2, gap: 0 }}>
      <Heading heavy role="link" label={`${refCode} ${title}`} onPress={onOpen}>
        <Text variant="large" bold numberOfLines={2} style={{ flex: 1 }}>
          <Text variant="large" tone="muted">
            {refCode}
          </Text>{' '}
          {title}
        </Text>
        <Icon path={mdiChevronRight} tone="muted" />
      </Heading>
      <Stack role="list" gap={8}>
        {runs.map((run) => (
          <Line key={run[0].id} run={run} nameOf={nameOf} />
        ))}
      </Stack>
    </Card>
  );
}

function Line({ run, nameOf }) {
  const { actor, phrase, changes } = describeRun(run, nameOf);
  const outcome = SHOWS_OUTCOME.includes(run[0].type) && changes[0]?.to;
  return (
    <Inline role="listitem" gap={12} style={{ alignItems: 'flex-start' }}>
      <Text tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {dayjs(run[0].at).format('HH:mm')}
      </Text>
      <Text numberOfLines={4} style={{ flex: 1 }}>
        <Text bold>{actor}</Text> {phrase}
        {!!outcome && <Text tone="muted">{` · ${outcome}`}</Text>}
      </Text>
    </Inline>
  );
}

const Heading = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  margin: 0 -8px;
  padding: 6px 2px 6px 8px;
  border-radius: ${radii.input}px;
`;
