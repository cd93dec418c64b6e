import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { checklistTitleSchema } from "../../../domain/schemas/checklist";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useChecklistTiles } from "../../hooks/Checklist/useChecklistTiles";
import { Chip } from "../Common/Chip";
import { ChipRow } from "../Common/ChipRow";
import { SectionHeader } from "../Common/SectionHeader";
import { TextEntrySheet } from "../Common/TextEntrySheet";
import { UnreadableNotice } from "../Common/UnreadableNotice";
import { ChecklistTile } from "./ChecklistTile";

export function ChecklistSection() {
  const { trips, tripId, selectTrip, tiles, hasUnreadable, startEmptyChecklist } =
    useChecklistTiles();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Checklists"
        action={{ label: "New list", icon: "add", onPress: () => setIsCreating(true) }}
      />
      {trips.length > 0 && (
        <View style={styles.chips}>
          <ChipRow>
            <Chip label="General" selected={tripId === null} onPress={() => selectTrip(null)} />
            {trips.map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                accessibilityLabel={`Checklists for ${title}`}
                icon="map-outline"
                selected={id === tripId}
                onPress={() => selectTrip(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {hasUnreadable && <UnreadableNotice subject="A checklist" />}
      <View style={styles.grid}>
        {tiles.map(({ id, ...tileProps }) => (
          <ChecklistTile key={id} {...tileProps} />
        ))}
      </View>
      {isCreating && (
        <TextEntrySheet
          title="New checklist"
          label="Checklist name"
          placeholder="Before we leave camp"
          submitLabel="Create checklist"
          schema={checklistTitleSchema}
          onSubmit={startEmptyChecklist}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  chips: { marginHorizontal: -SCREEN_MARGIN },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
