import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { Touchable } from "@/components/Touchable";
import { useSound } from "@/components/use-sound";
import type { SoundSource } from "@/services/audio";
import { MIN_TOUCH_SIZE } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { useIsInBackground } from "../use-is-in-background";

interface SoundRowProps extends ListRowProps {
  /** Null stops the preview. */
  source: SoundSource | null;
}

/** A `ListRow` beside a button that previews `source`. */
export function SoundRow({ source, ...rowProps }: SoundRowProps): ReactNode {
  const styles = useStyles();
  const [isPlaying, setIsPlaying] = useState(false);
  const isInBackground = useIsInBackground();
  // A preview that is only paused would resume aloud when the phone is next unlocked.
  if (isPlaying && (source === null || isInBackground)) setIsPlaying(false);
  useSound(isPlaying ? source : null, { mode: "speaker", onEnd: () => setIsPlaying(false) });

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow trailing={null} {...rowProps} />
      </View>
      <Touchable
        aria-label={`${isPlaying ? "Stop" : "Play"} ${rowProps.title}`}
        onPress={() => setIsPlaying(!isPlaying)}
        style={styles.previewButton}
      >
        <Icon name={isPlaying ? "stop-circle" : "play-circle"} size={32} />
      </Touchable>
    </View>
  );
}

/** A `SoundRow` that is one choice of several. Choosing it plays nothing, because the user may be on a date. */
export function SoundOption({ isSelected, ...rowProps }: SoundRowProps & { isSelected: boolean }): ReactNode {
  return (
    <SoundRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? "textPrimary" : "textSecondary"}
        />
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  details: { flex: 1 },
  previewButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
