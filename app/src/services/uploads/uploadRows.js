import pLimit from 'p-limit';
import { inTurnWithTabs, openTabChannel } from '../../platform/tabWork';
import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';

/** The stored rows of a membership's upload queue, and the progress of each, kept in step between a browser's tabs. */
export function openUploadRows(memberId) {
  const shelf = deviceStore(memberId, 'uploads');
  const lockName = `teamcase.uploads.${memberId}`;
  const all = createStore([]);
  const progress = createStore({});
  const inOrder = pLimit(1);

  const show = (rows) => all.set([...rows].sort((a, b) => a.addedAt - b.addedAt));
  const showRow = (id, row) => show([...all.get().filter((other) => other.id !== id), ...(row ? [row] : [])]);

  function showProgress(id, fraction) {
    const { [id]: _previous, ...others } = progress.get();
    progress.set(fraction === null ? others : { ...others, [id]: fraction });
  }

  const tabs = openTabChannel(lockName, ({ id, fraction }) =>
    fraction === undefined ? inOrder(async () => showRow(id, await shelf.get(id))) : showProgress(id, fraction)
  );

  return {
    all,
    progress,
    load: () => inOrder(async () => show((await shelf.entries()).map(([, row]) => row))),
    read: shelf.get,
    ids: shelf.keys,

    /** Replaces a row by `change(row)`, or removes it when that is null. It reads the stored row, which another tab may have changed. */
    write: (id, change) =>
      inOrder(async () => {
        const row = await inTurnWithTabs(lockName, async () => {
          const next = change(await shelf.get(id));
          await (next ? shelf.set(id, next) : shelf.remove(id));
          return next;
        });
        showRow(id, row);
        tabs.tell({ id });
        return row;
      }),

    setProgress(id, fraction) {
      showProgress(id, fraction);
      tabs.tell({ id, fraction });
    },
  };
}
