const DIRECTIONS = "north north-east east south-east south south-west west north-west".split(" ");
const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

function selectSector(names: readonly string[], bearing: number): string {
  return names[Math.round((bearing / 360) * names.length) % names.length];
}

/** "north-west". `bearing` is in [0, 360). */
export function formatDirection(bearing: number): string {
  return selectSector(DIRECTIONS, bearing);
}

/** "WSW". `bearing` is in [0, 360). */
export function formatCompassPoint(bearing: number): string {
  return selectSector(COMPASS_POINTS, bearing);
}
