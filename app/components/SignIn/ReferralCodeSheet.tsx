import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { codeSchema } from "../../../domain/account/codes";
import { useSignIn } from "../../hooks/SignIn/useSignIn";
import { Button } from "../Common/Button";
import { Sheet } from "../Common/Sheet";
import { CodeField } from "./CodeField";

const formSchema = z.object({ code: codeSchema });

interface ReferralCodeSheetProps {
  onClose: () => void;
}

export function ReferralCodeSheet({ onClose }: ReferralCodeSheetProps) {
  const { referralCode, setReferralCode } = useSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: referralCode ?? "" },
  });
  const { field, fieldState } = useController({ control, name: "code" });
  const submitForm = handleSubmit(({ code }) => applyCode(code));

  function applyCode(code: string | null) {
    void setReferralCode(code);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Referred by a friend?"
      subtitle="A code counts only when you first sign up."
      onClose={onClose}
      footer={
        <>
          <Button label="Use this code" onPress={submitForm} />
          {referralCode && (
            <Button label="Remove code" variant="plain" onPress={() => applyCode(null)} />
          )}
        </>
      }
    >
      <CodeField
        label="Referral code"
        autoFocus
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
