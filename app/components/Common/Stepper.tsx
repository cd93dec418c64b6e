import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  hint,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}: StepperProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={[styles.text, isLargeText && styles.fullWidth]}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="label" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          variant="tinted"
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText aria-live="polite" variant="heading" align="center" tabular style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          variant="tinted"
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 100 },
  fullWidth: { flexBasis: "100%" },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  value: { minWidth: 32 },
});
