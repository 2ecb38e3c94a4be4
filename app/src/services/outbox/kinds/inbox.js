export const markRead = {
  name: 'markRead',
  offline: 'queue',
  quiet: true,
  describe: () => 'Mark notifications as read',
  preview: ({ id, ids, until }) => ({ of: 'notification', id, ids, until }),
  send: ({ api, ids, until }) => api.post('/inbox/read', { ids, until }),
  show: ({ put }, unread, { ids, until }) => put.inboxRead({ ids, until }, unread),
};
