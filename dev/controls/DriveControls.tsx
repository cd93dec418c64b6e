import { useStore } from "zustand";
import { Button } from "../../app/components/Common/Button";
import { SectionHeader } from "../../app/components/Common/SectionHeader";
import { SegmentedControl } from "../../app/components/Common/SegmentedControl";
import { Stepper } from "../../app/components/Common/Stepper";
import { ToggleRow } from "../../app/components/Common/ToggleRow";
import { formatKm } from "../../domain/format/quantities";
import type { SimulatedDrive } from "../simulatedDrive/createSimulatedDrive";

const JUMP_KM = 25;
const SPEED_OPTIONS = [
  { value: "0", label: "Parked" },
  { value: "0.025", label: "90 km/h" },
  { value: "1", label: "1 km/s" },
  { value: "5", label: "5 km/s" },
];

interface DriveControlsProps {
  drive: SimulatedDrive;
}

export function DriveControls({ drive }: DriveControlsProps) {
  const { offeredPaths, line, km, kmPerFix, isOffRoute } = useStore(drive.store);
  return (
    <>
      <SectionHeader title="Simulated drive" />
      <Button
        label={
          line ? "Stop driving" : offeredPaths ? "Drive the last trip shown" : "Open a trip first"
        }
        variant="tinted"
        disabled={!offeredPaths}
        onPress={line ? drive.stopDrive : drive.startDrive}
      />
      {line && (
        <>
          <SegmentedControl
            label="Speed"
            options={SPEED_OPTIONS}
            value={String(kmPerFix)}
            onChange={(value) => drive.store.setState({ kmPerFix: Number(value) })}
          />
          <Stepper
            label="Position"
            value={km}
            onChange={drive.moveToKm}
            min={0}
            max={line.lengthKm}
            step={JUMP_KM}
            formatValue={formatKm}
          />
          <ToggleRow
            title="Leave the route"
            value={isOffRoute}
            onValueChange={(value) => drive.store.setState({ isOffRoute: value })}
          />
        </>
      )}
    </>
  );
}
