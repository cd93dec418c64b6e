import { readDataset, SEED_DIRECTORY } from "../../catalog/dataset/readDataset";
import { computeDistanceKm, KM_PER_DEGREE } from "../../domain/geo/sphere";
import { DATASET_DIRECTORY } from "../support/dataset";

const MAX_MATCH_DISTANCE_KM = 2;

/** The national categories that confirm a seed category, besides the same category. */
const COMPATIBLE_CATEGORIES = {
  fuel: ["roadhouse"],
  roadhouse: ["fuel"],
  free_camp: ["campground", "rest_area"],
  caravan_park: ["campground"],
  station_stay: ["campground", "caravan_park", "free_camp"],
  campground: ["caravan_park", "free_camp", "station_stay"],
  rest_area: ["free_camp"],
  swimming_hole: ["waterhole", "waterfall"],
  remote_clinic: ["hospital"],
};

const seedPlaces = readDataset(SEED_DIRECTORY).places;
const nationalPlaces = readDataset(DATASET_DIRECTORY).places;

function findMatches(place) {
  const categories = [place.category, ...(COMPATIBLE_CATEGORIES[place.category] ?? [])];
  return nationalPlaces.filter(
    (other) =>
      Math.abs(other.lat - place.lat) * KM_PER_DEGREE <= MAX_MATCH_DISTANCE_KM &&
      categories.includes(other.category) &&
      computeDistanceKm(place, other) <= MAX_MATCH_DISTANCE_KM,
  );
}

function listUnconfirmedIds(places, isConfirmation) {
  return places.filter((place) => !findMatches(place).some(isConfirmation)).map(({ id }) => id);
}

test("each seed place has a national place of a compatible category within 2 km", () => {
  expect(listUnconfirmedIds(seedPlaces, () => true)).toEqual([]);
});

test("each free camp has a match that is not known to charge a fee", () => {
  const freeCamps = seedPlaces.filter((place) => place.category === "free_camp");

  expect(listUnconfirmedIds(freeCamps, (match) => match.free !== false)).toEqual([]);
});

test("each emergency department has a match with an emergency department", () => {
  const hospitals = seedPlaces.filter((place) => place.emergencyDepartment);

  expect(listUnconfirmedIds(hospitals, (match) => match.emergencyDepartment)).toEqual([]);
});
