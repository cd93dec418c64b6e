import { formatDate } from "../../../domain/format/dates";
import type { LinePass } from "../../../domain/geo/lineIndex";
import type { StopRange } from "../../../domain/itinerary/findInsertionIndex";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { LatLng } from "../../../domain/schemas/common";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import type { PlacePass } from "../../../domain/search/alongLine";
import type { ButtonAction } from "../Common/Button";

/** A row formats its own text, because a list along a long trip has thousands of items. */
export interface ResultItem {
  key: string;
  result: SearchResult;
  /** The point that the row's distance is measured from. */
  origin?: LatLng | null;
  /** In a list along a trip: where the trip passes the result, and the ends of that leg. */
  pass?: LinePass;
  range?: StopRange;
}

export interface ResultSection {
  key: string;
  title: string;
  detail?: string;
  action?: ButtonAction;
  data: ResultItem[];
}

export function createResultItem(result: SearchResult, origin: LatLng | null): ResultItem {
  const kind = result.type === "locality" ? result.kind : result.type;
  return {
    key: result.type === "place" ? result.id : [kind, result.name, result.lat, result.lng].join(),
    result,
    origin,
  };
}

export function createPassItem(pass: PlacePass, { stops }: Itinerary): ResultItem {
  const result = { type: "place" as const, ...pass.place };
  return {
    key: `${result.id}@${pass.legIndex}:${Math.round(pass.km * 100)}`,
    result,
    pass,
    range: { fromStopId: stops[pass.legIndex].id, toStopId: stops[pass.legIndex + 1].id },
  };
}

/** One section for each driving day that has a pass. `passes` must be in driving order. */
export function groupPassesByDay(
  passes: readonly PlacePass[],
  trip: Itinerary,
  schedule: Schedule,
): ResultSection[] {
  const sections: ResultSection[] = [];
  for (const pass of passes) {
    const { date, dayNumber } = schedule.days[schedule.stops[pass.legIndex + 1].dayIndex];
    if (sections[sections.length - 1]?.key !== date) {
      sections.push({
        key: date,
        title: `Day ${dayNumber}${schedule.hasStartDate ? ` · ${formatDate(date)}` : ""}`,
        detail: sections.length === 0 ? "In driving order" : undefined,
        data: [],
      });
    }
    sections[sections.length - 1].data.push(createPassItem(pass, trip));
  }
  return sections;
}
