import { useEffect, useState } from 'react';
import { useOnline } from '../../queries/connection';
import { ignore } from '../../utils/ignore';

/** What `ask()` resolves to, asked again for a new `subject`. For the steps before a membership, which have no query cache. */
export function useServerAnswer(ask, subject) {
  const online = useOnline();
  const [answer, setAnswer] = useState({});
  useEffect(() => {
    let isCurrent = true;
    if (online) ask().then((value) => isCurrent && setAnswer({ subject, value }), ignore);
    return () => void (isCurrent = false);
  }, [ask, subject, online]);
  return answer.subject === subject ? answer.value : undefined;
}
