import { MutationCache, QueryClient } from "@tanstack/react-query";

import { showToast } from "@/components/ToastHost";
import { InputError } from "@/domain/input-error";

declare module "@tanstack/react-query" {
  interface Register {
    /** `errorMessage` is shown in a toast when the mutation fails. */
    mutationMeta: { errorMessage?: string };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The journal is local: it is readable offline, and only a write makes a result outdated.
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError(error, _input, _context, { meta }) {
        const message = error instanceof InputError ? error.userMessage : meta?.errorMessage;
        if (message) showToast({ message });
      },
    }),
  });
}
