import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useFollowLayout } from "../../hooks/Follow/useFollowLayout";
import { useVoice } from "../../hooks/Follow/useVoice";
import { IconButton } from "../Common/IconButton";
import { FloatingSafetyButton } from "./FloatingSafetyButton";

interface DriveMapButtonsProps {
  /** The traveller has moved the map, which no longer tracks the position. */
  isCameraSuspended: boolean;
  onRecenter: () => void;
}

export function DriveMapButtons({ isCameraSuspended, onRecenter }: DriveMapButtonsProps) {
  const { colors } = useTheme();
  const { isMuted, toggleMuted } = useVoice();
  const { isShort, isLandscape } = useFollowLayout();
  // A short screen has room for one row of two; the options sheet also holds the voice switch.
  const isRow = isShort && !isLandscape;
  return (
    <View style={[styles.buttons, isRow && styles.row]}>
      {!isRow && (
        <IconButton
          icon={isMuted ? "volume-mute" : "volume-high"}
          label={isMuted ? "Unmute voice" : "Mute voice"}
          variant="floating"
          size="large"
          color={colors.text}
          onPress={toggleMuted}
        />
      )}
      <IconButton
        icon="locate"
        label="Recentre"
        variant={isCameraSuspended ? "primary" : "floating"}
        size="large"
        color={isCameraSuspended ? undefined : colors.text}
        onPress={onRecenter}
      />
      <FloatingSafetyButton />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: "flex-end", gap: SPACING.sm, paddingHorizontal: SPACING.md },
  row: { flexDirection: "row" },
});
