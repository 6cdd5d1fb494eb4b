import { type ReactNode, type Ref, useState } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { Avatar } from "@/components/Portrait";
import { QueryFallback } from "@/components/QueryContent";
import { SearchField } from "@/components/SearchField";
import { Touchable } from "@/components/Touchable";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listPersonOptions, type PersonOption } from "@/db/person-options";
import type { DatePerson } from "@/domain/date-entry";
import { formatDay } from "@/domain/date-format";
import { getDeviceDay } from "@/domain/local-time";
import { profileNameSchema } from "@/domain/profile";
import { joinDetails } from "@/domain/text-format";
import { useNow } from "@/services/use-now";
import { SPACING } from "@/theme/layout";

interface PersonPickerProps {
  onSelect(person: DatePerson): void;
  /** Offers the typed name as someone new, who is then selected with a null id. */
  canAddPerson?: boolean;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** Offers the most recent people, and searches the others by name. */
export function PersonPicker({
  onSelect,
  canAddPerson = false,
  errorMessage,
  ref,
}: PersonPickerProps): ReactNode {
  const now = useNow();
  const [searchText, setSearchText] = useState("");
  const typedName = searchText.trim();
  const query = useDatabaseQuery(
    ["personOptions", typedName],
    (reader) => listPersonOptions(reader, typedName, now),
    { keepsPreviousData: true },
  );
  const options = query.data ?? [];
  const nameErrorMessage = typedName
    ? profileNameSchema.safeParse(typedName).error?.issues[0]?.message
    : undefined;

  function selectPerson({ id, name }: DatePerson): void {
    Keyboard.dismiss();
    onSelect({ id, name });
  }

  function describeOption({ lastDoneDay, whereWeMet }: PersonOption): string {
    const lastDate = lastDoneDay
      ? `Last date ${formatDay(lastDoneDay, getDeviceDay(now), "short")}`
      : "No dates yet";
    return joinDetails([lastDate, whereWeMet]);
  }

  // Two people may share a name, and a tile has no room for what tells them apart.
  const hasRepeatedName = new Set(options.map(({ name }) => name)).size < options.length;

  return (
    <>
      <SearchField
        ref={ref}
        label={canAddPerson ? "Search or add a name" : "Search by name"}
        autoCapitalize="words"
        returnKeyType="done"
        value={searchText}
        onChangeText={setSearchText}
        errorMessage={nameErrorMessage ?? errorMessage}
      />
      {query.isError && <QueryFallback query={query} />}
      {typedName !== "" || hasRepeatedName ? (
        <View style={styles.rows}>
          {options.map((option) => (
            <ListRow
              key={option.id}
              leading={<Avatar person={option} size={40} />}
              title={option.name}
              subtitle={describeOption(option)}
              trailing={null}
              onPress={() => selectPerson(option)}
            />
          ))}
          {!canAddPerson && options.length === 0 && (
            <ListRow title="No one by that name" subtitle="Check the spelling" />
          )}
          {canAddPerson && typedName !== "" && !nameErrorMessage && (
            <ListRow
              icon="person-add-outline"
              title={`Add ${typedName}`}
              subtitle="As someone new"
              trailing={null}
              onPress={() => selectPerson({ id: null, name: typedName })}
            />
          )}
        </View>
      ) : (
        options.length > 0 && (
          <View style={styles.tiles}>
            {options.map((option) => (
              <Touchable
                key={option.id}
                aria-label={`${option.name}, ${describeOption(option)}`}
                haptic="selection"
                onPress={() => selectPerson(option)}
                style={styles.tile}
              >
                <Avatar person={option} size={54} />
                <AppText
                  variant="caption"
                  color="textPrimary"
                  weight="medium"
                  numberOfLines={1}
                  style={styles.tileName}
                >
                  {option.name}
                </AppText>
              </Touchable>
            ))}
          </View>
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -SPACING.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  tile: { width: "25%", alignItems: "center", gap: SPACING.xs, paddingHorizontal: 2 },
  tileName: { maxWidth: "100%" },
});
