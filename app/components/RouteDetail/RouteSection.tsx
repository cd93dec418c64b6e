import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SectionHeader } from "../Common/SectionHeader";

interface RouteSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function RouteSection({ title, detail, children }: RouteSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
