import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { formatBytes, formatCount } from "../../../domain/format/quantities";
import { sumBy } from "../../../domain/numbers";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useCatalogBytes } from "../../hooks/Downloads/useCatalogBytes";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { SectionHeader } from "../Common/SectionHeader";

/** The storage that belongs to no single trip of this account. */
export function SharedDataRows() {
  const { catalog, downloadRegistry } = useRuntime();
  const { accountId } = useAccount();
  const { roadsBytes, placesBytes } = useCatalogBytes();
  const records = useStore(downloadRegistry.store, (state) => state.records);
  const attemptSave = useSaveAttempt();
  const [confirmation, setConfirmation] = useState<"roads" | "otherAccounts" | null>(null);
  const otherRecords = records.filter((record) => record.accountId !== accountId);
  const otherBytes = sumBy(otherRecords, ({ region }) => region?.sizeBytes ?? 0);

  function handleConfirm() {
    setConfirmation(null);
    void attemptSave(
      confirmation === "roads"
        ? catalog.removeRoads()
        : downloadRegistry.removeRecords(otherRecords),
    );
  }

  const renderRemoveButton = (label: string, target: typeof confirmation) => (
    <IconButton icon="trash-outline" label={label} onPress={() => setConfirmation(target)} />
  );

  return (
    <View>
      <SectionHeader title="Shared by all trips" />
      <ListRow
        icon="location"
        tone="neutral"
        title="Places"
        subtitle={
          placesBytes > 0
            ? `${formatBytes(placesBytes)} · Fuel, camps and help`
            : "Downloads when you have signal"
        }
      />
      <ListRow
        icon="road-variant"
        tone="neutral"
        title="Roads"
        subtitle={
          roadsBytes > 0
            ? `${formatBytes(roadsBytes)} · To replan with no signal`
            : "Comes with your first download"
        }
        divider={otherRecords.length > 0}
        trailing={
          roadsBytes > 0 && records.length === 0 && renderRemoveButton("Remove roads", "roads")
        }
      />
      {otherRecords.length > 0 && (
        <ListRow
          icon="people"
          tone="neutral"
          title="Other accounts on this phone"
          subtitle={`${formatBytes(otherBytes)} · ${formatCount(otherRecords.length, "download")}`}
          divider={false}
          trailing={renderRemoveButton("Remove other accounts' downloads", "otherAccounts")}
        />
      )}
      <ConfirmDialog
        visible={confirmation !== null}
        destructive
        title={confirmation === "roads" ? "Remove the roads?" : "Remove their downloads?"}
        message={
          confirmation === "roads"
            ? "With no signal, new legs will only be estimates."
            : "Their trips stay, but the maps won't load without signal."
        }
        confirmLabel="Remove"
        onConfirm={handleConfirm}
        onCancel={() => setConfirmation(null)}
      />
    </View>
  );
}
