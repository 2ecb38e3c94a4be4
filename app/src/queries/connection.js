import { useSyncExternalStore } from 'react';
import { connection } from '../services/connection';

export const useOnline = () => useSyncExternalStore(connection.subscribe, connection.isOnline);
