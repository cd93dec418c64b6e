import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { formatCode } from "../../domain/account/codes";
import { Button } from "../components/Common/Button";
import { CompactText } from "../components/Common/CompactText";
import { Notice } from "../components/Common/Notice";
import { PolicyLinks } from "../components/Common/PolicyLinks";
import { SafetyButton } from "../components/Common/SafetyButton";
import { CodeStep } from "../components/SignIn/CodeStep";
import { EmailStep } from "../components/SignIn/EmailStep";
import { ReferralCodeSheet } from "../components/SignIn/ReferralCodeSheet";
import { SignInBackdrop } from "../components/SignIn/SignInBackdrop";
import { TextButton } from "../components/SignIn/TextButton";
import { OVERLAY_COLORS } from "../constants/colors";
import { RADIUS } from "../constants/layout";
import { useRuntime } from "../contexts/RuntimeContext";
import { useIsSignedIn } from "../hooks/SignIn/useIsSignedIn";
import { useSignIn } from "../hooks/SignIn/useSignIn";
import type { RootScreenProps } from "../navigation/routes";

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const { session, links } = useRuntime();
  const { email, referralCode, returnToEmailStep } = useSignIn();
  const isSignedIn = useIsSignedIn();
  const hasPendingTrip = useStore(links.store, (state) => state.pendingShareToken !== null);
  const [defaultEmail, setDefaultEmail] = useState(session.store.getState().email ?? "");
  const [isEditingReferral, setIsEditingReferral] = useState(false);

  // Renewing an expired session keeps the account, so the navigator is not rebuilt.
  useEffect(() => {
    if (isSignedIn && navigation.canGoBack()) navigation.goBack();
  }, [isSignedIn, navigation]);

  function skipSignIn() {
    if (navigation.canGoBack()) return navigation.goBack();
    void session.continueAsGuest();
    navigation.replace("Home");
  }

  function changeEmail() {
    setDefaultEmail(email ?? "");
    void returnToEmailStep();
  }

  return (
    <SignInBackdrop
      topBar={
        <CompactText>
          <Button
            label="Not now"
            accessibilityHint="Plan trips on this phone without an account"
            variant="translucent"
            size="small"
            onPress={skipSignIn}
            style={styles.pill}
          />
          <SafetyButton onPress={() => navigation.navigate("Safety")} />
        </CompactText>
      }
    >
      {hasPendingTrip && <Notice icon="map" message="Sign in to open the trip shared with you." />}
      {email ? (
        <CodeStep email={email} onChangeEmail={changeEmail} />
      ) : (
        <EmailStep defaultEmail={defaultEmail} />
      )}
      <View>
        {(!email || referralCode) && (
          <TextButton
            label={
              referralCode ? `Referral code ${formatCode(referralCode)}` : "Have a referral code?"
            }
            icon={referralCode ? "pencil" : undefined}
            onPress={() => setIsEditingReferral(true)}
          />
        )}
        {!email && <PolicyLinks color={OVERLAY_COLORS.mutedText} />}
      </View>
      {isEditingReferral && <ReferralCodeSheet onClose={() => setIsEditingReferral(false)} />}
    </SignInBackdrop>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill },
});
