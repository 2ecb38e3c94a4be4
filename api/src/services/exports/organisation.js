// All that an organisation can see, as one ZIP. Each case is read at one moment, and the whole over the time of the download.
import { formatRefCode } from '@teamcase/domain/cases';
import { authorise } from '@teamcase/domain/permissions';
import { packZip } from '../../support/packZip.js';
import { getTemplate, listTemplates } from '../checklists/templates.js';
import { signAddress } from '../common/signedAddresses.js';
import { readDossier, readTeam } from '../handover/dossier.js';
import { pagesOf } from '../handover/pagesOf.js';
import { caseEntries, nullIfDeleted } from '../handover/zip.js';
import { listSchedules } from '../schedules/schedules.js';
import { listMembers } from '../team/members.js';
import { casePages, datedName, openList } from './lists.js';

async function readAsOwner(member) {
  authorise(member, 'manageOrganisation');
  const { organisation } = await readTeam();
  return { organisation, fileName: datedName('organisation', 'zip', organisation) };
}

export const signOrganisationZip = async (member) => ({ fileName: (await readAsOwner(member)).fileName, ...signAddress('/organisation/zip') });

async function describeOrganisation(organisation) {
  const members = (await listMembers()).map(({ id, displayName, email, role, active, joinedAt }) => ({
    id,
    displayName,
    email,
    role,
    active,
    joinedAt,
  }));
  const templates = await Promise.all((await listTemplates()).map(({ id }) => getTemplate(id)));
  const schedules = [];
  for await (const page of pagesOf(listSchedules)) schedules.push(...page);
  return { ...organisation, members, templates, schedules };
}

async function* entriesOf(asMember, organisation) {
  const description = await asMember(() => describeOrganisation(organisation));
  yield { path: 'organisation.json', read: () => JSON.stringify(description, null, 2) };
  for (const [list, everything] of Object.entries({ cases: { archived: true }, tasks: { finished: true } })) {
    const { chunks } = await openList(asMember, list, 'xlsx', everything);
    yield { path: `${list}.xlsx`, read: () => chunks, compress: false };
  }
  for await (const cases of casePages(asMember, { archived: true })) {
    for (const { id, refNumber } of cases) {
      const dossier = await asMember(() => readDossier(id, { audience: 'team' })).catch(nullIfDeleted);
      if (!dossier) continue;
      for await (const entry of caseEntries(asMember, id, dossier)) yield { ...entry, path: `cases/${formatRefCode(refNumber)}/${entry.path}` };
    }
  }
}

export async function openOrganisationZip(asMember) {
  const { organisation, fileName } = await asMember(readAsOwner);
  return { fileName, mimeType: 'application/zip', chunks: packZip(entriesOf(asMember, organisation)) };
}
