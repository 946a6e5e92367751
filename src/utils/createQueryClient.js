import { MINUTE_MS } from '@rambla/domain';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        gcTime: 10 * MINUTE_MS,
        retry: (failureCount, error) => error.code === 'server_unreachable' && failureCount < MAX_RETRY_COUNT,
      },
      // Offline, a write fails at once. By default it would be queued and sent at an unexpected time.
      mutations: { networkMode: 'always' },
    },
  });
}
