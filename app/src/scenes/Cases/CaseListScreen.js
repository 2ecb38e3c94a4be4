import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { mdiBriefcasePlusOutline, mdiCloudOffOutline, mdiMagnify } from '@mdi/js';
import FloatingButton from '../../components/FloatingButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { EmptyState } from '../../components/States';
import { useCaseList } from '../../queries/cases';
import { useMemberName } from '../../queries/members';
import { useMember } from '../../queries/session';
import { useToday } from '../../utils/useToday';
import ExportButton from '../Sharing/ExportButton';
import CaseCard from './CaseCard';
import CaseFilters from './CaseFilters';

const LONGEST_SEARCH = 200;

export default function CaseListScreen({ navigation, selectedCaseId }) {
  const { organisation } = useMember();
  const nameOf = useMemberName();
  const today = useToday();
  const list = useRef(null);
  const [chosen, setChosen] = useState({ status: undefined, mine: false, q: '', sort: 'updated' });
  // A chip answers the tap at once, and the cards follow.
  const filters = useDeferredValue(chosen);
  const { query, totals, offline } = useCaseList(filters);

  const change = (changes) => setChosen((previous) => ({ ...previous, ...changes }));
  const search = (q) => q !== chosen.q && change({ q });
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && list.current?.scrollToOffset({ offset: 0, animated: true })),
    [navigation]
  );

  const open = useCallback((caseId) => navigation.navigate('CaseDetail', { caseId }), [navigation]);
  const showDue = filters.sort === 'due';
  const renderCase = useCallback(
    ({ item }) => (
      <CaseCard
        caseRecord={item}
        ownerName={nameOf(item.ownerMemberId)}
        today={today}
        showDue={showDue}
        selected={item.id === selectedCaseId}
        onOpen={open}
      />
    ),
    [nameOf, today, showDue, selectedCaseId, open]
  );

  const actions = <ExportButton kind="cases" filters={filters} />;
  return (
    <Screen
      title="Cases"
      subtitle={organisation.name}
      actions={actions}
      header={<SearchField label="Search cases" maxLength={LONGEST_SEARCH} onSearch={search} />}>
      <PagedList
        ref={list}
        query={query}
        renderItem={renderCase}
        header={<CaseFilters filters={chosen} totals={totals} onChange={change} />}
        empty={offline ? noSavedCases : <NoCases filters={filters} archivedCount={totals?.counts.archived} onChange={change} />}
      />
      <FloatingButton label="New case" onPress={() => navigation.navigate('CaseEditor')} />
    </Screen>
  );
}

const noSavedCases = <EmptyState icon={mdiCloudOffOutline} title="No saved cases match" message="Others may appear when you have a connection." />;

function NoCases({ filters: { status, mine, q }, archivedCount, onChange }) {
  if (!status && !mine && !q && !archivedCount) {
    return (
      <EmptyState
        icon={mdiBriefcasePlusOutline}
        title="No cases yet — create your first case."
        message="A case holds one job: its tasks, photos, files and notes."
      />
    );
  }
  const showAll = (status || mine) && { label: 'Clear filters', onPress: () => onChange({ status: undefined, mine: false }) };
  const showArchived = !status && archivedCount > 0 && { label: 'Show archived cases', onPress: () => onChange({ status: 'archived' }) };
  return (
    <EmptyState
      icon={mdiMagnify}
      title={q ? `No cases match “${q}”` : 'No cases here'}
      message={q ? 'Try fewer words, or a reference such as C-0042.' : 'Choose another filter to see more.'}
      action={showArchived || showAll}
    />
  );
}
