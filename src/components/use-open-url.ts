import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/services/services-context";

/** Returns a function that opens a URL in the app that handles it, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { device } = useServices();
  const mutation = useMutation({
    mutationFn: (url: string) => device.openUrl(url),
    meta: { errorMessage: "No app on this device can open that." },
  });
  return mutation.mutate;
}
