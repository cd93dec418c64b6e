import { formatClockTime, formatDate, formatDateWithYear } from "../format/dates";
import { formatCount, formatDuration, formatKm } from "../format/quantities";
import type { ItineraryStop } from "../schemas/itinerary";
import type { TripPlan } from "../schemas/sharing";
import { VEHICLE_CLASS_LABELS } from "../vehicle/describeVehicle";

const MAX_LISTED_LABEL_COUNT = 4;

/** "Marree", "Marree and Marla", "Hawker, Marree, Marla and 5 more" */
function formatLabels(stops: readonly ItineraryStop[]): string {
  const labels = stops.map((stop) => stop.label);
  if (labels.length === 1) return labels[0];
  const leading = labels.slice(0, Math.min(labels.length, MAX_LISTED_LABEL_COUNT) - 1);
  const remaining = labels.slice(leading.length);
  const last = remaining.length === 1 ? remaining[0] : `${remaining.length} more`;
  return `${leading.join(", ")} and ${last}`;
}

function describeStartDate(previous: string | null, current: string | null): string {
  if (current === null) return "The start date was taken off";
  if (previous === null) return `Starts ${formatDate(current)}`;
  const formatStart =
    previous.slice(0, 4) === current.slice(0, 4) ? formatDate : formatDateWithYear;
  return `Starts ${formatStart(current)}, not ${formatStart(previous)}`;
}

function describeSettings(previous: TripPlan, current: TripPlan): string[] {
  const changes: string[] = [];
  if (previous.startDate !== current.startDate) {
    changes.push(describeStartDate(previous.startDate, current.startDate));
  }
  if (previous.departureTime !== current.departureTime) {
    const [before, after] = [previous, current].map((plan) => formatClockTime(plan.departureTime));
    changes.push(`Leaves at ${after}, not ${before}`);
  }
  if (previous.vehicleClass !== current.vehicleClass) {
    changes.push(`Vehicle changed to ${VEHICLE_CLASS_LABELS[current.vehicleClass]}`);
  }
  if (previous.title !== current.title) changes.push(`Renamed from “${previous.title}”`);
  return changes;
}

function describeStop(previous: ItineraryStop, current: ItineraryStop): string[] {
  const changes: string[] = [];
  const { label, nights } = current;
  const hasMoved = previous.lat !== current.lat || previous.lng !== current.lng;
  if (previous.label !== label) {
    changes.push(`${previous.label} ${hasMoved ? "moved to" : "is now called"} ${label}`);
  } else if (hasMoved) {
    changes.push(`The pin for ${label} moved`);
  }
  if (previous.nights !== nights) {
    changes.push(
      nights === 0
        ? `No longer staying at ${label}`
        : `Now ${formatCount(nights, "night")} at ${label}`,
    );
  }
  return changes;
}

function describeStopList(previous: TripPlan, current: TripPlan): string[] {
  const previousById = new Map(previous.stops.map((stop) => [stop.id, stop]));
  const currentIds = new Set(current.stops.map((stop) => stop.id));
  const added = current.stops.filter((stop) => !previousById.has(stop.id));
  const removed = previous.stops.filter((stop) => !currentIds.has(stop.id));
  const pairs = current.stops.flatMap((after) => {
    const before = previousById.get(after.id);
    return before ? [{ before, after }] : [];
  });
  const isReordered = pairs.some(
    ({ before }, index) => index > 0 && before.order < pairs[index - 1].before.order,
  );

  const changes: string[] = [];
  if (added.length > 0) changes.push(`Added ${formatLabels(added)}`);
  if (removed.length > 0) changes.push(`Removed ${formatLabels(removed)}`);
  if (isReordered) changes.push("The stops are in a new order");
  return changes.concat(pairs.flatMap(({ before, after }) => describeStop(before, after)));
}

function describeTotals(previous: TripPlan, current: TripPlan): string[] {
  const [kmBefore, kmAfter] = [previous, current].map((plan) => formatKm(plan.totalKm));
  if (kmBefore !== kmAfter) return [`Now ${kmAfter} in all, not ${kmBefore}`];
  const [before, after] = [previous, current].map((plan) => formatDuration(plan.totalMin));
  return before === after ? [] : [`Now ${after} of driving, not ${before}`];
}

/** One line of user-facing text per difference. Empty when the two plans read the same. */
export function describeChanges(previous: TripPlan, current: TripPlan): string[] {
  return [
    ...describeSettings(previous, current),
    ...describeStopList(previous, current),
    ...describeTotals(previous, current),
  ];
}
