import { fileStore } from '../../src/services/media/files.js';
import { createTeam } from '../support/people.js';
import { listed } from './storageContract.js';

/** A new organisation with one case, which Olivia owns. Ben and Cleo are plain users. */
export async function setUp(server, options) {
  const team = await createTeam(server, { ben: 'user', cleo: 'user' }, options);
  const { id: caseId } = await team.owner.post('/cases', { title: 'Pump room leak' });
  return {
    ...team,
    caseId,
    list: (query = '') => team.cleo.get(`/cases/${caseId}/media?${query}`),
    activity: async () => (await team.owner.get(`/cases/${caseId}/activity`)).map(({ type }) => type).reverse(),
    storedObjects: () => listed(fileStore(), team.owner.member.orgId),
    async archive() {
      const { version } = await team.owner.get(`/cases/${caseId}`);
      await team.owner.patch(`/cases/${caseId}`, { version, status: 'archived' });
    },
  };
}

export const fileNames = (items) => items.map(({ fileName }) => fileName);
