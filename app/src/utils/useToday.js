import { useEffect, useState } from 'react';
import { toPlainDate } from '@teamcase/domain/dates';

const CHECK_EVERY_MS = 30_000;

/** Today's date on this device, so that a screen left open overnight regroups what is due. */
export function useToday() {
  const [today, setToday] = useState(toPlainDate);
  useEffect(() => {
    const timer = setInterval(() => setToday(toPlainDate()), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
