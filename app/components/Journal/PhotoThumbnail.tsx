import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { OVERLAY_COLORS } from "../../constants/colors";
import { UPLOAD_STATES } from "../../constants/journal";
import { PRESSED_OPACITY, RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { usePhotoUri, useUploadState } from "../../hooks/Journal/usePhoto";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { PhotoImage } from "./PhotoImage";

interface PhotoThumbnailProps {
  photoKey: string;
  index: number;
  /** The number of further photos that this thumbnail stands for. */
  hiddenCount: number;
  onPress(index: number): void;
}

export const PhotoThumbnail = memo(function PhotoThumbnail(props: PhotoThumbnailProps) {
  const { photoKey, index, hiddenCount, onPress } = props;
  const { colors } = useTheme();
  const isAbsent = usePhotoUri(photoKey) === null;
  const uploadState = useUploadState(photoKey);
  const badge = uploadState && UPLOAD_STATES[uploadState];
  const labelParts = [
    `Photo ${index + 1}`,
    isAbsent ? "not on this phone" : badge?.label.toLowerCase(),
    hiddenCount > 0 && `and ${hiddenCount} more`,
  ];

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(index)}
      style={({ pressed }) => [
        styles.thumbnail,
        { backgroundColor: colors.tones.neutral.background },
        pressed && styles.pressed,
      ]}
    >
      {!(isAbsent && hiddenCount > 0) && <PhotoImage photoKey={photoKey} variant="thumbnail" />}
      {hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.more]}>
          <AppText variant="heading" tone="onDark">
            +{hiddenCount}
          </AppText>
        </View>
      )}
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors.tones[badge.tone].background }]}>
          <Icon name={badge.icon} size={14} color={colors.tones[badge.tone].foreground} />
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1, overflow: "hidden", borderRadius: RADIUS.control },
  pressed: { opacity: PRESSED_OPACITY },
  more: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: OVERLAY_COLORS.darkFill,
  },
  badge: {
    position: "absolute",
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
