import { memo, useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { mdiCheckAll, mdiClipboardTextOutline, mdiDotsVertical } from '@mdi/js';
import { caseErrors, isArchived } from '@teamcase/domain/cases';
import { findingOf, isAnswered, progressOf } from '@teamcase/domain/checklists';
import { can } from '@teamcase/domain/permissions';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import List from '../../components/List';
import Notice from '../../components/Notice';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { EmptyState, ErrorState, QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useCase } from '../../queries/cases';
import { useChecklist } from '../../queries/checklists';
import { useMember } from '../../queries/session';
import { useGoBack } from '../../utils/useGoBack';
import ChecklistOptions from './ChecklistOptions';
import FindingTaskSheet from './FindingTaskSheet';
import ItemCard, { CaseContext } from './ItemCard';
import SaveBar from './SaveBar';
import { isTroubled, useAnswers } from './useAnswers';

const FILTERS = {
  all: { matches: () => true },
  todo: { matches: (item, answer) => !isAnswered(item) || isTroubled(answer), empty: 'Everything is answered' },
  // Reached from the save bar, and shown under the To do tab.
  troubled: { matches: (item, answer) => isTroubled(answer), tab: 'todo' },
  findings: { matches: findingOf, empty: 'Nothing failed or is out of range' },
};

const idsUnder = (name, items, unsaved) => [...items.keys()].filter((id) => FILTERS[name].matches(items.get(id), unsaved[id]));

export default function ChecklistScreen({ navigation, route }) {
  const { caseId, taskFor } = route.params;
  const caseQuery = useCase(caseId);
  const query = useChecklist(caseId);
  const goBack = useGoBack('CaseDetail', { caseId });
  const gone = query.error?.status === 404;
  if (caseQuery.data && query.data && !gone) {
    return (
      <Checklist key={query.data.id} caseRecord={caseQuery.data} checklist={query.data} taskFor={taskFor} navigation={navigation} onBack={goBack} />
    );
  }
  return (
    <Screen title="Checklist" onBack={goBack}>
      {gone ? (
        <ErrorState error={query.error} />
      ) : (
        <QueryState query={caseQuery.data ? query : caseQuery}>
          <EmptyState icon={mdiClipboardTextOutline} title="This case has no checklist" message="Add one from the case's Info tab." />
        </QueryState>
      )}
    </Screen>
  );
}

// Two components, so that the second is not drawn again until the answers have caught up.
function Checklist(props) {
  return <AnsweredChecklist {...props} {...useAnswers(props.caseRecord, props.checklist)} />;
}

const AnsweredChecklist = memo(function AnsweredChecklist({ caseRecord, checklist, taskFor, navigation, onBack, ...answers }) {
  const member = useMember();
  const { sheet, unsaved, items, latestItems, queuedPhotos } = answers;
  const [showingOptions, setShowingOptions] = useState(false);
  // A filter keeps the items that matched when it was chosen, so that none slips away from under a thumb.
  const [chosen, setChosen] = useState({ name: 'all' });
  // The tab answers the tap, and its items follow.
  const filter = useDeferredValue(chosen);
  const chooseFilter = (name) => {
    sheet.finishTyping();
    setChosen({ name, ids: new Set(idsUnder(name, latestItems(), sheet.unsaved())) });
  };
  useEffect(() => sheet.finishTyping, [sheet]);

  const rows = useMemo(
    () =>
      checklist.sections.flatMap((section, index) => {
        const shown = section.items.filter(({ id }) => filter.ids?.has(id) ?? true);
        if (shown.length === 0) return [];
        const answered = section.items.filter(({ id }) => isAnswered(items.get(id))).length;
        const heading = { id: `section ${index}`, title: section.title, count: `${answered} of ${section.items.length}` };
        return [heading, ...shown.map((saved) => ({ id: saved.id, saved, queuedPhotos: queuedPhotos[saved.id] }))];
      }),
    [checklist, filter, items, queuedPhotos]
  );

  const archived = isArchived(caseRecord);
  const readOnly = !can(member, 'editCase', caseRecord);
  const createTask = useCallback((itemId) => navigation.setParams({ taskFor: itemId }), [navigation]);
  const renderRow = ({ item: row, index }) =>
    row.saved ? (
      <ItemCard saved={row.saved} queuedPhotos={row.queuedPhotos} sheet={sheet} readOnly={readOnly} onCreateTask={createTask} />
    ) : (
      <SectionHeading {...row} first={index === 0} />
    );

  const progress = progressOf([...items.values()]);
  const tabs = [
    { value: 'all', label: 'All' },
    { value: 'todo', label: 'To do', count: idsUnder('todo', items, unsaved).length },
    { value: 'findings', label: 'Findings', count: progress.findings },
  ];
  const actions = !readOnly && <IconButton icon={mdiDotsVertical} label="Checklist options" tone="onBand" onPress={() => setShowingOptions(true)} />;
  const whyReadOnly = archived ? caseErrors.caseArchived().message : "Only the case's owner, people with a task in it and admins can answer.";

  return (
    <Screen
      title={checklist.name}
      subtitle={`${caseRecord.refCode} ${caseRecord.title}`}
      archived={archived}
      onBack={onBack}
      actions={actions}
      header={<PillTabs label="Items" options={tabs} value={FILTERS[chosen.name].tab ?? chosen.name} archived={archived} onChange={chooseFilter} />}
      footer={<SaveBar progress={progress} unsaved={unsaved} onSave={sheet.saveAll} onReview={() => chooseFilter('troubled')} />}>
      <CaseContext value={caseRecord}>
        <List
          key={filter.name}
          data={rows}
          renderItem={renderRow}
          getItemType={rowType}
          keyboardDismissMode="on-drag"
          header={readOnly && <Notice>{whyReadOnly}</Notice>}
          empty={<EmptyState icon={mdiCheckAll} title={FILTERS[filter.name].empty} />}
        />
      </CaseContext>
      {showingOptions && (
        <ChecklistOptions
          caseRecord={caseRecord}
          checklist={checklist}
          removable={progress.answered === 0}
          onRemoved={onBack}
          onClose={() => setShowingOptions(false)}
        />
      )}
      {items.has(taskFor) && (
        <FindingTaskSheet key={taskFor} caseRecord={caseRecord} item={latestItems().get(taskFor)} onClose={() => createTask(undefined)} />
      )}
    </Screen>
  );
});

const rowType = (row) => row.saved?.type ?? 'heading';

function SectionHeading({ title, count, first }) {
  return (
    <Inline spread style={{ paddingTop: first ? 0 : 14 }}>
      <Text role="heading" aria-level={2} variant="heading" style={{ flexShrink: 1 }}>
        {title}
      </Text>
      <Text tone="muted">{count}</Text>
    </Inline>
  );
}
