import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { PlaceSelection } from "@/domain/place-suggestions";
import { LocatorError, type LocatorErrorReason } from "@/services/locator";
import { useServices } from "@/services/services-context";

import { SuggestionNote } from "./SuggestionNote";
import { SuggestionRow } from "./SuggestionRow";
import { isSearchable } from "./use-address-search";

type LookupKind = "geocoded" | "current";

interface LocatorRowsProps {
  text: string;
  /** True when `text` is a name that the current location can be added to, instead of replacing it. */
  isPlaceName: boolean;
  onSelect(selection: PlaceSelection): void;
}

const REASON_MESSAGES: Record<LocatorErrorReason, string> = {
  "permission-denied": "That needs location access, which is off for Fondly.",
  "location-disabled": "Location is turned off on this device. Turn it on, or type the address.",
  "not-found": "Maps couldn't find that. Try adding the town, or save it as typed.",
};

const FAILURE_MESSAGES: Record<LookupKind, string> = {
  geocoded: "Maps didn't answer. Check your connection and try again.",
  current: "Your location isn't available right now. Try again, or type the address.",
};

/** The lookups that use the device's own maps. Unmounting drops the result of a pending one. */
export function LocatorRows({ text, isPlaceName, onSelect }: LocatorRowsProps): ReactNode {
  const { locator, device } = useServices();
  const lookup = useMutation({
    mutationFn: (kind: LookupKind) =>
      kind === "geocoded" ? locator.findAddress(text) : locator.findCurrentAddress(),
  });
  const reason = lookup.error instanceof LocatorError ? lookup.error.reason : null;

  function startLookup(kind: LookupKind): void {
    if (lookup.isPending && lookup.variables === kind) return;
    lookup.mutate(kind, {
      onSuccess: (located) => onSelect({ kind, place: { name: text || located.address, ...located } }),
    });
  }

  return (
    <>
      {isSearchable(text) && (
        <SuggestionRow
          icon="search-outline"
          title={`Find “${text}”`}
          detail="Online, with this device's maps"
          isLoading={lookup.isPending && lookup.variables === "geocoded"}
          onPress={() => startLookup("geocoded")}
        />
      )}
      {(isPlaceName || !isSearchable(text)) && (
        <SuggestionRow
          icon="navigate-outline"
          title="Use current location"
          detail={isPlaceName && text !== "" ? `As the address of “${text}”` : ""}
          isLoading={lookup.isPending && lookup.variables === "current"}
          onPress={() => startLookup("current")}
        />
      )}
      {lookup.isError && (
        <SuggestionNote
          role="alert"
          message={reason ? REASON_MESSAGES[reason] : FAILURE_MESSAGES[lookup.variables]}
          action={
            reason === "permission-denied"
              ? { label: "Open Settings", onPress: () => void device.openSystemSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}
