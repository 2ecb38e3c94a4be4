import { inAccounts } from '../db/scope.js';
import { everyOrganisation } from '../models/acrossOrganisations.js';
import { unlessDeleted } from '../services/media/items.js';
import { reindexOrganisation } from '../services/upkeep/reindex.js';

async function reindex(_input, { say, progress }) {
  let total = 0;
  function count(cases) {
    total += cases;
    progress('Reindexing cases', cases);
  }
  for (const { id } of await inAccounts(everyOrganisation)) await reindexOrganisation(id, count).catch(unlessDeleted);
  say(`Reindexed ${total} ${total === 1 ? 'case' : 'cases'}.`);
}

export default [{ name: 'reindex', description: 'work out the status counts, case summaries and search index again', run: reindex }];
