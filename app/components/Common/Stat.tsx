import { StyleSheet, View } from "react-native";

import { AppText, type TextTone } from "./AppText";

export interface StatProps {
  value: string;
  label: string;
  tone?: TextTone;
}

export function Stat({ value, label, tone }: StatProps) {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.stat}>
      <AppText variant="title" tone={tone} tabular>
        {value}
      </AppText>
      <AppText variant="caption" tone={tone === "onDark" ? "onDarkMuted" : "muted"}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
});
