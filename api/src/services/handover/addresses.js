// A browser opens a report or saves a file without the app's token, so the app first asks for a signed address.
import { formatRefCode } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import { currentScope } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { Organisation } from '../../models/organisation.js';
import { signAddress } from '../common/signedAddresses.js';

const ofCase = (ending) => (refCode, audience) => `${refCode}${audience === 'team' ? '-internal' : ''}.${ending}`;

export const fileNames = {
  zip: ofCase('zip'),
  pdf: ofCase('pdf'),
  csv: (list, timeZone) => `${list}-${wallClock(timeZone).date}.csv`,
};

const signWithQuery = (path, query) => signAddress(Object.keys(query).length > 0 ? `${path}?${new URLSearchParams(query)}` : path);

export async function signReport(caseId, { format, ...query }) {
  const { refNumber } = await Case.get(caseId);
  if (format === 'html') return signWithQuery(`/cases/${caseId}/report`, query);
  return { ...signWithQuery(`/cases/${caseId}/pdf`, query), fileName: fileNames.pdf(formatRefCode(refNumber), query.audience) };
}

export async function signZip(caseId, query) {
  const { refNumber } = await Case.get(caseId);
  return { ...signWithQuery(`/cases/${caseId}/zip`, query), fileName: fileNames.zip(formatRefCode(refNumber), query.audience) };
}

/** `list` is 'cases' or 'tasks'. */
export async function signCsv(list, filter) {
  const { timeZone } = await Organisation.get(currentScope().orgId);
  return { ...signWithQuery(`/${list}/csv`, filter), fileName: fileNames.csv(list, timeZone) };
}
