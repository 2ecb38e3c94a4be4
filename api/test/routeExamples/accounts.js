export default async () => ({
  'GET /healthz': {},
  'POST /auth/request-code': { body: { email: 'someone@example.com' } },
  'POST /auth/verify': { body: { email: 'someone@example.com', code: '123456' } },
  'POST /auth/refresh': { body: { refreshToken: 'token' } },
  'POST /auth/sign-out': {},
  'POST /auth/sign-out-elsewhere': {},
  'GET /auth/sign-up': {},
  'GET /me': {},
  'GET /me/founding': {},
  'POST /me/delete': { body: { email: 'someone@example.com' } },
  'POST /organisations': { body: { name: 'East Crew', displayName: 'Olivia', timeZone: 'UTC' } },
});
