import { Case } from '../../models/case.js';
import { signAddress } from '../common/signedAddresses.js';
import { readDossier } from './dossier.js';
import { writeReport } from './report.js';

export async function signLinkPreview(caseId, { includeMedia }) {
  await Case.get(caseId);
  return signAddress(`/cases/${caseId}/link-preview?includeMedia=${includeMedia}`);
}

/** What a link would hold, as a report: that needs no link to show its pictures. */
export const openLinkPreview = async (asMember, caseId, { includeMedia }) =>
  writeReport(await asMember(() => readDossier(caseId, { audience: 'client', includeMedia })));
