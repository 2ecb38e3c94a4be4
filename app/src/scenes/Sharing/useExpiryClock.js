import { useEffect, useState } from 'react';

// A timer overflows at 25 days, and a link can last for 30.
const LONGEST_WAIT_MS = 3600_000;

/** The present time. The screen is drawn again when the next of these links expires. */
export function useExpiryClock(links = []) {
  const [ticks, setTicks] = useState(0);
  const now = new Date();
  const nextExpiry = Math.min(...links.map(({ expiresAt }) => Date.parse(expiresAt)).filter((time) => time > now));
  useEffect(() => {
    const timer = setTimeout(() => setTicks(ticks + 1), Math.min(nextExpiry - Date.now(), LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [nextExpiry, ticks]);
  return now;
}
