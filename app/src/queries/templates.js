import { useRead } from './useRead';

export const useTemplates = () => useRead('templates');

export const useTemplate = (id) => useRead('template', id, { enabled: !!id });
