export const defaultServerUrl = process.env.TEAMCASE_SERVER_URL || 'http://localhost:3000';
export const canChangeServer = true;
export const keepsTokenInCookie = false;
