import { useMutation } from '@tanstack/react-query';
import { chooseLogo, removeLogo } from '../services/media/logo';
import { useRead } from './useRead';

/** The organisation's `logo`, and the state of the last `choose()` or `remove()`. */
export function useLogo() {
  const { data: logo, refetch } = useRead('logo');
  // Also after a failure, since a request whose reply was lost may have arrived.
  const { mutate, isPending, error } = useMutation({ mutationFn: (change) => change(), onSettled: () => refetch() });
  return { logo, choose: () => mutate(chooseLogo), remove: () => mutate(removeLogo), isPending, error };
}
