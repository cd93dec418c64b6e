import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { IconButton } from "../Common/IconButton";

export function FloatingSafetyButton() {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="medkit"
      label="Safety"
      variant="floating"
      size="large"
      color={colors.tones.danger.foreground}
      onPress={() => navigation.navigate("Safety")}
    />
  );
}
