import { useEffect, useEffectEvent } from 'react';
import { useInbox, useMarkRead } from '../../queries/inbox';
import { placeOf } from './openNotification';

function shows(route, notification) {
  const [name, { tab, ...ids } = {}] = placeOf(notification) ?? [];
  return name === route.name && Object.entries(ids).every(([field, id]) => !id || id === route.params[field]);
}

/**
 * Opening a task or a case reads its notification, by whatever way the person came, so that no mail follows. What arrives while the
 * screen stays open is left unread: nobody may be looking.
 */
export default function ReadOnOpening({ route }) {
  const { data: rows = [], isFetchedAfterMount } = useInbox();
  const markRead = useMarkRead();
  const read = useEffectEvent(() => {
    const ids = rows.filter((row) => !row.readAt && shows(route, row)).map(({ id }) => id);
    if (ids.length > 0) markRead({ ids });
  });
  useEffect(() => read(), [route.key, route.params?.noteId, isFetchedAfterMount]);
  return null;
}
