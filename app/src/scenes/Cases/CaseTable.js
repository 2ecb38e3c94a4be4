// The case list on a desk, one line a case. A mouse needs less room than a thumb, so its rows are lower than other controls.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mdiArrowDown, mdiArrowUp, mdiClockAlertOutline } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import { CASE_SORT_LABELS } from '@teamcase/domain/cases';
import Badge from '../../components/Badge';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UrgentBadge from '../../components/UrgentBadge';
import Icon from '../../icons/Icon';
import { formatAgo, formatDate } from '../../utils/format';
import { FindingCount } from './CaseCard';
import { caseStatusLook, describeTasks, isLate } from './caseStatus';

const ROW_HEIGHT = 34;

const line = (text, tone, bold) => (
  <Text tone={tone} bold={bold} numberOfLines={1} style={styles.shrinking}>
    {text}
  </Text>
);

function dueCell(record, { today }) {
  if (!record.nextDueDate) return null;
  const day = formatDate(record.nextDueDate);
  return isLate(record, today) ? <Badge label={`Overdue: ${day}`} icon={mdiClockAlertOutline} tone="danger" /> : line(day);
}

const titleCell = (record) => (
  <>
    {line(record.title, 'text', true)}
    {record.urgent && <UrgentBadge />}
    <FindingCount count={record.findingCount} />
  </>
);

/** `from` is the narrowest window that has room for the column. */
const COLUMNS = [
  { label: 'Case', sort: 'created', style: { width: 76 }, cell: ({ refCode }) => line(refCode, 'primary', true) },
  { label: 'Title', style: { flex: 5 }, cell: titleCell },
  { label: 'Location', style: { flex: 2.4 }, from: 1100, cell: ({ locationText }) => line(locationText, 'muted') },
  { label: 'Reference', style: { flex: 1.3 }, from: 1400, cell: ({ externalRef }) => line(externalRef, 'muted') },
  { label: 'Status', style: { width: 106 }, cell: ({ status }) => <Badge {...caseStatusLook(status)} /> },
  { label: 'Owner', style: { flex: 1.7 }, cell: (_, { ownerName }) => line(ownerName) },
  { label: 'Tasks', style: { width: 110 }, from: 1240, cell: (record) => line(describeTasks(record), 'muted') },
  { label: 'Next due', sort: 'due', style: { width: 166 }, cell: dueCell },
  { label: 'Updated', sort: 'updated', style: { width: 92 }, cell: ({ updatedAt }) => line(formatAgo(updatedAt), 'muted') },
];

const columnsAt = (width) => COLUMNS.filter(({ from = 0 }) => width >= from);

export function CaseTableHead({ width, sort: chosen, onSort }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderBottomColor: colors.outline }]}>
      {columnsAt(width).map(({ label, sort, style }) => {
        const Cell = sort ? Touchable : View;
        const control = sort && { label: `${label}: sort by ${CASE_SORT_LABELS[sort].toLowerCase()}`, onPress: () => onSort(sort) };
        return (
          <Cell key={label} {...control} style={[styles.cell, styles.low, style]}>
            {line(label, sort === chosen ? 'primary' : 'muted', true)}
            {sort === chosen && <Icon path={sort === 'due' ? mdiArrowUp : mdiArrowDown} size={16} tone="primary" />}
          </Cell>
        );
      })}
    </View>
  );
}

export const CaseRow = memo(function CaseRow({ caseRecord, width, onOpen, ...context }) {
  const { colors } = useTheme();
  return (
    <Touchable heavy onPress={() => onOpen(caseRecord.id)} style={[styles.row, styles.low, { borderBottomColor: colors.line }]}>
      {columnsAt(width).map(({ label, style, cell }) => (
        <View key={label} style={[styles.cell, style]}>
          {cell(caseRecord, context)}
        </View>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8, borderBottomWidth: 1 },
  low: { minHeight: ROW_HEIGHT, minWidth: 0, justifyContent: 'flex-start' },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 0 },
  shrinking: { flexShrink: 1 },
});
