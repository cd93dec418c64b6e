import { emailSchema } from "../../../domain/schemas/signIn";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { useSignIn } from "../../hooks/SignIn/useSignIn";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { TextField } from "../Common/TextField";
import { FAILURE_MESSAGES } from "./failureMessages";
import { ProviderButtons } from "./ProviderButtons";
import { TextButton } from "./TextButton";

interface EmailStepProps {
  defaultEmail: string;
}

export function EmailStep({ defaultEmail }: EmailStepProps) {
  const { linkCode, activity, failure, requestCode, verifyCode, returnToEmailStep } = useSignIn();
  const { fieldProps, submitForm } = useTextForm(emailSchema, defaultEmail, (email) =>
    linkCode ? verifyCode(email, linkCode) : requestCode(email),
  );

  return (
    <>
      {failure && <Notice tone="danger" message={FAILURE_MESSAGES[failure]} />}
      {linkCode && !failure && <Notice message="Confirm the address that this link was sent to." />}
      <TextField
        label="Your e-mail"
        placeholder="Your e-mail"
        hideLabel
        onDark
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        {...fieldProps}
      />
      <Button
        label={linkCode ? "Sign in" : "E-mail me a sign-in link"}
        loading={activity === "sending" || activity === "verifying"}
        onPress={submitForm}
      />
      {linkCode ? (
        <TextButton label="Start again" onPress={returnToEmailStep} />
      ) : (
        <ProviderButtons />
      )}
    </>
  );
}
