/**
 * Where a push vendor would be called. With none there is nobody to call: running apps hear of a notification through their live
 * connection, and closed ones collect it when they open. See docs/notifications.md.
 */
export const pushGateway = {
  /** Tells one device, `{ pushToken, platform, memberId }`, that notifications wait for it. */
  async wake(_device) {},
};
