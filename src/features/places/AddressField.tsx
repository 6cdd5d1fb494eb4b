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

/** A geocoder picks one match without asking, so `geocodedAddress` is shown for the user to check. */
function getCaption(value: AddressValue, geocodedAddress: string | null): string {
  if (value.address.trim() === "") return "";
  if (!getCoordinates(value)) return "Kept as typed. Pick a suggestion to get the driving distance.";
  return geocodedAddress === null ? "" : `Found at ${geocodedAddress}`;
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
