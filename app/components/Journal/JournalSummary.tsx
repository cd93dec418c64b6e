import { useMemo } from "react";
import { formatDateWithYear, formatMonthDay } from "../../../domain/format/dates";
import { formatInteger } from "../../../domain/format/quantities";
import { computeTotals, formatLoggedKm } from "../../../domain/journal/timeline";
import type { JournalEntry } from "../../../domain/schemas/journal";
import { GradientCard } from "../Common/GradientCard";
import { StatRow } from "../Common/StatRow";

/** "7 to 12 June 2027", "28 May to 12 June 2027" */
function formatDateRange(firstDate: string, lastDate: string): string {
  const lastText = formatDateWithYear(lastDate);
  if (firstDate === lastDate) return lastText;
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  if (isSameMonth) return `${Number(firstDate.slice(8))} to ${lastText}`;
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const firstText = isSameYear ? formatMonthDay(firstDate.slice(5)) : formatDateWithYear(firstDate);
  return `${firstText} to ${lastText}`;
}

interface JournalSummaryProps {
  /** At least one, newest first. */
  entries: readonly JournalEntry[];
}

export function JournalSummary({ entries }: JournalSummaryProps) {
  const { km, dayCount, photoCount } = useMemo(() => computeTotals(entries), [entries]);
  return (
    <GradientCard title={formatDateRange(entries[entries.length - 1].date, entries[0].date)}>
      <StatRow
        stats={[
          { label: "Distance", value: `${formatLoggedKm(km)} km`, tone: "onDark" },
          {
            label: dayCount === 1 ? "Day" : "Days",
            value: formatInteger(dayCount),
            tone: "onDark",
          },
          {
            label: photoCount === 1 ? "Photo" : "Photos",
            value: formatInteger(photoCount),
            tone: "onDark",
          },
        ]}
      />
    </GradientCard>
  );
}
