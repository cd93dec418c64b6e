import { formatCount } from "../format/quantities";
import type { TripCheck } from "./checkTrip";
import { needsAttention, type Finding, type Severity } from "./findings";

/** Fuel leads, unless it passes while something else fails, or something else is a danger. */
export function selectHeadline({ findings }: TripCheck): Finding {
  const [mostUrgent] = findings;
  const fuel = findings.find(({ topic }) => topic === "fuel") ?? mostUrgent;
  if (mostUrgent.severity === "danger") return mostUrgent;
  return needsAttention(fuel) || !needsAttention(mostUrgent) ? fuel : mostUrgent;
}

/** The one line that the Editor shows. */
export function summarizeCheck({ findings }: TripCheck): { severity: Severity; text: string } {
  const openFindings = findings.filter(needsAttention);
  if (openFindings.length === 0) return { severity: "ok", text: "Trip check: all clear" };
  const [{ severity, title }] = openFindings;
  if (severity !== "danger") {
    return {
      severity,
      text: `Trip check: ${formatCount(openFindings.length, "thing")} to look at`,
    };
  }
  return { severity, text: `Trip check: ${title}` };
}
