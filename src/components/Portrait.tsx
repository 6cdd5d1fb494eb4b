import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { getInitial } from "@/domain/text-format";
import { useServices } from "@/services/services-context";
import { type Gradient, PHOTO_COLORS, PORTRAIT_GRADIENTS } from "@/theme/colors";

import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";

export interface PortraitSubject {
  id: string;
  name: string;
  /** Relative to the documents directory. */
  coverPath: string | null;
}

interface PortraitProps {
  person: PortraitSubject;
  initialFontSize: number;
  style: StyleProp<ViewStyle>;
}

function selectGradient(id: string): Gradient {
  const gradients = Object.values(PORTRAIT_GRADIENTS);
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return gradients[checksum % gradients.length] ?? PORTRAIT_GRADIENTS.peach;
}

/** A person's cover photo over their initial, which shows when there is no photo or it fails to load. */
export function Portrait({ person, initialFontSize, style }: PortraitProps): ReactNode {
  const { fileStore } = useServices();
  return (
    <View aria-hidden style={[styles.portrait, style]}>
      <GradientFill colors={selectGradient(person.id)} />
      <AppText
        weight="semibold"
        allowFontScaling={false}
        style={{ color: PHOTO_COLORS.initial, fontSize: initialFontSize, lineHeight: initialFontSize * 1.3 }}
      >
        {getInitial(person.name)}
      </AppText>
      {person.coverPath !== null && (
        <Image
          source={{ uri: fileStore.getDocumentUri(person.coverPath) }}
          recyclingKey={person.coverPath}
          // A disk cache would keep a copy of a photo that is later moved to the Vault.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function Avatar({ person, size = 46 }: { person: PortraitSubject; size?: number }): ReactNode {
  return (
    <Portrait
      person={person}
      initialFontSize={size * 0.42}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
