import { useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';

const meta = { watches: ['template'] };

export const templatesQuery = { queryKey: keys.templates(), queryFn: ({ signal }) => http.get('/templates', undefined, { signal }), meta };

const templateQuery = (id) => ({ queryKey: keys.template(id), queryFn: ({ signal }) => http.get(`/templates/${id}`, undefined, { signal }), meta });

export const useTemplates = () => useQuery(templatesQuery);

export const useTemplate = (id) => useQuery({ ...templateQuery(id), enabled: !!id });
