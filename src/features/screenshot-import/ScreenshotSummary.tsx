import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { confirmAction } from "@/components/ConfirmationHost";
import { IconButton } from "@/components/IconButton";
import { joinDetails } from "@/domain/text-format";
import { RADII, SPACING } from "@/theme/layout";

import type { ReadScreenshot } from "./read-screenshot";

interface ScreenshotSummaryProps {
  screenshot: ReadScreenshot;
  onStartOver(): void;
}

/** Shows the top of the screenshot, so that the user can check the fields against it. */
export function ScreenshotSummary({
  screenshot: { name, handle, media },
  onStartOver,
}: ScreenshotSummaryProps): ReactNode {
  const readDetails = joinDetails([name, handle && `@${handle}`]);

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Use another screenshot?",
      message: "This clears the form.",
      confirmLabel: "Start over",
    });
    if (isConfirmed) onStartOver();
  }

  return (
    <Card>
      <View style={styles.imageFrame}>
        <Image
          accessible
          accessibilityLabel="Your screenshot"
          source={{ uri: media.uris.original }}
          contentPosition="top"
          cachePolicy="none"
          style={styles.image}
        />
      </View>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="subheading">
            {name === null ? "Couldn't read name" : "Does this look right?"}
          </AppText>
          {name === null && <AppText variant="caption">You can type it below.</AppText>}
          {readDetails !== "" && <AppText variant="caption">{readDetails}</AppText>}
        </View>
        <IconButton
          variant="filled"
          icon="images-outline"
          label="Use another screenshot"
          onPress={confirmStartOver}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Yoga applies aspectRatio before maxWidth, so the two cannot share a view.
  imageFrame: { width: "100%", maxWidth: 360, alignSelf: "center" },
  image: { width: "100%", aspectRatio: 1.7, borderRadius: RADII.field },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
