import { useMutation } from "@tanstack/react-query";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { Screen } from "../Common/Screen";
import { EditorFooter } from "../Itinerary/EditorFooter";
import { SharedPlan } from "./SharedPlan";
import { SharedTripHeader } from "./SharedTripHeader";

interface SharedTripPreviewProps {
  token: string;
  trip: Itinerary;
  revision: number;
}

/** A shared trip that is not stored on this phone. */
export function SharedTripPreview({ token, trip, revision }: SharedTripPreviewProps) {
  const { sharedTrips } = useAccount();
  const { showToast } = useToast();
  const attemptSave = useSaveAttempt();
  const saving = useMutation({
    async mutationFn() {
      if (!(await attemptSave(sharedTrips.keepTrip(token, trip, revision)))) return;
      showToast({ message: "Kept in Trips, under Shared with me." });
    },
  });

  return (
    <Screen
      testID="shared-trip"
      header={<SharedTripHeader trip={trip} />}
      footer={
        <EditorFooter
          trip={trip}
          primaryButton={
            <Button
              label="Follow along"
              icon="people"
              loading={saving.isPending}
              onPress={saving.mutate}
            />
          }
        />
      }
    >
      <SharedPlan trip={trip}>
        <Notice
          tone="primary"
          icon="people"
          title="Shared with you"
          message="Follow along to keep this plan on your phone and get its changes."
        />
      </SharedPlan>
    </Screen>
  );
}
