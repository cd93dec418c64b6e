import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";

interface AddStopPromptProps {
  stopCount: number;
  onPress(): void;
}

const QUESTIONS = ["Where are you starting?", "Where to next?"];

/** Ends the list of stops. It leads the traveller until the trip has its first leg. */
export function AddStopPrompt({ stopCount, onPress }: AddStopPromptProps) {
  const question: string | undefined = QUESTIONS[stopCount];
  return (
    <View style={styles.prompt}>
      {question && (
        <AppText accessibilityRole="header" variant="heading" align="center">
          {question}
        </AppText>
      )}
      <Button
        label="Find a stop"
        icon="search"
        variant={question ? "primary" : "surface"}
        onPress={onPress}
      />
      <AppText variant="label" tone="muted" align="center">
        Or press and hold the map to drop a pin.
        {question ? "" : " Hold a stop to move it, or swipe it left to remove it."}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md, paddingTop: SPACING.xl },
});
