import { type ReactNode, useState } from "react";

import { type AddressValue, getCoordinates } from "@/domain/address";
import { createAddressValue } from "@/domain/place-suggestions";

import { SuggestionField } from "./suggestions/SuggestionField";

interface AddressFieldProps {
  label: string;
  value: AddressValue;
  onChange(value: AddressValue): void;
  errorMessage?: string;
  autoFocus?: boolean;
}

function getCaption(value: AddressValue, geocodedAddress: string | null): string {
  if (value.address.trim() === "") return "";
  if (!getCoordinates(value)) return "Kept as typed. Pick a suggestion to get the driving distance.";
  // A geocoder picks one match without asking, so the user must be able to check it.
  if (geocodedAddress !== null) return `Found at ${geocodedAddress}`;
  // The one-line field clips a whole address, so the caption repeats what follows its first part.
  return value.address.split(",").slice(1).join(",").trim();
}

export function AddressField({ value, onChange, ...fieldProps }: AddressFieldProps): ReactNode {
  const [geocodedAddress, setGeocodedAddress] = useState<string | null>(null);
  return (
    <SuggestionField
      {...fieldProps}
      placeholder="Street and town"
      place={{ ...value, name: value.address }}
      isPlaceName={false}
      caption={getCaption(value, geocodedAddress)}
      onChangeText={(address) => onChange({ address, lat: null, lng: null })}
      onSelect={(selection) => {
        setGeocodedAddress(selection.kind === "geocoded" ? selection.place.address : null);
        onChange(createAddressValue(selection));
      }}
    />
  );
}
