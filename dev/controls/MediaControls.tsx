import { useStore } from "zustand";
import { SectionHeader } from "../../app/components/Common/SectionHeader";
import { SegmentedControl } from "../../app/components/Common/SegmentedControl";
import { ToggleRow } from "../../app/components/Common/ToggleRow";
import type { FakeMediaStore } from "../fakes/createFakeMediaStore";

const SLOW_DELAY_MS = 4_000;
const FAILURE_OPTIONS = [
  { value: "never", label: "Succeed" },
  { value: "alternate", label: "Fail half" },
  { value: "always", label: "Fail all" },
] as const;

interface MediaControlsProps {
  mediaStore: FakeMediaStore;
}

export function MediaControls({ mediaStore: { settings } }: MediaControlsProps) {
  const { failureMode, delayMs } = useStore(settings);
  return (
    <>
      <SectionHeader title="Photo uploads" />
      <SegmentedControl
        label="Upload outcome"
        options={FAILURE_OPTIONS}
        value={failureMode}
        onChange={(value) => settings.setState({ failureMode: value })}
      />
      <ToggleRow
        title="Slow uploads"
        value={delayMs > 0}
        onValueChange={(isSlow) => settings.setState({ delayMs: isSlow ? SLOW_DELAY_MS : 0 })}
      />
    </>
  );
}
