import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { getCoordinates } from "@/domain/address";
import type { PlaceFields } from "@/domain/place";
import type { PlaceSelection } from "@/domain/place-suggestions";
import { SPACING } from "@/theme/layout";

import { MapSheet } from "../MapSheet";
import { SuggestionList } from "./SuggestionList";

interface SuggestionFieldProps extends Pick<
  TextFieldProps,
  "label" | "isLabelHidden" | "placeholder" | "autoFocus" | "errorMessage"
> {
  /** The field's text is the place's name. */
  place: PlaceFields;
  /** True for a date's place, and false for an address. */
  isPlaceName: boolean;
  /** Shown below the field while the suggestions are hidden. */
  caption: string;
  onChangeText(text: string): void;
  onSelect(selection: PlaceSelection): void;
}

/**
 * Suggests places for text without coordinates. The list outlasts the focus: people dismiss the keyboard to see all
 * of it, and collapsing it would move the next field while that one scrolls into view.
 */
export function SuggestionField({
  place,
  isPlaceName,
  caption,
  onChangeText,
  onSelect,
  ...fieldProps
}: SuggestionFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(fieldProps.autoFocus ?? false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const isLocated = getCoordinates(place) !== null;
  const isListOpen = isEditing && !isLocated;

  function stopEditing(): void {
    inputRef.current?.blur();
    setIsEditing(false);
  }

  function clearText(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  function selectPlace(selection: PlaceSelection): void {
    stopEditing();
    onSelect(selection);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        ref={inputRef}
        icon={isLocated ? "location" : "location-outline"}
        value={place.name}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChangeText}
        onFocus={() => setIsEditing(true)}
        onBlur={() => isLocated && setIsEditing(false)}
        onSubmitEditing={stopEditing}
        trailing={
          isLocated && !isEditing ? (
            <IconButton
              variant="plain"
              icon="map-outline"
              label="Show map"
              onPress={() => setIsMapOpen(true)}
            />
          ) : (
            place.name !== "" && (
              <IconButton variant="plain" icon="close-circle" label="Clear" onPress={clearText} />
            )
          )
        }
      />
      {isListOpen && (
        <SuggestionList
          text={place.name.trim()}
          isPlaceName={isPlaceName}
          onSelect={selectPlace}
          onClose={stopEditing}
        />
      )}
      {!isListOpen && caption !== "" && (
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
      )}
      {isMapOpen && (
        <MapSheet
          title={isPlaceName ? place.name : fieldProps.label}
          place={place}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
});
