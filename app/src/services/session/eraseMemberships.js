import { fileStore } from '../../platform/files';
import { eraseDeviceStores } from '../device/deviceStore';

async function erase({ id }) {
  const folder = `uploads/${id}`;
  await eraseDeviceStores(id);
  await Promise.all((await fileStore.list(folder)).map(({ name }) => fileStore.remove(folder, name)));
}

/** Removes even the unsent work of memberships that were deleted, since nobody can ever send it. */
export const eraseMemberships = (memberships) => Promise.all(memberships.map(erase));
