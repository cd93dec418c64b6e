import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useOpenPage } from "../../hooks/Common/useOpenPage";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useVehicleSummary } from "../../hooks/Vehicle/useVehicle";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ListRow } from "../Common/ListRow";
import { SectionHeader } from "../Common/SectionHeader";
import { SegmentedControl } from "../Common/SegmentedControl";
import { CreditsSheet } from "./CreditsSheet";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Auto" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

/** The part of Profile that a guest has too. */
export function DeviceSections() {
  const navigation = useAppNavigation();
  const { settings } = useRuntime();
  const appearance = useStore(settings.store, (state) => state.appearance);
  const vehicleSummary = useVehicleSummary();
  const attemptSave = useSaveAttempt();
  const openPage = useOpenPage();
  const [isShowingCredits, setIsShowingCredits] = useState(false);

  return (
    <>
      <View>
        <SectionHeader title="On the road" />
        <ListRow
          title="Vehicle"
          subtitle={vehicleSummary}
          icon="car"
          onPress={() => navigation.navigate("Vehicle")}
        />
        <ListRow
          title="Downloads"
          subtitle="Trips saved for no signal"
          icon="cloud-download"
          tone="success"
          divider={false}
          onPress={() => navigation.navigate("Downloads")}
        />
      </View>
      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => attemptSave(settings.updateSettings({ appearance: value }))}
      />
      <View>
        <SectionHeader title="About" />
        <ListRow
          title="Data credits"
          icon="layers"
          tone="neutral"
          onPress={() => setIsShowingCredits(true)}
        />
        <ListRow
          title="Privacy"
          icon="lock-closed"
          tone="neutral"
          onPress={() => openPage("privacy")}
        />
        <ListRow
          title="Terms of use"
          icon="document-text"
          tone="neutral"
          divider={false}
          onPress={() => openPage("terms")}
        />
      </View>
      {isShowingCredits && <CreditsSheet onClose={() => setIsShowingCredits(false)} />}
    </>
  );
}
