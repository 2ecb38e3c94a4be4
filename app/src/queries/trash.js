import { usePagedRead } from './useRead';

export const useTrash = () => usePagedRead('trash');
