import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { Stat, type StatProps } from "./Stat";

interface StatRowProps {
  stats: StatProps[];
}

export function StatRow({ stats }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.sm },
});
