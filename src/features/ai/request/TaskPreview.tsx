import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { type AiTask, createJpegDataUrl } from "@/domain/ai/tasks";

/** Shows the request's own text or image bytes, not a description of them. */
export function TaskPreview({ task: { input, instructions } }: { task: AiTask }): ReactNode {
  return (
    <>
      <Card title="From your journal">
        {input.type === "text" ? (
          <AppText>{input.text}</AppText>
        ) : (
          <Image
            accessible
            accessibilityLabel="The photo that is sent"
            source={{ uri: createJpegDataUrl(input.jpegBase64) }}
            cachePolicy="none"
            contentFit="contain"
            style={styles.photo}
          />
        )}
      </Card>
      <Card title="Fondly's instructions">
        <AppText variant="caption">{instructions}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 200 } });
