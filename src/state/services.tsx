import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import type { Services } from "@/services/startServices";

import { useRequiredContext } from "./useRequiredContext";

const ServicesContext = createContext<Services | null>(null);

function createQueryClient({ logger }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logger.logError("query", error) }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        // Data changes only through `services.changes`. An unobserved result is dropped, so no screen opens on old data.
        staleTime: Infinity,
        gcTime: 0,
        // A screen that has nothing to show falls back to the error boundary.
        throwOnError: (_error, query) => query.state.data === undefined,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services));

  useEffect(
    () => services.changes.subscribe(() => void queryClient.invalidateQueries()),
    [services, queryClient],
  );
  // Permissions and installed speech models change while the app is in the background.
  useEffect(
    () =>
      services.appLifecycle.subscribe((state) => {
        if (state === "active") void queryClient.invalidateQueries();
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesProvider");
}
