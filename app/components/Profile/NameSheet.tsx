import { displayNameSchema } from "../../../domain/schemas/profile";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { Button } from "../Common/Button";
import { Sheet } from "../Common/Sheet";
import { TextField } from "../Common/TextField";

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps) {
  const { profile } = useAccount();
  const attemptSave = useSaveAttempt();
  const { fieldProps, submitForm } = useTextForm(displayNameSchema, displayName, async (name) => {
    if (await attemptSave(profile.setDisplayName(name))) onClose();
  });

  return (
    <Sheet
      visible
      title="What should we call you?"
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <TextField
        label="Your name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        {...fieldProps}
      />
    </Sheet>
  );
}
