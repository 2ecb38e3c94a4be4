import { photo } from '../media/samples.js';

export default async () => ({
  'GET /organisation/logo': {},
  'PUT /organisation/logo': { body: { image: (await photo()).toString('base64') } },
  'DELETE /organisation/logo': {},
});
