import { useRead } from './useRead';

export const useTemplates = (options) => useRead('templates', undefined, options);

export const useTemplate = (id) => useRead('template', id, { enabled: !!id });
