import { useStore } from "zustand";
import { Button } from "../../app/components/Common/Button";
import { SectionHeader } from "../../app/components/Common/SectionHeader";
import { SegmentedControl } from "../../app/components/Common/SegmentedControl";
import { ToggleRow } from "../../app/components/Common/ToggleRow";
import type { FakeBilling } from "../fakes/createFakeBilling";

const SLOW_DELAY_MS = 4_000;
const OUTCOME_OPTIONS = [
  { value: "purchased", label: "Succeed" },
  { value: "pending", label: "Pend" },
  { value: "cancelled", label: "Cancel" },
  { value: "failed", label: "Fail" },
  { value: "unavailable", label: "Not on sale" },
] as const;

interface BillingControlsProps {
  billing: FakeBilling;
}

export function BillingControls({ billing }: BillingControlsProps) {
  const { outcome, delayMs } = useStore(billing.settings);
  return (
    <>
      <SectionHeader title="Billing" />
      <Button label="Grant premium" variant="tinted" onPress={() => billing.setPremium(true)} />
      <Button label="End premium" variant="tinted" onPress={() => billing.setPremium(false)} />
      <SegmentedControl
        label="Purchase outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => billing.settings.setState({ outcome: value })}
      />
      <ToggleRow
        title="Slow store"
        value={delayMs > 0}
        onValueChange={(isSlow) =>
          billing.settings.setState({ delayMs: isSlow ? SLOW_DELAY_MS : 0 })
        }
      />
    </>
  );
}
