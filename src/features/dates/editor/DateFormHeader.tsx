import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Avatar } from "@/components/Portrait";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Sheet } from "@/components/Sheet";
import { Touchable } from "@/components/Touchable";
import type { DatePerson, DateStatus } from "@/domain/date-entry";
import { PersonPicker } from "@/features/people/PersonPicker";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { usePersonOverview } from "./use-person-overview";

interface DateFormHeaderProps {
  person: DatePerson | null;
  status: DateStatus;
  isNewDate: boolean;
  onChangePerson(person: DatePerson): void;
}

export function DateFormHeader({
  person,
  status,
  isNewDate,
  onChangePerson,
}: DateFormHeaderProps): ReactNode {
  const styles = useStyles();
  const overview = usePersonOverview(person);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const titles: Record<DateStatus, string> = {
    planned: isNewDate ? "Plan a date" : "The plan",
    done: "How was it?",
    cancelled: "Called off",
  };

  function selectPerson(selectedPerson: DatePerson): void {
    onChangePerson(selectedPerson);
    setIsPickerOpen(false);
  }

  return (
    <ScreenHeader
      navigation="close"
      overline={person ? `With ${person.name}` : "New date"}
      title={titles[status]}
    >
      {person && (
        <Touchable aria-label="Change who this date is with" onPress={() => setIsPickerOpen(true)}>
          <Avatar
            person={overview?.profile ?? { id: person.id ?? "", name: person.name, coverPath: null }}
            size={MIN_TOUCH_SIZE}
          />
          <View style={styles.editBadge}>
            <Icon name="swap-horizontal" size={11} color="buttonText" />
          </View>
        </Touchable>
      )}
      {isPickerOpen && (
        <Sheet title="Who with?" onClose={() => setIsPickerOpen(false)}>
          <PersonPicker canAddPerson onSelect={selectPerson} />
        </Sheet>
      )}
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  editBadge: {
    position: "absolute",
    right: -3,
    bottom: -3,
    width: 19,
    height: 19,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    backgroundColor: colors.buttonBackground[1],
  },
}));
