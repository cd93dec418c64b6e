import { z } from "zod";

/** Safe as a Firestore document id, a storage key segment and a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.infer<typeof latLngSchema>;

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();
/** `HH:mm` on a 24-hour clock, with no time zone. */
export const clockTimeSchema = z.iso.time({ precision: -1 });
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

export const vehicleClassSchema = z.enum(["2wd", "4wd", "caravan"]);
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

export const gradingSchema = z.enum(["sealed", "gravel", "4wd_only"]);
export type Grading = z.infer<typeof gradingSchema>;

export const surfaceSchema = z.enum([...gradingSchema.options, "unknown"]);
export type Surface = z.infer<typeof surfaceSchema>;

export const stateSchema = z.enum(["ACT", "NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA"]);
export type AustralianState = z.infer<typeof stateSchema>;

export const timeZoneSchema = z.enum([
  "Australia/Perth",
  "Australia/Eucla",
  "Australia/Darwin",
  "Australia/Adelaide",
  "Australia/Broken_Hill",
  "Australia/Brisbane",
  "Australia/Sydney",
  "Australia/Melbourne",
  "Australia/Hobart",
  "Australia/Lord_Howe",
]);
export type TimeZone = z.infer<typeof timeZoneSchema>;
