import { LOGO_LIMITS, logoSchema } from '@teamcase/domain/reports';
import { Logo } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { readLogo, removeLogo, setLogo } from '../services/handover/logo.js';

// Base64 is a third longer.
const bodyLimit = LOGO_LIMITS.bytes * 1.5;

export default [
  route('GET /organisation/logo', { summary: 'The logo on reports and shared pages, if there is one', reply: Logo.nullable() }, readLogo),
  route('PUT /organisation/logo', { summary: 'Set the logo', body: logoSchema, bodyLimit, streams: true, reply: Logo }, ({ asMember, body }) =>
    setLogo(asMember, body)
  ),
  route('DELETE /organisation/logo', { summary: 'Remove the logo' }, ({ member }) => removeLogo(member)),
];
