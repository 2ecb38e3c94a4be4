import { openPage } from '../../platform/sharing';
import { http } from '../network/http';

export const openLinkPreview = (caseId, includeMedia) =>
  openPage(async () => (await http.get(`/cases/${caseId}/link-preview-url`, { includeMedia })).url);
