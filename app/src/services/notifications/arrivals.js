/**
 * Watches the inbox as it is fetched. `onArrival(rows)` hears of the rows that each fetch adds. The first fetch, and the first after
 * `restart()`, may add any amount of old news, and calls `onStart()` instead.
 */
export function followArrivals(queryClient, { onStart, onArrival }) {
  let known = null;
  const stop = queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== 'success' || action.manual || query.meta?.read !== 'inbox') return;
    const before = known;
    known = query.state.data;
    if (!before) return onStart();
    // Older rows come from scrolling, or move up when one is deleted.
    const oldest = before.more ? before.rows.at(-1).createdAt : '';
    const ids = new Set(before.rows.map(({ id }) => id));
    const arrived = known.rows.filter(({ id, createdAt }) => !ids.has(id) && createdAt >= oldest);
    if (arrived.length > 0) onArrival(arrived);
  });
  return { stop, restart: () => void (known = null) };
}
