import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { usePhotoUri } from "../../hooks/Journal/usePhoto";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";

interface PhotoImageProps {
  photoKey: string;
  variant: "thumbnail" | "full";
}

/** Fills its parent with the photo, or with the reason why it cannot be shown. */
export function PhotoImage({ photoKey, variant }: PhotoImageProps) {
  const uri = usePhotoUri(photoKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isFull = variant === "full";

  if (uri === undefined) return null;
  if (uri !== null && uri !== failedUri) {
    return (
      <Image
        testID="journal-photo"
        source={{ uri }}
        contentFit={isFull ? "contain" : "cover"}
        // The source is a local file. A disk cache would keep a copy after its deletion.
        cachePolicy="memory"
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const tone = isFull ? "onDarkMuted" : "muted";
  return (
    <View style={[styles.placeholder, isFull && styles.fullPlaceholder]}>
      <Icon name="image-off-outline" size={isFull ? 48 : 18} tone={tone} />
      <AppText
        variant={isFull ? "heading" : "caption"}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={isFull ? undefined : 1}
      >
        {uri === null ? "Not on this phone" : "Can't be opened"}
      </AppText>
      {isFull && uri === null && (
        <AppText tone={tone} align="center">
          Look for it on the phone that added it.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: SPACING.xs,
  },
  fullPlaceholder: { padding: SPACING.xl },
});
