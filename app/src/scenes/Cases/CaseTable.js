// The case list on a desk, one line a case. A mouse needs less room than a thumb, so its rows are lower than other controls.
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
const ROUGH_WIDTHS = { letter: 8.5, badge: 90, heading: 76 };
const CAPITALS = 1.2;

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

const textWidth = (text, mostLetters) => Math.min(text?.length ?? 0, mostLetters) * ROUGH_WIDTHS.letter;
const titleWidth = ({ title, urgent, findingCount }) => textWidth(title, 32) + (urgent || findingCount ? ROUGH_WIDTHS.badge : 0);

/** `needs` is the width that a case asks for, and `elastic` columns share what is left. `from` is the narrowest window that has room for one. */
const COLUMNS = [
  { label: 'Case', sort: 'created', needs: () => 76, cell: ({ refCode }) => line(refCode, 'primary', true) },
  { label: 'Title', elastic: true, needs: titleWidth, cell: titleCell },
  {
    label: 'Location',
    elastic: true,
    needs: ({ locationText }) => textWidth(locationText, 40),
    from: 1100,
    cell: ({ locationText }) => line(locationText, 'muted'),
  },
  {
    label: 'Reference',
    needs: ({ externalRef }) => textWidth(externalRef, 12) * CAPITALS,
    from: 1400,
    cell: ({ externalRef }) => line(externalRef, 'muted'),
  },
  { label: 'Status', needs: () => 106, cell: ({ status }) => <Badge {...caseStatusLook(status)} /> },
  { label: 'Owner', needs: (_, { ownerName }) => textWidth(ownerName, 14), cell: (_, { ownerName }) => line(ownerName) },
  { label: 'Tasks', needs: () => 110, from: 1240, cell: (record) => line(describeTasks(record), 'muted') },
  { label: 'Next due', sort: 'due', needs: (record, { today }) => (isLate(record, today) ? 166 : 92), cell: dueCell },
  { label: 'Updated', sort: 'updated', needs: () => 92, cell: ({ updatedAt }) => line(formatAgo(updatedAt), 'muted') },
];

/** The columns that fit the window, each as wide as these cases need. */
export function useColumns(cases = [], nameOf, today) {
  const { width } = useWindowDimensions();
  // As text, so that rows are drawn again only when a width changes.
  const widths = useMemo(() => {
    const contexts = cases.map(({ ownerMemberId }) => ({ ownerName: nameOf(ownerMemberId), today }));
    return JSON.stringify(COLUMNS.map(({ needs }) => Math.max(ROUGH_WIDTHS.heading, ...cases.map((record, at) => needs(record, contexts[at])))));
  }, [cases, nameOf, today]);
  return useMemo(() => {
    const sized = JSON.parse(widths).map((needed, at) => ({ ...COLUMNS[at], style: COLUMNS[at].elastic ? { flex: needed } : { width: needed } }));
    return sized.filter(({ from = 0 }) => width >= from);
  }, [widths, width]);
}

export function CaseTableHead({ columns, sort: chosen, onSort }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderBottomColor: colors.outline }]}>
      {columns.map(({ label, sort, style }) => {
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

export const CaseRow = memo(function CaseRow({ caseRecord, columns, onOpen, ...context }) {
  const { colors } = useTheme();
  return (
    <Touchable heavy onPress={() => onOpen(caseRecord.id)} style={[styles.row, styles.low, { borderBottomColor: colors.line }]}>
      {columns.map(({ label, style, cell }) => (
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
