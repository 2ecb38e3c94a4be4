import { parse, uuid } from '@teamcase/domain/fields';
import * as z from 'zod';
import { readAccessToken } from '../services/accounts/sessions.js';
import { readSignedAddress } from '../services/common/signedAddresses.js';

const memberHeader = z.object({ 'x-member-id': uuid('X-Member-Id').optional() });

function fromBearerToken({ headers }) {
  const caller = readAccessToken(/^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1]);
  caller.memberId = parse(memberHeader, { 'x-member-id': headers['x-member-id'] || undefined })['x-member-id'];
  return caller;
}

const using = (identify) => (req, res, next) => {
  req.caller = identify(req);
  next();
};

/** For each kind of access, reads who the caller claims to be. The database confirms it in the request's transaction. */
export const identifyCaller = {
  public: using(() => undefined),
  user: using(fromBearerToken),
  member: using(fromBearerToken),
  signed: using((req) => readSignedAddress(req.originalUrl)),
};
