import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';

import { expireSession } from '@/lib/auth/session';
import { useServices } from '@/lib/services/servicesContext';

import { createApiClient, type ApiClient } from './client';

const ApiContext = createContext<{ client: ApiClient; url: string } | null>(null);

export function ApiProvider({ url, children }: { url: string; children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const api = useMemo(() => {
    const onUnauthorized = () => void expireSession({ services, queryClient });
    return { client: createApiClient({ baseUrl: url, onUnauthorized }), url };
  }, [url, services, queryClient]);
  return <ApiContext value={api}>{children}</ApiContext>;
}

function useApiContext() {
  const api = use(ApiContext);
  if (!api) throw new Error('ApiProvider is missing above this component');
  return api;
}

export function useApi(): ApiClient {
  return useApiContext().client;
}

/** The server's origin, for links to its pages and images. */
export function useApiUrl(): string {
  return useApiContext().url;
}
