import { formatCount } from "../format/quantities";
import type { TripCheck } from "./checkTrip";
import { needsAttention, type Severity } from "./findings";

/** The one line that the Editor shows. */
export function summariseCheck({ findings }: TripCheck): { severity: Severity; text: string } {
  const openFindings = findings.filter(needsAttention);
  if (openFindings.length === 0) return { severity: "ok", text: "Trip check: all clear" };
  const [{ severity, title }] = openFindings;
  if (severity !== "danger") {
    return {
      severity,
      text: `Trip check: ${formatCount(openFindings.length, "thing")} to look at`,
    };
  }
  const others = openFindings.length > 1 ? ` (+${openFindings.length - 1} to look at)` : "";
  return { severity, text: `Trip check: ${title}${others}` };
}
