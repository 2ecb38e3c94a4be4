import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { mdiBriefcasePlusOutline, mdiCloudOffOutline, mdiMagnify, mdiPlus, mdiTable, mdiViewSplitVertical } from '@mdi/js';
import Button from '../../components/Button';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import { Column } from '../../components/Layout';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { EmptyState } from '../../components/States';
import { useDesk } from '../../navigation/useDesk';
import { useCaseList } from '../../queries/cases';
import { useMemberName } from '../../queries/members';
import { useMember } from '../../queries/session';
import { useStore } from '../../queries/useStore';
import { useToday } from '../../utils/useToday';
import ExportButton from '../Sharing/ExportButton';
import CaseCard from './CaseCard';
import CaseFilters from './CaseFilters';
import { CaseRow, CaseTableHead, useColumns } from './CaseTable';
import { describeFilters } from './filterLabels';
import { useCaseView } from './useCaseView';

const LONGEST_SEARCH = 200;

// A chip answers the tap at once, and the rest of the screen follows.
export default function CaseListScreen(props) {
  return <CaseList {...props} shown={useDeferredValue(useStore(useCaseView()))} />;
}

const CaseList = memo(function CaseList({ navigation, selectedCaseId, table, shown: { filters: chosen, q, searchesCleared } }) {
  const { organisation } = useMember();
  const nameOf = useMemberName();
  const today = useToday();
  const list = useRef(null);
  const desk = useDesk();
  const view = useCaseView();
  // Overdue goes by this device's day, as on the cards.
  const filters = useMemo(() => ({ ...chosen, q, today: chosen.overdue ? today : undefined }), [chosen, q, today]);
  const { query, totals, offline } = useCaseList(filters);
  const columns = useColumns(table ? query.data : undefined, nameOf, today);

  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && list.current?.scrollToOffset({ offset: 0, animated: true })),
    [navigation]
  );

  const open = useCallback((caseId) => navigation.navigate('CaseDetail', { caseId }), [navigation]);
  const showDue = filters.sort === 'due';
  const renderCase = useCallback(
    ({ item }) => {
      const common = { caseRecord: item, ownerName: nameOf(item.ownerMemberId), today, onOpen: open };
      return table ? <CaseRow {...common} columns={columns} /> : <CaseCard {...common} showDue={showDue} selected={item.id === selectedCaseId} />;
    },
    [nameOf, today, showDue, selectedCaseId, open, table, columns]
  );

  const newCase = { label: 'New case', onPress: () => navigation.navigate('CaseEditor') };
  const otherView = table ? { icon: mdiViewSplitVertical, label: 'Show as cards' } : { icon: mdiTable, label: 'Show as a table' };
  const actions = (
    <>
      {desk && <IconButton {...otherView} tone="onBand" onPress={() => view.setTable(!table)} />}
      <ExportButton kind="cases" filters={filters} />
      {table && <Button {...newCase} kind="band" compact icon={mdiPlus} />}
    </>
  );
  const search = <SearchField key={searchesCleared} label="Search cases" maxLength={LONGEST_SEARCH} initialText={q} onSearch={view.search} />;
  const chips = <CaseFilters view={view} totals={totals} wide={table} />;
  return (
    <Screen title="Cases" subtitle={organisation.name} wide={table} actions={actions} header={search}>
      {table && (
        <Column wide style={{ paddingTop: 12, gap: 6 }}>
          {chips}
          <CaseTableHead columns={columns} sort={chosen.sort} onSort={(sort) => view.change({ sort })} />
        </Column>
      )}
      <PagedList
        ref={list}
        query={query}
        renderItem={renderCase}
        {...(table ? { wide: true, ListHeaderComponent: null } : { header: chips })}
        empty={offline ? noSavedCases : <NoCases view={view} filters={filters} archivedCount={totals?.counts.archived} />}
      />
      {!table && <FloatingButton {...newCase} />}
    </Screen>
  );
});

const noSavedCases = <EmptyState icon={mdiCloudOffOutline} title="No saved cases match" message="Others may appear when you have a connection." />;

function NoCases({ view, filters, archivedCount }) {
  const { status, mine, q } = filters;
  const others = describeFilters(filters, () => '').map(({ off }) => off);
  const isFiltered = !!status || mine || others.length > 0;
  if (!isFiltered && !q && !archivedCount) {
    return (
      <EmptyState
        icon={mdiBriefcasePlusOutline}
        title="No cases yet — create your first case."
        message="A case holds one job: its tasks, photos, files and notes."
      />
    );
  }
  const showAll = isFiltered && { label: 'Clear filters', onPress: () => view.change(Object.assign({ status: undefined, mine: false }, ...others)) };
  const showArchived = !status && archivedCount > 0 && { label: 'Show archived cases', onPress: () => view.change({ status: 'archived' }) };
  return (
    <EmptyState
      icon={mdiMagnify}
      title={q ? `No cases match “${q}”` : 'No cases here'}
      message={q ? 'Try fewer words, or a reference such as C-0042.' : 'Choose another filter to see more.'}
      action={showArchived || showAll}
    />
  );
}
