import { AUSTRALIA_BOUNDS, isInsideBounds } from "../geo/bounds";
import type { LatLng } from "../schemas/common";

interface Angle {
  degrees: number;
  hemisphere: string | null;
}

const DECIMAL = String.raw`(-?\d{1,3}\.\d{1,20})`;
/** In order of preference: a link's pin is more exact than the centre of its view. */
const LINK_PATTERNS = [
  new RegExp(`!3D${DECIMAL}!4D${DECIMAL}`),
  new RegExp(`(?:GEO:|[?&](?:Q|QUERY|LL|COORDINATE)=)${DECIMAL}(?:,|%2C)\\+?${DECIMAL}`),
  new RegExp(`/(?:@|#MAP=\\d{1,2}/)${DECIMAL}[,/]${DECIMAL}`),
];
const LABEL_PATTERN = /\b(LATITUDE|LONGITUDE|LAT|LONG|LNG|LON|GPS)\b/g;
const HEMISPHERE_WORD_PATTERN = /\b(NORTH|SOUTH|EAST|WEST)\b/g;
const TOKEN_PATTERN = /[NSEW]|[+-]?\d+(?:\.\d+)?/g;
const SEPARATORS_PATTERN = /^[\s,;:=/()[\]°º˚'"′″‘’“”]*$/;

function isHemisphere(token: string): boolean {
  return /[NSEW]/.test(token);
}

/** Returns null when `text` holds anything besides numbers, hemispheres and separators. */
function splitTokens(text: string): string[] | null {
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return [match[1], match[2]];
  }
  const plainText = text
    .replace(LABEL_PATTERN, " ")
    .replace(HEMISPHERE_WORD_PATTERN, (word) => word[0])
    .replace(/\.\s*$/, "");
  // Plain integers, as in "7 11", are a name.
  if (!/[.°º˚NSEW-]/.test(plainText)) return null;
  if (!SEPARATORS_PATTERN.test(plainText.replace(TOKEN_PATTERN, ""))) return null;
  return plainText.match(TOKEN_PATTERN);
}

/** Degrees, with optional minutes and seconds, and a hemisphere before or after them. */
function parseAngle(tokens: readonly string[]): Angle | null {
  const hemispheres = tokens.filter(isHemisphere);
  const numbers = tokens.filter((token) => !isHemisphere(token));
  if (hemispheres.length > 1 || numbers.length < 1 || numbers.length > 3) return null;
  if (numbers.slice(0, -1).some((token) => token.includes("."))) return null;
  if (numbers.slice(1).some((token) => /[+-]/.test(token) || Number(token) >= 60)) return null;
  const [degrees, minutes = 0, seconds = 0] = numbers.map((token) => Math.abs(Number(token)));
  const hemisphere = hemispheres[0] ?? null;
  const hasMinus = numbers[0].startsWith("-");
  if (hasMinus && (hemisphere === "N" || hemisphere === "E")) return null;
  const sign = hasMinus || hemisphere === "S" || hemisphere === "W" ? -1 : 1;
  return { degrees: sign * (degrees + minutes / 60 + seconds / 3600), hemisphere };
}

/** The index of the second angle's first token, or -1. */
function findSecondAngleIndex(tokens: readonly string[]): number {
  const hemisphereIndexes = [...tokens.keys()].filter((index) => isHemisphere(tokens[index]));
  if (hemisphereIndexes.length === 0) return tokens.length % 2 === 0 ? tokens.length / 2 : -1;
  if (hemisphereIndexes.length !== 2) return -1;
  return hemisphereIndexes[0] === 0 ? hemisphereIndexes[1] : hemisphereIndexes[0] + 1;
}

function isLongitude({ degrees, hemisphere }: Angle): boolean {
  return hemisphere ? hemisphere === "E" || hemisphere === "W" : Math.abs(degrees) > 90;
}

/**
 * Reads decimal degrees, degrees and minutes, degrees, minutes and seconds, and map links, in
 * either order. A latitude with no sign or hemisphere is south when that puts it in Australia.
 * Returns null when `text` is not a position.
 */
export function parseCoordinates(text: string): LatLng | null {
  const tokens = splitTokens(text.toUpperCase().replace(/[−–—]/g, "-"));
  const splitIndex = tokens ? findSecondAngleIndex(tokens) : -1;
  if (!tokens || splitIndex < 0) return null;
  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(tokens.slice(splitIndex));
  if (!first || !second) return null;
  const [latitude, longitude] = isLongitude(first) ? [second, first] : [first, second];
  if (isLongitude(latitude) || (longitude.hemisphere && !isLongitude(longitude))) return null;
  const { degrees: lat } = latitude;
  const { degrees: lng } = longitude;
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return null;
  const isMirrored = isInsideBounds({ lat: -lat, lng }, AUSTRALIA_BOUNDS);
  return { lat: isMirrored && !latitude.hemisphere ? -lat : lat, lng };
}
