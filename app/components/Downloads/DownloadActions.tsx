import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DownloadStatus } from "../../../domain/download/downloadStatus";
import { SPACING } from "../../constants/layout";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { Button } from "../Common/Button";
import { RemoveDownloadDialog } from "./RemoveDownloadDialog";

const START_LABELS = { none: "Download", stale: "Download again", failed: "Try again" };

interface DownloadActionsProps {
  tripId: string;
  status: DownloadStatus;
  hasRoute: boolean;
  onClose(): void;
}

export function DownloadActions({ tripId, status, hasRoute, onClose }: DownloadActionsProps) {
  const { state, region } = status;
  const { downloads } = useAccount();
  const attemptSave = useSaveAttempt();
  const [isRemoving, setIsRemoving] = useState(false);
  const cancelDownload = () => attemptSave(downloads.cancelDownload(tripId));

  if (state === "queued" || state === "downloading") {
    return <Button label="Cancel download" variant="tinted" onPress={cancelDownload} />;
  }
  return (
    <View style={styles.actions}>
      {state === "ready" ? (
        <Button label="Done" onPress={onClose} />
      ) : (
        <Button
          label={START_LABELS[state]}
          icon="cloud-download-outline"
          disabled={!hasRoute}
          onPress={() => attemptSave(downloads.startDownload(tripId))}
        />
      )}
      {region && (
        <Button label="Remove download" variant="plain" onPress={() => setIsRemoving(true)} />
      )}
      {state === "failed" && !region && (
        <Button label="Cancel download" variant="plain" onPress={cancelDownload} />
      )}
      {isRemoving && <RemoveDownloadDialog tripId={tripId} onClose={() => setIsRemoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});
