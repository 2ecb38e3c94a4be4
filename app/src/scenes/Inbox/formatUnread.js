import { MOST_UNREAD } from '@teamcase/domain/notifications';

export const formatUnread = (count) => (count < MOST_UNREAD ? String(count) : `${MOST_UNREAD - 1}+`);
