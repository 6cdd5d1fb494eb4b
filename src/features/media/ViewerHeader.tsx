import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { formatRelativeDay, formatTime } from "@/domain/date-format";
import { getLocalDay } from "@/domain/local-time";
import type { MediaItem } from "@/domain/media";
import { joinDetails } from "@/domain/text-format";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { useToday } from "@/services/use-today";

interface ViewerHeaderProps {
  item: MediaItem;
  index: number;
  itemCount: number;
  onClose(): void;
  onShowIndex(index: number): void;
}

export function ViewerHeader({ item, index, itemCount, onClose, onShowIndex }: ViewerHeaderProps): ReactNode {
  const today = useToday();
  const { uses24HourClock } = useRegionalFormats();
  const captureTime = { timestamp: item.capturedAt, utcOffsetMinutes: item.utcOffsetMinutes };

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <View accessible aria-live="polite" style={styles.titles}>
        <AppText variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatRelativeDay(getLocalDay(captureTime), today, "short")}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {joinDetails([formatTime(captureTime, uses24HourClock), `${index + 1} of ${itemCount}`])}
        </AppText>
      </View>
      {itemCount > 1 && (
        <>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label="Previous"
            disabled={index === 0}
            onPress={() => onShowIndex(index - 1)}
          />
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label="Next"
            disabled={index === itemCount - 1}
            onPress={() => onShowIndex(index + 1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  titles: { flex: 1, marginLeft: 10 },
});
