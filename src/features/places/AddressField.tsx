import type { ReactNode } from "react";

import { TextField } from "@/components/TextField";

export interface AddressValue {
  address: string;
  lat: number | null;
  lng: number | null;
}

// PENDING
export function AddressField({
  label,
  value,
  onChange,
  errorMessage,
}: {
  label: string;
  value: AddressValue;
  onChange(value: AddressValue): void;
  errorMessage?: string;
  autoFocus?: boolean;
}): ReactNode {
  return (
    <TextField
      label={label}
      icon="location-outline"
      value={value.address}
      errorMessage={errorMessage}
      onChangeText={(address) => onChange({ address, lat: null, lng: null })}
    />
  );
}
