import { displayNameSchema } from "../../../domain/schemas/profile";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { TextEntrySheet } from "../Common/TextEntrySheet";

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps) {
  const { profile } = useAccount();
  const attemptSave = useSaveAttempt();

  return (
    <TextEntrySheet
      title="What should we call you?"
      label="Your name"
      submitLabel="Save"
      autoComplete="name"
      autoCapitalize="words"
      schema={displayNameSchema}
      initialText={displayName}
      onSubmit={(name) => attemptSave(profile.setDisplayName(name))}
      onClose={onClose}
    />
  );
}
