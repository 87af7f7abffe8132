import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

// `NetworkMonitor` decides what runs offline. Nothing is cached beyond its
// screen, because a position or an address from an earlier scan would be wrong.
const SHARED_OPTIONS = { networkMode: 'always', gcTime: 0 } as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { ...SHARED_OPTIONS, retry: false, refetchOnWindowFocus: false },
      mutations: SHARED_OPTIONS,
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
