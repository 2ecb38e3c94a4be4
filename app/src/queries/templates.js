import { useMemo } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { showResult } from './records';

const meta = { watches: ['template'] };

export const templatesQuery = { queryKey: ['templates'], queryFn: ({ signal }) => http.get('/templates', undefined, { signal }), meta };

const templateQuery = (id) => ({ queryKey: ['template', id], queryFn: ({ signal }) => http.get(`/templates/${id}`, undefined, { signal }), meta });

export const useTemplates = () => useQuery(templatesQuery);

export const useTemplate = (id) => useQuery({ ...templateQuery(id), enabled: !!id });

/** If an earlier attempt arrived and only its reply was lost, the server answers with that one, and what was typed since follows. */
async function createTemplate(id, values) {
  const template = await http.post('/templates', { id, ...values });
  const isCurrent = Object.keys(values).every((name) => JSON.stringify(template[name]) === JSON.stringify(values[name]));
  return isCurrent ? template : http.patch(`/templates/${id}`, { ...values, version: 1 });
}

export function useTemplateActions() {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const refreshList = () => queryClient.invalidateQueries({ queryKey: templatesQuery.queryKey });
    const show = (template) => {
      queryClient.setQueryData(templateQuery(template.id).queryKey, template);
      refreshList();
    };
    return {
      create: (id, values) => showResult(createTemplate(id, values), show),
      update: ({ id, version }, changes) => showResult(http.patch(`/templates/${id}`, { ...changes, version }), show),
      remove: ({ id }) => http.delete(`/templates/${id}`).then(refreshList),
    };
  }, [queryClient]);
}
