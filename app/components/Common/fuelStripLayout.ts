import type { SpanKind } from "../../../domain/schemas/leg";

export interface KmRange {
  startKm: number;
  endKm: number;
}

export interface StripSpan extends KmRange {
  kind: SpanKind;
}

/** Joins neighbouring spans of one kind and drops spans with no length. */
export function mergeSpans(spans: readonly StripSpan[]): StripSpan[] {
  const mergedSpans: StripSpan[] = [];
  for (const { kind, startKm, endKm } of spans) {
    if (endKm <= startKm) continue;
    const previous = mergedSpans.at(-1);
    if (previous?.kind === kind) previous.endKm = endKm;
    else mergedSpans.push({ kind, startKm, endKm });
  }
  return mergedSpans;
}

/** Selects fuel stops at least `minSpacingKm` apart, starting with those at the ends of `gap`. */
export function selectSpacedFuelStops(
  fuelStopKms: readonly number[],
  minSpacingKm: number,
  gap?: KmRange | null,
): number[] {
  const gapEndKms = fuelStopKms.filter((km) => km === gap?.startKm || km === gap?.endKm);
  const selectedKms: number[] = [];
  for (const km of [...gapEndKms, ...fuelStopKms.slice(-1), ...fuelStopKms]) {
    if (selectedKms.every((other) => Math.abs(km - other) >= minSpacingKm)) selectedKms.push(km);
  }
  return selectedKms;
}
