import { memo, useEffect } from 'react';
import { mdiChevronDown, mdiDotsVertical } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import Badge from '../../components/Badge';
import Deferred from '../../components/Deferred';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import { memoControl } from '../../components/memoControl';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { ErrorState, QueryState } from '../../components/States';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UrgentBadge from '../../components/UrgentBadge';
import Icon from '../../icons/Icon';
import { useCase } from '../../queries/cases';
import { useMemberName } from '../../queries/members';
import { formatNumber } from '../../utils/format';
import { radii, sizes } from '../../utils/theme';
import { useGoBack } from '../../utils/useGoBack';
import { useQuickParams } from '../../utils/useQuickParams';
import MediaTab from '../Media/MediaTab';
import TasksTab from '../Tasks/TasksTab';
import UnsentMark from '../Unsent/UnsentMark';
import CaseShortcuts from './CaseShortcuts';
import { caseStatusLook } from './caseStatus';
import InfoTab from './InfoTab';
import PinnedBanner from './PinnedBanner';
import { useCaseCommands } from './useCaseCommands';

export default function CaseDetailScreen({ navigation, route }) {
  const query = useCase(route.params.caseId);
  const goBack = useGoBack();
  const gone = query.error?.status === 404;
  if (query.data && !gone) return <CaseDetail caseRecord={query.data} navigation={navigation} route={route} />;
  return (
    <Screen title="Case" onBack={goBack}>
      {gone ? <ErrorState error={query.error} /> : <QueryState query={query} />}
    </Screen>
  );
}

// The query also changes as each fetch starts and ends, mostly with the same case.
const CaseDetail = memo(function CaseDetail({ caseRecord, navigation, route }) {
  const [params, setParams] = useQuickParams(navigation, route.params);
  const goBack = useGoBack();
  const { refCode, title, openTaskCount } = caseRecord;
  const { commands, dialogs, openMenu } = useCaseCommands(caseRecord, navigation);
  useEffect(() => navigation.setOptions({ title: `${refCode} ${title}` }), [navigation, refCode, title]);

  const archived = isArchived(caseRecord);
  const tabs = [
    { value: 'info', label: 'Info' },
    { value: 'media', label: 'Media' },
    { value: 'tasks', label: 'Tasks', count: openTaskCount && formatNumber(openTaskCount) },
  ];
  const tab = tabs.some(({ value }) => value === params.tab) ? params.tab : 'info';
  const actions = (
    <>
      <CaseShortcuts caseRecord={caseRecord} />
      <IconButton icon={mdiDotsVertical} label="More actions" tone="onBand" onPress={openMenu} />
    </>
  );
  const header = (
    <>
      <StatusLine caseRecord={caseRecord} onPress={commands.status?.onPress} />
      <PillTabs deferred options={tabs} value={tab} archived={archived} onChange={(next) => setParams({ tab: next, focus: undefined })} />
    </>
  );
  return (
    <Screen overline={refCode} title={title} archived={archived} onBack={goBack} actions={actions} header={header}>
      <Deferred>
        {tab !== 'info' && <PinnedBanner caseId={caseRecord.id} />}
        {tab === 'info' && <InfoTab caseRecord={caseRecord} commands={commands} />}
        {tab === 'media' && <MediaTab caseRecord={caseRecord} />}
        {tab === 'tasks' && <TasksTab caseRecord={caseRecord} focusedTaskId={params.focus} navigation={navigation} />}
      </Deferred>
      {dialogs}
    </Screen>
  );
});

const StatusLine = memoControl(function StatusLine({ caseRecord, onPress }) {
  const owner = useMemberName()(caseRecord.ownerMemberId);
  const status = caseStatusLook(caseRecord.status);
  return (
    <Inline wrap style={{ minHeight: sizes.touch, alignContent: 'center', rowGap: 0 }}>
      {onPress ? (
        <Touchable
          label={`Status: ${status.label}`}
          onPress={onPress}
          style={{ flexDirection: 'row', alignItems: 'center', borderRadius: radii.input }}>
          <Badge {...status} />
          <Icon path={mdiChevronDown} size={20} tone="onBand" />
        </Touchable>
      ) : (
        <Badge {...status} />
      )}
      {caseRecord.unsent && caseRecord.unsent !== 'sending' && <UnsentMark state={caseRecord.unsent} />}
      {caseRecord.urgent && <UrgentBadge />}
      <Text tone="onBandMuted" numberOfLines={1} style={{ flex: 1, minWidth: 110, textAlign: 'right' }}>
        {`Owner: ${owner}`}
      </Text>
    </Inline>
  );
});
