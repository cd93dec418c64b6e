export type GpxErrorReason =
  "too_large" | "malformed" | "not_gpx" | "invalid_coordinate" | "no_points" | "too_many_points";

export class GpxError extends Error {
  constructor(
    readonly reason: GpxErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "GpxError";
  }
}
