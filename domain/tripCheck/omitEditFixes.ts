import type { TripCheck } from "./checkTrip";
import type { Fix } from "./findings";

const EDITS_TRIP: Record<Fix["kind"], boolean> = {
  add_stop: true,
  set_departure_time: true,
  set_vehicle_class: true,
  edit_dates: true,
  split_days: true,
  set_extra_fuel: false,
  edit_vehicle: false,
  download: false,
  open_link: false,
  call: false,
};

/** For a shared trip: keeps every finding, without the fixes that only the owner can apply. */
export function omitEditFixes(check: TripCheck): TripCheck {
  const findings = check.findings.map((finding) => ({
    ...finding,
    fixes: finding.fixes?.filter((fix) => !EDITS_TRIP[fix.kind]),
  }));
  return { ...check, findings };
}
