import { useCallback } from 'react';
import { mdiBellOutline } from '@mdi/js';
import { INBOX_DAYS } from '@teamcase/domain/notifications';
import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useInbox, useMarkRead, useUnreadCount } from '../../queries/inbox';
import { useGoBack } from '../../utils/useGoBack';
import Feed from '../Feed/Feed';
import { openNotification } from '../Notifications/openNotification';
import InboxRow from './InboxRow';

const VIEWS = [
  { value: 'mine', label: 'For me' },
  { value: 'feed', label: 'What happened' },
];

const nothingYet = (
  <EmptyState
    icon={mdiBellOutline}
    title="Nothing for you yet"
    message={`Work that is given to you, mentions and news of your cases stay here for ${INBOX_DAYS} days.`}
  />
);

export default function InboxScreen({ navigation, route }) {
  const view = route.params?.view === 'feed' ? 'feed' : 'mine';
  const query = useInbox();
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  const renderRow = useCallback(
    ({ item }) => {
      function open() {
        if (!item.readAt) markRead({ ids: [item.id] });
        openNotification(navigation, item);
      }
      return <InboxRow notification={item} onOpen={open} />;
    },
    [markRead, navigation]
  );

  // Up to the newest row that is shown, so that what is still on its way stays unread.
  const newest = query.data?.[0];
  const actions = view === 'mine' && unread > 0 && newest && (
    <Button kind="band" compact label="Mark all read" onPress={() => markRead({ until: newest.createdAt })} />
  );
  return (
    <Screen
      title="Inbox"
      onBack={useGoBack()}
      actions={actions}
      header={<PillTabs label="Inbox" options={VIEWS} value={view} onChange={(next) => navigation.setParams({ view: next })} />}>
      {view === 'feed' ? <Feed navigation={navigation} /> : <PagedList query={query} renderItem={renderRow} empty={nothingYet} />}
    </Screen>
  );
}
