import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { Skeleton } from "../Common/Skeleton";

interface RowSkeletonsProps {
  /** Read by screen readers. */
  label: string;
}

export function RowSkeletons({ label }: RowSkeletonsProps) {
  return (
    <View accessible accessibilityLabel={label} aria-busy style={styles.rows}>
      <Skeleton height={104} radius={RADIUS.card} />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={52} radius={RADIUS.control} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
});
