import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";

export function useIsInBackground(): boolean {
  return useObservable(useServices().appStatus) === "background";
}
