import type { ReactNode } from "react";

import type { PlaceFields } from "@/domain/place";

import { SuggestionField } from "./suggestions/SuggestionField";

interface PlaceFieldProps {
  value: PlaceFields;
  onChange(value: PlaceFields): void;
  errorMessage?: string;
}

export function PlaceField({ value, onChange, errorMessage }: PlaceFieldProps): ReactNode {
  return (
    <SuggestionField
      isPlaceName
      isLabelHidden
      label="Place"
      placeholder="Where?"
      place={value}
      caption={value.address === value.name ? "" : value.address}
      errorMessage={errorMessage}
      onChangeText={(name) => onChange({ name, address: "", lat: null, lng: null })}
      onSelect={({ place }) => onChange(place)}
    />
  );
}
