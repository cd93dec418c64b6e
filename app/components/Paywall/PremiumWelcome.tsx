import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useSuccessHaptic } from "../../hooks/Common/useSuccessHaptic";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { EmptyState } from "../Common/EmptyState";
import { Screen } from "../Common/Screen";

const DISPLAY_DURATION_MS = 2_000;
const TITLE = "Welcome to Premium";

/** The Paywall's success state. It closes the Paywall by itself. */
export function PremiumWelcome() {
  const navigation = useAppNavigation();
  useSuccessHaptic();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
    const timer = setTimeout(
      () => navigation.isFocused() && navigation.goBack(),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <Screen scroll testID="paywall">
      <EmptyState
        landscape="dunes"
        title={TITLE}
        message="Every trip, download and route pack is yours."
        action={{ label: "Continue", onPress: navigation.goBack }}
      />
    </Screen>
  );
}
