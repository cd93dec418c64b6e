/** "1,250" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** The figure without its unit: "0.3" and "7.5" below 10 km, "1,250" above. */
export function formatKmFigure(km: number): string {
  return km < 10 ? String(Math.round(km * 10) / 10) : formatInteger(km);
}

/** "0.3 km", "1,250 km" */
export function formatKm(km: number): string {
  return `${formatKmFigure(km)} km`;
}

/** "45 min", "2 h", "2 h 35 min" */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** "1 stop", "12 stops" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "Under 1 MB", "86 MB", "12.4 GB". Decimal units, as a phone's own settings use. */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / 1_000_000;
  if (megabytes < 1) return "Under 1 MB";
  if (Math.round(megabytes) < 1_000) return `${Math.round(megabytes)} MB`;
  return `${Math.round(megabytes / 100) / 10} GB`;
}
