import { StyleSheet, View } from "react-native";
import { MAX_PHOTOS_PER_ENTRY } from "../../../domain/limits";
import { SPACING } from "../../constants/layout";
import { useServices } from "../../contexts/RuntimeContext";
import type { ImportFailure } from "../../controllers/journal/createPhotoImporter";
import type { EntryDraft } from "../../hooks/Journal/useEntryDraft";
import type { PhotoImport } from "../../hooks/Journal/usePhotoImport";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { SectionHeader } from "../Common/SectionHeader";
import { PhotoGrid } from "./PhotoGrid";

const FAILURE_NOTICES: Record<ImportFailure, { title: string; message: string }> = {
  denied: {
    title: "Saltbush can't use the camera",
    message: "Allow it in Settings, or choose from your library.",
  },
  unavailable: {
    title: "Couldn't get the photos",
    message: "Try again. Photos kept in the cloud need signal.",
  },
  over_limit: {
    title: `An entry holds ${MAX_PHOTOS_PER_ENTRY} photos`,
    message: "No more were added. Remove one, or start another entry for the rest.",
  },
  disk_full: {
    title: "This phone is out of space",
    message: "Free some space, then add the photos that are missing.",
  },
  unreadable: {
    title: "A photo couldn't be read",
    message: "It was left out. Try another copy of it.",
  },
};

interface EntryPhotosProps {
  draft: EntryDraft;
  photoImport: PhotoImport;
}

export function EntryPhotos({ draft, photoImport }: EntryPhotosProps) {
  const { mediaStore, photoPicker, reportError } = useServices();
  const { photoKeys, getDraft, updateDraft } = draft;
  const { addPhotos, isImporting, failure, clearFailure } = photoImport;
  const buttonProps = { variant: "tinted", disabled: isImporting, style: styles.button } as const;
  const settingsAction = {
    label: "Open Settings",
    onPress: () => photoPicker.openSettings().catch(reportError),
  };

  function removePhoto(photoKey: string) {
    if (failure) clearFailure();
    updateDraft({ photoKeys: getDraft().photoKeys.filter((key) => key !== photoKey) });
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        size="small"
        title="Photos"
        detail={`${photoKeys.length} of ${MAX_PHOTOS_PER_ENTRY}`}
      />
      {failure && (
        <Notice
          tone="warning"
          {...FAILURE_NOTICES[failure]}
          action={failure === "denied" ? settingsAction : undefined}
        />
      )}
      <View style={styles.buttons}>
        <Button label="Camera" icon="camera" onPress={() => addPhotos("camera")} {...buttonProps} />
        <Button
          label="Library"
          icon="images"
          onPress={() => addPhotos("library")}
          {...buttonProps}
        />
      </View>
      {photoKeys.length > 0 && <PhotoGrid photoKeys={photoKeys} onRemove={removePhoto} />}
      <AppText variant="caption" tone="muted">
        {mediaStore.isRemote
          ? "Photos upload once the entry is saved and you have signal."
          : "Photos are kept on this phone. Saltbush doesn't back them up."}{" "}
        Their location tags are removed.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
