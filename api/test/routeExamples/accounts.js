export default async () => ({
  'GET /healthz': {},
  'POST /auth/request-code': { body: { email: 'someone@example.com' } },
  'POST /auth/verify': { body: { email: 'someone@example.com', code: '123456' } },
  'POST /auth/refresh': { body: { refreshToken: 'token' } },
  'POST /auth/sign-out': {},
  'POST /auth/sign-out-elsewhere': {},
  'GET /me': {},
  'POST /organisations': { body: { name: 'East Crew', displayName: 'Olivia', timeZone: 'UTC' } },
});
