import { StyleSheet } from "react-native";

import { RADIUS } from "../../constants/layout";
import { Button } from "./Button";

interface SafetyButtonProps {
  onPress: () => void;
}

export function SafetyButton({ onPress }: SafetyButtonProps) {
  return (
    <Button
      label="Safety"
      icon="medkit"
      variant="danger"
      size="small"
      onPress={onPress}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill },
});
