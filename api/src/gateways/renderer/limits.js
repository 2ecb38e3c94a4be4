/** The work needs more memory or time than its renderer has. Trying again in that renderer will not help. */
export class OverLimit extends Error {}

export const MEGABYTE = 2 ** 20;
