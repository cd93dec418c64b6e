import { StyleSheet, View } from "react-native";
import type { DownloadStatus } from "../../../domain/download/downloadStatus";
import { DOWNLOAD_STATES } from "../../constants/downloads";
import { SPACING } from "../../constants/layout";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { IconTile } from "../Common/IconTile";
import { DownloadLabel } from "./DownloadLabel";
import { DownloadProgressBar } from "./DownloadProgressBar";

interface DownloadActivityProps {
  /** Its state is "queued" or "downloading". */
  status: DownloadStatus;
}

export function DownloadActivity({ status: { state, region } }: DownloadActivityProps) {
  const isOnline = useIsOnline();
  const { icon, tone } = DOWNLOAD_STATES[state];
  const queuedHint = isOnline
    ? "It starts when the download before it finishes."
    : "It starts by itself when you have signal and Saltbush is open.";
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="title" tabular style={styles.label}>
          <DownloadLabel state={state} />
        </AppText>
      </View>
      {state === "downloading" && <DownloadProgressBar />}
      <AppText variant="label" tone="muted">
        {state === "queued" ? queuedHint : "Keep Saltbush open. You can carry on planning."}
        {region ? " Your earlier maps keep working meanwhile." : ""}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
