import { useSyncExternalStore } from 'react';
import { connection } from '../services/network/connection';

export const useOnline = () => useSyncExternalStore(connection.subscribe, connection.isOnline);
