// How a member last looked at the case list. The search is not stored: it is wanted for a moment, and may name a customer.
import { caseFilterSchema } from '@teamcase/domain/cases';
import { ignore } from '../../utils/ignore';
import { createStore } from '../common/createStore';
import { deviceStore } from './deviceStore';

const fields = caseFilterSchema.omit({ q: true, today: true }).shape;
const USUAL_SORT = 'updated';

/** The filters that are set, as the texts of an address. */
export const toAddress = (filters) =>
  Object.fromEntries(Object.keys(fields).flatMap((name) => (filters[name] && filters[name] !== USUAL_SORT ? [[name, String(filters[name])]] : [])));

/** The reverse. An address may have been edited by hand, so what makes no sense in it is left out. */
export function fromAddress(texts) {
  const filters = Object.fromEntries(Object.entries(fields).map(([name, schema]) => [name, schema.safeParse(texts[name]).data]));
  return { ...filters, sort: filters.sort ?? USUAL_SORT, to: filters.from > filters.to ? undefined : filters.to };
}

function openView(memberId) {
  const shelf = deviceStore(memberId, 'views');
  const untouched = fromAddress({});
  const store = createStore({ filters: untouched, q: '', table: false, searchesCleared: 0 });
  const update = (changes) => store.set({ ...store.get(), ...changes });

  const loaded = shelf.get('cases').then((stored) => {
    // A link that was followed meanwhile wins.
    if (stored) update({ table: stored.table, ...(store.get().filters === untouched && { filters: fromAddress(stored.filters) }) });
  }, ignore);

  function remember(changes) {
    update(changes);
    loaded.then(() => shelf.set('cases', { filters: toAddress(store.get().filters), table: store.get().table })).catch(ignore);
  }

  return {
    ...store,
    search: (q) => q !== store.get().q && update({ q }),
    setTable: (table) => remember({ table }),
    change: (changes) => remember({ filters: { ...store.get().filters, ...changes } }),
    /** Shows exactly the cases that these filters give, so the search goes too. */
    show: (filters) => remember({ filters: fromAddress(toAddress(filters)), q: '', searchesCleared: store.get().searchesCleared + 1 }),
  };
}

const views = new WeakMap();

/** A store of `{ filters, q, table }` that lasts as long as the workspace. */
export function caseViewOf({ memberId, queryClient }) {
  if (!views.has(queryClient)) views.set(queryClient, openView(memberId));
  return views.get(queryClient);
}
