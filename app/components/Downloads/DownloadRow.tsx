import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatBytes } from "../../../domain/format/quantities";
import { DOWNLOAD_STATES } from "../../constants/downloads";
import { SPACING } from "../../constants/layout";
import type { DownloadListItem } from "../../hooks/Downloads/useDownloadList";
import { AppText } from "../Common/AppText";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { DownloadLabel } from "./DownloadLabel";
import { DownloadProgressBar } from "./DownloadProgressBar";
import { RemoveDownloadDialog } from "./RemoveDownloadDialog";

interface DownloadRowProps {
  item: DownloadListItem;
  onOpen(tripId: string): void;
}

export function DownloadRow({ item: { tripId, trip, title, status }, onOpen }: DownloadRowProps) {
  const [isRemoving, setIsRemoving] = useState(false);
  const { state, region } = status;
  const { icon, tone } = DOWNLOAD_STATES[state];
  return (
    <>
      <ListRow
        testID="download-row"
        title={title}
        icon={icon}
        tone={tone}
        onPress={trip && (() => onOpen(tripId))}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove the download of ${title}`}
            onPress={() => setIsRemoving(true)}
          />
        }
      >
        <AppText variant="label" tone="muted" tabular>
          {region ? `${formatBytes(region.sizeBytes)} · ` : ""}
          <DownloadLabel state={state} />
        </AppText>
        {state === "downloading" && (
          <View style={styles.progress}>
            <DownloadProgressBar />
          </View>
        )}
      </ListRow>
      {isRemoving && <RemoveDownloadDialog tripId={tripId} onClose={() => setIsRemoving(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
});
