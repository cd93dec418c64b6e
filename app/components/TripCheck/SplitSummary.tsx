import { formatCount } from "../../../domain/format/quantities";
import type { ProposedDay } from "../../../domain/schedule/splitIntoDays";
import { Notice } from "../Common/Notice";
import { SectionHeader } from "../Common/SectionHeader";

interface SplitSummaryProps {
  days: readonly ProposedDay[];
}

export function SplitSummary({ days }: SplitSummaryProps) {
  const longDays = days.filter((day) => day.isOverLimit);
  const hasEstimate = days.some((day) => day.hasEstimate);
  const isUnchanged = days.every((day) => day.night === null);
  return (
    <>
      {hasEstimate && (
        <Notice
          tone="neutral"
          title="Some legs are still estimates"
          message="Stops can be proposed on them once their roads are known."
        />
      )}
      {longDays.some((day) => !day.hasEstimate) && (
        <Notice
          tone="warning"
          title={formatCount(longDays.length, "day is over your limit", "days are over your limit")}
          message="We know of no camp, caravan park or roadhouse on that stretch. Drive on, or drop a pin where you'll stop."
        />
      )}
      {isUnchanged && longDays.length === 0 && !hasEstimate && (
        <Notice tone="success" title="Every day is already within your limit" />
      )}
      <SectionHeader title={formatCount(days.length, "driving day")} />
    </>
  );
}
