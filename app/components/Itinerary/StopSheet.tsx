import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatRoadNotes } from "../../../domain/itinerary/describeLeg";
import { MAX_LABEL_LENGTH, MAX_NIGHTS_PER_STOP } from "../../../domain/limits";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { SPACING } from "../../constants/layout";
import type { StopActions } from "../../hooks/Itinerary/useStopActions";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { Sheet } from "../Common/Sheet";
import { Stepper } from "../Common/Stepper";
import { TextField } from "../Common/TextField";

interface StopSheetProps {
  stop: ItineraryStop;
  stopCount: number;
  actions: StopActions;
  onClose(): void;
}

/** Mount it to open it. Each change is saved as it is made; the name, when editing ends. */
export function StopSheet({ stop, stopCount, actions, onClose }: StopSheetProps) {
  const [draftLabel, setDraftLabel] = useState<string | null>(null);
  const roadNotes = formatRoadNotes(stop.guide);

  async function saveLabel(): Promise<boolean> {
    const label = draftLabel?.trim();
    return !label || label === stop.label || actions.updateStop(stop.id, { label });
  }

  async function handleClose() {
    if (await saveLabel()) onClose();
    else setDraftLabel(null);
  }

  function handleRemove() {
    onClose();
    void actions.removeStop(stop);
  }

  return (
    <Sheet
      visible
      title={`Stop ${stop.order + 1} of ${stopCount}`}
      onClose={handleClose}
      footer={<Button label="Done" onPress={handleClose} />}
    >
      <TextField
        label="Stop name"
        value={draftLabel ?? stop.label}
        onChangeText={setDraftLabel}
        onBlur={saveLabel}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
      />
      <Stepper
        label="Nights"
        hint={stop.nights === 0 ? "Passing through" : "Later dates move to suit"}
        value={stop.nights}
        max={MAX_NIGHTS_PER_STOP}
        onChange={(nights) => void actions.updateStop(stop.id, { nights })}
      />
      {roadNotes ? (
        <Notice tone="neutral" icon="road-variant" title="The road here" message={roadNotes} />
      ) : null}
      <View style={styles.moveButtons}>
        <Button
          label="Earlier"
          accessibilityLabel="Move earlier"
          icon="arrow-up"
          variant="tinted"
          disabled={stop.order === 0}
          onPress={() => actions.moveStop(stop.id, stop.order - 1)}
          style={styles.moveButton}
        />
        <Button
          label="Later"
          accessibilityLabel="Move later"
          icon="arrow-down"
          variant="tinted"
          disabled={stop.order === stopCount - 1}
          onPress={() => actions.moveStop(stop.id, stop.order + 1)}
          style={styles.moveButton}
        />
      </View>
      <Button label="Remove stop" icon="trash-outline" variant="plain" onPress={handleRemove} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  moveButton: { flexGrow: 1, minWidth: "45%" },
});
