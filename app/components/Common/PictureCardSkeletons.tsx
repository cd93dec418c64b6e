import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/layout";
import { PICTURE_CARD_HEIGHT } from "./PictureCard";
import { Skeleton } from "./Skeleton";

interface PictureCardSkeletonsProps {
  /** Read by screen readers. */
  label: string;
}

export function PictureCardSkeletons({ label }: PictureCardSkeletonsProps) {
  return (
    <View accessible accessibilityLabel={label} style={styles.list}>
      <Skeleton height={PICTURE_CARD_HEIGHT} radius={RADIUS.picture} />
      <Skeleton height={PICTURE_CARD_HEIGHT} radius={RADIUS.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
});
