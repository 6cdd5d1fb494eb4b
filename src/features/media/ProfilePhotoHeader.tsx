import { type ReactNode, useRef, useState } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Pagination } from "react-native-reanimated-carousel";

import { Button } from "@/components/Button";
import { PhotoCaption } from "@/components/PhotoCaption";
import { Portrait, type PortraitSubject } from "@/components/Portrait";
import type { MediaItem } from "@/domain/media";
import { filterMedia } from "@/domain/profile-media";
import { PHOTO_COLORS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";
import { MEDIA_COLORS } from "@/theme/media-colors";
import { ColorSchemeContext } from "@/theme/theme-context";

import { useProfileMediaQuery } from "./media-queries";
import { MediaPager } from "./MediaPager";
import { openViewer } from "./open-viewer";
import { StoredImage } from "./StoredImage";
import { useAddMedia } from "./use-add-media";

const MAX_DOT_COUNT = 8;
/** A tall photo is cropped mostly at the bottom, because faces are near the top. */
const PHOTO_POSITION = { top: "25%", left: "50%" };

interface ProfilePhotoHeaderProps {
  person: PortraitSubject;
  style: StyleProp<ViewStyle>;
}

export function ProfilePhotoHeader({ person, style }: ProfilePhotoHeaderProps): ReactNode {
  const { data: profileMedia } = useProfileMediaQuery(person.id);
  const { height: windowHeight } = useWindowDimensions();
  const addMedia = useAddMedia(person.id);
  const photos = profileMedia ? filterMedia(profileMedia, "header") : [];

  return (
    <View style={[styles.header, style]}>
      {photos.length > 0 ? (
        <PhotoCarousel key={profileMedia?.coverMediaId} photos={photos} />
      ) : (
        <Portrait
          person={person}
          initialFontSize={Math.round(windowHeight / 9)}
          style={[StyleSheet.absoluteFill, styles.portrait]}
        />
      )}
      {profileMedia && photos.length === 0 && (
        // The gradient behind the button is light in both themes.
        <ColorSchemeContext value="light">
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Add photos"
            isLoading={addMedia.isImporting}
            onPress={addMedia.openMenu}
            style={styles.addButton}
          />
        </ColorSchemeContext>
      )}
      {addMedia.sheets}
    </View>
  );
}

function PhotoCarousel({ photos }: { photos: MediaItem[] }): ReactNode {
  const [lastIndex, setLastIndex] = useState(0);
  const index = Math.min(lastIndex, photos.length - 1);
  const progress = useSharedValue(0);
  // The touch that ends or interrupts a swipe must not open the viewer.
  const isSwiping = useRef(false);

  return (
    <>
      <MediaPager
        items={photos}
        index={index}
        progress={progress}
        onSwipeStart={() => (isSwiping.current = true)}
        onIndexChange={(newIndex) => {
          isSwiping.current = false;
          setLastIndex(newIndex);
        }}
        renderPage={(photo, photoIndex) => (
          <Pressable
            role="button"
            aria-label={`Photo ${photoIndex + 1} of ${photos.length}`}
            onPress={() => !isSwiping.current && openViewer(photo, { filter: "header" })}
            style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressedPhoto]}
          >
            <StoredImage path={photo.thumbnailUri} contentPosition={PHOTO_POSITION} />
            {photoIndex === index && <StoredImage path={photo.localUri} contentPosition={PHOTO_POSITION} />}
          </Pressable>
        )}
      />
      {photos.length > MAX_DOT_COUNT && (
        <PhotoCaption text={`${index + 1} of ${photos.length}`} style={styles.indicator} />
      )}
      {photos.length > 1 && photos.length <= MAX_DOT_COUNT && (
        <Pagination
          count={photos.length}
          progress={progress}
          containerStyle={[styles.indicator, styles.dots]}
          dotStyle={styles.dot}
          activeDotStyle={styles.activeDot}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { overflow: "hidden" },
  portrait: { paddingBottom: SPACING.lg },
  addButton: { position: "absolute", bottom: SPACING.md, alignSelf: "center", minHeight: 44 },
  pressedPhoto: { opacity: 0.9 },
  indicator: { position: "absolute", bottom: SPACING.md, alignSelf: "center", pointerEvents: "none" },
  dots: {
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADII.round,
    backgroundColor: PHOTO_COLORS.labelBackground,
  },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: MEDIA_COLORS.inactiveDot },
  activeDot: { backgroundColor: PHOTO_COLORS.text },
});
