import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { mdiCheckAll, mdiClipboardTextOutline, mdiDotsVertical, mdiLockOutline } from '@mdi/js';
import { caseErrors, isArchived } from '@teamcase/domain/cases';
import { findingOf, isAnswered, isTouched, progressOf } from '@teamcase/domain/checklists';
import { can } from '@teamcase/domain/permissions';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import List from '../../components/List';
import Notice from '../../components/Notice';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { EmptyState, ErrorState, QueryState } from '../../components/States';
import Text from '../../components/Text';
import { remarkKey } from '../../queries/answers';
import { useCase } from '../../queries/cases';
import { useChecklist } from '../../queries/checklists';
import { useMember } from '../../queries/session';
import { useGoBack } from '../../utils/useGoBack';
import { showUnsent } from '../Unsent/showUnsent';
import SignOffSection from '../SignOff/SignOffSection';
import { useSignOff } from '../SignOff/useSignOff';
import ChecklistOptions from './ChecklistOptions';
import FindingTaskSheet from './FindingTaskSheet';
import ItemCard, { CaseContext } from './ItemCard';
import SaveBar from './SaveBar';
import { isTroubled } from './useAnswers';
import { useAttachments } from './useAttachments';

const FILTERS = {
  all: { matches: () => true },
  todo: { matches: (item, troubled) => !isAnswered(item) || troubled, empty: 'Everything is answered' },
  // Reached from the save bar, and shown under the To do tab.
  troubled: { matches: (item, troubled) => troubled, tab: 'todo' },
  findings: { matches: findingOf, empty: 'No findings' },
};

const idsUnder = (name, items, unsaved) =>
  [...items.keys()].filter((id) => FILTERS[name].matches(items.get(id), isTroubled(unsaved[id]) || isTroubled(unsaved[remarkKey(id)])));

export default function ChecklistScreen({ navigation, route }) {
  const { caseId, taskFor, itemId } = route.params;
  const caseQuery = useCase(caseId);
  const query = useChecklist(caseId);
  const goBack = useGoBack('CaseDetail', { caseId });
  const gone = query.error?.status === 404;
  if (caseQuery.data && query.data && !gone) {
    return (
      <Checklist
        key={query.data.id}
        caseRecord={caseQuery.data}
        checklist={query.data}
        taskFor={taskFor}
        itemId={itemId}
        navigation={navigation}
        onBack={goBack}
      />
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
  const { answers, signatures, statement, isChecklistSigned } = useSignOff(props.caseRecord);
  return <AnsweredChecklist {...props} {...answers} signatures={signatures} statement={statement} signed={isChecklistSigned} />;
}

const AnsweredChecklist = memo(function AnsweredChecklist({ caseRecord, checklist, taskFor, itemId, navigation, onBack, ...answers }) {
  const member = useMember();
  const { sheet, unsaved, items, latestItems, queuedPhotos, signatures, statement, signed } = answers;
  const { withFiles, withOpenTask } = useAttachments(caseRecord.id);
  const [correcting, setCorrecting] = useState(false);
  const [showingOptions, setShowingOptions] = useState(false);
  // A filter keeps the items that matched when it was chosen, so that none slips away from under a thumb.
  const [filter, setFilter] = useState({ name: 'all' });
  const chooseFilter = (name) => {
    sheet.finishTyping();
    setFilter({ name, ids: new Set(idsUnder(name, latestItems(), sheet.unsaved())) });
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
  const mayEdit = can(member, 'editCase', caseRecord);
  // A stray tap must not alter the record of finished work.
  const resting = caseRecord.status === 'closed' && !correcting;
  const readOnly = !mayEdit || signed || resting;
  const createTask = useCallback((itemId) => navigation.setParams({ taskFor: itemId }), [navigation]);
  const renderRow = ({ item: row, index }) =>
    row.saved ? (
      <ItemCard
        saved={row.saved}
        queuedPhotos={row.queuedPhotos}
        hasFiles={withFiles.has(row.id) || row.saved.photoCount > 0}
        hasOpenTask={withOpenTask.has(row.id)}
        sheet={sheet}
        readOnly={readOnly}
        signed={signed}
        onCreateTask={mayEdit ? createTask : undefined}
      />
    ) : (
      <SectionHeading {...row} first={index === 0} />
    );

  const progress = progressOf([...items.values()]);
  const tabs = [
    { value: 'all', label: 'All' },
    { value: 'todo', label: 'To do', count: idsUnder('todo', items, unsaved).length },
    { value: 'findings', label: 'Findings', count: progress.findings },
  ];
  const actions = mayEdit && <IconButton icon={mdiDotsVertical} label="Checklist options" tone="onBand" onPress={() => setShowingOptions(true)} />;
  const wantedRow = filter.ids ? -1 : rows.findIndex(({ id }) => id === itemId);

  return (
    <Screen
      title={checklist.name}
      subtitle={`${caseRecord.refCode} ${caseRecord.title}`}
      archived={archived}
      onBack={onBack}
      actions={actions}
      header={
        <PillTabs deferred label="Items" options={tabs} value={FILTERS[filter.name].tab ?? filter.name} archived={archived} onChange={chooseFilter} />
      }
      footer={
        <SaveBar progress={progress} unsaved={unsaved} onSave={sheet.saveAll} onReview={signed ? showUnsent : () => chooseFilter('troubled')} />
      }>
      <CaseContext value={caseRecord}>
        <List
          key={filter.name}
          data={rows}
          renderItem={renderRow}
          getItemType={rowType}
          keyboardDismissMode="on-drag"
          initialScrollIndex={wantedRow > 1 ? wantedRow : undefined}
          header={readOnly && <WhyReadOnly {...{ archived, mayEdit, signed }} onCorrect={() => setCorrecting(true)} />}
          footer={filter.name === 'all' && <SignOffSection caseRecord={caseRecord} signOff={{ signatures, statement }} />}
          empty={<EmptyState icon={mdiCheckAll} title={FILTERS[filter.name].empty} />}
        />
      </CaseContext>
      {showingOptions && (
        <ChecklistOptions
          caseRecord={caseRecord}
          checklist={checklist}
          removable={!signed && ![...items.values()].some(isTouched)}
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

function WhyReadOnly({ archived, mayEdit, signed, onCorrect }) {
  if (archived) return <Notice>{caseErrors.caseArchived().message}</Notice>;
  if (signed) return <Notice icon={mdiLockOutline}>Signed off. Answers, remarks and photos are locked until an admin reopens them.</Notice>;
  if (!mayEdit) return <Notice>{"Only the case's owner, people with a task in it and admins can answer."}</Notice>;
  return <Notice action={{ label: 'Change answers', onPress: onCorrect }}>This case is closed.</Notice>;
}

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
