import { useStore } from "zustand";
import { SectionHeader } from "../../app/components/Common/SectionHeader";
import { SegmentedControl } from "../../app/components/Common/SegmentedControl";
import type { FakeOfflineMaps } from "../fakes/createFakeOfflineMaps";

const OUTCOME_OPTIONS = [
  { value: "complete", label: "Finish" },
  { value: "stall", label: "Stall" },
  { value: "empty_region", label: "Empty" },
  { value: "map_service", label: "Fail" },
  { value: "pack_limit", label: "Full" },
] as const;

interface OfflineMapsControlsProps {
  offlineMaps: FakeOfflineMaps;
}

export function OfflineMapsControls({ offlineMaps: { settings } }: OfflineMapsControlsProps) {
  const outcome = useStore(settings, (state) => state.outcome);
  return (
    <>
      <SectionHeader title="Offline maps" />
      <SegmentedControl
        label="Download outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => settings.setState({ outcome: value })}
      />
    </>
  );
}
