import { onlineManager, QueryClient } from '@tanstack/react-query';
import { connection } from '../network/connection';

onlineManager.setEventListener((setOnline) => {
  setOnline(connection.isOnline());
  return connection.subscribe(setOnline);
});

// A refusal would only be repeated, and after a time-out the person decides whether to wait again.
const worthRetrying = (error) => error.code === 'unreachable' || error.status >= 500;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Live updates say when a read is out of date; this only covers a network that blocks WebSockets.
        staleTime: 30_000,
        retry: (failures, error) => failures < 2 && worthRetrying(error),
        // Offline, the next attempt waits for the connection instead.
        retryDelay: (failures) => (connection.isOnline() ? 1000 * 2 ** failures : 0),
      },
      // Writes are refused while offline, never queued.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
