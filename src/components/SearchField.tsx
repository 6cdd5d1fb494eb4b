import type { ReactNode } from "react";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      isRound
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
