import { StyleSheet } from "react-native";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { Button } from "../Common/Button";
import { IconButton } from "../Common/IconButton";

interface PlanDaysButtonProps {
  onPress(): void;
}

export function PlanDaysButton({ onPress }: PlanDaysButtonProps) {
  const props = {
    label: "Plan days",
    icon: "calendar-outline",
    variant: "plain",
    onPress,
  } as const;
  return useIsNarrow() ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} size="small" style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 0 },
});
