import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Portrait, type PortraitSubject } from "@/components/Portrait";

// PENDING
export function ProfilePhotoHeader({
  person,
  style,
}: {
  person: PortraitSubject;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  return <Portrait person={person} initialFontSize={110} style={style} />;
}
