// A browser opens a report or saves a file without the app's token, so the app first asks for a signed address.
import { formatRefCode } from '@teamcase/domain/cases';
import { Case } from '../../models/case.js';
import { signAddress } from '../common/signedAddresses.js';

const ofCase = (ending) => (refCode, audience) => `${refCode}${audience === 'team' ? '-internal' : ''}.${ending}`;

export const fileNames = { zip: ofCase('zip'), pdf: ofCase('pdf') };

export const signWithQuery = (path, query) => signAddress(Object.keys(query).length > 0 ? `${path}?${new URLSearchParams(query)}` : path);

export async function signReport(caseId, { format, ...query }) {
  const { refNumber } = await Case.get(caseId);
  if (format === 'html') return signWithQuery(`/cases/${caseId}/report`, query);
  return { ...signWithQuery(`/cases/${caseId}/pdf`, query), fileName: fileNames.pdf(formatRefCode(refNumber), query.audience) };
}

export async function signZip(caseId, query) {
  const { refNumber } = await Case.get(caseId);
  return { ...signWithQuery(`/cases/${caseId}/zip`, query), fileName: fileNames.zip(formatRefCode(refNumber), query.audience) };
}
