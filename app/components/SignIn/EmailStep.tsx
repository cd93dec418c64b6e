import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { emailSchema } from "../../../domain/schemas/signIn";
import { useSignIn } from "../../hooks/SignIn/useSignIn";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { TextField } from "../Common/TextField";
import { FAILURE_MESSAGES } from "./failureMessages";
import { ProviderButtons } from "./ProviderButtons";
import { TextButton } from "./TextButton";

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  defaultEmail: string;
}

export function EmailStep({ defaultEmail }: EmailStepProps) {
  const { linkCode, activity, failure, requestCode, verifyCode, returnToEmailStep } = useSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: "email" });
  const submitForm = handleSubmit(({ email }) =>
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
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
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
