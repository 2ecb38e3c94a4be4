/** "America/New York" */
export const formatTimeZone = (timeZone) => timeZone.replaceAll('_', ' ');
