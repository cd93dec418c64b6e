import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { displayNameSchema } from "../../../domain/schemas/profile";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { Button } from "../Common/Button";
import { Sheet } from "../Common/Sheet";
import { TextField } from "../Common/TextField";

const formSchema = z.object({ displayName: displayNameSchema });

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps) {
  const { profile } = useAccount();
  const attemptSave = useSaveAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const { field, fieldState } = useController({ control, name: "displayName" });
  const submitForm = handleSubmit(async (values) => {
    if (await attemptSave(profile.setDisplayName(values.displayName))) onClose();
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
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
