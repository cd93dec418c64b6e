import { findTagValue, FREE_RULES, PLACE_CATEGORY_RULES, SURFACE_RULES } from "./tagTable";

test.each([
  [{ highway: "primary", surface: "chipseal" }, "sealed"],
  [{ highway: "primary", surface: "unpaved" }, "gravel"],
  [{ highway: "primary", surface: "asphalt;gravel" }, "gravel"],
  [{ highway: "primary", surface: "gravel", "4wd_only": "yes" }, "4wd_only"],
  [{ highway: "unclassified", surface: "sand" }, "4wd_only"],
  [{ highway: "track", surface: "compacted" }, "gravel"],
  [{ highway: "track" }, "4wd_only"],
  [{ highway: "motorway" }, "sealed"],
  [{ highway: "trunk" }, null],
])("the surface of %j is %s", (tags, expected) => {
  expect(findTagValue(tags, SURFACE_RULES)).toBe(expected);
});

test.each([
  [{ amenity: "fuel" }, "fuel"],
  [{ amenity: "fuel", name: "Plains Road House" }, "roadhouse"],
  [{ amenity: "fuel", name: "Harbour Marina" }, null],
  [{ amenity: "fuel", disused: "yes" }, null],
  [{ tourism: "camp_site" }, "campground"],
  [{ tourism: "camp_site", fee: "no" }, "free_camp"],
  [{ tourism: "camp_site", fee: "donation" }, "campground"],
  [{ tourism: "camp_site", name: "Mulga Station" }, "station_stay"],
  [{ tourism: "camp_site", name: "Old Telegraph Station" }, "campground"],
  [{ tourism: "caravan_site" }, "caravan_park"],
  [{ highway: "rest_area", fee: "no" }, "rest_area"],
  [{ highway: "rest_area", fee: "no", overnight: "yes" }, "free_camp"],
  [{ shop: "tyres" }, "mechanic"],
  [{ tourism: "viewpoint" }, "lookout"],
  [{ leisure: "swimming_area" }, "swimming_hole"],
  [{ highway: "trailhead" }, "walking_track"],
  [{ amenity: "cafe" }, null],
])("the category of %j is %s", (tags, expected) => {
  expect(findTagValue(tags, PLACE_CATEGORY_RULES)).toBe(expected);
});

test.each([
  [{ fee: "no" }, true],
  [{ fee: "yes" }, false],
  [{ charge: "10 AUD" }, false],
  [{ fee: "donation" }, null],
  [{}, null],
])("the free flag of %j is %s", (tags, expected) => {
  expect(findTagValue(tags, FREE_RULES)).toBe(expected);
});
