import { formatDate } from "../../../domain/format/dates";
import { formatKm } from "../../../domain/format/quantities";
import { computeDistanceKm } from "../../../domain/geo/sphere";
import type { StopRange } from "../../../domain/itinerary/findInsertionIndex";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { LatLng } from "../../../domain/schemas/common";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import type { PlacePass } from "../../../domain/search/alongLine";
import type { ButtonAction } from "../Common/Button";
import { describePass, describeResult } from "./describeResult";

export interface ResultItem {
  key: string;
  result: SearchResult;
  subtitle: string;
  caption?: string;
  /** The leg that passes the result, in a list along a trip. */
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
  const distance = origin ? ` · ${formatKm(computeDistanceKm(origin, result))}` : "";
  const kind = result.type === "locality" ? result.kind : result.type;
  return {
    key: result.type === "place" ? result.id : [kind, result.name, result.lat, result.lng].join(),
    result,
    subtitle: describeResult(result) + distance,
  };
}

export function createPassItem(pass: PlacePass, { stops }: Itinerary): ResultItem {
  const result = { type: "place" as const, ...pass.place };
  return {
    key: `${result.id}@${pass.km}`,
    result,
    subtitle: describePass(pass),
    caption: describeResult(result),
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
