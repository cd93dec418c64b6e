import { EMPTY_ROUTE_FILTER, filterRoutes } from "./filterRoutes";

const ROUTES = [
  {
    title: "Tanami",
    states: ["NT", "WA"],
    vehicleClass: "4wd",
    days: 4,
    premiumPack: "desert_crossings",
  },
  { title: "Nullarbor", states: ["SA", "WA"], vehicleClass: "caravan", days: 7, premiumPack: null },
  { title: "Flinders", states: ["SA"], vehicleClass: "2wd", days: 3, premiumPack: null },
  {
    title: "Cape York",
    states: ["QLD"],
    vehicleClass: "4wd",
    days: 15,
    premiumPack: "tropical_north",
  },
];

const listTitles = (filter) =>
  filterRoutes(ROUTES, { ...EMPTY_ROUTE_FILTER, ...filter }).map((route) => route.title);

test("free routes are listed before premium routes", () => {
  expect(listTitles({})).toEqual(["Flinders", "Nullarbor", "Cape York", "Tanami"]);
});

test("a state matches every route that enters it", () => {
  expect(listTitles({ state: "WA" })).toEqual(["Nullarbor", "Tanami"]);
});

test.each([
  ["caravan", ["Nullarbor"]],
  ["2wd", ["Flinders", "Nullarbor"]],
  ["4wd", ["Cape York", "Tanami", "Flinders", "Nullarbor"]],
])("a %s gets the routes that it can drive, its own class first", (vehicleClass, expected) => {
  expect(listTitles({ vehicleClass })).toEqual(expected);
});

test("a duration includes both of its bounds", () => {
  expect(listTitles({ duration: "week" })).toEqual(["Nullarbor", "Tanami"]);
});
