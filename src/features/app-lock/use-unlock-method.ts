import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { UnlockMethod } from "@/services/authenticator";
import { useServices } from "@/services/services-context";

/** Returns undefined until the method is known. It is read again on return from the system settings. */
export function useUnlockMethod(): UnlockMethod | undefined {
  const { appStatus, authenticator } = useServices();
  const { data, isError, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ["unlock-method"],
    queryFn: () => authenticator.getUnlockMethod(),
    refetchOnMount: "always",
  });

  useEffect(
    () =>
      appStatus.subscribe((status) => {
        if (status === "active") void refetch();
      }),
    [appStatus, refetch],
  );

  // The method only selects wording, so a failed read must not block the prompt.
  if (isError) return "biometrics";
  return isFetchedAfterMount ? data : undefined;
}
