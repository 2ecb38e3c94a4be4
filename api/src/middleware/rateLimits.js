import { errors } from '@teamcase/domain/errors';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { config } from '../config.js';

// A grid of photos asks for many thumbnails at once.
const FILE_ALLOWANCE = 5;

/** An IPv6 client holds a whole range of addresses, so the range is what counts. */
export const clientNetwork = (req) => ipKeyGenerator(req.ip ?? '');

const perMinute = (limit, keyGenerator) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    keyGenerator,
    legacyHeaders: false,
    validate: false,
    handler: (req, res, next) => next(errors.tooManyRequests({ retryAfterSeconds: Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000) })),
  });

/** One limiter for each kind of access. Each server process counts by itself. */
export function createRateLimits() {
  const limit = config.rateLimitPerMinute;
  const perPerson = perMinute(limit, (req) => req.caller.userId);
  return {
    user: perPerson,
    member: perPerson,
    signed: perMinute(limit * FILE_ALLOWANCE, (req) => req.caller.memberId),
    public: perMinute(Math.max(limit, 3000), clientNetwork),
  };
}
