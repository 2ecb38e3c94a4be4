import { useQueryClient } from '@tanstack/react-query';
import { formatRefCode } from '@teamcase/domain/cases';
import { http } from '../services/network/http';
import { caseCopies } from '../services/sync/caseLists';

/** `find(refNumber)` resolves the case with that reference, from the device if it is there, or undefined if there is none. */
export function useFindByReference() {
  const queryClient = useQueryClient();
  return async (refNumber) => {
    const among = (cases) => cases.find((record) => record.refNumber === refNumber);
    const search = async (filter) => among(await http.get('/cases', { q: formatRefCode(refNumber), limit: 1, ...filter }));
    return among([...caseCopies(queryClient).values()]) ?? (await search()) ?? search({ status: 'archived' });
  };
}
