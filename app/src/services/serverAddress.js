import { defaultServerUrl } from '../platform/server';
import { deviceSettings } from './deviceStore';

let serverUrl = defaultServerUrl;

export const getServerUrl = () => serverUrl;

export async function loadServerUrl() {
  serverUrl = (await deviceSettings.get('serverUrl')) ?? defaultServerUrl;
}

export async function saveServerUrl(url) {
  serverUrl = url;
  await deviceSettings.set('serverUrl', url);
}
