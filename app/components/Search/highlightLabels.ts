import { formatCount } from "../../../domain/format/quantities";
import type { HighlightKind } from "../../../domain/search/alongTrip";
import type { IconName } from "../Common/Icon";

const NOUNS: Record<HighlightKind, [singular: string, plural: string]> = {
  fuel: ["fuel", "fuel"],
  free_camp: ["free camp", "free camps"],
  sight: ["sight", "sights"],
};

export const HIGHLIGHT_ICONS: Record<HighlightKind, IconName> = {
  fuel: "gas-station",
  free_camp: "tent",
  sight: "binoculars",
};

/** "2 fuel", "1 free camp" */
export function formatHighlightCount(kind: HighlightKind, count: number): string {
  return formatCount(count, ...NOUNS[kind]);
}
