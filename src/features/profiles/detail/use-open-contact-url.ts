import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/services/services-context";

/** Returns a function that opens a call, text, mail or Instagram link in its app. */
export function useOpenContactUrl(): (url: string) => void {
  const { device } = useServices();
  const mutation = useMutation({
    mutationFn: (url: string) => device.openUrl(url),
    meta: { errorMessage: "No app on this device can open that." },
  });
  return mutation.mutate;
}
