import * as z from 'zod';
import { defaultServerUrl } from '../../platform/server';
import { deviceSettings } from '../device/deviceStore';

/** Takes an address as people type or paste it, with or without `https://` and a path, and gives the server's origin. */
export const serverAddressSchema = z.object({
  address: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^(https?:\/\/)?([\p{L}\p{N}._-]+|\[[\da-f:]+\])(:\d{1,5})?([/?#]\S*)?$/u, 'Enter an address such as cases.example.com.')
    .transform((typed) => /^https?:\/\/[^/?#]+/.exec(/^https?:\/\//.test(typed) ? typed : `https://${typed}`)[0]),
});

let serverUrl = defaultServerUrl;

export const getServerUrl = () => serverUrl;

export async function loadServerUrl() {
  serverUrl = (await deviceSettings.get('serverUrl')) ?? defaultServerUrl;
}

export async function saveServerUrl(url) {
  serverUrl = url;
  await deviceSettings.set('serverUrl', url);
}
