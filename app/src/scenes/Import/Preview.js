import { CASE_STATUS_LABELS } from '@teamcase/domain/cases';
import { formatPlainDate } from '@teamcase/domain/dates';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { formatCount } from '../../utils/format';

export default function Preview({ preview }) {
  const { readyCount, leftOutCount, adjustedCount, firstRows, troubledRows } = preview;
  const unlisted = leftOutCount + adjustedCount - troubledRows.length;
  return (
    <>
      <Stack>
        <Notice tone="primary">{`${formatCount(readyCount, 'row is', 'rows are')} ready. Nobody is notified, and rows that were imported before are not added again.`}</Notice>
        {leftOutCount > 0 && (
          <Notice tone="warning">{`${formatCount(leftOutCount, 'row')} will be left out. You can download them afterwards, with the reasons.`}</Notice>
        )}
      </Stack>
      <Section title="The first rows">
        {firstRows.map((row) => (
          <ReadyRow key={row.number} row={row} />
        ))}
      </Section>
      {troubledRows.length > 0 && (
        <Section title="Rows with problems">
          {troubledRows.map((row) => (
            <TroubledRow key={row.number} row={row} />
          ))}
          {unlisted > 0 && <Text tone="muted">{`And ${formatCount(unlisted, 'more row')}.`}</Text>}
        </Section>
      )}
    </>
  );
}

const Line = ({ parts }) => parts.some(Boolean) && <Text tone="muted">{parts.filter(Boolean).join(' · ')}</Text>;

function ReadyRow({ row }) {
  const dates = { Created: row.createdAt, Closed: row.closedAt, Due: row.dueDate };
  const nameOf = useMemberName();
  return (
    <Card style={{ gap: 4 }}>
      <Text variant="large" bold>
        {row.title}
      </Text>
      <Line parts={[CASE_STATUS_LABELS[row.status], row.urgent && 'Urgent', nameOf(row.ownerMemberId), row.locationText, row.externalRef]} />
      <Line parts={Object.entries(dates).map(([label, date]) => date && `${label} ${formatPlainDate(date)}`)} />
      {!!row.description && <Text numberOfLines={4}>{row.description}</Text>}
    </Card>
  );
}

function TroubledRow({ row: { number, title, problems, notes } }) {
  const isLeftOut = problems.length > 0;
  return (
    <Card style={{ gap: 4 }}>
      <Inline spread>
        <Text bold numberOfLines={1} style={{ flexShrink: 1 }}>
          {title ? `Row ${number}: ${title}` : `Row ${number}`}
        </Text>
        <Badge label={isLeftOut ? 'Left out' : 'Adjusted'} tone={isLeftOut ? 'danger' : 'info'} />
      </Inline>
      <Text>{(isLeftOut ? problems : notes).join(' ')}</Text>
    </Card>
  );
}
