import type { ReactNode } from "react";

import { TextField } from "@/components/TextField";
import type { PlaceFields } from "@/domain/place";

// PENDING
export function PlaceField({
  value,
  onChange,
  errorMessage,
}: {
  value: PlaceFields;
  onChange(value: PlaceFields): void;
  errorMessage?: string;
}): ReactNode {
  return (
    <TextField
      isLabelHidden
      label="Place"
      placeholder="Where?"
      icon="location-outline"
      value={value.name}
      errorMessage={errorMessage}
      onChangeText={(name) => onChange({ name, address: "", lat: null, lng: null })}
    />
  );
}
