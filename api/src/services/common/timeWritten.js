import { now } from '../../db/scope.js';

/** The time at which a device says that something was written. One that is not in the past comes from a wrong clock, and says nothing. */
export const timeWritten = (writtenAt) => (writtenAt && new Date(writtenAt) < now() ? new Date(writtenAt) : null);
