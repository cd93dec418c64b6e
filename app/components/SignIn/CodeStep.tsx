import { StyleSheet, View } from "react-native";
import { codeSchema } from "../../../domain/account/codes";
import { OVERLAY_COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useToast } from "../../contexts/ToastContext";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { useSignIn } from "../../hooks/SignIn/useSignIn";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { CodeField } from "./CodeField";
import { FAILURE_MESSAGES } from "./failureMessages";
import { TextButton } from "./TextButton";

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { activity, failure, requestCode, verifyCode, clearFailure } = useSignIn();
  const { showToast } = useToast();
  const { fieldProps, submitForm, resetForm } = useTextForm(codeSchema, "", (code) =>
    verifyCode(email, code),
  );
  const isCodeFailure = failure === "code_invalid" || failure === "code_expired";

  function changeCode(text: string) {
    fieldProps.onChangeText(text);
    clearFailure();
  }

  async function resendCode() {
    if (!(await requestCode(email))) return;
    resetForm();
    showToast({ message: "We've sent a new link and code." });
  }

  return (
    <>
      <View style={styles.message}>
        <AppText accessibilityRole="header" variant="title" tone="onDark" align="center">
          Check your e-mail
        </AppText>
        <AppText variant="labelStrong" tone="onDark" align="center">
          {email}
        </AppText>
        <AppText variant="label" tone="onDarkMuted" align="center">
          Tap the link, or type the code here.
        </AppText>
      </View>
      {failure && !isCodeFailure && <Notice tone="danger" message={FAILURE_MESSAGES[failure]} />}
      <CodeField
        label="Sign-in code"
        placeholder="Sign-in code"
        hideLabel
        onDark
        icon="key-outline"
        autoComplete="one-time-code"
        {...fieldProps}
        error={fieldProps.error ?? (isCodeFailure ? FAILURE_MESSAGES[failure] : undefined)}
        onChangeText={changeCode}
      />
      <Button label="Sign in" loading={activity === "verifying"} onPress={submitForm} />
      <View style={styles.links}>
        <TextButton label="Send again" loading={activity === "sending"} onPress={resendCode} />
        <TextButton label="Change e-mail" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: OVERLAY_COLORS.darkFill,
  },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
