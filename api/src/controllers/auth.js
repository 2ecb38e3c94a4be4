import { refreshSchema, requestCodeSchema, verifySchema } from '@teamcase/domain/accounts';
import { parse as parseCookies } from 'cookie';
import { config } from '../config.js';
import { SignUp, Tokens } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { clientNetwork } from '../middleware/rateLimits.js';
import { endOtherSessions, endSession, refreshSession, SESSION_IDLE_MS } from '../services/accounts/sessions.js';
import { requestCode, verify } from '../services/accounts/signIn.js';
import { describeSignUp } from '../services/accounts/signUp.js';

const COOKIE = 'teamcase_refresh';
const cookieOptions = () => ({ httpOnly: true, sameSite: 'strict', path: '/auth', secure: config.publicUrl.startsWith('https:') });

// A browser asks for the cookie with a header, which another site's form cannot send.
const usesCookie = (req) => req.get('X-Token-Storage') === 'cookie';

function handOver({ accessToken, refreshToken }, { req, res }) {
  if (!usesCookie(req)) return { accessToken, refreshToken };
  res.cookie(COOKIE, refreshToken, { ...cookieOptions(), maxAge: SESSION_IDLE_MS });
  return { accessToken };
}

const presentedToken = ({ req, body }) => (usesCookie(req) ? parseCookies(req.headers.cookie ?? '')[COOKIE] : body.refreshToken);

export default [
  route('GET /auth/sign-up', { summary: 'Whether this server is invite-only', access: 'public', reply: SignUp }, describeSignUp),
  route('POST /auth/request-code', { summary: 'Mail a sign-in code and link', access: 'public', body: requestCodeSchema }, ({ body, req }) =>
    requestCode(body.email, clientNetwork(req))
  ),
  route('POST /auth/verify', { summary: 'Sign in with a code or a link', access: 'public', body: verifySchema, reply: Tokens }, async (request) =>
    handOver(await verify(request.body), request)
  ),
  route(
    'POST /auth/refresh',
    { summary: 'Exchange a refresh token for new tokens', access: 'public', body: refreshSchema, reply: Tokens },
    async (request) => handOver(await refreshSession(presentedToken(request)), request)
  ),
  route('POST /auth/sign-out', { summary: 'End this session', access: 'user' }, ({ caller, res }) => {
    res.clearCookie(COOKIE, cookieOptions());
    endSession(caller);
  }),
  route('POST /auth/sign-out-elsewhere', { summary: 'End all my other sessions', access: 'user' }, ({ caller }) => endOtherSessions(caller)),
];
