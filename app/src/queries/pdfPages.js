import { useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';

/** Its data is a signed address of a later page of a PDF. It is asked for anew each time, since it lasts five minutes. */
export const usePageAddress = (mediaId, page) =>
  useQuery({
    queryKey: ['pageAddress', mediaId, page],
    queryFn: async () => (await http.get(`/media/${mediaId}/page-url`, { page })).url,
    staleTime: 'static',
    gcTime: 0,
  });
