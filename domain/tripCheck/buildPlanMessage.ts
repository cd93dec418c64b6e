import { formatDate, formatTimeWithZone } from "../format/dates";
import { formatCount, formatKm } from "../format/quantities";
import { hasEstimatedLeg } from "../itinerary/legs";
import type { DrivingDay, Schedule } from "../schedule/buildSchedule";
import { MS_PER_HOUR } from "../schedule/calendar";
import { getZonedDate } from "../schedule/zonedTime";
import type { TimeZone } from "../schemas/common";
import type { Itinerary } from "../schemas/itinerary";
import type { Vehicle } from "../schemas/vehicle";
import { VEHICLE_CLASS_LABELS } from "../vehicle/describeVehicle";

interface PlanMessageInput {
  /** Has at least two stops. */
  trip: Itinerary;
  schedule: Schedule;
  vehicle: Vehicle | null;
  /** The time from the last arrival to the alarm. */
  alarmDelayHours: number;
  /** The traveller's own additions, such as names or a beacon ID. */
  note: string;
}

function formatInstant(timestamp: number, timeZone: TimeZone): string {
  const date = getZonedDate(timestamp, timeZone);
  return `${formatTimeWithZone(timestamp, timeZone)} on ${formatDate(date)} ${date.slice(0, 4)}`;
}

function describeDay({ stops }: Itinerary, day: DrivingDay): string {
  const route = stops.slice(day.fromStopIndex, day.toStopIndex + 1).map((stop) => stop.label);
  const { nights, lat, lng } = stops[day.toStopIndex];
  const stay = nights > 0 ? `Staying ${formatCount(nights, "night")}` : "Finishing";
  const position = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  return `${formatDate(day.date)}: ${route.join(" > ")} (${formatKm(day.distanceKm)}). ${stay} at ${position}.`;
}

function describeParty(trip: Itinerary, vehicle: Vehicle | null): string[] {
  if (!vehicle) return [`Vehicle: ${VEHICLE_CLASS_LABELS[trip.vehicleClass]}`];
  const parts = [
    vehicle.name,
    VEHICLE_CLASS_LABELS[vehicle.vehicleClass],
    vehicle.fuelType,
    vehicle.isTowing && "towing",
    vehicle.registration && `rego ${vehicle.registration}`,
  ];
  return [`Vehicle: ${parts.filter(Boolean).join(", ")}`, `People aboard: ${vehicle.peopleCount}`];
}

export function computeAlarmTime({ days }: Schedule, alarmDelayHours: number): number {
  return days[days.length - 1].arrivalAt + alarmDelayHours * MS_PER_HOUR;
}

/** The text of "Tell someone your plan". The alarm comes first, so that a preview shows it. */
export function buildPlanMessage(input: PlanMessageInput): string {
  const { trip, schedule, vehicle, alarmDelayHours, note } = input;
  const [firstStop] = trip.stops;
  const lastStop = trip.stops[trip.stops.length - 1];
  const { arrivalAt } = schedule.days[schedule.days.length - 1];
  const alarmAt = computeAlarmTime(schedule, alarmDelayHours);
  const paragraphs = [
    [`My trip plan: ${trip.title}`],
    [
      `If you haven't heard from me by ${formatInstant(alarmAt, lastStop.timeZone)}, raise the alarm:`,
      "1. Try my phone, then the places on my route.",
      "2. If you can't reach me, ring the police on 000 and read them this message. No search starts until you do.",
    ],
    [
      `Leaving ${firstStop.label} at ${formatInstant(schedule.days[0].departureAt, firstStop.timeZone)}.`,
      `Due in ${lastStop.label} at ${formatInstant(arrivalAt, lastStop.timeZone)}.`,
      ...(hasEstimatedLeg(trip) ? ["Some distances and times are estimates."] : []),
    ],
    [...describeParty(trip, vehicle), note.trim()].filter(Boolean),
    ["Route and nightly stops:", ...schedule.days.map((day) => describeDay(trip, day))],
  ];
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}
