import { codeSchema } from "../../../domain/account/codes";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { useSignIn } from "../../hooks/SignIn/useSignIn";
import { Button } from "../Common/Button";
import { Sheet } from "../Common/Sheet";
import { CodeField } from "./CodeField";

interface ReferralCodeSheetProps {
  onClose: () => void;
}

export function ReferralCodeSheet({ onClose }: ReferralCodeSheetProps) {
  const { referralCode, setReferralCode } = useSignIn();
  const { fieldProps, submitForm } = useTextForm(codeSchema, referralCode ?? "", applyCode);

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
      <CodeField label="Referral code" autoFocus {...fieldProps} />
    </Sheet>
  );
}
