import { useMemo } from 'react';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { suggestSaved } from '../services/sync/savedSearch';
import { useOnline } from './connection';
import { useRead } from './useRead';

/** Earlier values of `field` that match `q`, as `{ id, locationText, externalRef }`. Offline they come from the saved cases. */
export function useSuggestions(field, q) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { data = [] } = useRead('suggestions', { field, q }, { enabled: online && !!q, placeholderData: keepPreviousData });
  const saved = useMemo(() => (!online && q ? suggestSaved(queryClient, field, q) : []), [queryClient, online, field, q]);
  return online && q ? data : saved;
}

/** It depends on other cases, so it is checked whenever it is shown. */
export const useSiteHistory = ({ id, locationText }) => useRead('siteHistory', id, { enabled: !!locationText, refetchOnMount: 'always' });
