import settings from '../../settings.json';

export const defaultServerUrl = settings.serverUrl;
export const canChangeServer = true;
export const keepsTokenInCookie = false;
