import { Button } from "../components/Common/Button";
import { ConfirmDialog } from "../components/Common/ConfirmDialog";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { PresetChips } from "../components/Vehicle/PresetChips";
import { RangeCard } from "../components/Vehicle/RangeCard";
import { VehicleFields } from "../components/Vehicle/VehicleFields";
import { useVehicleForm } from "../hooks/Vehicle/useVehicleForm";
import type { RootScreenProps } from "../navigation/routes";

export function VehicleScreen({ navigation }: RootScreenProps<"Vehicle">) {
  const form = useVehicleForm();
  return (
    <Screen
      scroll
      header={
        <Header
          title="Your vehicle"
          subtitle="Used to check every trip"
          onBack={navigation.goBack}
        />
      }
      footer={<Button label="Save vehicle" loading={form.isSaving} onPress={form.submitForm} />}
    >
      <RangeCard control={form.control} />
      <PresetChips control={form.control} onSelect={form.applyPreset} />
      <VehicleFields control={form.control} />
      <ConfirmDialog
        visible={form.isConfirmingDiscard}
        title="Discard your changes?"
        message="Your vehicle hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={form.discardChanges}
        onCancel={form.keepEditing}
      />
    </Screen>
  );
}
