import { useState } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useIsPremium } from "../../hooks/Paywall/useIsPremium";
import { useAccountDeletion } from "../../hooks/Profile/useAccountDeletion";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Checkbox } from "../Common/Checkbox";
import { Notice } from "../Common/Notice";
import { Sheet } from "../Common/Sheet";

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps) {
  const deletion = useAccountDeletion();
  const isPremium = useIsPremium();
  const isExpired = useStore(useRuntime().session.store, (session) => session.isExpired);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const failureMessage = isExpired
    ? "Sign in again first, then delete your account."
    : "Couldn't finish deleting your account. Check your signal and try again.";

  return (
    <Sheet
      visible
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          {deletion.isError && <Notice tone="danger" message={failureMessage} />}
          <Button
            label="Delete for good"
            icon="trash"
            variant="danger"
            disabled={!isConfirmed}
            loading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }
    >
      <AppText tone="muted">
        Your trips, journal, photos, checklists, downloads and referral code are removed from
        Saltbush and from this phone. Links you&apos;ve shared stop working.
      </AppText>
      {isPremium && (
        <Notice tone="warning" message="If you pay for Premium, cancel it in your app store too." />
      )}
      <Checkbox
        label="I understand this can't be undone"
        checked={isConfirmed}
        onChange={setIsConfirmed}
      />
    </Sheet>
  );
}
