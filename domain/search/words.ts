import type { AustralianState } from "../schemas/common";
import type { PlaceCategory } from "../schemas/place";

/** Lower-case ASCII words, without accents or apostrophes: "Hell's Gate" is "hells", "gate". */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`´ʼ]/g, "")
    .replace(/&/g, " and ");
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** The words of a group match each other. A word may be in several groups. */
export const SYNONYM_GROUPS: readonly (readonly string[])[] = [
  ["mount", "mt"],
  ["mountain", "mtn", "mt"],
  ["mountains", "mtns", "mts"],
  ["saint", "st"],
  ["street", "st"],
  ["creek", "ck", "crk", "cr"],
  ["port", "pt"],
  ["point", "pt"],
  ["lake", "lk"],
  ["river", "riv", "rvr"],
  ["road", "rd"],
  ["highway", "hwy"],
  ["track", "trk", "tk"],
  ["station", "stn"],
  ["junction", "jct", "jn"],
  ["crossing", "xing"],
  ["corner", "cnr"],
  ["island", "is", "isl"],
  ["beach", "bch"],
  ["springs", "spgs", "sprs"],
  ["homestead", "hs"],
  ["roadhouse", "rh"],
  ["north", "nth"],
  ["south", "sth"],
  ["harbour", "harbor"],
  ["centre", "center"],
  ["tyre", "tyres", "tire", "tires"],
  ["three", "3"],
  ["twelve", "12"],
  ["eighty", "80"],
  ["ninety", "90"],
  ["hotel", "pub"],
  ["fuel", "petrol", "diesel", "servo"],
  ["campground", "campsite", "camping", "camp"],
];

/** Abbreviations that stand for several words. */
export const PHRASE_ABBREVIATIONS: ReadonlyMap<string, readonly string[]> = new Map([
  ["np", ["national", "park"]],
  ["cp", ["caravan", "park"]],
]);

/** Words that are dropped from a query that matches nothing with them. */
export const OPTIONAL_WORDS: ReadonlySet<string> = new Set(
  splitWords(
    "the of and at in near to town township city hotel pub store resort roadhouse station " +
      "homestead national conservation park reserve",
  ),
);

/** Words that find a place by its category, as in "fuel Marree". */
export const CATEGORY_WORDS: Record<PlaceCategory, readonly string[]> = {
  free_camp: ["free", "camp"],
  caravan_park: ["caravan", "park"],
  station_stay: ["station", "stay"],
  roadhouse: ["roadhouse", "fuel"],
  lookout: ["lookout"],
  swimming_hole: ["swimming", "hole"],
  walking_track: ["walking", "track"],
  fuel: ["fuel"],
  hospital: ["hospital"],
  mechanic: ["mechanic"],
  campground: ["camp"],
  rest_area: ["rest", "area"],
  remote_clinic: ["clinic", "hospital"],
  waterhole: ["waterhole"],
  waterfall: ["waterfall"],
};

export const STATE_WORDS: Record<AustralianState, readonly string[]> = {
  ACT: ["act", "australian", "capital", "territory", "australia"],
  NSW: ["nsw", "new", "south", "wales", "australia"],
  NT: ["nt", "northern", "territory", "australia"],
  QLD: ["qld", "queensland", "australia"],
  SA: ["sa", "south", "australia"],
  TAS: ["tas", "tasmania", "tassie", "australia"],
  VIC: ["vic", "victoria", "australia"],
  WA: ["wa", "western", "australia"],
};
