import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { Sheet } from "@/components/Sheet";
import { SwitchRow } from "@/components/SwitchRow";
import type { WrappedStory } from "@/domain/wrapped-story";
import { useServices } from "@/services/services-context";
import { COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";

import { SHARE_IMAGE_PIXEL_SIZE, shareImage } from "./share-image";
import { ShareCard } from "./ShareCard";

/** The height that the sheet needs besides the preview. */
const CONTROLS_HEIGHT = 350;
const MIN_PREVIEW_HEIGHT = 240;
const MAX_PREVIEW_HEIGHT = 500;

export function ShareSheet({ story, onClose }: { story: WrappedStory; onClose(): void }): ReactNode {
  const services = useServices();
  const { height: windowHeight, scale: pixelRatio } = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const [showsPeople, setShowsPeople] = useState(false);
  const shareMutation = useMutation({
    mutationFn: (card: View) => shareImage(services, card, story.year),
    meta: { errorMessage: "The image couldn't be shared. Try again." },
  });

  // Android captures a view at its own size, so the card is laid out at the image's pixel size and only shown smaller.
  const cardWidth = SHARE_IMAGE_PIXEL_SIZE.width / pixelRatio;
  const cardHeight = SHARE_IMAGE_PIXEL_SIZE.height / pixelRatio;
  const previewHeight = Math.min(
    MAX_PREVIEW_HEIGHT,
    Math.max(MIN_PREVIEW_HEIGHT, windowHeight - CONTROLS_HEIGHT),
  );
  const previewScale = previewHeight / cardHeight;

  function shareCard(): void {
    if (cardRef.current) shareMutation.mutate(cardRef.current);
  }

  return (
    <Sheet
      title="Share your year"
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label="Share image"
          isLoading={shareMutation.isPending}
          onPress={shareCard}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Preview of your year in numbers, ${showsPeople ? "with" : "without"} names and faces`}
        style={[styles.preview, { width: cardWidth * previewScale, height: previewHeight }]}
      >
        <View
          aria-hidden
          style={{ width: cardWidth, height: cardHeight, transform: [{ scale: previewScale }] }}
        >
          <ShareCard
            ref={cardRef}
            story={story}
            showsPeople={showsPeople}
            width={cardWidth}
            height={cardHeight}
          />
        </View>
      </View>
      {story.topPeople.length > 0 && (
        <ListCard>
          <SwitchRow
            title="Show names and faces"
            subtitle={showsPeople ? "Your top people and place" : "Only numbers for now"}
            value={showsPeople}
            onChange={setShowsPeople}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    overflow: "hidden",
    boxShadow: COLORS.light.selectionShadow,
  },
});
